import { setImmediate as flushPromises } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { createTilePacks } from '../../src/native/map/tilePacks';
import { createManualClock } from '../standIns/manualClock';

const BOX = { west: 175, south: -38, east: 175.2, north: -37.8 };
const COMPLETE = {
  state: 'complete',
  completedResourceCount: 4,
  requiredResourceCount: 4,
  completedResourceSize: 900,
};

/** `load` receives the progress and error listeners of each pack that is created. */
function createFixture(load, overrides = {}) {
  const manager = {
    getPack: async () => undefined,
    createPack: vi.fn(async (_options, onProgress, onError) => load(onProgress, onError)),
    unsubscribe: vi.fn(),
    deletePack: vi.fn(),
    ...overrides,
  };
  const clock = createManualClock();
  const abortController = new AbortController();
  const tilePacks = createTilePacks(manager, clock);
  const startDownload = () =>
    tilePacks.downloadPack({
      name: 'route-0',
      box: BOX,
      signal: abortController.signal,
      onProgress: vi.fn(),
    });
  const waitForStart = () => vi.waitFor(() => expect(manager.createPack).toHaveBeenCalled());
  return { manager, clock, abortController, tilePacks, startDownload, waitForStart };
}

test('downloads both styles, with the north-east corner first', async () => {
  const { startDownload, manager } = createFixture(onProgress => onProgress(null, COMPLETE));
  await startDownload();
  const bounds = [
    [175.2, -37.8],
    [175, -38],
  ];
  expect(manager.createPack.mock.calls.map(([options]) => options)).toMatchObject([
    { name: 'route-0-day', bounds },
    { name: 'route-0-night', bounds },
  ]);
});

test('a pack that completes with no resources fails', async () => {
  const emptyStatus = { ...COMPLETE, completedResourceCount: 0, requiredResourceCount: 0 };
  const { startDownload, waitForStart, clock } = createFixture(onProgress =>
    onProgress(null, emptyStatus),
  );
  const download = startDownload();
  await waitForStart();
  clock.advanceTime(60_000);
  await expect(download).rejects.toMatchObject({ reason: 'stalled' });
});

test('an aborted download is reported as canceled', async () => {
  const { startDownload, waitForStart, abortController } = createFixture(vi.fn());
  const download = startDownload();
  await waitForStart();
  abortController.abort();
  await expect(download).rejects.toMatchObject({ reason: 'canceled' });
});

test('the pack limit has its own reason', async () => {
  const message =
    'would increase the number of Maps tiles to 760, which is beyond the maximum allowed 750 tiles';
  const { startDownload } = createFixture((_onProgress, onError) => onError(null, { message }));
  await expect(startDownload()).rejects.toMatchObject({ reason: 'pack_limit' });
});

test('an existing pack is resumed, not created again', async () => {
  const subscribe = vi.fn();
  const resume = async () => subscribe.mock.lastCall[1](null, COMPLETE);
  const { startDownload, manager } = createFixture(vi.fn(), {
    subscribe,
    getPack: async () => ({ resume }),
  });
  expect(await startDownload()).toBe(900);
  expect(manager.createPack).not.toHaveBeenCalled();
});

test('a pack that completes without an event is found by polling', async () => {
  const { startDownload, clock } = createFixture(vi.fn(), {
    subscribe: vi.fn(),
    getPack: async () => ({ resume: vi.fn(), status: async () => COMPLETE }),
  });
  const download = startDownload();
  for (let styleIndex = 0; styleIndex < 2; styleIndex++) {
    clock.advanceTime(5000);
    await flushPromises();
  }
  expect(await download).toBe(900);
});

test('deletes only the packs with the prefix', async () => {
  const { tilePacks, manager } = createFixture(vi.fn(), {
    getPacks: async () => [{ name: 'a-0-day' }, { name: 'b-0-day' }],
  });
  await tilePacks.deletePacks('a-');
  expect(manager.deletePack.mock.calls).toEqual([['a-0-day']]);
});
