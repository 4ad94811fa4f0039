/** Splits the road ways into edges at their junctions. */
import { COORDINATE_SCALE, RoadClass } from '../graph/roadGraph.ts';
import type { MapData } from './collectMapData.ts';
import { NumberList } from './columns.ts';
import { NO_NODE, splitAtMissingNodes, type NodeStore } from './nodeStore.ts';

/** Links each edge and point of the graph to the map data that it came from. */
export interface EdgeSources {
  edgeCount: number;
  /** By edge: the index of its way. The edges of a way are consecutive and in the way's order. */
  edgeWay: Uint32Array;
  /** By edge, plus one. */
  firstPoint: Uint32Array;
  /** By point: the index of its map node. */
  pointMapNode: Int32Array;
  missingReferenceCount: number;
}

const GRID_BITS = 15;

/** The position of a node's grid cell on a Z-order curve. */
function getZOrder(nodes: NodeStore, node: number): number {
  const cellsPerUnit = 2 ** GRID_BITS / (360 * COORDINATE_SCALE);
  const column = (nodes.lonE5[node] + 180 * COORDINATE_SCALE) * cellsPerUnit;
  const row = (nodes.latE5[node] + 90 * COORDINATE_SCALE) * cellsPerUnit;
  let zOrder = 0;
  for (let bit = 0; bit < GRID_BITS; bit++) {
    zOrder |= ((column & (1 << bit)) << bit) | ((row & (1 << bit)) << (bit + 1));
  }
  return zOrder;
}

/** 0 for the few roads that carry most of every long route. */
function getTier(roadClass: number): number {
  return [RoadClass.Primary, RoadClass.Tertiary, Infinity].findIndex(last => roadClass <= last);
}

/** The positions in `run` at which an edge ends. A loop is cut in two, so no edge is a self-loop. */
function findCutPositions(run: Int32Array, useCounts: Uint8Array): number[] {
  const positions: number[] = [];
  let start = 0;
  for (let position = 1; position < run.length; position++) {
    if (useCounts[run[position]] > 1 || position === run.length - 1) {
      if (run[position] === run[start]) {
        positions.push(Math.floor((start + position) / 2));
      }
      positions.push(position);
      start = position;
    }
  }
  return positions;
}

export function splitWays({ roads, nodes }: MapData): EdgeSources {
  const references = nodes.resolveIds(roads.nodeIds);
  const getRuns = (way: number) =>
    splitAtMissingNodes(
      references.subarray(roads.firstReference[way], roads.firstReference[way + 1]),
    );

  const useCounts = new Uint8Array(nodes.osmIds.length);
  const zOrders = new Uint32Array(roads.count);
  for (let way = 0; way < roads.count; way++) {
    for (const run of getRuns(way)) {
      zOrders[way] = getZOrder(nodes, run[0]);
      for (const node of run) {
        useCounts[node] = Math.min(2, useCounts[node] + 1);
      }
    }
  }
  // The roads of one route get nearby indexes, so a search has fewer cache misses.
  const tiers = Uint8Array.from(roads.profiles, profile => getTier(profile.roadClass));
  const orderedWays = zOrders
    .map((_, way) => way)
    .sort((a, b) => tiers[a] - tiers[b] || zOrders[a] - zOrders[b]);

  const edgeWay = new NumberList(Uint32Array);
  const firstPoint = new NumberList(Uint32Array);
  const pointMapNode = new NumberList(Int32Array);
  for (const way of orderedWays) {
    for (const run of getRuns(way)) {
      let start = 0;
      for (const end of findCutPositions(run, useCounts)) {
        edgeWay.push(way);
        firstPoint.push(pointMapNode.length);
        for (let position = start; position <= end; position++) {
          pointMapNode.push(run[position]);
        }
        start = end;
      }
    }
  }
  firstPoint.push(pointMapNode.length);
  return {
    edgeCount: edgeWay.length,
    edgeWay: edgeWay.toArray(),
    firstPoint: firstPoint.toArray(),
    pointMapNode: pointMapNode.toArray(),
    missingReferenceCount: references.reduce((count, node) => count + Number(node === NO_NODE), 0),
  };
}
