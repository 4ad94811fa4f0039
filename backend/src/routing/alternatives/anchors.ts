import { getEdge, reverseDirectedEdge, type RoadGraph } from '../../roads/index.ts';
import type { FoundLeg, FoundRoute } from '../search/foundRoute.ts';
import { getStepLengthM, type Label } from '../search/label.ts';
import type { TripSearch } from '../search/TripSearch.ts';
import type { KnownRoutes } from './KnownRoutes.ts';

/** A leg with more edges than this has about this many anchors, and not one at every junction. */
const ANCHOR_COUNT = 32;
/** Breaks the tie between the anchors along a route in favor of the one nearest a detour. */
const SEED_COST_DISCOUNT = 0.96;
const ON_JUNCTION_TOLERANCE_M = 2;

/** A point of a known route at which a detour can fork or rejoin, with totals from the origin. */
export interface Anchor {
  routeIndex: number;
  /** Where a search that forks here starts. */
  label: Label;
  cost: number;
  /** `cost` without turns. Between two anchors it grows by less than the metric would charge. */
  seedCost: number;
  distanceM: number;
  /** By known route. */
  sharedM: number[];
}

export interface LegAnchors {
  start: Anchor;
  /** By the directed edge that ends at the anchor. */
  junctions: Map<number, Anchor>;
  /** How much a detour typically shares beyond its anchors, since not every junction is one. */
  spacingM: number;
}

export interface RouteAnchors {
  legs: LegAnchors[];
  end: Anchor;
}

/**
 * The steps that end at the highest-ranked junction of each stretch. Such junctions have few
 * ancestors, which keeps the potentials small. Both ends of a long edge are included.
 */
function selectAnchorSteps(
  { metric }: TripSearch,
  { steps }: FoundLeg,
  spacingM: number,
): Uint8Array {
  const isSelected = new Uint8Array(steps.length);
  let stretchM = 0;
  let highestIndex = 0;
  let highestRank = -1;
  for (let index = 0; index < steps.length - 1; index++) {
    const rank = metric.hierarchy.nodeRank[metric.headNode[steps[index].directedEdge]];
    if (rank > highestRank) {
      highestRank = rank;
      highestIndex = index;
    }
    stretchM += getStepLengthM(steps[index + 1]);
    if (stretchM >= spacingM) {
      isSelected[highestIndex] = 1;
      highestRank = -1;
      stretchM = 0;
    }
    const isAtEnd = index === 0 || index === steps.length - 2;
    if (
      isAtEnd ||
      Math.max(getStepLengthM(steps[index]), getStepLengthM(steps[index + 1])) >= 2 * spacingM
    ) {
      isSelected[index] = 1;
    }
  }
  return isSelected;
}

function getMetricStepCost({ metric, costModel }: TripSearch, step: Label): number {
  const lengthM = getStepLengthM(step);
  const edgeLengthM = costModel.graph.lengthM[getEdge(step.directedEdge)];
  return lengthM > 0 ? (metric.edgeCosts[step.directedEdge] * lengthM) / edgeLengthM : 0;
}

function copyAnchor(
  { routeIndex, cost, seedCost, distanceM, sharedM }: Anchor,
  label: Label,
): Anchor {
  return { routeIndex, label, cost, seedCost, distanceM, sharedM: sharedM.slice() };
}

/** A stop on a junction is an anchor too, though no step of the leg ends there. */
function addStopJunctions(
  graph: RoadGraph,
  { edges, startM, endM }: FoundLeg,
  anchors: LegAnchors,
  end: Anchor,
): void {
  const lastEdge = edges[edges.length - 1];
  if (startM <= ON_JUNCTION_TOLERANCE_M) {
    anchors.junctions.set(reverseDirectedEdge(edges[0]), anchors.start);
  }
  if (graph.lengthM[getEdge(lastEdge)] - endM <= ON_JUNCTION_TOLERANCE_M) {
    anchors.junctions.set(lastEdge, end);
  }
}

/** Advances `totals` from the start of the leg to its end. */
function measureLegAnchors(
  search: TripSearch,
  known: KnownRoutes,
  legIndex: number,
  totals: Anchor,
): LegAnchors {
  const { metric, buffers } = search;
  const leg = known.routes[totals.routeIndex].legs[legIndex];
  const { steps } = leg;
  const potential = buffers.getProgressPotential(legIndex);
  const spacingM = steps.length > ANCHOR_COUNT ? known.routes[0].distanceM / ANCHOR_COUNT : 0;
  const anchors: LegAnchors = {
    start: copyAnchor(totals, leg.start),
    junctions: new Map(),
    spacingM,
  };
  const isSelected = selectAnchorSteps(search, leg, spacingM);

  let previousRemainingCost = Infinity;
  let stretchCost = 0;
  for (let index = 0; index < steps.length; index++) {
    const step = steps[index];
    const { directedEdge } = step;
    stretchCost += Math.min(step.cost - totals.cost, getMetricStepCost(search, step));
    totals.cost = step.cost;
    totals.distanceM = step.distanceM;
    known.addSharedLength(totals.sharedM, directedEdge, getStepLengthM(step));
    if (isSelected[index]) {
      // A route that turn rules lead astray makes less progress than it costs.
      const remainingCost = potential.getCost(metric.headNode[directedEdge]);
      const progress = remainingCost < Infinity ? previousRemainingCost - remainingCost : Infinity;
      totals.seedCost +=
        SEED_COST_DISCOUNT * Math.max(-stretchCost, Math.min(stretchCost, progress));
      anchors.junctions.set(directedEdge, copyAnchor(totals, step));
      previousRemainingCost = remainingCost;
      stretchCost = 0;
    }
  }
  totals.seedCost += SEED_COST_DISCOUNT * stretchCost;
  addStopJunctions(
    search.costModel.graph,
    leg,
    anchors,
    copyAnchor(totals, steps.at(-2) ?? leg.start),
  );
  return anchors;
}

/** Prepares `measureAnchors` with the metric's cost to the end of each leg. */
export function seedProgressPotentials({ metric, buffers }: TripSearch, best: FoundRoute): void {
  best.legs.forEach(({ edges }, legIndex) => {
    const lastThroughEdge = edges.findLast(edge => metric.edgeCosts[edge] < Infinity) ?? edges[0];
    const seeds = { nodes: [metric.headNode[reverseDirectedEdge(lastThroughEdge)]], costs: [0] };
    buffers.getProgressPotential(legIndex).setSeeds(metric, seeds, 'to_seeds');
  });
}

export function measureAnchors(
  search: TripSearch,
  known: KnownRoutes,
  routeIndex: number,
): RouteAnchors {
  const totals = {
    routeIndex,
    label: known.routes[routeIndex].end,
    cost: 0,
    seedCost: 0,
    distanceM: 0,
    sharedM: known.routes.map(() => 0),
  };
  const legs = known.routes[routeIndex].legs.map((_, legIndex) =>
    measureLegAnchors(search, known, legIndex, totals),
  );
  return { legs, end: totals };
}
