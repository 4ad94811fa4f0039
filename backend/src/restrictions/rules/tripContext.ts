import type { CheckedVehicle, PermitCondition } from '@spanwise/core';
import type { RoadGraph } from '../../roads/index.ts';
import type { StructureIndex } from '../binding/structureIndex.ts';
import type { NetworkCoverage } from '../networks/coverage.ts';
import type { NetworkLimitSpan } from '../networks/matchFeature.ts';
import type { SpanIndex } from '../spans.ts';

const BYTES_PER_STRUCTURE_ID = 100;
const BYTES_PER_MAP_EDGE = 250;

/** The records that concern one vehicle under one permit. */
export interface TripContext {
  graph: RoadGraph;
  vehicle: CheckedVehicle;
  excludedIds: ReadonlySet<string>;
  conditionsById: ReadonlyMap<string, PermitCondition>;
  /** The fleet's structures, and the map structures that the permit names. */
  structureIndexes: StructureIndex[];
  /** Of the map structures that the permit names. Its terms hold there after a fleet moves its copy. */
  namedMapEdges: number[];
  /** Bans of the counted networks; heights and dangerous-goods bans of every network. */
  limitIndexes: SpanIndex<NetworkLimitSpan>[];
  coverage: NetworkCoverage;
  /** By edge: 1 where only a local-access edge leads to it. */
  isEnclosed: Uint8Array;
}

/** Counts what grows with the permit. The rest of a context is shared. */
export function estimateContextBytes(context: TripContext): number {
  const idCount = context.excludedIds.size + context.conditionsById.size;
  return BYTES_PER_STRUCTURE_ID * idCount + BYTES_PER_MAP_EDGE * context.namedMapEdges.length;
}
