import type { ClosedStructure, LatLon, Route, RouteRequest, Violation } from '@spanwise/core';
import type { LocationFix } from '../../../shared/services/location';
import type { Announcement } from './announcement';
import type { ClosedRoads, ClosedStructureAlarm } from './closedStructureAlarm';
import type { FixFilter } from './fixFilter';
import type { PreparedRoute } from './preparedRoute';
import type { SpokenPrompt } from './prompts';
import type { RerouteFailure, RerouteState } from './reroutePolicy';
import type { ReturnTarget } from './returnToRoute';
import type { AnnouncedClosure } from './routeClosure';
import type { Tracking } from './tracking';
import type { AnnouncedWarning } from './warnings';

export type TripState =
  'planned' | 'navigating' | 'rerouting' | 'paused' | 'finished' | 'abandoned';

export interface GuidanceState {
  tripState: TripState;
  prepared: PreparedRoute;
  /** Why the route is no longer compliant, according to the latest check. */
  violations: readonly Violation[];
  closedRoads: ClosedRoads;
  fixFilter: FixFilter;
  /** The last known heading, which is kept while the vehicle is stationary. */
  headingDeg: number | null;
  signal: 'waiting' | 'good' | 'estimated' | 'lost';
  tracking: Tracking;
  /** The route offset that drives prompts, warnings and speed advice. It can be an estimate. */
  progressM: number;
  lastPrompt: SpokenPrompt | null;
  announcedWarnings: readonly AnnouncedWarning[];
  announcedClosure: AnnouncedClosure | null;
  reroute: RerouteState;
  returnTarget: ReturnTarget | null;
  alarm: ClosedStructureAlarm | null;
  /** The first position after the trip was paused. */
  pausePoint: LatLon | null;
}

/** The result of checking a route against the current fleet data. */
export interface RouteCheck {
  route: Route;
  violations: readonly Violation[];
  closedStructures: readonly ClosedStructure[];
}

export type GuidanceEvent =
  | { type: 'start' | 'pause' | 'resume' | 'end' | 'retry_reroute' }
  | { type: 'fix'; fix: LocationFix }
  /** `elapsedMs` is the time since the last accepted fix. */
  | { type: 'fix_timeout'; elapsedMs: number }
  | { type: 'reroute_succeeded'; requestId: number; route: Route }
  | { type: 'reroute_failed'; requestId: number; failure: RerouteFailure }
  | { type: 'route_checked'; check: RouteCheck };

export type GuidanceEffect =
  | { type: 'announce'; announcement: Announcement }
  | { type: 'clear_announcements' }
  | { type: 'request_route'; requestId: number; request: Omit<RouteRequest, 'timeZone'> };

export interface Transition {
  state: GuidanceState;
  effects: readonly GuidanceEffect[];
}

export function createTransition(
  state: GuidanceState,
  ...announcements: Announcement[]
): Transition {
  return {
    state,
    effects: announcements.map(announcement => ({ type: 'announce', announcement })),
  };
}

/** Like `createTransition`, but first discards the announcements that are queued or playing. */
export function createInterruptingTransition(
  state: GuidanceState,
  ...announcements: Announcement[]
): Transition {
  const { effects } = createTransition(state, ...announcements);
  return { state, effects: [{ type: 'clear_announcements' }, ...effects] };
}

export function isGuiding({ tripState }: GuidanceState): boolean {
  return tripState === 'navigating' || tripState === 'rerouting';
}

export function hasEnded({ tripState }: GuidanceState): boolean {
  return tripState === 'finished' || tripState === 'abandoned';
}

export function isOnRoute(state: GuidanceState): boolean {
  return isGuiding(state) && state.tracking.status === 'on_route';
}

/** False from the first unmatched fix, before the deviation is confirmed. */
export function isMatched(state: GuidanceState): boolean {
  return isOnRoute(state) && state.tracking.deviation === null;
}
