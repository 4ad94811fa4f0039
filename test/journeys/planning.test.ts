import { addDays, decodePolyline, projectOntoSegment } from '@spanwise/core';
import { DEMO_DRIVER_EMAIL, expect, test } from './support/journeyTest';
import {
  calculateRoutes,
  chooseVehicle,
  createFleet,
  FLEET_MANAGER_EMAIL,
  getToday,
  planRoute,
} from './support/planning';

/** The direct way from the depot to here crosses Town Bridge, then passes under the overpass. */
const ACROSS_THE_RIVER = 'Southgate Substation';
const PASSING_DISTANCE_M = 30;

/** Reads the geometry, so that it does not depend on what a route says about itself. */
function countRoutesPassing({ routes }, structure) {
  return routes.filter(route => {
    const points = decodePolyline(route.polyline);
    return points
      .slice(1)
      .some(
        (end, index) =>
          projectOntoSegment(structure, points[index], end).distanceM < PASSING_DISTANCE_M,
      );
  }).length;
}

test('acceptance 3: no route crosses a bridge that the permit excludes', async ({
  backend,
  phone,
}) => {
  const fleet = await createFleet(backend);
  const bridge = await fleet.addStructure('Town Bridge');
  await fleet.addPermit(await fleet.addVehicle({ label: 'Control' }));
  await fleet.addPermit(await fleet.addVehicle({ heightM: 4.3 }), {
    excludedStructureIds: [bridge.id],
  });
  await phone.signIn(FLEET_MANAGER_EMAIL);
  const control = await planRoute(phone, ACROSS_THE_RIVER, 'Control');
  expect(countRoutesPassing(control, bridge)).toBeGreaterThan(0);

  await phone.pressButton('Change vehicle, permit or networks');
  await chooseVehicle(phone, 'Truck 1');
  const response = await calculateRoutes(phone);

  await expect(phone.getByRole('radio', { name: /^Route 1/ })).toBeChecked();
  expect(countRoutesPassing(response, bridge)).toBe(0);
  await expect(phone.getByText('Town Bridge: Excluded by the permit')).toBeVisible();
  await phone.saveScreenshot('plan-routes');
});

test('acceptance 4: a 4.3 m vehicle avoids a clearance of 4.35 m', async ({ backend, phone }) => {
  const fleet = await createFleet(backend);
  const overpass = await fleet.addStructure('Station Road Overpass', { maxHeightM: 4.35 });
  await fleet.addPermit(await fleet.addVehicle({ label: 'Control', heightM: 4.25 }));
  await fleet.addPermit(await fleet.addVehicle({ heightM: 4.3 }));
  await phone.signIn(FLEET_MANAGER_EMAIL);
  const control = await planRoute(phone, ACROSS_THE_RIVER, 'Control');
  expect(countRoutesPassing(control, overpass)).toBeGreaterThan(0);

  await phone.pressButton('Change vehicle, permit or networks');
  await chooseVehicle(phone, 'Truck 1');
  const response = await calculateRoutes(phone);

  await expect(phone.getByRole('radio', { name: /^Route 1/ })).toBeChecked();
  expect(countRoutesPassing(response, overpass)).toBe(0);
  await expect(phone.getByText('Station Road Overpass: 0.05 m too tall')).toBeVisible();
});

test('acceptance 5: "No compliant route" lists the blocking structures', async ({
  backend,
  phone,
}) => {
  const fleet = await createFleet(backend);
  await fleet.addStructure('Lighthouse Causeway', { maxMassT: 20 });
  await fleet.addPermit(await fleet.addVehicle({ grossMassT: 36 }));
  await phone.signIn(FLEET_MANAGER_EMAIL);

  await planRoute(phone, 'Kestrel Lighthouse');

  await expect(phone.getByText('No compliant route')).toBeVisible();
  await expect(
    phone.getByLabel('Lighthouse Causeway. Mass limit 20 t · vehicle 36 t. 16 t over'),
  ).toBeVisible();
  await expect(phone.getByRole('button', { name: 'View route' })).toHaveCount(0);
  await phone.saveScreenshot('plan-no-route');
});

test('acceptance 10: a permit that ended yesterday is not selectable in Plan', async ({
  backend,
  phone,
}) => {
  const fleet = await createFleet(backend);
  const vehicle = await fleet.addVehicle();
  await fleet.addPermit(vehicle, { reference: 'HH-OLD', validTo: addDays(getToday(), -1) });
  await fleet.addPermit(vehicle, { reference: 'HH-NEW' });
  await phone.signIn(FLEET_MANAGER_EMAIL);

  await phone.pressButton('Plan route');
  await phone.pressButton('Permit: HH-NEW');

  const expiredOption = phone.getByRole('radio', { name: 'HH-OLD' });
  await expect(expiredOption).toContainText('Expired');
  await expect(expiredOption).toBeDisabled();
});

test('acceptance 11: an NZ-only fleet is not offered US corridors', async ({ phone }) => {
  await phone.signIn(DEMO_DRIVER_EMAIL);

  await phone.pressButton('Plan route');

  await expect(phone.getByRole('checkbox')).toHaveText([/Heavy Haul/, /HPMV/, /50MAX/]);
});

test('Route detail lists a conditional crossing with its condition', async ({ phone }) => {
  await phone.signIn(DEMO_DRIVER_EMAIL);
  const { routes } = await planRoute(phone, ACROSS_THE_RIVER);
  const routeIndex = routes.findIndex(route =>
    route.warnings.some(({ name }) => name === 'Mill Bridge'),
  );

  await phone.getByRole('radio').nth(routeIndex).click();
  await phone.pressButton('View route');

  await expect(phone.getByRole('button', { name: 'Mill Bridge' })).toContainText(
    '10 km/h, centre of bridge',
  );
  await phone.saveScreenshot('route-detail');
});
