/** Structures known from the road data. A road bridge over a road is a bridge and an underpass. */
import type { LatLon, MapStructure, StructureKind } from '@spanwise/core';
import { COORDINATE_SCALE, type RoadGraph } from './roadGraph.ts';
import { getString } from './strings.ts';

export const ROAD_STRUCTURE_TYPES = [
  'bridge',
  'tunnel',
  'underpass',
  'ford',
  'level_crossing',
] as const;
export type RoadStructureType = (typeof ROAD_STRUCTURE_TYPES)[number];

const KIND_BY_TYPE: Record<RoadStructureType, StructureKind> = {
  bridge: 'bridge',
  tunnel: 'tunnel',
  underpass: 'overpass',
  ford: 'crossing',
  level_crossing: 'crossing',
};

export interface RoadStructure extends LatLon {
  /** Made of the region and OpenStreetMap ids, so a later extract gives the same id. */
  id: string;
  name: string;
  type: RoadStructureType;
  kind: StructureKind;
  /** `under` for an underpass, whose spans are on the road beneath. */
  level: 'on' | 'under';
}

/** The part of an edge that is on, in or under a structure. */
export interface StructureSpan {
  structureIndex: number;
  edge: number;
  startM: number;
  endM: number;
}

export interface StructureTable {
  count: number;
  /** By structure index. Structures are sorted by id. */
  idStringId: Uint32Array;
  nameStringId: Uint32Array;
  /** Index into `ROAD_STRUCTURE_TYPES`. */
  type: Uint8Array;
  latE5: Int32Array;
  lonE5: Int32Array;
  /** By structure index, plus one. */
  firstSpan: Int32Array;
  /** By span. */
  spanStructure: Uint32Array;
  spanEdge: Uint32Array;
  spanStartM: Float32Array;
  spanEndM: Float32Array;
  /** By edge, plus one: the range of the edge's entries in `edgeSpans`. */
  firstEdgeSpan: Int32Array;
  edgeSpans: Int32Array;
}

export function getRoadStructure(graph: RoadGraph, structureIndex: number): RoadStructure {
  const { structures, strings } = graph;
  const type = ROAD_STRUCTURE_TYPES[structures.type[structureIndex]];
  return {
    id: getString(strings, structures.idStringId[structureIndex]),
    name: getString(strings, structures.nameStringId[structureIndex]),
    type,
    kind: KIND_BY_TYPE[type],
    level: type === 'underpass' ? 'under' : 'on',
    lat: structures.latE5[structureIndex] / COORDINATE_SCALE,
    lon: structures.lonE5[structureIndex] / COORDINATE_SCALE,
  };
}

/** The index of the structure with this id, or null. */
export function findStructureIndex({ structures, strings }: RoadGraph, id: string): number | null {
  let low = 0;
  let high = structures.count - 1;
  while (low <= high) {
    const middle = (low + high) >>> 1;
    const middleId = getString(strings, structures.idStringId[middle]);
    if (middleId === id) {
      return middle;
    }
    if (middleId < id) {
      low = middle + 1;
    } else {
      high = middle - 1;
    }
  }
  return null;
}

function getSpan({ structures }: RoadGraph, spanIndex: number): StructureSpan {
  return {
    structureIndex: structures.spanStructure[spanIndex],
    edge: structures.spanEdge[spanIndex],
    startM: structures.spanStartM[spanIndex],
    endM: structures.spanEndM[spanIndex],
  };
}

export function getStructureSpans(graph: RoadGraph, structureIndex: number): StructureSpan[] {
  const { firstSpan } = graph.structures;
  const spans: StructureSpan[] = [];
  for (let index = firstSpan[structureIndex]; index < firstSpan[structureIndex + 1]; index++) {
    spans.push(getSpan(graph, index));
  }
  return spans;
}

export function getEdgeStructureSpans(graph: RoadGraph, edge: number): StructureSpan[] {
  const { firstEdgeSpan, edgeSpans } = graph.structures;
  const spans: StructureSpan[] = [];
  for (let entry = firstEdgeSpan[edge]; entry < firstEdgeSpan[edge + 1]; entry++) {
    spans.push(getSpan(graph, edgeSpans[entry]));
  }
  return spans;
}

/** The API's form of a structure. The map's own limits stay on the edges and are not copied. */
export function toMapStructure(graph: RoadGraph, structureIndex: number): MapStructure {
  const { id, name, kind, level, lat, lon } = getRoadStructure(graph, structureIndex);
  return {
    id,
    region: graph.region,
    name,
    kind,
    lat,
    lon,
    maxHeightM: null,
    maxMassT: null,
    riskLevel: 'none',
    restricted: false,
    externalId: null,
    appliesTo: level,
  };
}
