import { screen } from '@testing-library/react-native';
import {
  cranePermit,
  createRoute,
  createViolation,
  DRIVER_EMAIL,
  riverBridge,
  riverBridgeCondition,
  route,
  routeResponse,
  START_TIME,
} from '../../standIns';
import { pressControl, renderApp, runAndFlush } from '../support';
import { calculateRoutes } from '../support/planning';

async function openRouteDetail(routeFields = {}, permitFields = {}) {
  const app = await renderApp({
    email: DRIVER_EMAIL,
    records: { permits: [{ ...cranePermit, ...permitFields }] },
  });
  app.api.setHandler('calculateRoutes', () => ({
    ...routeResponse,
    routes: [createRoute(routeFields)],
  }));
  await calculateRoutes(app);
  await pressControl('View route');
  return app;
}

test('structures are listed in route order with their conditions', async () => {
  await openRouteDetail();
  const [first, second] = screen.getAllByLabelText(/^(River Bridge|Rail Overpass)$/);
  expect(first).toHaveTextContent(/Bridge at 2 km.*10 km\/h, centre of bridge/);
  expect(second).toHaveTextContent(/Overpass at 4.5 km.*High-risk structure/);
});

test('figures follow the units setting', async () => {
  const app = await openRouteDetail();
  await runAndFlush(() => app.context.settings.getState().updateSettings({ units: 'imperial' }));
  expect(screen.getByText('6 mph, centre of bridge')).toBeOnTheScreen();
  expect(screen.getByLabelText('Clearance 15′8″')).toBeOnTheScreen();
});

test('a pilot requirement is stated above the list', async () => {
  const condition = { ...riverBridgeCondition, pilotRequired: true };
  await openRouteDetail(
    { structures: [{ ...route.structures[0], condition }] },
    { conditions: [condition] },
  );
  expect(screen.getByText('Pilot required')).toBeOnTheScreen();
  expect(screen.getByText('At River Bridge.')).toBeOnTheScreen();
});

test('off-network stretches are named and totalled', async () => {
  const offNetworkSpans = [
    { name: 'Depot Lane', startM: 0, endM: 400 },
    { name: null, startM: 5200, endM: 6000 },
  ];
  await openRouteDetail({ offNetworkSpans });
  expect(screen.getByText(/^1.2 km in all/)).toBeOnTheScreen();
  expect(screen.getByText('Depot Lane')).toBeOnTheScreen();
});

test('a route that ends short of the destination says so', async () => {
  await openRouteDetail({ notices: [{ type: 'ends_short', distanceM: 240 }] });
  expect(screen.getByText(/The route ends 240 m from the destination/)).toBeOnTheScreen();
});

test('a long list of structures leads to its warnings alone', async () => {
  const culverts = [1, 2].map(number => ({
    ...route.structures[0],
    id: `map-${number}`,
    name: `Culvert ${number}`,
    source: 'map',
    restricted: false,
    condition: null,
  }));
  await openRouteDetail({ structures: [...culverts, ...route.structures] });
  await pressControl('Show warnings only');
  expect(screen.getByText('River Bridge')).toBeOnTheScreen();
  expect(screen.queryByText('Culvert 1')).toBeNull();
});

test('the date of the road data is shown', async () => {
  await openRouteDetail();
  expect(screen.getByText(/Road data from 1 Jan 2027/)).toBeOnTheScreen();
});

test('a route that now fails offers a new plan instead of Start', async () => {
  const app = await renderApp({ email: DRIVER_EMAIL });
  await calculateRoutes(app);
  const violations = [createViolation(riverBridge, { rule: 'network_ban' })];
  app.api.setHandler('checkRoute', () => ({
    violations,
    routeUpdate: {},
    closedStructures: [],
    checkedAt: START_TIME,
  }));
  await pressControl('View route');
  expect(screen.getByText('Banned on the permit’s network')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
  await pressControl('Plan again');
  expect(screen.getByLabelText('Destination: North Wharf')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Calculate' })).toBeOnTheScreen();
});
