import { randomUUID } from 'node:crypto';
import {
  BACKWARD,
  EdgeFlag,
  FORWARD,
  getEdge,
  getOutgoingEdges,
  hasEdgeFlag,
  toDirectedEdge,
  type RoadGraph,
} from '../../roads/index.ts';
import {
  getWholeEdgeSpan,
  mergeIntervals,
  SpanIndex,
  type EdgeSpan,
  type Interval,
} from '../spans.ts';
import type { FeatureMatch, NetworkLimitSpan } from './matchFeature.ts';

/** Adjacent lines rarely meet exactly, or exactly at a junction. Shorter gaps are closed. */
const JOIN_TOLERANCE_M = 10;

/** One operator source, or one group of a fleet's segments, matched to a graph. */
export interface NetworkLayer {
  /** Unique to this build of the layer, for cache keys. */
  id: string;
  graph: RoadGraph;
  coversAllRoads: boolean;
  /** The edges that are approved from end to end, in ascending order. */
  wholeEdges: Uint32Array;
  partialEdges: SpanIndex<EdgeSpan>;
  bans: SpanIndex<NetworkLimitSpan>;
  /** Heights and dangerous-goods bans, which bind whether or not the network counts. */
  limits: SpanIndex<NetworkLimitSpan>;
}

function extendToNodes(graph: RoadGraph, edge: number, { startM, endM }: Interval): EdgeSpan {
  const lengthM = graph.lengthM[edge];
  return {
    edge,
    startM: startM <= JOIN_TOLERANCE_M ? 0 : startM,
    endM: endM >= lengthM - JOIN_TOLERANCE_M ? lengthM : endM,
  };
}

function coversWholeEdge(graph: RoadGraph, edge: number, interval: Interval): boolean {
  const { startM, endM } = extendToNodes(graph, edge, interval);
  return startM === 0 && endM === graph.lengthM[edge];
}

/** A line passes one side of a roundabout, or through it, and the return trip needs the rest. */
function findRoundaboutEdges(graph: RoadGraph, firstEdge: number): Set<number> {
  const edges = new Set([firstEdge]);
  for (const edge of edges) {
    for (const direction of [FORWARD, BACKWARD]) {
      for (const next of getOutgoingEdges(graph, graph.headNode[toDirectedEdge(edge, direction)])) {
        if (hasEdgeFlag(graph, getEdge(next), EdgeFlag.Roundabout)) {
          edges.add(getEdge(next));
        }
      }
    }
  }
  return edges;
}

class ApprovedRoads {
  private readonly isWhole: Uint8Array;
  private readonly wholeEdges: number[] = [];
  private readonly pieces = new SpanIndex<EdgeSpan>();

  constructor(private readonly graph: RoadGraph) {
    this.isWhole = new Uint8Array(graph.edgeCount);
  }

  private addWholeEdge(edge: number): void {
    this.isWhole[edge] = 1;
    this.wholeEdges.push(edge);
  }

  addSpan(span: EdgeSpan): void {
    if (this.isWhole[span.edge]) {
      return;
    }
    if (hasEdgeFlag(this.graph, span.edge, EdgeFlag.Roundabout)) {
      findRoundaboutEdges(this.graph, span.edge).forEach(edge => this.addWholeEdge(edge));
    } else if (coversWholeEdge(this.graph, span.edge, span)) {
      this.addWholeEdge(span.edge);
    } else {
      this.pieces.addSpans([span]);
    }
  }

  mergePieces(): Pick<NetworkLayer, 'wholeEdges' | 'partialEdges'> {
    const partialEdges = new SpanIndex<EdgeSpan>();
    for (const edge of this.pieces.getEdges()) {
      if (this.isWhole[edge]) {
        continue;
      }
      const merged = mergeIntervals(this.pieces.getSpans(edge), JOIN_TOLERANCE_M);
      if (coversWholeEdge(this.graph, edge, merged[0])) {
        this.addWholeEdge(edge);
      } else {
        partialEdges.addSpans(merged.map(interval => extendToNodes(this.graph, edge, interval)));
      }
    }
    return { wholeEdges: Uint32Array.from(this.wholeEdges).sort(), partialEdges };
  }
}

export function buildNetworkLayer(graph: RoadGraph, matches: Iterable<FeatureMatch>): NetworkLayer {
  const approvedRoads = new ApprovedRoads(graph);
  const bans = new SpanIndex<NetworkLimitSpan>();
  const limits = new SpanIndex<NetworkLimitSpan>();
  for (const match of matches) {
    for (const span of match.approved) {
      approvedRoads.addSpan(span);
    }
    for (const span of match.limits) {
      const index = span.rule === 'network_ban' ? bans : limits;
      index.addSpans([span]);
    }
  }
  return {
    id: randomUUID(),
    graph,
    coversAllRoads: false,
    ...approvedRoads.mergePieces(),
    bans,
    limits,
  };
}

function includesEdge(sortedEdges: Uint32Array, edge: number): boolean {
  let low = 0;
  let high = sortedEdges.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sortedEdges[middle] < edge) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return sortedEdges[low] === edge;
}

export function getApprovedSpans(
  graph: RoadGraph,
  layer: NetworkLayer,
  edge: number,
): readonly EdgeSpan[] {
  return layer.coversAllRoads || includesEdge(layer.wholeEdges, edge)
    ? [getWholeEdgeSpan(graph, edge)]
    : layer.partialEdges.getSpans(edge);
}
