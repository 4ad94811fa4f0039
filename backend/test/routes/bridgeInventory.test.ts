import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseCsvFile } from '@spanwise/core';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { runRoadImport } from '../../src/imports/roadImport.ts';
import { PERMIT_INPUT, VEHICLE_INPUT } from '../support/recordInputs.ts';
import { startTestServer, type TestServer } from '../support/testServer.ts';

const sampleDirectory = process.env.SAMPLE_DATA_DIR;

/** Carries I-695 over Greenspring Avenue, with 4.27 m beneath. */
const STRUCTURE_NUMBER = '100000030149010';
const GREENSPRING_TRIPS = [
  [
    'north',
    { origin: { lat: 39.39118, lon: -76.68548 }, destination: { lat: 39.40982, lon: -76.68555 } },
  ],
  [
    'south',
    { origin: { lat: 39.40982, lon: -76.68555 }, destination: { lat: 39.38805, lon: -76.68556 } },
  ],
];
const INTERSTATE_TRIP = {
  origin: { lat: 39.39905, lon: -76.68293 },
  destination: { lat: 39.3904, lon: -76.71822 },
};

describe.skipIf(!sampleDirectory)("Maryland's bridge inventory on Baltimore County's roads", () => {
  let server: TestServer;
  let manager;
  let rows;
  let result;
  let bridge;
  let overpass;

  beforeAll(async () => {
    server = await startTestServer({ US_CORRIDORS_ENABLED: 'true' });
    const extractPath = join(sampleDirectory, 'osm', 'us-baltimore-county.osm.pbf');
    await runRoadImport(server.settings, { region: 'US', extractPath });
    manager = await server.createFleet(['US']);
    rows = parseCsvFile(await readFile(join(sampleDirectory, 'agency', 'MD17.txt')));
    result = await manager.post('/structures/import', { region: 'US', rows });
    const structures = await manager.get('/structures');
    [bridge, overpass] = ['bridge', 'overpass'].map(kind =>
      structures.find(
        structure => structure.externalId === STRUCTURE_NUMBER && structure.kind === kind,
      ),
    );
  });
  afterAll(() => server.close());

  async function calculateRoutes(trip, heightM) {
    const vehicle = await manager.post('/vehicles', { ...VEHICLE_INPUT, heightM, grossMassT: 20 });
    const terms = { vehicleId: vehicle.id, networks: ['US_CORRIDOR'] };
    const permit = await manager.post('/permits', { ...PERMIT_INPUT, ...terms, region: 'US' });
    return manager.post('/routes/calculate', { ...terms, ...trip, permitId: permit.id });
  }

  it.each(GREENSPRING_TRIPS)('lets a 4.1 m truck %s on Greenspring Avenue', async (_, trip) => {
    const { routes } = await calculateRoutes(trip, 4.1);
    expect(routes[0].structureIds).toContain(overpass.id);
  });

  it.each(GREENSPRING_TRIPS)('closes the way %s to a 4.3 m truck', async (_, trip) => {
    const { routes, hiddenReasons } = await calculateRoutes(trip, 4.3);
    expect(routes.flatMap(route => route.structureIds)).not.toContain(overpass.id);
    expect(JSON.stringify(hiddenReasons)).toContain(overpass.name);
  });

  it('leaves I-695 open above it', async () => {
    const { routes } = await calculateRoutes(INTERSTATE_TRIP, 4.3);
    expect(routes[0].structureIds).toContain(bridge.id);
  });

  it('rejects rows only for their coordinates', () => {
    const messages = result.rejected.map(({ message }) => message);
    expect(
      messages.filter(message => !/latitude|longitude|outside Maryland/.test(message)),
    ).toEqual([]);
  });

  it('changes nothing when it is imported again', async () => {
    const secondResult = await manager.post('/structures/import', { region: 'US', rows });
    expect(secondResult).toMatchObject({ imported: 0, updated: 0 });
  });
});
