/** Finds where a line of map nodes crosses the graph's edges without joining them. */
import { getBoundingBox, getDistanceM, interpolatePoint, type LatLon } from '@spanwise/core';
import { findChunksInBox, SEGMENTS_PER_CHUNK, type EdgeChunk } from '../graph/spatialIndex.ts';
import type { ImportContext } from './importContext.ts';
import type { NodeStore } from './nodeStore.ts';

export interface Intersection {
  edge: number;
  offsetM: number;
  point: LatLon;
}

/** Lines that meet at a narrow angle can cross near their shared node once they are rounded. */
const SHARED_NODE_RADIUS_M = 15;

/** The fraction along `c`-`d` at which it meets `a`-`b`, ends included. The arguments are map nodes. */
function intersectSegments(
  { latE5, lonE5 }: NodeStore,
  a: number,
  b: number,
  c: number,
  d: number,
) {
  const abX = lonE5[b] - lonE5[a];
  const abY = latE5[b] - latE5[a];
  const cdX = lonE5[d] - lonE5[c];
  const cdY = latE5[d] - latE5[c];
  const acX = lonE5[c] - lonE5[a];
  const acY = latE5[c] - latE5[a];
  const determinant = abX * cdY - abY * cdX;
  if (determinant === 0) {
    return null;
  }
  const abFraction = (acX * cdY - acY * cdX) / determinant;
  const cdFraction = (acX * abY - acY * abX) / determinant;
  const isOnBoth = abFraction >= 0 && abFraction <= 1 && cdFraction >= 0 && cdFraction <= 1;
  return isOnBoth ? cdFraction : null;
}

function intersectChunk(
  context: ImportContext,
  line: Int32Array,
  chunk: EdgeChunk,
): Intersection[] {
  const { nodes } = context.map;
  const { pointOffsetM } = context.network;
  const intersections: Intersection[] = [];
  for (let point = chunk.firstPoint; point < chunk.lastPoint; point++) {
    const start = context.sources.pointMapNode[point];
    const end = context.sources.pointMapNode[point + 1];
    for (let index = 1; index < line.length; index++) {
      const fraction = intersectSegments(nodes, line[index - 1], line[index], start, end);
      if (fraction !== null) {
        intersections.push({
          edge: chunk.edge,
          offsetM: pointOffsetM[point] + fraction * (pointOffsetM[point + 1] - pointOffsetM[point]),
          point: interpolatePoint(nodes.getPoint(start), nodes.getPoint(end), fraction),
        });
      }
    }
  }
  return intersections;
}

export function getEdgeMapNodes({ sources }: ImportContext, edge: number): Int32Array {
  return sources.pointMapNode.subarray(sources.firstPoint[edge], sources.firstPoint[edge + 1]);
}

function isNearSharedNode(context: ImportContext, line: Int32Array, intersection: Intersection) {
  return getEdgeMapNodes(context, intersection.edge).some(
    node =>
      getDistanceM(context.map.nodes.getPoint(node), intersection.point) <= SHARED_NODE_RADIUS_M &&
      line.includes(node),
  );
}

/** `line` holds map node indexes. Only the edges that pass `isCandidate` are tested. */
export function findIntersections(
  context: ImportContext,
  line: Int32Array,
  isCandidate: (edge: number) => boolean,
): Intersection[] {
  const found: Intersection[] = [];
  // A crossing exactly on a point is found on both of the point's segments.
  const isRepeat = ({ edge, offsetM }: Intersection) =>
    found.some(other => other.edge === edge && Math.abs(other.offsetM - offsetM) < 1);
  for (let start = 0; start < line.length - 1; start += SEGMENTS_PER_CHUNK) {
    const part = line.subarray(start, start + SEGMENTS_PER_CHUNK + 1);
    const box = getBoundingBox([...part].map(node => context.map.nodes.getPoint(node)));
    const chunks = findChunksInBox(context.network, box).filter(({ edge }) => isCandidate(edge));
    for (const intersection of chunks.flatMap(chunk => intersectChunk(context, part, chunk))) {
      if (!isRepeat(intersection) && !isNearSharedNode(context, line, intersection)) {
        found.push(intersection);
      }
    }
  }
  return found;
}
