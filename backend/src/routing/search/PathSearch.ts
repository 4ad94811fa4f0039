import { RuleFlag } from '../../restrictions/index.ts';
import { getEdge, reverseDirectedEdge, TURN_BANNED, type RoadGraph } from '../../roads/index.ts';
import type { CostModel } from '../costs/CostModel.ts';
import { ShapeFlag } from '../costs/edgeShapes.ts';
import type { Metric } from '../metrics/metric.ts';
import { AccessPhase, getNextAccessPhase } from './accessPhase.ts';
import { estimateRemainingCost, getGoalOnEdge, type Goal } from './goal.ts';
import { copyLabel, Label, LabelStatus } from './label.ts';
import type { LabelQueue } from './LabelQueue.ts';
import { LabelStore } from './LabelStore.ts';
import { getRecentTurnDeg } from './recentTurn.ts';
import type { SearchBuffers } from './SearchBuffers.ts';
import type { StopPosition } from './stops.ts';
import type { StraightRunFinder } from './StraightRunFinder.ts';

/** When the weight adds less than this to an estimate, most deferred turns are expanded anyway. */
const MIN_DEFERRING_SLACK = 60;

export type SearchOutcome = Label | 'no_route' | 'label_limit';

type EndLabelTest = (label: Label) => boolean;

export interface SearchLimits {
  maxLabelCount: number;
  /** Ends the search before the destination, at the first label that it accepts. */
  isEndLabel?: EndLabelTest;
}

/**
 * A* over directed edges, from any origin position through each goal in order. It enforces
 * one-ways, turn bans and local access; every other rule is in the cost model.
 */
export class PathSearch {
  /**
   * Whether a cheaper label replaces one that has been expanded. Weighted A* keeps its bound without
   * that (Likhachev, Gordon and Thrun, 2003), and a large search would repeat much of its work.
   */
  reopensLabels = true;
  /** Up to this distance from the origin, the metric overstates the cost and every road is searched. */
  exhaustiveM: number;
  /** A label is dropped when its cost and its estimate add up to this. */
  maxCost = Infinity;
  /** The labels whose edge begins at the origin or inside the first allowance, parents first. */
  readonly departureLabels: Label[] = [];
  private readonly minDeferringEstimate: number;
  private readonly graph: RoadGraph;
  private readonly costModel: CostModel;
  private readonly throughCosts: Float32Array;
  private readonly store: LabelStore;
  private readonly queue: LabelQueue;
  private readonly runFinder: StraightRunFinder;
  /** Only a label that improves on this tries a straight run, so a flooding search tries few. */
  private leastEstimate = Infinity;

  constructor(costModel: CostModel, metric: Metric, buffers: SearchBuffers) {
    this.exhaustiveM = costModel.allowanceM;
    this.minDeferringEstimate = MIN_DEFERRING_SLACK / (costModel.potentialWeight - 1);
    this.graph = costModel.graph;
    this.costModel = costModel;
    this.throughCosts = metric.edgeCosts;
    this.store = new LabelStore(costModel, buffers.latestLabelIndexes);
    this.queue = buffers.queue;
    this.queue.clear();
    this.runFinder = buffers.runFinder;
  }

  get labels(): readonly Label[] {
    return this.store.labels;
  }

  /** `drivenM` is the length of the trip before these positions. */
  addOrigins(positions: readonly StopPosition[], drivenM: number, goal: Goal): void {
    for (const position of positions) {
      const label = new Label(null, position.directedEdge, position.directedEdge);
      label.position = position;
      label.cost = position.snapCost;
      label.distanceM = drivenM;
      this.leaveStop(label, position, goal);
    }
  }

  /** Continues a label of an earlier search toward `goal`. */
  addEarlierLabel(earlier: Label, goal: Goal): void {
    if (earlier.position) {
      this.leaveStop(earlier, earlier.position, goal);
    } else {
      this.addLabel(copyLabel(earlier, earlier.parent), goal);
    }
  }

  run({ maxLabelCount, isEndLabel }: SearchLimits): SearchOutcome {
    const { labels, queue } = this;
    while (labels.length < maxLabelCount) {
      const key = queue.getLeastKey();
      const index = queue.pop();
      if (index === undefined) {
        return 'no_route';
      }
      const label = labels[index];
      if (!label.goal) {
        return label;
      }
      if (label.position) {
        this.leaveStop(label, label.position, label.goal);
      } else if (label.status !== LabelStatus.Replaced) {
        if (key > label.cost && isEndLabel?.(label)) {
          return label;
        }
        const deferredCost = this.expandLabel(label, label.goal, key - label.cost, isEndLabel);
        if (deferredCost < Infinity) {
          queue.push(index, key + deferredCost);
        }
      }
    }
    return 'label_limit';
  }

