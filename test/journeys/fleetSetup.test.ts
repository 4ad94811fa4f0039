import { expect, test } from './support/journeyTest';
import { addCrane, fillFields, fillPermit, pressOption, searchForPoint } from './support/managing';
import {
  calculateRoutes,
  chooseDestination,
  createFleet,
  FLEET_MANAGER_EMAIL,
  planRoute,
} from './support/planning';

const DESTINATION = 'Southgate Substation';
const CONFIRM_ROADS = 'These roads match the permit';

test.override({ hasDemoData: false });

test('a manager gets from a new account to a first route round an excluded bridge', async ({
  phone,
}) => {
  await phone.signIn(FLEET_MANAGER_EMAIL);
  await phone.pressButton('Create fleet');
  await fillFields(phone, { 'Fleet name': 'Test Cranes', 'Your name': 'Test manager' });
  await phone.pressButton('Create fleet');
  await phone.pressButton('Open Vehicles');
  await phone.saveScreenshot('vehicles-empty');
  await addCrane(phone);

  await phone.pressButton('Add permit');
  await fillPermit(phone);
  await phone.pressButton('Exclude structures');
  await pressOption(phone, 'radio', 'Paste a list');
  await fillFields(phone, { 'The permit’s list': 'Town Bridge' });
  await phone.pressButton('Find structures');
  await phone.pressButton('Exclude 1 structure');
  await phone.getByRole('button', { name: 'Add the permit’s route' }).scrollIntoViewIfNeeded();
  await phone.saveScreenshot('permit-without-lines');

  await phone.pressButton('Add the permit’s route');
  await phone.saveScreenshot('corridor-start');
  await searchForPoint(phone, 'Search for the start', 'Kestrel Crane Depot');
  await searchForPoint(phone, 'Search for the end', DESTINATION);
  await expect(phone.getByText(/^Mill Road/).first()).toBeVisible();
  await phone.saveScreenshot('corridor-roads');
  await phone.pressButton(CONFIRM_ROADS);
  await phone.saveScreenshot('corridor-save');
  await phone.pressButton('Save');

  await phone.pressButton('Plan route');
  await chooseDestination(phone, DESTINATION);
  const { routes } = await calculateRoutes(phone);

  expect(routes[0].distanceM).toBeGreaterThan(10_000);
  expect(routes.flatMap(route => route.structures.map(({ name }) => name))).not.toContain(
    'Town Bridge',
  );
});

test('a condition on a bridge of the map adopts that bridge', async ({ phone, backend }) => {
  const { client, addVehicle } = await createFleet(backend);
  await addVehicle();
  await phone.signIn(FLEET_MANAGER_EMAIL);
  await phone.pressButton('Add permit');
  await fillPermit(phone);
  await phone.pressButton('Add conditional crossings');
  await fillFields(phone, { 'Search by name or agency ID': 'mill' });
  await pressOption(phone, 'checkbox', 'Mill Bridge');
  await phone.pressButton('Set its condition');
  await fillFields(phone, { 'Crossing speed': '10' });
  await pressOption(phone, 'radio', 'Centre');
  await phone.pressButton('Apply condition');

  await phone.pressButton('Save');

  await expect(phone.getByText('Permit saved')).toBeVisible();
  await expect(phone.getByText('Mill Bridge')).toBeVisible();
  const [structure] = await client.get('/structures');
  const [permit] = await client.get('/permits');
  expect(structure.name).toBe('Mill Bridge');
  expect(permit.conditions).toMatchObject([
    { structureId: structure.id, speedLimitKmh: 10, laneRule: 'centre' },
  ]);
});

test('a corridor that is added from Plan makes the trip compliant', async ({ phone, backend }) => {
  const fleet = await createFleet(backend);
  await fleet.addPermit(await fleet.addVehicle());
  await phone.signIn(FLEET_MANAGER_EMAIL);
  expect((await planRoute(phone, 'Container Terminal')).routes).toEqual([]);

  await phone.pressButton(/^Add the permit.s route$/);
  await phone.pressButton(CONFIRM_ROADS);
  await phone.pressButton('Save');

  expect((await calculateRoutes(phone)).routes[0].compliance).toBe('compliant');
});
