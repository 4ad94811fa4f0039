/** Lets several threads each match part of a network, and exchange the results as JSON. */
import type { RoadGraph } from '../../roads/index.ts';
import { getWholeEdgeSpan } from '../spans.ts';
import { matchFeature, type FeatureMatch } from './matchFeature.ts';
import type { NetworkFeature } from './networkData.ts';
import { coversWholeEdge } from './networkLayer.ts';

/** One of `count` equal parts. */
export interface Partition {
  index: number;
  count: number;
}

/** `approved` has only the spans that cover part of an edge. */
export interface PartitionMatch extends FeatureMatch {
  wholeEdges: number[];
}

export function matchPartition(
  graph: RoadGraph,
  features: readonly NetworkFeature[],
  { index, count }: Partition,
): PartitionMatch {
  const size = Math.ceil(features.length / count);
  const match: PartitionMatch = { wholeEdges: [], approved: [], limits: [] };
  for (const feature of features.slice(index * size, (index + 1) * size)) {
    const { approved, limits } = matchFeature(graph, feature);
    for (const span of approved) {
      if (coversWholeEdge(graph, span.edge, span)) {
        match.wholeEdges.push(span.edge);
      } else {
        match.approved.push(span);
      }
    }
    limits.forEach(span => match.limits.push(span));
  }
  return match;
}

export function toFeatureMatch(graph: RoadGraph, match: PartitionMatch): FeatureMatch {
  const wholeSpans = match.wholeEdges.map(edge => getWholeEdgeSpan(graph, edge));
  return { approved: wholeSpans.concat(match.approved), limits: match.limits };
}
