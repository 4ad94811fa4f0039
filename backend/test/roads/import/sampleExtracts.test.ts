import { readdirSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { mapStructureSchema, placeSchema } from '@spanwise/core';
import { describe, expect, it } from 'vitest';
import { importRoads } from '../../../src/roads/import/index.ts';
import {
  findStructureIndex,
  getEdgeLimits,
  getRoadName,
  toMapStructure,
} from '../../../src/roads/index.ts';

const extractDirectory = process.env.SAMPLE_DATA_DIR && join(process.env.SAMPLE_DATA_DIR, 'osm');
const fileNames = extractDirectory
  ? readdirSync(extractDirectory).filter(name => name.endsWith('.pbf'))
  : [];

async function importSample(fileName) {
  const region = { au: 'AU', us: 'US' }[fileName.slice(0, 2)] ?? 'NZ';
  const dataDirectory = await mkdtemp(join(tmpdir(), 'spanwise-sample-'));
  try {
    return await importRoads({
      extractPath: join(extractDirectory, fileName),
      region,
      dataDirectory,
    });
  } finally {
    await rm(dataDirectory, { recursive: true });
  }
}

function listStructures(graph) {
  return Array.from({ length: graph.structures.count }, (_, index) => toMapStructure(graph, index));
}

describe.skipIf(!extractDirectory)('sample extracts', () => {
  it.each(fileNames)('%s gives valid structures and places', async fileName => {
    const { graph, places } = await importSample(fileName);
    const isValid = (structure, index) =>
      mapStructureSchema.safeParse(structure).success &&
      findStructureIndex(graph, structure.id) === index;
    expect(graph.structures.count).toBeGreaterThan(0);
    expect(listStructures(graph).filter((structure, index) => !isValid(structure, index))).toEqual(
      [],
    );
    expect([...places].filter(place => !placeSchema.safeParse(place).success)).toEqual([]);
  });

  it('finds both height limits of Hamilton, one on a way and one on a node', async () => {
    const { graph } = await importSample('nz-hamilton.osm.pbf');
    const heights = [...graph.lengthM.keys()].flatMap(edge =>
      getEdgeLimits(graph, edge)
        .filter(({ limit }) => limit.rule === 'height')
        .map(({ limit }) => `${getRoadName(graph, edge)} ${limit.value}`),
    );
    expect(new Set(heights)).toEqual(new Set(['Pembroke Street 4.45', 'Kahikatea Drive 5.24']));
  });

  it('lists each named river bridge of Hamilton once', async () => {
    const { graph } = await importSample('nz-hamilton.osm.pbf');
    const names = listStructures(graph).map(({ name }) => name);
    expect(names.filter(name => name.endsWith(' Bridge')).sort()).toEqual(
      ['Claudelands', 'Fairfield', 'Horotiu', 'Pukete', 'Victoria', 'Whitiora'].map(
        name => `${name} Bridge`,
      ),
    );
  });

  it('resolves the turn restrictions of Portland whose ways are in the extract', async () => {
    const { summary } = await importSample('us-portland.osm.pbf');
    expect(summary).toMatchObject({
      turnRestrictionCount: 715,
      unresolvedTurnRestrictionCount: 63,
    });
  });
});
