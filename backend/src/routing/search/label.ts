import { AccessPhase } from './accessPhase.ts';
import type { Goal } from './goal.ts';
import type { StopPosition } from './stops.ts';

/** A label is replaced by a cheaper one that can continue in the same ways. */
export const LabelStatus = { Replaceable: 0, Replaced: 1, Final: 2 } as const;

/**
 * A partial route that ends at the head of `directedEdge`, or at a stop on that edge. It is a class
 * because V8 allocates an object literal in the old generation once a large search has kept many.
 */
export class Label {
  accessPhase: number = AccessPhase.Leaving;
  /** The goal that the route must pass next. Null at the destination. */
  goal: Goal | null = null;
  /** Null at the head of the edge. */
  position: StopPosition | null = null;
  cost = 0;
  distanceM = 0;
  status: number = LabelStatus.Replaceable;
  /** Whether the search has made the label's straight moves, and queued it again for its turns. */
  hasDeferredTurns = false;
  /** The previous label of the same search that has this `turnState`. */
  previousInState: Label | null = null;

  /** Starts with the totals of `parent`, which is null at the origin. */
  constructor(
    readonly parent: Label | null,
    readonly directedEdge: number,
    readonly turnState: number,
  ) {
    if (parent) {
      this.accessPhase = parent.accessPhase;
      this.cost = parent.cost;
      this.distanceM = parent.distanceM;
    }
  }
}

/** A copy of `label` that follows `parent` and belongs to no search yet. */
export function copyLabel(label: Label, parent: Label | null): Label {
  const copy = new Label(parent, label.directedEdge, label.turnState);
  copy.accessPhase = label.accessPhase;
  copy.goal = label.goal;
  copy.position = label.position;
  copy.cost = label.cost;
  copy.distanceM = label.distanceM;
  return copy;
}
