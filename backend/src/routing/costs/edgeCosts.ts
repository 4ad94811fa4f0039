/** Time and cost of driving an edge. A cost is in seconds: the time, weighted by preference. */
import {
  BACKWARD,
  EdgeFlag,
  FeatureKind,
  FORWARD,
  getDirection,
  getEdge,
  getSpeedLimitKmh,
  hasEdgeFlag,
  includesDirection,
  isOneWay,
  RoadClass,
  toDirectedEdge,
  type RoadGraph,
} from '../../roads/index.ts';
import type { DrivingProfile } from './drivingProfile.ts';

interface RoadClassTerms {
  /** Assumed where the road data has no limit. */
  defaultLimitKmh: number;
  /** What a heavy vehicle sustains on such a road, whatever the limit. */
  maxSpeedKmh: number;
  costFactor: number;
}

const ROAD_CLASS_TERMS: Record<number, RoadClassTerms> = {
  [RoadClass.Motorway]: { defaultLimitKmh: 100, maxSpeedKmh: 100, costFactor: 1 },
  [RoadClass.Trunk]: { defaultLimitKmh: 90, maxSpeedKmh: 90, costFactor: 1 },
  [RoadClass.Primary]: { defaultLimitKmh: 70, maxSpeedKmh: 80, costFactor: 1 },
  [RoadClass.Secondary]: { defaultLimitKmh: 60, maxSpeedKmh: 70, costFactor: 1.1 },
  [RoadClass.Tertiary]: { defaultLimitKmh: 55, maxSpeedKmh: 60, costFactor: 1.2 },
  [RoadClass.Unclassified]: { defaultLimitKmh: 45, maxSpeedKmh: 50, costFactor: 1.4 },
  [RoadClass.Residential]: { defaultLimitKmh: 35, maxSpeedKmh: 35, costFactor: 2 },
  [RoadClass.LivingStreet]: { defaultLimitKmh: 10, maxSpeedKmh: 10, costFactor: 3 },
  [RoadClass.Service]: { defaultLimitKmh: 20, maxSpeedKmh: 20, costFactor: 2.5 },
  [RoadClass.Track]: { defaultLimitKmh: 15, maxSpeedKmh: 15, costFactor: 3 },
};

/** Bends, traffic and slow acceleration keep the average below the limit. */
const SHARE_OF_SPEED_LIMIT = 0.9;
const LINK_SPEED_KMH = 50;
const UNSEALED_SPEED_KMH = 45;
const ROUNDABOUT_SPEED_KMH = 20;
const ALTERNATING_LANE_DELAY_S = 30;

const FEATURE_DELAYS_S: Record<number, number> = {
  [FeatureKind.Hump]: 5,
  [FeatureKind.LevelCrossing]: 8,
  [FeatureKind.MiniRoundabout]: 6,
  [FeatureKind.Gate]: 30,
  [FeatureKind.TrafficSignals]: 10,
};

/** Keeps a route on the main line where ramps leave and rejoin it. */
const LINK_COST_FACTOR = 1.3;
const UNSEALED_COST_FACTOR = 1.3;
const LOW_CLEARANCE_UNSEALED_COST_FACTOR = 6;
const WIDE_ONE_LANE_COST_FACTOR = 5;
const HANDLING_PENALTY = 240;
const FORD_PENALTY = 600;

function getSpeedKmh(graph: RoadGraph, profile: DrivingProfile, directedEdge: number): number {
  const edge = getEdge(directedEdge);
  const { defaultLimitKmh, maxSpeedKmh } = ROAD_CLASS_TERMS[graph.roadClass[edge]];
  return Math.min(
    SHARE_OF_SPEED_LIMIT * (getSpeedLimitKmh(graph, directedEdge) ?? defaultLimitKmh),
    maxSpeedKmh,
    profile.topSpeedKmh,
    hasEdgeFlag(graph, edge, EdgeFlag.Link) ? LINK_SPEED_KMH : Infinity,
    hasEdgeFlag(graph, edge, EdgeFlag.Unsealed) ? UNSEALED_SPEED_KMH : Infinity,
    hasEdgeFlag(graph, edge, EdgeFlag.Roundabout) ? ROUNDABOUT_SPEED_KMH : Infinity,
  );
}

