import { driveDistance, listEventTexts } from './support/driving';
import { DEMO_DRIVER_EMAIL, DEMO_MANAGER_EMAIL, expect, test } from './support/journeyTest';
import { planRoute } from './support/planning';

const DESTINATION = 'Southgate Substation';

async function downloadRoute(phone) {
  await phone.signIn(DEMO_DRIVER_EMAIL);
  const { routes } = await planRoute(phone, DESTINATION);
  await phone.pressButton('View route');
  await phone.pressButton('Download for offline');
  await phone.pressButton('Later');
  const millBridge = routes[0].warnings.find(warning => warning.name === 'Mill Bridge');
  return { route: routes[0], millBridge };
}

/** From Home. */
async function changeVehicleHeight(phone, label, heightText) {
  await phone.pressButton('Menu');
  await phone.pressButton('Vehicles');
  await phone.getByRole('button', { name: label }).click();
  await phone.pressButton('Edit');
  await phone.getByRole('textbox', { name: 'Height' }).fill(heightText);
  await phone.pressButton('Save');
  await expect(phone.getByText('Waiting to send')).toBeVisible();
}

test('acceptance 9: a downloaded route is driven with voice in airplane mode', async ({
  phone,
  backend,
}) => {
  const { route, millBridge } = await downloadRoute(phone);
  await phone.setDeviceState({ isAirplaneMode: true });
  await backend.stopServer();
  await phone.page.reload();

  await phone.pressButton(DESTINATION);
  await phone.pressButton('Start');
  await expect(phone.getByText(/^Last checked/)).toBeVisible();
  await phone.pressButton('Start navigation');
  await expect(phone.getByRole('region', { name: 'Next manoeuvre' })).toBeVisible();

  await driveDistance(phone, millBridge.distanceFromStartM - 150);
  await expect(phone.getByRole('alert', { name: 'Warning: Mill Bridge' })).toBeVisible();
  await expect(phone.getByRole('img', { name: /^Speed advisory/ })).toHaveText('10');
  await expect
    .poll(() => listEventTexts(phone, 'speech'))
    .toContainEqual(expect.stringContaining('Mill Bridge'));
  expect(await listEventTexts(phone, 'tone')).not.toEqual([]);

  await driveDistance(phone, route.distanceM);
  await expect(phone.getByRole('heading', { name: 'You have arrived' })).toBeVisible();
  await phone.pressButton('Done');
  await phone.pressButton('Plan route');
  await expect(phone.getByText('Connect to plan a route')).toBeVisible();
});

test('a downloaded route cannot start once its bridge has a lower mass limit', async ({
  phone,
  backend,
}) => {
  const { millBridge } = await downloadRoute(phone);
  await phone.setDeviceState({ isAirplaneMode: true });
  const manager = await backend.signInClient(DEMO_MANAGER_EMAIL);
  await manager.patch(`/structures/${millBridge.structureId}`, { maxMassT: 30 });

  await phone.setDeviceState({ isAirplaneMode: false });
  await expect(phone.getByText('This route is no longer compliant')).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Plan again' })).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Start', exact: true })).toHaveCount(0);
});

test('offline edits survive a restart, and one that conflicts waits for a decision', async ({
  phone,
  backend,
}) => {
  const otherDevice = await backend.signInClient(DEMO_MANAGER_EMAIL);
  const getVehicle = async label =>
    (await otherDevice.get('/vehicles')).find(vehicle => vehicle.label === label);
  await phone.signIn(DEMO_MANAGER_EMAIL);
  await expect(phone.getByRole('button', { name: 'Plan route' })).toBeVisible();
  await phone.setDeviceState({ isAirplaneMode: true });
  await changeVehicleHeight(phone, 'Crane 1', '4.1');
  await phone.page.reload();
  await changeVehicleHeight(phone, 'Fuel tanker 2', '3.7');
  await phone.page.reload();
  await otherDevice.patch(`/vehicles/${(await getVehicle('Crane 1')).id}`, { heightM: 4.25 });

  await phone.pressButton('Offline · 2 edits waiting');
  await phone.setDeviceState({ isAirplaneMode: false });
  await expect(phone.getByText('4.25 m')).toBeVisible();
  expect(await getVehicle('Fuel tanker 2')).toMatchObject({ heightM: 3.7, version: 2 });
  expect(await getVehicle('Crane 1')).toMatchObject({ heightM: 4.25, version: 2 });

  await phone.pressButton('Use yours');
  await expect(phone.getByText('Everything is sent')).toBeVisible();
  expect(await getVehicle('Crane 1')).toMatchObject({ heightM: 4.1, version: 3 });
});
