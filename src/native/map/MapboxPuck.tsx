import { useEffect, useImperativeHandle, useState, type Ref } from 'react';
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

  useImperativeHandle(ref, () => ({ movePuck: animator.animateTo }), [animator]);
  useEffect(() => animator.stopAnimation, [animator]);

  return <MapboxSource source={source} />;
}
