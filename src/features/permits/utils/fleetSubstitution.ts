import {
  findDuplicateStructure,
  getDistanceM,
  normalizeSearchText,
  type MapStructure,
} from '@spanwise/core';
import { removeDuplicates } from './resolveList';

/** The fleet's point may be at one end of a bridge, and the map's at its middle. */
const SAME_NAME_DISTANCE_M = 100;

/** A band is about 110 m high, so a duplicate is always in the same band or an adjacent one. */
function getLatitudeBand({ lat }: MapStructure): number {
  return Math.floor(lat * 1000);
}

function isSameNameNearby(first: MapStructure, second: MapStructure): boolean {
  return (
    first.kind === second.kind &&
    getDistanceM(first, second) <= SAME_NAME_DISTANCE_M &&
    normalizeSearchText(first.name) === normalizeSearchText(second.name)
  );
}

/** Only the nearest match counts, so that a second bridge with the same name can still be picked. */
function findNameMatch(record: MapStructure, mapStructures: readonly MapStructure[]) {
  return mapStructures
    .filter(structure => isSameNameNearby(record, structure))
    .sort((first, second) => getDistanceM(record, first) - getDistanceM(record, second))
    .at(0);
}

/**
 * Returns a function that replaces each map structure with the fleet's record of it, if there is
 * one. A condition on the map's copy would not open the fleet's restricted structure.
 */
export function createFleetSubstitution(fleetStructures: readonly MapStructure[]) {
  const structuresById = new Map(fleetStructures.map(structure => [structure.id, structure]));
  const structuresByBand = new Map<number, MapStructure[]>();
  for (const structure of fleetStructures) {
    const band = getLatitudeBand(structure);
    const bandStructures = structuresByBand.get(band) ?? [];
    bandStructures.push(structure);
    structuresByBand.set(band, bandStructures);
  }

  function findFleetRecord(structure: MapStructure, mapStructures: readonly MapStructure[]) {
    const band = getLatitudeBand(structure);
    const nearby = [band - 1, band, band + 1].flatMap(index => structuresByBand.get(index) ?? []);
    return (
      structuresById.get(structure.id) ??
      findDuplicateStructure(structure, nearby) ??
      nearby
        .filter(record => isSameNameNearby(record, structure))
        .find(record => findNameMatch(record, mapStructures) === structure)
    );
  }

  return (mapStructures: readonly MapStructure[]): MapStructure[] =>
    removeDuplicates(
      mapStructures.map(structure => findFleetRecord(structure, mapStructures) ?? structure),
    );
}
