import { getEdge, getEndBearingDeg, type RoadGraph, type RoadPath } from '../roads/index.ts';

/** A leg with its offsets from the start of the route. Junction n is between edges n - 1 and n. */
export interface MeasuredLeg {
  graph: RoadGraph;
  /** Directed edges. */
  edges: number[];
  /** Where the route enters each edge, and last where the leg ends. */
  offsetsM: number[];
}

/** Coordinates are rounded to about a meter, so a shorter edge has no meaningful bearing. */
const MIN_BEARING_LENGTH_M = 4;

export function hasBearing(graph: RoadGraph, directedEdge: number): boolean {
  return graph.lengthM[getEdge(directedEdge)] >= MIN_BEARING_LENGTH_M;
}

export function measureLegs(graph: RoadGraph, path: RoadPath): MeasuredLeg[] {
  let legStartM = 0;
  return path.map(({ edges, startM, endM }) => {
    const offsetsM = new Array<number>(edges.length + 1);
    offsetsM[0] = legStartM;
    let tailOffsetM = legStartM - startM;
    for (let index = 1; index < edges.length; index++) {
      tailOffsetM += graph.lengthM[getEdge(edges[index - 1])];
      offsetsM[index] = tailOffsetM;
    }
    legStartM = tailOffsetM + endM;
    offsetsM[edges.length] = legStartM;
    return { graph, edges, offsetsM };
  });
}

/** The heading on arrival at a junction. */
export function getEntryBearingDeg({ graph, edges }: MeasuredLeg, junction: number): number {
  let index = junction - 1;
  while (index > 0 && !hasBearing(graph, edges[index])) {
    index--;
  }
  return getEndBearingDeg(graph, edges[index]);
}

/** The heading on leaving a junction. */
export function getExitBearingDeg({ graph, edges }: MeasuredLeg, junction: number): number {
  let index = junction;
  while (index < edges.length - 1 && !hasBearing(graph, edges[index])) {
    index++;
  }
  return graph.startBearingDeg[edges[index]];
}
