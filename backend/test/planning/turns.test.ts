import { describe, expect, test } from 'vitest';
import { planTrip } from '../support/drawnTrip.ts';
import { ONE_WAY } from '../support/restrictedMap.ts';
import { banTurn, DIVIDED_ROAD, LONG_COMBINATION } from './maps.ts';

const GRID = {
  drawing: `
          N
          4
    P--1--Q-----R
          3     |
    V--2--U-----S`,
  ways: { NQ: {}, PQ: {}, QR: {}, RS: {}, SU: {}, QU: {}, UV: {} },
};

describe('turn bans', () => {
  const THROUGH_WAY_BAN = banTurn('PQ', ['QU'], 'UV', { restriction: 'no_u_turn' });

  test('takes the turn when nothing bans it', async () => {
    expect((await planTrip(GRID)).paths[0]).toBe('QU');
  });

  test('goes round the block at a banned turn', async () => {
    const { paths } = await planTrip({ ...GRID, turnRestrictions: [banTurn('PQ', 'Q', 'QU')] });
    expect(paths).toEqual(['QRSU']);
  });

  test('never reverses at a junction or dead end to dodge a ban', async () => {
    const { RS, ...ways } = GRID.ways;
    const { noRoute } = await planTrip({
      ...GRID,
      ways,
      turnRestrictions: [banTurn('PQ', 'Q', 'QU')],
    });
    expect(noRoute.violations).toMatchObject([{ rule: 'turn_ban' }]);
  });

  test('obeys a ban through a way', async () => {
    expect((await planTrip({ ...GRID, turnRestrictions: [THROUGH_WAY_BAN] })).paths).toEqual([
      'QRSU',
    ]);
  });

  test('lets traffic that joins a banned sequence part-way continue', async () => {
    const { paths } = await planTrip({ ...GRID, turnRestrictions: [THROUGH_WAY_BAN] }, { from: 4 });
    expect(paths[0]).toBe('QU');
  });

  test.each([1, 4])('obeys both of two bans that share a way, from %i', async from => {
    const turnRestrictions = [THROUGH_WAY_BAN, banTurn('NQ', ['QU'], 'UV')];
    expect((await planTrip({ ...GRID, turnRestrictions }, { from })).paths).toEqual(['QRSU']);
  });

  test.each([
    ['3', 'QRSU'],
    [null, 'QU'],
  ])('applies a dangerous-goods turn ban to dgClass %s as %s', async (dgClass, expectedPath) => {
    const turnRestrictions = [banTurn('PQ', 'Q', 'QU', { 'restriction:hazmat': 'no_right_turn' })];
    const { paths } = await planTrip({ ...GRID, turnRestrictions }, { vehicle: { dgClass } });
    expect(paths[0]).toBe(expectedPath);
  });

  test('carries a ban through the via point', async () => {
    const { paths } = await planTrip({ ...GRID, turnRestrictions: [THROUGH_WAY_BAN] }, { via: 3 });
    expect(paths[0]).toBe('QUSRQU');
  });
});

