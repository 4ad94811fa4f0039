/** Gathers what lies along a path from the source records. It never reads the search's flags. */
import { allowsLocalAccess, type LimitRule, type RoadSpan } from '@spanwise/core';
import {
  FORWARD,
  getDirection,
  getEdge,
  getNextTurnState,
  getTurnBanMask,
  toEdgeOffsetM,
  TURN_BANNED,
  type EdgePosition,
  type PathLeg,
  type RoadPath,
} from '../../roads/index.ts';
import { getNetworkGaps } from '../networks/coverage.ts';
import { getCachedRoadLabel } from '../roadNames.ts';
import {
  createLimitTerms,
  getLimitIntervals,
  type LimitInterval,
  type LimitTerms,
} from '../rules/edgeLimits.ts';
import { getStructureIntervals, type StructureInterval } from '../rules/edgeStructures.ts';
import type { TripContext } from '../rules/tripContext.ts';
import {
  areTouching,
  getMidpointM,
  isRangeEntered,
  type EdgeSpan,
  type Interval,
  type SpanIndex,
} from '../spans.ts';
import { getMapRecordIndex, RecordKind } from './mapRecordIndex.ts';

/** Pieces of one structure this close together along the route are one pass. */
const SAME_PASS_TOLERANCE_M = 100;
const CONTIGUITY_TOLERANCE_M = 0.01;
const SPAN_RECORD_KINDS = RecordKind.Limit | RecordKind.Structure;

/** `position` is on the first edge of the limit. */
export interface PathLimit extends LimitInterval {
  position: EdgePosition;
}

/** Offsets are along the route. Pieces on consecutive edges are already merged. */
export interface PathRecords {
  distanceM: number;
  viaOffsetM: number | null;
  structures: StructureInterval[];
  limits: PathLimit[];
  networkGaps: RoadSpan[];
  ferrySpans: RoadSpan[];
  networkMask: number;
}

function extendInterval(interval: Interval, other: Interval): void {
  interval.startM = Math.min(interval.startM, other.startM);
  interval.endM = Math.max(interval.endM, other.endM);
}

function areSameTerms(first: LimitTerms, second: LimitTerms): boolean {
  return (
    first.rule === second.rule &&
    first.value === second.value &&
    first.exemptsLocalAccess === second.exemptsLocalAccess &&
    first.unknown?.type === second.unknown?.type
  );
}

function appendRoadSpan(spans: RoadSpan[], name: string | null, { startM, endM }: Interval): void {
  const previous = spans.at(-1);
  if (previous?.name === name && startM <= previous.endM + CONTIGUITY_TOLERANCE_M) {
    previous.endM = endM;
  } else if (endM > startM) {
    spans.push({ name, startM, endM });
  }
}

function hasSpans(indexes: readonly SpanIndex<EdgeSpan>[], edge: number): boolean {
  for (let entry = 0; entry < indexes.length; entry++) {
    if (indexes[entry].getSpans(edge).length > 0) {
      return true;
    }
  }
  return false;
}

class PathWalker {
  readonly records: PathRecords = {
    distanceM: 0,
    viaOffsetM: null,
    structures: [],
    limits: [],
    networkGaps: [],
    ferrySpans: [],
    networkMask: 0,
  };
  private readonly mapRecordKinds: Uint8Array;
  private readonly spanIndexes: SpanIndex<EdgeSpan>[];
  private readonly turnBanMask: number;
  private turnState = 0;
  /** The current step: the driven part of a directed edge. */
  private directedEdge = -1;
  private fromM = NaN;
  private toM = NaN;
  /** The passes before this index ended too far back to be extended. */
  private firstRecentPass = 0;

  constructor(private readonly context: TripContext) {
    this.mapRecordKinds = getMapRecordIndex(context.graph);
    this.spanIndexes = [...context.structureIndexes, ...context.limitIndexes];
    this.turnBanMask = getTurnBanMask(context.graph, context.vehicle);
  }

  walkLeg({ edges, startM, endM }: PathLeg): void {
    if (edges[0] !== this.directedEdge) {
      this.turnState = edges[0];
    }
    for (let index = 0; index < edges.length; index = this.skipPlainEdges(edges, index + 1)) {
      const edge = getEdge(edges[index]);
      this.directedEdge = edges[index];
      this.fromM = index === 0 ? startM : 0;
      this.toM = index === edges.length - 1 ? endM : this.context.graph.lengthM[edge];
      const recordKinds = this.getRecordKinds(this.directedEdge);
      if (index > 0) {
        this.addTurn(recordKinds);
      }
      this.addRecords(recordKinds);
      this.addNetworkSpans(edge);
      this.records.distanceM += this.toM - this.fromM;
    }
  }

  /** The kinds of record that a directed edge may have, from the map, the fleet or a network. */
  private getRecordKinds(directedEdge: number): number {
    const spanKinds = hasSpans(this.spanIndexes, getEdge(directedEdge)) ? SPAN_RECORD_KINDS : 0;
    return this.mapRecordKinds[directedEdge] | spanKinds;
  }

  /** Passes the whole edges that are on the network and have no records. Returns the next index. */
  private skipPlainEdges(edges: readonly number[], firstIndex: number): number {
    const { lengthM } = this.context.graph;
    const { offNetworkM, networkMask } = this.context.coverage;
    const { records } = this;
    let index = firstIndex;
    for (; index < edges.length - 1; index++) {
      const edge = getEdge(edges[index]);
      const isOnNetwork = offNetworkM[edge] === 0 && lengthM[edge] > CONTIGUITY_TOLERANCE_M;
      if (!isOnNetwork || this.getRecordKinds(edges[index]) !== 0) {
        break;
      }
      this.turnState = edges[index];
      records.distanceM += lengthM[edge];
      records.networkMask |= networkMask[edge];
    }
    return index;
  }

