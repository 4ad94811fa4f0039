/**
 * A road type is all that the time and cost of a directed edge depend on, apart from its length. A
 * country has a few thousand, so a new vehicle class prices those and not millions of edges.
 */
import { memoizeByObject } from '../../memoize.ts';
import {
  EdgeFlag,
  getDirection,
  getEdge,
  getSpeedLimitKmh,
  hasEdgeFlag,
  includesDirection,
  isFerry,
  isOneWay,
  RoadClass,
  type RoadGraph,
} from '../../roads/index.ts';
import { createSharedArray } from '../../sharedArray.ts';

/** The values of a `Uint16Array`. */
const SPEED_LIMIT_COUNT = 2 ** 16;
const ROAD_CLASS_COUNT = Object.keys(RoadClass).length;

export interface RoadType {
  roadClass: number;
  /** `EdgeFlag` bits. */
  flags: number;
  speedLimitKmh: number | null;
  isOneLane: boolean;
  /** The `FeatureKind` of each feature that is met in this direction. */
  featureKinds: number[];
  ferryDurationS: number | null;
}

export interface RoadTypeTable {
  /** The first is null, and stands for driving against a one-way. */
  types: (RoadType | null)[];
  /** By directed edge. */
  typeIndexes: Int32Array;
}

/** Ramps and roundabouts usually have one lane, but are built wide for turning trucks. */
function isOneLaneRoad(graph: RoadGraph, edge: number): boolean {
  const isTurningLane =
    hasEdgeFlag(graph, edge, EdgeFlag.Link | EdgeFlag.Roundabout) && isOneWay(graph, edge);
  return (
    hasEdgeFlag(graph, edge, EdgeFlag.Alternating) ||
    (graph.laneCount[edge] === 1 && !isTurningLane)
  );
}

function listFeatureKinds({ features }: RoadGraph, directedEdge: number): number[] {
  const edge = getEdge(directedEdge);
  const kinds = [];
  for (let entry = features.firstEntry[edge]; entry < features.firstEntry[edge + 1]; entry++) {
    if (includesDirection(features.directionMask[entry], getDirection(directedEdge))) {
      kinds.push(features.kind[entry]);
    }
  }
  return kinds;
}

export function readRoadType(graph: RoadGraph, directedEdge: number): RoadType {
  const edge = getEdge(directedEdge);
  return {
    roadClass: graph.roadClass[edge],
    flags: graph.edgeFlags[edge],
    speedLimitKmh: getSpeedLimitKmh(graph, directedEdge),
    isOneLane: isOneLaneRoad(graph, edge),
    featureKinds: listFeatureKinds(graph, directedEdge),
    ferryDurationS: isFerry(graph, directedEdge) ? graph.ferryDurationS[edge] : null,
  };
}

/** Equal only for equal types. For most edges it is a small integer, which a Map finds quickly. */
function getTypeKey(graph: RoadGraph, directedEdge: number): number | string {
  const { firstEntry } = graph.features;
  const edge = getEdge(directedEdge);
  let key = graph.edgeFlags[edge];
  key = key * SPEED_LIMIT_COUNT + graph.speedLimitDeciKmh[directedEdge];
  key = key * ROAD_CLASS_COUNT + graph.roadClass[edge];
  key = key * 2 + (isOneLaneRoad(graph, edge) ? 1 : 0);
  return firstEntry[edge] === firstEntry[edge + 1] && !isFerry(graph, directedEdge)
    ? key
    : [key, graph.ferryDurationS[edge], ...listFeatureKinds(graph, directedEdge)].join();
}

export const getRoadTypes = memoizeByObject((graph: RoadGraph): RoadTypeTable => {
  const types: RoadTypeTable['types'] = [null];
  const typeIndexes = createSharedArray(Int32Array, 2 * graph.edgeCount);
  const indexesByKey = new Map<number | string, number>();
  for (let directedEdge = 0; directedEdge < typeIndexes.length; directedEdge++) {
    if (graph.isDirectionOpen[directedEdge]) {
      const key = getTypeKey(graph, directedEdge);
      const typeIndex = indexesByKey.get(key) ?? types.length;
      if (typeIndex === types.length) {
        indexesByKey.set(key, typeIndex);
        types.push(readRoadType(graph, directedEdge));
      }
      typeIndexes[directedEdge] = typeIndex;
    }
  }
  return { types, typeIndexes };
});
