import { decodePolyline } from '@spanwise/core';
import { driveDistance, followPath, listEventTexts, startSelectedRoute } from './support/driving';
import { DEMO_DRIVER_EMAIL, DEMO_MANAGER_EMAIL, expect, test } from './support/journeyTest';
import { planRoute } from './support/planning';

const CALCULATE_URL = /\/routes\/calculate$/;

async function startTripTo(phone, destination) {
  await phone.signIn(DEMO_DRIVER_EMAIL);
  const { routes } = await planRoute(phone, destination);
  await startSelectedRoute(phone);
  return routes[0];
}

function findWarning(route, name) {
  return route.warnings.find(warning => warning.name === name);
}

/** Delays route requests until the returned function is called. */
async function holdRouteRequests(page) {
  let releaseRequests;
  const released = new Promise(resolve => {
    releaseRequests = resolve;
  });
  await page.route(CALCULATE_URL, request => released.then(() => request.continue()));
  return releaseRequests;
}

test('acceptance 6: the banner and tone come 800 m before a high-risk structure', async ({
  phone,
}) => {
  const route = await startTripTo(phone, 'Container Terminal');
  const banner = phone.getByRole('alert', { name: 'Warning: Harbour Bridge' });

  await driveDistance(phone, findWarning(route, 'Harbour Bridge').distanceFromStartM - 830);
  await expect(banner).toHaveCount(0);
  expect(await listEventTexts(phone, 'tone')).toHaveLength(0);

  await driveDistance(phone, 50);
  await expect(banner).toContainText(/(7[5-9]0|800) m/);
  expect(await listEventTexts(phone, 'tone')).toHaveLength(1);
  await expect
    .poll(() => listEventTexts(phone, 'speech'))
    .toContain('Caution. Harbour Bridge in 800 metres. High-risk structure.');
});

test('acceptance 7: the badge shows 10 within 200 m of a 10 km/h bridge', async ({ phone }) => {
  const route = await startTripTo(phone, 'Southgate Substation');
  const badge = phone.getByRole('img', { name: /^Speed advisory/ });

  await driveDistance(phone, findWarning(route, 'Mill Bridge').distanceFromStartM - 230);
  await expect(badge).toHaveText('60');

  await driveDistance(phone, 50);
  await expect(badge).toHaveText('10');
});

test('acceptance 8: leaving the route gives a new route that is compliant', async ({
  phone,
  backend,
}) => {
  const { vehicleId, permitId, networks, origin } = await startTripTo(
    phone,
    'Southgate Substation',
  );
  const terms = { vehicleId, permitId, networks };
  const manager = await backend.signInClient(DEMO_MANAGER_EMAIL);
  const { lat, lon } = backend.area.structures.find(({ name }) => name === 'Harbour Bridge');
  const wrongWay = await manager.post('/routes/calculate', {
    ...terms,
    origin,
    destination: { lat, lon },
  });
  const releaseRequests = await holdRouteRequests(phone.page);

  await followPath(phone, decodePolyline(wrongWay.routes[0].polyline));
  await driveDistance(phone, 150);
  await expect(phone.getByRole('heading', { name: 'Re-routing' })).toBeVisible();

  const response = phone.page.waitForResponse(CALCULATE_URL);
  releaseRequests();
  const [newRoute] = (await (await response).json()).routes;
  await expect(phone.getByRole('region', { name: 'Next manoeuvre' })).toBeVisible();
  const check = await manager.post('/routes/check', { ...terms, polyline: newRoute.polyline });
  expect(check.violations).toEqual([]);
  expect(newRoute.structures.map(({ name }) => name)).not.toContain('Town Bridge');
});

test('a bridge that the manager closes during a trip is announced and avoided', async ({
  phone,
  backend,
}) => {
  const route = await startTripTo(phone, 'Container Terminal');
  const manager = await backend.signInClient(DEMO_MANAGER_EMAIL);
  await manager.patch(`/structures/${findWarning(route, 'Harbour Bridge').structureId}`, {
    restricted: true,
  });

  await driveDistance(phone, 600);
  await expect
    .poll(() => listEventTexts(phone, 'speech'))
    .toContain('Harbour Bridge is now closed to this vehicle. Follow the new route.');
  await expect(phone.getByRole('button', { name: 'Warnings ahead' })).toContainText('Mill Bridge');
});

test('a trip resumes after the app restarts, and arrives', async ({ phone }) => {
  const route = await startTripTo(phone, 'Southgate Substation');
  await driveDistance(phone, 1000);
  await phone.page.reload();

  await phone.pressButton('Resume trip');
  await phone.pressButton('Start navigation');
  await expect(phone.getByRole('region', { name: 'Next manoeuvre' })).toBeVisible();
  await driveDistance(phone, route.distanceM);
  await expect(phone.getByRole('heading', { name: 'You have arrived' })).toBeVisible();
});
