// Random edits under dropped requests, lost responses and process kills.
import { expect, test } from 'vitest';
import { ApiError } from '../../../src/shared/services/ApiError';
import {
  createPermitFields,
  createTestApp,
  createVehicleFields,
  flushPromises,
} from '../../standIns';
import { createRandom } from '../../standIns/random';

const STEP_COUNT = 12;
const KILL_PROBABILITY = 0.03;

/** Makes each request and storage write of one run unreliable, and a possible end of the run. */
function injectFaults({ api, storage }, random, run) {
  async function maybeKillRun() {
    run.isKilled ||= random() < KILL_PROBABILITY;
    if (run.isKilled) {
      await new Promise(() => {});
    }
  }

  const { setItem } = storage;
  storage.setItem = async (key, value) => {
    await maybeKillRun();
    await setItem(key, value);
    await maybeKillRun();
  };
  api.setInterceptor(async (_, getResponse) => {
    await maybeKillRun();
    if (random() < 0.15) {
      throw new ApiError(random() < 0.5 ? 'unreachable' : 'unavailable');
    }
    const response = getResponse();
    await maybeKillRun();
    if (random() < 0.2) {
      throw new ApiError('timeout');
    }
    return response;
  });
}

/** Returns the backend write that the edit must cause, and a function that submits it. */
function chooseEdit(state, random, name) {
  const chooseItem = items => items[Math.floor(random() * items.length)];
  const planCreation = (collection, fields) => ({
    write: { collection, id: name, fields: { ...fields, id: name } },
    submit: () => state.createRecord(collection, fields, name),
  });
  const planUpdate = (collection, record, fields) => ({
    write: { collection, id: record.id, fields: { ...fields, id: record.id } },
    submit: () => state.updateRecord(collection, record, fields),
  });
  const vehicle = chooseItem(state.records.vehicles);
  const permit = chooseItem(state.records.permits);
  const candidates = [
    planCreation('vehicles', createVehicleFields({ label: name })),
    planCreation('permits', createPermitFields({ vehicleId: vehicle.id })),
    planUpdate('vehicles', vehicle, { label: name }),
    planUpdate('structures', chooseItem(state.records.structures), { name }),
    {
      write: { collection: 'fleet', id: state.fleet.id, fields: { name } },
      submit: () => state.updateFleet({ name }),
    },
  ];
  if (permit) {
    candidates.push(planUpdate('permits', permit, { reference: name }), {
      write: { collection: 'permits', id: permit.id, fields: null },
      submit: () => state.deleteRecord('permits', permit),
    });
  }
  return chooseItem(candidates);
}

/** Resolves to whether the edit was acknowledged, or stored just before the run was killed. */
async function submitEdit(app, edit) {
  const createdAt = new Date(app.clock.getTimeMs()).toISOString();
  let isAcknowledged = false;
  void edit.submit().then(() => {
    isAcknowledged = true;
  });
  await flushPromises();
  const storedText = [...app.disk.items].find(([key]) => key.endsWith('/edits'))?.[1];
  const storedEdits = storedText ? JSON.parse(storedText).value : [];
  return isAcknowledged || storedEdits.some(stored => stored.createdAt === createdAt);
}

/** Ends with a fault-free run that has sent everything that it can. */
async function runSequence(seed, afterStep?) {
  const random = createRandom(seed);
  const expectedWrites = [];
  let app = await createTestApp();
  let run = { isKilled: true };
  for (let step = 0; step < STEP_COUNT; step++) {
    run.isKilled ||= random() < 0.2;
    app.connectivity.setOnline(!run.isKilled && random() < 0.6);
    app.clock.advanceTime(20_000);
    await flushPromises();
    while (run.isKilled) {
      const nextRun = { isKilled: false };
      const prepareServices = services => injectFaults(services, random, nextRun);
      app = await app.restart({ isOnline: random() < 0.5, prepareServices });
      run = nextRun;
    }
    const edit = chooseEdit(app.context.fleetData.getState(), random, `edit-${step}`);
    if (await submitEdit(app, edit)) {
      expectedWrites.push(edit.write);
    }
    afterStep?.(app.backend, random);
  }
  run.isKilled = true;
  return { app: await app.restart({ isOnline: true }), expectedWrites };
}

test('1,000 sequences apply each edit exactly once and in order', async () => {
  for (let seed = 1; seed <= 1000; seed++) {
    const { app, expectedWrites } = await runSequence(seed);
    const { edits, recordsById } = app.context.fleetData.getState();
    expect(app.backend.writes, `seed ${seed}`).toEqual(expectedWrites);
    expect({ edits, recordsById }, `seed ${seed}`).toEqual({
      edits: [],
      recordsById: app.backend.records,
    });
  }
});

test('with a second device writing, each edit is applied once or kept for a decision', async () => {
  function lowerClearance(backend, random) {
    const structures = backend.listRecords('structures');
    const { id } = structures[Math.floor(random() * structures.length)];
    backend.putRecord('structures', { id, maxHeightM: 3 + random() });
  }

  let keptCount = 0;
  for (let seed = 1; seed <= 200; seed++) {
    const { app, expectedWrites } = await runSequence(seed, lowerClearance);
    const keptNames = app.context.fleetData
      .getState()
      .edits.map(edit => edit.operation.fields.name);
    const ownWrites = app.backend.writes.filter(write => !write.fields?.maxHeightM);
    const expected = expectedWrites.filter(write => !keptNames.includes(write.fields?.name));
    expect(ownWrites, `seed ${seed}`).toEqual(expected);
    keptCount += keptNames.length;
  }
  expect(keptCount).toBeGreaterThan(0);
});
