import { describe, expect, it } from 'vitest';
import { ONE_WAY } from '../support/restrictedMap.ts';
import { listSegments, planPaths, planTrip } from '../support/scenario.ts';
import { BYPASS_PATH, drawBypass, drawOnlyRoad, MAIN_PATH, REVERSED } from './maps.ts';

/** One straight edge, with each named point at its distance in meters from the origin. */
function drawHighway(offsetsM, ...lines) {
  const cells = [];
  for (const [name, offsetM] of Object.entries({
    A: -100,
    1: 0,
    ...offsetsM,
    B: offsetsM[2] + 100,
  })) {
    cells[(offsetM + 100) / 10] = name;
  }
  const drawing = Array.from(cells, name => name ?? '-').join('');
  return { drawing, cellM: [10, 10], ways: { AB: {} }, segments: listSegments(...lines) };
}

/** The main road has 6 km between its junctions, and the bypass 18 km. */
const LONG_BYPASS = { ...drawBypass(), cellM: [500, 3000] };

describe.each([{}, REVERSED])('the network share of the trip %j', trip => {
  it.each([
    ['a gap of 4.8%', { 5: 6000, 6: 6480, 2: 14_000 }, ['A5', '6B'], 1],
    ['a gap of 5.2%', { 5: 6000, 6: 6520, 2: 14_000 }, ['A5', '6B'], 0],
    ['two gaps of 3%', { 5: 4000, 6: 4300, 7: 8000, 8: 8300, 2: 14_000 }, ['A5', '76', '8B'], 0],
    ['2.4 km of access at one end', { 5: 2400, 2: 14_000 }, ['5B'], 1],
    ['2.6 km of access at one end', { 5: 2600, 2: 14_000 }, ['5B'], 0],
    ['2.3 km of access at both ends', { 5: 2300, 6: 11_700, 2: 14_000 }, ['56'], 0],
    ['3.99 km with no network', { 2: 3990 }, [], 1],
    ['4.05 km with no network', { 2: 4050 }, [], 0],
    ['4.5 km with network only in the middle', { 5: 1950, 6: 2550, 2: 4500 }, ['56'], 1],
  ])('with %s', async (_, offsetsM, lines, routeCount) => {
    expect(await planPaths({ ...drawHighway(offsetsM, ...lines), ...trip })).toHaveLength(
      routeCount,
    );
  });
});

describe('a gap in the network', () => {
  const map = drawHighway({ 5: 6000, 7: 6500, 6: 7000, 2: 14_000 }, 'A5', '6B');

  it('earns no allowance from a via point', async () => {
    expect(await planPaths({ ...map, via: 7 })).toEqual([]);
  });

  it('is reported with the best share', async () => {
    const gap = {
      name: 'AB Road',
      startM: expect.closeTo(6000, -2),
      endM: expect.closeTo(7000, -2),
    };
    expect((await planTrip(map)).noRoute).toMatchObject({
      cause: 'network_share',
      violations: [{ share: expect.closeTo(0.9, 2), gaps: [gap] }],
    });
  });

  it('is not diluted by a pointless detour on the network', async () => {
    const drawing = `
           J-K
      A1---B-E-C-D----2F`;
    const ways = { ABEC: {}, CD: {}, DF: {}, BJKE: {} };
    const segments = listSegments('ABEC', 'DF', 'BJKE');
    expect(await planPaths({ drawing, cellM: [500, 12_000], ways, segments })).toEqual([]);
  });

  it('is avoided by an approved road over five times as long', async () => {
    const scenario = {
      ...LONG_BYPASS,
      cellM: [500, 20_000],
      segments: listSegments('ABC', 'DEF', 'BJKE'),
    };
    expect(await planPaths(scenario)).toEqual([BYPASS_PATH]);
  });
});

describe('the networks that count', () => {
  const segments = [{ along: 'ABJKEF' }, { along: 'BE', network: '50MAX' }];

  it.each([
    [['HPMV', '50MAX'], ['HPMV', '50MAX'], MAIN_PATH],
    [['HPMV', '50MAX'], ['HPMV'], BYPASS_PATH],
    [['HPMV'], ['HPMV', '50MAX'], BYPASS_PATH],
  ])('with %j on the permit and %j enabled lead along %s', async (onPermit, networks, path) => {
    const scenario = { ...LONG_BYPASS, segments, permit: { networks: onPermit }, networks };
    expect(await planPaths(scenario)).toEqual([path]);
  });

  it.each([
    ['permit', MAIN_PATH],
    ['another permit', BYPASS_PATH],
  ])('with a corridor of "%s" lead along %s', async (permitId, path) => {
    const scenario = { ...LONG_BYPASS, segments: [{ along: 'ABJKEF' }, { along: 'BE', permitId }] };
    expect(await planPaths(scenario)).toEqual([path]);
  });

  it.each([
    ['Class 1', MAIN_PATH],
    ['Class 2', BYPASS_PATH],
  ])('with the source "%s" on the permit lead along %s', async (sourceName, path) => {
    const sources = [
      { name: 'Class 1', features: listSegments('AF') },
      { name: 'Class 2', features: listSegments('ABJKEF') },
    ];
    const scenario = { ...LONG_BYPASS, sources, permit: { networkSources: [sourceName] } };
    expect(await planPaths(scenario)).toEqual([path]);
  });
});

