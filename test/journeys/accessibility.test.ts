import {
  DRIVING_TOUCH_TARGET,
  isAccessible,
  listControls,
  TOUCH_TARGET,
} from './support/accessibility';
import { DEMO_MANAGER_EMAIL, expect, test } from './support/journeyTest';
import { openMenuItem, pressHeaderBack } from './support/managing';
import { calculateRoutes, chooseDestination } from './support/planning';

/** Each is a menu item, then the buttons that lead on from its screen. */
const FLEET_PATHS = [
  ['Vehicles', 'Crane 1', 'Edit'],
  ['Permits', 'OW-1042', 'Edit'],
  ['Structures', 'Harbour Bridge', 'Edit structure'],
  ['Corridors'],
  ['Users', 'Demo driver'],
  ['Settings'],
];

async function auditScreen(phone, screenName, minSize = TOUCH_TARGET) {
  await expect.poll(() => listControls(phone), { message: screenName }).not.toEqual([]);
  const controls = await listControls(phone);
  expect(
    controls.filter(control => !isAccessible(control, minSize)),
    screenName,
  ).toEqual([]);
}

async function auditFleetScreens(phone, [menuItem, ...buttonNames]) {
  await openMenuItem(phone, menuItem);
  await auditScreen(phone, menuItem);
  for (const buttonName of buttonNames) {
    await phone.pressButton(buttonName);
    await auditScreen(phone, `${menuItem}: ${buttonName}`);
  }
  for (let depth = 0; depth <= buttonNames.length; depth++) {
    await pressHeaderBack(phone);
  }
}

test('every control has a name and a target of 48, or 56 while driving', async ({ phone }) => {
  await auditScreen(phone, 'Sign-in');
  await phone.signIn(DEMO_MANAGER_EMAIL);
  for (const path of FLEET_PATHS) {
    await auditFleetScreens(phone, path);
  }
  await auditScreen(phone, 'Home');

  await phone.pressButton('Plan route');
  await auditScreen(phone, 'Plan');
  await chooseDestination(phone, 'Southgate Substation');
  await calculateRoutes(phone);
  await phone.getByText('View route').waitFor();
  await auditScreen(phone, 'Plan with routes');
  await phone.pressButton('View route');
  await auditScreen(phone, 'Route detail');

  await phone.pressButton('Start');
  await phone.pressButton('Start navigation');
  await phone.getByRole('region', { name: 'Next manoeuvre' }).waitFor();
  await auditScreen(phone, 'Navigate', DRIVING_TOUCH_TARGET);
  await phone.pressButton('Show trip details');
  await auditScreen(phone, 'Trip details', DRIVING_TOUCH_TARGET);
  await phone.pressButton('End');
  await phone.getByText('End this trip?').waitFor();
  await auditScreen(phone, 'End dialog', DRIVING_TOUCH_TARGET);
});
