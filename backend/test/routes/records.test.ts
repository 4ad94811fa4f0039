import { offsetPoint } from '@spanwise/core';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  CONDITION_INPUT,
  PERMIT_INPUT,
  SEGMENT_INPUT,
  STRUCTURE_INPUT,
  VEHICLE_INPUT,
} from '../support/recordInputs.ts';
import { startTestServer, type TestServer } from '../support/testServer.ts';

const PERMIT = { ...PERMIT_INPUT, vehicleId: 'crane' };

let server: TestServer;
let manager;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  manager = await server.createFleet(['NZ', 'US']);
  await manager.post('/vehicles', { ...VEHICLE_INPUT, id: 'crane' });
});
afterAll(() => server.close());

const createStructureInput = (eastM: number, fields = {}) => ({
  ...STRUCTURE_INPUT,
  ...offsetPoint(STRUCTURE_INPUT, eastM, 0),
  ...fields,
});

describe.each([
  ['/vehicles', { ...VEHICLE_INPUT, dgClass: '3' }, { label: 'Renamed' }],
  ['/permits', { ...PERMIT, speedLimitKmh: 80.47 }, { reference: 'Renamed' }],
  ['/structures', { ...STRUCTURE_INPUT, maxHeightM: 4.35 }, { name: 'Renamed' }],
  ['/network-segments', { ...SEGMENT_INPUT, dgProhibited: true }, { source: 'Renamed' }],
  ['/members', { role: 'driver', displayName: 'Driver' }, { displayName: 'Renamed' }],
])('%s', (path, input, patch) => {
  it('stores a record as it answered', async () => {
    const { status, body } = await manager.send('POST', path, input);
    expect([status, body]).toMatchObject([
      201,
      { ...input, fleetId: manager.fleet.id, version: 1 },
    ]);
    expect(await manager.get(path)).toContainEqual(body);
  });

  it('patches only the fields sent', async () => {
    const record = await manager.post(path, input);
    const patched = await manager.patch(`${path}/${record.id}`, patch);
    expect(patched).toEqual({ ...record, ...patch, version: 2, updatedAt: expect.any(String) });
  });
});

describe('a record', () => {
  it('ignores client values for the fields that the server sets', async () => {
    const patched = await manager.patch('/vehicles/crane', { id: 'other', fleetId: 'other' });
    expect(patched).toMatchObject({ id: 'crane', fleetId: manager.fleet.id });
  });

  it('stores blank optional text as null', async () => {
    expect((await manager.patch('/vehicles/crane', { dgClass: ' ' })).dgClass).toBeNull();
  });

  it('is not overwritten by a second create with its id', async () => {
    const response = await manager.send('POST', '/vehicles', { ...VEHICLE_INPUT, id: 'crane' });
    expect([response.status, response.body.code]).toEqual([409, 'duplicate_id']);
  });

  it.each([
    ['PATCH', '/vehicles/crane', { heightM: 3, version: 1 }],
    ['DELETE', '/vehicles/crane?version=1', undefined],
  ])('refuses a %s with a stale version', async (method, path, body) => {
    await manager.patch('/vehicles/crane', { heightM: 4.2, version: 1 });
    const response = await manager.send(method, path, body);
    expect([response.status, response.body.code]).toEqual([409, 'stale_version']);
  });

  it('accepts one of two concurrent patches of the same version', async () => {
    const responses = await Promise.all(
      [4.1, 4.2].map(heightM => manager.send('PATCH', '/vehicles/crane', { heightM, version: 1 })),
    );
    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
  });

  it('keeps text that looks like SQL or markup unchanged', async () => {
    const label = `Ōhau'); drop table vehicles; -- <b>"\\ 🚚`;
    await manager.patch('/vehicles/crane', { label });
    expect((await manager.get('/vehicles/crane')).label).toBe(label);
  });

  it.each(['a\u0000b', 'a\ud800b'])('refuses the unstorable text %j', async label => {
    expect((await manager.send('PATCH', '/vehicles/crane', { label })).status).toBe(422);
  });
});

describe('a vehicle', () => {
  it('is refused with the height range on the height field', async () => {
    const { body } = await manager.send('POST', '/vehicles', { ...VEHICLE_INPUT, heightM: 7 });
    expect(body.fieldErrors).toEqual({ heightM: ['Height must be 1–6.5 m.'] });
  });

  it('cannot be deleted while it has a permit', async () => {
    await manager.post('/permits', PERMIT);
    const { status, body } = await manager.send('DELETE', '/vehicles/crane');
    expect([status, body.code]).toEqual([409, 'vehicle_in_use']);
  });
});

