/**
 * A potential seeded along the known routes tells, for any node, where the cheapest route to it
 * forks from them or the cheapest route from it rejoins them. The search trees at the ends of the
 * leg are seeded too, because the metric overstates the cost of local access.
 */
import { LOCAL_ACCESS_ALLOWANCE_M } from '@spanwise/core';
import { getEdge, reverseDirectedEdge } from '../../roads/index.ts';
import type { Seeds } from '../metrics/HierarchyPotential.ts';
import type { ZoneEntry } from '../search/ArrivalZone.ts';
import type { Label } from '../search/label.ts';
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
  readonly labels: Label[] = [];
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

  addSeed(directedEdge: number, cost: number, anchor: Anchor, label = anchor.label): void {
    this.nodes.push(this.leg.search.metric.headNode[directedEdge]);
    this.costs.push(cost);
    this.anchors.push(anchor);
    this.labels.push(label);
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

/** From the labels of the best search whose edge begins inside the first allowance. */
function selectDepartureLabels(leg: LegContext): Set<Label> {
  const { lastSearch, stopGoals } = leg.search;
  const selected = new Set<Label>();
  for (const label of lastSearch?.departureLabels ?? []) {
    const { parent, goal, directedEdge } = label;
    if (!parent || goal !== stopGoals[leg.legIndex]) {
      continue;
    }
    if (parent.position || (isSmallLeg(leg) && isOverstated(leg, directedEdge))) {
      selected.add(label);
    } else if (needsSeed(leg, parent.directedEdge, directedEdge)) {
      selected.add(parent);
    }
  }
  return selected;
}

export function createForkSeeds(leg: LegContext): AnchorSeeds {
  const [start] = leg.anchors[0].legs[leg.legIndex].all;
  const seeds = new AnchorSeeds(leg, anchor => anchor.seedCost);
  for (const label of selectDepartureLabels(leg)) {
    let ancestor = label;
    while (!seeds.findAnchor(ancestor.directedEdge) && ancestor.parent) {
      ancestor = ancestor.parent;
    }
    const anchor = seeds.findAnchor(ancestor.directedEdge) ?? start;
    seeds.addSeed(label.directedEdge, anchor.seedCost + label.cost - anchor.cost, anchor, label);
  }
  return seeds;
}

export function createRejoinSeeds(leg: LegContext): AnchorSeeds {
  const { zone } = leg.search.stopGoals[leg.legIndex];
  const [best] = leg.anchors;
  const legEnd = best.legs[leg.legIndex + 1]?.all[0] ?? best.end;
  const seeds = new AnchorSeeds(
    leg,
    anchor => leg.anchors[anchor.routeIndex].end.seedCost - anchor.seedCost,
  );
  /** Seeds the head of `directedEdge`, from which the way to the stop passes `entry`. */
  const addSeed = (directedEdge: number, entry: ZoneEntry, remainingCost: number) => {
    let ancestor = entry;
    while (!seeds.findAnchor(ancestor.directedEdge) && ancestor.next) {
      ancestor = ancestor.next;
    }
    const anchor = seeds.findAnchor(ancestor.directedEdge) ?? legEnd;
    const { end } = leg.anchors[anchor.routeIndex];
    const costToAnchor = Math.max(0, remainingCost - (end.cost - anchor.cost));
    seeds.addSeed(directedEdge, end.seedCost - anchor.seedCost + costToAnchor, anchor);
  };
  for (const entry of zone.entries) {
    const { directedEdge, next, remainingCost } = entry;
    if (next ? needsSeed(leg, next.directedEdge, directedEdge) : remainingCost < Infinity) {
      addSeed(directedEdge, entry, remainingCost);
    }
  }
  if (isSmallLeg(leg)) {
    zone.frontierEntries.forEach((entry, index) =>
      addSeed(reverseDirectedEdge(entry.directedEdge), entry, zone.frontier.costs[index]),
    );
  }
  return seeds;
}
