/** Decides which roads are on and under a structure. What binds each is left to the caller. */
import type { LatLon } from '@spanwise/core';
import {
  EdgeFlag,
  hasEdgeFlag,
  type RoadGraph,
  type RoadStructureType,
} from '../../roads/index.ts';
import { createMentionTest } from '../roadNames.ts';
import {
  EQUAL_DISTANCE_TOLERANCE_M,
  getDistinctRoads,
  getEndNodes,
  getNearestSites,
  isSelectedByManager,
  selectSites,
  type BindableStructure,
  type Search,
} from './selectSites.ts';
import {
  areParallel,
  findSitesAbove,
  findStructureSites,
  getSiteSpans,
  getVicinity,
  isSameSite,
  type Site,
  type Vicinity,
} from './sites.ts';

export const BINDING_RADIUS_M = 50;
export const FALLBACK_RADIUS_M = 150;
/** A railway or footbridge is the structure only if no road is this much nearer to the point. */
const NON_ROAD_DECK_TOLERANCE_M = 20;

const OVERHEAD_TYPES: readonly RoadStructureType[] = ['underpass', 'tunnel'];

export interface Levels {
  on: Site[];
  under: Site[];
}

function selectByType(search: Search, types: readonly RoadStructureType[]): Site[] {
  return selectSites(search, findStructureSites(search.graph, search.vicinity, types));
}

function selectRoads(search: Search): Site[] {
  return selectSites(search, getDistinctRoads(search.graph, search.vicinity.roads));
}

function findAllSitesAbove({ graph, vicinity }: Search, sites: readonly Site[]): Site[] {
  return sites.flatMap(site => findSitesAbove(graph, site, vicinity.radiusM));
}

function findSitesBeneath(graph: RoadGraph, vicinity: Vicinity, decks: readonly Site[]): Site[] {
  return findStructureSites(graph, vicinity, OVERHEAD_TYPES).filter(site =>
    findSitesAbove(graph, site, vicinity.radiusM).some(above =>
      decks.some(deck => isSameSite(deck, above)),
    ),
  );
}

function isJoinedToAny(graph: RoadGraph, road: Site, sites: readonly Site[]): boolean {
  const nodes = getEndNodes(graph, road.edge);
  return sites
    .flatMap(site => getSiteSpans(graph, site))
    .some(span => getEndNodes(graph, span.edge).some(node => nodes.includes(node)));
}

/**
 * The map structure that was found may be a neighbor of one that the map omits. A road that the
 * manager selected replaces it, and a road that only the name points to is bound as well.
 */
function applyRoadPreference(search: Search, levels: Levels, level: keyof Levels): Levels {
  const { graph, structure, vicinity, mentionsRoad } = search;
  const sites = [...levels.on, ...levels.under];
  if (sites.some(site => isSelectedByManager(structure, site))) {
    return levels;
  }
  const preferred = vicinity.roads
    .filter(road => isSelectedByManager(structure, road) || mentionsRoad(road.edge))
    .filter(road => !isJoinedToAny(graph, road, sites));
  const selected = preferred.filter(road => isSelectedByManager(structure, road));
  if (selected.length > 0) {
    return { on: [], under: [], [level]: selected };
  }
  if (preferred.length === 0 || sites.some(site => mentionsRoad(site.edge))) {
    return levels;
  }
  return { ...levels, [level]: [...levels[level], ...getNearestSites(preferred)] };
}

/** A long deck can pass over its road far from the recorded point. */
function findRoadsBeneathDecks({ graph, structure, vicinity }: Search, decks: Site[]): Site[] {
  const nearby = findSitesBeneath(graph, vicinity, decks);
  const needsRoadBeneath = structure.maxHeightM !== null && structure.appliesTo !== 'on';
  return nearby.length === 0 && needsRoadBeneath
    ? findSitesBeneath(graph, getVicinity(graph, structure, FALLBACK_RADIUS_M), decks)
    : nearby;
}

/** Underpasses at the point. They reveal a deck that carries no road, or is not drawn as one. */
function findUnderpassesAtPoint(search: Search, deckDistanceM: number): Site[] {
  if (search.structure.kind === 'culvert') {
    return [];
  }
  const maxDistanceM = Math.min(
    deckDistanceM + EQUAL_DISTANCE_TOLERANCE_M,
    search.structure.maxMassT === null
      ? Infinity
      : search.vicinity.roads[0].distanceM + NON_ROAD_DECK_TOLERANCE_M,
  );
  const bores = selectByType(search, ['tunnel']).filter(
    site => findAllSitesAbove(search, [site]).length > 0,
  );
  return [...selectByType(search, ['underpass']), ...bores].filter(
    site => site.distanceM <= maxDistanceM,
  );
}

