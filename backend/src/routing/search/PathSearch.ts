import { RuleFlag } from '../../restrictions/index.ts';
import {
  getEdge,
  getNextTurnState,
  getNodeDegree,
  reverseDirectedEdge,
  TURN_BANNED,
  type RoadGraph,
} from '../../roads/index.ts';
import type { CostModel } from '../costs/CostModel.ts';
import { ACCESS_PHASE_COUNT, AccessPhase, getNextAccessPhase } from './accessPhase.ts';
import { estimateRemainingCost, type Goal } from './goal.ts';
import type { LabelQueue } from './LabelQueue.ts';
import { LabelStatus, NO_LABEL, NO_POSITION, type LabelStore } from './LabelStore.ts';
import { getRecentTurnDeg } from './recentTurn.ts';
import { ANY_EDGE, type SearchBuffers } from './SearchBuffers.ts';
import type { StopPosition } from './stops.ts';

/** A long vehicle's labels compete only if their recent turns round to the same multiple of this. */
const TURN_BUCKET_DEG = 30;

export type SearchOutcome = { label: number } | 'no_route' | 'label_limit';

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
  private readonly queue: LabelQueue;
  private readonly graph: RoadGraph;
  private readonly costModel: CostModel;
  private readonly goals: readonly Goal[];
  private readonly labels: LabelStore;
  private readonly forcedSuccessors: Int32Array;

  constructor(
    costModel: CostModel,
    goals: readonly Goal[],
    { labels, queue, forcedSuccessors }: SearchBuffers,
  ) {
    this.graph = costModel.graph;
    this.costModel = costModel;
    this.goals = goals;
    this.labels = labels;
    this.forcedSuccessors = forcedSuccessors;
    this.queue = queue;
    queue.clear();
    labels.startSearch();
  }

  /** `drivenM` is the length of the trip before these positions. */
  addOrigins(positions: readonly StopPosition[], drivenM: number): void {
    const { labels } = this;
    positions.forEach(({ directedEdge, offsetM, snapCost }, positionIndex) => {
      const label = labels.append(NO_LABEL, directedEdge, directedEdge);
      labels.positionIndex[label] = positionIndex;
      labels.goalIndex[label] = 0;
      labels.accessPhase[label] = AccessPhase.Leaving;
      labels.cost[label] = snapCost;
      labels.distanceM[label] = drivenM;
      this.driveEdge(label, directedEdge, directedEdge, offsetM, 0);
    });
  }

  /** Continues from a label of an earlier search that had not yet reached its first goal. */
  addEarlierLabel(label: number): void {
    this.enqueue(label, this.estimateCostFrom(label));
  }

  run(maxCost: number, maxLabelCount: number): SearchOutcome {
    const { labels, queue } = this;
    const maxKey = maxCost * this.costModel.potentialWeight;
    const endLabelCount = labels.count + maxLabelCount;
    while (labels.count < endLabelCount) {
      const key = queue.getLeastKey();
      const label = queue.pop();
      if (label === undefined || key > maxKey) {
        return 'no_route';
      }
      if (labels.goalIndex[label] === this.goals.length) {
        return { label };
      }
      if (labels.positionIndex[label] !== NO_POSITION) {
        this.leaveGoal(label);
      } else if (labels.status[label] !== LabelStatus.Replaced) {
        if (!this.reopensLabels && key > labels.cost[label]) {
          labels.status[label] = LabelStatus.Final;
        }
        this.leaveJunction(label);
      }
    }
    return 'label_limit';
  }

  private leaveGoal(label: number): void {
    const { labels } = this;
    const goal = this.goals[labels.goalIndex[label] - 1];
    const { directedEdge, offsetM } = goal.positions[labels.positionIndex[label]];
    this.driveEdge(label, directedEdge, labels.turnState[label], offsetM, 0);
    if (goal.allowsTurnBack) {
      const reverse = reverseDirectedEdge(directedEdge);
      this.driveEdge(label, reverse, reverse, this.graph.lengthM[getEdge(reverse)] - offsetM, 0);
    }
  }

  private leaveJunction(label: number): void {
    const { graph, labels, costModel } = this;
    const from = labels.directedEdge[label];
    const node = graph.headNode[from];
    const recentTurnDeg = getRecentTurnDeg(graph, labels, label);
    const remainingM = this.goals[labels.goalIndex[label]].zone.getRemainingM(from);
    const forcedEdge = this.forcedSuccessors[from];
    const endDistanceM = Math.min(labels.distanceM[label], remainingM);
    for (let slot = graph.firstOutgoing[node]; slot < graph.firstOutgoing[node + 1]; slot++) {
      const to = graph.outgoing[slot];
      const isAllowed =
        forcedEdge === ANY_EDGE
          ? to !== reverseDirectedEdge(from) && graph.isDirectionOpen[to] === 1
          : to === forcedEdge;
      if (!isAllowed) {
        continue;
      }
      const turnState = getNextTurnState(
        graph,
        labels.turnState[label],
        to,
        costModel.terms.turnBanMask,
      );
      if (turnState !== TURN_BANNED) {
        this.driveEdge(
          label,
          to,
          turnState,
          0,
          costModel.getTurnCost(from, to, recentTurnDeg, endDistanceM),
        );
      }
    }
  }

  /** Extends `parent` from `fromM` to each goal position on the edge, and to the edge's head. */
  private driveEdge(
    parent: number,
    directedEdge: number,
    turnState: number,
    fromM: number,
    turnCost: number,
  ): void {
    const { labels } = this;
    const { positions, zone } = this.goals[labels.goalIndex[parent]];
    for (let index = 0; index < positions.length; index++) {
      const position = positions[index];
      if (position.directedEdge === directedEdge && position.offsetM >= fromM) {
        const label = labels.append(parent, directedEdge, turnState);
        this.driveSpan(label, fromM, position.offsetM, position.onwardM, turnCost);
        this.reachGoal(label, index);
      }
    }
    if (getNodeDegree(this.graph, this.graph.headNode[directedEdge]) === 1) {
      return;
    }
    const label = labels.append(parent, directedEdge, turnState);
    const lengthM = this.graph.lengthM[getEdge(directedEdge)];
    this.driveSpan(label, fromM, lengthM, zone.getRemainingM(directedEdge), turnCost);
    if (labels.keepLastIfCheapest(this.getVariant(label))) {
      this.enqueue(label, this.estimateCostFrom(label));
    }
  }

  /** Completes a new label. Its cost is infinite if the move is forbidden. */
  private driveSpan(
    label: number,
    fromM: number,
    toM: number,
    remainingM: number,
    turnCost: number,
  ): void {
    const { labels, costModel } = this;
    const parent = labels.parent[label];
    const directedEdge = labels.directedEdge[label];
    const isLocalAccess =
      (costModel.getSpanFlags(directedEdge, fromM, toM) & RuleFlag.LocalAccess) !== 0;
    const phase =
      toM > fromM
        ? getNextAccessPhase(labels.accessPhase[parent], isLocalAccess)
        : labels.accessPhase[parent];
    const spanCost =
      phase === AccessPhase.Forbidden
        ? Infinity
        : costModel.getSpanCost(directedEdge, fromM, toM, labels.distanceM[parent], remainingM);
    labels.goalIndex[label] = labels.goalIndex[parent];
    labels.accessPhase[label] = phase;
    labels.cost[label] = labels.cost[parent] + turnCost + spanCost;
    labels.distanceM[label] = labels.distanceM[parent] + toM - fromM;
  }

  private reachGoal(label: number, positionIndex: number): void {
    const { labels } = this;
    const goal = this.goals[labels.goalIndex[label]++];
    const { snapCost, onwardCost } = goal.positions[positionIndex];
    labels.positionIndex[label] = positionIndex;
    labels.cost[label] += snapCost;
    if (goal.isStop) {
      labels.accessPhase[label] = AccessPhase.Leaving;
    }
    this.enqueue(label, onwardCost);
  }

  private getVariant(label: number): number {
    const { labels } = this;
    const turnBucket = this.costModel.terms.profile.isLong
      ? Math.round(getRecentTurnDeg(this.graph, labels, label) / TURN_BUCKET_DEG)
      : 0;
    return (
      (turnBucket * this.goals.length + labels.goalIndex[label]) * ACCESS_PHASE_COUNT +
      labels.accessPhase[label]
    );
  }

  /**
   * Zero where the metric would overstate the cost, which is inside the first allowance and on
   * local-access roads, and after a forced move, which leaves nothing to choose.
   */
  private estimateCostFrom(label: number): number {
    const { labels } = this;
    if (
      labels.distanceM[label] < this.costModel.allowanceM ||
      labels.accessPhase[labels.parent[label]] === AccessPhase.Leaving ||
      this.forcedSuccessors[labels.directedEdge[labels.parent[label]]] !== ANY_EDGE
    ) {
      return 0;
    }
    const directedEdge = labels.directedEdge[label];
    return estimateRemainingCost(
      this.goals[labels.goalIndex[label]],
      directedEdge,
      this.graph.headNode[directedEdge],
    );
  }

  private enqueue(label: number, remainingCost: number): void {
    const cost = this.labels.cost[label];
    if (cost + remainingCost < Infinity) {
      this.queue.push(label, cost + this.costModel.weightPotential(remainingCost));
    }
  }
}
