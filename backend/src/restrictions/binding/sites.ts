import { getDistanceM, getTurnAngleDeg, type LatLon } from '@spanwise/core';
import {
  EdgeFlag,
  findEdgesNear,
  getBearingOnEdge,
  getEdgeStructureSpans,
  getGradeSeparationsAbove,
  getPointOnEdge,
  getStructureSpans,
  hasEdgeFlag,
  ROAD_STRUCTURE_TYPES,
  type EdgePosition,
  type EdgeProjection,
  type RoadGraph,
  type RoadStructureType,
} from '../../roads/index.ts';
import { areTouching, type EdgeSpan } from '../spans.ts';

const MAX_PARALLEL_ANGLE_DEG = 35;

/** A position on a road that a structure may be bound to. */
export interface Site extends EdgeProjection {
  /** The map structure at this position, or null on plain road. */
  structureIndex: number | null;
}

function createSite(
  graph: RoadGraph,
  { edge, offsetM }: EdgePosition,
  origin: LatLon,
  structureIndex: number | null,
): Site {
  const point = getPointOnEdge(graph, edge, offsetM);
  const distanceM = getDistanceM(origin, point);
  const bearingDeg = getBearingOnEdge(graph, edge, offsetM);
  return { edge, offsetM, distanceM, point, bearingDeg, structureIndex };
}

export function getStructureType(graph: RoadGraph, structureIndex: number): RoadStructureType {
  return ROAD_STRUCTURE_TYPES[graph.structures.type[structureIndex]];
}

/** The roads around a point. */
export interface Vicinity {
  point: LatLon;
  radiusM: number;
  /** The nearest position of each edge, nearest first. */
  roads: Site[];
}

function isRoad(graph: RoadGraph, edge: number): boolean {
  return !hasEdgeFlag(graph, edge, EdgeFlag.Ferry);
}

export function getVicinity(
  graph: RoadGraph,
  { lat, lon }: LatLon,
  radiusM: number,
  isIncluded = isRoad,
): Vicinity {
  const center = { lat, lon };
  const roads = findEdgesNear(graph, center, radiusM, edge => isIncluded(graph, edge)).map(
    ({ edge, offsetM, distanceM, point, bearingDeg }): Site => {
      return { edge, offsetM, distanceM, point, bearingDeg, structureIndex: null };
    },
  );
  return { point: center, radiusM, roads };
}

/** The nearest position of each span of a map structure of `types`, nearest first. */
export function findStructureSites(
  graph: RoadGraph,
  { point, radiusM, roads }: Vicinity,
  types: readonly RoadStructureType[],
): Site[] {
  const sites: Site[] = [];
  for (const road of roads) {
    for (const { structureIndex, edge, startM, endM } of getEdgeStructureSpans(graph, road.edge)) {
      if (types.includes(getStructureType(graph, structureIndex))) {
        const offsetM = Math.min(endM, Math.max(startM, road.offsetM));
        sites.push(createSite(graph, { edge, offsetM }, point, structureIndex));
      }
    }
  }
  return sites.filter(site => site.distanceM <= radiusM).sort((a, b) => a.distanceM - b.distanceM);
}

/** The whole map structure, in however many pieces it is drawn, or one point of plain road. */
export function getSiteSpans(graph: RoadGraph, site: Site): EdgeSpan[] {
  return site.structureIndex === null
    ? [{ edge: site.edge, startM: site.offsetM, endM: site.offsetM }]
    : getStructureSpans(graph, site.structureIndex);
}

function containsOffset(span: EdgeSpan, offsetM: number): boolean {
  return areTouching(span, { startM: offsetM, endM: offsetM });
}

function findDeckIndex(graph: RoadGraph, { edge, offsetM }: EdgePosition): number | null {
  const deck = getEdgeStructureSpans(graph, edge).find(
    span =>
      getStructureType(graph, span.structureIndex) === 'bridge' && containsOffset(span, offsetM),
  );
  return deck?.structureIndex ?? null;
}

/** The roads that pass over an underpass or tunnel, within `radiusM` of the site. */
export function findSitesAbove(graph: RoadGraph, site: Site, radiusM: number): Site[] {
  const sites: Site[] = [];
  for (const span of getSiteSpans(graph, site)) {
    for (const { lower, upper } of getGradeSeparationsAbove(graph, span.edge)) {
      if (upper && containsOffset(span, lower.offsetM)) {
        sites.push(createSite(graph, upper, site.point, findDeckIndex(graph, upper)));
      }
    }
  }
  return sites.filter(above => above.distanceM <= radiusM);
}

export function areParallel(first: Site, second: Site): boolean {
  const angleDeg = Math.abs(getTurnAngleDeg(first.bearingDeg, second.bearingDeg));
  return Math.min(angleDeg, 180 - angleDeg) <= MAX_PARALLEL_ANGLE_DEG;
}

export function isSameSite(first: Site, second: Site): boolean {
  return first.structureIndex === null
    ? second.structureIndex === null && first.edge === second.edge
    : first.structureIndex === second.structureIndex;
}

export function deduplicateSites(sites: readonly Site[]): Site[] {
  return sites.filter((site, index) => sites.findIndex(other => isSameSite(site, other)) === index);
}
