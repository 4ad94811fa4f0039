import { formatViolationMessage, type HiddenRoute, type RouteResponse } from '@spanwise/core';
import { getPathDurationS } from '../routing/index.ts';
import { buildRoute } from './buildRoute.ts';
import { findCompliantPaths } from './compliantPaths.ts';
import { explainNoRoute } from './explainNoRoute.ts';
import { isCompliant, type CheckedPath, type PlanningContext } from './planningContext.ts';
import { listTripVariants, snapTrip, type TripPoints } from './snapTrip.ts';
import { findUnrestrictedPaths } from './unrestrictedPaths.ts';

function toHiddenRoute(
  { graph, searchTerms }: PlanningContext,
  { path, facts, violations }: CheckedPath,
): HiddenRoute {
  return {
    distanceM: facts.distanceM,
    durationS: getPathDurationS(graph, searchTerms.profile, path),
    violations,
  };
}

export function calculateRoutes(context: PlanningContext, points: TripPoints): RouteResponse {
  const trip = snapTrip(context, points);
  const variants = listTripVariants(trip);
  const { paths, closest } = findCompliantPaths(context, variants);
  const unrestrictedPaths = findUnrestrictedPaths(context, variants, paths);
  // The fastest way can meet the network share where a shorter one with less off-network road does not.
  const offeredPaths = paths.length > 0 ? paths : unrestrictedPaths.slice(0, 1).filter(isCompliant);
  const hiddenRoutes = unrestrictedPaths
    .filter(path => !isCompliant(path))
    .map(path => toHiddenRoute(context, path));
  const explanation =
    offeredPaths.length > 0
      ? { blockingStructures: [], noRoute: null }
      : explainNoRoute(context, variants[variants.length - 1], closest, unrestrictedPaths);
  return {
    routes: offeredPaths.map(path => buildRoute(context, points, trip, path)),
    hiddenCount: hiddenRoutes.length,
    hiddenReasons: [
      ...new Set(hiddenRoutes.flatMap(route => route.violations.map(formatViolationMessage))),
    ],
    hiddenRoutes,
    ...explanation,
  };
}