  private addRecords(recordKinds: number): void {
    const { context, directedEdge } = this;
    const edge = getEdge(directedEdge);
    if (recordKinds & RecordKind.OneWay && this.toM > this.fromM) {
      this.addBanAtEntry('one_way');
    }
    if (recordKinds & RecordKind.Limit) {
      getLimitIntervals(context, directedEdge).forEach(limit => this.addLimit(limit));
    }
    if (recordKinds & RecordKind.Structure) {
      getStructureIntervals(context, edge).forEach(structure => this.addStructure(structure));
    }
    if (recordKinds & RecordKind.Ferry) {
      const name = getCachedRoadLabel(context.graph, edge);
      appendRoadSpan(this.records.ferrySpans, name, this.getStepInterval());
    }
  }

  private getStepInterval(): Interval {
    const { distanceM } = this.records;
    return { startM: distanceM, endM: distanceM + this.toM - this.fromM };
  }

  /** The driven part of a range of the edge, along the route; null when it is not entered. */
  private toRouteInterval(edgeStartM: number, edgeEndM: number): Interval | null {
    const { context, directedEdge, fromM, toM } = this;
    const isForward = getDirection(directedEdge) === FORWARD;
    const startM = toEdgeOffsetM(context.graph, directedEdge, isForward ? edgeStartM : edgeEndM);
    const endM = toEdgeOffsetM(context.graph, directedEdge, isForward ? edgeEndM : edgeStartM);
    if (!isRangeEntered(startM, endM, fromM, toM)) {
      return null;
    }
    const tailOffsetM = this.records.distanceM - fromM;
    return {
      startM: tailOffsetM + Math.max(fromM, startM),
      endM: tailOffsetM + Math.min(toM, endM),
    };
  }

  /** With no transition onto it, a directed edge is its own state. */
  private addTurn(recordKinds: number): void {
    this.turnState =
      recordKinds & RecordKind.Turn
        ? getNextTurnState(this.context.graph, this.turnState, this.directedEdge, this.turnBanMask)
        : this.directedEdge;
    if (this.turnState === TURN_BANNED) {
      this.addBanAtEntry('turn_ban');
      this.turnState = this.directedEdge;
    }
  }

  private addBanAtEntry(rule: LimitRule): void {
    const { distanceM, limits } = this.records;
    const offsetM = toEdgeOffsetM(this.context.graph, this.directedEdge, this.fromM);
    const position = { edge: getEdge(this.directedEdge), offsetM };
    limits.push({ startM: distanceM, endM: distanceM, terms: createLimitTerms(rule), position });
  }

  private addLimit(limit: LimitInterval): void {
    const entered = this.toRouteInterval(limit.startM, limit.endM);
    if (!entered) {
      return;
    }
    const { limits } = this.records;
    const { terms } = limit;
    // A private gate stands for the road that it is on.
    const interval = allowsLocalAccess(terms) ? this.getStepInterval() : entered;
    const previous = limits.findLast(
      other =>
        areTouching(other, interval, CONTIGUITY_TOLERANCE_M) && areSameTerms(other.terms, terms),
    );
    if (previous) {
      extendInterval(previous, interval);
    } else {
      const position = { edge: getEdge(this.directedEdge), offsetM: getMidpointM(limit) };
      limits.push({ startM: interval.startM, endM: interval.endM, terms, position });
    }
  }

  private findRecentPass(facts: StructureInterval['facts']): StructureInterval | null {
    const { structures: passes, distanceM } = this.records;
    while (
      this.firstRecentPass < passes.length &&
      passes[this.firstRecentPass].endM + SAME_PASS_TOLERANCE_M < distanceM
    ) {
      this.firstRecentPass++;
    }
    for (let index = passes.length - 1; index >= this.firstRecentPass; index--) {
      if (passes[index].facts === facts) {
        return passes[index];
      }
    }
    return null;
  }

  private addStructure({ startM, endM, facts, mapStructureIndex }: StructureInterval): void {
    const interval = this.toRouteInterval(startM, endM);
    if (!interval) {
      return;
    }
    const previous = this.findRecentPass(facts);
    if (previous && areTouching(previous, interval, SAME_PASS_TOLERANCE_M)) {
      extendInterval(previous, interval);
    } else {
      const pass = { startM: interval.startM, endM: interval.endM, facts, mapStructureIndex };
      this.records.structures.push(pass);
    }
  }

  private addNetworkSpans(edge: number): void {
    const { graph, coverage } = this.context;
    let onNetworkM = this.toM - this.fromM;
    const gaps = getNetworkGaps(graph, coverage, edge);
    for (let index = 0; index < gaps.length; index++) {
      const isForward = getDirection(this.directedEdge) === FORWARD;
      const { startM, endM } = gaps[isForward ? index : gaps.length - 1 - index];
      const gap = this.toRouteInterval(startM, endM);
      if (gap) {
        appendRoadSpan(this.records.networkGaps, getCachedRoadLabel(graph, edge), gap);
        onNetworkM -= gap.endM - gap.startM;
      }
    }
    if (onNetworkM > CONTIGUITY_TOLERANCE_M) {
      this.records.networkMask |= coverage.networkMask[edge];
    }
  }
}

export function walkPath(context: TripContext, path: RoadPath): PathRecords {
  const walker = new PathWalker(context);
  for (const [index, leg] of path.entries()) {
    if (index === 1) {
      walker.records.viaOffsetM = walker.records.distanceM;
    }
    walker.walkLeg(leg);
  }
  return walker.records;
}
