// Finds the route offset of a fix. What a missing match means is decided in tracking.ts.
import { getTurnAngleDeg, type RoadSpan } from '@spanwise/core';
import type { LocationFix } from '../../../shared/services/location';
import { MAX_SPEED_MPS } from './fixFilter';
import {
  findLowestCost,
  findNearestProjection,
  findProjectionsWithin,
  type LineProjection,
  type SegmentIndex,
} from './segmentIndex';

const MAX_MATCH_DISTANCE_M = 40;
const MAX_FERRY_DISTANCE_M = 5000;
/** Joining is stricter than staying matched, so that a nearby road does not toggle the status. */
const MAX_JOIN_DISTANCE_M = 25;
const MAX_JOIN_HEADING_ERROR_DEG = 50;
/** Larger than the position noise. A fix farther behind means that the vehicle is driving back. */
export const MAX_BACKTRACK_M = 60;
/** Projections whose offsets differ by more than this belong to different passes of the route. */
const PASS_LENGTH_M = 100;

const COST_PER_HEADING_DEGREE = 0.3;
const COST_PER_OFFSET_METER = 0.2;

const STATIONARY_SPEED_MPS = 0.5;
const SMOOTHING_GAIN = 0.4;
/** An offset error up to this multiple of the fix's accuracy is treated as noise. */
const NOISE_ACCURACY_RATIO = 4;
const START_ACCURACY_RATIO = 2;

export interface RouteMatch {
  offsetM: number;
  /** The highest `offsetM` since the route was joined. */
  furthestM: number;
  timestampMs: number;
}

function getHeadingErrorDeg({ headingDeg }: LocationFix, { bearingDeg }: LineProjection): number {
  return headingDeg === null ? 0 : Math.abs(getTurnAngleDeg(headingDeg, bearingDeg));
}

function smoothOffset(predictedM: number, measuredM: number, fix: LocationFix): number {
  const errorM = measuredM - predictedM;
  if (fix.speedMps === null || Math.abs(errorM) > fix.accuracyM * NOISE_ACCURACY_RATIO) {
    return measuredM;
  }
  return fix.speedMps < STATIONARY_SPEED_MPS ? predictedM : predictedM + errorM * SMOOTHING_GAIN;
}

/** Matches `fix` within the part of the route that is reachable from `previous`. */
export function continueMatch(
  index: SegmentIndex,
  previous: RouteMatch,
  fix: LocationFix,
): RouteMatch | null {
  const elapsedS = Math.abs(fix.timestampMs - previous.timestampMs) / 1000;
  const speedMps = fix.speedMps ?? 0;
  const predictedM = previous.offsetM + (speedMps < STATIONARY_SPEED_MPS ? 0 : speedMps * elapsedS);
  const minOffsetM = previous.furthestM - MAX_BACKTRACK_M;
  const maxOffsetM = previous.offsetM + MAX_SPEED_MPS * elapsedS + PASS_LENGTH_M;

  const candidates = findProjectionsWithin(index, fix, MAX_MATCH_DISTANCE_M).filter(
    ({ offsetM }) => offsetM >= minOffsetM && offsetM <= maxOffsetM,
  );
  const best = findLowestCost(
    candidates,
    candidate =>
      candidate.distanceM +
      getHeadingErrorDeg(fix, candidate) * COST_PER_HEADING_DEGREE +
      Math.abs(candidate.offsetM - predictedM) * COST_PER_OFFSET_METER,
  );
  if (best === null) {
    return null;
  }
  const offsetM = smoothOffset(predictedM, best.offsetM, fix);
  return {
    offsetM,
    furthestM: Math.max(previous.furthestM, offsetM),
    timestampMs: fix.timestampMs,
  };
}

/**
 * Matches `fix` anywhere on the route. Where the route passes more than once, the first pass after
 * `progressM` is chosen, else the last pass before it.
 */
export function startMatch(
  index: SegmentIndex,
  progressM: number,
  fix: LocationFix,
): RouteMatch | null {
  const candidates = findProjectionsWithin(index, fix, MAX_JOIN_DISTANCE_M).filter(
    candidate => getHeadingErrorDeg(fix, candidate) <= MAX_JOIN_HEADING_ERROR_DEG,
  );
  const candidatesAhead = candidates.filter(
    ({ offsetM }) => offsetM >= progressM - MAX_BACKTRACK_M,
  );
  const preferred = candidatesAhead.length > 0 ? candidatesAhead : candidates;

  const getGapM = ({ offsetM }: LineProjection) => Math.abs(offsetM - progressM);
  const minGapM = Math.min(...preferred.map(getGapM));
  const nearestPass = preferred.filter(candidate => getGapM(candidate) <= minGapM + PASS_LENGTH_M);
  const best = findLowestCost(nearestPass, candidate => candidate.distanceM);
  if (best === null) {
    return null;
  }
  // Noise must not carry a vehicle that is waiting at the start past the first junction.
  const isAtStart = fix.headingDeg === null && best.offsetM <= fix.accuracyM * START_ACCURACY_RATIO;
  const offsetM = isAtStart ? 0 : best.offsetM;
  return { offsetM, furthestM: offsetM, timestampMs: fix.timestampMs };
}

/** A ferry does not keep to its mapped line, so the tolerance grows with the distance from shore. */
export function matchFerry(
  index: SegmentIndex,
  ferrySpans: readonly RoadSpan[],
  fix: LocationFix,
): RouteMatch | null {
  const nearest = ferrySpans.length > 0 ? findNearestProjection(index, fix) : null;
  if (nearest === null) {
    return null;
  }
  const { offsetM, distanceM } = nearest;
  const isAtSea = ferrySpans.some(
    ({ startM, endM }) =>
      distanceM <= Math.min(offsetM - startM, endM - offsetM, MAX_FERRY_DISTANCE_M),
  );
  return isAtSea ? { offsetM, furthestM: offsetM, timestampMs: fix.timestampMs } : null;
}
