import {
  decodePolyline,
  encodePolyline,
  getCalendarDay,
  getDistanceM,
  routeResponseSchema,
} from '@spanwise/core';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createApiClient } from '../../../dev/stack/apiClient.ts';
import {
  getCalendarDate,
  SEGMENT_INPUT,
  STRUCTURE_INPUT,
  VEHICLE_INPUT,
} from '../support/recordInputs.ts';
import { createTripRequest, importMap, RIVER_MAP } from '../support/riverMap.ts';
import { startBackend, startTestServer, type TestServer } from '../support/testServer.ts';

let server: TestServer;
/** Shares the database, and has US corridors enabled. */
let secondBackend;
let points;
let manager;
let request;
beforeAll(async () => {
  server = await startTestServer({ WORKER_COUNT: '2' });
  ({ points } = await importMap(server.settings));
  secondBackend = await startBackend({ ...server.variables, US_CORRIDORS_ENABLED: 'true' });
});
beforeEach(async () => {
  manager = await server.createFleet(['NZ', 'AU', 'US']);
  request = await createTripRequest(manager, points);
});
afterAll(async () => {
  await secondBackend.close();
  await server.close();
});

const sendCalculation = (fields = {}) =>
  manager.send('POST', '/routes/calculate', { ...request, ...fields });

function getCrossedBridge(route): string {
  const isAtNearBridge = point => getDistanceM(point, points.C) < 2;
  return decodePolyline(route.polyline).some(isAtNearBridge) ? 'near' : 'far';
}

/** Calculates concurrently on both backends, so that several workers answer. */
async function getCrossedBridges(): Promise<string[]> {
  const clients = [manager, createApiClient(secondBackend.url, manager.accessToken)];
  const responses = await Promise.all(
    [...clients, ...clients, ...clients].map(client => client.post('/routes/calculate', request)),
  );
  return [...new Set(responses.map(response => getCrossedBridge(response.routes[0])))];
}

describe('the next calculation on every backend', () => {
  beforeEach(async () => {
    await manager.post('/structures', {
      ...STRUCTURE_INPUT,
      ...points[3],
      id: 'near',
      maxMassT: 50,
    });
    expect(await getCrossedBridges()).toEqual(['near']);
  });

  it.each([
    ['structure', () => manager.patch('/structures/near', { maxMassT: 30 })],
    ['vehicle', () => manager.patch(`/vehicles/${request.vehicleId}`, { grossMassT: 51 })],
    [
      'permit',
      () => manager.patch(`/permits/${request.permitId}`, { excludedStructureIds: ['near'] }),
    ],
    [
      'segment',
      () => {
        const polyline = encodePolyline([points.B, points.E]);
        return manager.post('/network-segments', { ...SEGMENT_INPUT, polyline, maxHeightM: 3.5 });
      },
    ],
  ])('obeys an edit to a %s', async (_record, applyEdit) => {
    await applyEdit();
    expect(await getCrossedBridges()).toEqual(['far']);
  });

  it('reopens the road of a deleted structure', async () => {
    await manager.patch('/structures/near', { restricted: true });
    await getCrossedBridges();
    await manager.delete('/structures/near');
    expect(await getCrossedBridges()).toEqual(['near']);
  });

  it("ignores another fleet's structure with the same id", async () => {
    const otherManager = await server.createFleet();
    const structure = { ...STRUCTURE_INPUT, ...points[3], id: 'near', restricted: true };
    await otherManager.post('/structures', structure);
    await otherManager.post('/routes/calculate', await createTripRequest(otherManager, points));
    expect(await getCrossedBridges()).toEqual(['near']);
  });
});

describe('POST /routes/calculate', () => {
  it('answers in the shape of the schema', async () => {
    const { body } = await sendCalculation();
    expect(body).toEqual(routeResponseSchema.parse(body));
  });

  it.each([
    ['has ended', { validTo: getCalendarDate(-2) }],
    ['has not begun', { validFrom: getCalendarDate(2) }],
  ])('refuses a permit that %s', async (_case, dates) => {
    await manager.patch(`/permits/${request.permitId}`, dates);
    const { status, body } = await sendCalculation();
    expect([status, body.code]).toEqual([422, 'permit_expired']);
  });

  it("takes the permit's last day in the time zone of the request", async () => {
    // These zones are 25 hours apart, so their calendar days always differ.
    const [earlierZone, laterZone] = ['Pacific/Pago_Pago', 'Pacific/Kiritimati'];
    const validTo = getCalendarDay(Date.now(), earlierZone);
    await manager.patch(`/permits/${request.permitId}`, { validTo });
    expect((await sendCalculation({ timeZone: earlierZone })).status).toBe(200);
    expect((await sendCalculation({ timeZone: laterZone })).status).toBe(422);
  });

  it.each([
    ['timeZone', 'Middle/Earth'],
    ['destination', { lat: -45, lon: 170 }],
  ])('names the field of an unusable %s', async (field, value) => {
    const { status, body } = await sendCalculation({ [field]: value });
    expect([status, Object.keys(body.fieldErrors)]).toEqual([422, [field]]);
  });

  it("refuses another vehicle's permit", async () => {
    const { id } = await manager.post('/vehicles', VEHICLE_INPUT);
    expect((await sendCalculation({ vehicleId: id })).body.code).toBe('permit_for_other_vehicle');
  });

  it('refuses an archived vehicle', async () => {
    await manager.patch(`/vehicles/${request.vehicleId}`, { archived: true });
    expect((await sendCalculation()).body.code).toBe('vehicle_archived');
  });

  it('says when the region has no roads', async () => {
    const permitFields = { region: 'AU', networks: ['NHVR_GAZETTED'] };
    const { status, body } = await sendCalculation(
      await createTripRequest(manager, points, permitFields),
    );
    expect([status, body.message]).toEqual([422, expect.stringContaining('No roads are loaded')]);
  });

  it('plans on US corridors only while the flag is on', async () => {
    const usMap = await importMap(server.settings, { ...RIVER_MAP, region: 'US' });
    const enabledClient = createApiClient(secondBackend.url, manager.accessToken);
    const permitFields = { region: 'US', networks: ['US_CORRIDOR'] };
    request = await createTripRequest(enabledClient, usMap.points, permitFields);
    expect((await enabledClient.post('/routes/calculate', request)).routes).not.toEqual([]);
    expect((await sendCalculation()).body.code).toBe('network_unavailable');
  });
});