function sumFeatureValues(
  { features }: RoadGraph,
  directedEdge: number,
  valuesByKind: Partial<Record<number, number>>,
): number {
  const edge = getEdge(directedEdge);
  let total = 0;
  for (let entry = features.firstEntry[edge]; entry < features.firstEntry[edge + 1]; entry++) {
    if (includesDirection(features.directionMask[entry], getDirection(directedEdge))) {
      total += valuesByKind[features.kind[entry]] ?? 0;
    }
  }
  return total;
}

export function getEdgeTimeS(
  graph: RoadGraph,
  profile: DrivingProfile,
  directedEdge: number,
): number {
  const edge = getEdge(directedEdge);
  if (hasEdgeFlag(graph, edge, EdgeFlag.Ferry)) {
    return graph.ferryDurationS[edge];
  }
  const drivingTimeS = (3.6 * graph.lengthM[edge]) / getSpeedKmh(graph, profile, directedEdge);
  const waitS = hasEdgeFlag(graph, edge, EdgeFlag.Alternating) ? ALTERNATING_LANE_DELAY_S : 0;
  return drivingTimeS + waitS + sumFeatureValues(graph, directedEdge, FEATURE_DELAYS_S);
}

/** Ramps and roundabouts usually have one lane, but are built wide for turning trucks. */
function isOneLaneRoad(graph: RoadGraph, edge: number): boolean {
  const isTurningLane =
    isOneWay(graph, edge) && hasEdgeFlag(graph, edge, EdgeFlag.Link | EdgeFlag.Roundabout);
  return (
    hasEdgeFlag(graph, edge, EdgeFlag.Alternating) ||
    (graph.laneCount[edge] === 1 && !isTurningLane)
  );
}

function getCostFactor(graph: RoadGraph, profile: DrivingProfile, edge: number): number {
  if (hasEdgeFlag(graph, edge, EdgeFlag.Ferry)) {
    return 1;
  }
  let factor = ROAD_CLASS_TERMS[graph.roadClass[edge]].costFactor;
  if (hasEdgeFlag(graph, edge, EdgeFlag.Link)) {
    factor *= LINK_COST_FACTOR;
  }
  if (hasEdgeFlag(graph, edge, EdgeFlag.Unsealed)) {
    factor *= profile.hasLowClearance ? LOW_CLEARANCE_UNSEALED_COST_FACTOR : UNSEALED_COST_FACTOR;
  }
  if (profile.isWide && isOneLaneRoad(graph, edge)) {
    factor *= WIDE_ONE_LANE_COST_FACTOR;
  }
  return factor;
}

/** Whether every input of the base cost is equal in both directions, as it is on most edges. */
function isSymmetric(graph: RoadGraph, edge: number): boolean {
  const { speedLimitDeciKmh, features } = graph;
  return (
    !isOneWay(graph, edge) &&
    speedLimitDeciKmh[toDirectedEdge(edge, FORWARD)] ===
      speedLimitDeciKmh[toDirectedEdge(edge, BACKWARD)] &&
    features.firstEntry[edge] === features.firstEntry[edge + 1]
  );
}

/** By directed edge, before any restriction. Infinity against a one-way. */
export function computeBaseCosts(graph: RoadGraph, profile: DrivingProfile): Float32Array {
  const featurePenalties = {
    [FeatureKind.Hump]: profile.hasLowClearance ? HANDLING_PENALTY : 0,
    [FeatureKind.LevelCrossing]: profile.hasLowClearance ? HANDLING_PENALTY : 0,
    [FeatureKind.MiniRoundabout]: profile.isLong ? HANDLING_PENALTY : 0,
  };
  const costs = new Float32Array(2 * graph.edgeCount).fill(Infinity);
  for (let directedEdge = 0; directedEdge < costs.length; directedEdge++) {
    const edge = getEdge(directedEdge);
    if (getDirection(directedEdge) === BACKWARD && isSymmetric(graph, edge)) {
      costs[directedEdge] = costs[toDirectedEdge(edge, FORWARD)];
    } else if (graph.isDirectionOpen[directedEdge]) {
      costs[directedEdge] =
        getEdgeTimeS(graph, profile, directedEdge) * getCostFactor(graph, profile, edge) +
        sumFeatureValues(graph, directedEdge, featurePenalties) +
        (hasEdgeFlag(graph, edge, EdgeFlag.Ford) ? FORD_PENALTY : 0);
    }
  }
  return costs;
}
