/** Limits are facts about the road. Whether a vehicle fits is decided in restrictions/. */
import { memoizeByObject } from '../../memoize.ts';
import type { RoadGraph } from './roadGraph.ts';
import { getString } from './strings.ts';
import type { VehicleCondition } from './vehicleConditions.ts';

export type MeasureRule =
  'height' | 'width' | 'length' | 'mass' | 'axle_load' | 'axle_group_load' | 'axle_count';

export type BanRule =
  'truck_ban' | 'no_access' | 'local_access_only' | 'dangerous_goods' | 'barrier' | 'ford';

export type LimitReading =
  /** `value` is in meters, tonnes or axles, rounded to a whole millimeter or kilogram. */
  | { reading: 'figure'; rule: MeasureRule; value: number }
  /** `dangerous_goods` concerns only such loads, and `ford` only low-clearance vehicles. */
  | { reading: 'ban'; rule: BanRule; value: null }
  /** The map has a limit here, but no usable value. */
  | { reading: 'unreadable'; rule: MeasureRule | BanRule; value: null }
  /** `default` or `unsigned`: clear up to the ordinary legal height, unknown above it. */
  | { reading: 'legal_height'; rule: 'height'; value: null }
  /** `below_default`: lower than the ordinary legal height, so closed to heavy vehicles. */
  | { reading: 'below_legal_height'; rule: 'height'; value: null };

export type RoadLimit = LimitReading & {
  /** The limit concerns only vehicles that meet all of these; see `meetsConditions`. */
  conditions: VehicleCondition[];
  /** Lifted for a trip that starts, ends or has its via point inside the limited area. */
  exemptsDestination: boolean;
};

/** A limit of a way spans its whole edge; a limit of a map node has `startM === endM`. */
export interface EdgeLimit {
  limit: RoadLimit;
  startM: number;
  endM: number;
  /** A limit on a junction is on each arriving directed edge, so that a route meets it once. */
  directionMask: number;
}

export interface LimitTable {
  /** By edge, plus one: the range of the edge's entries in the other arrays. */
  firstEntry: Uint32Array;
  /** The `RoadLimit` as JSON. Equal limits share one id, so a verdict can be cached by it. */
  limitStringId: Uint32Array;
  startM: Float32Array;
  endM: Float32Array;
  directionMask: Uint8Array;
}

const getDecodedLimits = memoizeByObject<LimitTable, Map<number, RoadLimit>>(() => new Map());

/** Returns the same object for the same `limitStringId`. */
export function getRoadLimit(graph: RoadGraph, limitStringId: number): RoadLimit {
  const limitsById = getDecodedLimits(graph.limits);
  let limit = limitsById.get(limitStringId);
  if (!limit) {
    limit = JSON.parse(getString(graph.strings, limitStringId)) as RoadLimit;
    limitsById.set(limitStringId, limit);
  }
  return limit;
}

export function getEdgeLimits(graph: RoadGraph, edge: number): EdgeLimit[] {
  const { firstEntry, limitStringId, startM, endM, directionMask } = graph.limits;
  const edgeLimits: EdgeLimit[] = [];
  for (let entry = firstEntry[edge]; entry < firstEntry[edge + 1]; entry++) {
    edgeLimits.push({
      limit: getRoadLimit(graph, limitStringId[entry]),
      startM: startM[entry],
      endM: endM[entry],
      directionMask: directionMask[entry],
    });
  }
  return edgeLimits;
}

export function hasEdgeLimits(graph: RoadGraph, edge: number): boolean {
  return graph.limits.firstEntry[edge] < graph.limits.firstEntry[edge + 1];
}
