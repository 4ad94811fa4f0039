/**
 * A shape is all that a turn depends on of one directed edge, packed into one integer. A search then
 * reads one array for each road at a junction, and not six of the graph's.
 */
import { memoizeByObject } from '../../memoize.ts';
import {
  getEdge,
  getEndBearingDeg,
  getNodeDegree,
  getWholeTurnAngleDeg,
  isFerry,
  isRoundabout,
  type RoadGraph,
} from '../../roads/index.ts';
import { createSharedArray } from '../../sharedArray.ts';

/** Turns at most this far apart are one maneuver, such as a turn across a median. */
export const TURN_WINDOW_M = 45;
/** About 16 m across. Reversing direction round a smaller ring is a hairpin. */
const MAX_SMALL_ROUNDABOUT_LENGTH_M = 50;

/** The start and end bearings take the lowest bits, and the flags those above. */
const BEARING_BITS = 9;
const BEARING_MASK = 2 ** BEARING_BITS - 1;

export const ShapeFlag = {
  /** Not against a one-way. */
  Open: 1 << 18,
  Ferry: 1 << 19,
  Roundabout: 1 << 20,
  SmallRoundabout: 1 << 21,
  /** Both nodes round to the same point, so the bearings mean nothing. */
  ZeroLength: 1 << 22,
  /** No turn before the edge counts toward a turn after it. */
  ResetsRecentTurn: 1 << 23,
  DeadEnd: 1 << 24,
  /** There is a choice of direction at the head. */
  EndsAtJunction: 1 << 25,
  /** Some turn onto the edge is part of a turn ban. */
  InTurnBan: 1 << 26,
} as const;

export function getShapeStartDeg(shape: number): number {
  return shape & BEARING_MASK;
}

export function getShapeEndDeg(shape: number): number {
  return (shape >> BEARING_BITS) & BEARING_MASK;
}

/** The change of heading between two consecutive directed edges. Positive is to the right. */
export function getShapeTurnDeg(fromShape: number, toShape: number): number {
  return getWholeTurnAngleDeg(getShapeEndDeg(fromShape), getShapeStartDeg(toShape));
}

function findNextRingEdge(graph: RoadGraph, directedEdge: number): number | null {
  const node = graph.headNode[directedEdge];
  for (let slot = graph.firstOutgoing[node]; slot < graph.firstOutgoing[node + 1]; slot++) {
    const next = graph.outgoing[slot];
    if (graph.isDirectionOpen[next] === 1 && isRoundabout(graph, next)) {
      return next;
    }
  }
  return null;
}

function isOnSmallRoundabout(graph: RoadGraph, startEdge: number): boolean {
  let lengthM = 0;
  let directedEdge: number | null = startEdge;
  while (directedEdge !== null && lengthM <= MAX_SMALL_ROUNDABOUT_LENGTH_M) {
    // At least a meter for each edge, so that a ring of zero-length edges ends the loop too.
    lengthM += Math.max(1, graph.lengthM[getEdge(directedEdge)]);
    directedEdge = findNextRingEdge(graph, directedEdge);
    if (directedEdge === startEdge) {
      return lengthM <= MAX_SMALL_ROUNDABOUT_LENGTH_M;
    }
  }
  return false;
}

function computeShape(graph: RoadGraph, directedEdge: number): number {
  const lengthM = graph.lengthM[getEdge(directedEdge)];
  const degree = getNodeDegree(graph, graph.headNode[directedEdge]);
  const isRing = isRoundabout(graph, directedEdge);
  return (
    graph.startBearingDeg[directedEdge] |
    (getEndBearingDeg(graph, directedEdge) << BEARING_BITS) |
    (graph.isDirectionOpen[directedEdge] ? ShapeFlag.Open : 0) |
    (isFerry(graph, directedEdge) ? ShapeFlag.Ferry : 0) |
    (isRing ? ShapeFlag.Roundabout : 0) |
    (isRing && isOnSmallRoundabout(graph, directedEdge) ? ShapeFlag.SmallRoundabout : 0) |
    (lengthM === 0 ? ShapeFlag.ZeroLength : 0) |
    (lengthM > TURN_WINDOW_M && !isRing ? ShapeFlag.ResetsRecentTurn : 0) |
    (degree === 1 ? ShapeFlag.DeadEnd : 0) |
    (degree > 2 ? ShapeFlag.EndsAtJunction : 0)
  );
}

/** By directed edge. */
export const getEdgeShapes = memoizeByObject((graph: RoadGraph) => {
  const shapes = createSharedArray(Int32Array, 2 * graph.edgeCount);
  for (let directedEdge = 0; directedEdge < shapes.length; directedEdge++) {
    shapes[directedEdge] = computeShape(graph, directedEdge);
  }
  for (const directedEdge of graph.turns.transitionDirectedEdge) {
    shapes[directedEdge] |= ShapeFlag.InTurnBan;
  }
  return shapes;
});
