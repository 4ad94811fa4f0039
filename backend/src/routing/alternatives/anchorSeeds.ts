/**
 * A potential seeded along the known routes tells, for any node, where the cheapest route to it
 * forks from them or the cheapest route from it rejoins them. The search trees at the ends of the
 * leg are seeded too, because the metric overstates the cost of local access.
 */
import type { Seeds } from '../metrics/HierarchyPotential.ts';
import { NO_ENTRY } from '../search/ArrivalZone.ts';
import type { TripSearch } from '../search/TripSearch.ts';
import type { Anchor, RouteAnchors } from './anchors.ts';
import type { KnownRoutes } from './KnownRoutes.ts';

const AT_STOP = -1;

export interface LegContext {
  search: TripSearch;
  known: KnownRoutes;
  /** By known route. */
  anchors: RouteAnchors[];
  legIndex: number;
}

export class AnchorSeeds implements Seeds {
  readonly nodes: number[] = [];
  readonly costs: number[] = [];
  readonly anchors: Anchor[] = [];
  private readonly seedByRouteEdge = new Map<number, number>();
  private readonly leg: LegContext;
  private readonly stopAnchor: Anchor;
  private readonly stopCost: number;

  constructor(leg: LegContext, stopAnchor: Anchor, getSeedCost: (anchor: Anchor) => number) {
    this.leg = leg;
    this.stopAnchor = stopAnchor;
    this.stopCost = getSeedCost(stopAnchor);
    leg.known.routes.forEach((route, routeIndex) => {
      const { edges } = route.legs[leg.legIndex];
      const anchors = leg.anchors[routeIndex].legs[leg.legIndex];
      for (let index = 0; index < edges.length - 1; index++) {
        if (!this.seedByRouteEdge.has(edges[index])) {
          const anchor = anchors[index + 1];
          this.seedByRouteEdge.set(
            edges[index],
            this.addSeed(edges[index], getSeedCost(anchor), anchor),
          );
        }
      }
    });
  }

  /** The seeds on the known routes come first. */
  get routeSeedCount(): number {
    return this.seedByRouteEdge.size;
  }

  /** Adds an edge of a search tree, and returns the seed at its head. */
  addTreeEdge(directedEdge: number, parentSeed: number, addedCost: number): number {
    const routeSeed = this.leg.known.isOnAnyRoute(directedEdge)
      ? this.seedByRouteEdge.get(directedEdge)
      : undefined;
    if (routeSeed !== undefined) {
      return routeSeed;
    }
    return parentSeed === AT_STOP
      ? this.addSeed(directedEdge, this.stopCost + addedCost, this.stopAnchor)
      : this.addSeed(directedEdge, this.costs[parentSeed] + addedCost, this.anchors[parentSeed]);
  }

  private addSeed(directedEdge: number, cost: number, anchor: Anchor): number {
    this.nodes.push(this.leg.search.metric.headNode[directedEdge]);
    this.costs.push(cost);
    this.anchors.push(anchor);
    return this.anchors.length - 1;
  }
}

export function createForkSeeds(leg: LegContext): AnchorSeeds {
  const { labels } = leg.search.buffers;
  const [stopAnchor] = leg.anchors[0].legs[leg.legIndex];
  const seeds = new AnchorSeeds(leg, stopAnchor, anchor => anchor.seedCost);
  const seedByLabel = new Int32Array(labels.count).fill(AT_STOP);
  for (const label of leg.search.departureLabels) {
    if (labels.goalIndex[label] === leg.legIndex) {
      const parent = labels.parent[label];
      const parentCost = seedByLabel[parent] === AT_STOP ? stopAnchor.cost : labels.cost[parent];
      seedByLabel[label] = seeds.addTreeEdge(
        labels.directedEdge[label],
        seedByLabel[parent],
        labels.cost[label] - parentCost,
      );
    }
  }
  return seeds;
}

export function createRejoinSeeds(leg: LegContext): AnchorSeeds {
  const { directedEdges, nextEntries, remainingCosts } = leg.search.stopGoals[leg.legIndex].zone;
  const [best] = leg.anchors;
  const stopAnchor = best.legs[leg.legIndex + 1]?.[0] ?? best.end;
  const seeds = new AnchorSeeds(
    leg,
    stopAnchor,
    anchor => leg.anchors[anchor.routeIndex].end.seedCost - anchor.seedCost,
  );
  const seedByEntry: number[] = [];
  for (let entry = 0; entry < directedEdges.length; entry++) {
    const next = nextEntries[entry];
    const nextSeed = next === NO_ENTRY ? AT_STOP : seedByEntry[next];
    const nextCost = next === NO_ENTRY ? best.end.cost - stopAnchor.cost : remainingCosts[next];
    seedByEntry.push(
      seeds.addTreeEdge(directedEdges[entry], nextSeed, remainingCosts[entry] - nextCost),
    );
  }
  return seeds;
}
