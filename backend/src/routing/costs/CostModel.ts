import { CLOSED_FLAGS, RuleFlag } from '../../restrictions/index.ts';
import {
  BACKWARD,
  FORWARD,
  getEdge,
  getNextTurnState,
  toDirectedEdge,
  type RoadGraph,
} from '../../roads/index.ts';
import type { DrivingProfile } from './drivingProfile.ts';
import { getProfileValues, type EdgeValues } from './edgeCosts.ts';
import { getEdgeShapes, ShapeFlag } from './edgeShapes.ts';
import { containsHairpin, getHairpinOffsets, type HairpinOffsets } from './hairpins.ts';
import { FEWEST_CLOSURES, countsNetwork, type Objective } from './objectives.ts';
import type { RoadRules } from './roadRules.ts';
import { getTurnCost } from './turnCosts.ts';

/** A detour of up to ten minutes is a fair way round one unknown clearance, limit or rating. */
const UNKNOWN_PENALTY = 600;
/** Local access is allowed off the network, but an approved road that is nearly as good is better. */
const ACCESS_OFF_NETWORK_FACTOR = 1.4;
/** Far below the cost of any driving, so that it only ranks ways that are otherwise free. */
const SHORTEST_ACCESS_COST_PER_M = 1e-4;

/** The vehicle and permit as a search sees them. */
export interface SearchTerms {
  profile: DrivingProfile;
  turnBanMask: number;
  rules: RoadRules;
}

/** The cost of each move for one vehicle, permit and objective. Infinity forbids the move. */
export class CostModel {
  readonly graph: RoadGraph;
  /** By directed edge. */
  readonly shapes: Int32Array;
  readonly terms: SearchTerms;
  readonly objective: Objective;
  /** The length at each end of a trip that does not count toward the network share. */
  readonly allowanceM: number;
  /** Closed directed edges that stay impassable when the objective has a finite `closureCost`. */
  readonly impassableEdges = new Set<number>();
  /** Starts as the objective's. */
  potentialWeight: number;
  private readonly countsNetwork: boolean;
  private readonly baseCosts: EdgeValues;
  private readonly flags: Uint8Array;
  private readonly offNetworkM: Float32Array;
  private readonly hairpins: HairpinOffsets | null;

  constructor(graph: RoadGraph, terms: SearchTerms, objective: Objective) {
    this.graph = graph;
    this.shapes = getEdgeShapes(graph);
    this.terms = terms;
    this.objective = objective;
    this.allowanceM = objective.allowanceM;
    this.countsNetwork = countsNetwork(objective);
    this.potentialWeight = objective.potentialWeight;
    this.baseCosts = getProfileValues(graph, terms.profile).baseCosts;
    this.flags = terms.rules.flags;
    this.offNetworkM = terms.rules.offNetworkM;
    this.hairpins = terms.profile.isLong ? getHairpinOffsets(graph) : null;
  }

  /** The `RuleFlag` bits between two offsets along a directed edge. */
  getSpanFlags(directedEdge: number, fromM: number, toM: number): number {
    return toM - fromM < this.graph.lengthM[getEdge(directedEdge)]
      ? this.terms.rules.getSpanFlags(directedEdge, fromM, toM)
      : this.flags[directedEdge];
  }

  /** `drivenM` is the trip's length before the span, and `remainingM` its length after it. */
  getSpanCost(
    directedEdge: number,
    fromM: number,
    toM: number,
    drivenM: number,
    remainingM: number,
  ): number {
    const flags = this.getSpanFlags(directedEdge, fromM, toM);
    const closureCost = flags & CLOSED_FLAGS ? this.getClosureCost(directedEdge, flags) : 0;
    const baseCost = this.baseCosts.getValue(directedEdge);
    if (
      baseCost + closureCost === Infinity ||
      (this.hairpins !== null &&
        containsHairpin(this.graph, this.hairpins, directedEdge, fromM, toM))
    ) {
      return Infinity;
    }
    const lengthM = this.graph.lengthM[getEdge(directedEdge)];
    const drivingCost = toM - fromM < lengthM ? (baseCost * (toM - fromM)) / lengthM : baseCost;
    const cost = closureCost + drivingCost + (flags & RuleFlag.Unknown ? UNKNOWN_PENALTY : 0);
    if (!this.countsNetwork) {
      return cost;
    }
    const countedFromM = fromM + Math.max(0, this.allowanceM - drivenM);
    const countedToM = toM - Math.max(0, this.allowanceM - remainingM);
    if (countedFromM >= countedToM && this.objective.hasShortestAccess) {
      return closureCost + SHORTEST_ACCESS_COST_PER_M * (toM - fromM);
    }
    const offNetworkM = this.getOffNetworkM(directedEdge, fromM, toM);
    if (offNetworkM === 0) {
      return cost;
    }
    const countedM = this.getOffNetworkM(directedEdge, countedFromM, countedToM);
    return cost + this.getOffNetworkCost(baseCost / lengthM, countedM, offNetworkM - countedM);
  }

  /** True for the great majority, which have no flag and no hairpin. */
  isPlainEdge(directedEdge: number): boolean {
    return this.flags[directedEdge] === 0 && !this.hairpins?.hasHairpin[getEdge(directedEdge)];
  }

