import type { Network } from '@spanwise/core';
import type { RoadGraph } from '../../roads/index.ts';
import {
  matchPartition,
  toFeatureMatch,
  type Partition,
  type PartitionMatch,
} from './matchPartition.ts';
import { hasLimits, type NetworkData, type NetworkFeature } from './networkData.ts';
import { buildNetworkLayer, type NetworkLayer } from './networkLayer.ts';

/** One import of a network. It is matched to the graph when a trip or an overlay first needs it. */
export class OperatorSource {
  readonly approvesRoads: boolean;
  readonly hasLimits: boolean;
  private readonly coversAllRoads: boolean;
  private features: NetworkFeature[];
  private layer: NetworkLayer | null = null;

  constructor(
    private readonly graph: RoadGraph,
    readonly network: Network,
    readonly name: string,
    { coversAllRoads, features }: NetworkData,
  ) {
    this.approvesRoads = coversAllRoads || features.some(({ access }) => access === 'approved');
    this.hasLimits = features.some(hasLimits);
    this.coversAllRoads = coversAllRoads;
    this.features = features;
  }

  /** Null once the source is matched, because its features have then been released. */
  matchPartition(partition: Partition): PartitionMatch | null {
    return this.layer ? null : matchPartition(this.graph, this.features, partition);
  }

  /** `matches` must hold every partition, matched to this source's graph. */
  buildLayer(matches: readonly PartitionMatch[]): NetworkLayer {
    const { graph, coversAllRoads } = this;
    const featureMatches = matches.map(match => toFeatureMatch(graph, match));
    this.layer ??= buildNetworkLayer(graph, featureMatches, coversAllRoads);
    this.features = [];
    return this.layer;
  }

  getLayer(): NetworkLayer {
    return (
      this.layer ??
      this.buildLayer([matchPartition(this.graph, this.features, { index: 0, count: 1 })])
    );
  }
}
