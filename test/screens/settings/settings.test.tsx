import { screen } from '@testing-library/react-native';
import { createVehicleFields, DRIVER_EMAIL, manager } from '../../standIns';
import { openMenuItem, pressControl, renderApp, runAndFlush } from '../support';
import { getButtonNames, pressHeaderBack } from '../support/records';

async function openSettings(options = {}) {
  const app = await renderApp(options);
  await openMenuItem('Settings');
  return app;
}

test('imperial units apply to other screens', async () => {
  await openSettings();
  await pressControl('Imperial', 'radio');
  await pressHeaderBack();
  await openMenuItem('Vehicles');

  expect(screen.getByText(/^14′2″ high/)).toBeOnTheScreen();
});

test('the sample is spoken in the chosen language', async () => {
  const app = await openSettings();
  await pressControl('Español', 'radio');
  await pressControl('Play a sample');

  expect(app.speech.utterances).toMatchObject([
    { language: 'es', text: expect.stringContaining('kilómetros') },
  ]);
});

test('a manager enables a region', async () => {
  const app = await openSettings();
  await pressControl('Edit fleet');
  await pressControl('Australia', 'checkbox');
  await pressControl('Save');

  expect(app.api.getCalls('updateFleet')[0][1]).toEqual({
    regionsEnabled: ['NZ', 'AU'],
    version: 1,
  });
});

test('the last region cannot be disabled', async () => {
  await openSettings();
  await pressControl('Edit fleet');
  await pressControl('New Zealand', 'checkbox');
  await pressControl('Save');

  expect(screen.getByText('Choose at least one region.')).toBeOnTheScreen();
});

test('a driver cannot edit the fleet', async () => {
  await openSettings({ email: DRIVER_EMAIL });

  expect(screen.getByText('Regions: New Zealand')).toBeOnTheScreen();
  expect(getButtonNames()).not.toContain('Edit fleet');
});

test('signs out after confirmation', async () => {
  await openSettings();
  await pressControl('Sign out');
  await pressControl('Sign out');

  expect(getButtonNames()).toContain('Send code');
});

test('signing out warns of waiting edits', async () => {
  const app = await openSettings();
  await runAndFlush(() => app.connectivity.setOnline(false));
  await runAndFlush(() =>
    app.context.fleetData.getState().createRecord('vehicles', createVehicleFields()),
  );
  await pressControl('Sign out');

  expect(screen.getByText('1 edit has not been sent and will be lost.')).toBeOnTheScreen();
});

test('a driver deletes their account', async () => {
  const app = await openSettings({ email: DRIVER_EMAIL });
  await pressControl('Delete my account');
  await pressControl('Delete account');

  expect(app.api.getCalls('deleteAccount')).toHaveLength(1);
  expect(getButtonNames()).toContain('Send code');
});

test('a failed account deletion is shown in the dialog', async () => {
  const app = await openSettings({ email: DRIVER_EMAIL });
  app.api.failNext('deleteAccount', 'timeout');
  await pressControl('Delete my account');
  await pressControl('Delete account');

  expect(screen.getByText(/took too long/)).toBeOnTheScreen();
});

test('the only member is told that the fleet is deleted too', async () => {
  await openSettings({ records: { members: [manager] } });
  await pressControl('Delete my account');

  expect(screen.getByText('Delete your account and the fleet?')).toBeOnTheScreen();
});

test('the last manager must choose another before deleting their account', async () => {
  await openSettings();
  await pressControl('Delete my account');

  expect(screen.getByText('Choose another manager first')).toBeOnTheScreen();
  expect(getButtonNames()).not.toContain('Delete account');
});

test('About credits OpenStreetMap', async () => {
  await openSettings();
  await pressControl('About Spanwise');

  expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
});
