import type { Place } from '@spanwise/core';
import { COORDINATE_SCALE, type RoadGraph } from '../../graph/roadGraph.ts';
import { listStreets } from './listStreets.ts';
import { createLocalityFinder } from './localityFinder.ts';
import type { PlaceTable } from './placeCollector.ts';

const MAX_SETTLEMENT_DISTANCE_M = 20_000;
const MAX_TOWN_DISTANCE_M = 60_000;

function getPlace(table: PlaceTable, index: number): Place {
  return {
    name: table.names[index],
    lat: table.lats[index],
    lon: table.lons[index],
    kind: table.kinds[index],
    locality: table.localities[index],
  };
}

function isLocated(place: Place): boolean {
  return !Number.isNaN(place.lat);
}

function roundCoordinates(place: Place): Place {
  const round = (degrees: number) => Math.round(degrees * COORDINATE_SCALE) / COORDINATE_SCALE;
  return { ...place, lat: round(place.lat), lon: round(place.lon) };
}

/** The gazetteer, generated lazily because a country has millions of addresses. */
export function* listPlaces(graph: RoadGraph, table: PlaceTable): Generator<Place> {
  const getPlaces = (indexes: number[]) =>
    indexes.map(index => getPlace(table, index)).filter(isLocated);
  const findSettlement = createLocalityFinder(
    getPlaces(table.settlements),
    MAX_SETTLEMENT_DISTANCE_M,
  );
  const findTown = createLocalityFinder(getPlaces(table.towns), MAX_TOWN_DISTANCE_M);
  const findLocality = (place: Place) => {
    if (place.kind !== 'locality') {
      return place.locality ?? findSettlement(place);
    }
    const town = findTown(place);
    return town === place.name ? null : town;
  };

  for (let index = 0; index < table.names.length; index++) {
    const place = getPlace(table, index);
    if (isLocated(place)) {
      yield roundCoordinates({ ...place, locality: findLocality(place) });
    }
  }
  for (const street of listStreets(graph, findSettlement)) {
    yield roundCoordinates(street);
  }
}
