import { describe, expect, test } from 'vitest';
import { ApiError } from '../../src/shared/services/ApiError';
import {
  describeViolation,
  formatCondition,
  formatDuration,
  formatError,
  getLimitSign,
  keepUnitsTogether,
} from '../../src/shared/wording';
import { createViolation, riverBridge } from '../standIns';

const NO_TERMS = { laneRule: 'any', speedLimitKmh: null, pilotRequired: false, note: null };

describe('describeViolation', () => {
  test.each([
    ['height', 4.35, 4.3, 'metric', '0.05 m too tall'],
    ['height', 4.399, 4.3, 'metric', '0.01 m too tall'],
    ['height', 4.115, 4.115, 'imperial', '4″ too tall'],
    ['width', 3, 3.5, 'metric', '0.5 m too wide'],
    ['mass', 42, 48, 'metric', '6 t over'],
    ['axle_load', 8.2, 12, 'metric', '3.8 t over on an axle'],
    ['axle_count', 5, 7, 'metric', '2 too many'],
    ['restricted', null, null, 'metric', 'Needs a condition on the permit'],
  ])(
    '%s limit %s for %s in %s units needs "%s"',
    (rule, limitValue, vehicleValue, units, remedy) => {
      const violation = createViolation(riverBridge, { rule, limitValue, vehicleValue });
      expect(describeViolation(violation, units).remedies).toEqual([remedy]);
    },
  );

  test('states no figure for a limit that the map only calls low', () => {
    const violation = createViolation(riverBridge, { rule: 'height', vehicleValue: 4 });
    expect(describeViolation(violation, 'metric').reason).toBe(
      'Clearance is too low for a heavy vehicle',
    );
  });

  test('never rounds a failing network share up to the required one', () => {
    const { reason } = describeViolation(
      { rule: 'network_share', share: 0.9499, gaps: [] },
      'metric',
    );
    expect(reason).toBe('94% is on the network, and 95% is required');
  });

  test('totals the gaps of each road, longest first', () => {
    const gaps = [
      { name: null, startM: 0, endM: 900 },
      { name: 'Mill Road', startM: 1000, endM: 1700 },
      { name: 'Mill Road', startM: 3000, endM: 3500 },
    ];
    expect(
      describeViolation({ rule: 'network_share', share: 0.5, gaps }, 'metric').remedies,
    ).toEqual([
      '1.2 km of Mill Road is off the network',
      '900 m of unnamed road is off the network',
    ]);
  });
});

test.each([
  [{ laneRule: 'centre', speedLimitKmh: 10 }, '10 km/h, centre of bridge'],
  [
    { laneRule: 'single_vehicle', speedLimitKmh: 10 },
    'Single lane, 10 km/h, one vehicle at a time',
  ],
  [{ pilotRequired: true, note: 'Call {{yard}} & wait' }, 'Pilot required. Call {{yard}} & wait'],
  [{}, 'Crossing allowed by the permit'],
])('formatCondition words %j as "%s"', (terms, expected) => {
  expect(formatCondition({ ...NO_TERMS, ...terms }, 'metric')).toBe(expected);
});

test('an imperial mass sign rounds short tons down', () => {
  expect(getLimitSign('mass', 36.28, 'imperial')).toMatchObject({ figure: '39.9', unit: 'tons' });
});

test.each([
  [10, '1 min'],
  [3590, '1 h 0 min'],
  [5100, '1 h 25 min'],
])('formatDuration words %i s as "%s"', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

describe('formatError', () => {
  test('gives a role message for a 403', () => {
    expect(formatError(new ApiError('forbidden'))).toBe('Only a fleet manager can do this.');
  });

  test('keeps the backend’s explanation of a refusal', () => {
    const response = { code: 'last_manager', message: 'A fleet needs a manager.' };
    expect(formatError(new ApiError('conflict', response))).toBe(response.message);
  });

  test('does not show the message of a programming error', () => {
    expect(formatError(new TypeError('x is undefined'))).toBe(
      'Something went wrong on this device. Try again.',
    );
  });
});

test('a line can break between measures and dates, but not inside one', () => {
  const words = keepUnitsTogether('44 t until 8 Jan 2027').split(' ');
  expect(words).toEqual(['44\u00a0t', 'until', '8\u00a0Jan\u00a02027']);
});
