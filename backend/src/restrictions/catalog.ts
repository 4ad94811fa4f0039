import { isDeepStrictEqual } from 'node:util';
import type {
  BoundingBox,
  CheckedVehicle,
  Network,
  OverlayCollection,
  Permit,
} from '@spanwise/core';
import { LRUCache } from 'lru-cache';
import type { RoadGraph } from '../roads/index.ts';
import { FleetRestrictions, type FleetUpdate } from './fleetRestrictions.ts';
import { bindMapStructures } from './mapStructures.ts';
import { buildCoverage, type CountedLayer, type NetworkCoverage } from './networks/coverage.ts';
import type { NetworkMatch } from './networks/networkMatch.ts';
import { OperatorSource } from './networks/operatorSource.ts';
import { selectLayers } from './networks/selectLayers.ts';
import { buildOverlays } from './overlays/buildOverlays.ts';
import { getEnclosedEdges } from './rules/enclosedRoads.ts';
import { FlagCache } from './rules/FlagCache.ts';
import { buildRuleFlags, updateRuleFlags } from './rules/ruleFlags.ts';
import { estimateContextBytes, type TripContext } from './rules/tripContext.ts';
import { TripRules } from './tripRules.ts';

const MEBIBYTE = 2 ** 20;
const MAX_FLAG_BYTES = 12 * MEBIBYTE;
const MAX_COVERAGE_BYTES = 32 * MEBIBYTE;
const MAX_CONTEXT_BYTES = 64 * MEBIBYTE;
const MAX_CACHE_ENTRIES = 128;
/** About 150 MiB. */
const MAX_FLEET_SPANS = 1_000_000;
const FLAG_BYTES_PER_EDGE = 2;
const COVERAGE_BYTES_PER_EDGE = 5;

export interface NetworkSourceInput {
  /** Changes with each import of the source. */
  key: string;
  network: Network;
  name: string;
  /** To the graph of the catalog. Required unless `hasNetworkSource(key)`. */
  match?: NetworkMatch;
}

export interface TripTerms {
  fleetId: string;
  vehicle: CheckedVehicle;
  permit: Pick<
    Permit,
    'id' | 'version' | 'networks' | 'networkSources' | 'excludedStructureIds' | 'conditions'
  >;
  /** The networks enabled in the request. */
  networks: readonly Network[];
}

export interface OverlayQuery {
  fleetId: string;
  /** The networks available to the fleet. */
  networks: readonly Network[];
  box: BoundingBox;
  zoom: number;
}

interface CachedRules {
  context: TripContext;
  networks: Network[];
  networksNeedingSource: Network[];
  flagsKey: string;
  coverageKey: string;
  fleetId: string;
  fleetRevision: number;
  permit: TripTerms['permit'];
}

interface LoadedRules {
  cached: CachedRules;
  flags: Uint8Array;
}

function toTripRules({ cached, flags }: LoadedRules): TripRules {
  const { context, flagsKey: key, networks, networksNeedingSource } = cached;
  return new TripRules(context, { flags, key }, networks, networksNeedingSource);
}

/** The edges whose fleet structures changed after `cached` was built. Null when more changed. */
function findStaleEdges(
  fleet: FleetRestrictions,
  cached: CachedRules,
  permit: TripTerms['permit'],
) {
  // A permit that is deleted and created again repeats its id and version.
  return isDeepStrictEqual(cached.permit, permit)
    ? fleet.findChangedEdges(cached.fleetRevision)
    : null;
}

function getCapacity(maxBytes: number, bytesPerEntry: number): number {
  return Math.min(MAX_CACHE_ENTRIES, Math.max(2, Math.floor(maxBytes / bytesPerEntry)));
}

/** The operator's networks and each fleet's records, bound to one graph. */
export class RestrictionCatalog {
  private sourcesByKey = new Map<string, OperatorSource>();
  private readonly fleets: LRUCache<string, FleetRestrictions>;
  private readonly coverages: LRUCache<string, NetworkCoverage>;
  private readonly flagArrays: FlagCache;
  private readonly tripRules: LRUCache<string, CachedRules>;

  constructor(private readonly graph: RoadGraph) {
    this.fleets = new LRUCache({
      maxSize: MAX_FLEET_SPANS,
      // Clamped, because the cache would refuse a fleet that is larger than its whole capacity.
      sizeCalculation: fleet => Math.min(MAX_FLEET_SPANS, 1 + fleet.countSpans()),
      dispose: (_, fleetId, reason) => {
        if (reason === 'evict') {
          this.evictRules(cached => cached.fleetId === fleetId);
        }
      },
    });
    this.coverages = new LRUCache({
      max: getCapacity(MAX_COVERAGE_BYTES, COVERAGE_BYTES_PER_EDGE * graph.edgeCount),
      dispose: (_, key) => this.evictRules(cached => cached.coverageKey === key),
    });
    this.flagArrays = new FlagCache(
      getCapacity(MAX_FLAG_BYTES, FLAG_BYTES_PER_EDGE * graph.edgeCount),
    );
    this.tripRules = new LRUCache({
      max: MAX_CACHE_ENTRIES,
      maxSize: MAX_CONTEXT_BYTES,
      sizeCalculation: ({ context }) => 1 + estimateContextBytes(context),
    });
  }

  hasNetworkSource(key: string): boolean {
    return this.sourcesByKey.has(key);
  }

  /** `sources` is the complete list for the graph's region. */
  setNetworkSources(sources: readonly NetworkSourceInput[]): void {
    const isUnchanged =
      sources.length === this.sourcesByKey.size &&
      sources.every(({ key }) => this.hasNetworkSource(key));
    if (!isUnchanged) {
      this.sourcesByKey = new Map(sources.map(input => [input.key, this.resolveSource(input)]));
      this.tripRules.clear();
      this.coverages.clear();
    }
  }

