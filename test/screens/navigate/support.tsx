import { createTripDriver, startFixtureTrip } from '../../app/navigate/support/tripDriver';
import { route } from '../../standIns';
import { createScreenTestApp, mountApp, pressControl, runAndFlush } from '../support';

/** Starts the fixture trip and opens Navigate. */
export async function openNavigate(tripOverrides = {}) {
  const app = await createScreenTestApp();
  await app.context.routing.verifyRoute(route);
  startFixtureTrip(app, tripOverrides);
  await mountApp(app);
  await pressControl('Return to trip');
  const driver = createTripDriver(app);
  return {
    app,
    sendFix: (position, overrides?) => runAndFlush(() => driver.sendFix(position, overrides)),
    drivePath: path => runAndFlush(() => driver.drivePath(path)),
    driveWrongTurn: () => runAndFlush(driver.driveWrongTurn),
  };
}
