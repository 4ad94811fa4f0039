// Gives a direction and a distance, not a path: the roads that lead back have not been checked.
import { getBearingDeg, getTurnAngleDeg } from '@spanwise/core';
import type { LocationFix } from '../../../shared/services/location';
import type { Announcement } from './announcement';
import { findNearestProjection } from './segmentIndex';
import { createTransition, type GuidanceState, type Transition } from './state';

/** A route that starts closer than this is in sight, and needs no announcement. */
const MIN_ANNOUNCED_APPROACH_M = 60;
const SAME_ROAD_DISTANCE_M = 25;
const BEHIND_ANGLE_DEG = 135;
const AHEAD_ANGLE_DEG = 45;

export type RelativeDirection = 'ahead' | 'right' | 'behind' | 'left' | 'opposite';

/** The nearest point of the route. */
export interface ReturnTarget {
  distanceM: number;
  /** Clockwise from the vehicle's last known heading, in [-180, 180). Null before it has moved. */
  relativeBearingDeg: number | null;
  /** The vehicle is on the route, but faces against it. */
  isWrongWay: boolean;
}

export function getRelativeDirection({
  relativeBearingDeg,
  isWrongWay,
}: ReturnTarget): RelativeDirection | null {
  if (isWrongWay) {
    return 'opposite';
  }
  if (relativeBearingDeg === null) {
    return null;
  }
  if (Math.abs(relativeBearingDeg) <= AHEAD_ANGLE_DEG) {
    return 'ahead';
  }
  if (Math.abs(relativeBearingDeg) >= BEHIND_ANGLE_DEG) {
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
  const { point, distanceM, bearingDeg } = nearest;
  const { headingDeg } = state;
  if (headingDeg === null) {
    return { distanceM, relativeBearingDeg: null, isWrongWay: false };
  }
  const headingErrorDeg = Math.abs(getTurnAngleDeg(headingDeg, bearingDeg));
  const isWrongWay = distanceM <= SAME_ROAD_DISTANCE_M && headingErrorDeg >= BEHIND_ANGLE_DEG;
  const targetBearingDeg = isWrongWay ? bearingDeg : getBearingDeg(fix, point);
  const relativeBearingDeg = getTurnAngleDeg(headingDeg, targetBearingDeg);
  return { distanceM, relativeBearingDeg, isWrongWay };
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
