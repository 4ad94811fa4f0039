import { AccessPhase } from './accessPhase.ts';
import type { Goal } from './goal.ts';
import type { StopPosition } from './stops.ts';

/** A label is replaced by a cheaper one that can continue in the same ways. */
export const LabelStatus = { Replaceable: 0, Replaced: 1, Final: 2 } as const;

/** A partial route that ends at the head of `directedEdge`, or at a stop on that edge. */
export interface Label {
  /** Null at the origin. */
  parent: Label | null;
  directedEdge: number;
  turnState: number;
  accessPhase: number;
  /** The goal that the route must pass next. Null at the destination. */
  goal: Goal | null;
  /** Null at the head of the edge. */
  position: StopPosition | null;
  cost: number;
  distanceM: number;
  status: number;
  /** Whether the search has made the label's straight moves, and queued it again for its turns. */
  hasDeferredTurns: boolean;
  /** The previous label of the same search that has this `turnState`. */
  previousInState: Label | null;
}

/** Starts with the totals of `parent`. All labels come from this literal, so they share one shape. */
export function createLabel(parent: Label | null, directedEdge: number, turnState: number): Label {
  return {
    parent,
    directedEdge,
    turnState,
    accessPhase: parent ? parent.accessPhase : AccessPhase.Leaving,
    goal: parent ? parent.goal : null,
    position: null,
    cost: parent ? parent.cost : 0,
    distanceM: parent ? parent.distanceM : 0,
    status: LabelStatus.Replaceable,
    hasDeferredTurns: false,
    previousInState: null,
  };
}

/** A copy of `label` that follows `parent` and belongs to no search yet. */
export function copyLabel(label: Label, parent: Label | null): Label {
  const copy = createLabel(parent, label.directedEdge, label.turnState);
  copy.accessPhase = label.accessPhase;
  copy.goal = label.goal;
  copy.position = label.position;
  copy.cost = label.cost;
  copy.distanceM = label.distanceM;
  return copy;
}
