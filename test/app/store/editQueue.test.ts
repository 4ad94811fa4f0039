import { describe, expect, test } from 'vitest';
import {
  crane,
  cranePermit,
  createPermitFields,
  createStructureFields,
  createTestApp,
  createVehicleFields,
  DRIVER_EMAIL,
  flushPromises,
  millBridge,
  railOverpass,
  riverBridge,
  tanker,
  tankerPermit,
} from '../../standIns';

const getFleetData = app => app.context.fleetData.getState();
const getLocalRecord = (app, collection, id) => getFleetData(app).recordsById[collection].get(id);
const getEditStatuses = app => getFleetData(app).edits.map(edit => edit.status);
const duplicateFields = createStructureFields({
  lat: riverBridge.lat,
  lon: riverBridge.lon,
  maxMassT: 30,
});

function updateLocalRecord(app, collection, id, fields) {
  return getFleetData(app).updateRecord(collection, getLocalRecord(app, collection, id), fields);
}

async function createOfflineApp() {
  const app = await createTestApp();
  app.connectivity.setOnline(false);
  return app;
}

async function reconnect(app) {
  app.connectivity.setOnline(true);
  await flushPromises();
}

describe('an online edit', () => {
  test('sends only the changed fields, with the version', async () => {
    const app = await createTestApp();
    const result = await getFleetData(app).updateRecord('vehicles', crane, {
      ...crane,
      heightM: 4.5,
    });
    expect(result).toEqual({ status: 'saved', recordId: crane.id });
    expect(app.api.getCalls('updateRecord')[0][2]).toEqual({ heightM: 4.5, version: 1 });
  });

  test('returns the field errors of a 422 and is not kept', async () => {
    const app = await createTestApp();
    const { error } = await updateLocalRecord(app, 'vehicles', crane.id, { heightM: 7 });
    expect(error.fieldErrors).toEqual({ heightM: ['Height must be 1–6.5 m.'] });
    expect(getEditStatuses(await app.restart())).toEqual([]);
  });

  test('returns a 403 for a driver', async () => {
    const app = await createTestApp({ email: DRIVER_EMAIL });
    const { error } = await updateLocalRecord(app, 'vehicles', crane.id, { heightM: 4 });
    expect(error.kind).toBe('forbidden');
  });

  test('returns a duplicate only after the other structure has been loaded', async () => {
    const app = await createTestApp();
    app.backend.putRecord('structures', { id: 'other', ...createStructureFields() });
    const { error } = await getFleetData(app).createRecord('structures', createStructureFields());
    expect(getLocalRecord(app, 'structures', error.duplicateOf).id).toBe('other');
  });

  test('never removes a record from the view when its deletion is refused', async () => {
    const app = await createTestApp();
    const counts = new Set();
    app.context.fleetData.subscribe(state => counts.add(state.records.structures.length));
    const { error } = await getFleetData(app).deleteRecord('structures', millBridge);
    expect(error.code).toBe('structure_in_use');
    expect(counts).toEqual(new Set([3]));
  });

  test('is queued after a lost response, and applied once at the timed retry', async () => {
    const app = await createTestApp();
    app.api.loseNextResponse('createRecord');
    const result = await getFleetData(app).createRecord('vehicles', createVehicleFields());
    expect(result.status).toBe('queued');
    app.clock.advanceTime(30_000);
    await flushPromises();
    expect(getEditStatuses(app)).toEqual([]);
    expect(app.backend.writes).toHaveLength(1);
  });

  test.each(['rate_limited', 'unavailable'])('stays waiting after a %s error', async kind => {
    const app = await createTestApp();
    app.api.failNext('updateRecord', kind);
    await updateLocalRecord(app, 'vehicles', crane.id, { heightM: 4.5 });
    expect(getEditStatuses(app)).toEqual(['waiting']);
  });

  test('stays visible across a restart when the refresh after it fails', async () => {
    const app = await createTestApp();
    app.api.failNext('getFleetChanges', 'unreachable');
    await updateLocalRecord(app, 'vehicles', crane.id, { heightM: 4.5 });
    const restarted = await app.restart({ isOnline: false });
    expect(getLocalRecord(restarted, 'vehicles', crane.id)).toMatchObject({
      heightM: 4.5,
      version: 2,
    });
  });
});

