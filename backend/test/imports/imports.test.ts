import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { encodePolyline } from '@spanwise/core';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { removeNetworkSource, runNetworkImport } from '../../src/imports/networkImport.ts';
import { writeGeoPackage } from '../restrictions/files/networkFiles.ts';
import { spawnCommand } from '../support/commands.ts';
import { lockTable } from '../support/databaseFaults.ts';
import { writeDrawnMap } from '../support/drawnMap.ts';
import { SEGMENT_INPUT, STRUCTURE_INPUT } from '../support/recordInputs.ts';
import { createTripRequest, importMap, RIVER_MAP, writeNetworkFile } from '../support/riverMap.ts';
import { startTestServer, type TestServer } from '../support/testServer.ts';

const MAP_WITHOUT_NEAR_BRIDGE = { ...RIVER_MAP, ways: { ABGHIJEF: { name: 'Deviation Road' } } };

let server: TestServer;
let directory: string;
let points;
let manager;
let tripRequest;
beforeAll(async () => {
  server = await startTestServer();
  directory = server.settings.dataDirectory;
});
beforeEach(async () => {
  ({ points } = await importMap(server.settings));
  await server.database.query('delete from network_sources');
  manager = await server.createFleet();
  tripRequest = await createTripRequest(manager, points);
});
afterAll(() => server.close());

const runCommand = (name: string, ...args: string[]) =>
  spawnCommand(name, args, server.variables).completion;
const calculateRoute = async () => (await manager.post('/routes/calculate', tripRequest)).routes[0];

async function getLoadedRoads() {
  const places = await manager.get('/search?region=NZ&q=wharepapa');
  return { polyline: (await calculateRoute()).polyline, hasOriginalName: places.length > 0 };
}

describe('a road import', () => {
  it('replaces the roads and the place names of a running backend', async () => {
    const before = await getLoadedRoads();
    const path = join(directory, 'new.osm.pbf');
    await writeDrawnMap(path, MAP_WITHOUT_NEAR_BRIDGE);
    expect(await runCommand('importRoads', '--region', 'NZ', path)).toMatchObject({ exitCode: 0 });
    const after = await getLoadedRoads();
    expect(after.polyline).not.toBe(before.polyline);
    expect([before.hasOriginalName, after.hasOriginalName]).toEqual([true, false]);
  });

  it('reports a structure that lost its road', async () => {
    await manager.post('/structures', { ...STRUCTURE_INPUT, ...points[3] });
    const { report } = await importMap(server.settings, MAP_WITHOUT_NEAR_BRIDGE);
    expect(report).toMatch(/Test fleet.*lost their road.*Mill Bridge/s);
  });

  it('sends changed flags to devices, and keeps the versions', async () => {
    const polyline = encodePolyline([points.C, points.D]);
    const segment = await manager.post('/network-segments', { ...SEGMENT_INPUT, polyline });
    const structure = await manager.post('/structures', { ...STRUCTURE_INPUT, ...points[3] });
    await manager.post('/structures', { ...STRUCTURE_INPUT, ...points[4] });
    const { revision } = await manager.get('/changes');
    await importMap(server.settings, MAP_WITHOUT_NEAR_BRIDGE);
    expect(await manager.get(`/changes?since=${revision}`)).toMatchObject({
      structures: [{ ...structure, unbound: true }],
      networkSegments: [{ ...segment, unmatched: true }],
    });
  });

  it('keeps only the current and the previous graph file', async () => {
    await importMap(server.settings, MAP_WITHOUT_NEAR_BRIDGE);
    await importMap(server.settings, { ...RIVER_MAP, ways: { ABCDEF: {} } });
    expect((await readdir(directory)).filter(name => name.endsWith('.graph'))).toHaveLength(2);
  });

  it('changes nothing when it is killed before its commit', async () => {
    const before = await getLoadedRoads();
    const path = join(directory, 'new.osm.pbf');
    await writeDrawnMap(path, MAP_WITHOUT_NEAR_BRIDGE);
    const lock = await lockTable(server.database.url, 'structures');
    const command = spawnCommand('importRoads', ['--region', 'NZ', path], server.variables);
    await lock.waitForBlockedWrite();
    await command.stop('SIGKILL');
    await lock.release();
    expect(await getLoadedRoads()).toEqual(before);
  });

  it('refuses a file of another format without a stack trace, and changes nothing', async () => {
    const before = await getLoadedRoads();
    const path = join(directory, 'wrong.osm.pbf');
    await writeFile(path, '<?xml version="1.0"?><osm></osm>');
    const { exitCode, stderr } = await runCommand('importRoads', '--region', 'NZ', path);
    expect([exitCode, stderr]).toEqual([1, expect.stringMatching(/^.*wrong\.osm\.pbf.*\n$/)]);
    expect(await getLoadedRoads()).toEqual(before);
  });

  it('lists the regions when given an unknown one', async () => {
    const { stderr } = await runCommand('importRoads', '--region', 'FR', 'roads.osm.pbf');
    expect(stderr).toBe('Invalid --region "FR". Choose NZ, AU or US.\n');
  });
});

describe('a network import', () => {
  const key = { region: 'NZ', network: 'HPMV' } as const;

  async function importLine(linePoints, sourceName?: string) {
    const paths = [await writeNetworkFile(directory, linePoints)];
    await runNetworkImport(server.settings, { ...key, sourceName, paths });
  }

  it('reports the match, and counts from the next calculation', async () => {
    const before = await calculateRoute();
    const path = await writeNetworkFile(directory, [points.A, points.F]);
    const { stdout } = await runCommand(
      'importNetwork',
      '--region',
      'NZ',
      '--network',
      'HPMV',
      path,
    );
    expect(stdout).toContain('100.0%');
    expect([before.networksUsed, (await calculateRoute()).networksUsed]).toEqual([[], ['HPMV']]);
  });

  it('reads a GeoPackage from its bundle, which loads SQLite from a file', async () => {
    const path = writeGeoPackage({ roads: ['Approved'] });
    const options = ['--region=NZ', '--network=HPMV', '--approve=Approved'];
    const output = await runCommand('importNetwork', ...options, path);
    expect(output).toMatchObject({ stderr: '', stdout: expect.stringContaining('stored: 1.') });
  });

  it('replaces its own source and no other', async () => {
    await importLine([points.A, points.F], 'Cranes');
    await importLine([points.A, points.F], 'Tankers');
    const [cranes, tankers] = (await manager.get('/changes')).networkSources;
    await importLine([points.G, points.J], 'Tankers');
    expect((await manager.get('/changes')).networkSources).toEqual([
      cranes,
      { ...tankers, importedAt: expect.not.stringMatching(tankers.importedAt) },
    ]);
  });

  it('stops counting once its source is removed', async () => {
    await importLine([points.A, points.F]);
    await calculateRoute();
    await removeNetworkSource(server.settings, key);
    expect((await calculateRoute()).networksUsed).toEqual([]);
  });

  it('keeps the loaded source when the new file is unreadable', async () => {
    await importLine([points.A, points.F]);
    const path = join(directory, 'truncated.geojson');
    await writeFile(path, '{"type":"FeatureCollection","features":[');
    await expect(runNetworkImport(server.settings, { ...key, paths: [path] })).rejects.toThrow();
    expect((await calculateRoute()).networksUsed).toEqual(['HPMV']);
  });

  it("refuses another region's network", async () => {
    const request = { region: 'AU', network: 'HPMV', paths: [] } as const;
    await expect(runNetworkImport(server.settings, request)).rejects.toThrow('use NHVR_GAZETTED');
  });
});