  /** Null when the fleet is not held, so that its next update must be a full snapshot. */
  getFleetRevision(fleetId: string): number | null {
    return this.fleets.get(fleetId)?.revision ?? null;
  }

  updateFleet(fleetId: string, update: FleetUpdate): void {
    if (update.isFullSnapshot) {
      this.evictRules(cached => cached.fleetId === fleetId);
    } else if (update.revision === this.getFleetRevision(fleetId)) {
      return;
    }
    const fleet = update.isFullSnapshot
      ? new FleetRestrictions(this.graph)
      : this.getFleet(fleetId);
    // Deleting first leaves no half-applied update on failure.
    this.fleets.delete(fleetId);
    fleet.applyUpdate(update);
    this.fleets.set(fleetId, fleet);
  }

  getTripRules(terms: TripTerms): TripRules {
    const { fleetId, vehicle, permit, networks } = terms;
    const key = JSON.stringify([fleetId, permit.id, permit.version, networks, vehicle]);
    const cached = this.tripRules.get(key);
    const flags = cached && this.flagArrays.findFlags(cached.flagsKey);
    const previous = cached && flags ? { cached, flags } : null;
    if (previous?.cached.fleetRevision === this.getFleet(fleetId).revision) {
      // Reading marks the coverage as recently used, so that one in use is the last to be evicted.
      this.coverages.get(previous.cached.coverageKey);
      return toTripRules(previous);
    }
    const built = this.buildTripRules(terms, previous);
    this.tripRules.set(key, built.cached);
    return toTripRules(built);
  }

  getOverlays({ fleetId, networks, box, zoom }: OverlayQuery): OverlayCollection {
    const layers = this.getLayerOwners(this.getFleet(fleetId))
      .filter(owner => networks.includes(owner.network) || owner.hasLimits)
      .map(owner => ({ network: owner.network, layer: owner.getLayer() }));
    return buildOverlays(this.graph, layers, { networks, box, zoom });
  }

  private resolveSource({ key, network, name, match }: NetworkSourceInput): OperatorSource {
    const held = this.sourcesByKey.get(key);
    if (held) {
      return held;
    }
    if (!match) {
      throw new Error(`match is required for the network source with key ${key}`);
    }
    return new OperatorSource(this.graph, network, name, match);
  }

  private getFleet(fleetId: string): FleetRestrictions {
    const fleet = this.fleets.get(fleetId);
    if (!fleet) {
      throw new Error(`fleet ${fleetId} is not loaded: call updateFleet with a full snapshot`);
    }
    return fleet;
  }

  private getLayerOwners(fleet: FleetRestrictions) {
    return [...this.sourcesByKey.values(), ...fleet.segmentGroups];
  }

  private evictRules(isStale: (cached: CachedRules) => boolean): void {
    for (const [key, cached] of [...this.tripRules.entries()]) {
      if (isStale(cached)) {
        this.tripRules.delete(key);
      }
    }
  }

  private getCoverage(key: string, layers: readonly CountedLayer[]): NetworkCoverage {
    let coverage = this.coverages.get(key);
    if (!coverage) {
      coverage = buildCoverage(this.graph, layers);
      this.coverages.set(key, coverage);
    }
    return coverage;
  }

  /** `previous` is for the same terms at an earlier revision of the fleet. */
  private buildTripRules(
    { fleetId, vehicle, permit, networks: enabled }: TripTerms,
    previous: LoadedRules | null,
  ): LoadedRules {
    const { graph } = this;
    const fleet = this.getFleet(fleetId);
    const networks = [...new Set(enabled)].filter(network => permit.networks.includes(network));
    const sources = [...this.sourcesByKey.values()];
    const selection = selectLayers(sources, fleet.segmentGroups, permit, networks);
    const coverageKey = selection.layers.map(({ layer, role }) => `${layer.id}:${role}`).join();
    const coverage = this.getCoverage(coverageKey, selection.layers);
    const limitIndexes = this.getLayerOwners(fleet)
      .filter(owner => owner.hasLimits)
      .map(owner => owner.getLayer().limits);
    const conditionsById = new Map(permit.conditions.map(entry => [entry.structureId, entry]));
    const namedIds = [...permit.excludedStructureIds, ...conditionsById.keys()];
    const unadoptedIds = namedIds.filter(id => !fleet.structures.hasStructure(id));
    const mapStructures = bindMapStructures(graph, unadoptedIds);
    const context = {
      graph,
      vehicle,
      excludedIds: new Set(permit.excludedStructureIds),
      conditionsById,
      structureIndexes: [fleet.structures, mapStructures].filter(index => index.edgeCount > 0),
      namedMapEdges: [...bindMapStructures(graph, namedIds).getEdges()],
      limitIndexes: [coverage.bans, ...limitIndexes].filter(index => index.edgeCount > 0),
      coverage,
      isEnclosed: getEnclosedEdges(graph),
    };
    const staleEdges = previous && findStaleEdges(fleet, previous.cached, permit);
    const built = staleEdges
      ? updateRuleFlags(context, previous.flags, staleEdges)
      : buildRuleFlags(context);
    const cached = {
      context,
      networks,
      networksNeedingSource: selection.networksNeedingSource,
      flagsKey: built.key,
      coverageKey,
      fleetId,
      fleetRevision: fleet.revision,
      permit,
    };
    return { cached, flags: this.flagArrays.addFlags(built) };
  }
}
