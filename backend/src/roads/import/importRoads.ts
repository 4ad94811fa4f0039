import { isInRegion, regionSchema, type Place, type Region } from '@spanwise/core';
import { getNodePoint } from '../graph/edges.ts';
import type { RoadGraph } from '../graph/roadGraph.ts';
import { writeGraphFile } from '../graphFile.ts';
import { buildRoadGraph } from './buildRoadGraph.ts';
import { collectMapData, type ReportProgress } from './collectMapData.ts';
import { listPlaces } from './gazetteer/listPlaces.ts';
import { summarizeImport, type ImportSummary } from './importSummary.ts';
import { ExtractError } from './readExtract.ts';

export interface RoadImportOptions {
  extractPath: string;
  region: Region;
  dataDirectory: string;
  onProgress?: ReportProgress;
}

export interface RoadImport {
  /** Relative to `dataDirectory`. */
  graphFileName: string;
  /** Not in shared memory: worker threads need the graph from `readGraphFile`. */
  graph: RoadGraph;
  /** Can be iterated more than once. */
  places: Iterable<Place>;
  summary: ImportSummary;
}

function hasRoadsInRegion(graph: RoadGraph, region: Region): boolean {
  return graph.nodeLatE5.some((_, node) => isInRegion(region, getNodePoint(graph, node)));
}

/** A mistaken `--region` would replace one country's roads with another's. */
function assertNotOtherRegion(graph: RoadGraph): void {
  if (hasRoadsInRegion(graph, graph.region)) {
    return;
  }
  const otherRegion = regionSchema.options.find(region => hasRoadsInRegion(graph, region));
  if (otherRegion) {
    throw new ExtractError(
      `The extract's roads are in ${otherRegion}, outside ${graph.region}. Check the region.`,
    );
  }
}

/** Builds and writes a region's graph. Rejects with `ExtractError`, and writes nothing, on bad input. */
export async function importRoads(options: RoadImportOptions): Promise<RoadImport> {
  const { extractPath, region, dataDirectory, onProgress = () => {} } = options;
  const map = await collectMapData(extractPath, region, onProgress);
  const build = buildRoadGraph(map, onProgress);
  const { graph } = build;
  assertNotOtherRegion(graph);
  const placeTable = map.places;
  onProgress('Writing the graph file');
  return {
    graphFileName: await writeGraphFile(dataDirectory, graph),
    graph,
    places: { [Symbol.iterator]: () => listPlaces(graph, placeTable) },
    summary: summarizeImport(map, build),
  };
}
