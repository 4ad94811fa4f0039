import {
  DUPLICATE_DISTANCE_M,
  formatDimension,
  formatDistance,
  type LatLon,
  type UnitSystem,
} from '@spanwise/core';

/** About a meter. */
const COORDINATE_DECIMALS = 5;

export function formatPosition({ lat, lon }: LatLon): string {
  return `${lat.toFixed(COORDINATE_DECIMALS)}, ${lon.toFixed(COORDINATE_DECIMALS)}`;
}

/** `formatDistance` alone would round 15 m to 20 m. */
export function formatDuplicateDistance(units: UnitSystem): string {
  return units === 'metric'
    ? formatDimension(DUPLICATE_DISTANCE_M, units, 'limit')
    : formatDistance(DUPLICATE_DISTANCE_M, units);
}
