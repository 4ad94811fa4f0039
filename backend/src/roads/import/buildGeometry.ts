import { getBearingDeg, getDistanceM } from '@spanwise/core';
import Flatbush from 'flatbush';
import { getPoint, getPointOnEdge, type EdgePoints } from '../graph/edgeGeometry.ts';
import { BACKWARD, FORWARD, toDirectedEdge } from '../graph/edges.ts';
import type { RoadGeometry } from '../graph/roadGraph.ts';
import { SEGMENTS_PER_CHUNK, type SpatialIndex } from '../graph/spatialIndex.ts';
import { NumberList } from './columns.ts';
import type { NodeStore } from './nodeStore.ts';
import type { EdgeSources } from './splitWays.ts';

/** A bearing is taken over this distance, since coordinates are rounded to about a meter. */
const BEARING_BASELINE_M = 15;
const TREE_NODE_SIZE = 16;

function buildSpatialIndex(points: EdgePoints, edgeCount: number): SpatialIndex {
  const { firstPoint, pointLatE5, pointLonE5 } = points;
  const edges = new NumberList(Uint32Array);
  const starts = new NumberList(Uint32Array);
  for (let edge = 0; edge < edgeCount; edge++) {
    for (
      let start = firstPoint[edge];
      start < firstPoint[edge + 1] - 1;
      start += SEGMENTS_PER_CHUNK
    ) {
      edges.push(edge);
      starts.push(start);
    }
  }
  const chunkEdge = edges.toArray();
  const chunkFirstPoint = starts.toArray();
  const tree = new Flatbush(chunkEdge.length, TREE_NODE_SIZE, Int32Array);
  chunkFirstPoint.forEach((start, chunk) => {
    const end = Math.min(start + SEGMENTS_PER_CHUNK, firstPoint[chunkEdge[chunk] + 1] - 1);
    let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
    for (let point = start; point <= end; point++) {
      west = Math.min(west, pointLonE5[point]);
      south = Math.min(south, pointLatE5[point]);
      east = Math.max(east, pointLonE5[point]);
      north = Math.max(north, pointLatE5[point]);
    }
    tree.add(west, south, east, north);
  });
  tree.finish();
  return { tree: new Uint8Array(tree.data), chunkEdge, chunkFirstPoint };
}

function measureBearingDeg(points: EdgePoints, edge: number, fromPoint: number, toM: number) {
  const bearingDeg = getBearingDeg(getPoint(points, fromPoint), getPointOnEdge(points, edge, toM));
  return Math.round(bearingDeg) % 360;
}

export function buildGeometry(nodes: NodeStore, sources: EdgeSources): RoadGeometry {
  const { edgeCount, firstPoint, pointMapNode } = sources;
  const points: EdgePoints = {
    firstPoint,
    pointLatE5: pointMapNode.map(mapNode => nodes.latE5[mapNode]),
    pointLonE5: pointMapNode.map(mapNode => nodes.lonE5[mapNode]),
    pointOffsetM: new Float32Array(pointMapNode.length),
  };
  const lengthM = new Float32Array(edgeCount);
  const startBearingDeg = new Uint16Array(2 * edgeCount);
  for (let edge = 0; edge < edgeCount; edge++) {
    const first = firstPoint[edge];
    const last = firstPoint[edge + 1] - 1;
    let offsetM = 0;
    for (let point = first + 1; point <= last; point++) {
      offsetM += getDistanceM(getPoint(points, point - 1), getPoint(points, point));
      points.pointOffsetM[point] = offsetM;
    }
    lengthM[edge] = offsetM;
    const forwardDeg = measureBearingDeg(points, edge, first, BEARING_BASELINE_M);
    const backwardDeg = measureBearingDeg(points, edge, last, offsetM - BEARING_BASELINE_M);
    startBearingDeg[toDirectedEdge(edge, FORWARD)] = forwardDeg;
    startBearingDeg[toDirectedEdge(edge, BACKWARD)] = backwardDeg;
  }
  return {
    ...points,
    lengthM,
    startBearingDeg,
    spatialIndex: buildSpatialIndex(points, edgeCount),
  };
}
