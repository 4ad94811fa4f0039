import { MAP_STRUCTURE_ID_PREFIX, type RouteStructure, type StructureFields } from '@spanwise/core';
import { BACKWARD, FORWARD, getString, toDirectedEdge, type RoadGraph } from '../../roads/index.ts';
import { deduplicateSites, type Site, type Vicinity } from './sites.ts';

export type BindableStructure = StructureFields & Partial<Pick<RouteStructure, 'id' | 'source'>>;

export interface Search {
  graph: RoadGraph;
  structure: BindableStructure;
  vicinity: Vicinity;
  /** Whether the structure's name mentions the road of an edge. */
  mentionsRoad: (edge: number) => boolean;
}

/** Two sites are equally near when their distances differ by no more than this. */
export const EQUAL_DISTANCE_TOLERANCE_M = 5;
/** A point this near to a center line is evidence that outweighs the structure's name. */
const ON_ROAD_TOLERANCE_M = 2;
/** A point this near to a center line was selected on the map rather than surveyed. */
const SELECTED_TOLERANCE_M = 0.2;
/** Graph coordinates are rounded to about a meter. */
const ROUNDING_TOLERANCE_M = 1;

export function getEndNodes(graph: RoadGraph, edge: number): [number, number] {
  return [
    graph.headNode[toDirectedEdge(edge, BACKWARD)],
    graph.headNode[toDirectedEdge(edge, FORWARD)],
  ];
}

/** Whether the site is only the junction at which its road leaves a nearer road. */
function isEndOfNearerRoad(graph: RoadGraph, site: Site, roads: readonly Site[]): boolean {
  const distanceToEndM = graph.lengthM[site.edge] - site.offsetM;
  if (Math.min(site.offsetM, distanceToEndM) > ROUNDING_TOLERANCE_M) {
    return false;
  }
  const [firstNode, lastNode] = getEndNodes(graph, site.edge);
  const node = site.offsetM < distanceToEndM ? firstNode : lastNode;
  return roads.some(
    road =>
      road.distanceM < site.distanceM - ROUNDING_TOLERANCE_M &&
      getEndNodes(graph, road.edge).includes(node),
  );
}

export function getDistinctRoads(graph: RoadGraph, roads: readonly Site[]): Site[] {
  return roads.filter(site => !isEndOfNearerRoad(graph, site, roads));
}

/** Selecting a road in the app moves the point onto it and sets `appliesTo`. */
export function isSelectedByManager(structure: BindableStructure, site: Site): boolean {
  return structure.appliesTo !== null && site.distanceM <= SELECTED_TOLERANCE_M;
}

export function getNearestSites(sites: readonly Site[]): Site[] {
  return sites.filter(site => site.distanceM <= sites[0].distanceM + EQUAL_DISTANCE_TOLERANCE_M);
}

function isAdoptedSite(graph: RoadGraph, structure: BindableStructure, site: Site): boolean {
  return (
    site.structureIndex !== null &&
    structure.id?.startsWith(MAP_STRUCTURE_ID_PREFIX) === true &&
    structure.id === getString(graph.strings, graph.structures.idStringId[site.structureIndex])
  );
}

/** Chooses among `candidates`, which are ordered by distance. */
export function selectSites(
  { graph, structure, mentionsRoad }: Search,
  candidates: readonly Site[],
): Site[] {
  if (candidates.length <= 1) {
    return [...candidates];
  }
  const selected = candidates.filter(site => isSelectedByManager(structure, site));
  const eligible = selected.length > 0 ? selected : candidates;
  const adopted = eligible.find(site => isAdoptedSite(graph, structure, site));
  if (adopted) {
    return [adopted];
  }
  const named = eligible.filter(site => mentionsRoad(site.edge));
  if (named.length === 0) {
    return deduplicateSites(getNearestSites(eligible));
  }
  const underPoint = eligible.filter(site => site.distanceM <= ON_ROAD_TOLERANCE_M);
  const isNameInDoubt = !underPoint.includes(named[0]);
  return deduplicateSites([...getNearestSites(named), ...(isNameInDoubt ? underPoint : [])]);
}
