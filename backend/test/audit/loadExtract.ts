import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { isInRegion, regionSchema } from '@spanwise/core';
import { createOSMStream } from 'osm-pbf-parser-node';
import { RoutePlanner } from '../../src/planning/index.ts';
import { RestrictionCatalog } from '../../src/restrictions/index.ts';
import { importRoads } from '../../src/roads/import/index.ts';
import { readGraphFile } from '../../src/roads/index.ts';
import { RawMap } from './RawMap.ts';

async function readRawMap(extractPath) {
  const data = { nodes: [], ways: [], relations: [] };
  for await (const item of createOSMStream(extractPath)) {
    if (item.type === 'node') {
      data.nodes.push(item);
    } else if (item.type === 'way' && item.tags) {
      data.ways.push({ id: item.id, nodeIds: item.refs, tags: item.tags });
    } else if (item.type === 'relation' && item.tags) {
      data.relations.push(item);
    }
  }
  return new RawMap(data);
}

async function importGraph(extractPath, region) {
  const dataDirectory = await mkdtemp(join(tmpdir(), 'spanwise-audit-'));
  try {
    const { graphFileName } = await importRoads({ extractPath, region, dataDirectory });
    return await readGraphFile(join(dataDirectory, graphFileName));
  } finally {
    await rm(dataDirectory, { recursive: true });
  }
}

/** Reads an extract both raw and through the import. One outside every region is imported as NZ. */
export async function loadExtract(extractPath) {
  const map = await readRawMap(extractPath);
  const region =
    regionSchema.options.find(name => isInRegion(name, map.segments[0].nodes[0])) ?? 'NZ';
  const graph = await importGraph(extractPath, region);
  const catalog = new RestrictionCatalog(graph);
  return { map, region, graph, catalog, planner: new RoutePlanner(graph, catalog) };
}
