import { encodePolyline } from '@spanwise/core';
import { describe, expect, it } from 'vitest';
import { DECK } from '../support/restrictedMap.ts';
import { createScenario, planTrip } from '../support/scenario.ts';
import { BLOCK, DIVIDED_ROAD, drawOnlyRoad, drawUnderpass } from './maps.ts';

/** Plans on `scenario`, and returns the rules that the route breaks after `changes`. */
async function recheckRoute(scenario, changes) {
  const { route } = await planTrip(scenario);
  const { planner, terms } = await createScenario({ ...scenario, ...changes });
  return planner.checkRoute(terms, route).violations.map(({ rule }) => rule);
}

describe('an earlier route', () => {
  it.each([
    [{ structures: [{ at: 5, maxMassT: 30 }] }, ['mass']],
    [{ structures: [{ at: 5, maxMassT: 32 }] }, []],
    [{ segments: [{ along: 'CD', prohibited: true }] }, ['network_ban']],
    [{ nodes: { B: { barrier: 'bollard' } } }, ['barrier']],
    [{ ways: drawOnlyRoad({ oneway: '-1' }).ways }, ['one_way']],
    [{ ways: drawOnlyRoad({ hgv: 'delivery' }).ways }, ['local_access_only']],
    [{ ways: drawOnlyRoad({ highway: 'cycleway' }).ways }, ['roads_changed']],
  ])('after the change %j breaks %j', async (changes, rules) => {
    expect(await recheckRoute(drawOnlyRoad(DECK), changes)).toEqual(rules);
  });

  it('breaks a new turn ban', async () => {
    const tags = { restriction: 'no_left_turn' };
    const turnRestrictions = [{ from: 'AB', via: 'B', to: 'BE', tags }];
    expect(await recheckRoute(BLOCK, { turnRestrictions })).toEqual(['turn_ban']);
  });

  it('is not closed by a weak deck above it', async () => {
    expect(await recheckRoute(drawUnderpass(), { structures: [{ at: 5, maxMassT: 5 }] })).toEqual(
      [],
    );
  });

  it('keeps the local access that its via point gave', async () => {
    expect(await recheckRoute({ ...drawOnlyRoad({ hgv: 'delivery' }), via: 5 }, {})).toEqual([]);
  });

  it.each([
    [25, []],
    [26, ['tight_turn']],
  ])('across a median, for a vehicle that is now %i m long, breaks %j', async (lengthM, rules) => {
    const { DEFGHK, ...ways } = DIVIDED_ROAD.ways;
    const scenario = { ...DIVIDED_ROAD, ways, destination: 'N' };
    expect(await recheckRoute(scenario, { vehicle: { lengthM } })).toEqual(rules);
  });
});

describe('a line that is not a route', () => {
  async function checkLine(pointNames, viaOffsetM) {
    const { map, planner, terms } = await createScenario(drawOnlyRoad({ maxweight: '5' }));
    const polyline = encodePolyline([...pointNames].map(name => map.points[name]));
    return planner.checkRoute(terms, { polyline, viaOffsetM }).violations;
  }

  it.each([
    ['a single point', '1', null],
    ['a turn back with no via point', '1B1', null],
    ['a via offset beyond its end', '1BCDE2', 99_999],
    ['a via offset of zero', '1BCDE2', 0],
  ])('does not pass with %s', async (_, pointNames, viaOffsetM) => {
    expect(await checkLine(pointNames, viaOffsetM)).not.toEqual([]);
  });
});
