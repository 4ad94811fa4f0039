import {
  getEdge,
  getEndBearingDeg,
  getJunctionAngleDeg,
  getWholeTurnAngleDeg,
  isRoundabout,
  type RoadGraph,
} from '../../roads/index.ts';

/** Turns at most this far apart are one maneuver, such as a turn across a median. */
const TURN_WINDOW_M = 45;
/** About 16 m across. Reversing direction round a smaller ring is a hairpin. */
const MAX_SMALL_ROUNDABOUT_LENGTH_M = 50;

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

/** The change of heading since the road by which the route entered its roundabout. */
function getTurnSinceEntryDeg(graph: RoadGraph, link: PathLink): number {
  let entry: PathLink | null = link;
  while (entry && isRoundabout(graph, entry.directedEdge)) {
    entry = findPreviousEdgeLink(entry);
  }
  if (!entry) {
    return 0;
  }
  const entryBearingDeg = getEndBearingDeg(graph, entry.directedEdge);
  return getWholeTurnAngleDeg(entryBearingDeg, getEndBearingDeg(graph, link.directedEdge));
}

/** Whether no turn before this edge counts toward a turn after it. */
export function isTurnHistoryReset(graph: RoadGraph, directedEdge: number): boolean {
  return graph.lengthM[getEdge(directedEdge)] > TURN_WINDOW_M && !isRoundabout(graph, directedEdge);
}

/**
 * The largest signed change of heading that ends at the head of the link's edge and begins at a
 * junction within the window. Going round a roundabout counts only if it is a small one.
 */
export function getRecentTurnDeg(graph: RoadGraph, link: PathLink): number {
  const lastEdge = link.directedEdge;
  if (isRoundabout(graph, lastEdge)) {
    return isOnSmallRoundabout(graph, lastEdge) ? getTurnSinceEntryDeg(graph, link) : 0;
  }
  let largestDeg = 0;
  let totalDeg = 0;
  let windowM = 0;
  let current: PathLink | null = link;
  while (true) {
    const { directedEdge } = current;
    windowM += graph.lengthM[getEdge(directedEdge)];
    if (windowM > TURN_WINDOW_M || isRoundabout(graph, directedEdge)) {
      return largestDeg;
    }
    current = findPreviousEdgeLink(current);
    if (!current) {
      return largestDeg;
    }
    totalDeg +=
      getJunctionAngleDeg(graph, current.directedEdge, directedEdge) +
      getWholeTurnAngleDeg(
        graph.startBearingDeg[directedEdge],
        getEndBearingDeg(graph, directedEdge),
      );
    if (Math.abs(totalDeg) > Math.abs(largestDeg)) {
      largestDeg = totalDeg;
    }
  }
}