  /** A quicker `getSpanCost` for the whole of a plain edge, all inside an allowance or all outside. */
  getPlainCost(directedEdge: number, isInAllowance: boolean): number {
    const baseCost = this.baseCosts.getValue(directedEdge);
    if (!this.countsNetwork || baseCost === Infinity) {
      return baseCost;
    }
    const lengthM = this.graph.lengthM[getEdge(directedEdge)];
    if (isInAllowance && this.objective.hasShortestAccess) {
      return SHORTEST_ACCESS_COST_PER_M * lengthM;
    }
    const offNetworkM = this.offNetworkM[getEdge(directedEdge)];
    const countedM = isInAllowance ? 0 : offNetworkM;
    return offNetworkM > 0
      ? baseCost + this.getOffNetworkCost(baseCost / lengthM, countedM, offNetworkM - countedM)
      : baseCost;
  }

  getTurnCost(
    fromShape: number,
    toShape: number,
    recentTurnDeg: number,
    isInAllowance: boolean,
  ): number {
    const cost = getTurnCost(this.terms.profile, fromShape, toShape, recentTurnDeg);
    const isFree = isInAllowance && this.objective.hasShortestAccess;
    return isFree && cost < Infinity ? 0 : cost;
  }

  /** The turn state after turning onto `to`, or `TURN_BANNED`. */
  getNextTurnState(turnState: number, to: number, toShape: number): number {
    return toShape & ShapeFlag.InTurnBan
      ? getNextTurnState(this.graph, turnState, to, this.terms.turnBanMask)
      : to;
  }

  /** Closures are not weighted, or the first one that a search passed would look like the best. */
  weightPotential(cost: number): number {
    const { closureCost } = this.objective;
    // `getClosureCost` returns multiples of half of `closureCost`.
    const drivingCost = this.objective === FEWEST_CLOSURES ? cost % (closureCost / 2) : cost;
    return cost + (this.potentialWeight - 1) * drivingCost;
  }

  /** Trades the cost of the route for the time of the search. An exact objective stays exact. */
  raisePotentialWeight(minWeight: number): void {
    if (this.potentialWeight > 1) {
      this.potentialWeight = Math.max(this.potentialWeight, minWeight);
    }
  }

  /** The cost of a whole edge in the middle of a trip, where local-access roads are closed. */
  getThroughCost(directedEdge: number): number {
    const lengthM = this.graph.lengthM[getEdge(directedEdge)];
    return this.flags[directedEdge] & RuleFlag.LocalAccess
      ? Infinity
      : this.getSpanCost(directedEdge, 0, lengthM, Infinity, Infinity);
  }

  /** `getThroughCost` of every directed edge. */
  writeThroughCosts(edgeCosts: Float32Array): void {
    this.writePlainCosts(edgeCosts);
    this.writeFlaggedCosts(edgeCosts);
    for (const edge of this.hairpins?.offsetsByEdge.keys() ?? []) {
      for (const directedEdge of [toDirectedEdge(edge, FORWARD), toDirectedEdge(edge, BACKWARD)]) {
        edgeCosts[directedEdge] = this.getThroughCost(directedEdge);
      }
    }
  }

  private writePlainCosts(edgeCosts: Float32Array): void {
    for (let directedEdge = 0; directedEdge < edgeCosts.length; directedEdge++) {
      edgeCosts[directedEdge] = this.getPlainCost(directedEdge, false);
    }
  }

  private writeFlaggedCosts(edgeCosts: Float32Array): void {
    const { flags } = this;
    for (let directedEdge = 0; directedEdge < flags.length; directedEdge++) {
      if (flags[directedEdge] !== 0) {
        edgeCosts[directedEdge] = this.getThroughCost(directedEdge);
      }
    }
  }

  private getOffNetworkM(directedEdge: number, fromM: number, toM: number): number {
    const lengthM = this.graph.lengthM[getEdge(directedEdge)];
    const edgeOffNetworkM = this.offNetworkM[getEdge(directedEdge)];
    if (edgeOffNetworkM === 0 || fromM >= toM) {
      return 0;
    }
    const isPartOfMixedEdge = edgeOffNetworkM < lengthM && toM - fromM < lengthM;
    return isPartOfMixedEdge
      ? this.terms.rules.getOffNetworkM(directedEdge, fromM, toM)
      : Math.min(edgeOffNetworkM, toM - fromM);
  }

  /** `countedM` counts toward the network share, and `accessM` is inside an allowance. */
  private getOffNetworkCost(baseCostPerM: number, countedM: number, accessM: number): number {
    const { offNetworkFactor, offNetworkCostPerM } = this.objective;
    const countedCost = countedM * ((offNetworkFactor - 1) * baseCostPerM + offNetworkCostPerM);
    return countedCost + accessM * (ACCESS_OFF_NETWORK_FACTOR - 1) * baseCostPerM;
  }

  /** A structure counts for less than a ban or barrier, because a permit can often open it. */
  private getClosureCost(directedEdge: number, flags: number): number {
    if (this.impassableEdges.has(directedEdge)) {
      return Infinity;
    }
    return this.objective.closureCost * (flags & RuleFlag.ClosedByStructure ? 1 : 1.5);
  }
}
