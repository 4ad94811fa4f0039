import { describe, expect, it } from 'vitest';
import { createRestrictedMap, DECK } from '../../support/restrictedMap.ts';

const ALL_ROADS = { name: 'All roads', coversAllRoads: true, features: [] };

/** Five edges of 200 m on the network, so that the walk may skip the three inner ones. */
async function driveRoad({ ways, turnRestrictions, ...records } = {}) {
  const drawnMap = {
    drawing: `
      A---B---C-1-D---E---F

              G`,
    ways: { AB: {}, BC: {}, CD: {}, DE: {}, EF: {}, CG: {}, ...ways },
    turnRestrictions,
  };
  const map = await createRestrictedMap(drawnMap, { sources: [ALL_ROADS], ...records });
  return map.drivePath('ABCDEF');
}

describe('a path on the network', () => {
  it('counts the length of the edges that have no records', async () => {
    expect((await driveRoad()).distanceM).toBeCloseTo(1000, -1);
  });

  it('reports a network that only an inner edge is on', async () => {
    const sources = [{ name: 'Middle', features: [{ along: 'CD' }] }];
    expect((await driveRoad({ sources })).networksUsed).toEqual(['HPMV']);
  });

  it.each([
    ['height', { ways: { CD: { maxheight: '3' } } }],
    ['one_way', { ways: { CD: { oneway: '-1' } } }],
    [
      'turn_ban',
      {
        turnRestrictions: [
          { from: 'BC', via: 'C', to: 'CD', tags: { restriction: 'no_straight_on' } },
        ],
      },
    ],
    ['mass', { structures: [{ at: 1, maxMassT: 10 }] }],
    ['network_ban', { segments: [{ along: 'CD', prohibited: true }] }],
  ])('breaks a %s rule of an inner edge', async (rule, records) => {
    expect((await driveRoad(records)).brokenRules).toEqual([rule]);
  });

  it('passes a bridge of the map on an inner edge', async () => {
    expect((await driveRoad({ ways: { CD: DECK } })).structures).toMatchObject([
      { kind: 'bridge', startM: expect.closeTo(400, -1), endM: expect.closeTo(600, -1) },
    ]);
  });

  it('may end on unmarked roads behind a private entrance', async () => {
    const yard = { highway: 'service' };
    const ways = { CD: { ...yard, access: 'private' }, DE: yard, EF: yard };
    expect((await driveRoad({ ways })).brokenRules).toEqual([]);
  });
});
