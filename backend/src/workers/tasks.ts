import type { BoundingBox, MapStructure, Network, OverlayCollection, Region } from '@spanwise/core';
import type { RegionVersion } from '../db/regionVersions.ts';
import {
  findMapStructuresByName,
  findMapStructuresInBox,
  getMapIntervals,
  isLineUnmatched,
} from '../restrictions/index.ts';
import { getUnrestrictedRules } from '../routing/index.ts';
import { setGraphTables, type GraphTables } from './graphTables.ts';
import { calculateRoutes, checkRoute, traceCorridor } from './planningTasks.ts';
import type { CacheKeys } from './protocol.ts';
import { prepareStructureImport } from './structureImportTask.ts';
import type { WorkerCache } from './workerCache.ts';

interface OverlayInput {
  keys: CacheKeys;
  region: Region;
  networks: Network[];
  box: BoundingBox;
  zoom: number;
}

interface MapStructureInput {
  version: RegionVersion;
  filter: { query: string } | { box: BoundingBox };
}

async function getOverlays(
  cache: WorkerCache,
  { keys, region, ...view }: OverlayInput,
): Promise<OverlayCollection> {
  const { catalog } = await cache.loadFleet(keys, region);
  return catalog.getOverlays({ fleetId: keys.fleetId, ...view });
}

function findMapStructures(
  cache: WorkerCache,
  { version, filter }: MapStructureInput,
): MapStructure[] {
  const { graph } = cache.getRegionCache(version);
  return 'box' in filter
    ? findMapStructuresInBox(graph, filter.box)
    : findMapStructuresByName(graph, filter.query);
}

function isSegmentUnmatched(
  cache: WorkerCache,
  { version, polyline }: { version: RegionVersion; polyline: string },
): boolean {
  return isLineUnmatched(cache.getRegionCache(version).graph, polyline);
}

async function preloadRegion(cache: WorkerCache, region: Region): Promise<void> {
  const { graph } = await cache.preloadRegion(region);
  // These depend on the graph alone, but are objects that threads cannot share.
  getMapIntervals(graph);
  getUnrestrictedRules(graph);
}

function storeGraphTables(
  cache: WorkerCache,
  { version, tables }: { version: RegionVersion; tables: GraphTables },
): void {
  setGraphTables(cache.getRegionCache(version).graph, tables);
}

function releaseReplacedGraph(cache: WorkerCache, version: RegionVersion): Promise<void> {
  return cache.releaseReplacedGraph(version);
}

export const TASKS = {
  calculateRoutes,
  checkRoute,
  traceCorridor,
  getOverlays,
  findMapStructures,
  isSegmentUnmatched,
  prepareStructureImport,
  preloadRegion,
  storeGraphTables,
  releaseReplacedGraph,
};
