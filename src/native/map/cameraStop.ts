import type { CameraStop } from '@rnmapbox/maps';
import { toGeoJsonPosition } from '@spanwise/core';
import { CAMERA_ANIMATION_MS, PUCK_ANIMATION_MS } from '../../shared/map/puckSource';
import type { MapCamera, PuckPosition } from '../../shared/services/map';

/** Returns undefined when the camera should stay where it is. */
export function toCameraStop(
  camera: MapCamera,
  puckPosition: PuckPosition | null,
): CameraStop | undefined {
  if (camera.mode === 'free') {
    return undefined;
  }
  const { top = 0, right = 0, bottom = 0, left = 0 } = camera.padding ?? {};
  const stop: CameraStop = {
    padding: { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
    animationMode: 'easeTo',
    animationDuration: CAMERA_ANIMATION_MS,
  };
  if (camera.mode === 'fit') {
    const { west, south, east, north } = camera.box;
    return { ...stop, bounds: { ne: [east, north], sw: [west, south] }, heading: 0, pitch: 0 };
  }
  if (camera.mode === 'center') {
    return { ...stop, centerCoordinate: toGeoJsonPosition(camera.center), zoomLevel: camera.zoom };
  }
  if (!puckPosition) {
    return undefined;
  }
  return {
    ...stop,
    centerCoordinate: toGeoJsonPosition(puckPosition),
    heading: puckPosition.headingDeg ?? undefined,
    zoomLevel: camera.zoom,
    pitch: camera.pitchDeg,
    animationMode: 'linearTo',
    animationDuration: PUCK_ANIMATION_MS,
  };
}
