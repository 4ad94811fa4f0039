import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { createApiClient } from '../../../dev/stack/apiClient.ts';
import { spawnBackend, spawnCommand } from '../support/commands.ts';
import { lockTable } from '../support/databaseFaults.ts';
import { VEHICLE_INPUT } from '../support/recordInputs.ts';
import { startTestServer, type TestServer } from '../support/testServer.ts';

const HEADERS = { 'Idempotency-Key': 'edit-1' };

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Starts a backend process with one write acknowledged and a second one stopped before its commit. */
async function startBlockedWrite() {
  const manager = await server.createFleet();
  const backend = await spawnBackend(server.variables);
  onTestFinished(() => backend.stop('SIGKILL'));
  const client = createApiClient(backend.url, manager.accessToken);
  const acknowledged = await client.post('/vehicles', VEHICLE_INPUT);
  const lock = await lockTable(server.database.url, 'tombstones');
  const response = client.send('POST', '/vehicles', VEHICLE_INPUT, HEADERS).catch(() => null);
  await lock.waitForBlockedWrite();
  return { manager, backend, acknowledged, lock, response };
}

it('loses no acknowledged write and doubles none when killed in a write', async () => {
  const { manager, backend, acknowledged, lock, response } = await startBlockedWrite();
  await backend.stop('SIGKILL');
  await lock.release();
  expect(await response).toBeNull();

  const retried = await manager.send('POST', '/vehicles', VEHICLE_INPUT, HEADERS);
  expect(await manager.get('/vehicles')).toEqual([acknowledged, retried.body]);
});

it('finishes a request in progress at SIGTERM, then exits with 0', async () => {
  const { backend, lock, response } = await startBlockedWrite();
  const completion = backend.stop('SIGTERM');
  await vi.waitUntil(() => backend.output.stdout.includes('Shutting down'), { timeout: 10_000 });
  await lock.release();

  expect((await response).status).toBe(201);
  expect(await completion).toMatchObject({ exitCode: 0, stderr: '' });
});

it('names the setting when the database does not exist', async () => {
  const variables = { ...server.variables, DATABASE_URL: `${server.database.url}_missing` };
  const { exitCode, stderr } = await spawnCommand('serve', [], variables).completion;
  expect([exitCode, stderr]).toEqual([1, expect.stringMatching(/^Cannot connect.*DATABASE_URL/)]);
});

it('names the setting when the port is in use', async () => {
  const variables = { ...server.variables, PORT: new URL(server.url).port };
  const { exitCode, stderr } = await spawnCommand('serve', [], variables).completion;
  expect([exitCode, stderr]).toEqual([1, expect.stringMatching(/^Cannot listen.*PORT/)]);
});
