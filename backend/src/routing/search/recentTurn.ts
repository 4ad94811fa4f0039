import { getTurnAngleDeg } from '@spanwise/core';
import {
  EdgeFlag,
  getEdge,
  getEndBearingDeg,
  getJunctionAngleDeg,
  hasEdgeFlag,
  type RoadGraph,
} from '../../roads/index.ts';
import { NO_LABEL, type LabelStore } from './LabelStore.ts';

/** Turns at most this far apart are one maneuver, such as a turn across a median. */
const TURN_WINDOW_M = 45;

/** The label at the head of the edge before that of `label`; NO_LABEL after an origin or a turn back. */
function findPreviousEdgeLabel({ parent, directedEdge }: LabelStore, label: number): number {
  let previous = parent[label];
  while (previous !== NO_LABEL && directedEdge[previous] === directedEdge[label]) {
    previous = parent[previous];
  }
  const isTurnBack =
    previous !== NO_LABEL && getEdge(directedEdge[previous]) === getEdge(directedEdge[label]);
  return isTurnBack ? NO_LABEL : previous;
}

/**
 * The largest signed change of heading that ends at the head of the label's edge and begins at a
 * junction within the window. Going round a roundabout does not count.
 */
export function getRecentTurnDeg(graph: RoadGraph, labels: LabelStore, label: number): number {
  let largestDeg = 0;
  let totalDeg = 0;
  let windowM = 0;
  let current = label;
  while (true) {
    const directedEdge = labels.directedEdge[current];
    const edge = getEdge(directedEdge);
    windowM += graph.lengthM[edge];
    if (windowM > TURN_WINDOW_M || hasEdgeFlag(graph, edge, EdgeFlag.Roundabout)) {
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
