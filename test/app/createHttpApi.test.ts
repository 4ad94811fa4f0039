import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createHttpApi } from '../../src/shared/services/createHttpApi';
import { createManualClock } from '../standIns';

async function startServer(handleRequest) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(request);
    handleRequest(response, requests.length);
  }).listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  const clock = createManualClock();
  const api = createHttpApi(`http://127.0.0.1:${server.address().port}`, clock);
  api.setAccessToken('first-token');
  return { api, clock, server, requests };
}

function sendJson(response, status, body) {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

function sendHtml(response, status) {
  response.writeHead(status, { 'Content-Type': 'text/html' }).end('<h1>Log in to Wi-Fi</h1>');
}

const sendUnauthorized = response =>
  sendJson(response, 401, { code: 'unauthorized', message: 'Sign in.' });

test('times out after 15 s and one retry', async () => {
  const { api, clock, server, requests } = await startServer(() => {});
  const result = api.getAccount().catch(error => error);
  await once(server, 'request');
  clock.advanceTime(15_000);
  await once(server, 'request');
  clock.advanceTime(15_000);
  expect(await result).toMatchObject({ kind: 'timeout' });
  expect(requests).toHaveLength(2);
});

test('accepts a response just before the timeout', async () => {
  const { api, clock, server } = await startServer(() => {});
  const result = api.getRegionFlags();
  const [, response] = await once(server, 'request');
  clock.advanceTime(14_999);
  sendJson(response, 200, { usCorridors: true });
  expect(await result).toEqual({ usCorridors: true });
});

test('restarts the timeout when an upload makes progress', async () => {
  const { api, clock, server } = await startServer(() => {});
  const onProgress = vi.fn();
  const result = api.importStructures(
    { region: 'NZ', rows: [] },
    { idempotencyKey: 'key-1', onProgress },
  );
  clock.advanceTime(10_000);
  const [, response] = await once(server, 'request');
  await vi.waitFor(() => expect(onProgress).toHaveBeenCalledWith(1));
  clock.advanceTime(10_000);
  sendJson(response, 200, { imported: 0 });
  expect(await result).toEqual({ imported: 0 });
});

test('reports a dropped connection as unreachable', async () => {
  const { api } = await startServer(response => response.destroy());
  await expect(api.getAccount()).rejects.toMatchObject({ kind: 'unreachable' });
});

test('repeats the idempotency key in a retry', async () => {
  const { api, requests } = await startServer((response, requestCount) =>
    requestCount === 1 ? response.destroy() : response.writeHead(204).end(),
  );
  await api.deleteRecord('networkSegments', 'corridor', 3, { idempotencyKey: 'key-1' });
  expect(requests.map(({ url, headers }) => [url, headers['idempotency-key']])).toEqual([
    ['/network-segments/corridor?version=3', 'key-1'],
    ['/network-segments/corridor?version=3', 'key-1'],
  ]);
});

test.each([
  [401, 'unauthorized'],
  [403, 'forbidden'],
  [404, 'not_found'],
  [409, 'conflict'],
  [422, 'invalid'],
  [429, 'rate_limited'],
  [500, 'server'],
  [503, 'unavailable'],
])('reports status %i as %s without a retry', async (status, kind) => {
  const body = { code: 'some_code', message: 'Refused.', fieldErrors: { heightM: ['Too tall.'] } };
  const { api, requests } = await startServer(response => sendJson(response, status, body));
  await expect(api.getAccount()).rejects.toMatchObject({ kind, ...body });
  expect(requests).toHaveLength(1);
});

test.each([200, 401, 404, 502])(
  'reports an HTML page with status %i as unavailable',
  async status => {
    const { api } = await startServer(response => sendHtml(response, status));
    await expect(api.getAccount()).rejects.toMatchObject({ kind: 'unavailable' });
  },
);

test('notifies subscribers of a 401', async () => {
  const { api } = await startServer(sendUnauthorized);
  const listener = vi.fn();
  api.subscribeUnauthorized(listener);
  await expect(api.getAccount()).rejects.toThrow();
  expect(listener).toHaveBeenCalledOnce();
});

test('does not notify subscribers of a 401 for a replaced token', async () => {
  const { api } = await startServer(sendUnauthorized);
  const listener = vi.fn();
  api.subscribeUnauthorized(listener);
  const result = api.getAccount();
  api.setAccessToken('second-token');
  await expect(result).rejects.toThrow();
  expect(listener).not.toHaveBeenCalled();
});

test('sends the bearer header only while it has a token', async () => {
  const { api, requests } = await startServer(response => sendJson(response, 200, {}));
  await api.getRegionFlags();
  api.setAccessToken(null);
  await api.getRegionFlags();
  expect(requests.map(({ headers }) => headers.authorization)).toEqual([
    'Bearer first-token',
    undefined,
  ]);
});

test('encodes search text', async () => {
  const { api, requests } = await startServer(response => sendJson(response, 200, []));
  await api.searchPlaces('NZ', 'Ōtāhuhu & Co #1+2');
  expect(new URLSearchParams(requests[0].url.split('?')[1]).get('q')).toBe('Ōtāhuhu & Co #1+2');
});