  /**
   * Returns a lower bound on the turn cost of the moves that it defers, or Infinity if it defers none.
   * A straight run defers them all.
   */
  private expandLabel(
    label: Label,
    goal: Goal,
    estimate: number,
    isEndLabel?: EndLabelTest,
  ): number {
    const isFarFromGoal = estimate > this.minDeferringEstimate;
    if (isFarFromGoal && estimate < this.leastEstimate) {
      this.leastEstimate = estimate;
      if (this.driveStraightRun(label, goal, isEndLabel)) {
        return 0;
      }
    }
    if (estimate > 0 && !this.reopensLabels) {
      label.status = LabelStatus.Final;
    }
    const deferredCost = this.leaveJunction(label, goal, isFarFromGoal && !label.hasDeferredTurns);
    label.hasDeferredTurns = deferredCost < Infinity;
    return deferredCost;
  }

  /**
   * Queues a label for each edge of the run ahead, and reads none of its side roads. Their keys fall,
   * so usually only the last is expanded. Returns whether it added a label.
   */
  private driveStraightRun(start: Label, goal: Goal, isEndLabel?: EndLabelTest): boolean {
    const { graph, runFinder, throughCosts } = this;
    if (
      start.accessPhase !== AccessPhase.Through ||
      start.distanceM < this.costModel.allowanceM ||
      goal.zone.containsEdge(start.directedEdge)
    ) {
      return false;
    }
    const tripCost = start.cost + goal.potential.getCost(graph.headNode[start.directedEdge]);
    const edgeCount = runFinder.findRun(start.directedEdge, throughCosts, goal.potential);
    let last = start;
    for (let index = 0; index < edgeCount && !isEndLabel?.(last); index++) {
      const label = this.driveStraightOn(last, runFinder.edges[index], goal);
      if (!label || !this.store.addIfCheapest(label)) {
        break;
      }
      this.enqueueLastLabel(label, tripCost - label.cost);
      last = label;
    }
    return last !== start;
  }

  /** Null when the move is banned, has a turn cost, or comes near the goal. */
  private driveStraightOn(parent: Label, to: number, goal: Goal): Label | null {
    const { graph, costModel } = this;
    const { shapes } = costModel;
    const fromShape = shapes[parent.directedEdge];
    const turnState = costModel.getNextTurnState(parent.turnState, to, shapes[to]);
    const recentTurnDeg = getRecentTurnDeg(graph, shapes, parent);
    if (
      turnState === TURN_BANNED ||
      costModel.getTurnCost(fromShape, shapes[to], recentTurnDeg, false) > 0 ||
      goal.zone.containsEdge(to) ||
      getGoalOnEdge(goal, to, graph.headNode[to]) !== goal
    ) {
      return null;
    }
    const label = new Label(parent, to, turnState);
    label.goal = goal;
    this.driveThrough(label);
    return label;
  }

  private leaveStop(label: Label, { directedEdge, offsetM }: StopPosition, goal: Goal): void {
    this.driveNearStop(new Label(label, directedEdge, label.turnState), offsetM, goal);
    if (goal.allowsTurnBack) {
      const reverse = reverseDirectedEdge(directedEdge);
      const fromM = this.graph.lengthM[getEdge(reverse)] - offsetM;
      this.driveNearStop(new Label(label, reverse, reverse), fromM, goal);
    }
  }

  /**
   * With `mayDefer`, it leaves out the moves that have a turn cost, and returns the least such cost.
   * Most side roads of a long route are then never read (partial expansion: Yoshizumi et al., 2000).
   */
  private leaveJunction(parent: Label, goal: Goal, mayDefer: boolean): number {
    const { graph, costModel } = this;
    const { firstOutgoing, outgoing } = graph;
    const { shapes } = costModel;
    const from = parent.directedEdge;
    const fromShape = shapes[from];
    const node = graph.headNode[from];
    const recentTurnDeg = getRecentTurnDeg(graph, shapes, parent);
    const remainingM = goal.zone.getRemainingM(from);
    const isInAllowance = Math.min(parent.distanceM, remainingM) < costModel.allowanceM;
    // Inside the zone, the estimate already includes the turn.
    const defersTurns = mayDefer && remainingM === Infinity;
    let deferredCost = Infinity;
    const endSlot = firstOutgoing[node + 1];
    for (let slot = firstOutgoing[node]; slot < endSlot; slot++) {
      const to = outgoing[slot];
      const toShape = shapes[to];
      if (
        to === reverseDirectedEdge(from) ||
        !(toShape & ShapeFlag.Open) ||
        (toShape & ShapeFlag.DeadEnd && !goal.zone.containsEdge(to))
      ) {
        continue;
      }
      const turnCost = costModel.getTurnCost(fromShape, toShape, recentTurnDeg, isInAllowance);
      const turnState = costModel.getNextTurnState(parent.turnState, to, toShape);
      const wasDriven = parent.hasDeferredTurns && turnCost === 0;
      if (defersTurns && turnCost > 0) {
        deferredCost = Math.min(deferredCost, turnCost);
      } else if (turnState !== TURN_BANNED && !wasDriven) {
        const label = new Label(parent, to, turnState);
        label.cost += turnCost;
        this.driveWholeEdge(label, goal, isInAllowance);
      }
    }
    return deferredCost;
  }

