import { describe, expect, test } from 'vitest';
import { NoRoadNearbyError } from '../../src/planning/index.ts';
import { planTrip } from '../support/drawnTrip.ts';
import { DECK, ONE_WAY } from '../support/restrictedMap.ts';
import { banTurn, drawOnlyRoad } from './maps.ts';

describe('distance from the road', () => {
  const MAP = {
    drawing: `
      P
      1
      2 3    4                                           5
      Q`,
    cellM: [20, 200],
    ways: { PQ: {} },
  };

  test('ends 40 m from the destination without a notice', async () => {
    expect((await planTrip(MAP, { to: 3 })).routes[0].notices).toEqual([]);
  });

  test('says how far short of the destination a route ends', async () => {
    expect((await planTrip(MAP, { to: 4 })).routes[0].notices).toEqual([
      { type: 'ends_short', distanceM: 140 },
    ]);
  });

  test.each([
    ['origin', { from: 5 }],
    ['via', { via: 5 }],
    ['destination', { to: 5 }],
  ])('refuses the %s when no road is within 1 km', async (field, stops) => {
    const error = await planTrip(MAP, stops).catch(caught => caught);
    expect(error).toBeInstanceOf(NoRoadNearbyError);
    expect(error.field).toBe(field);
  });

  test.each([1, 'P'])('plans an empty trip from %s to itself', async point => {
    expect((await planTrip(MAP, { from: point, to: point })).routes).toMatchObject([
      { distanceM: 0, durationS: 0 },
    ]);
  });
});

test.each([
  [90, 'QR'],
  [270, 'VPQR'],
])(
  'between two carriageways, a heading of %i° starts the path %s',
  async (headingDeg, expectedPath) => {
    const map = {
      drawing: `
      P-------Q--R--2-S
      |   1   |
      V-------U`,
      cellM: [100, 8],
      ways: { PQ: ONE_WAY, QUVP: ONE_WAY, QRS: {} },
    };
    expect((await planTrip(map, { headingDeg })).paths[0]).toBe(expectedPath);
  },
);

test('keeps to the heading when the gap in the median is closed', async () => {
  const map = {
    drawing: `
      P-------Q--R--2-S

          1   |
      V-------U`,
    cellM: [100, 8],
    ways: { PQ: ONE_WAY, QU: { access: 'no' }, UV: ONE_WAY, QRS: {} },
  };
  expect((await planTrip(map, { headingDeg: 90 })).paths).toEqual(['QR']);
});

describe('a point near both a motorway and a street', () => {
  const MAP = {
    drawing: `
      P-----Q-----------R
                  2


      S--1--T-----------U`,
    cellM: [100, 6],
    ways: { PQR: { highway: 'motorway' }, STU: { highway: 'tertiary' }, TQ: {}, RU: {} },
  };

  test('is a stop on the street', async () => {
    expect((await planTrip(MAP)).paths[0]).toBe('T');
  });

  test('is on the motorway for a moving vehicle', async () => {
    expect((await planTrip(MAP, { from: 2, to: 1, headingDeg: 90 })).paths[0]).toBe('RUT');
  });
});

test('stops on the road beneath a bridge rather than on its deck', async () => {
  const map = {
    drawing: `
          N-1-M
      P---2---Q
          S`,
    ways: { NMQP: {}, NS: DECK },
  };
  expect((await planTrip(map)).paths[0]).toBe('MQ');
});

describe('a closed first or last edge', () => {
  test.each([{ from: 3 }, { to: 3 }])('has no route for %o', async stops => {
    const { noRoute } = await planTrip(drawOnlyRoad({ maxweight: '10' }), stops);
    expect(noRoute.violations).toMatchObject([{ rule: 'mass' }]);
  });

  test('has a route for a vehicle that fits', async () => {
    expect((await planTrip(drawOnlyRoad({ maxweight: '40' }), { from: 3 })).paths).toEqual(['R']);
  });
});

describe('an obstacle beside the point', () => {
  const MAP = {
    drawing: `
      P--------1-QR-S---------2-T
               3    |
                    U`,
    cellM: [5, 5],
    ways: { PQ: {}, QR: { maxheight: '3' }, RST: {}, SU: {} },
  };

  test.each([{ from: 1 }, { from: 3 }, { from: 2, to: 1 }, { from: 1, headingDeg: 90 }])(
    'is not jumped for %o',
    async stops => {
      expect((await planTrip(MAP, stops)).noRoute.violations).toMatchObject([{ rule: 'height' }]);
    },
  );

  test('is not jumped to a parallel road that it leads to', async () => {
    const map = {
      drawing: `
          P--1--Q
        T-2-----R`,
      cellM: [50, 25],
      ways: { PQ: {}, QR: { ...DECK, maxweight: '5' }, RT: {} },
    };
    expect((await planTrip(map)).routes).toEqual([]);
  });
});

describe('a side road 20 m from its junction', () => {
  const MAP = {
    drawing: `
      P-------Q-------2-R
              1
              S`,
    cellM: [20, 20],
    ways: { PQ: {}, QR: {}, QS: {} },
  };

  test('starts from the junction when the side road is a one-way stub', async () => {
    expect((await planTrip({ ...MAP, ways: { ...MAP.ways, QS: ONE_WAY } })).routes).toHaveLength(1);
  });

  test('ends at the junction when the side road is a closed driveway', async () => {
    const ways = { ...MAP.ways, QS: { highway: 'service', maxheight: '2.1' } };
    expect((await planTrip({ ...MAP, ways }, { from: 2, to: 1 })).paths).toEqual(['Q']);
  });

  test('does not start from the junction to skip a turn ban', async () => {
    const map = {
      drawing: `
        N--------M



        P--------Q-------2-R
                 1
                 S`,
      cellM: [500, 20],
      ways: { QPNM: {}, MQ: {}, QR: {}, SQ: {} },
      turnRestrictions: [banTurn('SQ', 'Q', 'QR')],
    };
    expect(['QPNMQ', 'QMNPQ']).toContain((await planTrip(map)).paths[0]);
  });
});
