import type { MapState } from '@rnmapbox/maps';
import isDeepEqual from 'fast-deep-equal';
import type { MapViewport, MapViewProps } from '../../shared/services/map';
import type { Clock } from '../../shared/services/system';

const IDLE_DELAY_MS = 200;

function toViewport({ properties: { bounds, center, zoom } }: MapState): MapViewport {
  const [east, north] = bounds.ne;
  const [west, south] = bounds.sw;
  const [lon, lat] = center;
  return { box: { west, south, east, north }, center: { lat, lon }, zoom };
}

/**
 * Calls `onPan` once for each gesture and `onIdle` once for each viewport. The SDK's idle event
 * follows rendering, not the camera: each change of a source repeats it, and a moving puck delays it.
 */
export function createCameraListener(
  getCallbacks: () => Pick<MapViewProps, 'onPan' | 'onIdle'>,
  clock: Clock,
) {
  let reportedViewport: MapViewport | null = null;
  let isGestureReported = false;
  let cancelIdleTimer = () => {};

  function handleIdle(state: MapState): void {
    cancelIdleTimer();
    isGestureReported = false;
    const viewport = toViewport(state);
    if (!isDeepEqual(viewport, reportedViewport)) {
      reportedViewport = viewport;
      getCallbacks().onIdle?.(viewport);
    }
  }

  function handleCameraChange(state: MapState): void {
    if (state.gestures.isGestureActive && !isGestureReported) {
      getCallbacks().onPan?.();
    }
    isGestureReported = state.gestures.isGestureActive;
    cancelIdleTimer();
    if (getCallbacks().onIdle) {
      cancelIdleTimer = clock.startTimer(() => handleIdle(state), IDLE_DELAY_MS);
    }
  }

  return { handleIdle, handleCameraChange, stopListening: () => cancelIdleTimer() };
}
