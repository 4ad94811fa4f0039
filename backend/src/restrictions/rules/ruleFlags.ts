/** Reduces the limits and structures on each edge to the bits that a search reads. */
import {
  allowsLocalAccess,
  getStructureViolationRules,
  isLimitViolated,
  isUnknownRelevant,
  type StructureUnknown,
} from '@spanwise/core';
import {
  BACKWARD,
  FORWARD,
  getEdge,
  getRoadLimit,
  hasEdgeLimits,
  includesDirection,
  toDirectedEdge,
  type RoadGraph,
} from '../../roads/index.ts';
import { getStructureType } from '../binding/sites.ts';
import { hashArray } from '../hashArray.ts';
import { memoizeByObject } from '../../memoize.ts';
import { getNetworkGaps } from '../networks/coverage.ts';
import { getWholeEdgeSpan, isEntered, type Interval } from '../spans.ts';
import {
  createLimitTerms,
  getLimitIntervals,
  toLimitTerms,
  type LimitTerms,
} from './edgeLimits.ts';
import { getStructureIntervals, getStructureTerms } from './edgeStructures.ts';
import type { TripContext } from './tripContext.ts';
import { findStructureUnknown, isClearanceMeasured } from './unknowns.ts';

export const RuleFlag = {
  ClosedByStructure: 1 << 0,
  /** A limit or ban of the road data or of a network. */
  ClosedByLimit: 1 << 1,
  /** May begin or end a trip or serve its via point, but may not be driven through. */
  LocalAccess: 1 << 2,
  /** Open, but a clearance, limit, rating or gate that matters to this vehicle is not known. */
  Unknown: 1 << 3,
} as const;

export const CLOSED_FLAGS = RuleFlag.ClosedByStructure | RuleFlag.ClosedByLimit;

export interface KeyedFlags {
  flags: Uint8Array;
  key: string;
}

/** A ford has a cost of its own in the search. */
function getUnknownFlags({ vehicle, graph }: TripContext, unknown: StructureUnknown | null) {
  const isRelevant =
    unknown !== null &&
    unknown.type !== 'ford' &&
    isUnknownRelevant(unknown, vehicle, graph.region);
  return isRelevant ? RuleFlag.Unknown : 0;
}

function getLimitFlags(context: TripContext, terms: LimitTerms): number {
  if (terms.unknown) {
    return getUnknownFlags(context, terms.unknown);
  }
  if (!isLimitViolated(terms.rule, terms.value, context.vehicle)) {
    return 0;
  }
  return allowsLocalAccess(terms) ? RuleFlag.LocalAccess : RuleFlag.ClosedByLimit;
}

/** A local-access rule at a single point is a private gate, which the driver may find shut. */
function addGateFlag(flags: number, startM: number, endM: number): number {
  return flags & RuleFlag.LocalAccess && startM === endM ? flags | RuleFlag.Unknown : flags;
}

/** The flags of part of a directed edge. `driven` is measured from the first point of its edge. */
export function getDrivenFlags(context: TripContext, directedEdge: number, driven: Interval) {
  const { graph, vehicle, coverage } = context;
  const edge = getEdge(directedEdge);
  const limits = getLimitIntervals(context, directedEdge);
  const structures = getStructureIntervals(context, edge);
  const surroundings = { limits, structures, networkGaps: getNetworkGaps(graph, coverage, edge) };
  let flags = 0;
  for (const limit of limits) {
    if (isEntered(limit, driven) && !isClearanceMeasured(limit, structures)) {
      flags |= addGateFlag(getLimitFlags(context, limit.terms), limit.startM, limit.endM);
    }
  }
  for (const structure of structures) {
    if (isEntered(structure, driven)) {
      const terms = getStructureTerms(context, structure.facts.id);
      const isClosed = getStructureViolationRules(structure.facts, vehicle, terms).length > 0;
      flags |= isClosed ? RuleFlag.ClosedByStructure : 0;
      flags |= getUnknownFlags(context, findStructureUnknown(graph, structure, surroundings));
    }
  }
  return flags;
}

function addEdgeFlags(flags: Uint8Array, edge: number, addedFlags: number): void {
  flags[toDirectedEdge(edge, FORWARD)] |= addedFlags;
  flags[toDirectedEdge(edge, BACKWARD)] |= addedFlags;
}

