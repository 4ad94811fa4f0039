import { screen } from '@testing-library/react-native';
import { ApiError } from '../../../src/shared/services/ApiError';
import { crane, DRIVER_EMAIL, manager, MANAGER_EMAIL, SIGN_IN_CODE, tanker } from '../../standIns';
import { enterText, openMenuItem, pressControl, renderApp, runAndFlush } from '../support';
import { getButtonNames, getCreatedFields, getSentPatches, openRecord } from '../support/records';

async function signInWithChangesHandler(handler) {
  const app = await renderApp({ email: null });
  app.api.setHandler('getFleetChanges', handler);
  await runAndFlush(() => app.context.session.getState().verifyCode(MANAGER_EMAIL, SIGN_IN_CODE));
  return app;
}

test('shows the loading state before the first snapshot', async () => {
  await signInWithChangesHandler(() => new Promise(() => {}));
  await openMenuItem('Vehicles');

  expect(screen.getByText('Loading…')).toBeOnTheScreen();
});

test('a failed first load can be retried', async () => {
  const app = await signInWithChangesHandler(() => Promise.reject(new ApiError('server')));
  await openMenuItem('Vehicles');
  app.api.setHandler('getFleetChanges', undefined);
  await pressControl('Try again');

  expect(screen.getByRole('button', { name: crane.label })).toBeOnTheScreen();
});

test('shows the empty state without vehicles', async () => {
  await renderApp({ records: { vehicles: [], permits: [] } });
  await openMenuItem('Vehicles');

  expect(screen.getByText('No vehicles yet')).toBeOnTheScreen();
});

test('a driver sees their own vehicle first, and no add button', async () => {
  await renderApp({
    email: DRIVER_EMAIL,
    records: { vehicles: [{ ...tanker, label: 'A tanker' }, crane] },
  });
  await openMenuItem('Vehicles');

  expect(getButtonNames()).toEqual([crane.label, 'A tanker']);
});

test('a driver can only open permits from a vehicle', async () => {
  await renderApp({ email: DRIVER_EMAIL });
  await openRecord('Vehicles', crane.label);

  expect(getButtonNames()).toEqual(['HH-1001', 'HH-0900']);
});

test('a manager who is demoted loses the open form', async () => {
  const app = await renderApp();
  await openRecord('Vehicles', 'Add vehicle');
  app.backend.putRecord('members', { id: manager.id, role: 'driver' });
  await runAndFlush(() => app.context.fleetData.getState().synchronizeData());

  expect(screen.getByText('Only a fleet manager can do this.')).toBeOnTheScreen();
  expect(getButtonNames()).toEqual(['Back']);
});

describe('with 500 vehicles', () => {
  const vehicles = Array.from({ length: 500 }, (_, index) => ({
    ...crane,
    id: `vehicle-${index}`,
    label: `Tōtara ${index + 1}`,
  }));

  test('renders only the first cards', async () => {
    await renderApp({ records: { vehicles, permits: [] } });
    await openMenuItem('Vehicles');

    expect(getButtonNames().length).toBeLessThan(30);
  });

  test('search ignores macrons', async () => {
    await renderApp({ records: { vehicles, permits: [] } });
    await openMenuItem('Vehicles');
    await enterText('Search vehicles', 'totara 437');

    expect(screen.getAllByRole('button', { name: /^Tōtara/ })).toHaveLength(1);
  });
});

test('duplicating copies the measures under a new id, without the drivers', async () => {
  const app = await renderApp();
  await openRecord('Vehicles', crane.label);
  await pressControl('Duplicate');
  await pressControl('Save');

  const [copy] = getCreatedFields(app);
  expect(copy).toMatchObject({ label: 'Crane 1 copy', heightM: 4.3, assignedMemberIds: [] });
  expect(copy.id).not.toBe(crane.id);
});

test('archives a vehicle after confirmation', async () => {
  const app = await renderApp();
  await openRecord('Vehicles', crane.label);
  await pressControl('Archive vehicle');
  await pressControl('Archive');

  expect(getSentPatches(app)).toEqual([{ archived: true, version: 1 }]);
});

test('restores a vehicle from the archived list', async () => {
  const app = await renderApp({ records: { vehicles: [crane, { ...tanker, archived: true }] } });
  await openMenuItem('Vehicles');
  await pressControl('Archived (1)', 'radio');
  await pressControl(tanker.label);
  await pressControl('Restore vehicle');

  expect(getSentPatches(app)).toEqual([{ archived: false, version: 1 }]);
});

test('deletes a vehicle that has no permits', async () => {
  await renderApp({ records: { permits: [] } });
  await openRecord('Vehicles', crane.label);
  await pressControl('Delete vehicle');
  await pressControl('Delete');

  expect(getButtonNames()).toEqual([tanker.label, 'Add vehicle']);
});
