import { screen, waitFor } from '@testing-library/react-native';
import {
  crane,
  cranePermit,
  DESTINATION,
  driver,
  DRIVER_EMAIL,
  expiredPermit,
  ORIGIN,
  places,
  tanker,
} from '../../standIns';
import { enterText, pressControl, pressMap, renderApp, runAndFlush } from '../support';
import { calculateRoutes, chooseDestination, emitFix, openPlan } from '../support/planning';

const WHARF_ROAD = { lat: places[1].lat, lon: places[1].lon };

async function renderPlan(options = {}) {
  const app = await renderApp({ email: DRIVER_EMAIL, ...options });
  await openPlan(app);
  return app;
}

async function submitRequest(app) {
  await pressControl('Calculate');
  return app.api.getCalls('calculateRoutes').at(-1)[0];
}

function getLabels(role) {
  return screen.queryAllByRole(role).map(element => element.props.accessibilityLabel);
}

describe('stops', () => {
  test('the request has the position, the destination and the permit’s networks', async () => {
    const app = await renderApp({ email: DRIVER_EMAIL });
    await calculateRoutes(app);
    expect(app.api.getCalls('calculateRoutes')[0][0]).toEqual({
      vehicleId: crane.id,
      permitId: cranePermit.id,
      networks: ['HEAVY_HAUL', 'HPMV'],
      origin: { ...ORIGIN, headingDeg: null },
      via: null,
      destination: DESTINATION,
      timeZone: 'Pacific/Auckland',
    });
  });

  test('the origin is the latest fix, with its heading', async () => {
    const app = await renderPlan();
    await chooseDestination();
    await emitFix(app, { ...WHARF_ROAD, headingDeg: 90 });
    expect((await submitRequest(app)).origin).toEqual({ ...WHARF_ROAD, headingDeg: 90 });
  });

  test('without a position, Calculate asks for a start', async () => {
    const app = await renderApp({ email: DRIVER_EMAIL });
    await pressControl('Plan route');
    await chooseDestination();
    await pressControl('Calculate');
    await enterText('Search for a start', 'wharf road');
    await pressControl('Wharf Road');
    expect((await submitRequest(app)).origin).toEqual(WHARF_ROAD);
  });

  test('a via point can be picked on the map', async () => {
    const app = await renderPlan();
    await chooseDestination();
    await pressControl('Add via point');
    await pressControl('Pick on the map');
    await pressMap(WHARF_ROAD);
    await pressControl('Use this point');
    expect((await submitRequest(app)).via).toEqual(WHARF_ROAD);
  });
});

describe('search', () => {
  test('ignores the late response to an earlier query', async () => {
    const app = await renderPlan();
    await pressControl(/^Destination:/);
    const releaseFirstSearch = app.api.delayNext('searchPlaces');
    await enterText('Search for a destination', 'north');
    await waitFor(() => expect(app.api.getCalls('searchPlaces')).toHaveLength(1));
    await enterText('Search for a destination', 'road');
    await screen.findByText('Wharf Road');
    await runAndFlush(releaseFirstSearch);
    expect(screen.queryByText('North Wharf')).toBeNull();
  });

  test('says when nothing matches', async () => {
    await renderPlan();
    await pressControl(/^Destination:/);
    await enterText('Search for a destination', 'airport');
    expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
  });

  test('can be repeated after a failure', async () => {
    const app = await renderPlan();
    app.api.failNext('searchPlaces', 'timeout');
    await pressControl(/^Destination:/);
    await enterText('Search for a destination', 'north');
    await pressControl('Try again');
    expect(await screen.findByText('North Wharf')).toBeOnTheScreen();
  });

  test('offers recent places before any typing', async () => {
    await renderPlan();
    await chooseDestination();
    await pressControl('Add via point');
    expect(screen.getByRole('button', { name: 'North Wharf' })).toBeOnTheScreen();
  });
});

describe('vehicle and permit', () => {
  test('assigned vehicles come first, and archived ones are not listed', async () => {
    const vehicles = [
      { ...crane, assignedMemberIds: [] },
      { ...tanker, assignedMemberIds: [driver.id] },
      { ...crane, id: 'vehicle-sold', label: 'Sold crane', archived: true },
    ];
    await renderPlan({ records: { vehicles } });
    await pressControl(/^Vehicle:/);
    expect(getLabels('radio')).toEqual(['Tanker 2', 'Crane 1']);
  });

  test('a permit that ended yesterday shows as Expired and is disabled', async () => {
    await renderPlan();
    await pressControl(/^Permit:/);
    const option = screen.getByRole('radio', { name: expiredPermit.reference });
    expect(option).toBeDisabled();
    expect(option).toHaveTextContent(/Expired/);
  });

  test('with no valid permit, Calculate explains instead of calculating', async () => {
    const app = await renderApp({ email: DRIVER_EMAIL, records: { permits: [expiredPermit] } });
    await calculateRoutes(app);
    expect(screen.getByText('Crane 1 has no valid permit for New Zealand.')).toBeOnTheScreen();
    expect(app.api.getCalls('calculateRoutes')).toEqual([]);
  });
});

describe('networks', () => {
  test('a disabled network is left out of the request', async () => {
    const app = await renderPlan();
    await chooseDestination();
    await pressControl('HPMV', 'checkbox');
    expect((await submitRequest(app)).networks).toEqual(['HEAVY_HAUL']);
  });

  test('a network that is not on the permit cannot be enabled', async () => {
    await renderPlan();
    expect(screen.getByRole('checkbox', { name: '50MAX' })).toBeDisabled();
  });

  test.each([
    [['NZ'], true, ['Heavy Haul', 'HPMV', '50MAX']],
    [['US'], false, []],
    [['US'], true, ['US corridors']],
  ])('regions %j with the US flag %s list %j', async (regionsEnabled, usCorridors, expected) => {
    await renderPlan({ regionsEnabled, regionFlags: { usCorridors } });
    expect(getLabels('checkbox')).toEqual(expected);
  });
});
