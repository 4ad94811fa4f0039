import { describe, expect, it } from 'vitest';
import { RuleFlag } from '../../../src/restrictions/index.ts';
import { createRestrictedMap, DECK } from '../../support/restrictedMap.ts';
import { drawFlyover, drawRoad } from '../maps.ts';

const TALL = { heightM: 4.8 };
const HEAVY = { grossMassT: 58 };
const TUNNEL = { tunnel: 'yes' };

function listHazards({ warnings }) {
  return warnings.map(warning => warning.hazards.map(hazard => hazard.type).join('+'));
}

describe('unknowns', () => {
  it.each([
    ['an unmeasured tunnel, a tall load', TUNNEL, { vehicle: TALL }, 'unknown_clearance'],
    [
      'a default height, a tall load',
      { maxheight: 'default' },
      { vehicle: TALL },
      'unknown_clearance',
    ],
    [
      'a fleet overpass with no height, a tall load',
      {},
      { vehicle: TALL, structures: [{ at: 1, kind: 'overpass' }] },
      'unknown_clearance',
    ],
    ['an unreadable height', { maxheight: 'see sign' }, {}, 'unreadable_limit'],
    ['an unreadable mass', { maxweight: 'see sign' }, {}, 'unreadable_limit'],
    ['an unrated off-network bridge, a heavy load', DECK, { vehicle: HEAVY }, 'unrated_bridge'],
  ])('%s: warns, and is avoided by the search', async (_, tags, records, hazard) => {
    const trip = (await createRestrictedMap(drawRoad(tags), records)).drivePath('ABCD');
    expect(listHazards(trip)).toEqual([hazard]);
    expect(trip.flags).toBe(RuleFlag.Unknown);
  });

  it.each([
    ['an unmeasured tunnel, a legal height', TUNNEL, { vehicle: { heightM: 4.3 } }],
    ['a default height, a legal height', { maxheight: 'default' }, {}],
    ['a tunnel measured by the map', { ...TUNNEL, maxheight: '5.5' }, { vehicle: TALL }],
    [
      'a tunnel measured by the fleet',
      TUNNEL,
      { vehicle: TALL, structures: [{ at: 1, kind: 'tunnel', maxHeightM: 5.5 }] },
    ],
    [
      'a default height measured by the fleet',
      { ...TUNNEL, maxheight: 'default' },
      { vehicle: TALL, structures: [{ at: 1, kind: 'tunnel', maxHeightM: 5.5 }] },
    ],
    ['an unrated bridge, general-access mass', DECK, { vehicle: { grossMassT: 44 } }],
    ['an unrated bridge on the network', DECK, { vehicle: HEAVY, segments: [{ along: 'BC' }] }],
    ['a bridge rated by the map', { ...DECK, maxweight: '60' }, { vehicle: HEAVY }],
    [
      'a bridge rated by the fleet',
      DECK,
      { vehicle: HEAVY, structures: [{ at: 1, maxMassT: 60 }] },
    ],
  ])('%s: has none', async (_, tags, records) => {
    const trip = (await createRestrictedMap(drawRoad(tags), records)).drivePath('ABCD');
    expect(trip).toMatchObject({ warnings: [], flags: 0 });
  });
});

describe('one warning a structure', () => {
  it('joins the hazards that the fleet and the map know of', async () => {
    const map = await createRestrictedMap(drawRoad({ ...TUNNEL, maxheight: '4.4' }), {
      structures: [{ at: 1, kind: 'tunnel', riskLevel: 'high' }],
    });
    expect(listHazards(map.drivePath('ABCD'))).toEqual(['low_clearance+high_risk']);
  });

  it('gives an underpass the height that is posted on its road', async () => {
    const drawnMap = drawFlyover({ railway: 'rail' });
    drawnMap.ways.WE = { maxheight: '4.4' };
    const trip = (await createRestrictedMap(drawnMap)).drivePath('WE');
    expect(trip.structures).toMatchObject([{ kind: 'overpass', maxHeightM: 4.4 }]);
    expect(listHazards(trip)).toEqual(['low_clearance']);
  });

  it('runs from the first piece of a bridge to the last', async () => {
    const drawnMap = { drawing: 'A---B-C1-D---E', ways: { AB: {}, BC: DECK, CD: DECK, DE: {} } };
    const map = await createRestrictedMap(drawnMap, { structures: [{ at: 1, riskLevel: 'high' }] });
    expect(map.drivePath('ABCDE').warnings).toMatchObject([
      { distanceFromStartM: expect.closeTo(200, -1), endM: expect.closeTo(450, -1) },
    ]);
  });

  it('warns of a ford', async () => {
    const map = await createRestrictedMap(drawRoad({ ford: 'yes' }));
    expect(listHazards(map.drivePath('ABCD'))).toEqual(['ford']);
  });

  it.each([
    ['the map', { maxheight: '4.4' }, {}],
    ['a network', {}, { segments: [{ along: 'AD', maxHeightM: 4.4 }] }],
  ])('lists a structure for a bare height limit of %s', async (_, tags, records) => {
    const trip = (await createRestrictedMap(drawRoad(tags), records)).drivePath('ABCD');
    expect(trip.warnings).toMatchObject([
      { severity: 'height', structureId: trip.structures[0].id },
    ]);
  });
});
