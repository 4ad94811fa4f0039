import { CLOSED_FLAGS } from '../restrictions/index.ts';
import { getEdge, reverseDirectedEdge } from '../roads/index.ts';
import type { CostModel } from './costs/CostModel.ts';
import { revertMetric, updateMetric, type CostJournal } from './metrics/metric.ts';
import type { FoundRoute } from './search/foundRoute.ts';
import type { TripSearch } from './search/TripSearch.ts';

/** The least-blocked way, and five more ways round. */
const MAX_BLOCKED_ROUTE_COUNT = 6;

function findClosedEdges(costModel: CostModel, route: FoundRoute): number[] {
  return route.legs.flatMap(({ edges, startM, endM }) =>
    edges.filter((directedEdge, index) => {
      const fromM = index === 0 ? startM : 0;
      const toM =
        index === edges.length - 1 ? endM : costModel.graph.lengthM[getEdge(directedEdge)];
      return costModel.getSpanFlags(directedEdge, fromM, toM) & CLOSED_FLAGS;
    }),
  );
}

/** The other direction of a stop's edge can lead through another obstacle, so it stays passable. */
function excludeStopReversals(directedEdges: number[], route: FoundRoute): number[] {
  const stopEdges = route.legs.flatMap(({ edges }) => [edges[0], edges[edges.length - 1]]);
  return directedEdges.filter(
    directedEdge => !stopEdges.includes(reverseDirectedEdge(directedEdge)),
  );
}

/**
 * Visits the route through the fewest closures, then each way round the closures found so far. The
 * search's objective must have a finite `closureCost`. `visitRoute` returns the other directed
 * edges of the obstacles on its route, or null to stop.
 */
export function visitBlockedRoutes(
  search: TripSearch,
  visitRoute: (route: FoundRoute) => number[] | null,
): void {
  const { costModel, metric } = search;
  const journal: CostJournal = { indexes: [], previousCosts: [] };
  try {
    for (let count = 1; count <= MAX_BLOCKED_ROUTE_COUNT; count++) {
      const route = search.findBestRoute();
      const closedEdges = route ? findClosedEdges(costModel, route) : [];
      const obstacleEdges = route && closedEdges.length > 0 ? visitRoute(route) : null;
      if (!route || !obstacleEdges || count === MAX_BLOCKED_ROUTE_COUNT) {
        return;
      }
      const costsByEdge = new Map<number, number>();
      for (const directedEdge of [...closedEdges, ...excludeStopReversals(obstacleEdges, route)]) {
        if (costModel.terms.rules.flags[directedEdge] & CLOSED_FLAGS) {
          costModel.impassableEdges.add(directedEdge);
          costsByEdge.set(directedEdge, Infinity);
        }
      }
      updateMetric(metric, costsByEdge, journal);
      // One more way round is not worth flooding the graph for.
      search.limitEffort();
    }
  } finally {
    // The metric is cached, and copying it would cost far more than these few changes.
    revertMetric(metric, journal);
  }
}