describe('a published ban', () => {
  const ban = { id: 'ban', along: 'CD', prohibited: true };
  const planWith = (segments, networks) =>
    planTrip({ ...drawOnlyRoad(), segments, permit: { networks: ['HPMV', '50MAX'] }, networks });

  it.each([
    ['nothing', []],
    ['its own network', [{ along: 'AF' }]],
    ['a network that is not on the permit', [{ along: 'AF', network: 'HEAVY_HAUL' }]],
    ['a corridor of another permit', [{ along: 'AF', permitId: 'another' }]],
    ['another network for half its length', [{ along: 'A5', network: '50MAX' }]],
  ])('closes a road approved by %s', async (_, approvals) => {
    expect(await planWith([ban, ...approvals])).toMatchObject({
      paths: [],
      brokenRules: ['network_ban'],
    });
  });

  it.each([
    ['another counted network', { along: 'DC', network: '50MAX' }],
    ['a corridor of this permit', { along: 'CD', permitId: 'permit' }],
  ])('is lifted by %s', async (_, approval) => {
    expect((await planWith([ban, approval])).paths).toEqual([MAIN_PATH]);
  });

  it('is not lifted by a network that is not enabled', async () => {
    expect((await planWith([ban, { along: 'AF', network: '50MAX' }], ['HPMV'])).paths).toEqual([]);
  });

  it('does not bind when its network does not count', async () => {
    expect((await planWith([{ ...ban, network: 'HEAVY_HAUL' }])).paths).toEqual([MAIN_PATH]);
  });

  it('does not close a cross street', async () => {
    const drawing = `
            C
      A-1---B---2-E
            D`;
    expect(await planPaths({ drawing, ways: { ABE: {}, CBD: {} }, segments: [ban] })).toEqual([
      'B',
    ]);
  });

  it('does not close the road that leads up to it', async () => {
    const segments = [{ ...ban, along: 'BE' }];
    expect(await planPaths({ ...drawBypass(), segments })).toEqual([BYPASS_PATH]);
  });
});

describe.each([{ network: 'HEAVY_HAUL' }, { permitId: 'another' }])('a segment with %j', fields => {
  it.each([
    [{ maxHeightM: 4.29 }, {}, BYPASS_PATH],
    [{ maxHeightM: 4.3 }, {}, MAIN_PATH],
    [{ dgProhibited: true }, { dgClass: '5.1' }, BYPASS_PATH],
    [{ dgProhibited: true }, {}, MAIN_PATH],
  ])('and %j leads the vehicle %j along %s', async (limit, vehicle, path) => {
    const segments = [{ along: 'D5', ...fields, ...limit }];
    expect(await planPaths({ ...drawBypass(), segments, vehicle })).toEqual([path]);
  });
});

describe('a short segment with a height', () => {
  it.each([10, 20, 40])('binds when it is %i m long', async lengthM => {
    const map = drawHighway({ 5: 500, 6: 500 + lengthM, 2: 1000 });
    expect(await planPaths({ ...map, segments: [{ along: '56', maxHeightM: 4 }] })).toEqual([]);
  });
});

describe('a network line beside its road', () => {
  it.each([
    [22, 1],
    [28, 0],
  ])('by %i m gives %i routes', async (distanceM, routeCount) => {
    const drawing = `
      A1----------2B
      6------------5`;
    const scenario = {
      drawing,
      cellM: [700, distanceM],
      ways: { AB: {} },
      segments: listSegments('56'),
    };
    expect(await planPaths(scenario)).toHaveLength(routeCount);
  });

  it.each([
    ['A', 'B'],
    ['C', 'D'],
  ])('along a median covers the carriageway from %s to %s', async (origin, destination) => {
    const drawing = `
      A------------B
      5------------6
      D------------C`;
    const map = { drawing, cellM: [700, 10], ways: { AB: ONE_WAY, CD: ONE_WAY } };
    const scenario = { ...map, segments: listSegments('56'), origin, destination };
    expect(await planPaths(scenario)).toEqual([origin + destination]);
  });
});
