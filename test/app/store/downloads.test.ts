import {
  containsPoint,
  decodePolyline,
  encodePolyline,
  getPointAtOffset,
  measureLine,
  offsetPoint,
} from '@spanwise/core';
import { describe, expect, test, vi } from 'vitest';
import {
  closedStructure,
  createRoute,
  createTestApp,
  createViolation,
  flushPromises,
  riverBridge,
  START_TIME,
  TILE_PACK_BYTES,
} from '../../standIns';

/** 50 km, which is three tile packs. */
const route = createRoute({
  polyline: encodePolyline([riverBridge, offsetPoint(riverBridge, 30_000, 40_000)]),
});

const getDownloads = app => app.context.downloads.getState();
const getDownload = app => getDownloads(app).downloads.get(route.id);
const startDownload = app => getDownloads(app).startDownload(route, 'North Wharf');
const getRequestedPackIndexes = app =>
  app.tilePacks.requestedNames.map(name => name.split('/').at(-1));

function listStoredParts({ disk }) {
  const names = [...disk.items.keys(), ...disk.files.keys(), ...disk.packs.keys()];
  return names.filter(name => name.includes(route.id));
}

function createOverlays(maxHeightsM, isTruncated = false) {
  const features = maxHeightsM.map(maxHeightM => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [175.3, -37.7] },
    properties: { overlay: 'height', maxHeightM },
  }));
  return { type: 'FeatureCollection', features, isTruncated };
}

function excludeBridgeOnBackend({ api }) {
  const violations = [createViolation(riverBridge)];
  api.setHandler('checkRoute', () => ({ violations, closedStructures: [], checkedAt: START_TIME }));
}

async function createAppWithDownload() {
  const app = await createTestApp();
  app.api.setHandler('getOverlays', () => createOverlays([4]));
  await startDownload(app);
  return app;
}

/** The second tile pack is halfway. */
async function createAppDuringDownload() {
  const app = await createTestApp();
  app.tilePacks.completeNext();
  app.tilePacks.stallNext();
  void startDownload(app);
  await flushPromises();
  return app;
}

describe('a complete download', () => {
  test('has its route, overlays and closed structures after an offline restart', async () => {
    const app = await (await createAppWithDownload()).restart({ isOnline: false });
    expect(getDownload(app)).toMatchObject({
      status: 'complete',
      route: { ...route, offline: true },
      overlays: createOverlays([4]),
    });
    const { closedStructures } = app.context.routing.lastChecks.getState()[route.id];
    expect(closedStructures).toEqual([closedStructure]);
  });

  test('has a tile pack for every kilometer of the route', async () => {
    const { disk } = await createAppWithDownload();
    const line = measureLine(decodePolyline(route.polyline));
    const points = Array.from({ length: 51 }, (_, index) => getPointAtOffset(line, index * 1000));
    const packs = [...disk.packs.values()];
    expect(points.filter(point => !packs.some(({ box }) => containsPoint(box, point)))).toEqual([]);
  });

  test('has the warning tone as a WAV file', async () => {
    const app = await createAppWithDownload();
    const base64 = app.disk.files.get(getDownloads(app).getAudioPaths(route.id).tonePath);
    expect(Buffer.from(base64, 'base64').toString('ascii', 8, 12)).toBe('WAVE');
  });

  test('gets a new prompt script when the voice language changes', async () => {
    const app = await createAppWithDownload();
    app.context.settings.getState().updateSettings({ voiceLanguage: 'es' });
    await flushPromises();
    const script = app.disk.files.get(getDownloads(app).getAudioPaths(route.id).scriptPath);
    expect(JSON.parse(script).language).toBe('es');
  });

  test('is checked on reconnecting, and a failure survives an offline restart', async () => {
    const app = await (await createAppWithDownload()).restart({ isOnline: false });
    excludeBridgeOnBackend(app);
    app.connectivity.setOnline(true);
    await flushPromises();
    const { context } = await app.restart({ isOnline: false });
    expect(context.routing.verifyRouteLocally(route).violations).toMatchObject([
      { rule: 'excluded' },
    ]);
  });

  test('is checked after the fleet data changes', async () => {
    const app = await createAppWithDownload();
    app.clock.advanceTime(60_000);
    await flushPromises();
    excludeBridgeOnBackend(app);
    await app.context.fleetData
      .getState()
      .updateRecord('structures', riverBridge, { name: 'Renamed' });
    app.clock.advanceTime(5000);
    await flushPromises();
    expect(app.context.routing.verifyRouteLocally(route).violations).toHaveLength(1);
  });

  test('is incomplete when its files are missing', async () => {
    const app = await createAppWithDownload();
    app.disk.files.clear();
    expect(getDownload(await app.restart({ isOnline: false })).status).toBe('interrupted');
  });

  test('is deleted without the parts of a route whose id starts the same', async () => {
    const app = await createAppWithDownload();
    await getDownloads(app).startDownload({ ...route, id: `${route.id}0` }, 'Depot');
    const otherParts = listStoredParts(app).filter(name => name.includes(`${route.id}0`));
    await getDownloads(app).deleteDownload(route.id);
    expect(listStoredParts(app)).toEqual(otherParts);
  });
});

