import { describe, expect, test, vi } from 'vitest';
import {
  crane,
  createTestApp,
  flushPromises,
  manager,
  riverBridge,
  tankerPermit,
} from '../../standIns';

const getFleetData = app => app.context.fleetData.getState();
const getSettings = app => app.context.settings.getState();

describe('the snapshot', () => {
  test('is refreshed when the app returns to the foreground', async () => {
    const app = await createTestApp();
    app.backend.putRecord('members', { id: manager.id, role: 'driver' });
    app.appVisibility.setVisible(true);
    await flushPromises();
    expect(getFleetData(app).member.role).toBe('driver');
  });

  test('requests only the changes since the stored revision', async () => {
    const app = await (await createTestApp()).restart();
    expect(app.api.getCalls('getFleetChanges')).toEqual([[1]]);
  });

  test('stores a deletion', async () => {
    const app = await createTestApp();
    app.backend.deleteRecord('permits', tankerPermit.id);
    await getFleetData(app).synchronizeData();
    const restarted = await app.restart({ isOnline: false });
    expect(getFleetData(restarted).recordsById.permits.has(tankerPermit.id)).toBe(false);
  });

  test('writes one shard and the header for one changed structure', async () => {
    const app = await createTestApp();
    const setItem = vi.spyOn(app.storage, 'setItem');
    app.backend.putRecord('structures', { id: riverBridge.id, maxMassT: 50 });
    await getFleetData(app).synchronizeData();
    expect(setItem).toHaveBeenCalledTimes(2);
  });

  test('stores a change at the next refresh after a failed write', async () => {
    vi.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const app = await createTestApp();
    app.backend.putRecord('vehicles', { id: crane.id, heightM: 4.6 });
    vi.spyOn(app.storage, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));
    await getFleetData(app).synchronizeData();
    await getFleetData(app).synchronizeData();
    const restarted = await app.restart({ isOnline: false });
    expect(getFleetData(restarted).recordsById.vehicles.get(crane.id).heightM).toBe(4.6);
  });

  test('keeps its identity through a refresh without changes', async () => {
    const app = await createTestApp();
    const { records } = getFleetData(app);
    await getFleetData(app).synchronizeData();
    expect(getFleetData(app).records).toBe(records);
  });
});

describe('settings', () => {
  test('survive a restart', async () => {
    const app = await createTestApp();
    getSettings(app).updateSettings({ units: 'imperial' });
    await flushPromises();
    expect(getSettings(await app.restart()).units).toBe('imperial');
  });

  test('default to the units and voice of the first region of the fleet', async () => {
    const app = await createTestApp({ regionsEnabled: ['US'] });
    expect(getSettings(app)).toMatchObject({
      units: 'imperial',
      voiceLanguage: 'en-US',
      region: 'US',
    });
  });

  test('leave a region that the fleet disables', async () => {
    const app = await createTestApp({ regionsEnabled: ['NZ', 'AU'] });
    getSettings(app).updateSettings({ region: 'AU' });
    await getFleetData(app).updateFleet({ regionsEnabled: ['NZ'] });
    expect(getSettings(app).region).toBe('NZ');
  });
});
