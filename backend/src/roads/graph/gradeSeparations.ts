import type { LatLon } from '@spanwise/core';
import { getPointOnEdge } from './edgeGeometry.ts';
import type { RoadGraph } from './roadGraph.ts';

export const NO_EDGE = -1;

export interface EdgePosition {
  edge: number;
  offsetM: number;
}

/**
 * A point at which something passes over a road. Where two roads cross without a junction and the
 * map does not say which is on top, the crossing is recorded both ways round.
 */
export interface GradeSeparation {
  point: LatLon;
  lower: EdgePosition;
  /** Null when a railway, path or pipeline passes over. */
  upper: EdgePosition | null;
}

export interface GradeSeparationTable {
  /** By lower edge, plus one: the range of the edge's entries in the other arrays. */
  firstEntry: Int32Array;
  lowerOffsetM: Float32Array;
  upperEdge: Int32Array;
  upperOffsetM: Float32Array;
}

/** The points at which something passes over `edge`. */
export function getGradeSeparationsAbove(graph: RoadGraph, edge: number): GradeSeparation[] {
  const { firstEntry, lowerOffsetM, upperEdge, upperOffsetM } = graph.gradeSeparations;
  const separations: GradeSeparation[] = [];
  for (let entry = firstEntry[edge]; entry < firstEntry[edge + 1]; entry++) {
    const isRoadAbove = upperEdge[entry] !== NO_EDGE;
    separations.push({
      point: getPointOnEdge(graph, edge, lowerOffsetM[entry]),
      lower: { edge, offsetM: lowerOffsetM[entry] },
      upper: isRoadAbove ? { edge: upperEdge[entry], offsetM: upperOffsetM[entry] } : null,
    });
  }
  return separations;
}
