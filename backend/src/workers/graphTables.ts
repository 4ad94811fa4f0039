/**
 * The large tables that depend on the graph alone. At a start, the main thread computes them for all
 * the workers. A worker that was not sent them computes each on first use.
 */
import { getEnclosedEdges, getMapRecordIndex } from '../restrictions/index.ts';
import type { RoadGraph } from '../roads/index.ts';
import {
  getEdgeShapes,
  getHairpinOffsets,
  getRankBatches,
  getRoadTypes,
} from '../routing/index.ts';

export type GraphTables = ReturnType<typeof getGraphTables>;

export function getGraphTables(graph: RoadGraph) {
  return {
    edgeShapes: getEdgeShapes(graph),
    enclosedEdges: getEnclosedEdges(graph),
    hairpinOffsets: getHairpinOffsets(graph),
    mapRecordIndex: getMapRecordIndex(graph),
    rankBatches: getRankBatches(graph.hierarchy),
    roadTypes: getRoadTypes(graph),
  };
}

export function setGraphTables(graph: RoadGraph, tables: GraphTables): void {
  getEdgeShapes.setValue(graph, tables.edgeShapes);
  getEnclosedEdges.setValue(graph, tables.enclosedEdges);
  getHairpinOffsets.setValue(graph, tables.hairpinOffsets);
  getMapRecordIndex.setValue(graph, tables.mapRecordIndex);
  getRankBatches.setValue(graph.hierarchy, tables.rankBatches);
  getRoadTypes.setValue(graph, tables.roadTypes);
}
