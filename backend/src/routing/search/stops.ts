import { getDistanceM, type LatLon } from '@spanwise/core';
import {
  getEdge,
  getPointOnEdge,
  reverseDirectedEdge,
  toEdgeOffsetM,
  type RoadGraph,
} from '../../roads/index.ts';

/** One way of being at a stop: a point on a road and a direction of travel. */
export interface StopPosition {
  directedEdge: number;
  /** Along the directed edge. */
  offsetM: number;
  /** The cost of choosing this position over the stop's best one. */
  snapCost: number;
}

/** A position with the cost and length of the rest of the trip from it. */
export interface GoalPosition extends StopPosition {
  onwardCost: number;
  onwardM: number;
}

export interface TripStops {
  origin: StopPosition[];
  via: StopPosition[] | null;
  destination: StopPosition[];
  allowsViaTurnBack: boolean;
}

export function toGoalPosition(
  position: StopPosition,
  onwardCost: number,
  onwardM: number,
): GoalPosition {
  const { directedEdge, offsetM, snapCost } = position;
  return { directedEdge, offsetM, snapCost, onwardCost, onwardM };
}

/** The same point, facing the other way. */
export function reversePosition(
  graph: RoadGraph,
  { directedEdge, offsetM, snapCost }: StopPosition,
): StopPosition {
  return {
    directedEdge: reverseDirectedEdge(directedEdge),
    offsetM: graph.lengthM[getEdge(directedEdge)] - offsetM,
    snapCost,
  };
}

export function getPointAlongEdge(graph: RoadGraph, directedEdge: number, offsetM: number): LatLon {
  return getPointOnEdge(graph, getEdge(directedEdge), toEdgeOffsetM(graph, directedEdge, offsetM));
}

/** In a straight line, from the nearest of `sources`. */
export function getLeastDistanceM(
  graph: RoadGraph,
  sources: readonly StopPosition[],
  target: StopPosition,
): number {
  const [targetPoint, ...sourcePoints] = [target, ...sources].map(({ directedEdge, offsetM }) =>
    getPointAlongEdge(graph, directedEdge, offsetM),
  );
  return Math.min(...sourcePoints.map(point => getDistanceM(point, targetPoint)));
}
