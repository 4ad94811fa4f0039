import type { Network } from '@spanwise/core';
import type { RoadGraph } from '../../roads/index.ts';
import { matchFeature } from './matchFeature.ts';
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

  private *matchFeatures() {
    for (const feature of this.features) {
      yield matchFeature(this.graph, feature);
    }
  }

  getLayer(): NetworkLayer {
    if (!this.layer) {
      this.layer = buildNetworkLayer(this.graph, this.matchFeatures(), this.coversAllRoads);
      this.features = [];
    }
    return this.layer;
  }
}
