import type { Metric } from '../metrics/metric.ts';
import type { KnownRoutes } from './KnownRoutes.ts';

/** Breaks the tie between the anchors along a route in favor of the one nearest a detour. */
const SEED_COST_DISCOUNT = 0.99;

/** A point of a known route at which a detour can fork or rejoin, with totals from the origin. */
export interface Anchor {
  routeIndex: number;
  cost: number;
  /** `cost` without turns. Between two anchors it grows by less than the metric would charge. */
  seedCost: number;
  distanceM: number;
  /** By known route. */
  sharedM: number[];
}

export interface RouteAnchors {
  /** By leg: an anchor at its start, then one after each of its edges. */
  legs: Anchor[][];
  end: Anchor;
}

export function measureAnchors(
  metric: Metric,
  known: KnownRoutes,
  routeIndex: number,
): RouteAnchors {
  let end: Anchor = {
    routeIndex,
    cost: 0,
    seedCost: 0,
    distanceM: 0,
    sharedM: known.routes.map(() => 0),
  };
  let leastRemainingCost = Number.MAX_VALUE;
  const legs = known.routes[routeIndex].legs.map(({ steps }) => {
    const anchors = [end];
    for (const { directedEdge, lengthM, totalCost, remainingCost } of steps) {
      const progress = Math.max(0, leastRemainingCost - remainingCost);
      const stepCost = Math.min(totalCost - end.cost, metric.edgeCosts[directedEdge], progress);
      leastRemainingCost = Math.min(leastRemainingCost, remainingCost);
      const sharedM = end.sharedM.slice();
      for (let index = 0; index < sharedM.length; index++) {
        sharedM[index] += known.isOnRoute(directedEdge, index) ? lengthM : 0;
      }
      end = {
        routeIndex,
        cost: totalCost,
        seedCost: end.seedCost + SEED_COST_DISCOUNT * stepCost,
        distanceM: end.distanceM + lengthM,
        sharedM,
      };
      anchors.push(end);
    }
    return anchors;
  });
  return { legs, end };
}
