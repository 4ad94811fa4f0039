import { getBoundingBox, getDistanceM, type LatLon, type Place } from '@spanwise/core';
import { getPointOnEdge } from '../../graph/edgeGeometry.ts';
import { BACKWARD, FORWARD, hasEdgeFlag, toDirectedEdge } from '../../graph/edges.ts';
import { EdgeFlag, type RoadGraph } from '../../graph/roadGraph.ts';
import { getString, NO_STRING } from '../../graph/strings.ts';
import { groupIndexesByKey } from '../../hierarchy/adjacency.ts';
import { appendToGroup } from '../columns.ts';
import { DisjointSets } from '../disjointSets.ts';
import type { FindLocality } from './localityFinder.ts';

interface StreetPoint extends LatLon {
  edge: number;
}

/** 0.005 degrees. Edges of one name in touching cells are one street, despite a short gap. */
const CELL_SIZE_E5 = 500;
const CELLS_PER_ROW = 100_000;
const NEIGHBOR_CELL_OFFSETS = [1, CELLS_PER_ROW - 1, CELLS_PER_ROW, CELLS_PER_ROW + 1];
const NO_STOPPING_FLAGS =
  EdgeFlag.Bridge | EdgeFlag.Tunnel | EdgeFlag.Roundabout | EdgeFlag.NoMotorVehicles;

function getCell(graph: RoadGraph, edge: number, direction: number): number {
  const node = graph.headNode[toDirectedEdge(edge, direction)];
  const row = Math.floor(graph.nodeLatE5[node] / CELL_SIZE_E5);
  return row * CELLS_PER_ROW + Math.floor(graph.nodeLonE5[node] / CELL_SIZE_E5);
}

function splitIntoStreets(graph: RoadGraph, edges: number[]): number[][] {
  const sets = new DisjointSets();
  const cells = new Set<number>();
  for (const edge of edges) {
    const startCell = getCell(graph, edge, BACKWARD);
    const endCell = getCell(graph, edge, FORWARD);
    cells.add(startCell).add(endCell);
    sets.joinSets(startCell, endCell);
  }
  for (const cell of cells) {
    for (const offset of NEIGHBOR_CELL_OFFSETS) {
      if (cells.has(cell + offset)) {
        sets.joinSets(cell, cell + offset);
      }
    }
  }
  return sets.groupItems(edges, edge => getCell(graph, edge, FORWARD));
}

/** The most central of the points at which a vehicle can stop. */
function selectStreetPoint(graph: RoadGraph, points: StreetPoint[]): LatLon {
  const box = getBoundingBox(points);
  const center = { lat: (box.south + box.north) / 2, lon: (box.west + box.east) / 2 };
  const stoppingPoints = points.filter(({ edge }) => !hasEdgeFlag(graph, edge, NO_STOPPING_FLAGS));
  return (stoppingPoints.length > 0 ? stoppingPoints : points).reduce((best, point) =>
    getDistanceM(center, point) < getDistanceM(center, best) ? point : best,
  );
}

/** `stringIds` has a label for each edge. */
function* listLabeledRoads(
  graph: RoadGraph,
  stringIds: Uint32Array,
  findLocality: FindLocality,
): Generator<Place> {
  const labelIds = stringIds.map((stringId, edge) =>
    hasEdgeFlag(graph, edge, EdgeFlag.Ferry) ? NO_STRING : stringId,
  );
  const stringCount = graph.strings.firstByte.length - 1;
  const { first, indexes } = groupIndexesByKey(labelIds, stringCount);
  for (let labelId = NO_STRING + 1; labelId < stringCount; labelId++) {
    const edges = [...indexes.subarray(first[labelId], first[labelId + 1])];
    for (const streetEdges of splitIntoStreets(graph, edges)) {
      const pointsByLocality = new Map<string | null, StreetPoint[]>();
      for (const edge of streetEdges) {
        const { lat, lon } = getPointOnEdge(graph, edge, graph.lengthM[edge] / 2);
        appendToGroup(pointsByLocality, findLocality({ lat, lon }), { lat, lon, edge });
      }
      for (const [locality, points] of pointsByLocality) {
        const { lat, lon } = selectStreetPoint(graph, points);
        yield { name: getString(graph.strings, labelId), lat, lon, kind: 'street', locality };
      }
    }
  }
}

/** One entry for each road name and each road number, in each locality that it passes through. */
export function* listStreets(graph: RoadGraph, findLocality: FindLocality): Generator<Place> {
  yield* listLabeledRoads(graph, graph.nameStringId, findLocality);
  yield* listLabeledRoads(graph, graph.numberStringId, findLocality);
}