  private driveWholeEdge(label: Label, goal: Goal, isInAllowance: boolean): void {
    const { directedEdge } = label;
    if (label.accessPhase !== AccessPhase.Through || goal.zone.containsEdge(directedEdge)) {
      this.driveNearStop(label, 0, goal);
    } else if (isInAllowance) {
      this.driveInAllowance(label, goal);
    } else {
      this.driveThrough(label);
      this.addLabel(label, getGoalOnEdge(goal, directedEdge, this.graph.headNode[directedEdge]));
    }
  }

  /** Most labels of a short trip are on plain edges near the origin, which need no estimate. */
  private driveInAllowance(label: Label, goal: Goal): void {
    const { directedEdge } = label;
    const endM = label.distanceM + this.graph.lengthM[getEdge(directedEdge)];
    if (endM >= this.exhaustiveM || !this.costModel.isPlainEdge(directedEdge)) {
      this.driveNearStop(label, 0, goal);
      return;
    }
    label.cost += this.costModel.getPlainCost(directedEdge, true);
    label.distanceM = endM;
    label.goal = goal;
    if (this.store.addIfCheapest(label)) {
      this.queue.push(this.labels.length - 1, label.cost);
      this.departureLabels.push(label);
    }
  }

  /** Drives a new label along its whole edge, at the metric's cost. */
  private driveThrough(label: Label): void {
    label.cost += this.throughCosts[label.directedEdge];
    label.distanceM += this.graph.lengthM[getEdge(label.directedEdge)];
  }

  /**
   * Drives a new label from `fromM` to each goal position on its edge, and to the edge's head. Near a
   * stop the metric does not hold, so the cost model is asked.
   */
  private driveNearStop(label: Label, fromM: number, previousGoal: Goal): void {
    const { directedEdge } = label;
    const goal = getGoalOnEdge(previousGoal, directedEdge, this.graph.headNode[directedEdge]);
    for (const position of goal.positions) {
      if (position.directedEdge === directedEdge && position.offsetM >= fromM) {
        const stopLabel = copyLabel(label, label.parent);
        this.driveSpan(stopLabel, fromM, position.offsetM, position.onwardM);
        stopLabel.position = position;
        stopLabel.goal = goal.next;
        stopLabel.accessPhase = AccessPhase.Leaving;
        stopLabel.cost += position.snapCost;
        this.store.labels.push(stopLabel);
        this.enqueueLastLabel(stopLabel, position.onwardCost);
      }
    }
    const lengthM = this.graph.lengthM[getEdge(directedEdge)];
    const isDeparture = label.distanceM <= this.costModel.allowanceM;
    this.driveSpan(label, fromM, lengthM, goal.zone.getRemainingM(directedEdge));
    if (this.addLabel(label, goal) && isDeparture) {
      this.departureLabels.push(label);
    }
  }

  /** The label's cost becomes infinite if the move is forbidden. */
  private driveSpan(label: Label, fromM: number, toM: number, remainingM: number): void {
    const { costModel } = this;
    const { directedEdge } = label;
    if (toM > fromM) {
      const flags = costModel.getSpanFlags(directedEdge, fromM, toM);
      label.accessPhase = getNextAccessPhase(
        label.accessPhase,
        (flags & RuleFlag.LocalAccess) !== 0,
      );
    }
    label.cost +=
      label.accessPhase === AccessPhase.Forbidden
        ? Infinity
        : costModel.getSpanCost(directedEdge, fromM, toM, label.distanceM, remainingM);
    label.distanceM += toM - fromM;
  }

  /** The label is at the head of its edge. Returns whether it is kept. */
  private addLabel(label: Label, goal: Goal): boolean {
    label.goal = goal;
    const isKept = this.store.addIfCheapest(label);
    if (isKept) {
      this.enqueueLastLabel(label, this.estimateCostFrom(label, goal));
    }
    return isKept;
  }

  /** Zero where the metric would overstate the cost: near the origin and on local-access roads. */
  private estimateCostFrom({ parent, directedEdge, distanceM }: Label, goal: Goal): number {
    return distanceM < this.exhaustiveM || parent?.accessPhase === AccessPhase.Leaving
      ? 0
      : estimateRemainingCost(goal, directedEdge, this.graph.headNode[directedEdge]);
  }

  private enqueueLastLabel({ cost }: Label, remainingCost: number): void {
    if (cost + remainingCost < this.maxCost) {
      this.queue.push(this.labels.length - 1, cost + this.costModel.weightPotential(remainingCost));
    }
  }
}
