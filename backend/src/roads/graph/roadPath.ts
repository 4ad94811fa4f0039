import { FORWARD, getDirection, getEdge } from './edges.ts';
import type { RoadGeometry } from './roadGraph.ts';

/** A drive between two stops. Unlike the graph's offsets, these run in the direction of travel. */
export interface PathLeg {
  /** Directed edges in driving order; at least one. */
  edges: number[];
  /** Meters from the tail of the first directed edge. */
  startM: number;
  /** Meters from the tail of the last directed edge. */
  endM: number;
}

/** Each leg starts where the previous one ends: on the same directed edge, or on its reverse. */
export type RoadPath = PathLeg[];

/** Converts an offset along a directed edge to an offset along its edge, and back. */
export function toEdgeOffsetM(graph: RoadGeometry, directedEdge: number, offsetM: number): number {
  return getDirection(directedEdge) === FORWARD
    ? offsetM
    : graph.lengthM[getEdge(directedEdge)] - offsetM;
}
