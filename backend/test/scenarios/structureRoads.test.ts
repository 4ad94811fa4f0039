import { describe, expect, it } from 'vitest';
import { DECK, ONE_WAY } from '../support/restrictedMap.ts';
import { planPaths, planTrip } from '../support/scenario.ts';

const WEAK_BRIDGE = { at: 5, maxMassT: 10 };
const SOUTH_TRIP = { origin: 3, destination: 4 };

/**
 * Two unconnected roads, with point 5 `northM` from one and `southM` from the other. They diverge
 * at their ends, so that each stop snaps to one road only.
 */
function drawTwinRoads(northM, southM, ways) {
  const rows = [
    ['T                 U', 1],
    ['1                 2', 200],
    ['A-------C-D-------B', northM],
    ['         5', southM],
    ['S-------R-Q-------P', 200],
    ['4                 3', 1],
    ['W         X       V', 0],
  ];
  const north = { TA: {}, AC: {}, CD: {}, DB: {}, BU: {} };
  const south = { VP: {}, PQ: {}, QR: {}, RS: {}, SW: {} };
  return {
    drawing: rows.map(([row, gapM]) => row + '\n'.repeat(gapM)).join(''),
    cellM: [40, 1],
    ways: { ...north, ...south, ...ways },
  };
}

async function listClosedRoads(map, structure = WEAK_BRIDGE) {
  const north = await planTrip({ ...map, structures: [structure] });
  const south = await planTrip({ ...map, structures: [structure], ...SOUTH_TRIP });
  return Object.entries({ north, south })
    .filter(([, { blockingIds }]) => blockingIds.includes('5'))
    .map(([name]) => name);
}

describe('a structure between two roads', () => {
  it('binds the nearer road', async () => {
    expect(await listClosedRoads(drawTwinRoads(8, 35))).toEqual(['north']);
  });

  it('binds both when they are about equally near', async () => {
    expect(await listClosedRoads(drawTwinRoads(20, 22))).toEqual(['north', 'south']);
  });

  it('binds a deck 45 m away before a nearer plain road', async () => {
    expect(await listClosedRoads(drawTwinRoads(5, 45, { QR: DECK }))).toEqual(['south']);
  });

  it('binds the plain road when the deck is 55 m away', async () => {
    expect(await listClosedRoads(drawTwinRoads(5, 55, { QR: DECK }))).toEqual(['north']);
  });

  it('binds the nearer of two decks', async () => {
    expect(await listClosedRoads(drawTwinRoads(40, 6, { CD: DECK, QR: DECK }))).toEqual(['south']);
  });

  it.each([
    ['Tōtara Street Bridge', { name: 'Totara Street' }],
    ['TOTARA ST OVER CREEK', { name: 'Totara Street' }],
    ['SH 27 stream bridge', { ref: 'SH 27' }],
  ])('named "%s" binds the farther deck tagged %j', async (name, tags) => {
    const map = drawTwinRoads(12, 35, { CD: DECK, QR: { ...DECK, ...tags } });
    expect(await listClosedRoads(map, { ...WEAK_BRIDGE, name })).toEqual(['south']);
  });

  it('binds a tunnel to the bore before a nearer plain road', async () => {
    const map = drawTwinRoads(5, 40, { QR: { tunnel: 'yes' } });
    expect(await listClosedRoads(map, { at: 5, kind: 'tunnel', maxHeightM: 3 })).toEqual(['south']);
  });

  it('binds a crossing to the road at the rails', async () => {
    const map = { ...drawTwinRoads(5, 20), nodes: { Q: { railway: 'level_crossing' } } };
    const crossing = { at: 5, kind: 'crossing', restricted: true };
    expect(await listClosedRoads(map, crossing)).toEqual(['south']);
  });
});

describe('a structure on one carriageway of a divided road', () => {
  const drawCarriageways = tags => {
    const road = { ...ONE_WAY, name: 'Harbour Drive' };
    const middle = { ...road, ...tags };
    return drawTwinRoads(1, 27, { AC: road, CD: middle, DB: road, PQ: road, QR: middle, RS: road });
  };

  it.each([
    [DECK, WEAK_BRIDGE],
    [{}, WEAK_BRIDGE],
    [{}, { at: 5, kind: 'overpass', maxHeightM: 4 }],
    [{ tunnel: 'yes' }, { at: 5, kind: 'tunnel', maxHeightM: 4 }],
  ])('tagged %j binds %j to both carriageways', async (tags, structure) => {
    expect(await listClosedRoads(drawCarriageways(tags), structure)).toEqual(['north', 'south']);
  });

  it('leaves both open to a vehicle that fits', async () => {
    expect(await listClosedRoads(drawCarriageways(DECK), { at: 5, maxMassT: 32 })).toEqual([]);
  });
});