/** By entry of the graph's limit table. Few edges have limits, so this spares a scan of them all. */
const getLimitedEdges = memoizeByObject(({ limits, edgeCount }: RoadGraph) => {
  const edges = new Uint32Array(limits.limitStringId.length);
  for (let edge = 0; edge < edgeCount; edge++) {
    for (let entry = limits.firstEntry[edge]; entry < limits.firstEntry[edge + 1]; entry++) {
      edges[entry] = edge;
    }
  }
  return edges;
});

/** A country has many limited edges but few distinct limits, so each is evaluated once. */
function addRoadLimitFlags(context: TripContext, flags: Uint8Array): void {
  const { graph, vehicle } = context;
  const { limitStringId, directionMask, startM, endM } = graph.limits;
  const flagsByLimit = new Map<number, number>();
  for (const stringId of new Set(limitStringId)) {
    const terms = toLimitTerms(getRoadLimit(graph, stringId), vehicle);
    flagsByLimit.set(stringId, terms ? getLimitFlags(context, terms) : 0);
  }
  getLimitedEdges(graph).forEach((edge, entry) => {
    const limitFlags = flagsByLimit.get(limitStringId[entry]) ?? 0;
    const entryFlags = addGateFlag(limitFlags, startM[entry], endM[entry]);
    for (let direction = FORWARD; direction <= BACKWARD; direction++) {
      if (includesDirection(directionMask[entry], direction)) {
        flags[toDirectedEdge(edge, direction)] |= entryFlags;
      }
    }
  });
}

function addEnclosedRoadFlags({ isEnclosed }: TripContext, flags: Uint8Array): void {
  for (let edge = isEnclosed.indexOf(1); edge !== -1; edge = isEnclosed.indexOf(1, edge + 1)) {
    addEdgeFlags(flags, edge, RuleFlag.LocalAccess);
  }
}

function addNetworkLimitFlags(context: TripContext, flags: Uint8Array): void {
  for (const index of context.limitIndexes) {
    for (const { edge, rule, value } of index.getAllSpans()) {
      addEdgeFlags(flags, edge, getLimitFlags(context, createLimitTerms(rule, value)));
    }
  }
}

/** The edges of the map structures that could have an unknown that matters to the vehicle. */
function findUncertainEdges(context: TripContext): number[] {
  const { graph, coverage } = context;
  const isOverHeight = getUnknownFlags(context, { type: 'unknown_clearance' }) !== 0;
  const isOverMass = getUnknownFlags(context, { type: 'unrated_bridge' }) !== 0;
  const edges: number[] = [];
  graph.structures.spanEdge.forEach((edge, spanIndex) => {
    const type = getStructureType(graph, graph.structures.spanStructure[spanIndex]);
    if (type === 'bridge' ? isOverMass && coverage.offNetworkM[edge] > 0 : isOverHeight) {
      edges.push(edge);
    }
  });
  return edges;
}

function setEdgeFlags(context: TripContext, flags: Uint8Array, edges: readonly number[]): void {
  const { graph } = context;
  // In ascending order, so that the graph's arrays are read sequentially.
  const sortedEdges = new Uint32Array(edges).sort();
  for (const edge of sortedEdges.filter((other, index) => other !== sortedEdges[index + 1])) {
    const span = getWholeEdgeSpan(graph, edge);
    const forward = toDirectedEdge(edge, FORWARD);
    const backward = toDirectedEdge(edge, BACKWARD);
    flags[forward] = getDrivenFlags(context, forward, span);
    // Only the road data's limits can differ by direction.
    flags[backward] = hasEdgeLimits(graph, edge)
      ? getDrivenFlags(context, backward, span)
      : flags[forward];
  }
}

/** Returns the `RuleFlag` bits of every directed edge, when driven from end to end. */
export function buildRuleFlags(context: TripContext): KeyedFlags {
  const flags = new Uint8Array(2 * context.graph.edgeCount);
  addRoadLimitFlags(context, flags);
  addEnclosedRoadFlags(context, flags);
  addNetworkLimitFlags(context, flags);
  const boundEdges = context.structureIndexes.map(index => [...index.getEdges()]);
  setEdgeFlags(
    context,
    flags,
    findUncertainEdges(context).concat(context.namedMapEdges, ...boundEdges),
  );
  return { flags, key: hashArray(flags) };
}

/** `previousFlags` must be of a context that differs only in the fleet's structures on `changedEdges`. */
export function updateRuleFlags(
  context: TripContext,
  previousFlags: Uint8Array,
  changedEdges: readonly number[],
): KeyedFlags {
  const flags = previousFlags.slice();
  setEdgeFlags(context, flags, context.namedMapEdges.concat(changedEdges));
  return { flags, key: hashArray(flags) };
}
