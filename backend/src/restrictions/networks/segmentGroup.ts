import type { Network, NetworkSegment } from '@spanwise/core';
import type { RoadGraph } from '../../roads/index.ts';
import { matchFeature, type FeatureMatch } from './matchFeature.ts';
import { toNetworkFeature } from './networkData.ts';
import { buildNetworkLayer, type NetworkLayer } from './networkLayer.ts';

/** A fleet's segments that have the same network and permit. */
export class SegmentGroup {
  private readonly matchesById = new Map<string, FeatureMatch>();
  private layer: NetworkLayer | null = null;

  constructor(
    private readonly graph: RoadGraph,
    readonly network: Network,
    readonly permitId: string | null,
  ) {}

  get isEmpty(): boolean {
    return this.matchesById.size === 0;
  }

  get hasLimits(): boolean {
    return [...this.matchesById.values()].some(match => match.limits.length > 0);
  }

  countSpans(): number {
    let spanCount = 0;
    for (const { approved, limits } of this.matchesById.values()) {
      spanCount += approved.length + limits.length;
    }
    return spanCount;
  }

  addSegment(segment: NetworkSegment): void {
    this.matchesById.set(segment.id, matchFeature(this.graph, toNetworkFeature(segment)));
    this.layer = null;
  }

  removeSegment(id: string): void {
    if (this.matchesById.delete(id)) {
      this.layer = null;
    }
  }

  getLayer(): NetworkLayer {
    this.layer ??= buildNetworkLayer(this.graph, this.matchesById.values());
    return this.layer;
  }
}
