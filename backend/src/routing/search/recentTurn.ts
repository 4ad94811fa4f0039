import { getTurnAngleDeg } from '@spanwise/core';
import {
  getEdge,
  getEndBearingDeg,
  getJunctionAngleDeg,
  isRoundabout,
  type RoadGraph,
} from '../../roads/index.ts';
import { NO_LABEL, type LabelStore } from './LabelStore.ts';

/** Turns at most this far apart are one maneuver, such as a turn across a median. */
const TURN_WINDOW_M = 45;
/** About 16 m across. Reversing direction round a smaller ring is a hairpin. */
const MAX_SMALL_ROUNDABOUT_LENGTH_M = 50;

type LabelChain = Pick<LabelStore, 'parent' | 'directedEdge'>;

/** The label at the head of the edge before that of `label`; NO_LABEL after an origin or a turn back. */
function findPreviousEdgeLabel({ parent, directedEdge }: LabelChain, label: number): number {
  let previous = parent[label];
  while (previous !== NO_LABEL && directedEdge[previous] === directedEdge[label]) {
    previous = parent[previous];
  }
  const isTurnBack =
    previous !== NO_LABEL && getEdge(directedEdge[previous]) === getEdge(directedEdge[label]);
  return isTurnBack ? NO_LABEL : previous;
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
function getTurnSinceEntryDeg(graph: RoadGraph, labels: LabelChain, label: number): number {
  let entry = label;
  while (entry !== NO_LABEL && isRoundabout(graph, labels.directedEdge[entry])) {
    entry = findPreviousEdgeLabel(labels, entry);
  }
  if (entry === NO_LABEL) {
    return 0;
  }
  const entryBearingDeg = getEndBearingDeg(graph, labels.directedEdge[entry]);
  return getTurnAngleDeg(entryBearingDeg, getEndBearingDeg(graph, labels.directedEdge[label]));
}

/**
 * The largest signed change of heading that ends at the head of the label's edge and begins at a
 * junction within the window. Going round a roundabout counts only if it is a small one.
 */
export function getRecentTurnDeg(graph: RoadGraph, labels: LabelChain, label: number): number {
  const lastEdge = labels.directedEdge[label];
  if (isRoundabout(graph, lastEdge)) {
    return isOnSmallRoundabout(graph, lastEdge) ? getTurnSinceEntryDeg(graph, labels, label) : 0;
  }
  let largestDeg = 0;
  let totalDeg = 0;
  let windowM = 0;
  let current = label;
  while (true) {
    const directedEdge = labels.directedEdge[current];
    const edge = getEdge(directedEdge);
    windowM += graph.lengthM[edge];
    if (windowM > TURN_WINDOW_M || isRoundabout(graph, directedEdge)) {
      return largestDeg;
    }
    current = findPreviousEdgeLabel(labels, current);
    if (current === NO_LABEL) {
      return largestDeg;
    }
    totalDeg +=
      getJunctionAngleDeg(graph, labels.directedEdge[current], directedEdge) +
      getTurnAngleDeg(graph.startBearingDeg[directedEdge], getEndBearingDeg(graph, directedEdge));
    if (Math.abs(totalDeg) > Math.abs(largestDeg)) {
      largestDeg = totalDeg;
    }
  }
}
