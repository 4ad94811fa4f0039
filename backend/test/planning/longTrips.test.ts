/** Trips of hours, on which the search drives straight runs and hidden routes are screened. */
import { describe, expect, test } from 'vitest';
import { planTrip } from '../support/drawnTrip.ts';
import { DECK } from '../support/restrictedMap.ts';
import { banTurn } from './maps.ts';

const DIRECT_PATH = 'BCDEFGHIJK';
const BYPASS_PATH = 'BCUVFGHIJK';
const NO_STRAIGHT_ON = { restriction: 'no_straight_on' };

/** A highway of 120 km with a side road at each junction. Its piece DE has `tags`. */
function drawHighway(tags = {}, turnRestrictions = []) {
  const sideRoads = Object.fromEntries(['Bb', 'Dd', 'Ee', 'Gg', 'Hh', 'Ii'].map(way => [way, {}]));
  return {
    drawing: `
          b     d     e     g  h  i
      A-1-B--C--D--3--E--F--G--H--I---------J---------K---------2-L
             U-----------V`,
    cellM: [2000, 500],
    ways: { ABC: {}, CD: {}, DE: tags, EF: {}, FGHIJKL: {}, CUVF: {}, ...sideRoads },
    turnRestrictions,
  };
}

describe('a route along a highway', () => {
  test('stays on it when nothing is in the way', async () => {
    expect((await planTrip(drawHighway())).paths[0]).toBe(DIRECT_PATH);
  });

  test.each([
    ['a ban on going straight on', {}, [banTurn('DE', 'E', 'EF', NO_STRAIGHT_ON)]],
    ['a ban through a way', {}, [banTurn('CD', ['DE'], 'EF', NO_STRAIGHT_ON)]],
    ['a height limit', { maxheight: '3' }, []],
    ['a local-access road', { hgv: 'destination' }, []],
    ['a slow stretch', { maxspeed: '20' }, []],
  ])('leaves it before %s', async (_, tags, turnRestrictions) => {
    expect((await planTrip(drawHighway(tags, turnRestrictions))).paths[0]).toBe(BYPASS_PATH);
  });
});

describe('the direct way along a highway', () => {
  const approvedBypass = { segments: [{ along: 'ABCUVFGHIJKL' }] };

  test.each([
    ['height', { maxheight: '3' }, {}],
    ['truck_ban', { hgv: 'no' }, {}],
    ['local_access_only', { hgv: 'destination' }, {}],
    ['mass', DECK, { structures: [{ at: 3, maxMassT: 10 }] }],
    ['network_share', {}, approvedBypass],
  ])('is a hidden route when it breaks the rule %s', async (rule, tags, records) => {
    const { hiddenRoutes } = await planTrip(drawHighway(tags), records);
    expect(hiddenRoutes).toMatchObject([{ violations: [{ rule }] }]);
  });

  test('is not a hidden route when it complies', async () => {
    expect((await planTrip(drawHighway())).hiddenCount).toBe(0);
  });
});

test('a long ferry does not dilute the off-network share of a hidden route', async () => {
  const map = {
    drawing: `
      A1--B-C---D${'-'.repeat(60)}E---2F
          U-V`,
    cellM: [1000, 500],
    ways: { ABCD: {}, BUVC: {}, DE: { route: 'ferry', hgv: 'yes', duration: '02:00' }, EF: {} },
  };
  const segments = [{ along: 'ABUVCD' }, { along: 'EF' }];
  expect(await planTrip(map, { segments })).toMatchObject({
    paths: ['BUVCDE'],
    hiddenRoutes: [{ violations: [{ rule: 'network_share' }] }],
  });
});
