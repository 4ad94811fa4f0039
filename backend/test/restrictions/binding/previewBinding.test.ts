import { expect, it } from 'vitest';
import { previewBinding } from '../../../src/restrictions/index.ts';
import { importDrawnMap } from '../../support/drawnMap.ts';
import { createStructure, DECK } from '../../support/restrictedMap.ts';
import { drawFlyover } from '../maps.ts';

const DECK_BESIDE_ROAD = {
  drawing: `
    A---B-C---D
         1
    E---------H`,
  cellM: [40, 15],
  ways: { AB: {}, BC: DECK, CD: {}, EH: {} },
};

it('lists the bound road before the one that could be selected instead', async () => {
  const map = await importDrawnMap(drawFlyover());
  const structure = createStructure(map, { at: 1, kind: 'overpass', maxHeightM: 4 });
  expect(previewBinding(map.graph, structure)).toMatchObject({
    unbound: false,
    roads: [
      { name: 'WE Road', level: 'under', isBound: true },
      { name: 'OP Road', level: 'on', isBound: false },
    ],
  });
});

it.each([
  ['the deck above', drawFlyover(), 'overpass'],
  ['the road beneath', drawFlyover(), 'bridge'],
  ['a plain road beside a deck', DECK_BESIDE_ROAD, 'bridge'],
])('binds only %s once it is selected', async (_, drawnMap, kind) => {
  const map = await importDrawnMap(drawnMap);
  const structure = createStructure(map, { at: 1, kind });
  const selected = previewBinding(map.graph, structure).roads.find(road => !road.isBound);

  const moved = { ...structure, ...selected.point, appliesTo: selected.level };
  const boundRoads = previewBinding(map.graph, moved).roads.filter(road => road.isBound);
  expect(boundRoads.map(road => road.name)).toEqual([selected.name]);
});
