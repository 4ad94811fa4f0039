/** Combines the layers that count for a trip into what is approved and what is banned. */
import { networkSchema, sumSpanLengthsM, type Network } from '@spanwise/core';
import { EdgeFlag, hasEdgeFlag, type RoadGraph } from '../../roads/index.ts';
import { hashArray } from '../hashArray.ts';
import {
  getWholeEdgeSpan,
  isEntered,
  SpanIndex,
  subtractIntervals,
  type Interval,
} from '../spans.ts';
import type { NetworkLimitSpan } from './matchFeature.ts';
import { getApprovedSpans, type NetworkLayer } from './networkLayer.ts';

/** A ban and the approval that lifts it are drawn separately, so their ends can differ a little. */
const LIFT_TOLERANCE_M = 3;

export interface CountedLayer {
  network: Network;
  role: 'network' | 'permit_corridor' | 'bans_only';
  layer: NetworkLayer;
}

export interface NetworkCoverage {
  /** By edge. Zero on ferries. */
  offNetworkM: Float32Array;
  /** A hash of `offNetworkM`. */
  key: string;
  /** By edge: a bit for each network that approves any of it. */
  networkMask: Uint8Array;
  /** What remains of the edges that are approved in part. */
  gapsByEdge: Map<number, readonly Interval[]>;
  bans: SpanIndex<NetworkLimitSpan>;
  approvesRoads: boolean;
}

function getNetworkBit(network: Network): number {
  return 1 << networkSchema.options.indexOf(network);
}

export function getNetworksInMask(networkMask: number): Network[] {
  return networkSchema.options.filter(network => (networkMask & getNetworkBit(network)) !== 0);
}

/** The parts of an edge that are on no counted network, in ascending order. */
export function getNetworkGaps(
  graph: RoadGraph,
  coverage: Pick<NetworkCoverage, 'offNetworkM' | 'gapsByEdge'>,
  edge: number,
): readonly Interval[] {
  if (coverage.offNetworkM[edge] === 0) {
    return [];
  }
  return coverage.gapsByEdge.get(edge) ?? [getWholeEdgeSpan(graph, edge)];
}

/** A ban yields to each other network, and to the corridors of the permit itself. */
function getLiftingGroups(banning: CountedLayer, layers: readonly CountedLayer[]) {
  const approving = layers.filter(other => other.role !== 'bans_only');
  const otherNetworks = networkSchema.options
    .filter(network => network !== banning.network)
    .map(network => approving.filter(other => other.network === network));
  return [...otherNetworks, approving.filter(other => other.role === 'permit_corridor')]
    .filter(group => group.length > 0)
    .map(group => group.map(({ layer }) => layer));
}

/** Returns what is left of `ban`. Layers that ban the same road themselves lift none of it. */
function liftBan(graph: RoadGraph, ban: NetworkLimitSpan, layers: readonly NetworkLayer[]) {
  const ownBans = layers.flatMap(layer => layer.bans.getSpans(ban.edge));
  if (ownBans.some(ownBan => isEntered(ownBan, ban))) {
    return [ban];
  }
  const approved = layers
    .flatMap(layer => getApprovedSpans(graph, layer, ban.edge))
    .map(span => ({ startM: span.startM - LIFT_TOLERANCE_M, endM: span.endM + LIFT_TOLERANCE_M }));
  return subtractIntervals([ban], approved).map(remainder => ({ ...ban, ...remainder }));
}

function findEffectiveBans(graph: RoadGraph, layers: readonly CountedLayer[]): NetworkLimitSpan[] {
  return layers.flatMap(banning => {
    let bans = banning.layer.bans.getAllSpans();
    for (const group of getLiftingGroups(banning, layers)) {
      bans = bans.flatMap(ban => liftBan(graph, ban, group));
    }
    return bans;
  });
}

function addLayer(
  graph: RoadGraph,
  coverage: Omit<NetworkCoverage, 'key' | 'bans' | 'approvesRoads'>,
  { network, layer }: CountedLayer,
): void {
  const { offNetworkM, networkMask, gapsByEdge } = coverage;
  const networkBit = getNetworkBit(network);
  const wholeEdgeCount = layer.coversAllRoads ? graph.edgeCount : layer.wholeEdges.length;
  for (let index = 0; index < wholeEdgeCount; index++) {
    const edge = layer.coversAllRoads ? index : layer.wholeEdges[index];
    offNetworkM[edge] = 0;
    networkMask[edge] |= networkBit;
  }
  for (const edge of layer.partialEdges.getEdges()) {
    const approved = layer.partialEdges.getSpans(edge);
    const gaps = subtractIntervals(getNetworkGaps(graph, coverage, edge), approved);
    gapsByEdge.set(edge, gaps);
    offNetworkM[edge] = sumSpanLengthsM(gaps);
    networkMask[edge] |= networkBit;
  }
}

export function buildCoverage(graph: RoadGraph, layers: readonly CountedLayer[]): NetworkCoverage {
  const coverage = {
    offNetworkM: graph.lengthM.slice(),
    networkMask: new Uint8Array(graph.edgeCount),
    gapsByEdge: new Map<number, readonly Interval[]>(),
  };
  for (const layer of layers.filter(({ role }) => role !== 'bans_only')) {
    addLayer(graph, coverage, layer);
  }
  for (let edge = 0; edge < graph.edgeCount; edge++) {
    if (hasEdgeFlag(graph, edge, EdgeFlag.Ferry)) {
      coverage.offNetworkM[edge] = 0;
      coverage.networkMask[edge] = 0;
    }
  }
  return {
    ...coverage,
    key: hashArray(coverage.offNetworkM),
    bans: new SpanIndex(findEffectiveBans(graph, layers)),
    approvesRoads: coverage.networkMask.some(mask => mask !== 0),
  };
}
