import { screen } from '@testing-library/react-native';
import { startFixtureTrip } from '../../app/navigate/support/tripDriver';
import { cranePermit, flushPromises, railOverpass, riverBridgeCondition } from '../../standIns';
import { createScreenTestApp, mountApp, pressControl, runAndFlush } from '../support';

/** Reaches the Start screen through the card of a trip that a restart interrupted. */
async function openStartScreen(permitChanges = {}) {
  const firstRun = await createScreenTestApp();
  startFixtureTrip(firstRun);
  await flushPromises();
  firstRun.backend.putRecord('permits', { ...cranePermit, ...permitChanges });
  const app = await mountApp(await firstRun.restart());
  await pressControl('Resume trip');
  return app;
}

const getTripState = app => app.context.trip.getState().trip?.guidance.tripState;

describe('starting a trip', () => {
  it('explains background location before switching it on', async () => {
    const app = await openStartScreen();
    expect(screen.getByText(/uses your location in the background/)).toBeOnTheScreen();
    expect(app.location.isBackgroundEnabled).toBe(false);

    await pressControl('Start navigation');
    expect(app.location.isBackgroundEnabled).toBe(true);
  });

  it('is possible after 5 s when the backend hangs', async () => {
    const app = await openStartScreen();
    await runAndFlush(() => app.connectivity.setOnline(false));
    app.api.delayNext('checkRoute');
    await runAndFlush(() => app.connectivity.setOnline(true));
    expect(screen.queryByRole('button', { name: 'Start navigation' })).toBeNull();

    await runAndFlush(() => app.clock.advanceTime(5000));
    expect(screen.getByRole('button', { name: 'Start navigation' })).toBeEnabled();
  });

  it('needs a pilot requirement to be accepted', async () => {
    const app = await openStartScreen({
      conditions: [{ ...riverBridgeCondition, pilotRequired: true }],
    });
    expect(screen.getByRole('button', { name: 'Start navigation' })).toBeDisabled();

    await pressControl(/^I have read and accept/, 'checkbox');
    await pressControl('Start navigation');
    expect(getTripState(app)).toBe('navigating');
  });

  it('is refused for a route that no longer complies, with the reason', async () => {
    await openStartScreen({ excludedStructureIds: [railOverpass.id] });
    expect(screen.getByText('Excluded by the permit')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start navigation' })).toBeNull();
  });

  it('offers a new plan to the same destination after a failed check', async () => {
    await openStartScreen({ excludedStructureIds: [railOverpass.id] });
    await pressControl('Plan a new route');
    expect(screen.getByLabelText(/^Destination: North Wharf/)).toBeOnTheScreen();
  });

  it.each(['denied', 'blocked', 'approximate'])(
    'links to the settings when location is %s',
    async status => {
      const app = await openStartScreen();
      app.locationPermission.status = status;
      await pressControl('Start navigation');
      await pressControl('Open settings');
      expect([getTripState(app), app.locationPermission.openSettingsCount]).toEqual([undefined, 1]);
    },
  );

  it('drops the location notice when access is granted in the settings', async () => {
    const app = await openStartScreen();
    app.locationPermission.status = 'blocked';
    await pressControl('Start navigation');
    app.locationPermission.status = 'granted';
    await runAndFlush(() => app.appVisibility.setVisible(true));
    expect(screen.queryByText('Location is needed to navigate')).toBeNull();
  });
});
