import { expect, it } from 'vitest';
import { createRestrictedMap } from '../../support/restrictedMap.ts';
import { drawRoad } from '../maps.ts';

const FEATURES = [{ along: 'AB' }, { along: 'B1', maxHeightM: 3 }, { along: '1C' }];
const RECORDS = { sources: [{ name: 'State highways', features: FEATURES }] };

/** Each partition is matched by a catalog of its own, and sent as JSON. */
function matchPartitions(count) {
  return Promise.all(
    Array.from({ length: count }, async (_, index) => {
      const { catalog } = await createRestrictedMap(drawRoad(), RECORDS);
      return JSON.parse(JSON.stringify(catalog.matchNetworkPartition({ index, count })));
    }),
  );
}

async function getRuleArrays(partitions = null) {
  const { catalog, getRules } = await createRestrictedMap(drawRoad(), RECORDS);
  if (partitions) {
    catalog.addNetworkPartitions(partitions);
  }
  const { flags, offNetworkM } = getRules();
  return { flags, offNetworkM };
}

it.each([2, 3, 4])('gives the same rules from %i partitions as from one match', async count => {
  expect(await getRuleArrays(await matchPartitions(count))).toEqual(await getRuleArrays());
});

it('matches a source itself when a partition lacks it', async () => {
  const [firstPartition] = await matchPartitions(3);
  expect(await getRuleArrays([firstPartition, {}, {}])).toEqual(await getRuleArrays());
});