describe('a permit', () => {
  it('checks a patched date against the stored one', async () => {
    const { id } = await manager.post('/permits', PERMIT);
    const { body } = await manager.send('PATCH', `/permits/${id}`, { validTo: '2001-01-01' });
    expect(body.fieldErrors).toHaveProperty('validTo');
  });

  it.each([
    ['a network of another region', { networks: ['NHVR_GAZETTED'] }, 'networks'],
    ['a region that is not enabled', { region: 'AU', networks: ['NHVR_GAZETTED'] }, 'region'],
    ['US corridors while the flag is off', { region: 'US', networks: ['US_CORRIDOR'] }, 'networks'],
  ])('is refused with %s', async (_case, fields, field) => {
    const { body } = await manager.send('POST', '/permits', { ...PERMIT, ...fields });
    expect(body.fieldErrors).toHaveProperty(field);
  });

  it('stays editable after its region is disabled', async () => {
    const { id } = await manager.post('/permits', PERMIT);
    await manager.patch(`/fleets/${manager.fleet.id}`, { regionsEnabled: ['AU'] });
    expect((await manager.send('PATCH', `/permits/${id}`, { reference: 'B' })).status).toBe(200);
  });

  it("is deleted with its own corridors and without the fleet's", async () => {
    const permit = await manager.post('/permits', PERMIT);
    await manager.post('/network-segments', { ...SEGMENT_INPUT, permitId: permit.id });
    const fleetCorridor = await manager.post('/network-segments', SEGMENT_INPUT);
    await manager.delete(`/permits/${permit.id}`);
    expect(await manager.get('/network-segments')).toEqual([fleetCorridor]);
  });
});

describe('a structure', () => {
  beforeEach(() => manager.post('/structures', createStructureInput(0, { id: 'mill' })));

  it('is a duplicate within 15 m of one of its kind', async () => {
    const { status, body } = await manager.send('POST', '/structures', createStructureInput(14));
    expect([status, body.code, body.duplicateOf]).toEqual([409, 'duplicate_structure', 'mill']);
  });

  it.each([
    ['16 m away', createStructureInput(16)],
    ['of another kind', createStructureInput(0, { kind: 'overpass' })],
  ])('is not a duplicate when %s', async (_case, input) => {
    expect((await manager.send('POST', '/structures', input)).status).toBe(201);
  });

  it('is a duplicate when a patch moves it next to another', async () => {
    const { id } = await manager.post('/structures', createStructureInput(100));
    const { body } = await manager.send('PATCH', `/structures/${id}`, { lon: STRUCTURE_INPUT.lon });
    expect(body.duplicateOf).toBe('mill');
  });

  it.each([
    ['excludes', { excludedStructureIds: ['mill'] }],
    ['has a condition for', { conditions: [{ ...CONDITION_INPUT, structureId: 'mill' }] }],
  ])('cannot be deleted while a permit %s it', async (_case, fields) => {
    await manager.post('/permits', { ...PERMIT, ...fields });
    const { status, body } = await manager.send('DELETE', '/structures/mill');
    expect([status, body.code]).toEqual([409, 'structure_in_use']);
    expect(body.message).toContain(PERMIT.reference);
  });

  it('takes the stricter limits of an unsaved duplicate in a merge', async () => {
    const duplicate = createStructureInput(5, { name: 'Other', maxMassT: 30, restricted: true });
    await manager.post('/structures/mill/merge', { duplicate });
    expect(await manager.get('/structures')).toMatchObject([
      { id: 'mill', name: STRUCTURE_INPUT.name, maxMassT: 30, restricted: true },
    ]);
  });

  it("takes over a stored duplicate's exclusions and conditions in a merge", async () => {
    const { id } = await manager.post('/structures', createStructureInput(100));
    const conditions = [{ ...CONDITION_INPUT, structureId: id }];
    await manager.post('/permits', { ...PERMIT, id: 'a', excludedStructureIds: [id] });
    await manager.post('/permits', { ...PERMIT, id: 'b', conditions });
    await manager.post('/structures/mill/merge', { duplicate: createStructureInput(5, { id }) });
    expect(await manager.get('/permits')).toMatchObject([
      { excludedStructureIds: ['mill'] },
      { conditions: [{ ...CONDITION_INPUT, structureId: 'mill' }] },
    ]);
    expect(await manager.get('/structures')).toHaveLength(1);
  });

  it.each([
    ['itself', 'mill'],
    ['a distant structure', 'distant'],
  ])('cannot be merged with %s', async (_case, duplicateId) => {
    await manager.post('/structures', createStructureInput(100, { id: 'distant' }));
    const { body } = await manager.send('POST', '/structures/mill/merge', { duplicateId });
    expect(body.code).toBe('not_a_duplicate');
  });
});
