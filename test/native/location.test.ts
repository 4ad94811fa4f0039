import { expect, test, vi } from 'vitest';
import { createLocationService } from '../../src/native/location';
import { createManualClock } from '../standIns/manualClock';

function createFixture() {
  const geolocation = {
    setRNConfiguration: vi.fn(),
    watchPosition: vi.fn(() => 1000),
    clearWatch: vi.fn(),
  };
  const appVisibility = { subscribe: vi.fn() };
  const clock = createManualClock();
  const service = createLocationService(geolocation, appVisibility, clock);
  const fixes = [];
  const onPermissionLost = vi.fn();
  const stopWatching = service.watchPosition(fix => fixes.push(fix), onPermissionLost);

  function emitPosition(overrides = {}, ageMs = 0) {
    const [handlePosition] = geolocation.watchPosition.mock.lastCall;
    const coords = {
      latitude: -38,
      longitude: 175,
      accuracy: 5,
      heading: 90,
      speed: 10,
      ...overrides,
    };
    handlePosition({ coords, timestamp: clock.getTimeMs() - ageMs });
  }
  const emitError = (code, message?) =>
    geolocation.watchPosition.mock.lastCall[1]({ code, message });
  const showApp = () => appVisibility.subscribe.mock.lastCall[0](true);

  return {
    geolocation,
    clock,
    service,
    fixes,
    onPermissionLost,
    stopWatching,
    emitPosition,
    emitError,
    showApp,
  };
}

test('listeners share one watch', () => {
  const { service, geolocation } = createFixture();
  service.watchPosition(vi.fn());
  expect(geolocation.watchPosition).toHaveBeenCalledOnce();
});

test('the watch ends with its last listener', () => {
  const { stopWatching, geolocation } = createFixture();
  stopWatching();
  expect(geolocation.clearWatch).toHaveBeenCalledExactlyOnceWith(1000);
});

test.each([
  ['a moving vehicle', { heading: 0, speed: 10 }, { headingDeg: 0, speedMps: 10 }],
  ['unknown values on iOS', { heading: -1, speed: -1 }, { headingDeg: null, speedMps: null }],
  ['unknown values on Android', { heading: 0, speed: 0 }, { headingDeg: null, speedMps: 0 }],
  ['walking pace', { heading: 45, speed: 1 }, { headingDeg: null, speedMps: 1 }],
])('maps the heading and speed of %s', (_name, coords, expected) => {
  const { emitPosition, fixes } = createFixture();
  emitPosition(coords);
  expect(fixes).toMatchObject([expected]);
});

test('drops a cached first position', () => {
  const { emitPosition, fixes } = createFixture();
  emitPosition({}, 600_000);
  expect(fixes).toEqual([]);
});

test('delivers later positions when the system clock is ahead of satellite time', () => {
  const { emitPosition, fixes } = createFixture();
  emitPosition({}, 120_000);
  emitPosition({}, 120_000);
  expect(fixes).toHaveLength(1);
});

test('background updates are enabled only on request', () => {
  const { service, geolocation } = createFixture();
  service.setBackgroundEnabled(true);
  const flags = geolocation.setRNConfiguration.mock.calls.map(
    ([config]) => config.enableBackgroundLocationUpdates,
  );
  expect(flags).toEqual([false, true]);
});

test.each([
  [1, 1],
  [2, 0],
  [3, 0],
])('error code %i reports a lost permission %i times', (code, expectedCount) => {
  const { emitError, onPermissionLost } = createFixture();
  emitError(code);
  expect(onPermissionLost).toHaveBeenCalledTimes(expectedCount);
});

test('a watch without recent positions restarts when the app becomes visible', () => {
  const { emitPosition, clock, showApp, geolocation } = createFixture();
  emitPosition();
  clock.advanceTime(60_000);
  showApp();
  expect(geolocation.watchPosition).toHaveBeenCalledTimes(2);
});

test('a watch that starts while location is switched off is started again', () => {
  const { geolocation, clock, emitError } = createFixture();
  emitError(2, 'Location not available (FusedLocationProvider/settings).');
  clock.advanceTime(3000);
  expect(geolocation.watchPosition).toHaveBeenCalledTimes(2);
});
