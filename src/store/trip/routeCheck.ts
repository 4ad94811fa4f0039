import type { ClosedStructure, Route } from '@spanwise/core';
import type { RouteCheck } from '../../features/navigate/guidance/state';
import { addUncheckedClosures } from '../routing/closedStructures';
import type { TripDependencies } from './tripState';

/** Sends no request. `previousClosures` are used until the backend has checked `route`. */
export function createRouteCheck(
  { routing, fleetData }: TripDependencies,
  route: Route,
  previousClosures: readonly ClosedStructure[] = [],
): RouteCheck {
  const lastCheck = routing.lastChecks.getState()[route.id];
  const closedStructures = addUncheckedClosures(
    lastCheck?.closedStructures ?? previousClosures,
    route,
    lastCheck?.checkedAt ?? null,
    fleetData.getState(),
  );
  return { ...routing.verifyRouteLocally(route), closedStructures };
}