describe('tight turns', () => {
  test.each([
    ['a rigid truck', {}, 'QV'],
    ['a long combination', LONG_COMBINATION, 'QRSTUV'],
    ['a vehicle of 25 m', { lengthM: 25 }, 'QV'],
    ['a vehicle over 25 m', { lengthM: 25.5 }, 'QRSTUV'],
  ])('at a median, routes %s (%o) by %s', async (_, vehicle, expectedPath) => {
    const { paths } = await planTrip(
      { ...DIVIDED_ROAD, cellM: [300, 20] },
      { vehicle, from: 3, headingDeg: 90 },
    );
    expect(paths[0]).toBe(expectedPath);
  });

  test('sends a rigid truck round a short loop rather than across a median', async () => {
    expect((await planTrip(DIVIDED_ROAD, { headingDeg: 90, from: 3 })).paths[0]).toBe('QRSTUV');
  });

  test('lets a long combination cross a median from a side street', async () => {
    const map = {
      drawing: `
              N---M


        P---1-Q---R
        W-2---V---U`,
      cellM: [60, 35],
      ways: { PQR: ONE_WAY, UVW: ONE_WAY, RMNQV: {} },
    };
    expect((await planTrip(map, { vehicle: LONG_COMBINATION })).paths).toEqual(['QRMNQV']);
  });

  test('lets a long combination turn round at a roundabout', async () => {
    const map = {
      drawing: `
        P----------1------Q
                        T   R
        V-2---------------S`,
      cellM: [8, 16],
      ways: { PQ: ONE_WAY, QRSTQ: { junction: 'roundabout' }, SV: ONE_WAY },
    };
    expect((await planTrip(map, { vehicle: LONG_COMBINATION })).paths).toEqual(['QRS']);
  });

  const SWITCHBACK = {
    drawing: `
      P---1---3---Q
      S-2---------R
                   4`,
    cellM: [50, 15],
    ways: { PQRS: {} },
  };

  test('names a hairpin bend as the cause when a long combination has no route', async () => {
    expect((await planTrip(SWITCHBACK, { vehicle: LONG_COMBINATION })).noRoute.cause).toBe(
      'tight_turn',
    );
  });

  test('does not open a hairpin bend for a via point that snaps to its corner', async () => {
    expect((await planTrip(SWITCHBACK, { vehicle: LONG_COMBINATION, via: 4 })).routes).toEqual([]);
  });

  test('takes a rigid truck round a hairpin bend', async () => {
    expect((await planTrip(SWITCHBACK)).paths).toEqual(['QR']);
  });

  test('lets a long combination drive up to a hairpin bend', async () => {
    expect((await planTrip(SWITCHBACK, { vehicle: LONG_COMBINATION, to: 3 })).routes).toHaveLength(
      1,
    );
  });
});

describe('turning back', () => {
  const DEAD_END = {
    drawing: `
      P-1--Q--2-R
           3
           S`,
    ways: { PQR: {}, QS: {} },
  };

  test('drives on past a via point when there is another way out', async () => {
    const { paths, routes } = await planTrip(GRID, { via: 3, to: 4 });
    expect(['QUSRQ', 'QRSUQ']).toContain(paths[0]);
    expect(routes[0].notices).toEqual([]);
  });

  test('turns back at a via point on a dead end, and says so', async () => {
    const { paths, routes } = await planTrip(DEAD_END, { via: 3 });
    expect(paths).toEqual(['QQ']);
    expect(routes[0].notices).toEqual([{ type: 'turn_back', at: 'via' }]);
  });

  test('passes a via point that is on a junction', async () => {
    const { paths, routes } = await planTrip(GRID, { via: 'R' });
    expect(paths).toEqual(['QRSU']);
    expect(routes[0].viaOffsetM).toBeCloseTo(450, -1);
  });

  test('goes round the block when the vehicle faces away from the destination', async () => {
    const { paths, routes } = await planTrip(GRID, { from: 3, headingDeg: 0 });
    expect(paths).toEqual(['QRSU']);
    expect(routes[0].notices).toEqual([]);
  });

  test('turns back at an origin that faces a dead end, and says so', async () => {
    const { routes } = await planTrip(DEAD_END, { from: 3, headingDeg: 180 });
    expect(routes[0].notices).toEqual([{ type: 'turn_back', at: 'origin' }]);
  });

  test('says to turn back when the vehicle faces against a one-way road', async () => {
    const { routes } = await planTrip({ ...DEAD_END, ways: { PQR: ONE_WAY } }, { headingDeg: 270 });
    expect(routes[0].notices).toEqual([{ type: 'turn_back', at: 'origin' }]);
  });

  test('leaves a dead end with no notice when the heading is unknown', async () => {
    expect((await planTrip(DEAD_END, { from: 3 })).routes[0].notices).toEqual([]);
  });
});
