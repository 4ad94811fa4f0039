import type { RouteCheck } from '../../features/navigate/guidance/state';
import type { Unsubscribe } from '../../shared/services/system';
import { logError } from '../logError';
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

/** Checks the route after a re-route, a reconnection or a change of fleet data, and periodically. */
export function monitorRoute(
  { routing, connection, fleetData }: TripDependencies,
  store: RunningTripStore,
  onChecked: (check: RouteCheck) => void,
): Unsubscribe {
  let isChecking = false;
  let isCheckDue = false;

  async function runDueChecks(): Promise<void> {
    isChecking = true;
    try {
      while (isCheckDue && store.getState().endedAt === null) {
        isCheckDue = false;
        onChecked(await routing.verifyRoute(store.getState().plannedRoute));
      }
    } finally {
      isChecking = false;
    }
  }

  function requestCheck(): void {
    isCheckDue = true;
    if (!isChecking) {
      runDueChecks().catch(logError);
    }
  }

  const subscriptions = [
    store.subscribe((trip, previous) => {
      const isNewRoute = trip.plannedRoute !== previous.plannedRoute;
      if (isNewRoute || hasIntervalElapsed(trip, previous, CHECK_INTERVAL_MS)) {
        requestCheck();
      } else if (hasIntervalElapsed(trip, previous, SYNC_INTERVAL_MS)) {
        void fleetData.getState().synchronize();
      }
    }),
    connection.subscribe(({ isOnline }) => {
      if (isOnline) {
        requestCheck();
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
