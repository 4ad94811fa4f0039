import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { runNetworkImport } from '../../src/imports/networkImport.ts';
import { MATCHER_VERSION } from '../../src/restrictions/index.ts';
import { createTripRequest, importMap, RIVER_MAP, writeNetworkFile } from '../support/riverMap.ts';
import { startBackend, startTestServer, type TestServer } from '../support/testServer.ts';

const REMOVE_MATCHED_EDGES = `update network_matches
  set data = data::jsonb || '{"wholeEdges": [], "partialEdges": []}'`;

let server: TestServer;
let manager;
let tripRequest;
beforeAll(async () => {
  server = await startTestServer();
  manager = await server.createFleet();
});
beforeEach(async () => {
  const { points } = await importMap(server.settings);
  const paths = [await writeNetworkFile(server.settings.dataDirectory, [points.A, points.F])];
  await runNetworkImport(server.settings, { region: 'NZ', network: 'HPMV', paths });
  tripRequest = await createTripRequest(manager, points);
});
afterAll(() => server.close());

async function getNetworksUsed() {
  return (await manager.post('/routes/calculate', tripRequest)).routes[0].networksUsed;
}

/** For each stored match, whether it is of the current graph and matcher. */
async function selectMatchValidity() {
  const rows = await server.database.query(
    `select graph_file_name = file_name and matcher_version = ${MATCHER_VERSION} as "isValid"
     from network_matches, road_graphs`,
  );
  return rows.map(row => row.isValid);
}

it('stores the match when a network is imported', async () => {
  expect(await selectMatchValidity()).toEqual([true]);
});

it('replaces the match when other roads are imported', async () => {
  await importMap(server.settings, { ...RIVER_MAP, ways: { ABCDEF: {} } });
  expect(await selectMatchValidity()).toEqual([true]);
});

it('stores a missing match when a backend starts', async () => {
  await server.database.query('delete from network_matches');
  await (await startBackend(server.variables)).close();
  expect(await selectMatchValidity()).toEqual([true]);
});

it('routes on the stored match, without matching the lines again', async () => {
  await server.database.query(REMOVE_MATCHED_EDGES);
  expect(await getNetworksUsed()).toEqual([]);
});

it.each([
  ['is missing', 'delete from network_matches'],
  ['is of another graph', `${REMOVE_MATCHED_EDGES}, graph_file_name = 'other.graph'`],
  ['is of another matcher', `${REMOVE_MATCHED_EDGES}, matcher_version = ${MATCHER_VERSION + 1}`],
])('matches the lines for a request when the stored match %s', async (_, statement) => {
  await server.database.query(statement);
  expect(await getNetworksUsed()).toEqual(['HPMV']);
});
