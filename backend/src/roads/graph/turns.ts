/**
 * Turn bans as a state machine over directed edges. States below `2 * edgeCount` are the directed
 * edges themselves. Each further state means "on this directed edge, part-way through a banned
 * sequence". A search that keeps one label a state enforces bans through ways exactly.
 */
import type { RoadGraph } from './roadGraph.ts';
import {
  meetsConditions,
  type ConditionVehicle,
  type VehicleCondition,
} from './vehicleConditions.ts';

export const TURN_BANNED = -1;

export interface TurnTable {
  stateCount: number;
  /** By state, plus one. A turn with no transition leads to the state of its directed edge. */
  firstTransition: Int32Array;
  /** By transition. */
  transitionDirectedEdge: Uint32Array;
  transitionState: Uint32Array;
  /** Bit n bans the transition for the vehicles that meet `scopes[n]`. */
  transitionBanMask: Int32Array;
  scopes: VehicleCondition[][];
}

/** The `banMask` of `getNextTurnState` for this vehicle. */
export function getTurnBanMask(graph: RoadGraph, vehicle: ConditionVehicle): number {
  let banMask = 0;
  graph.turns.scopes.forEach((conditions, index) => {
    if (meetsConditions(vehicle, conditions)) {
      banMask |= 1 << index;
    }
  });
  return banMask;
}

/** The state after turning onto `directedEdge`, or `TURN_BANNED`. One-ways are not checked. */
export function getNextTurnState(
  { turns }: RoadGraph,
  state: number,
  directedEdge: number,
  banMask: number,
): number {
  for (
    let index = turns.firstTransition[state];
    index < turns.firstTransition[state + 1];
    index++
  ) {
    if (turns.transitionDirectedEdge[index] === directedEdge) {
      const isBanned = (turns.transitionBanMask[index] & banMask) !== 0;
      return isBanned ? TURN_BANNED : turns.transitionState[index];
    }
  }
  return directedEdge;
}