describe('POST /routes/check', () => {
  it.each([
    [[], () => manager.patch(`/permits/${request.permitId}`, { reference: 'Renamed' })],
    [
      ['restricted'],
      () => manager.post('/structures', { ...STRUCTURE_INPUT, ...points[3], restricted: true }),
    ],
    [
      ['permit_dates'],
      () => manager.patch(`/permits/${request.permitId}`, { validTo: getCalendarDate(-2) }),
    ],
    [['permit_unavailable'], () => manager.delete(`/permits/${request.permitId}`)],
    [
      ['vehicle_unavailable'],
      () => manager.patch(`/vehicles/${request.vehicleId}`, { archived: true }),
    ],
  ])('reports %j after an edit', async (expectedRules, applyEdit) => {
    const [{ polyline }] = (await sendCalculation()).body.routes;
    await applyEdit();
    const { violations } = await manager.post('/routes/check', { ...request, polyline });
    expect(violations.map(violation => violation.rule)).toEqual(expectedRules);
  });
});

describe('POST /routes/trace', () => {
  it('proposes a corridor for a permit that has not begun', async () => {
    await manager.patch(`/permits/${request.permitId}`, { validFrom: getCalendarDate(5) });
    const body = { ...request, points: [points[1], points[4], points[2]] };
    expect(getCrossedBridge((await manager.post('/routes/trace', body)).corridor)).toBe('far');
  });
});

describe('road data', () => {
  it('gives a permit a structure to adopt under the same id', async () => {
    const [bridge] = await manager.get('/map-structures?region=NZ&q=near');
    await manager.patch(`/permits/${request.permitId}`, { excludedStructureIds: [bridge.id] });
    expect(await manager.get('/structures')).toMatchObject([bridge]);
    expect(await getCrossedBridges()).toEqual(['far']);
  });

  it("is searched in the fleet's first region by default", async () => {
    expect(await manager.get('/search?q=wharepapa+rd')).toMatchObject([{ name: 'Wharepapa Road' }]);
  });

  it('lists the structures in a box', async () => {
    const structures = await manager.get('/map-structures?region=NZ&bbox=175,-39,176,-38');
    expect(structures.map(({ name }) => name).sort()).toEqual(['Far Bridge', 'Near Bridge']);
  });

  it.each(['175,-39,176', '176,-39,175,-38', 'a,b,c,d'])('refuses the box %s', async box => {
    const { body } = await manager.send('GET', `/overlays?region=NZ&zoom=12&bbox=${box}`);
    expect(body.code).toBe('invalid_input');
  });

  it("draws a fleet's corridor in the overlays", async () => {
    const polyline = encodePolyline([points.A, points.F]);
    await manager.post('/network-segments', { ...SEGMENT_INPUT, polyline });
    const { features } = await manager.get('/overlays?region=NZ&bbox=175,-39,176,-38&zoom=14');
    expect(features[0].properties).toEqual({ overlay: 'network', network: 'HPMV' });
  });

  it('flags a structure until it is moved onto a road', async () => {
    const created = await manager.post('/structures', { ...STRUCTURE_INPUT, ...points[5] });
    const moved = await manager.patch(`/structures/${created.id}`, points[3]);
    expect([created.unbound, moved.unbound]).toEqual([true, false]);
  });

  it('flags a corridor until it is moved onto a road', async () => {
    const created = await manager.post('/network-segments', SEGMENT_INPUT);
    const polyline = encodePolyline([points.A, points.F]);
    const moved = await manager.patch(`/network-segments/${created.id}`, { polyline });
    expect([created.unmatched, moved.unmatched]).toEqual([true, false]);
  });

  it('previews the road that a structure binds to', async () => {
    const { roads } = await manager.post('/structures/bind', { ...STRUCTURE_INPUT, ...points[3] });
    expect(roads.filter(road => road.isBound)).toMatchObject([{ name: 'CD Road', level: 'on' }]);
  });
});
