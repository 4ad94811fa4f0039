/** Gathers what lies along a path from the source records. It never reads the search's flags. */
import { allowsLocalAccess, type LimitRule, type RoadSpan } from '@spanwise/core';
import {
  EdgeFlag,
  FORWARD,
  getDirection,
  getEdge,
  getNextTurnState,
  getTurnBanMask,
  hasEdgeFlag,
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
import { areTouching, getMidpointM, isEntered, toEdgeInterval, type Interval } from '../spans.ts';

/** Pieces of one structure this close together along the route are one pass. */
const SAME_PASS_TOLERANCE_M = 100;
const CONTIGUITY_TOLERANCE_M = 0.01;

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

/** The driven part of a directed edge. */
interface Step {
  directedEdge: number;
  fromM: number;
  toM: number;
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
  private readonly lastPassByFacts = new Map<object, StructureInterval>();
  private readonly turnBanMask: number;
  private turnState = 0;
  private previousEdge: number | null = null;

  constructor(private readonly context: TripContext) {
    this.turnBanMask = getTurnBanMask(context.graph, context.vehicle);
  }

  walkLeg({ edges, startM, endM }: PathLeg): void {
    const { graph } = this.context;
    if (edges[0] !== this.previousEdge) {
      this.turnState = edges[0];
    }
    for (let index = 0; index < edges.length; index++) {
      const directedEdge = edges[index];
      const step = {
        directedEdge,
        fromM: index === 0 ? startM : 0,
        toM: index === edges.length - 1 ? endM : graph.lengthM[getEdge(directedEdge)],
      };
      if (index > 0) {
        this.addTurn(step);
      }
      if (!graph.isDirectionOpen[directedEdge] && step.toM > step.fromM) {
        this.addBanAtEntry(step, 'one_way');
      }
      this.addLimits(step);
      this.addStructures(step);
      this.addNetworkSpans(step);
      this.records.distanceM += step.toM - step.fromM;
    }
    this.previousEdge = edges[edges.length - 1];
  }

  private getStepInterval({ fromM, toM }: Step): Interval {
    return { startM: this.records.distanceM, endM: this.records.distanceM + toM - fromM };
  }

  /** The driven part of an interval of the edge, along the route; null when it is not entered. */
  private toRouteInterval({ directedEdge, fromM, toM }: Step, interval: Interval): Interval | null {
    const directed = toEdgeInterval(this.context.graph, directedEdge, interval);
    if (!isEntered(directed, { startM: fromM, endM: toM })) {
      return null;
    }
    const tailOffsetM = this.records.distanceM - fromM;
    return {
      startM: tailOffsetM + Math.max(fromM, directed.startM),
      endM: tailOffsetM + Math.min(toM, directed.endM),
    };
  }

  private addTurn(step: Step): void {
    const { graph } = this.context;
    this.turnState = getNextTurnState(graph, this.turnState, step.directedEdge, this.turnBanMask);
    if (this.turnState === TURN_BANNED) {
      this.addBanAtEntry(step, 'turn_ban');
      this.turnState = step.directedEdge;
    }
  }

  private addBanAtEntry({ directedEdge, fromM }: Step, rule: LimitRule): void {
    const { distanceM, limits } = this.records;
    const offsetM = toEdgeOffsetM(this.context.graph, directedEdge, fromM);
    const position = { edge: getEdge(directedEdge), offsetM };
    limits.push({ startM: distanceM, endM: distanceM, terms: createLimitTerms(rule), position });
  }

  private addLimits(step: Step): void {
    const { limits } = this.records;
    for (const limit of getLimitIntervals(this.context, step.directedEdge)) {
      const entered = this.toRouteInterval(step, limit);
      if (!entered) {
        continue;
      }
      const { terms } = limit;
      // A private gate stands for the road that it is on.
      const interval = allowsLocalAccess(terms) ? this.getStepInterval(step) : entered;
      const previous = limits.findLast(
        other =>
          areTouching(other, interval, CONTIGUITY_TOLERANCE_M) && areSameTerms(other.terms, terms),
      );
      if (previous) {
        extendInterval(previous, interval);
      } else {
        const position = { edge: getEdge(step.directedEdge), offsetM: getMidpointM(limit) };
        limits.push({ startM: interval.startM, endM: interval.endM, terms, position });
      }
    }
  }

  private addStructures(step: Step): void {
    for (const structure of getStructureIntervals(this.context, getEdge(step.directedEdge))) {
      const interval = this.toRouteInterval(step, structure);
      if (!interval) {
        continue;
      }
      const { facts, mapStructureIndex } = structure;
      const previous = this.lastPassByFacts.get(facts);
      if (previous && areTouching(previous, interval, SAME_PASS_TOLERANCE_M)) {
        extendInterval(previous, interval);
      } else {
        const pass = { startM: interval.startM, endM: interval.endM, facts, mapStructureIndex };
        this.records.structures.push(pass);
        this.lastPassByFacts.set(facts, pass);
      }
    }
  }

  private addNetworkSpans(step: Step): void {
    const { graph, coverage } = this.context;
    const edge = getEdge(step.directedEdge);
    if (hasEdgeFlag(graph, edge, EdgeFlag.Ferry)) {
      const name = getCachedRoadLabel(graph, edge);
      appendRoadSpan(this.records.ferrySpans, name, this.getStepInterval(step));
    }
    let onNetworkM = step.toM - step.fromM;
    const gaps = getNetworkGaps(graph, coverage, edge);
    const isForward = getDirection(step.directedEdge) === FORWARD;
    for (let index = 0; index < gaps.length; index++) {
      const gap = this.toRouteInterval(step, gaps[isForward ? index : gaps.length - 1 - index]);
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