describe('an offline edit', () => {
  test('shows at once and survives a restart', async () => {
    const app = await createOfflineApp();
    await updateLocalRecord(app, 'vehicles', crane.id, { heightM: 4.5 });
    for (const run of [app, await app.restart()]) {
      expect(getLocalRecord(run, 'vehicles', crane.id).heightM).toBe(4.5);
      expect(getEditStatuses(run)).toEqual(['waiting']);
    }
  });

  test('keeps the identity of the other collections', async () => {
    const app = await createOfflineApp();
    const { structures } = getFleetData(app).records;
    await updateLocalRecord(app, 'vehicles', crane.id, { heightM: 4.5 });
    await reconnect(app);
    expect(getFleetData(app).records.structures).toBe(structures);
  });

  test('rejects and does not show when the device cannot store it', async () => {
    const app = await createOfflineApp();
    app.disk.freeBytes = 0;
    await expect(updateLocalRecord(app, 'vehicles', crane.id, { heightM: 4.5 })).rejects.toThrow(
      'ENOSPC',
    );
    expect(getLocalRecord(app, 'vehicles', crane.id)).toEqual(crane);
  });

  test('can create a permit for a vehicle that is also waiting', async () => {
    const app = await createOfflineApp();
    const { recordId } = await getFleetData(app).createRecord('vehicles', createVehicleFields());
    await getFleetData(app).createRecord('permits', createPermitFields({ vehicleId: recordId }));
    await reconnect(app);
    expect(app.backend.writes.map(write => write.collection)).toEqual(['vehicles', 'permits']);
  });

  test('does not conflict with a form that was opened before it was sent', async () => {
    const app = await createOfflineApp();
    await updateLocalRecord(app, 'vehicles', crane.id, { heightM: 4.5 });
    const formRecord = getLocalRecord(app, 'vehicles', crane.id);
    await reconnect(app);
    const result = await getFleetData(app).updateRecord('vehicles', formRecord, { widthM: 3 });
    expect(result.status).toBe('saved');
  });

  test('that deletes an already deleted record needs no decision', async () => {
    const app = await createOfflineApp();
    await getFleetData(app).deleteRecord('permits', tankerPermit);
    app.backend.deleteRecord('permits', tankerPermit.id);
    await reconnect(app);
    expect(getEditStatuses(app)).toEqual([]);
  });

  test('that merges two structures moves their permit references at once', async () => {
    const app = await createOfflineApp();
    await getFleetData(app).mergeStructure(riverBridge.id, { duplicateId: millBridge.id });
    expect(getLocalRecord(app, 'structures', millBridge.id)).toBeUndefined();
    expect(getLocalRecord(app, 'permits', cranePermit.id).excludedStructureIds).toEqual([
      riverBridge.id,
    ]);
  });
});

describe('an edit that meets a newer version', () => {
  async function createConflict() {
    const app = await createOfflineApp();
    await updateLocalRecord(app, 'structures', railOverpass.id, { maxHeightM: 5 });
    await updateLocalRecord(app, 'vehicles', tanker.id, { label: 'Tanker 3' });
    app.backend.putRecord('structures', { id: railOverpass.id, maxHeightM: 4.1, restricted: true });
    await reconnect(app);
    return app;
  }

  test('is kept, and hides the newer restriction on neither side', async () => {
    const app = await createConflict();
    expect(getEditStatuses(app)).toEqual(['refused']);
    expect(app.backend.getRecord('structures', railOverpass.id).maxHeightM).toBe(4.1);
    expect(getLocalRecord(app, 'structures', railOverpass.id).maxHeightM).toBe(4.1);
  });

  test('does not block an unrelated edit', async () => {
    const app = await createConflict();
    expect(app.backend.getRecord('vehicles', tanker.id).label).toBe('Tanker 3');
  });

  test('overwrites only its own fields when it is retried', async () => {
    const app = await createConflict();
    await getFleetData(app).retryEdit(getFleetData(app).edits[0].id);
    expect(app.backend.getRecord('structures', railOverpass.id)).toMatchObject({
      maxHeightM: 5,
      restricted: true,
    });
  });

  test('conflicts again when the record changed after the user saw it', async () => {
    const app = await createConflict();
    app.backend.putRecord('structures', { id: railOverpass.id, maxHeightM: 3.9 });
    await getFleetData(app).retryEdit(getFleetData(app).edits[0].id);
    expect(getEditStatuses(app)).toEqual(['refused']);
    expect(app.backend.getRecord('structures', railOverpass.id).maxHeightM).toBe(3.9);
  });

  test('blocks a later edit of the record until it is discarded', async () => {
    const app = await createConflict();
    const result = await updateLocalRecord(app, 'structures', railOverpass.id, { name: 'Renamed' });
    expect(result.status).toBe('needs_decision');
    await getFleetData(app).discardEdit(getFleetData(app).edits[0].id);
    await flushPromises();
    expect(app.backend.getRecord('structures', railOverpass.id)).toMatchObject({
      name: 'Renamed',
      maxHeightM: 4.1,
    });
  });
});

