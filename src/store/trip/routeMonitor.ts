import type { GuidanceEvent } from '../../features/navigate/guidance/state';
import type { Unsubscribe } from '../../shared/services/system';
import { logError } from '../logError';
import { BACKEND_CHECK_TIMEOUT_MS } from '../routing/createRouting';
import { createRouteCheck } from './routeCheck';
import type { RunningTripStore, Trip, TripDependencies } from './tripState';

/** A synchronization is a small request, and finds every change that the fleet's manager makes. */
const SYNC_INTERVAL_MS = 30_000;
/** A full check also finds changes to the road data and to the operator's networks. */
const CHECK_INTERVAL_MS = 300_000;

/** Intervals are measured in fix time, because timers are unreliable in the background. */
function hasIntervalElapsed(trip: Trip, previous: Trip, intervalMs: number): boolean {
  const getIntervalIndex = ({ guidance }: Trip) =>
    Math.floor((guidance.fixFilter.lastFix?.timestampMs ?? 0) / intervalMs);
  const isFirstFix = previous.guidance.fixFilter.lastFix === null;
  return !isFirstFix && getIntervalIndex(trip) !== getIntervalIndex(previous);
}

function createRouteChecker(
  dependencies: TripDependencies,
  store: RunningTripStore,
  dispatchEvent: (event: GuidanceEvent) => void,
) {
  const { routing, services } = dependencies;
  const getLastCheck = () => routing.lastChecks.getState()[store.getState().plannedRoute.id];
  // Outlives a re-route, because the connection can fail before the new route is checked.
  let checkedClosures = getLastCheck()?.closedStructures;
  let cancelTimeout: (() => void) | null = null;
  let isChecking = false;
  let isCheckDue = false;

  function applyCheck(): void {
    cancelTimeout?.();
    cancelTimeout = null;
    checkedClosures = getLastCheck()?.closedStructures ?? checkedClosures;
    const check = createRouteCheck(dependencies, store.getState().plannedRoute, checkedClosures);
    dispatchEvent({ type: 'route_checked', check });
  }

  async function runDueChecks(): Promise<void> {
    isChecking = true;
    try {
      while (isCheckDue && store.getState().endedAt === null) {
        isCheckDue = false;
        const { isConfirmed } = await routing.verifyRoute(store.getState().plannedRoute);
        // `monitorRoute` applies a confirmed check when it is stored.
        if (!isConfirmed) {
          applyCheck();
        }
      }
    } finally {
      isChecking = false;
    }
  }

  function requestCheck(): void {
    isCheckDue = true;
    cancelTimeout ??= services.clock.startTimer(applyCheck, BACKEND_CHECK_TIMEOUT_MS);
    if (!isChecking) {
      runDueChecks().catch(logError);
    }
  }

  return { applyCheck, requestCheck };
}

/** Checks the route after a re-route, a reconnection or a change of fleet data, and periodically. */
export function monitorRoute(
  dependencies: TripDependencies,
  store: RunningTripStore,
  dispatchEvent: (event: GuidanceEvent) => void,
): Unsubscribe {
  const { routing, connection, fleetData } = dependencies;
  const { applyCheck, requestCheck } = createRouteChecker(dependencies, store, dispatchEvent);

  function handleTripChange(trip: Trip, previous: Trip): void {
    const isNewRoute = trip.plannedRoute !== previous.plannedRoute;
    const awaitsBackend = trip.guidance.reroute.failure === 'no_answer';
    const checkIntervalMs = awaitsBackend ? SYNC_INTERVAL_MS : CHECK_INTERVAL_MS;
    if (isNewRoute || hasIntervalElapsed(trip, previous, checkIntervalMs)) {
      requestCheck();
    } else if (hasIntervalElapsed(trip, previous, SYNC_INTERVAL_MS)) {
      void fleetData.getState().synchronizeData();
    }
  }

  /** A vehicle that has stopped before a closure does not move far enough to retry by itself. */
  function handleBackendCheck(): void {
    const hasRerouteFailed = store.getState().guidance.reroute.failure !== null;
    applyCheck();
    if (hasRerouteFailed) {
      dispatchEvent({ type: 'retry_reroute' });
    }
  }

  const subscriptions = [
    store.subscribe(handleTripChange),
    // Includes the late response to a check that was requested before the trip started.
    routing.lastChecks.subscribe((checks, previous) => {
      const routeId = store.getState().plannedRoute.id;
      if (checks[routeId] !== previous[routeId]) {
        handleBackendCheck();
      }
    }),
    connection.subscribe(({ isOnline }) => {
      if (isOnline) {
        requestCheck();
        dispatchEvent({ type: 'retry_reroute' });
      }
    }),
    fleetData.subscribe(({ records }, previous) => {
      if (records !== previous.records) {
        requestCheck();
      }
    }),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
