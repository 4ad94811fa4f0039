import { describe, expect, it } from 'vitest';
import { buildManeuvers, buildSpeedLimits } from '../../src/directions/index.ts';
import { importDrawnMap } from '../support/drawnMap.ts';
import { createLeg } from './support.ts';

const MAP = {
  drawing: 'A---B---C---D---E',
  ways: { AB: { maxspeed: '50' }, BC: { maxspeed: '50' }, CD: {}, DE: { maxspeed: '55 mph' } },
};

describe('buildManeuvers', () => {
  it('measures the stops from the driven part of the first edge', async () => {
    const map = await importDrawnMap(MAP);
    const path = [
      { ...createLeg(map, 'ABC'), startM: 50, endM: 80 },
      { ...createLeg(map, 'BCD'), startM: 80, endM: 20 },
    ];
    expect(buildManeuvers(map.graph, path)).toMatchObject([
      { type: 'depart', distanceFromStartM: 0, roadName: 'AB Road' },
      { type: 'via', distanceFromStartM: 230, roadName: 'BC Road', direction: 'straight' },
      { type: 'arrive', distanceFromStartM: 370, roadName: 'CD Road' },
    ]);
  });

  it('marks a via point at which the vehicle turns back', async () => {
    const map = await importDrawnMap(MAP);
    const [, via] = buildManeuvers(map.graph, [createLeg(map, 'DE'), createLeg(map, 'ED')]);
    expect(via).toMatchObject({ type: 'via', direction: 'u_turn' });
  });
});

describe('buildSpeedLimits', () => {
  it('lists each change of limit, unknown ones included', async () => {
    const map = await importDrawnMap(MAP);
    expect(buildSpeedLimits(map.graph, [{ ...createLeg(map, 'ABCDE'), startM: 100 }])).toEqual([
      { startM: 0, limitKmh: 50 },
      { startM: 300, limitKmh: null },
      { startM: 500, limitKmh: 88.6 },
    ]);
  });
});
