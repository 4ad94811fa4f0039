import {
  expandBoundingBox,
  getBearingDeg,
  getBoundingBox,
  getMetersPerLongitudeDegree,
  interpolatePoint,
  METERS_PER_DEGREE,
  type BoundingBox,
  type LatLon,
} from '@spanwise/core';
import Flatbush from 'flatbush';
import { memoizeByObject } from '../../memoize.ts';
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

interface SegmentMatch {
  /** The index of the segment's first point. */
  pointIndex: number;
  fraction: number;
  distanceM: number;
}

const getTree = memoizeByObject(({ tree }: SpatialIndex) =>
  Flatbush.from(tree.buffer, tree.byteOffset),
);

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

/** Works on the coordinate arrays directly, since it runs in every snap, binding and match. */
function findNearestSegment(graph: RoadGeometry, chunk: EdgeChunk, point: LatLon): SegmentMatch {
  const { pointLatE5, pointLonE5 } = graph;
  const eastScale = getMetersPerLongitudeDegree(point.lat) / COORDINATE_SCALE;
  const northScale = METERS_PER_DEGREE / COORDINATE_SCALE;
  let pointIndex = chunk.firstPoint;
  let nearestFraction = 0;
  let nearestSquaredM = Infinity;
  for (let index = chunk.firstPoint; index < chunk.lastPoint; index++) {
    const startX = (pointLonE5[index] - point.lon * COORDINATE_SCALE) * eastScale;
    const startY = (pointLatE5[index] - point.lat * COORDINATE_SCALE) * northScale;
    const deltaX = (pointLonE5[index + 1] - pointLonE5[index]) * eastScale;
    const deltaY = (pointLatE5[index + 1] - pointLatE5[index]) * northScale;
    const squaredLength = deltaX * deltaX + deltaY * deltaY;
    const unclamped =
      squaredLength === 0 ? 0 : -(startX * deltaX + startY * deltaY) / squaredLength;
    const fraction = Math.min(1, Math.max(0, unclamped));
    const x = startX + deltaX * fraction;
    const y = startY + deltaY * fraction;
    const squaredM = x * x + y * y;
    // A segment of no length has no bearing, so it loses a tie.
    if (squaredM < nearestSquaredM || (squaredM === nearestSquaredM && squaredLength > 0)) {
      pointIndex = index;
      nearestFraction = fraction;
      nearestSquaredM = squaredM;
    }
  }
  return { pointIndex, fraction: nearestFraction, distanceM: Math.sqrt(nearestSquaredM) };
}

function toProjection(graph: RoadGeometry, edge: number, match: SegmentMatch): EdgeProjection {
  const { pointIndex, fraction, distanceM } = match;
  const start = getPoint(graph, pointIndex);
  const end = getPoint(graph, pointIndex + 1);
  const startM = graph.pointOffsetM[pointIndex];
  return {
    edge,
    offsetM: startM + fraction * (graph.pointOffsetM[pointIndex + 1] - startM),
    distanceM,
    point: interpolatePoint(start, end, fraction),
    bearingDeg: getBearingDeg(start, end),
  };
}

export function projectOntoEdge(graph: RoadGeometry, edge: number, point: LatLon): EdgeProjection {
  const firstPoint = graph.firstPoint[edge];
  const lastPoint = graph.firstPoint[edge + 1] - 1;
  return toProjection(
    graph,
    edge,
    findNearestSegment(graph, { edge, firstPoint, lastPoint }, point),
  );
}

/** The nearest point of each included edge within `radiusM` of `point`, nearest first. */
export function findEdgesNear(
  graph: RoadGeometry,
  point: LatLon,
  radiusM: number,
  isIncluded?: (edge: number) => boolean,
): EdgeProjection[] {
  const matchesByEdge = new Map<number, SegmentMatch>();
  for (const chunk of findChunksInBox(graph, expandBoundingBox(getBoundingBox([point]), radiusM))) {
    if (isIncluded && !isIncluded(chunk.edge)) {
      continue;
    }
    const match = findNearestSegment(graph, chunk, point);
    if (match.distanceM <= (matchesByEdge.get(chunk.edge)?.distanceM ?? radiusM)) {
      matchesByEdge.set(chunk.edge, match);
    }
  }
  const projections: EdgeProjection[] = [];
  matchesByEdge.forEach((match, edge) => projections.push(toProjection(graph, edge, match)));
  return projections.sort((a, b) => a.distanceM - b.distanceM || a.edge - b.edge);
}
