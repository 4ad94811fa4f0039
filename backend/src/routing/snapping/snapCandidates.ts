/** Decides which roads may stand for a point, and what choosing each one costs. */
import { getBearingDeg, getDistanceM, getTurnAngleDeg, type LatLon } from '@spanwise/core';
import { CLOSED_FLAGS, RuleFlag } from '../../restrictions/index.ts';
import {
  BACKWARD,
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
  /** The `RuleFlag` bits at the projection. */
  flags: number;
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

function getFlagsAt(rules: RoadRules, { edge, offsetM }: EdgeProjection): number {
  return rules.getSpanFlags(toDirectedEdge(edge, FORWARD), offsetM - 1, offsetM + 1);
}

/** The gate of a car park matters only to a vehicle that is inside, and not to a point beside it. */
function getObstacleFlags(graph: RoadGraph, nearest: EdgeProjection, isOnNearest: boolean): number {
  const isOffStreet =
    graph.roadClass[nearest.edge] >= RoadClass.Service ||
    hasEdgeFlag(graph, nearest.edge, EdgeFlag.NoMotorVehicles);
  return isOffStreet && !isOnNearest ? RuleFlag.ClosedByStructure : CLOSED_FLAGS;
}

/** Leaves out the points just along the road, on the far side of an obstacle. */
export function findSnapCandidates(
  graph: RoadGraph,
  rules: RoadRules,
  point: LatLon,
): SnapCandidate[] {
  const roads = findNearbyRoads(graph, point);
  const candidates = roads.slice(0, 1).map(projection => ({
    projection,
    flags: getFlagsAt(rules, projection),
    extraM: 0,
    isLastResort: false,
    isCutOff: false,
  }));
  if (roads.length <= 1) {
    return candidates;
  }
  const [nearest, ...others] = roads;
  const isNearestClosed = (candidates[0].flags & CLOSED_FLAGS) !== 0;
  const isOnNearest = !isNearestClosed && nearest.distanceM <= POSITION_ERROR_M;
  const obstacleFlags = getObstacleFlags(graph, nearest, isOnNearest);
  const roadDistancesM = measureRoadDistancesM({ graph, rules, obstacleFlags: 0 }, nearest, others);
  const openDistancesM = measureRoadDistancesM({ graph, rules, obstacleFlags }, nearest, others);

  others.forEach((projection, index) => {
    const extraM = projection.distanceM - nearest.distanceM;
    const roadDistanceM = roadDistancesM[index];
    const isAlongRoad =
      roadDistanceM <=
      Math.SQRT2 * getDistanceM(nearest.point, projection.point) + POSITION_ERROR_M;
    const isPlausible = extraM <= POSITION_ERROR_M || isNearestClosed;
    const isBeyondObstacle = openDistancesM[index] > 2 * roadDistanceM;
    if (!isBeyondObstacle || !isAlongRoad) {
      candidates.push({
        projection,
        flags: getFlagsAt(rules, projection),
        extraM,
        isLastResort: isAlongRoad && extraM > POSITION_ERROR_M,
        isCutOff: isBeyondObstacle && !isPlausible,
      });
    }
  });
  return candidates;
}

/** Whether traffic on the nearest road may drive toward another candidate. */
function canDriveToward(graph: RoadGraph, nearest: SnapCandidate, other: SnapCandidate): boolean {
  const { edge, point, bearingDeg } = nearest.projection;
  const angleDeg = getTurnAngleDeg(bearingDeg, getBearingDeg(point, other.projection.point));
  const directedEdge = toDirectedEdge(edge, Math.abs(angleDeg) < 90 ? FORWARD : BACKWARD);
  return graph.isDirectionOpen[directedEdge] === 1 && (nearest.flags & CLOSED_FLAGS) === 0;
}

/** A start beyond the next junction would leave the driver to make a forbidden turn unguided. */
export function selectOriginCandidates(
  graph: RoadGraph,
  candidates: SnapCandidate[],
): SnapCandidate[] {
  return candidates.filter(
    candidate => !candidate.isLastResort || !canDriveToward(graph, candidates[0], candidate),
  );
}

/** A via point on an open public road must not open a local-access road nearby to through traffic. */
export function selectViaCandidates(candidates: SnapCandidate[]): SnapCandidate[] {
  const isOnPublicRoad = (candidates[0].flags & (RuleFlag.LocalAccess | CLOSED_FLAGS)) === 0;
  return isOnPublicRoad
    ? candidates.filter(({ flags }) => (flags & RuleFlag.LocalAccess) === 0)
    : candidates;
}
