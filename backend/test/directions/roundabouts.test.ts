import { describe, expect, it } from 'vitest';
import { listManeuvers } from './support.ts';

const drawing = `
            N
            |
            |
            n
    W-----w   e-----E
            s
            |
            |
            S`;
const RING = { junction: 'roundabout', name: null };
const ARMS = { Ss: {}, Ww: {}, Nn: {}, Ee: {} };

const createRoundabout = arms => ({
  drawing,
  cellM: [10, 20],
  ways: { swnes: RING, ...ARMS, ...arms },
});

describe('roundabouts', () => {
  it.each([
    ['SswW', 1, 'left', 'Ww Road'],
    ['SswnN', 2, 'straight', 'Nn Road'],
    ['SswneE', 3, 'right', 'Ee Road'],
    ['SswnesS', 4, 'u_turn', 'Ss Road'],
  ])('gives %s as exit %i', async (drive, exitNumber, direction, roadName) => {
    expect(await listManeuvers(createRoundabout(), drive)).toMatchObject([
      {
        type: 'roundabout',
        exitNumber,
        direction,
        roadName,
        drivingSide: 'left',
        distanceFromStartM: 60,
      },
    ]);
  });

  it('runs counterclockwise in the US', async () => {
    const map = { drawing, cellM: [10, 20], region: 'US', ways: { senws: RING, ...ARMS } };
    expect(await listManeuvers(map, 'SseE')).toMatchObject([
      { exitNumber: 1, direction: 'right', drivingSide: 'right' },
    ]);
  });

  it.each([{ oneway: 'yes' }, { motor_vehicle: 'no' }])(
    'does not count an arm with %j',
    async tags => {
      expect(await listManeuvers(createRoundabout({ Ww: tags }), 'SswnN')).toMatchObject([
        { exitNumber: 1 },
      ]);
    },
  );

  it.each([{ hgv: 'no' }, { highway: 'service', access: 'private' }])(
    'counts an arm with %j',
    async tags => {
      expect(await listManeuvers(createRoundabout({ Ww: tags }), 'SswnN')).toMatchObject([
        { exitNumber: 2 },
      ]);
    },
  );

  it('gives the exit as a turn when the trip starts on the roundabout', async () => {
    expect(await listManeuvers(createRoundabout(), 'swnN')).toMatchObject([
      { type: 'turn', direction: 'slight_left' },
    ]);
  });

  it('gives no exit when the trip ends on the roundabout', async () => {
    const maneuvers = await listManeuvers(createRoundabout(), 'Sswn');
    expect(maneuvers.map(({ type, exitNumber }) => [type, exitNumber])).toEqual([
      ['roundabout', undefined],
    ]);
  });

  it.each([
    ['NZ', 3],
    ['US', 1],
  ])('counts the exits of a mini-roundabout in %s', async (region, exitNumber) => {
    const map = {
      drawing: `
          N
        W-X-E
          S`,
      region,
      ways: { SXN: {}, WXE: {} },
      nodes: { X: { highway: 'mini_roundabout' } },
    };
    expect(await listManeuvers(map, 'SXE')).toMatchObject([
      { type: 'roundabout', direction: 'right', exitNumber },
    ]);
  });
});
