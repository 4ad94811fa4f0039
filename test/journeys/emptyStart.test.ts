import { expect, test } from './support/journeyTest';

test('acceptance 1: a new fleet starts with "Add a vehicle to start" and no vehicles', async ({
  phone,
}) => {
  await phone.saveScreenshot('sign-in');
  await phone.signIn('founder@fleet.example');
  await phone.pressButton('Create fleet');
  await phone.getByLabel('Fleet name').fill('Coast Cranes');
  await phone.getByLabel('Your name').fill('Founding manager');
  await phone.pressButton('Create fleet');

  await expect(phone.getByText('Add a vehicle to start')).toBeVisible();
  await phone.saveScreenshot('home-empty');
  await phone.pressButton('Open Vehicles');
  await expect(phone.getByText(/^No vehicles/)).toBeVisible();
});
