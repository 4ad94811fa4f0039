import {
  expandBoundingBox,
  getBearingDeg,
  getBoundingBox,
  interpolatePoint,
  projectOntoSegment,
  type BoundingBox,
  type LatLon,
} from '@spanwise/core';
import Flatbush from 'flatbush';
import { getPoint } from './edgeGeometry.ts';
import { COORDINATE_SCALE, type RoadGeometry } from './roadGraph.ts';

/** Edges are indexed in chunks, so that a query near a long rural edge reads few of its points. */
export const SEGMENTS_PER_CHUNK = 16;

export interface SpatialIndex {
  /** A serialized Flatbush of chunk boxes, with x as longitude, in units of 1e-5 degrees. */
  tree: Uint8Array;
  /** By chunk. */
  chunkEdge: Uint32Array;
  chunkFirstPoint: Uint32Array;
}

/** Consecutive points of one edge, as indexes into the point arrays. */
export interface EdgeChunk {
  edge: number;
  firstPoint: number;
  lastPoint: number;
}

/** The point of an edge that is nearest to a query point. */
export interface EdgeProjection {
  edge: number;
  offsetM: number;
  distanceM: number;
  point: LatLon;
  /** Of the forward direction. */
  bearingDeg: number;
}

const trees = new WeakMap<SpatialIndex, Flatbush>();

function getTree(index: SpatialIndex): Flatbush {
  let tree = trees.get(index);
  if (!tree) {
    tree = Flatbush.from(index.tree.buffer, index.tree.byteOffset);
    trees.set(index, tree);
  }
  return tree;
}

/** The chunks whose bounding boxes intersect `box`. */
export function findChunksInBox(graph: RoadGeometry, box: BoundingBox): EdgeChunk[] {
  const { chunkEdge, chunkFirstPoint } = graph.spatialIndex;
  const chunks = getTree(graph.spatialIndex).search(
    Math.floor(box.west * COORDINATE_SCALE),
    Math.floor(box.south * COORDINATE_SCALE),
    Math.ceil(box.east * COORDINATE_SCALE),
    Math.ceil(box.north * COORDINATE_SCALE),
  );
  return chunks.map(chunk => {
    const edge = chunkEdge[chunk];
    const firstPoint = chunkFirstPoint[chunk];
    const lastPoint = Math.min(firstPoint + SEGMENTS_PER_CHUNK, graph.firstPoint[edge + 1] - 1);
    return { edge, firstPoint, lastPoint };
  });
}

/** Each edge that may intersect `box`, once. */
export function findEdgesInBox(graph: RoadGeometry, box: BoundingBox): number[] {
  return [...new Set(findChunksInBox(graph, box).map(chunk => chunk.edge))];
}

function projectOntoChunk(graph: RoadGeometry, chunk: EdgeChunk, point: LatLon): EdgeProjection {
  let nearest = { fraction: 0, distanceM: Infinity };
  let nearestIndex = chunk.firstPoint;
  for (let index = chunk.firstPoint; index < chunk.lastPoint; index++) {
    const projection = projectOntoSegment(
      point,
      getPoint(graph, index),
      getPoint(graph, index + 1),
    );
    if (projection.distanceM < nearest.distanceM) {
      nearest = projection;
      nearestIndex = index;
    }
  }
  const start = getPoint(graph, nearestIndex);
  const end = getPoint(graph, nearestIndex + 1);
  const startM = graph.pointOffsetM[nearestIndex];
  return {
    edge: chunk.edge,
    offsetM: startM + nearest.fraction * (graph.pointOffsetM[nearestIndex + 1] - startM),
    distanceM: nearest.distanceM,
    point: interpolatePoint(start, end, nearest.fraction),
    bearingDeg: getBearingDeg(start, end),
  };
}

export function projectOntoEdge(graph: RoadGeometry, edge: number, point: LatLon): EdgeProjection {
  const firstPoint = graph.firstPoint[edge];
  const lastPoint = graph.firstPoint[edge + 1] - 1;
  return projectOntoChunk(graph, { edge, firstPoint, lastPoint }, point);
}

/** The nearest point of each edge within `radiusM` of `point`, nearest first. */
export function findEdgesNear(
  graph: RoadGeometry,
  point: LatLon,
  radiusM: number,
): EdgeProjection[] {
  const nearestByEdge = new Map<number, EdgeProjection>();
  for (const chunk of findChunksInBox(graph, expandBoundingBox(getBoundingBox([point]), radiusM))) {
    const projection = projectOntoChunk(graph, chunk, point);
    if (projection.distanceM <= (nearestByEdge.get(chunk.edge)?.distanceM ?? radiusM)) {
      nearestByEdge.set(chunk.edge, projection);
    }
  }
  return [...nearestByEdge.values()].sort((a, b) => a.distanceM - b.distanceM || a.edge - b.edge);
}
