import { getDistanceM, type LatLon } from '@spanwise/core';
import type { LocationFix } from '../../../shared/services/location';
import type { PreparedRoute } from './preparedRoute';

const DEVIATION_DURATION_MS = 5000;
/** A longer interval between fixes is a loss of signal, which does not count as time off route. */
const MAX_COUNTED_INTERVAL_MS = 2500;
/** Allows for maneuvering inside a yard before the route is joined. */
const APPROACH_MARGIN_M = 150;

/** A run of consecutive fixes that are not on the route. */
export interface Deviation {
  durationMs: number;
  timestampMs: number;
}

export function extendDeviation(
  deviation: Deviation | null,
  { timestampMs }: LocationFix,
): Deviation {
  if (deviation === null) {
    return { durationMs: 0, timestampMs };
  }
  const intervalMs = Math.min(
    Math.abs(timestampMs - deviation.timestampMs),
    MAX_COUNTED_INTERVAL_MS,
  );
  return { durationMs: deviation.durationMs + intervalMs, timestampMs };
}

export function isDeviationConfirmed(deviation: Deviation): boolean {
  return deviation.durationMs >= DEVIATION_DURATION_MS;
}

/** Whether a vehicle has moved farther from `approachStart` than joining the route should take. */
export function hasLeftApproach(
  { route, line }: PreparedRoute,
  approachStart: LatLon,
  fix: LocationFix,
): boolean {
  const accessDistanceM = getDistanceM(route.origin, line.points[0]);
  return getDistanceM(approachStart, fix) > accessDistanceM + APPROACH_MARGIN_M;
}
