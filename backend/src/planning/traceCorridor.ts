import type { LatLon, RoadSpan, TraceResponse } from '@spanwise/core';
import {
  getEdge,
  getRoadLabel,
  type PathLeg,
  type RoadGraph,
  type RoadPath,
} from '../roads/index.ts';
import {
  getStopPositions,
  IGNORE_NETWORK,
  type StopPosition,
  type TripStops,
} from '../routing/index.ts';
import { encodePath } from './encodePath.ts';
import { explainNoRoute } from './explainNoRoute.ts';
import { checkPath, type PlanningContext } from './planningContext.ts';
import { assertSearchComplete } from './searchLimits.ts';
import {
  getTurnBacks,
  listTripVariants,
  requireSnapCandidates,
  type SnappedTrip,
} from './snapTrip.ts';
import { findUnrestrictedPaths } from './unrestrictedPaths.ts';

function listRoads(graph: RoadGraph, path: RoadPath): RoadSpan[] {
  const roads: RoadSpan[] = [];
  let distanceM = 0;
  for (const { edges, startM, endM } of path) {
    edges.forEach((directedEdge, index) => {
      const name = getRoadLabel(graph, getEdge(directedEdge));
      if (roads.at(-1)?.name !== name) {
        roads.push({ name, startM: Math.round(distanceM), endM: 0 });
      }
      distanceM +=
        (index === edges.length - 1 ? endM : graph.lengthM[getEdge(directedEdge)]) -
        (index === 0 ? startM : 0);
      roads[roads.length - 1].endM = Math.round(distanceM);
    });
  }
  return roads;
}

function findOpenPath(context: PlanningContext, variants: readonly TripStops[]): RoadPath | null {
  for (const stops of variants) {
    const route = context.router
      .createSearch(stops, context.searchTerms, IGNORE_NETWORK)
      .findBestRoute();
    if (
      route &&
      checkPath(context, route.legs).violations.every(({ rule }) => rule === 'network_share')
    ) {
      return route.legs;
    }
  }
  assertSearchComplete(context.router);
  return null;
}

/** The next leg and the one after it, so that the corridor reaches each point facing the right way. */
function getNextTrip(
  graph: RoadGraph,
  stops: StopPosition[][],
  departure: StopPosition[] | null,
): SnappedTrip {
  const [origin, next, afterNext = null] = stops;
  return {
    origin: departure ?? origin,
    originTurnBacks: getTurnBacks(graph, departure ?? []),
    via: afterNext && next,
    destination: afterNext ?? next,
  };
}

function getLegStart({ edges, startM }: PathLeg): StopPosition {
  return { directedEdge: edges[0], offsetM: startM, snapCost: 0 };
}

/** The cheapest way through `points` that obeys every rule except the network share. */
export function traceCorridor(context: PlanningContext, points: readonly LatLon[]): TraceResponse {
  const { graph } = context;
  const stops = points.map((point, index) =>
    getStopPositions(
      graph,
      requireSnapCandidates(context, point, `points.${index}`, `point ${index + 1}`),
      'corridor',
    ),
  );
  const path: RoadPath = [];
  let departure: StopPosition[] | null = null;
  for (let index = 0; index < stops.length - 1; index++) {
    const variants = listTripVariants(getNextTrip(graph, stops.slice(index), departure));
    const legs = findOpenPath(context, variants);
    if (!legs) {
      const unrestrictedPaths = findUnrestrictedPaths(context, variants, []);
      return {
        corridor: null,
        ...explainNoRoute(context, variants[variants.length - 1], null, unrestrictedPaths),
      };
    }
    path.push(legs[0]);
    departure = legs.slice(1).map(getLegStart);
  }
  const roads = listRoads(graph, path);
  const corridor = {
    polyline: encodePath(graph, path),
    distanceM: roads[roads.length - 1].endM,
    roads: roads.filter(road => road.endM > road.startM),
  };
  return { corridor, blockingStructures: [], noRoute: null };
}