describe('a structure over 50 m from every road', () => {
  it('binds the nearest deck within 150 m', async () => {
    expect(await listClosedRoads(drawTwinRoads(60, 140, { QR: DECK }))).toEqual(['south']);
  });

  it('binds the nearest road when no deck is within 150 m', async () => {
    expect(await listClosedRoads(drawTwinRoads(140, 160, { QR: DECK }))).toEqual(['north']);
  });

  it('binds nothing beyond 150 m', async () => {
    expect(await listClosedRoads(drawTwinRoads(160, 170))).toEqual([]);
  });
});

describe('a long bridge that the map draws in pieces', () => {
  const map = {
    drawing: `
      A-1-B-5---C---7---D-2-E
                |
                3
                P`,
    ways: { AB: {}, BC: { ...DECK, name: 'Viaduct' }, CD: { ...DECK, name: 'Viaduct' }, DE: {} },
    structures: [WEAK_BRIDGE],
  };

  it('is closed to a trip that ends on a piece far from its point', async () => {
    expect(await planPaths({ ...map, origin: 2, destination: 7 })).toEqual([]);
  });

  it('is listed once on a route that may cross it', async () => {
    const { route } = await planTrip({ ...map, vehicle: { grossMassT: 10 } });
    expect(route.structureIds).toEqual(['5']);
  });
});

describe.each([{ railway: 'rail' }, {}])('a low overpass tagged %j above two roads', tags => {
  const map = {
    drawing: `
            U
      A-1---------2-B
      S-4---5-----3-P
            V`,
    cellM: [40, 35],
    ways: { AB: {}, PS: {}, UV: { ...tags, ...DECK } },
  };

  it.each([
    [{}, ['north', 'south']],
    [{ name: 'PS Road underpass' }, ['south']],
    [{ maxHeightM: 4.3 }, []],
  ])('with %j closes %j', async (fields, closedRoads) => {
    const overpass = { at: 5, kind: 'overpass', maxHeightM: 4, ...fields };
    expect(await listClosedRoads(map, overpass)).toEqual(closedRoads);
  });
});

describe('a weak bridge beside a footbridge', () => {
  it.each([DECK, {}])('binds the road tagged %j', async tags => {
    const drawing = `
             U5V
      A-1----C-D----2-B`;
    const ways = { AC: {}, CD: tags, DB: {}, UV: { highway: 'footway', ...DECK } };
    expect(await planPaths({ drawing, cellM: [30, 12], ways, structures: [WEAK_BRIDGE] })).toEqual(
      [],
    );
  });
});

describe('a structure on a junction', () => {
  const drawing = `
          P
          3
    A-1---B---2-C
          4
          Q`;
  const structures = [{ at: 'B', kind: 'overpass', maxHeightM: 4 }];

  it.each([
    [1, 2],
    [3, 4],
    [2, 3],
    [4, 1],
  ])('closes the movement from %i to %i', async (origin, destination) => {
    const scenario = { drawing, ways: { ABC: {}, PBQ: {} }, structures, origin, destination };
    expect(await planTrip(scenario)).toMatchObject({ paths: [], blockingIds: ['B'] });
  });
});

describe('a crossing whose node the map does not tag', () => {
  it('binds the road that the railway meets, and not a nearer one', async () => {
    const map = drawTwinRoads(10, 25, { QX: { railway: 'rail' } });
    const crossing = { at: 5, kind: 'crossing', restricted: true };
    expect(await listClosedRoads(map, crossing)).toEqual(['south']);
  });
});

describe('a low overpass recorded beside a plain road', () => {
  it('binds the farther road, which the map shows beneath a deck', async () => {
    const drawing = `
      A-1---------2-B
             5
             U
      S-4---------3-P
             V`;
    const ways = { AB: {}, PS: {}, UV: { railway: 'rail', ...DECK } };
    const overpass = { at: 5, kind: 'overpass', maxHeightM: 4 };
    expect(await listClosedRoads({ drawing, cellM: [40, 15], ways }, overpass)).toEqual(['south']);
  });
});
