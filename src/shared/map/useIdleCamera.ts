import { isInRegion, type LatLon } from '@spanwise/core';
import { useMemo } from 'react';
import { useRecords, useSettings } from '../../store/hooks';
import type { MapCamera, MapPadding } from '../services/map';
import { createFitCamera, createRegionCamera } from './cameras';

const DISTRICT_ZOOM = 11;

/** Shows `position` if it is in the region, else the fleet's structures, else the whole region. */
export function useIdleCamera(position: LatLon | null, padding: MapPadding): MapCamera {
  const region = useSettings(settings => settings.region);
  const structures = useRecords('structures');
  return useMemo(() => {
    if (position && isInRegion(region, position)) {
      return { mode: 'center', center: position, zoom: DISTRICT_ZOOM, padding };
    }
    const points = structures.filter(structure => structure.region === region);
    return points.length > 0
      ? createFitCamera(points, padding)
      : createRegionCamera(region, padding);
  }, [position, region, structures, padding]);
}
