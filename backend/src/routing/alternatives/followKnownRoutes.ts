import { LOCAL_ACCESS_ALLOWANCE_M } from '@spanwise/core';
import type { FoundRoute } from '../search/foundRoute.ts';
import { ANY_EDGE } from '../search/SearchBuffers.ts';
import type { TripSearch } from '../search/TripSearch.ts';
import type { Detour } from './DetourFinder.ts';
import type { KnownRoutes } from './KnownRoutes.ts';

/** The search is free this close to a detour, whose estimate leaves out turn rules. */
const DETOUR_MARGIN_M = 500;

/** The directed edges of a route that end between two distances from its origin. */
function sliceEdges({ legs: [{ steps }] }: FoundRoute, fromM: number, toM: number): number[] {
  const edges: number[] = [];
  let distanceM = 0;
  for (const { directedEdge, lengthM } of steps) {
    distanceM += lengthM;
    if (distanceM > fromM && distanceM < toM) {
      edges.push(directedEdge);
    }
  }
  return edges;
}

/** The stretches of the known routes before, between and after the detours. */
function listSharedStretches({ routes }: KnownRoutes, detours: readonly Detour[]): number[][] {
  const [{ fork }] = detours;
  const stretchesAfter = detours.map(({ rejoin }, index) => {
    const nextForkM = detours[index + 1]?.fork.distanceM ?? Infinity;
    return sliceEdges(
      routes[rejoin.routeIndex],
      rejoin.distanceM + DETOUR_MARGIN_M,
      nextForkM - DETOUR_MARGIN_M,
    );
  });
  return [
    sliceEdges(routes[fork.routeIndex], LOCAL_ACCESS_ALLOWANCE_M, fork.distanceM - DETOUR_MARGIN_M),
    ...stretchesAfter,
  ];
}

/**
 * Runs a search that tries no side road on the stretches that it shares with the known routes.
 * A trip with a via point is searched freely, because its legs can drive the same edge.
 */
export function followKnownRoutes(
  { buffers: { forcedSuccessors }, stopGoals }: TripSearch,
  known: KnownRoutes,
  detours: readonly Detour[],
  runSearch: () => FoundRoute | null,
): FoundRoute | null {
  const stretches = stopGoals.length === 1 ? listSharedStretches(known, detours) : [];
  for (const edges of stretches) {
    for (let index = 1; index < edges.length; index++) {
      forcedSuccessors[edges[index - 1]] = edges[index];
    }
  }
  try {
    return runSearch();
  } finally {
    for (const edges of stretches) {
      for (const directedEdge of edges) {
        forcedSuccessors[directedEdge] = ANY_EDGE;
      }
    }
  }
}
