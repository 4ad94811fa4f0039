import { getPathDurationS } from '../costs/pathDuration.ts';
import type { FoundRoute } from '../search/foundRoute.ts';
import type { Waypoint } from '../search/goal.ts';
import type { TripSearch } from '../search/TripSearch.ts';
import { addRouteAnchors, type RouteAnchors } from './anchors.ts';
import { MAX_OVERLAP, rankCandidates, toWaypoint, type DetourList } from './candidates.ts';
import { DetourFinder } from './DetourFinder.ts';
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

/** What the extra cost of an alternative is a share of. */
function getComparedCost({ costModel }: TripSearch, best: FoundRoute): number {
  // A charge by the meter dwarfs the cost of driving, so a share of it would admit any detour.
  return costModel.objective.offNetworkCostPerM > 0
    ? getPathDurationS(costModel.graph, costModel.terms.profile, best.legs)
    : best.cost - best.snapCost;
}

function passesWaypoint({ legs }: FoundRoute, { legIndex, directedEdges }: Waypoint): boolean {
  return directedEdges.some(directedEdge => legs[legIndex].edges.includes(directedEdge));
}

class AlternativeFinder {
  private readonly anchors: RouteAnchors[] = [];
  /** Accepted or not. A candidate that one of them passes would give that route again. */
  private readonly seenRoutes: FoundRoute[];
  private readonly maxCost: number;
  private readonly maxGoodCost: number;

  constructor(
    private readonly search: TripSearch,
    private readonly known: KnownRoutes,
    private readonly best: FoundRoute,
    private readonly acceptRoute: RouteFilter,
  ) {
    const comparedCost = getComparedCost(search, best);
    this.seenRoutes = [best];
    this.maxCost = best.cost + MAX_EXTRA_COST_SHARE * comparedCost;
    this.maxGoodCost = best.cost + GOOD_EXTRA_COST_SHARE * comparedCost;
  }

  findRoutes(): FoundRoute[] {
    this.addKnownRoute(this.best);
    const detours = this.findDetours();
    const second = this.findRoute(detours, this.maxCost);
    if (!second) {
      return [];
    }
    this.addKnownRoute(second);
    const third =
      this.findRoute(detours, this.maxGoodCost) ?? this.findRoute(this.findDetours(), this.maxCost);
    return third ? [second, third] : [second];
  }

  private addKnownRoute(route: FoundRoute): void {
    this.known.add(route);
    addRouteAnchors(this.search, this.known, this.anchors);
  }

  private findDetours(): DetourList {
    const { search, known, anchors } = this;
    const detours = this.best.legs.flatMap((_, legIndex) =>
      new DetourFinder({ search, known, anchors, legIndex }, this.maxCost).findDetours(),
    );
    return { detours, seededRouteCount: known.routes.length };
  }

  /** Searches the candidates in turn, until one gives an acceptable route. */
  private findRoute(detourList: DetourList, maxEstimatedCost: number): FoundRoute | null {
    const { search, known, seenRoutes } = this;
    const edgeCount = this.best.legs.reduce((count, leg) => count + leg.edges.length, 0);
    const labelBudget = LABEL_BUDGET + LABEL_BUDGET_PER_EDGE * edgeCount;
    const detourSearch = new DetourSearch(search, known, this.maxCost, labelBudget);
    for (const detours of rankCandidates(detourList, known, this.anchors, maxEstimatedCost)) {
      const waypoints = detours.map(detour => toWaypoint(search, detour));
      const isSeen = seenRoutes.some(seen =>
        waypoints.every(waypoint => passesWaypoint(seen, waypoint)),
      );
      const route = isSeen ? null : detourSearch.findRoute(detours);
      if (route) {
        seenRoutes.push(route);
        if (this.isAcceptable(route, waypoints)) {
          return route;
        }
      }
      if (detourSearch.labelBudget <= 0) {
        break;
      }
    }
    return null;
  }

  private isAcceptable(route: FoundRoute, waypoints: readonly Waypoint[]): boolean {
    return (
      route.cost <= this.maxCost &&
      this.known.getLargestOverlap(route) <= MAX_OVERLAP &&
      !hasLoop(this.search, route, this.best) &&
      !waypoints.some(waypoint => hasPointlessDetour(this.search, route, waypoint)) &&
      this.acceptRoute(route)
    );
  }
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
  try {
    return new AlternativeFinder(search, known, best, acceptRoute).findRoutes();
  } finally {
    known.release();
  }
}
