import { useEffect, useImperativeHandle, useState, type Ref } from 'react';
import { AppState } from 'react-native';
import { createPuckAnimator } from '../../shared/map/puckAnimator';
import { createPuckSource } from '../../shared/map/puckSource';
import type { MapViewHandle } from '../../shared/services/map';
import { MapboxSource } from './MapboxSource';

/** Holds the position in its own state, so that a fix renders nothing but the puck. */
export function MapboxPuck({ ref }: { ref: Ref<MapViewHandle> }) {
  const [source, setSource] = useState(() => createPuckSource(null));
  const [animator] = useState(() =>
    createPuckAnimator(position => setSource(createPuckSource(position))),
  );

  useImperativeHandle(
    ref,
    () => ({
      movePuck(position) {
        // In the background, iOS runs animation frames without a delay, which would use a whole core.
        if (AppState.currentState === 'active') {
          animator.animateTo(position);
        } else {
          animator.jumpTo(position);
        }
      },
    }),
    [animator],
  );
  useEffect(() => animator.stopAnimation, [animator]);

  return <MapboxSource source={source} />;
}
