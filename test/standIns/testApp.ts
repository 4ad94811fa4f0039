import { setImmediate as flushPromises } from 'node:timers/promises';
import { createAppContext } from '../../src/store/createAppContext';
import { findAccount, getAccessToken } from './apiHandlers';
import { createApiStandIn } from './apiStandIn';
import {
  createConnectivity,
  createFeedbackStandIns,
  createLocationStandIns,
  createSystemStandIns,
} from './deviceStandIns';
import { FleetBackend } from './fleetBackend';
import { defaultRecords, fleet, MANAGER_EMAIL } from './fleetFixtures';
import { createManualClock } from './manualClock';
import { createDisk, createStorageStandIns } from './storageStandIns';

/** Starts one run of the app's process on `disk` and `server`, without waiting for it to load. */
function launchApp({ disk, server, isOnline, views, timeMs, prepareServices = undefined }) {
  const clock = createManualClock(timeMs);
  server.backend.clock = clock;
  const connectivity = createConnectivity(isOnline);
  const services = {
    api: createApiStandIn(server, clock, connectivity),
    clock,
    connectivity,
    ...createStorageStandIns(disk),
    ...createLocationStandIns(),
    ...createFeedbackStandIns(),
    ...createSystemStandIns(),
    ...views,
  };
  prepareServices?.(services);
  return {
    ...services,
    disk,
    context: createAppContext(services),
    get backend() {
      return server.backend;
    },
    /** Resolves to a new run on the same disk and server. Do not use this run afterwards. */
    async restart(options = {}) {
      const state = { isOnline: connectivity.isOnline(), timeMs: clock.getTimeMs(), ...options };
      const app = launchApp({ disk, server, views, ...state });
      await flushPromises();
      return app;
    },
  };
}

/**
 * Creates the real app context on stand-ins, and waits until it has loaded. The result has
 * `context`, `backend`, `disk`, `restart` and every service.
 *
 * - `email`: the signed-in user. Null starts signed out, and an unknown address has no fleet.
 * - `records`: replaces collections of the fixed fleet, such as `{ vehicles: [], permits: [] }`.
 */
export async function createTestApp({
  email = MANAGER_EMAIL,
  records = {},
  regionsEnabled = fleet.regionsEnabled,
  regionFlags = { usCorridors: false },
  isOnline = true,
  views = {},
} = {}) {
  const clock = createManualClock();
  const backend = new FleetBackend(
    clock,
    { ...fleet, regionsEnabled },
    { ...defaultRecords, ...records },
  );
  const server = { backend, regionFlags, responsesByKey: new Map() };
  const disk = createDisk();
  if (email) {
    disk.token = getAccessToken(email);
    const account = findAccount(backend, email);
    disk.items.set('session', JSON.stringify({ formatVersion: 1, value: account }));
  }
  const app = launchApp({ disk, server, isOnline, views, timeMs: clock.getTimeMs() });
  await flushPromises();
  return app;
}
