import { MAX_IMPORT_ROWS, structureSchema } from '@spanwise/core';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { STRUCTURE_INPUT } from '../support/recordInputs.ts';
import { createTripRequest, importMap } from '../support/riverMap.ts';
import { startTestServer, type TestServer } from '../support/testServer.ts';

const PATH = '/structures/import';
const HEADER = ['Agency ID', 'Name', 'Latitude', 'Longitude', 'Mass (t)'];

let server: TestServer;
let points;
let manager;

beforeAll(async () => {
  server = await startTestServer();
  ({ points } = await importMap(server.settings));
});
beforeEach(async () => {
  manager = await server.createFleet();
});
afterAll(() => server.close());

function createRow({ lat, lon }, { id = '', mass = '' } = {}) {
  return [id, 'Imported Bridge', String(lat), String(lon), mass];
}

function createGridRows(count) {
  return Array.from({ length: count }, (_, index) =>
    createRow({ lat: -39 - Math.floor(index / 250) / 1000, lon: 176 + (index % 250) / 1000 }),
  );
}

function importRows(rows, options = {}) {
  return manager.post(PATH, { region: 'NZ', rows: [HEADER, ...rows], ...options });
}

it('imports the valid rows and lists the others by number', async () => {
  const rows = [
    ['Bridge list'],
    [],
    HEADER,
    createRow({ lat: 95, lon: 176 }),
    createRow(points[3]),
  ];
  expect(await manager.post(PATH, { region: 'NZ', rows })).toMatchObject({
    imported: 1,
    rejected: [{ row: 4, message: expect.stringContaining('latitude') }],
    duplicates: [],
  });
});

it('stores a complete record', async () => {
  await importRows([createRow(points[3], { id: 'B1', mass: '20' })]);
  const [structure] = await manager.get('/structures');
  expect(structureSchema.parse(structure)).toMatchObject({
    ...points[3],
    externalId: 'B1',
    maxMassT: 20,
    fleetId: manager.fleet.id,
    version: 1,
  });
});

it('flags a structure that is not on a road', async () => {
  await importRows([createRow(points[3], { id: 'on' }), createRow(points[5], { id: 'off' })]);
  const unbound = (await manager.get('/structures')).filter(structure => structure.unbound);
  expect(unbound).toMatchObject([{ externalId: 'off' }]);
});

it('applies an imported limit to the next calculation', async () => {
  const request = await createTripRequest(manager, points);
  await manager.post('/routes/calculate', request);
  await importRows([createRow(points[3], { mass: '20' })]);
  const { routes } = await manager.post('/routes/calculate', request);
  expect(routes[0].structures.map(({ name }) => name)).toEqual(['Far Bridge']);
});

it('changes nothing when the same rows are imported twice', async () => {
  const rows = [createRow(points[3], { id: 'B1' }), createRow(points[4])];
  await importRows(rows);
  const expected = await manager.get('/structures');
  expect((await importRows(rows)).imported).toBe(0);
  expect(await manager.get('/structures')).toEqual(expected);
});

it('adds the rows once when two imports run concurrently', async () => {
  await Promise.all([importRows(createGridRows(20)), importRows(createGridRows(20))]);
  expect(await manager.get('/structures')).toHaveLength(20);
});

it('repeats the first result for a repeated Idempotency-Key', async () => {
  const body = { region: 'NZ', rows: [HEADER, createRow(points[3])] };
  const sendImport = () => manager.send('POST', PATH, body, { 'Idempotency-Key': 'import-1' });
  await sendImport();
  expect((await sendImport()).body.imported).toBe(1);
});

it('sends an update by agency id to devices as a new version', async () => {
  await importRows([createRow(points[3], { id: 'B1', mass: '20' })]);
  const { revision } = await manager.get('/changes');
  await importRows([createRow(points[3], { id: 'B1', mass: '30' })]);
  const { structures } = await manager.get(`/changes?since=${revision}`);
  expect(structures).toMatchObject([{ maxMassT: 30, version: 2 }]);
});

it("does not match another fleet's agency id", async () => {
  const otherManager = await server.createFleet();
  await otherManager.post('/structures', { ...STRUCTURE_INPUT, externalId: 'B1' });
  expect((await importRows([createRow(STRUCTURE_INPUT, { id: 'B1' })])).imported).toBe(1);
});

it('reads the columns as the request corrects them', async () => {
  const columns = [
    { role: 'ignored' },
    { role: 'name' },
    { role: 'lat' },
    { role: 'lon' },
    { role: 'maxMassT', unit: 'kg' },
  ];
  await importRows([createRow(points[3], { mass: '900' })], { columns });
  expect(await manager.get('/structures')).toMatchObject([{ maxMassT: 0.9 }]);
});

describe('a stricter duplicate of a stored structure', () => {
  const rows = [createRow(STRUCTURE_INPUT, { mass: '20' })];
  let stored;
  beforeEach(async () => {
    stored = await manager.post('/structures', { ...STRUCTURE_INPUT, maxMassT: 40 });
  });

  it('is reported', async () => {
    expect((await importRows(rows)).duplicates).toMatchObject([
      { row: 2, duplicateOf: stored.id, isStricter: true, isMerged: false },
    ]);
  });

  it('is merged on request', async () => {
    await importRows(rows, { mergeRows: [2] });
    expect(await manager.get('/structures')).toMatchObject([{ id: stored.id, maxMassT: 20 }]);
  });
});

it('imports 50,000 rows', async () => {
  expect((await importRows(createGridRows(MAX_IMPORT_ROWS))).imported).toBe(MAX_IMPORT_ROWS);
});

it.each([
  ['50,001 rows', [HEADER, ...createGridRows(MAX_IMPORT_ROWS + 1)], 413, '50,000 rows'],
  ['over 20 MB', [HEADER, ['x'.repeat(21 * 2 ** 20)]], 413, '20 MB'],
  ['no rows', [], 422, 'empty'],
  ['no position columns', [['Name'], ['Mill Bridge']], 422, 'latitude'],
  ['a cell that is not text', [HEADER, ['', 'Mill', -38, 176]], 422, 'text cells'],
])('refuses %s', async (_, rows, expectedStatus, expectedMessage) => {
  const { status, body } = await manager.send('POST', PATH, { region: 'NZ', rows });
  expect([status, body.message]).toEqual([
    expectedStatus,
    expect.stringContaining(expectedMessage),
  ]);
});
