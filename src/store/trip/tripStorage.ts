// Stores a trip under way. The route is a separate document, because it is large and rarely changes.
import type { Route, RouteCheckResponse } from '@spanwise/core';
import { shallow } from 'zustand/vanilla/shallow';
import type { AccountScope } from '../accountScope';
import { logError } from '../logError';
import type { Routing } from '../routing/createRouting';
import type { InterruptedTrip, Trip } from './tripState';

const FORMAT_VERSION = 1;
const PROGRESS_STEP_M = 100;

interface StoredRoute {
  plannedRoute: Route;
  lastCheck?: RouteCheckResponse;
}

interface StoredProgress extends Omit<InterruptedTrip, 'plannedRoute'> {
  routeId: string;
}

export interface TripStorage {
  /** Also restores the route's last check, so that a trip resumed offline has its closed structures. */
  loadTrip(): Promise<InterruptedTrip | null>;
  /** Writes only the documents that have changed since the last call. */
  saveTrip(trip: Trip): void;
  removeTrip(): void;
}

function toStoredProgress({ details, plannedRoute, guidance }: Trip): StoredProgress {
  const progressM =
    Math.floor(guidance.tracking.match.furthestM / PROGRESS_STEP_M) * PROGRESS_STEP_M;
  return {
    routeId: plannedRoute.id,
    details,
    progressM,
    rerouteCount: guidance.reroute.successCount,
  };
}

export function openTripStorage(scope: AccountScope, { lastChecks }: Routing): TripStorage {
  const routeDocument = scope.openDocument<StoredRoute>('trip-route', FORMAT_VERSION);
  const progressDocument = scope.openDocument<StoredProgress>('trip-progress', FORMAT_VERSION);
  let savedRoute: StoredRoute | null = null;
  let savedProgress: StoredProgress | null = null;

  return {
    async loadTrip() {
      const [storedRoute, storedProgress] = await Promise.all([
        routeDocument.read(),
        progressDocument.read(),
      ]);
      if (storedRoute === null || storedProgress === null) {
        return null;
      }
      const { plannedRoute, lastCheck } = storedRoute;
      lastChecks.setState(checks => ({ [plannedRoute.id]: checks[plannedRoute.id] ?? lastCheck }));
      // The process can end between the two writes that follow a re-route.
      const { routeId, progressM, ...rest } = storedProgress;
      return { ...rest, plannedRoute, progressM: routeId === plannedRoute.id ? progressM : 0 };
    },

    saveTrip(trip) {
      const { plannedRoute } = trip;
      const storedRoute = { plannedRoute, lastCheck: lastChecks.getState()[plannedRoute.id] };
      if (!shallow(storedRoute, savedRoute)) {
        savedRoute = storedRoute;
        routeDocument.write(storedRoute).catch(logError);
      }
      const storedProgress = toStoredProgress(trip);
      if (!shallow(storedProgress, savedProgress)) {
        savedProgress = storedProgress;
        progressDocument.write(storedProgress).catch(logError);
      }
    },

    removeTrip() {
      savedRoute = null;
      savedProgress = null;
      Promise.all([progressDocument.remove(), routeDocument.remove()]).catch(logError);
    },
  };
}
