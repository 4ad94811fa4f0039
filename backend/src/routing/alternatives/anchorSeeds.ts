/**
 * A potential seeded along the known routes tells, for any node, where the cheapest route to it
 * forks from them or the cheapest route from it rejoins them. The search trees at the ends of the
 * leg are seeded too, because the metric overstates the cost of local access.
 */
import { LOCAL_ACCESS_ALLOWANCE_M } from '@spanwise/core';
import { getEdge, reverseDirectedEdge } from '../../roads/index.ts';
import type { Seeds } from '../metrics/HierarchyPotential.ts';
import { NO_ENTRY } from '../search/ArrivalZone.ts';
import { NO_LABEL, NO_POSITION } from '../search/LabelStore.ts';
import type { TripSearch } from '../search/TripSearch.ts';
import type { Anchor, RouteAnchors } from './anchors.ts';
import type { KnownRoutes } from './KnownRoutes.ts';

/** On a shorter trip, an alternative may never join the network. */
const SHORT_TRIP_M = 2.5 * LOCAL_ACCESS_ALLOWANCE_M;

export interface LegContext {
  search: TripSearch;
  known: KnownRoutes;
  /** By known route. */
  anchors: RouteAnchors[];
  legIndex: number;
}

export class AnchorSeeds implements Seeds {
  /** By seed. The seeds on the known routes come first. */
  readonly nodes: number[] = [];
  readonly costs: number[] = [];
  readonly anchors: Anchor[] = [];
  private readonly seedByRouteEdge = new Map<number, number>();
  private readonly leg: LegContext;

  constructor(leg: LegContext, getSeedCost: (anchor: Anchor) => number) {
    this.leg = leg;
    for (const { legs } of leg.anchors) {
      for (const [directedEdge, anchor] of legs[leg.legIndex].junctions) {
        if (!this.seedByRouteEdge.has(directedEdge)) {
          this.seedByRouteEdge.set(directedEdge, this.nodes.length);
          this.addSeed(directedEdge, getSeedCost(anchor), anchor);
        }
      }
    }
  }

  get routeSeedCount(): number {
    return this.seedByRouteEdge.size;
  }

  /** The anchor at the head of a directed edge, if there is one. */
  findAnchor(directedEdge: number): Anchor | undefined {
    const seed = this.leg.known.isOnAnyRoute(directedEdge)
      ? this.seedByRouteEdge.get(directedEdge)
      : undefined;
    return seed === undefined ? undefined : this.anchors[seed];
  }

  addSeed(directedEdge: number, cost: number, anchor: Anchor): void {
    this.nodes.push(this.leg.search.metric.headNode[directedEdge]);
    this.costs.push(cost);
    this.anchors.push(anchor);
  }
}

/** Whether the metric charges more for an edge near a stop than the search does. */
function isOverstated({ search }: LegContext, directedEdge: number): boolean {
  const { offNetworkM } = search.costModel.terms.rules;
  return (
    offNetworkM[getEdge(directedEdge)] > 0 || search.metric.edgeCosts[directedEdge] === Infinity
  );
}

/** A small leg seeds its whole search trees. A large one seeds only where they join the network. */
function isSmallLeg({ known, anchors, legIndex }: LegContext): boolean {
  return known.routes[0].distanceM < SHORT_TRIP_M || anchors[0].legs[legIndex].spacingM === 0;
}

/** Whether the junction between two edges of a search tree needs a seed. */
function needsSeed(leg: LegContext, innerEdge: number, outerEdge: number): boolean {
  return isOverstated(leg, innerEdge) && (isSmallLeg(leg) || !isOverstated(leg, outerEdge));
}

function selectDepartureLabels(leg: LegContext): Set<number> {
  const { parent, goalIndex, positionIndex, directedEdge } = leg.search.buffers.labels;
  const selected = new Set<number>();
  for (const label of leg.search.departureLabels) {
    if (goalIndex[label] !== leg.legIndex) {
      continue;
    }
    if (
      positionIndex[parent[label]] !== NO_POSITION ||
      (isSmallLeg(leg) && isOverstated(leg, directedEdge[label]))
    ) {
      selected.add(label);
    } else if (needsSeed(leg, directedEdge[parent[label]], directedEdge[label])) {
      selected.add(parent[label]);
    }
  }
  return selected;
}

export function createForkSeeds(leg: LegContext): AnchorSeeds {
  const { parent, directedEdge, cost } = leg.search.buffers.labels;
  const { start } = leg.anchors[0].legs[leg.legIndex];
  const seeds = new AnchorSeeds(leg, anchor => anchor.seedCost);
  for (const label of selectDepartureLabels(leg)) {
    let ancestor = label;
    while (!seeds.findAnchor(directedEdge[ancestor]) && parent[ancestor] !== NO_LABEL) {
      ancestor = parent[ancestor];
    }
    const anchor = seeds.findAnchor(directedEdge[ancestor]) ?? start;
    seeds.addSeed(directedEdge[label], anchor.seedCost + cost[label] - anchor.cost, anchor);
  }
  return seeds;
}

export function createRejoinSeeds(leg: LegContext): AnchorSeeds {
  const { zone } = leg.search.stopGoals[leg.legIndex];
  const { directedEdges, nextEntries, remainingCosts } = zone;
  const [best] = leg.anchors;
  const legEnd = best.legs[leg.legIndex + 1]?.start ?? best.end;
  const seeds = new AnchorSeeds(
    leg,
    anchor => leg.anchors[anchor.routeIndex].end.seedCost - anchor.seedCost,
  );
  /** Seeds the head of `directedEdge`, from which the way to the stop passes `entry`. */
  const addSeed = (directedEdge: number, entry: number, remainingCost: number) => {
    let ancestor = entry;
    while (!seeds.findAnchor(directedEdges[ancestor]) && nextEntries[ancestor] !== NO_ENTRY) {
      ancestor = nextEntries[ancestor];
    }
    const anchor = seeds.findAnchor(directedEdges[ancestor]) ?? legEnd;
    const { end } = leg.anchors[anchor.routeIndex];
    const costToAnchor = Math.max(0, remainingCost - (end.cost - anchor.cost));
    seeds.addSeed(directedEdge, end.seedCost - anchor.seedCost + costToAnchor, anchor);
  };
  for (let entry = 0; entry < directedEdges.length; entry++) {
    const next = nextEntries[entry];
    if (next === NO_ENTRY || needsSeed(leg, directedEdges[next], directedEdges[entry])) {
      addSeed(directedEdges[entry], entry, remainingCosts[entry]);
    }
  }
  if (isSmallLeg(leg)) {
    zone.frontierEntries.forEach((entry, index) =>
      addSeed(reverseDirectedEdge(directedEdges[entry]), entry, zone.frontier.costs[index]),
    );
  }
  return seeds;
}
