import { describe, expect, it } from 'vitest';
import {
  alternativeRoute,
  blockedResponse,
  cranePermit,
  createRoute,
  createTestApp,
  flushPromises,
  railOverpass,
  route,
  routeResponse,
} from '../../standIns';
import { createTripDriver, startFixtureTrip } from './support/tripDriver';

const getTrip = app => app.context.trip.getState().trip;
const listSpokenTexts = app => app.speech.utterances.map(utterance => utterance.text);

async function startTrip() {
  const app = await createTestApp();
  app.api.setHandler('calculateRoutes', () => ({ ...routeResponse, routes: [alternativeRoute] }));
  startFixtureTrip(app);
  return { app, driver: createTripDriver(app) };
}

function getDeviceUse(app) {
  return {
    watchCount: app.location.getWatchCount(),
    hasBackgroundLocation: app.location.isBackgroundEnabled,
    hasService: app.foregroundService.notification !== null,
    isKeptAwake: app.screenLock.isKeptAwake,
  };
}

function excludeOverpassOnServer(app) {
  app.backend.putRecord('permits', { ...cranePermit, excludedStructureIds: [railOverpass.id] });
}

const RELEASED = {
  watchCount: 0,
  hasBackgroundLocation: false,
  hasService: false,
  isKeptAwake: false,
};

describe('a trip', () => {
  it('holds background location, the foreground service and the screen', async () => {
    const { app } = await startTrip();
    expect(getDeviceUse(app)).toEqual({
      watchCount: 1,
      hasBackgroundLocation: true,
      hasService: true,
      isKeptAwake: true,
    });
  });

  it('releases the device when it is ended', async () => {
    const { app } = await startTrip();
    app.context.trip.getState().dismissTrip();
    expect(getDeviceUse(app)).toEqual(RELEASED);
  });

  it('releases the device on arrival', async () => {
    const { app, driver } = await startTrip();
    driver.drivePath([
      [3000, 2800],
      [3000, 3000],
    ]);
    expect(getDeviceUse(app)).toEqual(RELEASED);
  });

  it('releases the device at sign-out', async () => {
    const { app } = await startTrip();
    await app.context.session.getState().signOut();
    expect(getDeviceUse(app)).toEqual(RELEASED);
  });

  it('shows the next maneuver in its notification', async () => {
    const { app, driver } = await startTrip();
    driver.sendFix([100, 0]);
    expect(app.foregroundService.notification.body).toBe('Turn left onto Wharf Road');
  });

  it('estimates progress when fixes stop', async () => {
    const { app, driver } = await startTrip();
    driver.sendFix([100, 0]);
    app.clock.advanceTime(10_000);
    expect(getTrip(app).guidance.progressM).toBeCloseTo(300, -1);
  });

  it('recovers when the location permission is granted again', async () => {
    const { app } = await startTrip();
    app.location.emitPermissionLoss();
    app.appVisibility.setVisible(true);
    await flushPromises();
    expect(getTrip(app).hasLocationAccess).toBe(true);
  });

  it('delays the sign-out after a 401 until it is dismissed', async () => {
    const { app, driver } = await startTrip();
    app.api.failNext('calculateRoutes', 'unauthorized');
    driver.driveWrongTurn();
    await flushPromises();
    expect(app.context.session.getState().status).toBe('ready');

    app.context.trip.getState().dismissTrip();
    await flushPromises();
    expect(app.context.session.getState().status).toBe('signed_out');
  });
});

describe('trip audio', () => {
  it('speaks in the chosen language and units, with no screen mounted', async () => {
    const { app, driver } = await startTrip();
    app.context.settings.getState().updateSettings({ voiceLanguage: 'es', units: 'imperial' });
    driver.sendFix([2710, 0]);
    expect(app.speech.utterances).toEqual([
      { text: 'En 1000 pies, gire a la izquierda hacia Wharf Road.', language: 'es' },
    ]);
  });

  it('keeps the tone and the pulse when muted', async () => {
    const { app, driver } = await startTrip();
    app.context.trip.getState().setMuted(true);
    driver.sendFix([1300, 0]);
    await flushPromises();
    expect([
      app.tonePlayer.playedPaths.length,
      app.haptics.pulseCount,
      listSpokenTexts(app),
    ]).toEqual([1, 1, []]);
  });

  it('stays muted after a re-route', async () => {
    const { app, driver } = await startTrip();
    app.context.trip.getState().setMuted(true);
    driver.driveWrongTurn();
    await flushPromises();
    expect([getTrip(app).plannedRoute.id, listSpokenTexts(app)]).toEqual([alternativeRoute.id, []]);
  });

  it('plays the tone of a downloaded route', async () => {
    const app = await createTestApp();
    await app.context.downloads.getState().startDownload(route, 'North Wharf');
    startFixtureTrip(app);
    createTripDriver(app).sendFix([1300, 0]);
    expect(app.tonePlayer.playedPaths).toEqual([
      app.context.downloads.getState().getAudioPaths(route.id).tonePath,
    ]);
  });
});

