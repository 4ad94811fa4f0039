import { screen } from '@testing-library/react-native';
import { DRIVER_EMAIL, railOverpass, route } from '../standIns';
import {
  createScreenTestApp,
  mountApp,
  openMenuItem,
  pressControl,
  renderApp,
  runAndFlush,
} from './support';
import { getSourceProperties } from './support/mapSources';
import { calculateRoutes } from './support/planning';

const HOUR_MS = 3_600_000;

async function openRouteDetail() {
  const app = await renderApp({ email: DRIVER_EMAIL });
  await calculateRoutes(app);
  await pressControl('View route');
  return app;
}

async function createAppWithDownload() {
  const app = await createScreenTestApp();
  await app.context.downloads.getState().startDownload(route, 'North Wharf');
  return app;
}

describe('Route detail', () => {
  test('estimates the size before the download', async () => {
    await openRouteDetail();
    expect(screen.getByText('Roughly 4 MB')).toBeVisible();
  });

  test('offers to start the trip when the download finishes', async () => {
    await openRouteDetail();
    await pressControl('Download for offline');
    await pressControl('Start now');
    expect(screen.getByRole('button', { name: 'Start navigation' })).toBeVisible();
  });

  test('draws the overlays of a downloaded route', async () => {
    const { api } = await openRouteDetail();
    const geometry = { type: 'Point', coordinates: [railOverpass.lon, railOverpass.lat] };
    const features = [
      { type: 'Feature', geometry, properties: { overlay: 'height', maxHeightM: 4.35 } },
    ];
    api.setHandler('getOverlays', () => ({ features, isTruncated: false }));
    await pressControl('Download for offline');
    await pressControl('Later');
    expect(getSourceProperties('overlay-signs')).toMatchObject([{ figure: '4.35' }]);
  });

  test('pauses and resumes a download', async () => {
    const { tilePacks } = await openRouteDetail();
    tilePacks.stallNext();
    await pressControl('Download for offline');
    await pressControl('Pause download');
    expect(screen.getByText(/^55% · 2\.\d MB$/)).toBeVisible();
    await pressControl('Resume download');
    expect(screen.getByText('Ready to drive offline')).toBeOnTheScreen();
  });

  test('cancels a download', async () => {
    const { tilePacks } = await openRouteDetail();
    tilePacks.stallNext();
    await pressControl('Download for offline');
    await pressControl('Cancel download');
    expect(screen.getByRole('button', { name: 'Download for offline' })).toBeEnabled();
  });

  test('reports a full disk', async () => {
    const { tilePacks } = await openRouteDetail();
    tilePacks.failNext('disk_full');
    await pressControl('Download for offline');
    expect(screen.getByText('This phone is full')).toBeVisible();
  });

  test('reports a missing base map', async () => {
    const { tilePacks } = await openRouteDetail();
    tilePacks.failNext('unavailable');
    await pressControl('Download for offline');
    expect(screen.getByText(/^No street map/)).toBeOnTheScreen();
  });

  test('offers to install a missing offline voice', async () => {
    const { speech } = await openRouteDetail();
    speech.isVoiceInstalled = false;
    await pressControl('Download for offline');
    await pressControl('Install a voice');
    expect(speech.installRequestCount).toBe(1);
  });
});

test('an offline start shows the age of the last check before the trip', async () => {
  const app = await createAppWithDownload();
  await mountApp(
    await app.restart({ isOnline: false, timeMs: app.clock.getTimeMs() + 3 * HOUR_MS }),
  );
  await pressControl('North Wharf');
  await pressControl('Start');
  expect(screen.getByText('Last checked 3 hours ago')).toBeVisible();
});

describe('Downloads', () => {
  test('says how to download a route when there are none', async () => {
    await renderApp();
    await openMenuItem('Downloads');
    expect(screen.getByText('No downloaded routes')).toBeVisible();
  });

  test('shows the size on the device', async () => {
    await mountApp(await createAppWithDownload());
    await openMenuItem('Downloads');
    expect(screen.getByText(/^1 route · 4\.\d MB on this phone$/)).toBeVisible();
  });

  test('deletes a download only after confirmation', async () => {
    const { disk } = await mountApp(await createAppWithDownload());
    await openMenuItem('Downloads');
    await pressControl('Delete download to North Wharf');
    expect(disk.packs.size).toBe(1);
    await pressControl('Delete');
    expect(disk.packs.size).toBe(0);
  });

  test('names the structure that makes a download fail after reconnecting', async () => {
    const app = await mountApp(await (await createAppWithDownload()).restart({ isOnline: false }));
    await openMenuItem('Downloads');
    await runAndFlush(() => {
      app.clock.advanceTime(HOUR_MS);
      app.backend.putRecord('permits', {
        id: route.permitId,
        excludedStructureIds: [railOverpass.id],
      });
      app.connectivity.setOnline(true);
    });
    expect(screen.getByText('Rail Overpass')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Plan again' })).toBeVisible();
  });
});
