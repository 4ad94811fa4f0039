// The stores and the HTTP client against the production server and PostgreSQL.
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startTestServer } from '../../../backend/test/support/testServer';
import { ApiError } from '../../../src/shared/services/ApiError';
import { createHttpApi } from '../../../src/shared/services/createHttpApi';
import {
  createPermitFields,
  createStructureFields,
  createTestApp,
  createVehicleFields,
} from '../../standIns';

const WRITE_METHODS = [
  'createRecord',
  'updateRecord',
  'deleteRecord',
  'mergeStructure',
  'updateFleet',
];

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** `manager` is a second device of the same user. */
async function signInToNewFleet() {
  const manager = await server.createFleet();
  const prepareServices = services => {
    services.api = createHttpApi(server.url);
  };
  const app = await (await createTestApp({ email: null })).restart({ prepareServices });
  const { requestCode, verifyCode } = app.context.session.getState();
  await requestCode(manager.email);
  await verifyCode(manager.email, server.mailbox.getLatestCode(manager.email));
  const getFleetData = app.context.fleetData.getState;
  await getFleetData().synchronizeData();

  async function createRecord(collection, fields) {
    const { recordId } = await getFleetData().createRecord(collection, fields);
    return getFleetData().recordsById[collection].get(recordId);
  }

  return { app, manager, getFleetData, createRecord };
}

function loseFirstResponseOfEachWrite(api) {
  const sentKeys = new Set();
  for (const method of WRITE_METHODS) {
    const sendRequest = api[method];
    api[method] = async (...args) => {
      const response = await sendRequest(...args);
      const { idempotencyKey } = args.at(-1);
      if (!sentKeys.has(idempotencyKey)) {
        sentKeys.add(idempotencyKey);
        throw new ApiError('timeout');
      }
      return response;
    };
  }
}

test('each kind of edit is applied once when its first response is lost', async () => {
  const { app, manager, getFleetData, createRecord } = await signInToNewFleet();
  app.connectivity.setOnline(false);
  const member = await createRecord('members', { role: 'driver', displayName: 'Test driver' });
  const vehicle = await createRecord(
    'vehicles',
    createVehicleFields({ assignedMemberIds: [member.id] }),
  );
  const structure = await createRecord('structures', createStructureFields());
  await createRecord(
    'permits',
    createPermitFields({ vehicleId: vehicle.id, excludedStructureIds: [structure.id] }),
  );
  await getFleetData().updateRecord('vehicles', vehicle, { heightM: 4.5 });
  await getFleetData().mergeStructure(structure.id, {
    duplicate: createStructureFields({ maxMassT: 20 }),
  });
  await getFleetData().updateRecord('structures', structure, { name: 'Renamed' });
  await getFleetData().deleteRecord(
    'vehicles',
    await createRecord('vehicles', createVehicleFields()),
  );
  await getFleetData().updateFleet({ name: 'Renamed' });

  loseFirstResponseOfEachWrite(app.api);
  app.connectivity.setOnline(true);
  do {
    await getFleetData().synchronizeData();
  } while (getFleetData().syncError?.kind === 'timeout');

  expect(getFleetData().edits).toEqual([]);
  expect(await manager.get('/changes?since=0')).toMatchObject({
    fleet: { name: 'Renamed', version: 2 },
    vehicles: [{ heightM: 4.5, assignedMemberIds: [member.id], version: 2 }],
    structures: [{ name: 'Renamed', maxMassT: 20, version: 3 }],
    permits: [{ vehicleId: vehicle.id, version: 1 }],
  });
});

test('an offline edit does not overwrite a newer restriction', async () => {
  const { app, manager, getFleetData, createRecord } = await signInToNewFleet();
  const structure = await createRecord('structures', createStructureFields({ maxMassT: 50 }));
  app.connectivity.setOnline(false);
  await getFleetData().updateRecord('structures', structure, { maxMassT: 60 });
  await manager.patch(`/structures/${structure.id}`, { maxMassT: 10 });
  app.connectivity.setOnline(true);
  await getFleetData().synchronizeData();
  expect(getFleetData().edits).toMatchObject([{ refusal: { code: 'stale_version' } }]);
  expect(await manager.get('/structures')).toMatchObject([{ maxMassT: 10 }]);
});

test('merging a duplicate from the queue keeps the exclusion of a waiting permit', async () => {
  const { app, manager, getFleetData, createRecord } = await signInToNewFleet();
  const vehicle = await createRecord('vehicles', createVehicleFields());
  app.connectivity.setOnline(false);
  const duplicate = await createRecord('structures', createStructureFields({ maxMassT: 20 }));
  await createRecord(
    'permits',
    createPermitFields({ vehicleId: vehicle.id, excludedStructureIds: [duplicate.id] }),
  );
  const target = await manager.post('/structures', createStructureFields());
  app.connectivity.setOnline(true);
  await getFleetData().synchronizeData();
  await getFleetData().retryEdit(getFleetData().edits[0].id);
  expect(await manager.get('/structures')).toMatchObject([{ id: target.id, maxMassT: 20 }]);
  expect(await manager.get('/permits')).toMatchObject([{ excludedStructureIds: [target.id] }]);
});

test('a removed member is signed out at the next synchronization', async () => {
  const { app, manager, getFleetData } = await signInToNewFleet();
  const otherManager = await server.addMember(manager, 'manager');
  await otherManager.delete(`/members/${manager.member.id}`);
  await getFleetData().synchronizeData();
  await vi.waitFor(() => expect(app.context.session.getState().status).toBe('signed_out'));
});
