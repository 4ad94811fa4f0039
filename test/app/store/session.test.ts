import { describe, expect, test, vi } from 'vitest';
import {
  crane,
  createTestApp,
  driver,
  DRIVER_EMAIL,
  flushPromises,
  INVITE_CODE,
  MANAGER_EMAIL,
  route,
  SIGN_IN_CODE,
} from '../../standIns';

const getSession = app => app.context.session.getState();
const getFleetData = app => app.context.fleetData.getState();

async function signIn(app, email) {
  await getSession(app).verifyCode(email, SIGN_IN_CODE);
  await flushPromises();
}

async function expireToken(app) {
  app.api.failNext('getFleetChanges', 'unauthorized');
  await getFleetData(app).synchronizeData();
  await flushPromises();
}

async function expireTokenDuringEdit(app) {
  app.api.failNext('updateRecord', 'unauthorized');
  await getFleetData(app).updateRecord('vehicles', crane, { heightM: 4.5 });
  await flushPromises();
}

describe('start-up', () => {
  test('restores the session and the fleet data offline', async () => {
    const app = await (await createTestApp()).restart({ isOnline: false });
    expect(getSession(app).status).toBe('ready');
    expect(getFleetData(app).records.vehicles).toContainEqual(crane);
  });

  test('clears a token that outlived an uninstall', async () => {
    const previousInstall = await createTestApp();
    previousInstall.disk.items.clear();
    const app = await previousInstall.restart();
    expect(getSession(app).status).toBe('signed_out');
    expect(app.disk.token).toBeNull();
  });

  test('does not overwrite an edit queue of an unknown format version', async () => {
    vi.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const newerRelease = await createTestApp();
    await getFleetData(newerRelease).updateRecord('vehicles', crane, { heightM: 4.5 });
    await flushPromises();
    const key = [...newerRelease.disk.items.keys()].find(name => name.endsWith('/edits'));
    newerRelease.disk.items.set(key, '{"formatVersion":2,"value":{}}');
    const app = await newerRelease.restart();
    expect(getSession(app).status).toBe('signed_out');
    expect(app.disk.items.get(key)).toBe('{"formatVersion":2,"value":{}}');
  });
});

describe('sign-in', () => {
  test('loads the fleet data of a member', async () => {
    const app = await createTestApp({ email: null });
    await signIn(app, DRIVER_EMAIL);
    expect(getFleetData(app)).toMatchObject({ isLoaded: true, member: driver });
  });

  test('does not verify the single-use code again after the account request fails', async () => {
    const app = await createTestApp({ email: null });
    app.api.failNext('getAccount', 'timeout');
    await expect(signIn(app, DRIVER_EMAIL)).rejects.toMatchObject({ kind: 'timeout' });
    await signIn(app, DRIVER_EMAIL);
    expect(getSession(app).status).toBe('ready');
    expect(app.api.getCalls('verifyCode')).toHaveLength(1);
  });

  test('leaves a new user without a fleet', async () => {
    const app = await createTestApp({ email: null });
    await signIn(app, 'new@example.com');
    expect(getSession(app).status).toBe('no_fleet');
  });

  test('keeps a joined fleet across an offline restart', async () => {
    const app = await createTestApp({ email: 'new@example.com' });
    await getSession(app).joinFleet({ inviteCode: INVITE_CODE, displayName: 'New driver' });
    expect(getSession(await app.restart({ isOnline: false })).status).toBe('ready');
  });
});

describe('a 401', () => {
  test('signs the user out', async () => {
    const app = await createTestApp();
    await expireToken(app);
    expect(getSession(app)).toMatchObject({ status: 'signed_out', isExpired: true });
  });

  test('takes effect only after a deferral is released', async () => {
    const app = await createTestApp();
    const releaseDeferral = getSession(app).deferExpiry();
    await expireToken(app);
    expect(getSession(app).status).toBe('ready');
    releaseDeferral();
    await flushPromises();
    expect(getSession(app).status).toBe('signed_out');
  });

  test('keeps queued edits for the next sign-in of the same user', async () => {
    const app = await createTestApp();
    await expireTokenDuringEdit(app);
    await signIn(await app.restart(), MANAGER_EMAIL);
    expect(app.backend.getRecord('vehicles', crane.id).heightM).toBe(4.5);
  });

  test('does not show or send those edits for another user', async () => {
    const app = await createTestApp();
    await expireTokenDuringEdit(app);
    await signIn(app, DRIVER_EMAIL);
    expect(getFleetData(app).edits).toEqual([]);
    expect(app.api.getCalls('updateRecord')).toHaveLength(1);
  });

  test('is followed by removal of the fleet data when the member was removed', async () => {
    const app = await createTestApp({ email: DRIVER_EMAIL });
    app.backend.deleteRecord('members', driver.id);
    await expireToken(app);
    await signIn(app, DRIVER_EMAIL);
    expect([...app.disk.items.keys()]).toEqual(['session']);
  });
});

describe('sign-out', () => {
  async function createAppWithData() {
    const app = await createTestApp();
    await app.context.downloads.getState().startDownload(route, 'North Wharf');
    app.connectivity.setOnline(false);
    app.context.settings.getState().updateSettings({ activeVehicleId: crane.id });
    await getFleetData(app).updateRecord('vehicles', crane, { heightM: 4.5 });
    return app;
  }

  test('leaves nothing on the device, also offline', async () => {
    const app = await createAppWithData();
    await getSession(app).signOut();
    const { items, files, packs, token } = app.disk;
    expect([...items, ...files, ...packs]).toEqual([]);
    expect(token).toBeNull();
  });

  test('leaves nothing in memory for the next account', async () => {
    const app = await createAppWithData();
    await getSession(app).signOut();
    app.connectivity.setOnline(true);
    await signIn(app, DRIVER_EMAIL);
    expect(app.context.downloads.getState().downloads.size).toBe(0);
    expect(app.context.settings.getState().activeVehicleId).toBeNull();
    expect(getFleetData(app).edits).toEqual([]);
  });

  test('ignores a refresh that responds afterwards', async () => {
    const app = await createTestApp();
    app.backend.putRecord('vehicles', { id: crane.id, heightM: 4.4 });
    const releaseRequest = app.api.delayNext('getFleetChanges');
    const synchronization = getFleetData(app).synchronizeData();
    await flushPromises();
    await getSession(app).signOut();
    releaseRequest();
    await synchronization;
    expect(getFleetData(app).records.vehicles).toEqual([]);
    expect([...app.disk.items]).toEqual([]);
  });

  test('every stored document has a format version', async () => {
    const { disk } = await createAppWithData();
    const versions = [...disk.items.values()].map(text => JSON.parse(text).formatVersion);
    expect(new Set(versions)).toEqual(new Set([1]));
  });
});
