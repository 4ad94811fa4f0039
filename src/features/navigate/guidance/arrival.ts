import { getDistanceM, getPointAtOffset } from '@spanwise/core';
import type { LocationFix } from '../../../shared/services/location';
import type { GuidanceState } from './state';

const ARRIVAL_RADIUS_M = 25;
/** Passing near the destination with more route than this remaining is not an arrival. */
const MAX_REMAINING_M = 100;

export function getRemainingDistanceM({ prepared, progressM }: GuidanceState): number {
  return Math.max(0, prepared.line.lengthM - progressM);
}

export function getRemainingDurationS(state: GuidanceState): number {
  const { route, line } = state.prepared;
  return line.lengthM === 0 ? 0 : (route.durationS * getRemainingDistanceM(state)) / line.lengthM;
}

export function hasArrived(state: GuidanceState, fix: LocationFix): boolean {
  const remainingM = getRemainingDistanceM(state);
  if (remainingM > MAX_REMAINING_M) {
    return false;
  }
  const { route, line } = state.prepared;
  // A vehicle that turns into a site gets nearer to the destination than the road does.
  const setbackM = getDistanceM(getPointAtOffset(line, line.lengthM), route.destination);
  const siteRadiusM = Math.max(ARRIVAL_RADIUS_M, setbackM - ARRIVAL_RADIUS_M);
  return remainingM <= ARRIVAL_RADIUS_M || getDistanceM(fix, route.destination) <= siteRadiusM;
}
