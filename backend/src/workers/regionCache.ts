import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../db/connection.ts';
import { createChangeReader } from '../db/fleetChanges.ts';
import { loadNetworkMatch } from '../db/networkMatches.ts';
import type { RegionVersion } from '../db/regionVersions.ts';
import { networkSources } from '../db/schema/regions.ts';
import { RoutePlanner } from '../planning/index.ts';
import { RestrictionCatalog } from '../restrictions/index.ts';
import type { RoadGraph } from '../roads/index.ts';
import { getMetricHelperCount, MetricHelperThreads } from './metricHelperThreads.ts';
import type { GraphAttachment } from './protocol.ts';

/** One worker's planner and catalog for one graph file. */
export class RegionCache {
  readonly graph: RoadGraph;
  readonly catalog: RestrictionCatalog;
  readonly planner: RoutePlanner;
  /** The graph file and the network sources that `catalog` holds. */
  version: RegionVersion;

  constructor({ graph, version }: GraphAttachment, metricCacheBytes: number) {
    this.graph = graph;
    this.catalog = new RestrictionCatalog(graph);
    const metricHelpers = new MetricHelperThreads(getMetricHelperCount(graph));
    this.planner = new RoutePlanner(graph, this.catalog, { metricCacheBytes, metricHelpers });
    this.version = { ...version, networkSourceIds: [] };
  }

  /** `version` must be the region's version in `snapshot`. */
  async updateNetworkSources(snapshot: Queryable, version: RegionVersion): Promise<void> {
    if (!isDeepStrictEqual(version.networkSourceIds, this.version.networkSourceIds)) {
      const rows = await snapshot
        .select({
          id: networkSources.id,
          network: networkSources.network,
          name: networkSources.name,
        })
        .from(networkSources)
        .where(eq(networkSources.region, version.region))
        .orderBy(networkSources.id);
      const namedGraph = { graph: this.graph, graphFileName: version.graphFileName };
      const sources = [];
      for (const { id, network, name } of rows) {
        const key = String(id);
        const isLoaded = this.catalog.hasNetworkSource(key);
        const match = isLoaded ? undefined : await loadNetworkMatch(snapshot, namedGraph, id);
        sources.push({ key, network, name, match });
      }
      this.catalog.setNetworkSources(sources);
    }
    this.version = version;
  }

  /** `revision` must be the fleet's revision in `snapshot`. */
  async updateFleet(snapshot: Queryable, fleetId: string, revision: number): Promise<void> {
    const sinceRevision = this.catalog.getFleetRevision(fleetId) ?? 0;
    if (sinceRevision === revision) {
      return;
    }
    const reader = createChangeReader(snapshot, fleetId, { sinceRevision, revision });
    this.catalog.updateFleet(fleetId, {
      revision,
      isFullSnapshot: reader.isFullSnapshot,
      structures: await reader.selectChangedStructureFields(),
      networkSegments: await reader.selectChanged('networkSegments'),
      deleted: await reader.selectDeleted(),
    });
  }
}
