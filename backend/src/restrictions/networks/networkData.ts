import type { NetworkSegmentFields } from '@spanwise/core';

export interface NetworkFeature {
  /** Encoded with precision 5. A single point marks a bridge. */
  polyline: string;
  name: string | null;
  /** `none` neither approves nor bans the road: the feature only carries limits. */
  access: 'approved' | 'prohibited' | 'none';
  maxHeightM: number | null;
  dgProhibited: boolean;
}

export interface NetworkData {
  /** True for a network that approves every road but those it bans. */
  coversAllRoads: boolean;
  features: NetworkFeature[];
}

function hasLimits(feature: Omit<NetworkFeature, 'polyline'>): boolean {
  return feature.maxHeightM !== null || feature.dgProhibited;
}

export function isRestriction(feature: Omit<NetworkFeature, 'polyline'>): boolean {
  return feature.access === 'prohibited' || hasLimits(feature);
}

export function toNetworkFeature(segment: NetworkSegmentFields): NetworkFeature {
  return {
    polyline: segment.polyline,
    name: segment.source,
    access: segment.prohibited ? 'prohibited' : 'approved',
    maxHeightM: segment.maxHeightM,
    dgProhibited: segment.dgProhibited,
  };
}
