import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createRandom } from '../../../../test/standIns/random.ts';
import { ExtractError, formatImportSummary, importRoads } from '../../../src/roads/import/index.ts';
import { findEdgesNear, readGraphFile } from '../../../src/roads/index.ts';
import { importOsmData, writeDrawnMap } from '../../support/drawnMap.ts';

const MAP = {
  drawing: 'A-B-C-D',
  ways: { AB: { maxheight: 'low' }, BC: { bridge: 'yes', maxheight: 'low' }, CD: {} },
};

let dataDirectory;
let extractPath;
let points;

const runImport = options => importRoads({ extractPath, region: 'NZ', dataDirectory, ...options });

async function editFile(path, edit) {
  await writeFile(path, edit(await readFile(path)));
}

beforeEach(async () => {
  dataDirectory = await mkdtemp(join(tmpdir(), 'spanwise-import-'));
  extractPath = join(dataDirectory, 'map.osm.pbf');
  points = await writeDrawnMap(extractPath, MAP);
});

afterEach(() => rm(dataDirectory, { recursive: true }));

describe('bad extracts', () => {
  it.each([
    ['empty', () => '', /is empty/],
    ['XML', () => '<?xml version="1.0"?><osm version="0.6"></osm>', /not an OpenStreetMap PBF/],
    ['truncated', bytes => bytes.subarray(0, -9), /truncated/],
    ['damaged', bytes => bytes.fill(7, bytes.length - 30), /damaged/],
  ])('names the fault of a file that is %s', async (_, edit, message) => {
    await editFile(extractPath, edit);
    await expect(runImport()).rejects.toThrow(message);
  });

  it('names the region of an extract that is given for another', async () => {
    await expect(runImport({ region: 'AU' })).rejects.toThrow('roads are in NZ, outside AU');
  });

  it('names a missing file', async () => {
    await expect(runImport({ extractPath: join(dataDirectory, 'absent') })).rejects.toThrow(
      /no file at/,
    );
  });

  it('refuses an extract with no roads, and writes nothing', async () => {
    await writeDrawnMap(extractPath, { drawing: 'A-B', ways: { AB: { railway: 'rail' } } });
    await expect(runImport()).rejects.toThrow(/no roads/);
    expect(await readdir(dataDirectory)).toEqual(['map.osm.pbf']);
  });

  it('refuses the file cut at any length', async () => {
    const bytes = await readFile(extractPath);
    for (let length = 0; length < bytes.length; length++) {
      await writeFile(extractPath, bytes.subarray(0, length));
      await expect(runImport(), `length ${length}`).rejects.toBeInstanceOf(ExtractError);
    }
  });

  it('refuses a file with a changed byte, or gives the same graph', async () => {
    const random = createRandom(7);
    const bytes = await readFile(extractPath);
    const { graphFileName } = await runImport();
    for (let index = 0; index < bytes.length; index++) {
      await writeFile(extractPath, bytes.with(index, Math.floor(random() * 256)));
      const outcome = await runImport().then(
        result => result.graphFileName,
        error => error.constructor,
      );
      expect([graphFileName, ExtractError], `byte ${index}`).toContain(outcome);
    }
  });
});

describe('summary', () => {
  it('counts each unreadable tag, with an example', async () => {
    const { summary } = await runImport();
    expect(formatImportSummary(summary)).toContain('"maxheight=low": 2, such as way 1');
  });

  it('warns of roads outside the region', async () => {
    const nodes = [1, 2].map(id => ({ id, lat: 41, lon: id / 1000 }));
    const ways = [{ id: 1, nodeIds: [1, 2], tags: { highway: 'primary' } }];
    const { summary } = await importOsmData({ nodes, ways });
    expect(formatImportSummary(summary)).toContain('2 of 2 junctions are outside NZ');
  });

  it('gives the date in the header of the extract', async () => {
    const { graph } = await importOsmData({
      timestamp: new Date('2026-03-04T20:21:00Z'),
      nodes: [1, 2].map(id => ({ id, lat: -38, lon: 175 + id / 100 })),
      ways: [{ id: 1, nodeIds: [1, 2], tags: { highway: 'primary' } }],
    });
    expect(graph.sourceDate).toBe('2026-03-04');
  });

  it('reports progress', async () => {
    const messages = [];
    await runImport({ onProgress: message => messages.push(message) });
    expect(messages).toEqual(expect.arrayContaining(['Reading ways: 100%', 'Reading nodes: 100%']));
  });
});

describe('graph file', () => {
  it('reads back as the graph that was written', async () => {
    const { graph, graphFileName } = await runImport();
    expect(await readGraphFile(join(dataDirectory, graphFileName))).toEqual(graph);
  });

  it('stays in shared memory when posted to a worker', async () => {
    const { graphFileName } = await runImport();
    const clone = structuredClone(await readGraphFile(join(dataDirectory, graphFileName)));
    expect(clone.spatialIndex.tree.buffer).toBeInstanceOf(SharedArrayBuffer);
    expect(findEdgesNear(clone, points.A, 10)).toHaveLength(1);
  });

  it('has the same name for the same extract', async () => {
    expect((await runImport()).graphFileName).toBe((await runImport()).graphFileName);
  });

  it('has another name once a limit changes', async () => {
    const { graphFileName } = await runImport();
    await writeDrawnMap(extractPath, { ...MAP, ways: { ...MAP.ways, CD: { maxweight: '20' } } });
    expect((await runImport()).graphFileName).not.toBe(graphFileName);
  });

  it.each([
    ['of another format', () => 'text', /not a Spanwise graph file/],
    ['of a later version', bytes => bytes.with(8, 99), /format version is 99/],
    ['truncated', bytes => bytes.subarray(0, -64), /truncated/],
  ])('is refused when it is %s', async (_, edit, message) => {
    const path = join(dataDirectory, (await runImport()).graphFileName);
    await editFile(path, edit);
    await expect(readGraphFile(path)).rejects.toThrow(message);
  });
});