function locateDeck(search: Search): Levels {
  const { maxHeightM, maxMassT, appliesTo } = search.structure;
  const decks = selectByType(search, ['bridge']);
  const deckDistanceM = decks.at(0)?.distanceM ?? Infinity;
  const underpasses = findUnderpassesAtPoint(search, deckDistanceM);
  const roadsAbove = findAllSitesAbove(search, underpasses);
  const isNonRoadDeck =
    appliesTo !== 'on' &&
    roadsAbove.length === 0 &&
    underpasses.some(site => site.distanceM < deckDistanceM - EQUAL_DISTANCE_TOLERANCE_M);
  const isClearanceRecord = maxHeightM !== null && maxMassT === null;
  if (isNonRoadDeck && (decks.length === 0 || isClearanceRecord)) {
    return { on: [], under: underpasses };
  }
  if (decks.length === 0) {
    const roads = selectRoads(search).filter(
      road => roadsAbove.length === 0 || !isJoinedToAny(search.graph, road, underpasses),
    );
    return { on: [...roadsAbove, ...roads], under: underpasses };
  }
  const under = [...underpasses, ...findRoadsBeneathDecks(search, decks)];
  return applyRoadPreference(search, { on: decks, under }, 'on');
}

/** Railways and paths are not in the graph, so parallel roads beneath one are taken to share it. */
function findParallelUnderpasses(search: Search, under: readonly Site[]): Site[] {
  const { graph, vicinity } = search;
  return findStructureSites(graph, vicinity, ['underpass']).filter(
    site =>
      under.some(other => areParallel(site, other)) &&
      under.every(other => other.edge !== site.edge) &&
      findAllSitesAbove(search, [site]).length === 0,
  );
}

/**
 * A road beside the bound one would otherwise be a way round, beneath the very same deck. A name
 * that mentions the bound road narrows this to its ramps.
 */
function findNeighborsBeneath(search: Search, { on, under }: Levels): Site[] {
  const { graph, structure, vicinity, mentionsRoad } = search;
  if (under.some(site => isSelectedByManager(structure, site))) {
    return [];
  }
  const neighbors =
    on.length > 0 ? findSitesBeneath(graph, vicinity, on) : findParallelUnderpasses(search, under);
  const isRamp = (site: Site) => hasEdgeFlag(graph, site.edge, EdgeFlag.Link);
  const isRoadNamed = under.some(site => mentionsRoad(site.edge)) && !under.some(isRamp);
  return isRoadNamed ? neighbors.filter(isRamp) : neighbors;
}

function locateUnderpass(search: Search): Levels {
  const under = selectByType(search, OVERHEAD_TYPES);
  const decks = selectByType(search, ['bridge']);
  if (under.length > 0) {
    const above = findAllSitesAbove(search, under);
    const neighbors = findNeighborsBeneath(search, { on: above, under });
    // A road bridge over a railway is called an overpass too, and the underpass may be a neighbor.
    const nearerDecks = decks.filter(deck => deck.distanceM < under[0].distanceM);
    const levels = { on: [...above, ...nearerDecks], under: [...under, ...neighbors] };
    return applyRoadPreference(search, levels, 'under');
  }
  const roads = selectRoads(search);
  const groundRoads = roads.filter(site => !hasEdgeFlag(search.graph, site.edge, EdgeFlag.Bridge));
  if (groundRoads.length === roads.length) {
    return { on: [], under: roads };
  }
  return { on: decks, under: [...groundRoads, ...findRoadsBeneathDecks(search, decks)] };
}

function locateTunnel(search: Search): Levels {
  const bores = selectByType(search, ['tunnel']);
  if (bores.length > 0) {
    const above = search.structure.appliesTo === 'both' ? findAllSitesAbove(search, bores) : [];
    return applyRoadPreference(search, { on: [...bores, ...above], under: [] }, 'on');
  }
  return { on: selectRoads(search), under: [] };
}

function locateCrossing(search: Search): Levels {
  const crossings = selectByType(search, ['level_crossing', 'ford']);
  return crossings.length > 0
    ? applyRoadPreference(search, { on: crossings, under: [] }, 'on')
    : { on: selectRoads(search), under: [] };
}

function locateByKind(search: Search): Levels {
  const { kind, appliesTo } = search.structure;
  if (appliesTo === 'under' || (kind === 'overpass' && appliesTo !== 'on')) {
    return locateUnderpass(search);
  }
  if (kind === 'tunnel') {
    return locateTunnel(search);
  }
  return kind === 'crossing' ? locateCrossing(search) : locateDeck(search);
}

/** Too far from any road to be sure: takes the nearest deck as well as the match for its kind. */
function locateByFallback({ graph, structure, mentionsRoad }: Search): Levels {
  const vicinity = getVicinity(graph, structure, FALLBACK_RADIUS_M);
  const search = { graph, structure, vicinity, mentionsRoad };
  if (search.vicinity.roads.length === 0) {
    return { on: [], under: [] };
  }
  const { on, under } = locateByKind(search);
  return { on: [...selectByType(search, ['bridge']), ...on], under };
}

export interface StructureLocation extends Levels {
  /** True when no road is within `BINDING_RADIUS_M`. */
  unbound: boolean;
}

export function locateStructure(graph: RoadGraph, structure: BindableStructure): StructureLocation {
  const vicinity = getVicinity(graph, structure, BINDING_RADIUS_M);
  const unbound = vicinity.roads.length === 0;
  const search = {
    graph,
    structure,
    vicinity,
    mentionsRoad: createMentionTest(graph, structure.name),
  };
  const { on, under } = unbound ? locateByFallback(search) : locateByKind(search);
  return { on, under, unbound };
}

export function isStructureUnbound(graph: RoadGraph, point: LatLon): boolean {
  return getVicinity(graph, point, BINDING_RADIUS_M).roads.length === 0;
}
