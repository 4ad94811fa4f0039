import { screen } from '@testing-library/react-native';
import { INVITE_CODE, MANAGER_EMAIL, SIGN_IN_CODE } from '../../standIns';
import { enterText, pressControl, renderApp, runAndFlush } from '../support';

const NEW_EMAIL = 'new@example.com';

async function requestCode(email) {
  await enterText('E-mail address', email);
  await pressControl('Send code');
}

describe('the one-time code', () => {
  test('signs a member in to Home at the sixth digit', async () => {
    await renderApp({ email: null });
    await requestCode(MANAGER_EMAIL);
    await enterText('One-time code', SIGN_IN_CODE);
    expect(await screen.findByRole('button', { name: 'Plan route' })).toBeOnTheScreen();
  });

  test('is not requested for a malformed address', async () => {
    const app = await renderApp({ email: null });
    await requestCode('manager.example.com');
    expect(screen.getByText('Enter an e-mail address like name@example.com.')).toBeOnTheScreen();
    expect(app.api.getCalls('requestCode')).toEqual([]);
  });

  test('can be pasted with a space in it', async () => {
    const app = await renderApp({ email: null });
    await requestCode(MANAGER_EMAIL);
    await enterText('One-time code', '123 456');
    expect(app.api.getCalls('verifyCode')).toEqual([[MANAGER_EMAIL, SIGN_IN_CODE]]);
  });

  test('shows the refusal of a wrong code', async () => {
    await renderApp({ email: null });
    await requestCode(MANAGER_EMAIL);
    await enterText('One-time code', '000000');
    expect(screen.getByText('That code is wrong or has expired.')).toBeOnTheScreen();
  });

  test('replaces a refused code when another is pasted after it', async () => {
    await renderApp({ email: null });
    await requestCode(MANAGER_EMAIL);
    await enterText('One-time code', '000000');
    await enterText('One-time code', `000000${SIGN_IN_CODE}`);
    expect(await screen.findByRole('button', { name: 'Plan route' })).toBeOnTheScreen();
  });

  test('can be sent again only after 30 seconds', async () => {
    const app = await renderApp({ email: null });
    await requestCode(MANAGER_EMAIL);
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
    await runAndFlush(() => app.clock.advanceTime(29_000));
    await runAndFlush(() => app.clock.advanceTime(1000));
    await pressControl('Send a new code');
    expect(app.api.getCalls('requestCode')).toHaveLength(2);
  });

  test('keeps the address when the backend is unreachable', async () => {
    await renderApp({ email: null, isOnline: false });
    await requestCode(MANAGER_EMAIL);
    expect(screen.getByText(/can’t be reached/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(MANAGER_EMAIL)).toBeOnTheScreen();
  });
});

describe('a user with no fleet', () => {
  test('creates one with the chosen regions', async () => {
    const app = await renderApp({ email: NEW_EMAIL });
    await pressControl('Create fleet');
    await enterText('Fleet name', 'Coast Cranes');
    await enterText('Your name', 'New manager');
    await pressControl('Australia', 'checkbox');
    await pressControl('Create fleet');
    expect(await screen.findByText('Add a vehicle to start')).toBeOnTheScreen();
    expect(app.backend.fleet).toMatchObject({ name: 'Coast Cranes', regionsEnabled: ['NZ', 'AU'] });
  });

  async function joinFleet(inviteCode) {
    await pressControl('Join with invite code');
    await enterText('Invite code', inviteCode);
    await enterText('Your name', 'New driver');
    await pressControl('Join fleet');
  }

  test('joins one with an invite code', async () => {
    await renderApp({ email: NEW_EMAIL });
    await joinFleet(INVITE_CODE);
    expect(await screen.findByRole('button', { name: 'Plan route' })).toBeOnTheScreen();
  });

  test('sees the refusal of an unknown invite code', async () => {
    await renderApp({ email: NEW_EMAIL });
    await joinFleet('ZZZZZ-ZZZZZ');
    expect(screen.getByText('This invite code is used or unknown.')).toBeOnTheScreen();
  });
});

test('a 401 returns to Sign-in and says why', async () => {
  const app = await renderApp();
  app.api.failNext('getFleetChanges', 'unauthorized');
  await runAndFlush(() => app.context.fleetData.getState().synchronizeData());
  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});
