import { createHash } from 'node:crypto';
import { encodePolyline, offsetPoint } from '@spanwise/core';
import { randomLcg } from 'd3-random';
import { expect, it } from 'vitest';
import { MATCHER_VERSION, matchNetwork } from '../../../src/restrictions/index.ts';
import { pickItem } from '../../audit/randomTrips.ts';
import { importDrawnMap } from '../../support/drawnMap.ts';
import { DECK } from '../../support/restrictedMap.ts';
import { drawDividedRoad, drawFlyover } from '../maps.ts';

/** When the hash changes, increment MATCHER_VERSION and add an entry. Never edit one. */
const RESULT_HASH_BY_VERSION = { 1: '66c038fff6498eae' };

const ROUNDABOUT_MAP = {
  drawing: `
            N
    A-----W   E-----B
            S`,
  cellM: [10, 20],
  ways: { AW: {}, WNESW: { junction: 'roundabout' }, EB: {} },
};

/** A point or a line, near nodes of the map. */
function createRandomFeature(random, { points }) {
  const getNoiseM = () => 50 * (random() - 0.5);
  const line = Array.from({ length: pickItem(random, [1, 2, 3]) }, () =>
    offsetPoint(pickItem(random, Object.values(points)), getNoiseM(), getNoiseM()),
  );
  return {
    polyline: encodePolyline(line),
    name: null,
    access: pickItem(random, ['approved', 'prohibited', 'none']),
    maxHeightM: pickItem(random, [null, 4]),
    dgProhibited: pickItem(random, [false, true]),
  };
}

async function matchRandomNetworks() {
  const random = randomLcg(1);
  const drawnMaps = [drawDividedRoad(10, DECK), drawFlyover(), ROUNDABOUT_MAP];
  const maps = await Promise.all(drawnMaps.map(drawnMap => importDrawnMap(drawnMap)));
  return maps.flatMap(map =>
    Array.from({ length: 200 }, () => {
      const features = [createRandomFeature(random, map), createRandomFeature(random, map)];
      return matchNetwork(map.graph, { coversAllRoads: false, features });
    }),
  );
}

it('returns a match that JSON preserves', async () => {
  const matches = await matchRandomNetworks();
  expect(JSON.parse(JSON.stringify(matches))).toEqual(matches);
});

it('changes its results only together with MATCHER_VERSION', async () => {
  const json = JSON.stringify(await matchRandomNetworks(), (_, value) =>
    typeof value === 'number' ? value.toFixed(2) : value,
  );
  const hash = createHash('sha256').update(json).digest('hex').slice(0, 16);
  expect(hash).toBe(RESULT_HASH_BY_VERSION[MATCHER_VERSION]);
});
