import type { ClosedStructure, LatLon, Network } from '@spanwise/core';
import {
  BACKWARD,
  findStructureIndex,
  FORWARD,
  getEdge,
  getStructureSpans,
  toDirectedEdge,
  type RoadPath,
} from '../roads/index.ts';
import { findClosedStructures } from './facts/closedStructures.ts';
import { collectFacts, type PathFacts } from './facts/collectFacts.ts';
import { getNetworkGaps } from './networks/coverage.ts';
import { getDrivenFlags, type KeyedFlags } from './rules/ruleFlags.ts';
import type { TripContext } from './rules/tripContext.ts';
import { toEdgeInterval } from './spans.ts';

/**
 * Where one vehicle may drive under one permit. It reads the catalog's live records, so it is valid
 * only until the catalog's next update. Offsets run along the directed edge, as in a `PathLeg`.
 */
export class TripRules {
  /** `RuleFlag` bits by directed edge. One-ways and turn bans are in the graph instead. */
  readonly flags: Uint8Array;
  /** Equal for equal `flags`. */
  readonly flagsKey: string;
  /** By edge. Zero on ferries. */
  readonly offNetworkM: Float32Array;
  /** Equal for equal `offNetworkM`. */
  readonly networkKey: string;
  /** Whether the counted networks approve any road. */
  readonly hasNetworkData: boolean;

  constructor(
    private readonly context: TripContext,
    { flags, key }: KeyedFlags,
    /** The networks that count: on the permit and enabled in the request. */
    readonly networks: Network[],
    /** Networks whose operator sources do not count until the permit names one. */
    readonly networksNeedingSource: Network[],
  ) {
    this.flags = flags;
    this.flagsKey = key;
    this.offNetworkM = context.coverage.offNetworkM;
    this.networkKey = context.coverage.key;
    this.hasNetworkData = context.coverage.approvesRoads;
  }

  getSpanFlags(directedEdge: number, fromM: number, toM: number): number {
    const driven = toEdgeInterval(this.context.graph, directedEdge, { startM: fromM, endM: toM });
    return getDrivenFlags(this.context, directedEdge, driven);
  }

  getOffNetworkM(directedEdge: number, fromM: number, toM: number): number {
    const { graph, coverage } = this.context;
    const { startM, endM } = toEdgeInterval(graph, directedEdge, { startM: fromM, endM: toM });
    let offNetworkM = 0;
    for (const gap of getNetworkGaps(graph, coverage, getEdge(directedEdge))) {
      offNetworkM += Math.max(0, Math.min(endM, gap.endM) - Math.max(startM, gap.startM));
    }
    return offNetworkM;
  }

  collectFacts(path: RoadPath): PathFacts {
    return collectFacts(this.context, path);
  }

  /** Directed edges. Empty for a structure that stands for a bare limit. */
  getStructureEdges(structureId: string): number[] {
    const { graph, structureIndexes } = this.context;
    const mapIndex = findStructureIndex(graph, structureId);
    const spans = [
      ...structureIndexes.flatMap(index => index.getStructureSpans(structureId)),
      ...(mapIndex === null ? [] : getStructureSpans(graph, mapIndex)),
    ];
    return [...new Set(spans.map(span => span.edge))].flatMap(edge => [
      toDirectedEdge(edge, FORWARD),
      toDirectedEdge(edge, BACKWARD),
    ]);
  }

  findClosedStructures(line: readonly LatLon[]): ClosedStructure[] {
    return findClosedStructures(this.context, this.flags, line);
  }
}
