import { errorResponseSchema } from '@spanwise/core';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { createApiClient } from '../../../dev/stack/apiClient.ts';
import { PERMIT_INPUT } from '../support/recordInputs.ts';
import { startBackend, startTestServer, type TestServer } from '../support/testServer.ts';

let server: TestServer;
let manager;
beforeAll(async () => {
  server = await startTestServer();
  manager = await server.createFleet();
});
afterAll(() => server.close());

describe('a bad request gets a JSON error', () => {
  const longPermit = {
    ...PERMIT_INPUT,
    vehicleId: 'a',
    excludedStructureIds: Array(20_001).fill('a'),
  };

  it.each([
    ['malformed JSON', 422, 'POST', '/vehicles', '{"label":'],
    ['no body', 422, 'POST', '/vehicles', undefined],
    ['a body of null', 422, 'POST', '/vehicles', 'null'],
    ['a body that is an array', 422, 'POST', '/vehicles', '[]'],
    ['a deeply nested body', 422, 'POST', '/vehicles', '['.repeat(20_000) + ']'.repeat(20_000)],
    ['a list that is too long', 422, 'POST', '/permits', longPermit],
    ['a body that is too large', 413, 'POST', '/vehicles', { label: 'a'.repeat(70_000) }],
    ['a body of 30 MB', 413, 'POST', '/vehicles', { label: 'a'.repeat(30_000_000) }],
    ['an unknown path', 404, 'GET', '/trailers', undefined],
    ['an unknown method', 404, 'PUT', '/vehicles', {}],
    ['an id with a NUL', 404, 'GET', '/vehicles/a%00b', undefined],
    ['an id that is badly encoded', 404, 'GET', '/vehicles/%E0%A4%A', undefined],
    ['a search with a NUL', 422, 'GET', '/search?region=NZ&q=a%00b', undefined],
    ['a revision that is not a number', 422, 'GET', '/changes?since=yesterday', undefined],
  ])('%s: %i', async (_case, expectedStatus, method, path, body) => {
    const response = await manager.send(method, path, body);
    expect(response.status).toBe(expectedStatus);
    expect(errorResponseSchema.parse(response.body)).toEqual(response.body);
  });

  it('a chunked body that is too large: 413', async () => {
    const response = await fetch(`${server.url}/auth/code`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: new Blob([' '.repeat(70_000)]).stream(),
      duplex: 'half',
    });
    expect([response.status, (await response.json()).code]).toEqual([413, 'body_too_large']);
  });

  it('another content type: 415', async () => {
    const response = await manager.send('POST', '/vehicles', '{}', {
      'content-type': 'text/plain',
    });
    expect([response.status, response.body.code]).toEqual([415, 'unsupported_media_type']);
  });
});

it('refuses a record beyond the limit for a fleet', async () => {
  const { fleet, send } = await server.createFleet();
  await server.database.query(
    `insert into members (id, fleet_id, version, revision, created_at, updated_at, role, display_name, status)
     select number, $1, 1, 1, now(), now(), 'driver', 'Driver', 'invited'
     from generate_series(2, 10000) number`,
    [fleet.id],
  );
  const { status, body } = await send('POST', '/members', { role: 'driver', displayName: 'Extra' });
  expect([status, body.code]).toEqual([422, 'record_limit']);
});

describe('the rate limit', () => {
  async function startLimitedBackend(variables = {}): Promise<string> {
    const backend = await startBackend({
      ...server.variables,
      RATE_LIMIT_PER_MINUTE: '1',
      ...variables,
    });
    onTestFinished(() => backend.close());
    return backend.url;
  }

  async function getStatuses(url: string, forwardedHeaders: string[]): Promise<number[]> {
    const statuses = [];
    for (const header of forwardedHeaders) {
      const response = await fetch(`${url}/me`, { headers: { 'X-Forwarded-For': header } });
      statuses.push(response.status);
    }
    return statuses;
  }

  it('applies to each member separately', async () => {
    const url = await startLimitedBackend();
    const driver = await server.addMember(manager);
    await createApiClient(url, manager.accessToken).get('/me');
    const refusal = await createApiClient(url, manager.accessToken).send('GET', '/me');
    expect([refusal.status, refusal.body.code]).toEqual([429, 'rate_limited']);
    expect((await createApiClient(url, driver.accessToken).send('GET', '/me')).status).toBe(200);
  });

  it('ignores X-Forwarded-For by default', async () => {
    const url = await startLimitedBackend();
    expect(await getStatuses(url, ['192.0.2.1', '192.0.2.2'])).toEqual([401, 429]);
  });

  it('uses only the address that a trusted proxy appended', async () => {
    const url = await startLimitedBackend({ TRUSTED_PROXY_COUNT: '1' });
    const headers = ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.2'];
    expect(await getStatuses(url, headers)).toEqual([401, 401, 429]);
  });

  it('does not apply to /health', async () => {
    const client = createApiClient(await startLimitedBackend());
    await client.get('/health');
    expect((await client.send('HEAD', '/health')).status).toBe(204);
  });
});
