import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/clock.ts';
import { startTestServer, type TestServer } from '../support/testServer.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const verifyCode = (email: string, code: string) =>
  server.anonymous.send('POST', '/auth/verify', { email, code });
const sendCodeRequest = (email: string) => server.anonymous.send('POST', '/auth/code', { email });
const getWrongCode = (code: string) => (code === '000000' ? '000001' : '000000');

describe('sign-in codes', () => {
  it('sign a new user in with no member', async () => {
    const code = await server.requestCode('new@example.com');
    const { body } = await verifyCode('new@example.com', code);
    expect(body).toEqual({ accessToken: expect.any(String), member: null });
  });

  it('return the member of an existing user, whatever the case of the address', async () => {
    const manager = await server.createFleet();
    const code = await server.requestCode(manager.email);
    const { body } = await verifyCode(` ${manager.email.toUpperCase()} `, code);
    expect(body.member).toEqual(manager.member);
  });

  it('work once when sent in parallel', async () => {
    const code = await server.requestCode('once@example.com');
    const responses = await Promise.all([1, 2, 3].map(() => verifyCode('once@example.com', code)));
    expect(responses.map(response => response.status).sort()).toEqual([200, 422, 422]);
  });

  it('expire after ten minutes', async () => {
    const code = await server.requestCode('late@example.com');
    server.advanceClock(10 * MINUTE_MS);
    expect((await verifyCode('late@example.com', code)).status).toBe(422);
  });

  it('do not work for another address', async () => {
    const code = await server.requestCode('owner@example.com');
    expect((await verifyCode('other@example.com', code)).status).toBe(422);
  });

  it.each([
    [4, 200],
    [5, 422],
  ])('after %i wrong attempts answer the right code with %i', async (attemptCount, status) => {
    const email = `attempts-${attemptCount}@example.com`;
    const code = await server.requestCode(email);
    await Promise.all(
      Array.from({ length: attemptCount }, () => verifyCode(email, getWrongCode(code))),
    );
    expect((await verifyCode(email, code)).status).toBe(status);
  });

  it('are limited to six in a quarter of an hour', async () => {
    const responses = await Promise.all(
      Array.from({ length: 8 }, () => sendCodeRequest('burst@example.com')),
    );
    expect(responses.filter(response => response.status === 429)).toHaveLength(2);
  });

  it('are limited to twenty in a day', async () => {
    for (let batch = 0; batch < 4; batch++) {
      await Promise.all(Array.from({ length: 5 }, () => server.requestCode('daily@example.com')));
      server.advanceClock(15 * MINUTE_MS);
    }
    const { status, body } = await sendCodeRequest('daily@example.com');
    expect([status, body.message]).toEqual([429, 'Too many tries. Try again in 23 hours.']);
  });

  it('give the same refusal for a known and an unknown address', async () => {
    const { email } = await server.signIn();
    const known = await verifyCode(email, getWrongCode(await server.requestCode(email)));
    const unknown = await verifyCode('unknown@example.com', '123456');
    expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
  });

  it.each(['a@example.com\r\nBcc: b@example.com', 'a@example.com, b@example.com', 'nobody'])(
    'are not sent to %j',
    async email => {
      expect((await sendCodeRequest(email)).body.fieldErrors).toHaveProperty('email');
    },
  );
});

describe('access tokens', () => {
  it('stop working at sign-out', async () => {
    const user = await server.signIn();
    await user.post('/auth/sign-out');
    expect((await user.send('GET', '/me')).status).toBe(401);
  });

  it('expire after 90 days without use', async () => {
    const user = await server.signIn();
    server.advanceClock(90 * DAY_MS);
    expect((await user.send('GET', '/me')).status).toBe(401);
  });

  it('are renewed by use', async () => {
    const user = await server.signIn();
    server.advanceClock(60 * DAY_MS);
    await user.get('/me');
    server.advanceClock(60 * DAY_MS);
    expect((await user.send('GET', '/me')).status).toBe(200);
  });
});

describe('GET /me', () => {
  it('has no member or fleet for a new user', async () => {
    const user = await server.signIn();
    expect(await user.get('/me')).toMatchObject({ email: user.email, member: null, fleet: null });
  });

  it('has the member and the fleet of a manager', async () => {
    const { get, email, member, fleet } = await server.createFleet();
    expect(await get('/me')).toEqual({ userId: member.userId, email, member, fleet });
  });
});
