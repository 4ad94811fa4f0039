import type { LatLon } from '@spanwise/core';
import {
  EdgeFlag,
  COORDINATE_SCALE,
  type RoadAttributes,
  type RoadGeometry,
  type RoadGraph,
  type RoadTopology,
} from './roadGraph.ts';
import { getOptionalString } from './strings.ts';

export const FORWARD = 0;
export const BACKWARD = 1;

/** Bit `1 << direction` is set for each direction of travel that a fact applies to. */
export const DirectionMask = { Forward: 1, Backward: 2, Both: 3 } as const;

export function toDirectedEdge(edge: number, direction: number): number {
  return 2 * edge + direction;
}

export function getEdge(directedEdge: number): number {
  return directedEdge >>> 1;
}

export function getDirection(directedEdge: number): number {
  return directedEdge & 1;
}

export function reverseDirectedEdge(directedEdge: number): number {
  return directedEdge ^ 1;
}

export function includesDirection(directionMask: number, direction: number): boolean {
  return (directionMask & (1 << direction)) !== 0;
}

export function getTailNode(graph: RoadTopology, directedEdge: number): number {
  return graph.headNode[reverseDirectedEdge(directedEdge)];
}

/** Every directed edge that leaves `node`, those against a one-way included. */
export function getOutgoingEdges(graph: RoadTopology, node: number): Int32Array {
  return graph.outgoing.subarray(graph.firstOutgoing[node], graph.firstOutgoing[node + 1]);
}

/** The number of edges that meet at `node`: 1 at a dead end. */
export function getNodeDegree({ firstOutgoing }: RoadTopology, node: number): number {
  return firstOutgoing[node + 1] - firstOutgoing[node];
}

export function getNodePoint(graph: RoadTopology, node: number): LatLon {
  return {
    lat: graph.nodeLatE5[node] / COORDINATE_SCALE,
    lon: graph.nodeLonE5[node] / COORDINATE_SCALE,
  };
}

/** True when the edge has any of the `EdgeFlag` bits in `flags`. */
export function hasEdgeFlag(graph: RoadAttributes, edge: number, flags: number): boolean {
  return (graph.edgeFlags[edge] & flags) !== 0;
}

export function isFerry(graph: RoadAttributes, directedEdge: number): boolean {
  return hasEdgeFlag(graph, getEdge(directedEdge), EdgeFlag.Ferry);
}

export function isRoundabout(graph: RoadAttributes, directedEdge: number): boolean {
  return hasEdgeFlag(graph, getEdge(directedEdge), EdgeFlag.Roundabout);
}

export function isOneWay(graph: RoadAttributes, edge: number): boolean {
  return (
    graph.isDirectionOpen[toDirectedEdge(edge, FORWARD)] !==
    graph.isDirectionOpen[toDirectedEdge(edge, BACKWARD)]
  );
}

/** The bearing of travel on arrival at the head node. */
export function getEndBearingDeg(graph: RoadGeometry, directedEdge: number): number {
  return (graph.startBearingDeg[reverseDirectedEdge(directedEdge)] + 180) % 360;
}

/** `getTurnAngleDeg` for whole degrees. A floating-point remainder is slow in a search. */
export function getWholeTurnAngleDeg(fromBearingDeg: number, toBearingDeg: number): number {
  return ((toBearingDeg - fromBearingDeg + 540) % 360) - 180;
}

/** The change of heading between two consecutive directed edges. Positive is to the right. */
export function getJunctionAngleDeg(graph: RoadGeometry, from: number, to: number): number {
  return getWholeTurnAngleDeg(getEndBearingDeg(graph, from), graph.startBearingDeg[to]);
}

export function getRoadName(graph: RoadGraph, edge: number): string | null {
  return getOptionalString(graph.strings, graph.nameStringId[edge]);
}

/** For example "SH 1". */
export function getRoadNumber(graph: RoadGraph, edge: number): string | null {
  return getOptionalString(graph.strings, graph.numberStringId[edge]);
}

/** The road's name, else its number. */
export function getRoadLabel(graph: RoadGraph, edge: number): string | null {
  return getRoadName(graph, edge) ?? getRoadNumber(graph, edge);
}

/** The lowest posted limit that applies to a truck, or null when the road data has none. */
export function getSpeedLimitKmh(graph: RoadAttributes, directedEdge: number): number | null {
  const limitDeciKmh = graph.speedLimitDeciKmh[directedEdge];
  return limitDeciKmh === 0 ? null : limitDeciKmh / 10;
}
