// A spatial index of line segments, so that the cost of a fix does not depend on the route length.
import {
  expandBoundingBox,
  getBearingDeg,
  getBoundingBox,
  interpolatePoint,
  projectOntoSegment,
  type LatLon,
  type MeasuredLine,
} from '@spanwise/core';
import Flatbush from 'flatbush';

/** Flatbush ranks by distance to a bounding box, so several candidates are measured exactly. */
const NEAREST_CANDIDATE_COUNT = 16;

interface Segment {
  lineIndex: number;
  pointIndex: number;
}

export interface SegmentIndex {
  lines: readonly MeasuredLine[];
  segments: readonly Segment[];
  /** Null when there is no segment, because Flatbush cannot be empty. */
  tree: Flatbush | null;
}

/** The point of one segment that is nearest to a query point. */
export interface LineProjection {
  lineIndex: number;
  point: LatLon;
  offsetM: number;
  distanceM: number;
  bearingDeg: number;
}

/** Mercator has the same scale on both axes, which a nearest-neighbor search requires. */
function toMercatorY(lat: number): number {
  return (Math.asinh(Math.tan((lat * Math.PI) / 180)) * 180) / Math.PI;
}

/** Omits zero-length segments, which have no bearing. */
function listSegments({ offsetsM }: MeasuredLine, lineIndex: number): Segment[] {
  const segments: Segment[] = [];
  for (let pointIndex = 0; pointIndex < offsetsM.length - 1; pointIndex++) {
    if (offsetsM[pointIndex + 1] > offsetsM[pointIndex]) {
      segments.push({ lineIndex, pointIndex });
    }
  }
  return segments;
}

export function createSegmentIndex(lines: readonly MeasuredLine[]): SegmentIndex {
  const segments = lines.flatMap(listSegments);
  if (segments.length === 0) {
    return { lines, segments, tree: null };
  }
  const tree = new Flatbush(segments.length);
  for (const { lineIndex, pointIndex } of segments) {
    const box = getBoundingBox(lines[lineIndex].points.slice(pointIndex, pointIndex + 2));
    tree.add(box.west, toMercatorY(box.south), box.east, toMercatorY(box.north));
  }
  tree.finish();
  return { lines, segments, tree };
}

function projectPoint(index: SegmentIndex, segmentId: number, point: LatLon): LineProjection {
  const { lineIndex, pointIndex } = index.segments[segmentId];
  const { points, offsetsM } = index.lines[lineIndex];
  const start = points[pointIndex];
  const end = points[pointIndex + 1];
  const { fraction, distanceM } = projectOntoSegment(point, start, end);
  return {
    lineIndex,
    point: interpolatePoint(start, end, fraction),
    offsetM: offsetsM[pointIndex] + (offsetsM[pointIndex + 1] - offsetsM[pointIndex]) * fraction,
    distanceM,
    bearingDeg: getBearingDeg(start, end),
  };
}

export function findProjectionsWithin(
  index: SegmentIndex,
  point: LatLon,
  radiusM: number,
): LineProjection[] {
  const { west, south, east, north } = expandBoundingBox(getBoundingBox([point]), radiusM);
  const segmentIds = index.tree?.search(west, toMercatorY(south), east, toMercatorY(north)) ?? [];
  return segmentIds
    .map(segmentId => projectPoint(index, segmentId, point))
    .filter(projection => projection.distanceM <= radiusM);
}

export function findLowestCost(
  projections: readonly LineProjection[],
  getCost: (projection: LineProjection) => number,
): LineProjection | null {
  let best: LineProjection | null = null;
  let bestCost = Infinity;
  for (const projection of projections) {
    const cost = getCost(projection);
    if (cost < bestCost) {
      best = projection;
      bestCost = cost;
    }
  }
  return best;
}

export function findNearestProjection(index: SegmentIndex, point: LatLon): LineProjection | null {
  const segmentIds =
    index.tree?.neighbors(point.lon, toMercatorY(point.lat), NEAREST_CANDIDATE_COUNT) ?? [];
  const projections = segmentIds.map(segmentId => projectPoint(index, segmentId, point));
  return findLowestCost(projections, projection => projection.distanceM);
}
