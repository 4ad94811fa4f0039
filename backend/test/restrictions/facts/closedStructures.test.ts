import { decodePolyline } from '@spanwise/core';
import { expect, it } from 'vitest';
import { createRestrictedMap, DECK } from '../../support/restrictedMap.ts';

/** CD is 3 km from the route AB, and EF is 6 km from it. */
async function findClosedNearRoute(nearTags, records) {
  const drawing = `
    A---B
    C-1-D
    E-2-F`;
  const ways = { AB: {}, CD: nearTags, EF: DECK };
  const map = await createRestrictedMap({ drawing, cellM: [50, 3000], ways }, records);
  return map.getRules().findClosedStructures([map.points.A, map.points.B]);
}

it('lists the closed structures within 5 km of the route', async () => {
  const structures = [1, 2].map(at => ({ at, maxMassT: 10 }));
  expect(await findClosedNearRoute(DECK, { structures })).toMatchObject([
    { id: '1', violations: [{ rule: 'mass', limitValue: 10 }] },
  ]);
});

it('omits a structure that the vehicle may cross', async () => {
  expect(await findClosedNearRoute(DECK, { structures: [{ at: 1, maxMassT: 50 }] })).toEqual([]);
});

it('draws a limit of the map only in the direction that it closes', async () => {
  const [{ polylines }] = await findClosedNearRoute({ 'maxheight:backward': '3' });
  const lines = polylines.map(decodePolyline);
  expect(lines.map(line => Math.sign(line.at(-1).lon - line[0].lon))).toEqual([-1]);
});
