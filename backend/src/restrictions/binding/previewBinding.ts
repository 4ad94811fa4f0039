import { encodePolyline, type BindingPreview } from '@spanwise/core';
import {
  getRoadLabel,
  ROAD_STRUCTURE_TYPES,
  sliceEdge,
  type RoadGraph,
} from '../../roads/index.ts';
import { getBoundLevels } from './bindStructure.ts';
import { BINDING_RADIUS_M, FALLBACK_RADIUS_M, locateStructure } from './locateStructure.ts';
import { getDistinctRoads, type BindableStructure } from './selectSites.ts';
import {
  deduplicateSites,
  findStructureSites,
  getStructureType,
  getVicinity,
  isSameSite,
  type Site,
} from './sites.ts';

/** The length of road drawn on each side of a site. */
const PREVIEW_EXTENT_M = 40;
const MAX_ALTERNATIVE_COUNT = 8;

type PreviewRoad = BindingPreview['roads'][number];

function toPreviewRoad(
  graph: RoadGraph,
  { edge, offsetM, point }: Site,
  state: Pick<PreviewRoad, 'level' | 'isBound'>,
): PreviewRoad {
  const startM = Math.max(0, offsetM - PREVIEW_EXTENT_M);
  const endM = Math.min(graph.lengthM[edge], offsetM + PREVIEW_EXTENT_M);
  const polyline = encodePolyline(sliceEdge(graph, edge, startM, endM));
  return { name: getRoadLabel(graph, edge), ...state, polyline, point };
}

/** Map structures, and roads that have none, nearest first. */
function findSelectableSites(graph: RoadGraph, structure: BindableStructure, radiusM: number) {
  const vicinity = getVicinity(graph, structure, radiusM);
  const structures = findStructureSites(graph, vicinity, ROAD_STRUCTURE_TYPES);
  const plainRoads = getDistinctRoads(graph, vicinity.roads).filter(
    road => !structures.some(site => site.edge === road.edge),
  );
  return deduplicateSites([...structures, ...plainRoads]).sort((a, b) => a.distanceM - b.distanceM);
}

function getSiteLevel(graph: RoadGraph, structure: BindableStructure, site: Site) {
  const isBeneath =
    site.structureIndex === null
      ? structure.kind === 'overpass'
      : getStructureType(graph, site.structureIndex) === 'underpass';
  return isBeneath ? 'under' : 'on';
}

/** The bound roads first, then the others that a manager could select instead. */
export function previewBinding(graph: RoadGraph, structure: BindableStructure): BindingPreview {
  const location = locateStructure(graph, structure);
  const levels = getBoundLevels(graph, structure, location).filter(
    level => !level.needsPermitTerms,
  );
  const boundRoads = levels.flatMap(({ sites, facts }) =>
    sites.map(site => toPreviewRoad(graph, site, { level: facts.level, isBound: true })),
  );
  const boundSites = levels.flatMap(level => level.sites);
  const radiusM = location.unbound ? FALLBACK_RADIUS_M : BINDING_RADIUS_M;
  const otherRoads = findSelectableSites(graph, structure, radiusM)
    .filter(site => !boundSites.some(bound => isSameSite(bound, site)))
    .slice(0, MAX_ALTERNATIVE_COUNT)
    .map(site =>
      toPreviewRoad(graph, site, { level: getSiteLevel(graph, structure, site), isBound: false }),
    );
  return { unbound: location.unbound, roads: [...boundRoads, ...otherRoads] };
}
