import { screen } from '@testing-library/react-native';
import { ApiError } from '../../../src/shared/services/ApiError';
import {
  blockedResponse,
  crane,
  cranePermit,
  createViolation,
  DRIVER_EMAIL,
  MANAGER_EMAIL,
  railOverpass,
  riverBridge,
} from '../../standIns';
import { pressControl, pressMap, renderApp, runAndFlush } from '../support';
import { getSourceProperties } from '../support/mapSources';
import { calculateRoutes, chooseDestination } from '../support/planning';

const TOO_TALL = createViolation(railOverpass, {
  rule: 'height',
  limitValue: 4.35,
  vehicleValue: 4.3,
});
const OFF_NETWORK = {
  rule: 'network_share',
  share: 0.8,
  gaps: [{ name: 'Mill Road', startM: 2000, endM: 3200 }],
};

const renderDriverApp = () => renderApp({ email: DRIVER_EMAIL });

async function calculateWithoutRoute(cause, violations, email = DRIVER_EMAIL) {
  const app = await renderApp({ email, records: { vehicles: [crane] } });
  const noRoute = { cause, violations, message: '' };
  app.api.setHandler('calculateRoutes', () => ({ ...blockedResponse, noRoute }));
  await calculateRoutes(app);
}

describe('routes', () => {
  test('each card has the time, distance, warned structures and networks', async () => {
    await calculateRoutes(await renderDriverApp());
    expect(
      screen.getByLabelText('Route 1, via River Road, 8 min, 6 km, 2 warnings, Heavy Haul'),
    ).toBeChecked();
    expect(
      screen.getByLabelText('Route 2, via Hill Road, 10 min, 6 km, No warnings, HPMV'),
    ).not.toBeChecked();
  });

  test('a tap on a line selects its route', async () => {
    await calculateRoutes(await renderDriverApp());
    const properties = getSourceProperties('routes').find(({ part }) => part === 'alternative');
    await pressMap(riverBridge, { sourceId: 'routes', properties });
    expect(screen.getByLabelText(/^Route 2/)).toBeChecked();
  });

  test('the hidden count comes with its reasons', async () => {
    await calculateRoutes(await renderDriverApp());
    expect(screen.getByText('1 route hidden')).toBeOnTheScreen();
    expect(screen.getByText('Mill Bridge: Excluded by the permit.')).toBeOnTheScreen();
  });

  test('a route that an unsent edit closes is hidden', async () => {
    const app = await renderApp({ records: { vehicles: [crane] } });
    app.api.setHandler('updateRecord', () => {
      throw new ApiError('unavailable');
    });
    const { updateRecord } = app.context.fleetData.getState();
    await runAndFlush(() =>
      updateRecord('permits', cranePermit, { excludedStructureIds: [riverBridge.id] }),
    );
    await calculateRoutes(app);
    expect(screen.getByText('1 compliant route')).toBeOnTheScreen();
    expect(screen.getByText(/River Bridge: Excluded by the permit/)).toBeOnTheScreen();
  });
});

describe('no compliant route', () => {
  test('lists each blocker with its limit, the vehicle’s figure and the excess', async () => {
    await calculateWithoutRoute('blocked', [TOO_TALL]);
    expect(screen.getByText('No compliant route')).toBeOnTheScreen();
    expect(screen.getByText('Clearance 4.35 m · vehicle 4.3 m + 0.1 m margin')).toBeOnTheScreen();
    expect(screen.getByText('0.05 m too tall')).toBeOnTheScreen();
  });

  test('maps the blockers and no line', async () => {
    await calculateWithoutRoute('blocked', [TOO_TALL]);
    expect(getSourceProperties('trip-structures')).toMatchObject([
      { name: 'Mill Bridge', status: 'closed' },
      { name: 'Rail Overpass', status: 'closed' },
    ]);
    expect(getSourceProperties('routes')).toEqual([]);
  });

  test('offers a manager the corridor editor when the network is the cause', async () => {
    await calculateWithoutRoute('network_share', [OFF_NETWORK], MANAGER_EMAIL);
    expect(screen.getByText('1.2 km of Mill Road is off the network')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add the permit’s route' })).toBeOnTheScreen();
  });

  test('does not offer a driver the corridor editor', async () => {
    await calculateWithoutRoute('no_network_data', []);
    expect(screen.getByText(/ask your fleet manager/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add the permit’s route' })).toBeNull();
  });
});

describe('a result does not outlive its inputs', () => {
  test('a new destination removes it', async () => {
    await calculateRoutes(await renderDriverApp());
    await chooseDestination('Wharf Road');
    expect(screen.queryByText('2 compliant routes')).toBeNull();
    expect(getSourceProperties('routes')).toEqual([]);
  });

  test('a response for the previous vehicle is discarded', async () => {
    const app = await renderDriverApp();
    const releaseResponse = app.api.delayNext('calculateRoutes');
    await calculateRoutes(app);
    await pressControl(/^Vehicle:/);
    await pressControl('Tanker 2', 'radio');
    await runAndFlush(releaseResponse);
    expect(screen.getByRole('button', { name: 'Calculate' })).toBeOnTheScreen();
  });

  test('an edit from another device removes it and says so', async () => {
    const app = await renderDriverApp();
    await calculateRoutes(app);
    app.backend.putRecord('structures', { id: railOverpass.id, maxHeightM: 4 });
    await runAndFlush(() => app.context.fleetData.getState().synchronizeData());
    expect(screen.getByText('Your fleet’s data has changed. Calculate again.')).toBeOnTheScreen();
    expect(getSourceProperties('routes')).toEqual([]);
  });

  test('a synchronization with no change keeps it', async () => {
    const app = await renderDriverApp();
    await calculateRoutes(app);
    await runAndFlush(() => app.context.fleetData.getState().synchronizeData());
    expect(screen.getByText('2 compliant routes')).toBeOnTheScreen();
  });
});

describe('failures', () => {
  test('offline, planning is blocked', async () => {
    const app = await renderDriverApp();
    await runAndFlush(() => app.connectivity.setOnline(false));
    await pressControl('Plan route');
    expect(screen.getByText('Connect to plan a route')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Calculate' })).toBeNull();
  });

  test('an unreachable backend asks for a connection', async () => {
    const app = await renderDriverApp();
    app.api.failNext('calculateRoutes', 'unreachable');
    await calculateRoutes(app);
    expect(screen.getByText('Connect to plan a route')).toBeOnTheScreen();
  });

  test('a timeout offers a retry', async () => {
    const app = await renderDriverApp();
    app.api.failNext('calculateRoutes', 'timeout');
    await calculateRoutes(app);
    await pressControl('Try again');
    expect(screen.getByText('2 compliant routes')).toBeOnTheScreen();
  });

  test('a 422 shows its field errors', async () => {
    const app = await renderDriverApp();
    const fieldErrors = { destination: ['No road is within 1 km of the destination.'] };
    app.api.failNext('calculateRoutes', 'invalid', {
      code: 'invalid',
      message: 'Invalid.',
      fieldErrors,
    });
    await calculateRoutes(app);
    expect(screen.getByText(fieldErrors.destination[0])).toBeOnTheScreen();
  });
});
