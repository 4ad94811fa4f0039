import { getDistanceM } from '@spanwise/core';
import { describe, expect, it } from 'vitest';
import { importDrawnMap, importOsmData } from '../../support/drawnMap.ts';

const MILL_ROAD = { name: 'Mill Road' };

async function listPlaces(map, kind) {
  const { places } = await importDrawnMap({ cellM: [500, 500], ...map });
  return places.filter(place => place.kind === kind).map(({ name, locality }) => [name, locality]);
}

describe('streets', () => {
  it('merges the ways of one street', async () => {
    const map = { drawing: 'A-----B-----C', ways: { AB: MILL_ROAD, BC: MILL_ROAD } };
    expect(await listPlaces(map, 'street')).toEqual([['Mill Road', null]]);
  });

  it('lists a road under its name and under its number', async () => {
    const map = { drawing: 'A-----B', ways: { AB: { ...MILL_ROAD, ref: 'SH 39' } } };
    expect(await listPlaces(map, 'street')).toEqual([
      ['Mill Road', null],
      ['SH 39', null],
    ]);
  });

  it('keeps distant streets of one name apart', async () => {
    const map = { drawing: 'AB          CD', ways: { AB: MILL_ROAD, CD: MILL_ROAD } };
    expect(await listPlaces(map, 'street')).toHaveLength(2);
  });

  it('lists a street in each locality that it passes through', async () => {
    const map = {
      drawing: `
        A-----B-----C
          W       E`,
      ways: { AB: MILL_ROAD, BC: MILL_ROAD },
      nodes: { W: { place: 'suburb', name: 'Westside' }, E: { place: 'village', name: 'Ōtāne' } },
    };
    expect((await listPlaces(map, 'street')).sort()).toEqual([
      ['Mill Road', 'Westside'],
      ['Mill Road', 'Ōtāne'],
    ]);
  });

  it('does not put a street on its bridge', async () => {
    const ways = { AB: MILL_ROAD, BC: { ...MILL_ROAD, bridge: 'yes' }, CD: MILL_ROAD };
    const { places, points } = await importDrawnMap({ drawing: 'A-1-B-C-------D', ways });
    expect(getDistanceM(places[0], points[1])).toBeLessThan(2);
  });
});

describe('other places', () => {
  const createMap = nodes => ({ drawing: 'A-B N T', ways: { AB: {} }, nodes });
  const TOWN = { place: 'town', name: 'Portside' };

  it('gives an address its nearest locality', async () => {
    const map = createMap({
      N: { 'addr:housenumber': '12A', 'addr:street': 'Mill Road' },
      T: TOWN,
    });
    expect(await listPlaces(map, 'address')).toEqual([['12A Mill Road', 'Portside']]);
  });

  it('prefers the locality that a site is tagged with', async () => {
    const map = createMap({
      N: { amenity: 'fuel', name: 'Truck Stop', 'addr:suburb': 'Northside' },
      T: TOWN,
    });
    expect(await listPlaces(map, 'site')).toEqual([['Truck Stop', 'Northside']]);
  });

  it('lists a bridge that has a name of its own', async () => {
    const ways = { AB: { ...MILL_ROAD, bridge: 'yes', 'bridge:name': 'Jubilee Bridge' } };
    expect(await listPlaces({ drawing: 'A-B', ways }, 'site')).toEqual([['Jubilee Bridge', null]]);
  });

  it('gives a suburb its town', async () => {
    const map = createMap({ N: { place: 'suburb', name: 'Northside' }, T: TOWN });
    expect(await listPlaces(map, 'locality')).toEqual([
      ['Northside', 'Portside'],
      ['Portside', null],
    ]);
  });

  it('removes control characters from a name', async () => {
    const map = createMap({ N: { shop: 'tyres', name: ' Tyre\0\nShop ' } });
    expect(await listPlaces(map, 'site')).toEqual([['Tyre Shop', null]]);
  });

  it.each(['way', 'relation'])('puts a site drawn as a %s at its center', async elementType => {
    const tags = { landuse: 'quarry', name: 'Hill Quarry' };
    const corners = [
      [0, 0],
      [0, 2],
      [2, 2],
      [2, 0],
    ];
    const relation = {
      id: 1,
      members: [{ type: 'way', ref: 2, role: 'outer' }],
      tags: { ...tags, type: 'multipolygon' },
    };
    const { places } = await importOsmData({
      nodes: corners.map(([south, east], index) => ({
        id: index + 1,
        lat: -38 - south / 100,
        lon: 175 + east / 100,
      })),
      ways: [
        { id: 1, nodeIds: [1, 2], tags: { highway: 'primary' } },
        { id: 2, nodeIds: [1, 2, 3, 4, 1], tags: elementType === 'way' ? tags : {} },
      ],
      relations: elementType === 'relation' ? [relation] : [],
    });
    expect(places).toMatchObject([{ name: 'Hill Quarry', lat: -38.01, lon: 175.01 }]);
  });
});
