import { describe, expect, it } from 'vitest';
import { ONE_WAY } from '../support/restrictedMap.ts';
import { planPaths, planTrip } from '../support/scenario.ts';
import { BLOCK, REVERSED } from './maps.ts';

function createBan(from, via, to, restriction = 'no_left_turn') {
  return { from, via, to, tags: { restriction } };
}

describe('a turn ban at a node', () => {
  const planWith = (tags, scenario) =>
    planPaths({
      ...BLOCK,
      turnRestrictions: [{ from: 'AB', via: 'B', to: 'BE', tags }],
      ...scenario,
    });

  it.each([
    { restriction: 'no_left_turn' },
    { restriction: 'no_left_turn', except: 'bus;bicycle' },
    { 'restriction:hgv': 'no_left_turn' },
    { type: 'restriction:hgv', restriction: 'no_left_turn' },
    { 'restriction:conditional': 'no_left_turn @ (Mo-Fr 07:00-09:00)' },
    { 'restriction:hgv:conditional': 'no_left_turn @ (length>10)' },
  ])('tagged %j sends a truck round the block', async tags => {
    expect(await planWith(tags)).toEqual(['BCDE']);
  });

  it.each([
    { restriction: 'no_left_turn', except: 'psv;hgv' },
    { 'restriction:bicycle': 'no_left_turn' },
    { 'restriction:hazmat': 'no_left_turn' },
    { 'restriction:conditional': 'no_left_turn @ (weight>40)' },
  ])('tagged %j does not bind this truck', async tags => {
    expect(await planWith(tags)).toEqual(['BE']);
  });

  it('for dangerous goods binds a vehicle that has them', async () => {
    const tags = { 'restriction:hazmat': 'no_left_turn' };
    expect(await planWith(tags, { vehicle: { dgClass: '3' } })).toEqual(['BCDE']);
  });

  it('does not bind the opposite movement', async () => {
    expect(await planWith({ restriction: 'no_left_turn' }, REVERSED)).toEqual(['EB']);
  });

  it.each([
    ['BC', 'only_straight_on', 'BCDE'],
    ['BE', 'only_left_turn', 'BE'],
  ])('that allows only %s (%s) leads along %s', async (to, restriction, path) => {
    const turnRestrictions = [createBan('AB', 'B', to, restriction)];
    expect(await planPaths({ ...BLOCK, turnRestrictions })).toEqual([path]);
  });

  it.each([
    ['no_left_turn', 'BCDE'],
    ['only_straight_on', 'BCDE'],
    ['no_right_turn', 'BE'],
  ])('%s whose "to" way does not connect leads along %s', async (restriction, path) => {
    const turnRestrictions = [createBan('AB', 'B', 'EF', restriction)];
    expect(await planPaths({ ...BLOCK, turnRestrictions })).toEqual([path]);
  });

  it('is not evaded by reversing at the next junction or dead end', async () => {
    const { DE, ...ways } = BLOCK.ways;
    const turnRestrictions = [createBan('AB', 'B', 'BE')];
    expect(await planTrip({ ...BLOCK, ways, turnRestrictions })).toMatchObject({
      paths: [],
      brokenRules: ['turn_ban'],
    });
  });

  it('holds when the via point is on the junction', async () => {
    const turnRestrictions = [createBan('AB', 'B', 'BE')];
    expect(await planPaths({ ...BLOCK, turnRestrictions, via: 'B' })).toEqual(['BCDE']);
  });

  it('leaves no route when the only allowed exit is closed to the vehicle', async () => {
    const ways = { ...BLOCK.ways, BC: { hgv: 'no' } };
    const turnRestrictions = [createBan('AB', 'B', 'BC', 'only_straight_on')];
    expect(await planPaths({ ...BLOCK, ways, turnRestrictions })).toEqual([]);
  });
});

describe('a turn ban through ways', () => {
  const map = {
    drawing: `
          J-----------------K
          |                 |
          |                 |
      A-1-B--7--C-----D--E--F-2-G
                |     |
                3     4
                P     Q`,
    cellM: [60, 250],
    ways: { AB: {}, BC: {}, CD: {}, DEF: {}, FG: {}, BJKF: ONE_WAY, CP: {}, DQ: {} },
  };
  const longBan = createBan('AB', ['BC', 'CD'], 'DEF', 'no_straight_on');
  const shortBan = createBan('CP', ['CD'], 'DQ', 'no_u_turn');

  it.each([
    ['forbids the whole sequence', {}, 'BJKF'],
    ['admits traffic that joins part-way', { origin: 3 }, 'CDEF'],
    ['admits traffic that leaves part-way', { destination: 4 }, 'BCD'],
    ['admits a trip that starts inside it', { origin: 7 }, 'CDEF'],
    ['admits the opposite direction', REVERSED, 'FEDCB'],
  ])('%s', async (_, trip, path) => {
    expect(await planPaths({ ...map, turnRestrictions: [longBan], ...trip })).toEqual([path]);
  });

  it('holds when its via ways are listed out of order', async () => {
    const turnRestrictions = [{ ...longBan, via: ['CD', 'BC'] }];
    expect(await planPaths({ ...map, turnRestrictions })).toEqual(['BJKF']);
  });

  it('holds across a via point', async () => {
    const paths = await planPaths({ ...map, turnRestrictions: [longBan], via: 7 });
    expect(paths).not.toContain('BCDEF');
  });

  describe.each([
    ['first', [longBan, shortBan]],
    ['second', [shortBan, longBan]],
  ])('that overlaps another and is imported %s', (_, turnRestrictions) => {
    it('holds', async () => {
      expect(await planPaths({ ...map, turnRestrictions })).toEqual(['BJKF']);
    });

    it('keeps the other in force', async () => {
      const paths = await planPaths({ ...map, turnRestrictions, origin: 3, destination: 4 });
      expect(paths).toEqual(['CBJKFED']);
    });
  });

  it('keeps a node ban inside its sequence in force', async () => {
    const turnRestrictions = [longBan, createBan('CD', 'D', 'DQ', 'no_right_turn')];
    expect(await planPaths({ ...map, turnRestrictions, destination: 4 })).toEqual(['BJKFED']);
  });

  it.each([
    [4, 'BJKFED'],
    [2, 'BCDEF'],
  ])('that allows only one exit leads to point %i along %s', async (destination, path) => {
    const turnRestrictions = [createBan('BC', ['CD'], 'DEF', 'only_straight_on')];
    expect(await planPaths({ ...map, turnRestrictions, destination })).toEqual([path]);
  });
});
