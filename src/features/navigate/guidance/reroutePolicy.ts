// Decides when to request a new route. At most one request is current; other answers are stale.
import { getDistanceM, type LatLon, type Route } from '@spanwise/core';
import type { LocationFix } from '../../../shared/services/location';
import type { Announcement } from './announcement';
import { createReturnAnnouncement } from './returnToRoute';
import { getClosure } from './routeClosure';
import {
  createTransition,
  type GuidanceEffect,
  type GuidanceState,
  type Transition,
} from './state';

const RATE_LIMIT_COUNT = 3;
const RATE_LIMIT_WINDOW_MS = 120_000;
const RATE_LIMIT_PAUSE_MS = 30_000;
/** A failed request is repeated only from a new position, so a parked vehicle sends none. */
const RETRY_DISTANCE_M = 150;
const VIA_REACHED_DISTANCE_M = 40;

export type RerouteFailure = 'no_route' | 'no_answer' | 'no_access' | 'rate_limited';

export interface RerouteState {
  /** The id of the latest request. It is in flight while the trip state is `rerouting`. */
  requestId: number;
  recentRequestTimesMs: readonly number[];
  /** The origin of the latest request, until the need for a new route ends. */
  lastOrigin: LatLon | null;
  failure: RerouteFailure | null;
  successCount: number;
}

export function createRerouteState(successCount: number): RerouteState {
  return { requestId: 0, recentRequestTimesMs: [], lastOrigin: null, failure: null, successCount };
}

export function isCurrentRequest(state: GuidanceState, requestId: number): boolean {
  return state.tripState === 'rerouting' && state.reroute.requestId === requestId;
}

/** Returns to `navigating`, which makes the answer to a request in flight stale. */
export function cancelReroute(state: GuidanceState): GuidanceState {
  const reroute = { ...state.reroute, lastOrigin: null, failure: null };
  return { ...state, tripState: 'navigating', reroute };
}

export function allowImmediateRetry(state: GuidanceState): GuidanceState {
  return { ...state, reroute: { ...state.reroute, lastOrigin: null } };
}

function createFailureAnnouncement({ tracking, returnTarget }: GuidanceState): Announcement {
  if (tracking.status === 'off_route' && returnTarget) {
    return createReturnAnnouncement('return_to_route', returnTarget);
  }
  return { type: 'status', status: 'no_detour' };
}

/** Only the first failure is announced: retries are silent. */
export function failReroute(state: GuidanceState, failure: RerouteFailure): Transition {
  const nextState: GuidanceState = {
    ...state,
    tripState: 'navigating',
    reroute: { ...state.reroute, failure },
  };
  return state.reroute.failure === null
    ? createTransition(nextState, createFailureAnnouncement(state))
    : createTransition(nextState);
}

function isRateLimited({ recentRequestTimesMs }: RerouteState, timeMs: number): boolean {
  // The absolute value bounds the pause when the device clock is set back.
  const elapsedMs = Math.abs(timeMs - (recentRequestTimesMs.at(-1) ?? Infinity));
  return recentRequestTimesMs.length >= RATE_LIMIT_COUNT && elapsedMs < RATE_LIMIT_PAUSE_MS;
}

export function getViaAhead({ via, viaOffsetM }: Route, progressM: number): LatLon | null {
  return viaOffsetM !== null && progressM < viaOffsetM - VIA_REACHED_DISTANCE_M ? via : null;
}

function createRequestEffect(state: GuidanceState, fix: LocationFix): GuidanceEffect {
  const { vehicleId, permitId, networks, destination } = state.prepared.route;
  return {
    type: 'request_route',
    requestId: state.reroute.requestId,
    request: {
      vehicleId,
      permitId,
      networks,
      origin: { lat: fix.lat, lon: fix.lon, headingDeg: state.headingDeg },
      destination,
      via: getViaAhead(state.prepared.route, state.progressM),
    },
  };
}

function startReroute(state: GuidanceState, fix: LocationFix): Transition {
  const { reroute } = state;
  const earlierTimesMs = reroute.recentRequestTimesMs.filter(
    timeMs => Math.abs(fix.timestampMs - timeMs) <= RATE_LIMIT_WINDOW_MS,
  );
  const nextState: GuidanceState = {
    ...state,
    tripState: 'rerouting',
    reroute: {
      ...reroute,
      requestId: reroute.requestId + 1,
      recentRequestTimesMs: [...earlierTimesMs, fix.timestampMs],
      lastOrigin: fix,
    },
  };
  const effects = [createRequestEffect(nextState, fix)];
  if (reroute.failure === null) {
    effects.push({ type: 'announce', announcement: { type: 'status', status: 'rerouting' } });
  }
  return { state: nextState, effects };
}

export function updateReroute(state: GuidanceState, fix: LocationFix): Transition {
  const needsRoute = state.tracking.status === 'off_route' || getClosure(state) !== null;
  if (!needsRoute) {
    return createTransition(cancelReroute(state));
  }
  const { lastOrigin } = state.reroute;
  const hasMoved = lastOrigin === null || getDistanceM(lastOrigin, fix) >= RETRY_DISTANCE_M;
  if (state.tripState === 'rerouting' || !hasMoved) {
    return createTransition(state);
  }
  return isRateLimited(state.reroute, fix.timestampMs)
    ? failReroute(state, 'rate_limited')
    : startReroute(state, fix);
}
