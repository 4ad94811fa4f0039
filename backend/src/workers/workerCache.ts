/**
 * Gives a task its data as of one database snapshot. When every cache matches the request's keys,
 * that is the snapshot in which the keys were read, and no query runs. Otherwise the caches are
 * all brought up to one new snapshot.
 */
import { isDeepStrictEqual } from 'node:util';
import type { Fleet, Permit, Region, Structure, Vehicle } from '@spanwise/core';
import { LRUCache } from 'lru-cache';
import { collectGarbage } from '../collectGarbage.ts';
import { createDatabase, readSnapshot, type Database, type Queryable } from '../db/connection.ts';
import { selectFleet } from '../db/fleetChanges.ts';
import { selectLargeFleets } from '../db/largeFleets.ts';
import { findRecord, selectRecords } from '../db/recordStore.ts';
import {
  requireRegionVersion,
  selectRegionVersions,
  type RegionVersion,
} from '../db/regionVersions.ts';
import type { CacheKeys, GraphAttachment, WorkerSettings } from './protocol.ts';
import { RegionCache } from './regionCache.ts';

const MAX_CACHED_TRIP_RECORDS = 500;
const MAX_CACHED_STRUCTURE_IDS = 500_000;
const MAX_PRELOADED_FLEETS = 3;

export interface TripIds {
  vehicleId: string;
  permitId: string;
}

interface TripRecords {
  revision: number;
  fleet: Fleet;
  vehicle: Vehicle;
  permit: Permit;
}

export interface TripData extends TripRecords {
  regionCache: RegionCache;
}

export interface MissingTripRecord {
  missingRecord: 'vehicle' | 'permit';
}

/** The pool answers this by sending the task again, with the graph attached. */
export class MissingGraphError extends Error {
  constructor(readonly version: RegionVersion) {
    super(`The worker does not have graph ${version.graphFileName}`);
  }
}

export class WorkerCache {
  private readonly database: Database;
  private readonly regions = new Map<Region, RegionCache>();
  private readonly tripRecords = new LRUCache<string, TripRecords>({
    max: MAX_CACHED_TRIP_RECORDS,
    maxSize: MAX_CACHED_STRUCTURE_IDS,
    sizeCalculation: ({ permit }) =>
      1 + permit.excludedStructureIds.length + permit.conditions.length,
  });

  constructor(private readonly settings: WorkerSettings) {
    this.database = createDatabase(settings.databaseUrl, { max: 1, idleTimeoutMillis: 0 });
  }

  async addGraph(attachment: GraphAttachment): Promise<void> {
    const { region } = attachment.version;
    await this.releaseReplacedGraph(attachment.version);
    if (!this.regions.has(region)) {
      this.regions.set(region, new RegionCache(attachment, this.settings.metricCacheBytes));
    }
  }

  /** Frees the graph and the caches of `region`, unless they are for `graphFileName`. */
  async releaseReplacedGraph({ region, graphFileName }: RegionVersion): Promise<void> {
    const heldFileName = this.regions.get(region)?.version.graphFileName;
    if (heldFileName && heldFileName !== graphFileName) {
      this.regions.delete(region);
      await collectGarbage();
    }
  }

  getRegionCache(version: RegionVersion): RegionCache {
    const regionCache = this.regions.get(version.region);
    if (regionCache?.version.graphFileName !== version.graphFileName) {
      throw new MissingGraphError(version);
    }
    return regionCache;
  }

  /** Returns the region's cache, holding the fleets that would take longest to load in a request. */
  preloadRegion(region: Region): Promise<RegionCache> {
    return readSnapshot(this.database, async snapshot => {
      const regionCache = await this.updateRegion(snapshot, region);
      for (const fleet of await selectLargeFleets(snapshot, region, MAX_PRELOADED_FLEETS)) {
        await regionCache.updateFleet(snapshot, fleet.id, fleet.revision);
      }
      return regionCache;
    });
  }

  /** Returns the region's cache, holding the fleet's structures and segments. */
  async loadFleet(keys: CacheKeys, region: Region): Promise<RegionCache> {
    return (
      this.findCurrentRegion(keys, region) ??
      readSnapshot(this.database, async snapshot => {
        const { revision } = await selectFleet(snapshot, keys.fleetId);
        const regionCache = await this.updateRegion(snapshot, region);
        await regionCache.updateFleet(snapshot, keys.fleetId, revision);
        return regionCache;
      })
    );
  }

  /** Reads the committed records, without a cache. */
  loadStructures(fleetId: string): Promise<Structure[]> {
    return selectRecords(this.database, 'structures', fleetId);
  }

  async loadTrip(keys: CacheKeys, ids: TripIds): Promise<TripData | MissingTripRecord> {
    const { fleetId } = keys;
    const tripKey = `${fleetId} ${ids.vehicleId} ${ids.permitId}`;
    const cached = this.tripRecords.get(tripKey);
    const currentRegion = cached && this.findCurrentRegion(keys, cached.permit.region);
    if (currentRegion && cached.revision === keys.fleetRevision) {
      return { ...cached, regionCache: currentRegion };
    }

    return readSnapshot(this.database, async snapshot => {
      const vehicle = await findRecord(snapshot, 'vehicles', fleetId, ids.vehicleId);
      const permit = await findRecord(snapshot, 'permits', fleetId, ids.permitId);
      if (!vehicle || !permit) {
        return { missingRecord: vehicle ? 'permit' : 'vehicle' };
      }
      const records = { ...(await selectFleet(snapshot, fleetId)), vehicle, permit };
      const regionCache = await this.updateRegion(snapshot, permit.region);
      await regionCache.updateFleet(snapshot, fleetId, records.revision);
      this.tripRecords.set(tripKey, records);
      return { ...records, regionCache };
    });
  }

  private findCurrentRegion(keys: CacheKeys, region: Region): RegionCache | undefined {
    const regionCache = this.regions.get(region);
    const isCurrent =
      regionCache?.catalog.getFleetRevision(keys.fleetId) === keys.fleetRevision &&
      keys.regionVersions.some(version => isDeepStrictEqual(version, regionCache.version));
    return isCurrent ? regionCache : undefined;
  }

  private async updateRegion(snapshot: Queryable, region: Region): Promise<RegionCache> {
    const version = requireRegionVersion(await selectRegionVersions(snapshot), region);
    const regionCache = this.getRegionCache(version);
    await regionCache.updateNetworkSources(snapshot, version);
    return regionCache;
  }
}
