// Gives a direction and a distance, not a path: the roads that lead back have not been checked.
import { getBearingDeg, getTurnAngleDeg, type LatLon } from '@spanwise/core';
import type { LocationFix } from '../../../shared/services/location';
import type { Announcement } from './announcement';
import { findNearestProjection } from './segmentIndex';
import { createTransition, type GuidanceState, type Transition } from './state';

/** A route that starts closer than this is in sight, and needs no announcement. */
const MIN_ANNOUNCED_APPROACH_M = 60;

export type RelativeDirection = 'ahead' | 'right' | 'behind' | 'left';

/** The nearest point of the route. */
export interface ReturnTarget {
  point: LatLon;
  distanceM: number;
  /** Clockwise from the vehicle's last known heading, in [-180, 180). Null before it has moved. */
  relativeBearingDeg: number | null;
}

export function getRelativeDirection({
  relativeBearingDeg,
}: ReturnTarget): RelativeDirection | null {
  if (relativeBearingDeg === null) {
    return null;
  }
  if (Math.abs(relativeBearingDeg) <= 45) {
    return 'ahead';
  }
  if (Math.abs(relativeBearingDeg) >= 135) {
    return 'behind';
  }
  return relativeBearingDeg > 0 ? 'right' : 'left';
}

export function createReturnAnnouncement(
  type: 'return_to_route' | 'go_to_route',
  target: ReturnTarget,
): Announcement {
  return { type, direction: getRelativeDirection(target), distanceM: target.distanceM };
}

function findReturnTarget(state: GuidanceState, fix: LocationFix): ReturnTarget | null {
  const nearest = findNearestProjection(state.prepared.segmentIndex, fix);
  if (nearest === null) {
    return null;
  }
  const { point, distanceM } = nearest;
  const { headingDeg } = state;
  const relativeBearingDeg =
    headingDeg === null ? null : getTurnAngleDeg(headingDeg, getBearingDeg(fix, point));
  return { point, distanceM, relativeBearingDeg };
}

export function updateReturnTarget(state: GuidanceState, fix: LocationFix): Transition {
  const { status } = state.tracking;
  const returnTarget = status === 'on_route' ? null : findReturnTarget(state, fix);
  const nextState = { ...state, returnTarget };
  const isFirstApproachFix = status === 'not_joined' && state.returnTarget === null;
  if (isFirstApproachFix && returnTarget && returnTarget.distanceM >= MIN_ANNOUNCED_APPROACH_M) {
    return createTransition(nextState, createReturnAnnouncement('go_to_route', returnTarget));
  }
  return createTransition(nextState);
}
