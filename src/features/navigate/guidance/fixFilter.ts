// Rejects inaccurate, out-of-order and physically impossible fixes.
import { getDistanceM } from '@spanwise/core';
import type { LocationFix } from '../../../shared/services/location';

const MAX_ACCURACY_M = 40;
export const MAX_SPEED_MPS = 50;
/** This many outliers that agree with each other show that the last accepted fix was wrong. */
const OUTLIER_RESET_COUNT = 5;

export interface FixFilter {
  lastFix: LocationFix | null;
  outliers: { lastFix: LocationFix; count: number } | null;
}

export const EMPTY_FIX_FILTER: FixFilter = { lastFix: null, outliers: null };

function isUsable({ lat, lon, accuracyM }: LocationFix): boolean {
  const hasPosition = Math.abs(lat) < 90 && Math.abs(lon) <= 180;
  return hasPosition && accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M;
}

function isReachable(from: LocationFix, to: LocationFix): boolean {
  const elapsedS = (to.timestampMs - from.timestampMs) / 1000;
  const maxDistanceM = MAX_SPEED_MPS * elapsedS + from.accuracyM + to.accuracyM;
  return elapsedS > 0 && getDistanceM(from, to) <= maxDistanceM;
}

/** `fix` is accepted when it is the `lastFix` of the result. */
export function filterFix(filter: FixFilter, fix: LocationFix): FixFilter {
  if (!isUsable(fix)) {
    return filter;
  }
  const { lastFix, outliers } = filter;
  if (lastFix === null || isReachable(lastFix, fix)) {
    return { lastFix: fix, outliers: null };
  }
  const count = outliers && isReachable(outliers.lastFix, fix) ? outliers.count + 1 : 1;
  if (count >= OUTLIER_RESET_COUNT) {
    return { lastFix: fix, outliers: null };
  }
  return { lastFix, outliers: { lastFix: fix, count } };
}
