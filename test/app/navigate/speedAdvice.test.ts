import { describe, expect, it } from 'vitest';
import {
  getSpeedAdvice,
  isOverAdvisedSpeed,
} from '../../../src/features/navigate/guidance/speedAdvice';
import { createCondition, createRoute, createStructure } from './support/routes';
import { startDrive } from './support/startDrive';

function getAdviceAt(route, offsetM) {
  const drive = startDrive(route);
  drive.sendFix([offsetM, 0]);
  return getSpeedAdvice(drive.getState());
}

describe('speed advice', () => {
  it.each([
    ['NZ', 50, null, { limitKmh: 50, source: 'road' }],
    ['NZ', 110, null, { limitKmh: 90, source: 'heavy_vehicle' }],
    ['AU', 110, null, { limitKmh: 100, source: 'heavy_vehicle' }],
    ['US', 112, null, { limitKmh: 112, source: 'road' }],
    ['NZ', 100, 70, { limitKmh: 70, source: 'permit' }],
    ['US', null, null, null],
  ])(
    'in %s with road limit %s and permit limit %s is the lowest',
    (region, limitKmh, permitSpeedLimitKmh, expected) => {
      const route = createRoute({
        region,
        speedLimits: [{ startM: 0, limitKmh }],
        permitSpeedLimitKmh,
      });
      expect(getAdviceAt(route, 1000)).toEqual(expected);
    },
  );

  it.each([
    [1795, 80],
    [1805, 10],
    [2495, 10],
    [2505, 80],
  ])('for a bridge from 2000 to 2300 m is at %i m %i km/h', (offsetM, expectedKmh) => {
    const bridge = createStructure(2000, { endM: 2300, condition: createCondition() });
    expect(getAdviceAt(createRoute({ structures: [bridge] }), offsetM).limitKmh).toBe(expectedKmh);
  });

  it('is the lower of two overlapping conditions', () => {
    const structures = [
      createStructure(2000, { condition: createCondition({ speedLimitKmh: 30 }) }),
      createStructure(2100, { condition: createCondition({ speedLimitKmh: 5 }) }),
    ];
    expect(getAdviceAt(createRoute({ structures }), 1950).limitKmh).toBe(5);
  });

  it.each([
    [null, null],
    [85, { limitKmh: 85, source: 'permit' }],
  ])('off the route is only the permit limit of %s', (permitSpeedLimitKmh, expected) => {
    const drive = startDrive(createRoute({ permitSpeedLimitKmh }));
    drive.drivePath([
      [0, 0],
      [500, 0],
      [500, 200],
    ]);
    expect(getSpeedAdvice(drive.getState())).toEqual(expected);
  });

  it('comes from the new route after a re-route', () => {
    const drive = startDrive(createRoute());
    drive.drivePath([
      [0, 0],
      [500, 0],
      [500, 200],
    ]);
    drive.answerRequest(
      createRoute({
        path: [
          [500, 200],
          [500, 3000],
        ],
        speedLimits: [{ startM: 0, limitKmh: 30 }],
      }),
    );
    expect(getSpeedAdvice(drive.getState()).limitKmh).toBe(30);
  });

  it.each([
    [81, false],
    [83, true],
  ])('of 80 km/h treats %i km/h as over: %s', (speedKmh, expected) => {
    const drive = startDrive(createRoute());
    drive.sendFix([100, 0], { speedMps: speedKmh / 3.6 });
    expect(isOverAdvisedSpeed(drive.getState())).toBe(expected);
  });
});
