import { getEdge, type RoadGraph } from '../../roads/index.ts';
import type { Potential } from '../metrics/HierarchyPotential.ts';
import type { ArrivalZone } from './ArrivalZone.ts';
import { toGoalPosition, type GoalPosition } from './stops.ts';

/** Somewhere that a route must pass: a stop of the trip, or a waypoint that shapes an alternative. */
export interface Goal {
  isStop: boolean;
  allowsTurnBack: boolean;
  positions: GoalPosition[];
  /** The zone of this stop, or of the stop that follows this waypoint. */
  zone: ArrivalZone;
  /** The cost of the rest of the trip by way of this goal. */
  potential: Potential;
}

/** A lower bound on the cost of the trip from `node`, the head of `directedEdge`. */
export function estimateRemainingCost(goal: Goal, directedEdge: number, node: number): number {
  const cost = goal.potential.getCost(node);
  return goal.isStop ? Math.min(cost, goal.zone.getRemainingCost(directedEdge)) : cost;
}

/** At the head of the edge, or at the next goal if that is on the same edge. */
export function createWaypointPosition(
  graph: RoadGraph,
  directedEdge: number,
  next: Goal,
): GoalPosition {
  const arrival = next.positions.find(position => position.directedEdge === directedEdge);
  const offsetM = arrival?.offsetM ?? graph.lengthM[getEdge(directedEdge)];
  return toGoalPosition(
    { directedEdge, offsetM, snapCost: 0 },
    arrival?.onwardCost ?? estimateRemainingCost(next, directedEdge, graph.headNode[directedEdge]),
    arrival?.onwardM ?? next.zone.getRemainingM(directedEdge),
  );
}
