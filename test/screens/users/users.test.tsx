import { screen } from '@testing-library/react-native';
import { crane, driver, INVITE_CODE, invitedDriver, manager } from '../../standIns';
import { enterText, openMenuItem, pressControl, renderApp, runAndFlush } from '../support';
import { getButtonNames, getCreatedFields, getSentPatches, openRecord } from '../support/records';

async function startInvite() {
  await openMenuItem('Users');
  await pressControl('Invite user');
  await enterText('Name', 'Relief driver');
}

test('an invite shows its code', async () => {
  const app = await renderApp();
  await startInvite();
  await pressControl('Create invite code');

  const invited = app.backend.getRecord('members', getCreatedFields(app)[0].id);
  expect(invited.role).toBe('driver');
  expect(screen.getByText(invited.inviteCode)).toBeOnTheScreen();
});

test('an offline invite says that its code is pending', async () => {
  const app = await renderApp();
  await runAndFlush(() => app.connectivity.setOnline(false));
  await startInvite();
  await pressControl('Create invite code');

  expect(screen.getByText(/^The code will appear here/)).toBeOnTheScreen();
});

test('closing a changed sheet asks first', async () => {
  await renderApp();
  await startInvite();
  await pressControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('shares the invite code', async () => {
  const app = await renderApp();
  await openRecord('Users', invitedDriver.displayName);
  await pressControl('Share code');

  expect(app.shareSheet.sharedTexts).toEqual([expect.stringContaining(INVITE_CODE)]);
});

test('a renewed invite keeps its vehicles', async () => {
  const members = [manager, { ...invitedDriver, inviteExpiresAt: '2027-03-01T00:00:00.000Z' }];
  const vehicles = [{ ...crane, assignedMemberIds: [invitedDriver.id] }];
  const app = await renderApp({ records: { members, vehicles, permits: [] } });
  await openRecord('Users', invitedDriver.displayName);
  await pressControl('Create a new code');

  expect(getButtonNames()).toContain('Share code');
  expect(getSentPatches(app)).toEqual([
    { assignedMemberIds: [getCreatedFields(app)[0].id], version: 1 },
  ]);
});

test('changes a role after confirmation', async () => {
  const app = await renderApp();
  await openRecord('Users', driver.displayName);
  await pressControl('Manager', 'radio');
  await pressControl('Change role');

  expect(getSentPatches(app)).toEqual([{ role: 'manager', version: 1 }]);
});

test('a removed member leaves the list', async () => {
  await renderApp();
  await openRecord('Users', driver.displayName);
  await pressControl('Remove from fleet');
  await pressControl('Remove');

  expect(getButtonNames()).toEqual([invitedDriver.displayName, manager.displayName, 'Invite user']);
});

test('the last manager can be neither removed nor demoted', async () => {
  await renderApp({ records: { members: [manager, { ...invitedDriver, role: 'manager' }] } });
  await openRecord('Users', manager.displayName);

  expect(getButtonNames()).toEqual([]);
  expect(screen.queryByRole('radio', { name: 'Driver' })).toBeNull();
});

test('the dialog shows a refusal', async () => {
  const app = await renderApp({ records: { members: [manager, { ...driver, role: 'manager' }] } });
  app.api.failNext('deleteRecord', 'conflict', {
    code: 'last_manager',
    message: 'A fleet needs at least one manager.',
  });
  await openRecord('Users', manager.displayName);
  await pressControl('Leave fleet');
  await pressControl('Leave');

  expect(screen.getByText('A fleet needs at least one manager.')).toBeOnTheScreen();
});
