import { offsetPoint } from '@spanwise/core';
import { describe, expect, test } from 'vitest';
import {
  alternativeRoute,
  blockedResponse,
  closedStructure,
  crane,
  cranePermit,
  createStructureFields,
  createTestApp,
  createViolation,
  defaultRecords,
  flushPromises,
  millBridge,
  ORIGIN,
  railOverpass,
  route,
  routeResponse,
} from '../../standIns';
import { createTripDriver, startFixtureTrip } from './support/tripDriver';

const SIDE_ROAD_POINT = offsetPoint(ORIGIN, 20, 800);
/** Open to the crane, on the road that a wrong turn leads to. */
const sideBridge = {
  ...millBridge,
  ...SIDE_ROAD_POINT,
  id: 'side',
  name: 'Side Bridge',
  maxHeightM: 4.6,
};

const getFleetData = app => app.context.fleetData.getState();
const getGuidance = app => app.context.trip.getState().trip.guidance;
const listClosedIds = app => getGuidance(app).closedRoads.structures.map(({ id }) => id);

function setCheckResponse(app, overrides) {
  app.api.setHandler('checkRoute', () => ({
    violations: [],
    routeUpdate: {},
    closedStructures: [],
    checkedAt: new Date(app.clock.getTimeMs()).toISOString(),
    ...overrides,
  }));
}

async function startCheckedTrip(checkOverrides = {}) {
  const app = await createTestApp({
    records: { structures: [...defaultRecords.structures, sideBridge] },
  });
  setCheckResponse(app, checkOverrides);
  await app.context.routing.verifyRoute(route);
  app.clock.advanceTime(1000);
  startFixtureTrip(app);
  return { app, driver: createTripDriver(app) };
}

describe('the off-route alarm', () => {
  const mapClosure = { ...closedStructure, id: 'map-bridge' };

  test.each([
    ['structures', sideBridge, { restricted: true }],
    ['permits', cranePermit, { excludedStructureIds: [sideBridge.id] }],
    ['vehicles', crane, { heightM: 4.6 }],
  ])(
    'sounds for a structure that an offline edit of %s closes',
    async (collection, record, fields) => {
      const { app, driver } = await startCheckedTrip();
      app.connectivity.setOnline(false);
      await getFleetData(app).updateRecord(collection, record, fields);
      await flushPromises();
      driver.driveWrongTurn();
      expect(getGuidance(app).alarm.structure.name).toBe('Side Bridge');
    },
  );

  test('sounds for a closed structure that was added offline before Start', async () => {
    const app = await createTestApp();
    await app.context.routing.verifyRoute(route);
    app.connectivity.setOnline(false);
    await getFleetData(app).createRecord(
      'structures',
      createStructureFields({ ...SIDE_ROAD_POINT, maxMassT: 5 }),
    );
    startFixtureTrip(app);
    createTripDriver(app).driveWrongTurn();
    expect(getGuidance(app).alarm.structure.violations).toMatchObject([
      { rule: 'mass', limitValue: 5 },
    ]);
  });

  test('stays silent after an offline edit that leaves the structure open', async () => {
    const { app, driver } = await startCheckedTrip();
    app.connectivity.setOnline(false);
    await getFleetData(app).updateRecord('structures', sideBridge, { maxHeightM: 4.5 });
    await flushPromises();
    driver.driveWrongTurn();
    expect(getGuidance(app).alarm).toBeNull();
  });

  test('keeps its structures when the check of a new route fails', async () => {
    const { app, driver } = await startCheckedTrip({ closedStructures: [mapClosure] });
    app.api.setHandler('calculateRoutes', () => ({ ...routeResponse, routes: [alternativeRoute] }));
    app.api.failNext('checkRoute', 'unreachable');
    driver.driveWrongTurn();
    await flushPromises();
    expect(listClosedIds(app)).toContain(mapClosure.id);
  });

  test('keeps its structures when the backend no longer finds the roads of the route', async () => {
    const { app } = await startCheckedTrip({ closedStructures: [mapClosure] });
    setCheckResponse(app, { violations: [{ rule: 'roads_changed' }], routeUpdate: null });
    await app.context.routing.verifyRoute(route);
    expect(listClosedIds(app)).toEqual([mapClosure.id]);
  });
});

describe('while the backend hangs', () => {
  test('an edit that closes the route applies after 5 s', async () => {
    const { app } = await startCheckedTrip();
    app.api.delayNext('checkRoute');
    await getFleetData(app).updateRecord('structures', railOverpass, { maxHeightM: 4 });
    app.clock.advanceTime(5000);
    expect(getGuidance(app).violations).toMatchObject([{ rule: 'height' }]);
  });

  test('a check that was requested before Start applies when it arrives', async () => {
    const app = await createTestApp();
    setCheckResponse(app, { violations: [createViolation(railOverpass)] });
    const releaseCheck = app.api.delayNext('checkRoute');
    const verification = app.context.routing.verifyRoute(route);
    startFixtureTrip(app);
    releaseCheck();
    await verification;
    expect(getGuidance(app).violations).toMatchObject([{ name: 'Rail Overpass' }]);
  });

  test('a synchronization does not delay a re-route', async () => {
    const { app, driver } = await startCheckedTrip();
    app.api.setHandler('calculateRoutes', () => ({ ...routeResponse, routes: [alternativeRoute] }));
    app.api.delayNext('getFleetChanges');
    driver.driveWrongTurn();
    await flushPromises();
    expect(getGuidance(app).prepared.route.id).toBe(alternativeRoute.id);
  });
});

describe('a vehicle that has stopped after a failed re-route', () => {
  const detourResponse = { ...routeResponse, routes: [alternativeRoute] };

  test('gets a route when a change of the permit opens one', async () => {
    const { app, driver } = await startCheckedTrip();
    app.api.setHandler('calculateRoutes', () => blockedResponse);
    driver.driveWrongTurn();
    await flushPromises();

    app.api.setHandler('calculateRoutes', () => detourResponse);
    app.backend.putRecord('permits', { id: cranePermit.id, excludedStructureIds: [] });
    driver.waitAt([20, 200], 30);
    await flushPromises();
    expect(getGuidance(app).prepared.route.id).toBe(alternativeRoute.id);
  });

  test('gets a route when the backend responds again', async () => {
    const { app, driver } = await startCheckedTrip();
    app.api.setHandler('calculateRoutes', () => detourResponse);
    app.api.failNext('calculateRoutes', 'timeout');
    driver.driveWrongTurn();
    await flushPromises();

    driver.waitAt([20, 200], 30);
    await flushPromises();
    expect(getGuidance(app).prepared.route.id).toBe(alternativeRoute.id);
  });
});

test('a re-route that meets an expired session is not reported as a lost connection', async () => {
  const { app, driver } = await startCheckedTrip();
  app.api.failNext('calculateRoutes', 'unauthorized');
  driver.driveWrongTurn();
  await flushPromises();
  expect(getGuidance(app).reroute.failure).toBe('no_access');
});
