import type { RoadGraph } from '../../roads/index.ts';
import type { EdgeSpan } from '../spans.ts';
import { matchFeature, type NetworkLimitSpan } from './matchFeature.ts';
import type { NetworkData, NetworkFeature } from './networkData.ts';
import { buildNetworkLayer } from './networkLayer.ts';

/**
 * Increment it with any change to what `matchNetwork` returns, which includes changes to line
 * matching and to structure binding. Stored matches of another version are not used.
 */
export const MATCHER_VERSION = 1;

/** An operator's source matched to one graph, in a form that JSON preserves. */
export interface NetworkMatch {
  coversAllRoads: boolean;
  /** Also true when the approving lines match no road. */
  approvesRoads: boolean;
  wholeEdges: number[];
  partialEdges: EdgeSpan[];
  bans: NetworkLimitSpan[];
  limits: NetworkLimitSpan[];
}

function* matchFeatures(graph: RoadGraph, features: readonly NetworkFeature[]) {
  for (const feature of features) {
    yield matchFeature(graph, feature);
  }
}

export function matchNetwork(
  graph: RoadGraph,
  { coversAllRoads, features }: NetworkData,
): NetworkMatch {
  const layer = buildNetworkLayer(graph, matchFeatures(graph, features));
  return {
    coversAllRoads,
    approvesRoads: coversAllRoads || features.some(({ access }) => access === 'approved'),
    wholeEdges: Array.from(layer.wholeEdges),
    partialEdges: layer.partialEdges.getAllSpans(),
    bans: layer.bans.getAllSpans(),
    limits: layer.limits.getAllSpans(),
  };
}
