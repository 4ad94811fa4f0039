import { screen, waitFor } from '@testing-library/react-native';
import { crane, DRIVER_EMAIL, millBridge, ORIGIN, riverBridge } from '../../standIns';
import { getMapProps, pressControl, pressMap, renderApp, runAndFlush } from '../support';
import { getSourceProperties } from '../support/mapSources';
import { emitFix } from '../support/planning';

const EMPTY_FLEET = { vehicles: [], permits: [], structures: [] };
const VIEWPORT = {
  box: { west: 175, south: -38, east: 176, north: -37 },
  center: ORIGIN,
  zoom: 11,
};

function pressStructure(structure) {
  return pressMap(structure, { sourceId: 'structures', properties: { structureId: structure.id } });
}

describe('a fleet with no vehicle', () => {
  test('offers a manager the link to Vehicles', async () => {
    await renderApp({ records: EMPTY_FLEET });
    expect(screen.getByText('Add a vehicle to start')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open Vehicles' })).toBeOnTheScreen();
  });

  test('tells a driver to ask the manager', async () => {
    await renderApp({ email: DRIVER_EMAIL, records: EMPTY_FLEET });
    expect(screen.getByText(/Ask your fleet manager/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Open Vehicles' })).toBeNull();
  });
});

test('a fleet that failed to load is not shown as empty', async () => {
  await renderApp({ isOnline: false });
  expect(screen.getByText('Your fleet could not be loaded')).toBeOnTheScreen();
  expect(screen.queryByText('Add a vehicle to start')).toBeNull();
});

describe('the vehicle and permit chip', () => {
  test('defaults to the assigned vehicle and its only valid permit', async () => {
    await renderApp({ email: DRIVER_EMAIL });
    expect(screen.getByLabelText('Vehicle and permit: Crane 1, HH-1001')).toBeOnTheScreen();
  });

  test('has no default among several unassigned vehicles', async () => {
    await renderApp();
    expect(screen.getByLabelText('Vehicle and permit: Choose a vehicle')).toBeOnTheScreen();
  });

  test('changes the permit with the vehicle', async () => {
    await renderApp({ email: DRIVER_EMAIL });
    await pressControl(/^Vehicle and permit/);
    await pressControl('Tanker 2', 'radio');
    expect(screen.getByLabelText('Vehicle and permit: Tanker 2, HP-2002')).toBeOnTheScreen();
  });

  test('does not switch to another vehicle when the chosen one is archived', async () => {
    const app = await renderApp();
    await pressControl(/^Vehicle and permit/);
    await pressControl('Crane 1', 'radio');
    app.backend.putRecord('vehicles', { id: crane.id, archived: true });
    await runAndFlush(() => app.context.fleetData.getState().synchronizeData());
    expect(screen.getByLabelText('Vehicle and permit: Choose a vehicle')).toBeOnTheScreen();
  });
});

describe('structures', () => {
  test('are marked by their effect on the active vehicle', async () => {
    await renderApp({ email: DRIVER_EMAIL });
    const statuses = getSourceProperties('structures').map(({ name, status }) => [name, status]);
    expect(Object.fromEntries(statuses)).toEqual({
      'Mill Bridge': 'closed',
      'Rail Overpass': 'warned',
      'River Bridge': 'warned',
    });
  });

  test('say why they are closed when tapped', async () => {
    await renderApp({ email: DRIVER_EMAIL });
    await pressStructure(millBridge);
    expect(screen.getByText('Closed to Crane 1')).toBeOnTheScreen();
    expect(screen.getByText('Excluded by the permit')).toBeOnTheScreen();
  });

  test('have no edit control for a driver', async () => {
    await renderApp({ email: DRIVER_EMAIL });
    await pressStructure(riverBridge);
    expect(screen.getByText('10 km/h, centre of bridge')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit structure' })).toBeNull();
  });

  test('of another region leave the map', async () => {
    await renderApp({ regionsEnabled: ['NZ', 'AU'] });
    await pressControl('Region: New Zealand');
    await pressControl('Australia', 'radio');
    expect(getSourceProperties('structures')).toEqual([]);
  });
});

describe('the position', () => {
  test('moves the puck and centers the map', async () => {
    const app = await renderApp();
    await emitFix(app);
    expect(app.puckPositions).toMatchObject([ORIGIN]);
    expect(getMapProps().camera).toMatchObject({ mode: 'center', center: ORIGIN });
  });

  test('does not move a map that the user has panned', async () => {
    const app = await renderApp();
    await runAndFlush(() => getMapProps().onPan());
    await emitFix(app);
    expect(getMapProps().camera).toEqual({ mode: 'free' });
  });

  test('is not watched while the app is in the background', async () => {
    const app = await renderApp();
    expect(app.location.getWatchCount()).toBe(1);
    await runAndFlush(() => app.appVisibility.setVisible(false));
    expect(app.location.getWatchCount()).toBe(0);
  });

  test('leads to the system settings once its permission is lost', async () => {
    const app = await renderApp();
    await runAndFlush(() => app.location.emitPermissionLoss());
    await pressControl('Allow location');
    expect(app.locationPermission.openSettingsCount).toBe(1);
  });
});

describe('overlays', () => {
  test('are drawn only while switched on', async () => {
    const app = await renderApp();
    const geometry = { type: 'Point', coordinates: [ORIGIN.lon, ORIGIN.lat] };
    const features = [
      { type: 'Feature', geometry, properties: { overlay: 'height', maxHeightM: 4.35 } },
    ];
    app.api.setHandler('getOverlays', () => ({ features, isTruncated: false }));
    await runAndFlush(() => getMapProps().onIdle(VIEWPORT));
    await waitFor(() =>
      expect(getSourceProperties('overlay-signs')).toMatchObject([{ figure: '4.35' }]),
    );
    await pressControl('Map layers');
    await pressControl('Height limits', 'switch');
    expect(getSourceProperties('overlay-signs')).toEqual([]);
  });

  test('show only the networks of the active permit', async () => {
    const app = await renderApp({ email: DRIVER_EMAIL });
    const geometry = {
      type: 'LineString',
      coordinates: [
        [175, -38],
        [176, -37],
      ],
    };
    const features = ['HPMV', '50MAX'].map(network => ({
      type: 'Feature',
      geometry,
      properties: { overlay: 'network', network },
    }));
    app.api.setHandler('getOverlays', () => ({ features, isTruncated: false }));
    await runAndFlush(() => getMapProps().onIdle(VIEWPORT));
    await waitFor(() =>
      expect(getSourceProperties('overlays')).toMatchObject([{ network: 'HPMV' }]),
    );
  });

  test('say when they failed to load', async () => {
    const app = await renderApp();
    app.api.failNext('getOverlays', 'server');
    await runAndFlush(() => getMapProps().onIdle(VIEWPORT));
    expect(await screen.findByText('Overlays could not be loaded')).toBeOnTheScreen();
  });
});

test('the menu of a driver has no Users entry', async () => {
  await renderApp({ email: DRIVER_EMAIL });
  await pressControl('Menu');
  expect(screen.getByRole('button', { name: 'Vehicles' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Users' })).toBeNull();
});
