// The guidance reducer: a state and an event give the next state and its effects. It reads no
// clock and performs no I/O; time comes from the fixes, and the trip runner performs the effects.
import { getDistanceM, type Route } from '@spanwise/core';
import type { LocationFix } from '../../../shared/services/location';
import { hasArrived } from './arrival';
import { indexClosedRoads, updateAlarm } from './closedStructureAlarm';
import { estimateProgress } from './deadReckoning';
import { EMPTY_FIX_FILTER, filterFix } from './fixFilter';
import { prepareRoute } from './preparedRoute';
import { announceManeuver } from './prompts';
import {
  allowImmediateRetry,
  cancelReroute,
  createRerouteState,
  failReroute,
  isCurrentRequest,
  updateReroute,
} from './reroutePolicy';
import { updateReturnTarget } from './returnToRoute';
import { announceClosure, getClosure } from './routeClosure';
import {
  createInterruptingTransition,
  createTransition,
  hasEnded,
  isGuiding,
  type GuidanceEvent,
  type GuidanceState,
  type RouteCheck,
  type Transition,
} from './state';
import { createTracking, updateTracking } from './tracking';
import { announceWarnings } from './warnings';

/** A paused trip resumes after this distance, so that a driver who forgets it is still warned. */
const AUTO_RESUME_DISTANCE_M = 200;

type Step = (state: GuidanceState, fix: LocationFix) => Transition;

function createProgressFields(progressM: number) {
  return {
    tracking: createTracking(progressM),
    progressM,
    lastPrompt: null,
    announcedWarnings: [],
    announcedClosure: null,
    returnTarget: null,
    alarm: null,
  } satisfies Partial<GuidanceState>;
}

/** `progressM` and `rerouteCount` are those of an interrupted trip. */
export function createGuidanceState(
  { route, violations, closedStructures }: RouteCheck,
  { progressM, rerouteCount } = { progressM: 0, rerouteCount: 0 },
): GuidanceState {
  return {
    ...createProgressFields(progressM),
    tripState: 'planned',
    prepared: prepareRoute(route),
    violations,
    closedRoads: indexClosedRoads(closedStructures),
    fixFilter: EMPTY_FIX_FILTER,
    headingDeg: null,
    signal: 'waiting',
    reroute: createRerouteState(rerouteCount),
    pausePoint: null,
  };
}

function detectArrival(state: GuidanceState, fix: LocationFix): Transition {
  if (!hasArrived(state, fix)) {
    return createTransition(state);
  }
  return createInterruptingTransition(
    { ...state, tripState: 'finished', returnTarget: null, alarm: null },
    { type: 'status', status: 'arrived' },
  );
}

const ANNOUNCEMENT_STEPS: Step[] = [announceClosure, announceWarnings, announceManeuver];
const CHECK_STEPS: Step[] = [...ANNOUNCEMENT_STEPS, updateReroute];
const FIX_STEPS: Step[] = [
  updateTracking,
  detectArrival,
  updateReturnTarget,
  updateAlarm,
  ...CHECK_STEPS,
];

/** Runs `steps` on the last accepted fix, for as long as the trip is being guided. */
function runSteps(initial: Transition, steps: readonly Step[]): Transition {
  let { state } = initial;
  const effects = [...initial.effects];
  const fix = state.fixFilter.lastFix;
  for (const step of steps) {
    if (fix === null || !isGuiding(state)) {
      break;
    }
    const transition = step(state, fix);
    state = transition.state;
    effects.push(...transition.effects);
  }
  return { state, effects };
}

function pauseTrip(state: GuidanceState): Transition {
  return createInterruptingTransition({
    ...cancelReroute(state),
    ...createProgressFields(state.tracking.match.furthestM),
    tripState: 'paused',
    pausePoint: null,
  });
}

