import { randomLcg } from 'd3-random';
import { expect, it } from 'vitest';
import { RestrictionCatalog, RuleFlag } from '../../src/restrictions/index.ts';
import { toMapStructure } from '../../src/roads/index.ts';
import { pickItem } from '../audit/randomTrips.ts';
import { importDrawnMap } from '../support/drawnMap.ts';
import {
  createUpdate,
  DECK,
  FLEET_ID,
  HPMV_PERMIT,
  RIGID_TRUCK,
} from '../support/restrictedMap.ts';
import { drawDividedRoad, drawFlyover, drawRoad } from './maps.ts';

const EDIT_COUNT = 300;
/** Unknown clearances and ratings matter to this vehicle. */
const VEHICLE = { ...RIGID_TRUCK, heightM: 4.6, grossMassT: 60 };
const BRIDGE_AND_SIDE_ROAD = {
  drawing: `
    A---B-C-------D-------E

                  1

                  F`,
  ways: { AB: {}, BC: { bridge: 'yes' }, CDE: {}, DF: {} },
};

/** Applies one random edit to `records`, and returns it as a partial update. */
function editRecords(random, map, structureIds, records) {
  if (random() < 0.1) {
    const along = Object.keys(map.points).slice(-2).join('');
    records.segments = [{ along, prohibited: random() < 0.5 }];
    return { segments: records.segments };
  }
  const id = pickItem(random, structureIds);
  records.structures = records.structures.filter(structure => structure.id !== id);
  if (random() < 0.3) {
    return { deleted: [{ collection: 'structures', id }] };
  }
  const structure = {
    id,
    at: pickItem(random, Object.keys(map.points)),
    kind: pickItem(random, ['bridge', 'overpass']),
    maxHeightM: pickItem(random, [null, 4, 6]),
    maxMassT: pickItem(random, [null, 10, 90]),
  };
  records.structures.push(structure);
  return { structures: [structure] };
}

it.each([
  ['a flyover', drawFlyover()],
  ['a divided road', drawDividedRoad(10, DECK)],
  ['a tunnel of unknown height', drawRoad({ tunnel: 'yes', maxheight: 'default' })],
])('gives the flags of a full snapshot after any edits, on %s', async (_, drawnMap) => {
  const random = randomLcg(1);
  const map = await importDrawnMap(drawnMap);
  // A record with this id adopts the map structure.
  const mapStructureId = toMapStructure(map.graph, 0).id;
  const permit = { ...HPMV_PERMIT, excludedStructureIds: [mapStructureId, 'excluded'] };
  const terms = { fleetId: FLEET_ID, vehicle: VEHICLE, permit, networks: permit.networks };
  const records = { structures: [], segments: [] };
  const updated = new RestrictionCatalog(map.graph);
  updated.updateFleet(FLEET_ID, createUpdate(map, { isFullSnapshot: true }));

  for (let revision = 2; revision <= EDIT_COUNT; revision++) {
    const edit = editRecords(random, map, [...permit.excludedStructureIds, 'other'], records);
    updated.updateFleet(FLEET_ID, createUpdate(map, { revision, ...edit }));
    // Skipping some requests leaves several edits between two of them.
    if (random() < 0.6) {
      const rebuilt = new RestrictionCatalog(map.graph);
      rebuilt.updateFleet(FLEET_ID, createUpdate(map, { isFullSnapshot: true, ...records }));
      expect(updated.getTripRules(terms).flags).toEqual(rebuilt.getTripRules(terms).flags);
    }
  }
});

it('keeps an excluded map bridge closed after the fleet moves its copy to another road', async () => {
  const map = await importDrawnMap(BRIDGE_AND_SIDE_ROAD);
  const { id } = toMapStructure(map.graph, 0);
  const permit = { ...HPMV_PERMIT, excludedStructureIds: [id] };
  const terms = { fleetId: FLEET_ID, vehicle: RIGID_TRUCK, permit, networks: permit.networks };
  const catalog = new RestrictionCatalog(map.graph);
  const structures = [{ id, at: '1', kind: 'bridge' }];
  catalog.updateFleet(FLEET_ID, createUpdate(map, { isFullSnapshot: true, structures }));

  const { flags } = catalog.getTripRules(terms);
  expect(flags[map.getDirectedEdge('BC')]).toBe(RuleFlag.ClosedByStructure);
});
