// Decides whether the vehicle is on the route, and how far along. Re-routing is decided elsewhere.
import { getDistanceM, type LatLon } from '@spanwise/core';
import type { LocationFix } from '../../../shared/services/location';
import {
  extendDeviation,
  hasLeftApproach,
  isDeviationConfirmed,
  type Deviation,
} from './deviation';
import { continueMatch, matchFerry, startMatch, type RouteMatch } from './matching';
import { cancelReroute } from './reroutePolicy';
import {
  createInterruptingTransition,
  createTransition,
  type GuidanceState,
  type Transition,
} from './state';

/** An estimate that overshot by more than this gave its prompts too early, so they are given again. */
const PROMPT_RESET_DISTANCE_M = 250;
const START_AREA_RADIUS_M = 150;
const MAX_START_AREA_OFFSET_M = 500;

export interface Tracking {
  status: 'not_joined' | 'on_route' | 'off_route';
  /** The last match. It is held while the vehicle is not on the route. */
  match: RouteMatch;
  deviation: Deviation | null;
  /** The first position while `not_joined`. */
  approachStart: LatLon | null;
}

export function createTracking(progressM: number): Tracking {
  const match = { offsetM: progressM, furthestM: progressM, timestampMs: 0 };
  return { status: 'not_joined', match, deviation: null, approachStart: null };
}

function applyMatch(state: GuidanceState, match: RouteMatch): GuidanceState {
  const hasMovedBack = match.furthestM < state.progressM - PROMPT_RESET_DISTANCE_M;
  return {
    ...state,
    tracking: { status: 'on_route', match, deviation: null, approachStart: null },
    progressM: match.furthestM,
    lastPrompt: hasMovedBack ? null : state.lastPrompt,
  };
}

function applyDeviation(state: GuidanceState, fix: LocationFix): GuidanceState {
  const deviation = extendDeviation(state.tracking.deviation, fix);
  const progressM = state.tracking.match.furthestM;
  if (!isDeviationConfirmed(deviation)) {
    return { ...state, progressM, tracking: { ...state.tracking, deviation } };
  }
  return {
    ...state,
    progressM,
    tracking: { ...state.tracking, status: 'off_route', deviation },
    lastPrompt: null,
    announcedWarnings: [],
  };
}

function applyApproach(state: GuidanceState, fix: LocationFix): GuidanceState {
  const approachStart = state.tracking.approachStart ?? fix;
  if (hasLeftApproach(state.prepared, approachStart, fix)) {
    return applyDeviation(state, fix);
  }
  return { ...state, tracking: { ...state.tracking, deviation: null, approachStart } };
}

function findMatch(
  { prepared, tracking, progressM }: GuidanceState,
  fix: LocationFix,
): RouteMatch | null {
  const { segmentIndex, route } = prepared;
  const roadMatch =
    tracking.status === 'on_route'
      ? continueMatch(segmentIndex, tracking.match, fix)
      : startMatch(segmentIndex, progressM, fix);
  return roadMatch ?? matchFerry(segmentIndex, route.ferrySpans, fix);
}

/** A round trip ends beside its start, where joining the last leg would finish it at once. */
function isReturnLeg(
  { prepared, progressM }: GuidanceState,
  match: RouteMatch,
  fix: LocationFix,
): boolean {
  const isAtStart =
    progressM === 0 && getDistanceM(fix, prepared.line.points[0]) <= START_AREA_RADIUS_M;
  return isAtStart && match.offsetM > MAX_START_AREA_OFFSET_M;
}

export function updateTracking(state: GuidanceState, fix: LocationFix): Transition {
  const { status } = state.tracking;
  const match = findMatch(state, fix);
  if (status === 'on_route') {
    return createTransition(match ? applyMatch(state, match) : applyDeviation(state, fix));
  }
  if (status === 'not_joined') {
    const canJoin = match !== null && !isReturnLeg(state, match, fix);
    return createTransition(canJoin ? applyMatch(state, match) : applyApproach(state, fix));
  }

  // A stopped vehicle has no heading, and can be facing the wrong way or waiting on an overpass.
  const isStopped = fix.headingDeg === null && fix.speedMps !== null;
  if (match === null || isStopped) {
    return createTransition(state);
  }
  const rejoinedState = cancelReroute(applyMatch(state, match));
  return createInterruptingTransition(rejoinedState, { type: 'status', status: 'rejoined' });
}
