/** Joins spans end to end, so that a highway is one line on the map and can be simplified. */
import { getBoundingBox, type BoundingBox, type LatLon } from '@spanwise/core';
import Flatbush from 'flatbush';
import {
  BACKWARD,
  FORWARD,
  getEdge,
  getJunctionAngleDeg,
  getOutgoingEdges,
  getPointOnEdge,
  reverseDirectedEdge,
  sliceEdge,
  toDirectedEdge,
  toEdgeOffsetM,
  type PathLeg,
  type RoadGraph,
} from '../../roads/index.ts';
import type { EdgeSpan } from '../spans.ts';

/** Bounds the part of a stroke that a small box can draw needlessly. */
const MAX_EXTENSION_M = 10_000;

export interface Stroke extends PathLeg {
  lengthM: number;
}

/** Leaves out the shape of each edge that is shorter than `toleranceM`. */
export function getStrokePoints(graph: RoadGraph, stroke: Stroke, toleranceM: number): LatLon[] {
  const points: LatLon[] = [];
  for (const [index, directedEdge] of stroke.edges.entries()) {
    const edge = getEdge(directedEdge);
    const isLast = index === stroke.edges.length - 1;
    const fromM = toEdgeOffsetM(graph, directedEdge, index === 0 ? stroke.startM : 0);
    const toM = toEdgeOffsetM(graph, directedEdge, isLast ? stroke.endM : graph.lengthM[edge]);
    if (index > 0 && graph.lengthM[edge] < toleranceM) {
      points.push(getPointOnEdge(graph, edge, toM));
    } else {
      points.push(...sliceEdge(graph, edge, fromM, toM));
    }
  }
  return points;
}

/** Follows the straightest of the `unused` edges onward from `start`, removing each from the set. */
function extendStroke(graph: RoadGraph, start: number, unused: Set<number>): number[] {
  const edges: number[] = [];
  for (let current = start, lengthM = 0; lengthM < MAX_EXTENSION_M;) {
    const getAngleDeg = (next: number) => Math.abs(getJunctionAngleDeg(graph, current, next));
    const next = [...getOutgoingEdges(graph, graph.headNode[current])]
      .filter(directedEdge => unused.has(getEdge(directedEdge)))
      .sort((first, second) => getAngleDeg(first) - getAngleDeg(second))
      .at(0);
    if (next === undefined) {
      break;
    }
    unused.delete(getEdge(next));
    edges.push(next);
    lengthM += graph.lengthM[getEdge(next)];
    current = next;
  }
  return edges;
}

function joinEdges(graph: RoadGraph, wholeEdges: Iterable<number>): Stroke[] {
  const unused = new Set(wholeEdges);
  const strokes: Stroke[] = [];
  for (const edge of unused) {
    unused.delete(edge);
    const after = extendStroke(graph, toDirectedEdge(edge, FORWARD), unused);
    const before = extendStroke(graph, toDirectedEdge(edge, BACKWARD), unused);
    const edges = [
      ...before.reverse().map(reverseDirectedEdge),
      toDirectedEdge(edge, FORWARD),
      ...after,
    ];
    const lengthsM = edges.map(directedEdge => graph.lengthM[getEdge(directedEdge)]);
    const lengthM = lengthsM.reduce((totalM, edgeLengthM) => totalM + edgeLengthM);
    strokes.push({ edges, startM: 0, endM: lengthsM[lengthsM.length - 1], lengthM });
  }
  return strokes;
}

export function buildStrokes(graph: RoadGraph, spans: readonly EdgeSpan[]): Stroke[] {
  const isWhole = (span: EdgeSpan) => span.startM === 0 && span.endM === graph.lengthM[span.edge];
  const partialStrokes = spans
    .filter(span => !isWhole(span))
    .map(({ edge, startM, endM }) => ({
      edges: [toDirectedEdge(edge, FORWARD)],
      startM,
      endM,
      lengthM: endM - startM,
    }));
  const wholeEdges = spans.filter(isWhole).map(span => span.edge);
  return joinEdges(graph, wholeEdges).concat(partialStrokes);
}

/** Returns a function that finds the items whose strokes may intersect a box. */
export function indexByStroke<Item extends { stroke: Stroke }>(graph: RoadGraph, items: Item[]) {
  if (items.length === 0) {
    return (): Item[] => [];
  }
  const index = new Flatbush(items.length);
  for (const { stroke } of items) {
    const { west, south, east, north } = getBoundingBox(getStrokePoints(graph, stroke, 0));
    index.add(west, south, east, north);
  }
  index.finish();
  return ({ west, south, east, north }: BoundingBox): Item[] =>
    index.search(west, south, east, north).map(itemIndex => items[itemIndex]);
}
