import type { Potential } from '../metrics/HierarchyPotential.ts';
import type { ArrivalZone } from './ArrivalZone.ts';
import type { GoalPosition } from './stops.ts';

/** A route passes a waypoint by entering any of `directedEdges`, which all end at `node`. */
export interface Waypoint {
  legIndex: number;
  node: number;
  directedEdges: number[];
}

/** Somewhere that a route must pass: a stop of the trip, or a waypoint that shapes an alternative. */
export interface Goal {
  /** Empty for a waypoint. */
  positions: GoalPosition[];
  /** Null for a stop. */
  waypoint: Waypoint | null;
  /** The zone of this stop, or of the stop that follows this waypoint. */
  zone: ArrivalZone;
  /** The cost of the rest of the trip by way of this goal. */
  potential: Potential;
  /** Whether a route may turn back at the stop that it leaves for this goal. */
  allowsTurnBack: boolean;
  /** Null for the destination. */
  next: Goal | null;
}

/** A lower bound on the cost of the trip from `node`, the head of `directedEdge`. */
export function estimateRemainingCost(goal: Goal, directedEdge: number, node: number): number {
  const cost = goal.potential.getCost(node);
  return goal.waypoint ? cost : Math.min(cost, goal.zone.getRemainingCost(directedEdge));
}

/** The goal of a route that enters `directedEdge`, whose head is `node`. */
export function getGoalOnEdge(goal: Goal, directedEdge: number, node: number): Goal {
  const { waypoint, next } = goal;
  return next && waypoint?.node === node && waypoint.directedEdges.includes(directedEdge)
    ? next
    : goal;
}
