import { getEdge, reverseDirectedEdge, type RoadGraph } from '../../roads/index.ts';
import type { FoundLeg } from '../search/foundRoute.ts';
import type { Label } from '../search/label.ts';
import type { TripSearch } from '../search/TripSearch.ts';
import type { KnownRoutes } from './KnownRoutes.ts';
import { measureSeedCosts } from './seedCosts.ts';

/** A leg with more edges than this has about this many anchors, and not one at every junction. */
const ANCHOR_COUNT = 32;
const ON_JUNCTION_TOLERANCE_M = 2;

/** A point of a known route at which a detour can fork or rejoin, with totals from the origin. */
export interface Anchor {
  routeIndex: number;
  /** How many steps of its leg come before it. */
  stepCount: number;
  /** Where a search that forks here starts. */
  label: Label;
  cost: number;
  /** About `cost` without turns. See seedCosts.ts. */
  seedCost: number;
  distanceM: number;
  /** By known route. */
  sharedM: number[];
}

export interface LegAnchors {
  /** In driving order, from the start of the leg to its end. */
  all: Anchor[];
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
 * The indexes of the steps that end at the highest-ranked junction of each stretch. Such junctions
 * have few ancestors, which keeps the potentials small. Both ends of a long edge are included.
 */
function selectAnchorSteps(
  graph: RoadGraph,
  { edges, lengthsM }: FoundLeg,
  spacingM: number,
): number[] {
  const { headNode, hierarchy } = graph;
  const indexes = new Set<number>();
  let stretchM = 0;
  let highestIndex = 0;
  let highestRank = -1;
  for (let index = 0; index < edges.length - 1; index++) {
    const rank = hierarchy.nodeRank[headNode[edges[index]]];
    if (rank > highestRank) {
      highestRank = rank;
      highestIndex = index;
    }
    stretchM += lengthsM[index + 1];
    if (stretchM >= spacingM) {
      indexes.add(highestIndex);
      highestRank = -1;
      stretchM = 0;
    }
    const isAtEnd = index === 0 || index === edges.length - 2;
    if (isAtEnd || Math.max(lengthsM[index], lengthsM[index + 1]) >= 2 * spacingM) {
      indexes.add(index);
    }
  }
  return [...indexes].sort((first, second) => first - second);
}

function createAnchor(
  leg: FoundLeg,
  routeIndex: number,
  stepCount: number,
  seedCost: number,
): Anchor {
  const getLabelAfter = (count: number) => (count === 0 ? leg.start : leg.steps[count - 1]);
  const { cost, distanceM } = getLabelAfter(stepCount);
  const label = getLabelAfter(Math.min(stepCount, leg.steps.length - 1));
  return { routeIndex, stepCount, label, cost, seedCost, distanceM, sharedM: [] };
}

/** A stop on a junction is an anchor too, though no step of the leg ends there. */
function indexJunctions(
  graph: RoadGraph,
  { edges, startM, endM }: FoundLeg,
  all: Anchor[],
): Map<number, Anchor> {
  const junctions = new Map(all.slice(1, -1).map(anchor => [edges[anchor.stepCount - 1], anchor]));
  const lastEdge = edges[edges.length - 1];
  if (startM <= ON_JUNCTION_TOLERANCE_M) {
    junctions.set(reverseDirectedEdge(edges[0]), all[0]);
  }
  if (graph.lengthM[getEdge(lastEdge)] - endM <= ON_JUNCTION_TOLERANCE_M) {
    junctions.set(lastEdge, all[all.length - 1]);
  }
  return junctions;
}

function createLegAnchors(
  search: TripSearch,
  known: KnownRoutes,
  legIndex: number,
  startSeedCost: number,
): LegAnchors {
  const { graph } = search.costModel;
  const routeIndex = known.routes.length - 1;
  const leg = known.routes[routeIndex].legs[legIndex];
  const { edges } = leg;
  const spacingM = edges.length > ANCHOR_COUNT ? known.routes[0].distanceM / ANCHOR_COUNT : 0;
  const stepCounts = [
    0,
    ...selectAnchorSteps(graph, leg, spacingM).map(index => index + 1),
    edges.length,
  ];
  const all = measureSeedCosts(search, leg, legIndex, stepCounts).map((seedCost, index) =>
    createAnchor(leg, routeIndex, stepCounts[index], startSeedCost + seedCost),
  );
  return { all, junctions: indexJunctions(graph, leg, all), spacingM };
}

/** Appends to each anchor's `sharedM` the entries for the known routes that it lacks. */
function addSharedLengths(known: KnownRoutes, { legs, end }: RouteAnchors): void {
  for (let otherIndex = end.sharedM.length; otherIndex < known.routes.length; otherIndex++) {
    let sharedM = 0;
    known.routes[end.routeIndex].legs.forEach((leg, legIndex) => {
      let stepCount = 0;
      for (const anchor of legs[legIndex].all) {
        sharedM += known.measureSharedM(leg, stepCount, anchor.stepCount, otherIndex);
        stepCount = anchor.stepCount;
        anchor.sharedM.push(sharedM);
      }
    });
  }
}

/** Extends `anchors`, which is by known route, for the route that was added last. */
export function addRouteAnchors(
  search: TripSearch,
  known: KnownRoutes,
  anchors: RouteAnchors[],
): void {
  const legs: LegAnchors[] = [];
  let end: Anchor | undefined;
  do {
    const leg = createLegAnchors(search, known, legs.length, end?.seedCost ?? 0);
    legs.push(leg);
    end = leg.all[leg.all.length - 1];
  } while (legs.length < search.stopGoals.length);
  anchors.push({ legs, end });
  anchors.forEach(routeAnchors => addSharedLengths(known, routeAnchors));
}
