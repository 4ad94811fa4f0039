/** `mayHaveViolation` must pass every long route that breaks a rule on to the full check. */
import { describe, expect, test } from 'vitest';
import { planTrip } from '../support/drawnTrip.ts';
import { DECK } from '../support/restrictedMap.ts';

/** A highway of 120 km with a bypass round its piece CD, which has `tags`. */
function drawHighway(tags = {}) {
  return {
    drawing: `
      A-1-B--C--3--D--E---------F---------G---------H-----------2-I
          U-----------V`,
    cellM: [2000, 500],
    ways: { ABC: {}, CD: tags, DEFGHI: {}, BUVE: {} },
  };
}

describe('the direct way along a highway', () => {
  const approvedBypass = { segments: [{ along: 'ABUVEFGHI' }] };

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