function resumeTrip(state: GuidanceState): Transition {
  const resumedState: GuidanceState = { ...state, tripState: 'navigating' };
  return runSteps(createTransition(resumedState, { type: 'status', status: 'resumed' }), FIX_STEPS);
}

function handleFixTimeout(state: GuidanceState, elapsedMs: number): Transition {
  return isGuiding(state)
    ? runSteps(estimateProgress(state, elapsedMs), ANNOUNCEMENT_STEPS)
    : createTransition(state);
}

function handlePausedFix(state: GuidanceState, fix: LocationFix): Transition {
  const pausePoint = state.pausePoint ?? fix;
  return getDistanceM(pausePoint, fix) >= AUTO_RESUME_DISTANCE_M
    ? resumeTrip(state)
    : createTransition({ ...state, pausePoint });
}

function handleFix(state: GuidanceState, fix: LocationFix): Transition {
  const fixFilter = filterFix(state.fixFilter, fix);
  if (fixFilter.lastFix === state.fixFilter.lastFix) {
    // A rejected fix still shows that time has passed, even when timers are suspended.
    const elapsedMs = fix.timestampMs - (fixFilter.lastFix?.timestampMs ?? fix.timestampMs);
    return handleFixTimeout({ ...state, fixFilter }, elapsedMs);
  }
  const headingDeg = fix.headingDeg ?? state.headingDeg;
  const nextState: GuidanceState = { ...state, fixFilter, headingDeg, signal: 'good' };
  return state.tripState === 'paused'
    ? handlePausedFix(nextState, fix)
    : runSteps(createTransition(nextState), FIX_STEPS);
}

function replaceRoute(state: GuidanceState, route: Route): Transition {
  const reroute = { ...state.reroute, successCount: state.reroute.successCount + 1 };
  const nextState = cancelReroute({
    ...state,
    ...createProgressFields(0),
    prepared: prepareRoute(route),
    violations: [],
    reroute,
  });
  const transition = createInterruptingTransition(nextState, {
    type: 'rerouted',
    closure: getClosure(state),
  });
  return runSteps(transition, FIX_STEPS);
}

function applyRouteCheck(state: GuidanceState, check: RouteCheck): Transition {
  const { route, violations, closedStructures } = check;
  if (route.id !== state.prepared.route.id) {
    return createTransition(state);
  }
  const hasSameClosedRoads = closedStructures === state.closedRoads.structures;
  const nextState = {
    ...state,
    prepared: prepareRoute(route, state.prepared),
    violations,
    closedRoads: hasSameClosedRoads ? state.closedRoads : indexClosedRoads(closedStructures),
  };
  return runSteps(createTransition(nextState), CHECK_STEPS);
}

export function reduceGuidance(state: GuidanceState, event: GuidanceEvent): Transition {
  const unchanged = createTransition(state);
  if (hasEnded(state)) {
    return unchanged;
  }
  switch (event.type) {
    case 'start':
      return state.tripState === 'planned'
        ? runSteps(createTransition({ ...state, tripState: 'navigating' }), FIX_STEPS)
        : unchanged;
    case 'pause':
      return isGuiding(state) ? pauseTrip(state) : unchanged;
    case 'resume':
      return state.tripState === 'paused' ? resumeTrip(state) : unchanged;
    case 'end':
      return createInterruptingTransition({ ...state, tripState: 'abandoned' });
    case 'fix':
      return handleFix(state, event.fix);
    case 'fix_timeout':
      return handleFixTimeout(state, event.elapsedMs);
    case 'retry_reroute':
      return runSteps(createTransition(allowImmediateRetry(state)), [updateReroute]);
    case 'reroute_succeeded':
      return isCurrentRequest(state, event.requestId)
        ? replaceRoute(state, event.route)
        : unchanged;
    case 'reroute_failed':
      return isCurrentRequest(state, event.requestId)
        ? failReroute(state, event.failure)
        : unchanged;
    case 'route_checked':
      return applyRouteCheck(state, event.check);
  }
}
