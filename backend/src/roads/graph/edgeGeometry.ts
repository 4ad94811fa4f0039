import { getBearingDeg, interpolatePoint, type LatLon } from '@spanwise/core';
import { COORDINATE_SCALE, type RoadGeometry } from './roadGraph.ts';

export type EdgePoints = Pick<
  RoadGeometry,
  'firstPoint' | 'pointLatE5' | 'pointLonE5' | 'pointOffsetM'
>;

export function getPoint(graph: EdgePoints, pointIndex: number): LatLon {
  return {
    lat: graph.pointLatE5[pointIndex] / COORDINATE_SCALE,
    lon: graph.pointLonE5[pointIndex] / COORDINATE_SCALE,
  };
}

export function getEdgePoints(graph: EdgePoints, edge: number): LatLon[] {
  const points: LatLon[] = [];
  for (let index = graph.firstPoint[edge]; index < graph.firstPoint[edge + 1]; index++) {
    points.push(getPoint(graph, index));
  }
  return points;
}

/** The index of the point that begins the segment holding `offsetM`, clamped to the edge. */
function findSegmentStart(graph: EdgePoints, edge: number, offsetM: number): number {
  let low = graph.firstPoint[edge];
  let high = graph.firstPoint[edge + 1] - 2;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (graph.pointOffsetM[middle] <= offsetM) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

export function getPointOnEdge(graph: EdgePoints, edge: number, offsetM: number): LatLon {
  const index = findSegmentStart(graph, edge, offsetM);
  const segmentLengthM = graph.pointOffsetM[index + 1] - graph.pointOffsetM[index];
  const fraction =
    segmentLengthM === 0 ? 0 : (offsetM - graph.pointOffsetM[index]) / segmentLengthM;
  return interpolatePoint(
    getPoint(graph, index),
    getPoint(graph, index + 1),
    Math.min(1, Math.max(0, fraction)),
  );
}

/** The bearing of the forward direction at `offsetM`. */
export function getBearingOnEdge(graph: EdgePoints, edge: number, offsetM: number): number {
  const index = findSegmentStart(graph, edge, offsetM);
  return getBearingDeg(getPoint(graph, index), getPoint(graph, index + 1));
}

/** The points from `fromM` to `toM`, which run backward when `fromM` is the greater. */
export function sliceEdge(graph: EdgePoints, edge: number, fromM: number, toM: number): LatLon[] {
  const startM = Math.min(fromM, toM);
  const endM = Math.max(fromM, toM);
  const lastIndex = graph.firstPoint[edge + 1] - 1;
  const points = [getPointOnEdge(graph, edge, startM)];
  let index = findSegmentStart(graph, edge, startM) + 1;
  while (index < lastIndex && graph.pointOffsetM[index] < endM) {
    points.push(getPoint(graph, index));
    index++;
  }
  points.push(getPointOnEdge(graph, edge, endM));
  return fromM <= toM ? points : points.reverse();
}
