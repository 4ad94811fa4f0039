import { DEMO_DRIVER_EMAIL, DEMO_MANAGER_EMAIL, expect, test } from './support/journeyTest';
import { fillFields, openMenuItem } from './support/managing';

const EDIT_CONTROL_NAME = /^(Add|Edit|Duplicate|Archive|Restore|Delete|Save)\b/;

test('acceptance 2: a height of 7.0 m blocks the save with a message about the range', async ({
  phone,
  backend,
}) => {
  const client = await backend.signInClient(DEMO_MANAGER_EMAIL);
  const findTruck = async () =>
    (await client.get('/vehicles')).find(({ label }) => label === 'Truck 9');
  await phone.page.setViewportSize({ width: 360, height: 640 });
  await phone.signIn(DEMO_MANAGER_EMAIL);
  await openMenuItem(phone, 'Vehicles');
  await phone.pressButton('Add vehicle');
  await fillFields(phone, {
    Name: 'Truck 9',
    Height: '7.0',
    Width: '2.5',
    Length: '19',
    'Gross mass': '44',
    'Axle count': '6',
    'Heaviest axle': '8',
  });

  await phone.pressButton('Save');

  await expect(phone.getByText('Height must be 1–6.5 m.')).toBeInViewport({ ratio: 1 });
  expect(await findTruck()).toBeUndefined();

  await fillFields(phone, { Height: '4,3' });
  await phone.pressButton('Save');

  await expect(phone.getByText('Vehicle saved')).toBeVisible();
  expect(await findTruck()).toMatchObject({ heightM: 4.3 });
});

test('acceptance 12: a driver sees no edit controls in Vehicles', async ({ phone }) => {
  await phone.signIn(DEMO_DRIVER_EMAIL);
  await openMenuItem(phone, 'Vehicles');

  await expect(phone.getByText('Assigned to you').first()).toBeVisible();
  await expect(phone.getByRole('button', { name: EDIT_CONTROL_NAME })).toHaveCount(0);
  await phone.saveScreenshot('vehicles-driver');

  await phone.pressButton(/^Crane 1/);

  await expect(phone.getByText('Gross mass')).toBeVisible();
  await expect(phone.getByRole('button', { name: EDIT_CONTROL_NAME })).toHaveCount(0);
  await expect(phone.getByRole('textbox')).toHaveCount(0);
});
