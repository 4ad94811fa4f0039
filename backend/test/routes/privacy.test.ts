import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock.ts';
import { createDatabase } from '../../src/db/connection.ts';
import { deleteExpiredRows } from '../../src/db/expiry.ts';
import { createTripRequest, importMap } from '../support/riverMap.ts';
import { startTestServer, type TestServer } from '../support/testServer.ts';

const SEARCH_TEXT = 'confidentialdepot';
const CRASH_REPORT = {
  errorName: 'TypeError',
  stackFrames: ['render (index.bundle:1:2)'],
  appVersion: '1.0.0',
  platform: 'android',
};

let server: TestServer;
let secrets: Record<string, string>;
let databaseText: string;

async function dumpDatabase(): Promise<string> {
  const [{ text }] = await server.database.query(
    `select schema_to_xml('public', true, false, '')::text as text`,
  );
  return text;
}

/** A failed query's error quotes its parameters, so failures are the likeliest source of a leak. */
async function withMissingTable(tableName: string, sendRequest: () => Promise<{ status: number }>) {
  await server.database.query(`alter table ${tableName} rename to missing`);
  expect((await sendRequest()).status).toBe(500);
  await server.database.query(`alter table missing rename to ${tableName}`);
}

beforeAll(async () => {
  server = await startTestServer();
  const { points } = await importMap(server.settings);
  const manager = await server.createFleet();
  const { email } = manager;
  const { inviteCode } = await manager.post('/members', { role: 'driver', displayName: 'Driver' });
  const origin = { lat: points[1].lat - 0.0000173, lon: points[1].lon + 0.0000391 };
  const request = { ...(await createTripRequest(manager, points)), origin };
  const searchPath = `/search?region=NZ&q=${SEARCH_TEXT}&lat=${origin.lat}&lon=${origin.lon}`;
  const headers = { 'Idempotency-Key': 'trip' };

  await withMissingTable('permits', () => manager.send('POST', '/routes/calculate', request));
  const [{ polyline }] = (await manager.send('POST', '/routes/calculate', request, headers)).body
    .routes;
  await manager.send('POST', '/routes/check', { ...request, polyline }, headers);
  await manager.send('POST', '/routes/calculate', JSON.stringify(request).slice(0, -1));
  await manager.get(`/overlays?region=NZ&zoom=14&bbox=${origin.lon},${origin.lat},176,-38`);
  await manager.get(searchPath);
  await manager.send('GET', `/${SEARCH_TEXT}/${email}`);
  await withMissingTable('place_words', () => manager.send('GET', searchPath));
  const code = await server.requestCode(email);
  await withMissingTable('users', () =>
    server.anonymous.send('POST', '/auth/verify', { email, code }),
  );
  await manager.post('/crashes', { ...CRASH_REPORT, message: SEARCH_TEXT });
  await server.anonymous.post('/crashes', CRASH_REPORT);

  databaseText = await dumpDatabase();
  secrets = {
    latitude: String(origin.lat).slice(0, 10),
    longitude: String(origin.lon).slice(0, 10),
    polyline,
    searchText: SEARCH_TEXT,
    accessToken: manager.accessToken,
    code,
    email,
    inviteCode,
  };
});
afterAll(() => server.close());

const NEVER_STORED = ['latitude', 'longitude', 'polyline', 'searchText', 'accessToken'];

describe('the log', () => {
  it.each([...NEVER_STORED, 'code', 'email', 'inviteCode'])('has no %s', name => {
    expect(server.logLines.join('')).not.toContain(secrets[name]);
  });

  it('has the route and status of each request', () => {
    const entries = server.logLines.map(line => JSON.parse(line));
    expect(entries).toContainEqual(expect.objectContaining({ route: '/search', status: 500 }));
  });

  it('has the SQLSTATE of a failed query', () => {
    expect(server.logLines.join('')).toContain('"code":"42P01"');
  });
});

describe('the database', () => {
  it.each(NEVER_STORED)('has no %s', name => {
    expect(databaseText).not.toContain(secrets[name]);
  });

  it('has no sign-in code', () => {
    expect(databaseText).not.toContain(`>${secrets.code}<`);
  });

  it('has the e-mail address once', () => {
    expect(databaseText.split(secrets.email)).toHaveLength(2);
  });

  it('counts equal crashes in one row', async () => {
    const rows = await server.database.query('select error_name, report_count from crash_reports');
    expect(rows).toEqual([{ error_name: 'TypeError', report_count: 2 }]);
  });

  it('keeps no session, code, counter or crash report after 90 days', async () => {
    const database = createDatabase(server.database.url);
    await deleteExpiredRows(database, Date.now() + 90 * DAY_MS);
    await database.$client.end();
    expect(databaseText).toContain('<expires_at>');
    expect(await dumpDatabase()).not.toContain('<expires_at>');
  });
});