describe('a refused creation', () => {
  async function createRefusedDuplicate() {
    const app = await createOfflineApp();
    await getFleetData(app).createRecord('structures', duplicateFields, 'duplicate');
    await updateLocalRecord(app, 'permits', tankerPermit.id, {
      excludedStructureIds: ['duplicate'],
    });
    await reconnect(app);
    return app;
  }

  const getExcludedIds = app =>
    app.backend.getRecord('permits', tankerPermit.id).excludedStructureIds;

  test('blocks an edit that refers to it', async () => {
    expect(getEditStatuses(await createRefusedDuplicate())).toEqual(['refused', 'waiting']);
  });

  test('can be merged, which keeps its limit and its exclusion', async () => {
    const app = await createRefusedDuplicate();
    await getFleetData(app).retryEdit(getFleetData(app).edits[0].id);
    expect(app.backend.getRecord('structures', riverBridge.id).maxMassT).toBe(30);
    expect(getExcludedIds(app)).toEqual([riverBridge.id]);
  });

  test('can be corrected by saving its form again', async () => {
    const app = await createRefusedDuplicate();
    const result = await updateLocalRecord(app, 'structures', 'duplicate', { kind: 'culvert' });
    expect(result.status).toBe('saved');
    expect(getExcludedIds(app)).toEqual(['duplicate']);
  });

  test('leaves the referring edit for its own decision when it is discarded', async () => {
    const app = await createRefusedDuplicate();
    await getFleetData(app).discardEdit(getFleetData(app).edits[0].id);
    await flushPromises();
    expect(getFleetData(app).edits).toMatchObject([{ refusal: { code: 'unknown_reference' } }]);
  });
});

test('a retry after a server error keeps the idempotency key', async () => {
  const app = await createOfflineApp();
  await getFleetData(app).createRecord('vehicles', createVehicleFields());
  app.api.failNext('createRecord', 'server');
  await reconnect(app);
  await getFleetData(app).retryEdit(getFleetData(app).edits[0].id);
  const [firstCall, secondCall] = app.api.getCalls('createRecord');
  expect(secondCall).toEqual(firstCall);
});

describe('a permit edit that is queued after a merge of its structure', () => {
  const excludedStructureIds = [riverBridge.id, railOverpass.id];

  async function queueMergeAndPermitEdit() {
    const app = await createOfflineApp();
    await getFleetData(app).mergeStructure(riverBridge.id, { duplicateId: millBridge.id });
    await updateLocalRecord(app, 'permits', cranePermit.id, { excludedStructureIds });
    return app;
  }

  test('is saved', async () => {
    const app = await queueMergeAndPermitEdit();
    await reconnect(app);
    expect(app.backend.getRecord('permits', cranePermit.id)).toMatchObject({
      excludedStructureIds,
    });
  });

  test('is saved after a restart between the two', async () => {
    const app = await queueMergeAndPermitEdit();
    app.api.delayNext('getFleetChanges');
    await reconnect(app);
    await app.restart();
    expect(app.backend.getRecord('permits', cranePermit.id)).toMatchObject({
      excludedStructureIds,
    });
  });

  test('needs a decision when another user also changed the permit', async () => {
    const app = await queueMergeAndPermitEdit();
    app.backend.putRecord('permits', { id: cranePermit.id, speedLimitKmh: 40 });
    await reconnect(app);
    expect(getEditStatuses(app)).toEqual(['refused']);
  });
});
