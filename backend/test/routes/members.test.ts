import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock.ts';
import { lockTable } from '../support/databaseFaults.ts';
import { PERMIT_INPUT, SEGMENT_INPUT, VEHICLE_INPUT } from '../support/recordInputs.ts';
import { startTestServer, type TestServer } from '../support/testServer.ts';

let server: TestServer;
let manager;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  manager = await server.createFleet();
});
afterAll(() => server.close());

const createInvite = (role = 'driver') =>
  manager.post('/members', { role, displayName: 'Invited' });
const joinFleet = (user, inviteCode: string) =>
  user.send('POST', '/fleets/join', { inviteCode, displayName: 'Joined' });

async function countActiveManagers(): Promise<number> {
  const rows = await server.database.query(
    `select id from members where fleet_id = $1 and role = 'manager' and status = 'active'`,
    [manager.fleet.id],
  );
  return rows.length;
}

describe('fleets', () => {
  it('allow one for each user', async () => {
    const input = { name: 'Second', regionsEnabled: ['AU'], displayName: 'Manager' };
    expect((await manager.send('POST', '/fleets', input)).body.code).toBe('already_in_fleet');
  });

  it('change only the patched fields', async () => {
    const fleet = await manager.patch(`/fleets/${manager.fleet.id}`, { regionsEnabled: ['AU'] });
    expect(fleet).toEqual({ ...manager.fleet, regionsEnabled: ['AU'], version: 2 });
  });

  it('refuse a stale version', async () => {
    const path = `/fleets/${manager.fleet.id}`;
    await manager.patch(path, { name: 'First', version: 1 });
    const { status, body } = await manager.send('PATCH', path, { name: 'Second', version: 1 });
    expect([status, body.code]).toEqual([409, 'stale_version']);
  });
});

describe('invites', () => {
  it('keep the id and role of the invited member', async () => {
    const invite = await createInvite();
    const { body } = await joinFleet(await server.signIn(), invite.inviteCode);
    expect(body.member).toMatchObject({
      id: invite.id,
      role: 'driver',
      status: 'active',
      displayName: 'Joined',
      inviteCode: null,
    });
  });

  it('ignore case and punctuation', async () => {
    const typedCode = (await createInvite()).inviteCode.toLowerCase().replace('-', ' ');
    expect((await joinFleet(await server.signIn(), typedCode)).status).toBe(200);
  });

  it('admit one of several users who join at once', async () => {
    const { inviteCode } = await createInvite();
    const users = await Promise.all([1, 2, 3].map(() => server.signIn()));
    const responses = await Promise.all(users.map(user => joinFleet(user, inviteCode)));
    expect(responses.map(response => response.status).sort()).toEqual([200, 422, 422]);
  });

  it('expire after seven days', async () => {
    const { inviteCode } = await createInvite();
    server.advanceClock(7 * DAY_MS);
    expect((await joinFleet(await server.signIn(), inviteCode)).status).toBe(422);
  });

  it('stop working when the invited member is removed', async () => {
    const { id, inviteCode } = await createInvite();
    await manager.delete(`/members/${id}`);
    expect((await joinFleet(await server.signIn(), inviteCode)).status).toBe(422);
  });

  it('are refused after ten wrong codes', async () => {
    const { inviteCode } = await createInvite();
    const user = await server.signIn();
    await Promise.all(Array.from({ length: 10 }, () => joinFleet(user, 'AAAAA-AAAAA')));
    expect((await joinFleet(user, inviteCode)).status).toBe(429);
  });

  it('are hidden from drivers', async () => {
    const driver = await server.addMember(manager);
    const { id, inviteCode } = await createInvite('manager');
    const paths = ['/members', `/members/${id}`, '/changes'];
    const bodies = await Promise.all(paths.map(path => driver.get(path)));
    expect(JSON.stringify(bodies)).not.toContain(inviteCode);
  });
});

describe('a patch of a member', () => {
  it('is refused when it sets the status to removed', async () => {
    const { id } = await createInvite();
    const { status, body } = await manager.send('PATCH', `/members/${id}`, { status: 'removed' });
    expect([status, Object.keys(body.fieldErrors)]).toEqual([422, ['status']]);
  });
});

describe('a removed member', () => {
  it('can sign in again and join another fleet', async () => {
    const driver = await server.addMember(manager);
    await manager.delete(`/members/${driver.member.id}`);
    manager = await server.createFleet();
    const { inviteCode } = await createInvite();
    expect((await joinFleet(await server.signIn(driver.email), inviteCode)).status).toBe(200);
  });
});

describe('a demoted manager', () => {
  it('cannot edit from the next request', async () => {
    const second = await server.addMember(manager, 'manager');
    await manager.patch(`/members/${second.member.id}`, { role: 'driver' });
    expect((await second.send('POST', '/vehicles', VEHICLE_INPUT)).status).toBe(403);
  });

  it("cannot finish an edit that was waiting for the fleet's lock", async () => {
    const second = await server.addMember(manager, 'manager');
    const lock = await lockTable(server.database.url, 'members');
    const demotion = manager.patch(`/members/${second.member.id}`, { role: 'driver' });
    await lock.waitForBlockedWrite();
    const edit = second.send('POST', '/vehicles', VEHICLE_INPUT);
    await lock.waitForBlockedWrite(2);
    await lock.release();
    await demotion;
    expect((await edit).status).toBe(403);
  });
});

describe.each([
  ['removed', 'DELETE', undefined],
  ['demoted', 'PATCH', { role: 'driver' }],
])('the last manager is not %s', (_action, method, body) => {
  it('while another manager is only invited', async () => {
    await createInvite('manager');
    const response = await manager.send(method, `/members/${manager.member.id}`, body);
    expect([response.status, response.body.code]).toEqual([409, 'last_manager']);
  });

  it('when two managers act on each other at once', async () => {
    const second = await server.addMember(manager, 'manager');
    await Promise.all([
      manager.send(method, `/members/${second.member.id}`, body),
      second.send(method, `/members/${manager.member.id}`, body),
    ]);
    expect(await countActiveManagers()).toBe(1);
  });
});

describe('DELETE /me', () => {
  it("erases a driver's address and name", async () => {
    const driver = await server.addMember(manager);
    await driver.delete('/me');
    const users = await server.database.query('select from users where email = $1', [driver.email]);
    expect(users).toEqual([]);
    expect(await manager.get(`/members/${driver.member.id}`)).toMatchObject({
      status: 'removed',
      displayName: 'Deleted account',
    });
  });

  it('refuses the last manager of a fleet that has other members', async () => {
    await server.addMember(manager);
    expect((await manager.send('DELETE', '/me')).body.code).toBe('last_manager');
  });

  it('deletes the fleet and its records with its only member', async () => {
    const vehicle = await manager.post('/vehicles', VEHICLE_INPUT);
    const permit = await manager.post('/permits', { ...PERMIT_INPUT, vehicleId: vehicle.id });
    await manager.post('/network-segments', { ...SEGMENT_INPUT, permitId: permit.id });
    await manager.delete('/me');
    const fleetQuery = 'select from fleets where id = $1';
    expect(await server.database.query(fleetQuery, [manager.fleet.id])).toEqual([]);
  });
});
