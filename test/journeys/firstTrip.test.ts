import { chooseCsvFile, getPositionCells } from './support/importing';
import { expect, test } from './support/journeyTest';
import {
  addCrane,
  fillFields,
  fillPermit,
  inviteDriver,
  joinFleet,
  openMenuItem,
  pressHeaderBack,
  pressOption,
  searchForPoint,
  signOut,
} from './support/managing';
import { FLEET_MANAGER_EMAIL, planRoute } from './support/planning';

const DESTINATION = 'Southgate Substation';
const EXCLUDED_BRIDGE = 'Miller’s Town Bridge';

test.override({ hasDemoData: false });

/** Excel's "CSV" on Windows: CRLF and Windows-1252, in which byte 0x92 is a curly apostrophe. */
function createBridgeFile(backend) {
  const lines = [
    'Bridge list',
    'BSN,Name,Type,Latitude,Longitude,Clearance (m),Gross limit (kg)',
    `101,Miller\x92s Town Bridge,Bridge,${getPositionCells(backend, 'Town Bridge')},,`,
    `102,Mill Bridge,Bridge,${getPositionCells(backend, 'Mill Bridge')},,"60,000"`,
    '103,Swamp Culvert,Culvert,172.1,-38.5,,',
  ];
  return Buffer.from(lines.join('\r\n'), 'latin1');
}

async function createFleetWithCrane(phone) {
  await phone.signIn(FLEET_MANAGER_EMAIL);
  await phone.pressButton('Create fleet');
  await fillFields(phone, { 'Fleet name': 'Test Cranes', 'Your name': 'Test manager' });
  await phone.pressButton('Create fleet');
  await phone.pressButton('Open Vehicles');
  await addCrane(phone);
  await expect(phone.getByRole('button', { name: 'Add permit' })).toBeVisible();
  await pressHeaderBack(phone);
  await pressHeaderBack(phone);
}

async function importBridges(phone, backend) {
  await openMenuItem(phone, 'Structures');
  await phone.saveScreenshot('structures-empty');
  await phone.pressButton('Import CSV');
  await chooseCsvFile(phone, createBridgeFile(backend));
  await phone.saveScreenshot('import-preview');
  await phone.pressButton('Import 2 structures');
  await expect(phone.getByText('Import finished')).toBeVisible();
  await expect(phone.getByText('Row 5')).toBeVisible();
  await phone.saveScreenshot('import-result');
  await phone.pressButton('Done');
  await expect(phone.getByRole('button', { name: EXCLUDED_BRIDGE })).toBeVisible();
  await pressHeaderBack(phone);
}

async function addPermitWithRoute(phone) {
  await phone.pressButton('Add permit');
  await fillPermit(phone);
  await phone.pressButton('Exclude structures');
  await pressOption(phone, 'checkbox', EXCLUDED_BRIDGE);
  await phone.pressButton('Exclude 1 structure');
  await phone.pressButton('Add the permit’s route');
  await searchForPoint(phone, 'Search for the start', 'Kestrel Crane Depot');
  await searchForPoint(phone, 'Search for the end', DESTINATION);
  await phone.pressButton('These roads match the permit');
  await phone.pressButton('Save');
  await expect(phone.getByRole('button', { name: 'Plan route' })).toBeVisible();
  await pressHeaderBack(phone);
}

test('a new fleet imports its bridges, and its driver plans round the excluded one', async ({
  phone,
  backend,
}) => {
  await createFleetWithCrane(phone);
  await importBridges(phone, backend);
  await addPermitWithRoute(phone);
  const inviteCode = await inviteDriver(phone);
  await signOut(phone);
  await joinFleet(phone, inviteCode);

  const { routes } = await planRoute(phone, DESTINATION);

  const structureNames = routes.flatMap(route => route.structures.map(({ name }) => name));
  expect(routes[0].distanceM).toBeGreaterThan(10_000);
  expect(structureNames).toContain('Mill Bridge');
  expect(structureNames.filter(name => name.endsWith('Town Bridge'))).toEqual([]);
  await expect(phone.getByRole('button', { name: 'View route' })).toBeVisible();
});
