import { decodePolyline, getDistanceM } from '@spanwise/core';
import { describe, expect, it } from 'vitest';
import { NoRoadNearbyError } from '../../src/planning/index.ts';
import { DECK, ONE_WAY } from '../support/restrictedMap.ts';
import { planPaths, planTrip } from '../support/scenario.ts';
import { DIVIDED_ROAD, REVERSED } from './maps.ts';

describe('the heading', () => {
  it('selects the farther carriageway when that one matches', async () => {
    const scenario = { ...DIVIDED_ROAD, origin: 2, destination: 'N', headingDeg: 80 };
    expect((await planPaths(scenario))[0]).toMatch(/^BC.*LMN$/);
  });

  it('selects the nearer carriageway when that one matches', async () => {
    const scenario = { ...DIVIDED_ROAD, origin: 2, destination: 'N', headingDeg: 280 };
    expect(await planPaths(scenario)).toEqual(['N']);
  });

  it.each([0, 360])('of %i, across the road, still gives a route', async headingDeg => {
    expect(await planPaths({ drawing: 'A-1-B-2-C', ways: { ABC: {} }, headingDeg })).toEqual(['B']);
  });
});

describe.each([
  ['motorway', { highway: 'motorway' }],
  ['bridge', DECK],
  ['tunnel', { tunnel: 'yes', layer: '-1' }],
  ['ferry', { route: 'ferry', hgv: 'yes' }],
])('a destination between a street and a nearer %s', (_, tags) => {
  it('is reached by the street', async () => {
    const drawing = `
      A-1-B---C-------D
                  2

            P---Q-----R`;
    const ways = { ABC: {}, CD: tags, BPQR: { highway: 'tertiary' } };
    expect(await planPaths({ drawing, cellM: [50, 8], ways })).toEqual(['BPQ']);
  });
});

describe('a point beside several roads', () => {
  const map = {
    drawing: `
      P--1--Q
      A-----B---2-C`,
    ways: { PQ: { highway: 'service', ...ONE_WAY }, ABC: {} },
  };

  it('starts on the next road when the nearest leads nowhere', async () => {
    expect(await planPaths({ ...map, cellM: [50, 25] })).toEqual(['B']);
  });

  it('never starts on a road over 30 m farther than the nearest', async () => {
    expect(await planTrip({ ...map, cellM: [50, 35] })).toMatchObject({
      paths: [],
      noRoute: { cause: 'disconnected' },
    });
  });
});

describe.each([
  ['a low node', { ways: { ACDB: {} }, nodes: { C: { maxheight: '3' } } }],
  [
    'a bollard between two ways',
    { ways: { AC: {}, CDB: {} }, nodes: { C: { barrier: 'bollard' } } },
  ],
  [
    'a height bar in a yard',
    { ways: { ACD: { highway: 'service' }, DB: {} }, nodes: { C: { maxheight: '3' } } },
  ],
  ['a short low way', { ways: { AC: {}, CD: { maxheight: '3' }, DB: {} } }],
  ['a weak bridge', { ways: { AC: {}, CD: DECK, DB: {} }, structures: [{ at: 5, maxMassT: 9 }] }],
])('a stop 10 m before %s', (_, obstacle) => {
  const map = {
    drawing: `A-3${'-'.repeat(40)}1-C5D${'-'.repeat(40)}2-B`,
    cellM: [5, 5],
    ...obstacle,
  };

  it('does not start on the far side', async () => {
    expect(await planPaths(map)).toEqual([]);
  });

  it('does not end on the far side', async () => {
    expect(await planPaths({ ...map, ...REVERSED })).toEqual([]);
  });

  it('is not served as a via point from the far side', async () => {
    expect(await planPaths({ ...map, origin: 2, via: 1, destination: 'B' })).toEqual([]);
  });

  it('can be left in the other direction', async () => {
    expect(await planPaths({ ...map, destination: 3 })).toEqual(['']);
  });
});

describe('an origin 20 m before its only junction', () => {
  const map = {
    drawing: 'A-------1B---C',
    cellM: [20, 60],
    ways: { AB: {}, BC: {} },
  };

  it('does not skip a turn ban', async () => {
    const turnRestrictions = [
      { from: 'AB', via: 'B', to: 'BC', tags: { restriction: 'no_straight_on' } },
    ];
    expect(await planPaths({ ...map, turnRestrictions, destination: 'C' })).toEqual([]);
  });

  it('is left through the junction when no turn is banned', async () => {
    expect(await planPaths({ ...map, destination: 'C' })).toEqual(['BC']);
  });
});

describe('a via point on a public road', () => {
  it('does not open a private short cut that passes near it', async () => {
    const drawing = `
      A-1-B---------------------E-2-F
          |         C-7-D       |
      ${'\n'.repeat(100)}
          P---------Q   R-------S`;
    const ways = { AB: {}, BE: { access: 'private' }, EF: {}, BPQCDRSE: {} };
    expect(await planPaths({ drawing, cellM: [50, 20], ways, via: 7 })).toEqual(['BPQCDRSE']);
  });
});

describe('a stop on a junction with a closed road', () => {
  const map = {
    drawing: 'A---B---C---D',
    ways: { AB: { maxweight: '3' }, BC: {}, CD: { hgv: 'no' } },
  };

  it('is served by the open road', async () => {
    expect(await planPaths({ ...map, origin: 'B', destination: 'C' })).toEqual(['BC']);
  });
});

describe('a destination away from the road', () => {
  const planWithSetback = setbackM =>
    planTrip({
      drawing: `
        A-1-------B
                2`,
      cellM: [50, setbackM],
      ways: { AB: {} },
    });

  it.each([
    [45, []],
    [55, [{ type: 'ends_short', distanceM: expect.closeTo(55, -1) }]],
    [990, [{ type: 'ends_short', distanceM: expect.closeTo(990, -1) }]],
  ])('by %i m is reported if that is over 50 m', async (setbackM, notices) => {
    expect((await planWithSetback(setbackM)).route.notices).toEqual(notices);
  });

  it('by over 1 km is refused', async () => {
    await expect(planWithSetback(1010)).rejects.toThrow(NoRoadNearbyError);
  });
});

describe('two stops on one edge', () => {
  const ring = {
    drawing: `
      A--2---1--B
      D---------C`,
    cellM: [50, 200],
  };

  it('are joined directly on a two-way road', async () => {
    expect((await planTrip({ ...ring, ways: { ABCDA: {} } })).route.distanceM).toBeCloseTo(200, -1);
  });

  it('are joined round the ring on a one-way road', async () => {
    expect(await planPaths({ ...ring, ways: { ABCDA: ONE_WAY } })).toEqual(['BCDA']);
  });

  it('give a route of no length when they are the same point', async () => {
    const { route, map } = await planTrip({ ...ring, ways: { ABCDA: ONE_WAY }, destination: 1 });
    const distancesM = decodePolyline(route.polyline).map(point =>
      getDistanceM(point, map.points[1]),
    );
    expect(Math.max(...distancesM)).toBeLessThan(2);
  });
});
