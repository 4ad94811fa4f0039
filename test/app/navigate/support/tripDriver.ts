import { route } from '../../../standIns';
import { createFixSource } from './fixes';

export function startFixtureTrip(app, overrides = {}) {
  app.context.trip
    .getState()
    .startTrip({ route, destinationName: 'North Wharf', acceptedKeys: [], ...overrides });
}

/** Sends fixes to a test app. Positions are meters east and north of the fixture route's origin. */
export function createTripDriver(app) {
  const fixSource = createFixSource(app.location.emitFix, app.clock.getTimeMs());
  return {
    ...fixSource,
    driveWrongTurn: () =>
      fixSource.drivePath([
        [0, 0],
        [20, 0],
        [20, 200],
      ]),
  };
}
