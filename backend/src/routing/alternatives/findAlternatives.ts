import { getPathDurationS } from '../costs/pathDuration.ts';
import type { FoundRoute } from '../search/foundRoute.ts';
import type { Waypoint } from '../search/goal.ts';
import type { TripSearch } from '../search/TripSearch.ts';
import { addRouteAnchors, type RouteAnchors } from './anchors.ts';
import { MAX_OVERLAP, rankCandidates, toWaypoint, type DetourList } from './candidates.ts';
import { DetourFinder, type Detour } from './DetourFinder.ts';
import { DetourSearch } from './DetourSearch.ts';
import { KnownRoutes } from './KnownRoutes.ts';
import { hasLoop, hasPointlessDetour } from './routeShape.ts';

const MAX_EXTRA_COST_SHARE = 0.25;
/** A third route this cheap is taken without a second search for detours. */
const GOOD_EXTRA_COST_SHARE = 0.1;
/** Confirming candidates may create this many labels for each alternative, plus some for each edge. */
const LABEL_BUDGET = 3000;
const LABEL_BUDGET_PER_EDGE = 12;

type RouteFilter = (route: FoundRoute) => boolean;

function getMaxCost({ costModel }: TripSearch, best: FoundRoute, extraShare: number): number {
  // A charge by the meter dwarfs the cost of driving, so a share of it would admit any detour.
  const comparedCost =
    costModel.objective.offNetworkCostPerM > 0
      ? getPathDurationS(costModel.graph, costModel.terms.profile, best.legs)
      : best.cost - best.snapCost;
  return best.cost + extraShare * comparedCost;
}

function passesWaypoint({ legs }: FoundRoute, { legIndex, directedEdges }: Waypoint): boolean {
  return directedEdges.some(directedEdge => legs[legIndex].edges.includes(directedEdge));
}

function isDistinctRoute(
  search: TripSearch,
  known: KnownRoutes,
  route: FoundRoute,
  waypoints: Waypoint[],
): boolean {
  return (
    known.getLargestOverlap(route) <= MAX_OVERLAP &&
    !hasLoop(search, route, known.routes[0]) &&
    !waypoints.some(waypoint => hasPointlessDetour(search, route, waypoint))
  );
}

function confirmFirstCandidate(
  search: TripSearch,
  known: KnownRoutes,
  candidates: readonly Detour[][],
  acceptRoute: RouteFilter,
): FoundRoute | null {
  const [best] = known.routes;
  const maxCost = getMaxCost(search, best, MAX_EXTRA_COST_SHARE);
  const edgeCount = best.legs.reduce((count, leg) => count + leg.edges.length, 0);
  const labelBudget = LABEL_BUDGET + LABEL_BUDGET_PER_EDGE * edgeCount;
  const detourSearch = new DetourSearch(search, known, maxCost, labelBudget);
  const seenRoutes = [...known.routes];
  for (const detours of candidates) {
    const waypoints = detours.map(detour => toWaypoint(search, detour));
    if (seenRoutes.some(route => waypoints.every(waypoint => passesWaypoint(route, waypoint)))) {
      continue;
    }
    const route = detourSearch.findRoute(detours);
    if (route) {
      if (
        route.cost <= maxCost &&
        isDistinctRoute(search, known, route, waypoints) &&
        acceptRoute(route)
      ) {
        return route;
      }
      seenRoutes.push(route);
    }
    if (detourSearch.labelBudget <= 0) {
      break;
    }
  }
  return null;
}

/**
 * Up to two more routes, each at most 25% dearer than `best`, sharing at most 75% with every other
 * and free of loops. `acceptRoute` is asked last, so each route that it accepts is returned.
 */
export function findAlternatives(
  search: TripSearch,
  best: FoundRoute,
  acceptRoute: RouteFilter = () => true,
): FoundRoute[] {
  const known = new KnownRoutes(search.buffers.routeMasks);
  const anchors: RouteAnchors[] = [];

  function addKnownRoute(route: FoundRoute): void {
    known.add(route);
    addRouteAnchors(search, known, anchors);
  }

  function findDetours(): DetourList {
    const maxCost = getMaxCost(search, best, MAX_EXTRA_COST_SHARE);
    const detours = best.legs.flatMap((_, legIndex) =>
      new DetourFinder({ search, known, anchors, legIndex }, maxCost).findDetours(),
    );
    return { detours, seededRouteCount: known.routes.length };
  }

  function findRoute(detours: DetourList, extraShare: number): FoundRoute | null {
    const candidates = rankCandidates(
      detours,
      known,
      anchors,
      getMaxCost(search, best, extraShare),
    );
    return confirmFirstCandidate(search, known, candidates, acceptRoute);
  }

  try {
    addKnownRoute(best);
    const detours = findDetours();
    const second = findRoute(detours, MAX_EXTRA_COST_SHARE);
    if (!second) {
      return [];
    }
    addKnownRoute(second);
    const third =
      findRoute(detours, GOOD_EXTRA_COST_SHARE) ?? findRoute(findDetours(), MAX_EXTRA_COST_SHARE);
    return third ? [second, third] : [second];
  } finally {
    known.release();
  }
}
