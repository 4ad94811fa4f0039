import { configure } from '@testing-library/react-native';
import { ORIGIN } from '../../standIns';
import { enterText, pressControl, runAndFlush } from '.';

// Search and overlay requests are debounced, which can exceed the default of 1 s on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

export function emitFix(app, overrides = {}) {
  const fix = {
    ...ORIGIN,
    timestampMs: app.clock.getTimeMs(),
    accuracyM: 5,
    headingDeg: null,
    speedMps: 0,
  };
  return runAndFlush(() => app.location.emitFix({ ...fix, ...overrides }));
}

export async function openPlan(app) {
  await pressControl('Plan route');
  await emitFix(app);
}

export async function chooseDestination(placeName = 'North Wharf') {
  await pressControl(/^Destination:/);
  await enterText('Search for a destination', placeName);
  await pressControl(placeName);
}

/** From Home, with a vehicle and permit already active. */
export async function calculateRoutes(app) {
  await openPlan(app);
  await chooseDestination();
  await pressControl('Calculate');
}
