/** At start, each worker matches one partition of the operator's networks, then takes them all. */
import type { Region } from '@spanwise/core';
import type { Partition, SourceMatches } from '../restrictions/index.ts';
import type { WorkerCache } from './workerCache.ts';

interface MatchedPartition {
  graphFileName: string;
  matches: SourceMatches;
}

export async function matchNetworkPartition(
  cache: WorkerCache,
  { region, partition }: { region: Region; partition: Partition },
): Promise<MatchedPartition> {
  const { catalog, version } = await cache.loadRegion(region);
  return {
    graphFileName: version.graphFileName,
    matches: catalog.matchNetworkPartition(partition),
  };
}

export async function addNetworkPartitions(
  cache: WorkerCache,
  { region, partitionsJson }: { region: Region; partitionsJson: string[] },
): Promise<void> {
  const { catalog, version } = await cache.loadRegion(region);
  const partitions = partitionsJson.map(json => JSON.parse(json) as MatchedPartition);
  // A road import between the two tasks makes the edge indexes invalid.
  if (partitions.every(({ graphFileName }) => graphFileName === version.graphFileName)) {
    catalog.addNetworkPartitions(partitions.map(({ matches }) => matches));
  }
}
