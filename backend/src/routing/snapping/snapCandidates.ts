/** Decides which roads may stand for a point, and what choosing each one costs. */
import { getDistanceM, type LatLon } from '@spanwise/core';
import { CLOSED_FLAGS, RuleFlag } from '../../restrictions/index.ts';
import {
  EdgeFlag,
  findEdgesNear,
  FORWARD,
  hasEdgeFlag,
  RoadClass,
  toDirectedEdge,
  type EdgeProjection,
  type RoadGraph,
} from '../../roads/index.ts';
import type { RoadRules } from '../costs/roadRules.ts';
import { measureRoadDistancesM } from './roadDistances.ts';

export const MAX_SNAP_DISTANCE_M = 1000;
/** How much farther from the point than the nearest road a candidate may be. */
const CANDIDATE_MARGIN_M = 30;
const SEARCH_RADII_M = [20, 200, MAX_SNAP_DISTANCE_M];
/** Differences in distance below this are within the error of a position. */
const POSITION_ERROR_M = 5;

export interface SnapCandidate {
  projection: EdgeProjection;
  /** How much farther from the point it is than the nearest road. */
  extraM: number;
  /** Just along the road from the nearest point, so using it could skip a turn rule. */
  isLastResort: boolean;
  /** A separate road, which the nearest one leads to only through an obstacle or a long way round. */
  isCutOff: boolean;
}

/** Nearest first. Empty when no road is within MAX_SNAP_DISTANCE_M. */
function findNearbyRoads(graph: RoadGraph, point: LatLon): EdgeProjection[] {
  for (const radiusM of SEARCH_RADII_M) {
    const roads = findEdgesNear(graph, point, radiusM + CANDIDATE_MARGIN_M).filter(
      ({ edge }) => !hasEdgeFlag(graph, edge, EdgeFlag.Ferry),
    );
    if (roads.length > 0 && roads[0].distanceM <= radiusM) {
      return roads.filter(road => road.distanceM <= roads[0].distanceM + CANDIDATE_MARGIN_M);
    }
  }
  return [];
}

/** The gate of a car park does not keep a vehicle from the street outside it. */
function getObstacleFlags(graph: RoadGraph, nearest: EdgeProjection): number {
  const isOffStreet =
    graph.roadClass[nearest.edge] >= RoadClass.Service ||
    hasEdgeFlag(graph, nearest.edge, EdgeFlag.NoMotorVehicles);
  return isOffStreet ? RuleFlag.ClosedByStructure : CLOSED_FLAGS;
}

/** Leaves out the points just along the road, on the far side of an obstacle. */
export function findSnapCandidates(
  graph: RoadGraph,
  rules: RoadRules,
  point: LatLon,
): SnapCandidate[] {
  const roads = findNearbyRoads(graph, point);
  const candidates = roads
    .slice(0, 1)
    .map(projection => ({ projection, extraM: 0, isLastResort: false, isCutOff: false }));
  if (roads.length <= 1) {
    return candidates;
  }
  const [nearest, ...others] = roads;
  const obstacleFlags = getObstacleFlags(graph, nearest);
  const roadDistancesM = measureRoadDistancesM({ graph, rules, obstacleFlags: 0 }, nearest, others);
  const openDistancesM = measureRoadDistancesM({ graph, rules, obstacleFlags }, nearest, others);
  const nearestFlags = rules.getSpanFlags(
    toDirectedEdge(nearest.edge, FORWARD),
    nearest.offsetM - 1,
    nearest.offsetM + 1,
  );

  others.forEach((projection, index) => {
    const extraM = projection.distanceM - nearest.distanceM;
    const roadDistanceM = roadDistancesM[index];
    const isAlongRoad =
      roadDistanceM <=
      Math.SQRT2 * getDistanceM(nearest.point, projection.point) + POSITION_ERROR_M;
    const isPlausible = extraM <= POSITION_ERROR_M || (nearestFlags & CLOSED_FLAGS) !== 0;
    const isBeyondObstacle = openDistancesM[index] > 2 * roadDistanceM;
    if (!isBeyondObstacle || !isAlongRoad) {
      candidates.push({
        projection,
        extraM,
        isLastResort: isAlongRoad && extraM > POSITION_ERROR_M,
        isCutOff: isBeyondObstacle && !isPlausible,
      });
    }
  });
  return candidates;
}