describe('a running download', () => {
  test('reports its progress and size, and has no audio paths', async () => {
    const app = await createAppDuringDownload();
    expect(getDownload(app)).toMatchObject({
      status: 'downloading',
      fraction: expect.closeTo(0.55),
    });
    expect(getDownload(app).sizeBytes).toBeGreaterThan(1.5 * TILE_PACK_BYTES);
    expect(getDownloads(app).getAudioPaths(route.id)).toBeNull();
  });

  test('leaves nothing when it is canceled', async () => {
    const app = await createAppDuringDownload();
    await getDownloads(app).deleteDownload(route.id);
    expect(getDownload(app)).toBeUndefined();
    expect(listStoredParts(app)).toEqual([]);
  });

  test('resumes at the unfinished pack after a restart', async () => {
    const app = await (await createAppDuringDownload()).restart();
    expect(getDownload(app).status).toBe('complete');
    expect(getRequestedPackIndexes(app)).toEqual(['1', '2']);
  });

  test('stays paused across a restart until it is resumed', async () => {
    const firstRun = await createAppDuringDownload();
    await getDownloads(firstRun).pauseDownload(route.id);
    const app = await firstRun.restart();
    expect(getDownload(app).status).toBe('paused');
    await startDownload(app);
    expect(getDownload(app).status).toBe('complete');
  });
});

describe('a failing download', () => {
  test.each(['checkRoute', 'getOverlays'])(
    'resumes on reconnecting after %s fails',
    async method => {
      const app = await createTestApp();
      app.api.failNext(method, 'unreachable');
      await startDownload(app);
      expect(getDownload(app).status).toBe('interrupted');
      app.connectivity.setOnline(false);
      app.connectivity.setOnline(true);
      await flushPromises();
      expect(getDownload(app).status).toBe('complete');
    },
  );

  test.each(['disk_full', 'pack_limit'])('leaves nothing after a %s pack error', async reason => {
    const app = await createTestApp();
    app.tilePacks.completeNext();
    app.tilePacks.failNext(reason);
    await startDownload(app);
    expect(getDownload(app).status).toBe(reason);
    expect(listStoredParts(app)).toEqual([]);
  });

  test('leaves nothing when a file write finds the disk full', async () => {
    const app = await createTestApp();
    app.files.writeFile = () => Promise.reject(new Error('ENOSPC: no space left on device'));
    await startDownload(app);
    expect(getDownload(app).status).toBe('disk_full');
    expect(listStoredParts(app)).toEqual([]);
  });

  test('does not use the last 50 MB of the disk', async () => {
    const app = await createTestApp();
    app.disk.freeBytes = 49_000_000;
    await startDownload(app);
    expect(getDownload(app).status).toBe('disk_full');
  });

  test('leaves nothing of a route that is no longer compliant', async () => {
    const app = await createTestApp();
    excludeBridgeOnBackend(app);
    await startDownload(app);
    expect(getDownload(app).status).toBe('not_compliant');
    expect(listStoredParts(app)).toEqual([]);
  });
});

test('a build without a base map downloads the other parts', async () => {
  const app = await createTestApp();
  app.tilePacks.failNext('unavailable');
  await startDownload(app);
  expect(getDownload(app)).toMatchObject({ status: 'complete', hasBaseMap: false });
});

test('a truncated overlay response is requested again in halves', async () => {
  const app = await createTestApp();
  const responses = [createOverlays([], true), createOverlays([3]), createOverlays([4])];
  app.api.setHandler('getOverlays', () => responses.shift() ?? createOverlays([]));
  await startDownload(app);
  expect(getDownload(app).overlays).toEqual(createOverlays([3, 4]));
});

test('a download that cannot be removed does not prevent signing in', async () => {
  const app = await createTestApp();
  const { startDownload, deleteDownload } = app.context.downloads.getState();
  const breakTileStore = ({ tilePacks }) => {
    tilePacks.deletePacks = () => Promise.reject(new Error('The tile store is locked'));
  };
  await startDownload(route, 'North Wharf');
  breakTileStore(app);
  await expect(deleteDownload(route.id)).rejects.toThrow('locked');

  vi.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const restarted = await app.restart({ prepareServices: breakTileStore });
  expect(restarted.context.session.getState().status).toBe('ready');
});
