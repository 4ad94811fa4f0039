import { getEdge, hasEdgeLimits, isFerry, type RoadGraph } from '../../roads/index.ts';
import { memoizeByObject } from '../../memoize.ts';
import { createSharedArray } from '../../sharedArray.ts';
import { getEnclosedEdges } from '../rules/enclosedRoads.ts';

export const RecordKind = {
  /** A turn onto the directed edge is part of a turn ban. */
  Turn: 1 << 0,
  OneWay: 1 << 1,
  Limit: 1 << 2,
  Structure: 1 << 3,
  Ferry: 1 << 4,
} as const;

/**
 * By directed edge: a `RecordKind` bit for each kind of record that the map has there, whatever the
 * vehicle. Most edges have none, and one byte then replaces a read of each of the graph's tables.
 */
export const getMapRecordIndex = memoizeByObject((graph: RoadGraph) => {
  const { firstEdgeSpan } = graph.structures;
  const isEnclosed = getEnclosedEdges(graph);
  const recordKinds = createSharedArray(Uint8Array, 2 * graph.edgeCount);
  for (let directedEdge = 0; directedEdge < recordKinds.length; directedEdge++) {
    const edge = getEdge(directedEdge);
    recordKinds[directedEdge] =
      (graph.isDirectionOpen[directedEdge] ? 0 : RecordKind.OneWay) |
      (hasEdgeLimits(graph, edge) || isEnclosed[edge] ? RecordKind.Limit : 0) |
      (firstEdgeSpan[edge] < firstEdgeSpan[edge + 1] ? RecordKind.Structure : 0) |
      (isFerry(graph, directedEdge) ? RecordKind.Ferry : 0);
  }
  for (const directedEdge of graph.turns.transitionDirectedEdge) {
    recordKinds[directedEdge] |= RecordKind.Turn;
  }
  return recordKinds;
});
