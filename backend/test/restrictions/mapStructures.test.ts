import { expandBoundingBox, getBoundingBox } from '@spanwise/core';
import { describe, expect, it } from 'vitest';
import {
  findMapStructure,
  findMapStructuresByName,
  findMapStructuresInBox,
} from '../../src/restrictions/index.ts';
import { importDrawnMap } from '../support/drawnMap.ts';
import { createCondition, createRestrictedMap, DECK } from '../support/restrictedMap.ts';
import { drawDividedRoad, drawFlyover, drawRoad } from './maps.ts';

const NAMED_BRIDGE = drawRoad({ ...DECK, name: 'Pūriri Road' });

async function findFirstByName(drawnMap, query) {
  return findMapStructuresByName((await importDrawnMap(drawnMap)).graph, query).at(0);
}

describe('finding map structures', () => {
  it.each(['puriri', 'Puriri Rd', 'bridge pur'])('finds a bridge by %j', async query => {
    expect(await findFirstByName(NAMED_BRIDGE, query)).toMatchObject({
      name: 'Pūriri Road bridge',
    });
  });

  it.each(['riri', 'puriri tunnel', ' ? '])('finds nothing by %j', async query => {
    expect(await findFirstByName(NAMED_BRIDGE, query)).toBeUndefined();
  });

  it('finds only the structures inside a box', async () => {
    const { graph, points } = await importDrawnMap(NAMED_BRIDGE);
    const counts = [points[1], points[3]]
      .map(point => expandBoundingBox(getBoundingBox([point]), 100))
      .map(box => findMapStructuresInBox(graph, box).length);
    expect(counts).toEqual([1, 0]);
  });

  it('finds a structure by its id', async () => {
    const { graph } = await importDrawnMap(NAMED_BRIDGE);
    const [bridge] = findMapStructuresByName(graph, 'bridge');
    expect(findMapStructure(graph, bridge.id)).toEqual(bridge);
    expect(findMapStructure(graph, `${bridge.id}0`)).toBeNull();
  });
});

describe('a map structure on a permit', () => {
  it('is excluded on both carriageways', async () => {
    const drawnMap = drawDividedRoad(10, DECK);
    const { id } = await findFirstByName(drawnMap, 'BC Road');
    const map = await createRestrictedMap(drawnMap, { permit: { excludedStructureIds: [id] } });
    expect([map.isOpen('ABCD'), map.isOpen('EFGH')]).toEqual([false, false]);
  });

  it('is excluded beneath an overpass without closing the deck', async () => {
    const { id } = await findFirstByName(drawFlyover(), 'under');
    const map = await createRestrictedMap(drawFlyover(), {
      permit: { excludedStructureIds: [id] },
    });
    expect([map.isOpen('WE'), map.isOpen('NOPQ')]).toEqual([false, true]);
  });

  it('stays excluded when the fleet has its own record of the same deck', async () => {
    const { id } = await findFirstByName(NAMED_BRIDGE, 'bridge');
    const records = { structures: [{ at: 1 }], permit: { excludedStructureIds: [id] } };
    expect((await createRestrictedMap(NAMED_BRIDGE, records)).isOpen('ABCD')).toBe(false);
  });

  it('carries its condition', async () => {
    const { id } = await findFirstByName(NAMED_BRIDGE, 'bridge');
    const condition = createCondition(id);
    const map = await createRestrictedMap(NAMED_BRIDGE, { permit: { conditions: [condition] } });
    expect(map.drivePath('ABCD').structures).toMatchObject([{ id, source: 'map', condition }]);
  });
});

it('lists an adopted structure once, under its map id', async () => {
  const bridge = await findFirstByName(NAMED_BRIDGE, 'bridge');
  const map = await createRestrictedMap(NAMED_BRIDGE, {
    structures: [{ ...bridge, maxMassT: 50 }],
  });
  expect(map.drivePath('ABCD').structures).toMatchObject([
    { id: bridge.id, source: 'fleet', maxMassT: 50 },
  ]);
});
