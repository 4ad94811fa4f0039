import type { CheckedVehicle, PermitCondition } from '@spanwise/core';
import type { RoadGraph } from '../../roads/index.ts';
import type { StructureIndex } from '../binding/structureIndex.ts';
import type { NetworkCoverage } from '../networks/coverage.ts';
import type { NetworkLimitSpan } from '../networks/matchFeature.ts';
import type { SpanIndex } from '../spans.ts';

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
