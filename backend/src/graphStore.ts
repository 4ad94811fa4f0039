import { join } from 'node:path';
import type { Region } from '@spanwise/core';
import type { Logger } from 'pino';
import { collectGarbage } from './collectGarbage.ts';
import type { Queryable } from './db/connection.ts';
import {
  findRegionVersion,
  selectRegionVersions,
  type RegionVersion,
} from './db/regionVersions.ts';
import { RequestError } from './errors.ts';
import { readGraphFile, type RoadGraph } from './roads/index.ts';

/** Holds this process's one copy of each region's graph, in memory that the workers share. */
export class GraphStore {
  private readonly entries = new Map<Region, { fileName: string; graph: Promise<RoadGraph> }>();

  constructor(
    private readonly dataDirectory: string,
    private readonly logger: Logger,
    /** Has the workers free the graph that `version` replaces. */
    private readonly releaseInWorkers: (version: RegionVersion) => Promise<void>,
  ) {}

  /** Reads the file on first use. */
  getGraph(version: RegionVersion): Promise<RoadGraph> {
    const { region, graphFileName } = version;
    let entry = this.entries.get(region);
    if (entry?.fileName !== graphFileName) {
      const graph = entry ? this.replaceGraph(version) : this.readGraph(region, graphFileName);
      entry = { fileName: graphFileName, graph };
      this.entries.set(region, entry);
    }
    return entry.graph;
  }

  /** Returns the graph that `queryable` names for `region`, or null when it has no roads. */
  async findCurrentGraph(queryable: Queryable, region: Region): Promise<RoadGraph | null> {
    const version = findRegionVersion(await selectRegionVersions(queryable), region);
    return version ? this.getGraph(version) : null;
  }

  /** Frees the previous graph first, so that the two are not in memory together. */
  private async replaceGraph(version: RegionVersion): Promise<RoadGraph> {
    await this.releaseInWorkers(version);
    await collectGarbage();
    return this.readGraph(version.region, version.graphFileName);
  }

  private async readGraph(region: Region, fileName: string): Promise<RoadGraph> {
    try {
      return await readGraphFile(join(this.dataDirectory, fileName));
    } catch (error) {
      // The next request reads the file again.
      this.entries.delete(region);
      this.logger.error(
        { region, fileName, reason: String(error) },
        'Cannot read the road graph. Check DATA_DIR, or run import:roads again.',
      );
      throw new RequestError(503, {
        code: 'road_data_unreadable',
        message: `The server cannot read its road data for ${region}. Tell whoever runs it.`,
      });
    }
  }
}
