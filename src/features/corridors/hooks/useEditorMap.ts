import { decodePolyline, type LatLon } from '@spanwise/core';
import { useMemo, useState } from 'react';
import {
  createFitCamera,
  createRouteSource,
  createTripStructureSource,
  useIdleCamera,
  useOverlays,
} from '../../../shared/map';
import type { MapCamera, MapPadding } from '../../../shared/services/map';
import { getClosedMarkers } from '../../plan/utils/response';
import { createPointSource } from '../utils/pointSource';
import type { CorridorPoints } from './useCorridorPoints';
import type { Trace } from './useTrace';

const FREE_CAMERA: MapCamera = { mode: 'free' };

/** The camera frames the corridor until the user touches the map, so that it never moves under a tap. */
export function useEditorMap(
  { points, selectedIndex }: CorridorPoints,
  { corridor, violations }: Trace,
  position: LatLon | null,
  padding: MapPadding,
) {
  const { sources: overlays, onIdle } = useOverlays();
  const idleCamera = useIdleCamera(position, padding);
  const [isCameraFree, setIsCameraFree] = useState(false);

  const routeSource = useMemo(() => createRouteSource(corridor ? [corridor] : []), [corridor]);
  const blockerSource = useMemo(
    () => ({ ...createTripStructureSource(getClosedMarkers(violations)), isPressable: false }),
    [violations],
  );
  const sources = useMemo(
    () => [
      overlays.roads,
      routeSource,
      overlays.signs,
      blockerSource,
      createPointSource(points, selectedIndex),
    ],
    [overlays, routeSource, blockerSource, points, selectedIndex],
  );

  const automaticCamera = useMemo(() => {
    const framedPoints = corridor ? [...points, ...decodePolyline(corridor.polyline)] : points;
    return framedPoints.length > 0 ? createFitCamera(framedPoints, padding) : idleCamera;
  }, [points, corridor, padding, idleCamera]);

  return {
    sources,
    camera: isCameraFree ? FREE_CAMERA : automaticCamera,
    isCameraFree,
    setIsCameraFree,
    onIdle,
  };
}
