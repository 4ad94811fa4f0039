import { getEdge, getWholeTurnAngleDeg, type RoadGraph } from '../../roads/index.ts';
import {
  getShapeEndDeg,
  getShapeStartDeg,
  getShapeTurnDeg,
  ShapeFlag,
  TURN_WINDOW_M,
} from '../costs/edgeShapes.ts';

/** The part of a label that holds its path. */
export interface PathLink {
  parent: PathLink | null;
  directedEdge: number;
}

/** The link at the head of the edge before that of `link`; null after an origin or a turn back. */
function findPreviousEdgeLink({ parent, directedEdge }: PathLink): PathLink | null {
  let previous = parent;
  while (previous && previous.directedEdge === directedEdge) {
    previous = previous.parent;
  }
  const isTurnBack = previous && getEdge(previous.directedEdge) === getEdge(directedEdge);
  return isTurnBack ? null : previous;
}

/** The change of heading since the road by which the route entered its roundabout. */
function getTurnSinceEntryDeg(shapes: Int32Array, link: PathLink): number {
  let entry: PathLink | null = link;
  while (entry && shapes[entry.directedEdge] & ShapeFlag.Roundabout) {
    entry = findPreviousEdgeLink(entry);
  }
  if (!entry) {
    return 0;
  }
  const entryBearingDeg = getShapeEndDeg(shapes[entry.directedEdge]);
  return getWholeTurnAngleDeg(entryBearingDeg, getShapeEndDeg(shapes[link.directedEdge]));
}

/**
 * The largest signed change of heading that ends at the head of the link's edge and begins at a
 * junction within the window. Going round a roundabout counts only if it is a small one.
 */
function measureRecentTurnDeg(graph: RoadGraph, shapes: Int32Array, link: PathLink): number {
  if (shapes[link.directedEdge] & ShapeFlag.SmallRoundabout) {
    return getTurnSinceEntryDeg(shapes, link);
  }
  let largestDeg = 0;
  let totalDeg = 0;
  let windowM = 0;
  let current: PathLink | null = link;
  while (true) {
    const shape = shapes[current.directedEdge];
    windowM += graph.lengthM[getEdge(current.directedEdge)];
    if (windowM > TURN_WINDOW_M || shape & ShapeFlag.Roundabout) {
      return largestDeg;
    }
    current = findPreviousEdgeLink(current);
    if (!current) {
      return largestDeg;
    }
    totalDeg +=
      getShapeTurnDeg(shapes[current.directedEdge], shape) +
      getWholeTurnAngleDeg(getShapeStartDeg(shape), getShapeEndDeg(shape));
    if (Math.abs(totalDeg) > Math.abs(largestDeg)) {
      largestDeg = totalDeg;
    }
  }
}

/** See `measureRecentTurnDeg`. Most edges are too long to have a recent turn. */
export function getRecentTurnDeg(graph: RoadGraph, shapes: Int32Array, link: PathLink): number {
  return shapes[link.directedEdge] & ShapeFlag.ResetsRecentTurn
    ? 0
    : measureRecentTurnDeg(graph, shapes, link);
}