describe('a re-route', () => {
  it('loads the closed structures near the new route', async () => {
    const { app, driver } = await startTrip();
    driver.driveWrongTurn();
    await flushPromises();
    expect(getTrip(app).guidance.closedRoads.structures.map(({ name }) => name)).toEqual([
      'Mill Bridge',
    ]);
  });

  it('guides back when no route is compliant', async () => {
    const { app, driver } = await startTrip();
    app.api.setHandler('calculateRoutes', () => blockedResponse);
    driver.driveWrongTurn();
    await flushPromises();
    expect(listSpokenTexts(app).at(-1)).toBe(
      'Return to planned route. It is 200 metres behind you.',
    );
  });

  it('guides back when offline', async () => {
    const { app, driver } = await startTrip();
    app.connectivity.setOnline(false);
    driver.driveWrongTurn();
    await flushPromises();
    expect(getTrip(app).guidance.reroute.failure).toBe('no_answer');
  });

  it('announces an unknown limit that the driver has not accepted, once', async () => {
    const { app, driver } = await startTrip();
    const structure = {
      ...route.structures[1],
      id: 'map-1',
      source: 'map',
      unknowns: [{ type: 'unreadable_limit', rule: 'height' }],
    };
    const newRoute = createRoute({
      id: 'route-3',
      polyline: alternativeRoute.polyline,
      structures: [structure],
    });
    app.api.setHandler('calculateRoutes', () => ({ ...routeResponse, routes: [newRoute] }));
    driver.driveWrongTurn();
    await flushPromises();
    expect(listSpokenTexts(app).filter(text => text.includes('Limit unknown'))).toHaveLength(1);
  });
});

describe('a closure of the road ahead', () => {
  const CLOSURE_TEXT = expect.stringMatching(/^Route closed\. Rail Overpass/);

  async function startTripWithoutDetour() {
    const { app, driver } = await startTrip();
    app.api.setHandler('calculateRoutes', () => blockedResponse);
    driver.sendFix([0, 0]);
    return { app, driver };
  }

  it('by the manager is announced within 30 s', async () => {
    const { app, driver } = await startTripWithoutDetour();
    excludeOverpassOnServer(app);
    driver.drivePath([
      [20, 0],
      [600, 0],
    ]);
    await flushPromises();
    expect(listSpokenTexts(app)).toContainEqual(CLOSURE_TEXT);
  });

  it('is announced on reconnecting', async () => {
    const { app } = await startTripWithoutDetour();
    app.connectivity.setOnline(false);
    excludeOverpassOnServer(app);
    app.connectivity.setOnline(true);
    await flushPromises();
    expect(listSpokenTexts(app)).toContainEqual(CLOSURE_TEXT);
  });

  it('by an edit on this phone is announced offline', async () => {
    const { app } = await startTripWithoutDetour();
    app.connectivity.setOnline(false);
    const { recordsById, updateRecord } = app.context.fleetData.getState();
    await updateRecord('permits', recordsById.permits.get(cranePermit.id), {
      excludedStructureIds: [railOverpass.id],
    });
    await flushPromises();
    expect(listSpokenTexts(app)).toContainEqual(CLOSURE_TEXT);
  });

  it('is announced even when the new route arrives before the tone ends', async () => {
    const { app, driver } = await startTrip();
    app.tonePlayer.playTone = flushPromises;
    excludeOverpassOnServer(app);
    driver.waitAt([0, 0], 31);
    await flushPromises();
    await flushPromises();
    expect(listSpokenTexts(app)).toContainEqual(
      'Rail Overpass is now closed to this vehicle. Follow the new route.',
    );
  });
});

describe('a trip that an app restart interrupts', () => {
  async function restartAt1000M(options?) {
    const app = await createTestApp();
    await app.context.routing.verifyRoute(route);
    startFixtureTrip(app);
    app.context.trip.getState().setMuted(true);
    createTripDriver(app).drivePath([
      [800, 0],
      [1040, 0],
    ]);
    await flushPromises();
    return app.restart(options);
  }

  it('resumes with its progress and mute setting', async () => {
    const app = await restartAt1000M();
    startFixtureTrip(app, { isResuming: true });
    expect(getTrip(app)).toMatchObject({
      details: { isMuted: true },
      guidance: { progressM: 1000 },
    });
  });

  it('keeps its closed structures when resumed offline', async () => {
    const app = await restartAt1000M({ isOnline: false });
    startFixtureTrip(app, { isResuming: true });
    expect(getTrip(app).guidance.closedRoads.structures).toHaveLength(1);
  });

  it('is not offered after it was ended', async () => {
    const { app } = await startTrip();
    app.context.trip.getState().dismissTrip();
    await flushPromises();
    expect((await app.restart()).context.trip.getState().interruptedTrip).toBeNull();
  });
});
