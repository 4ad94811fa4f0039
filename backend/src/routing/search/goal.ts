import type { Potential } from '../metrics/HierarchyPotential.ts';
import type { ArrivalZone } from './ArrivalZone.ts';
import type { GoalPosition } from './stops.ts';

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
