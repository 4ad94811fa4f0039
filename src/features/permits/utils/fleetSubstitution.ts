import { findDuplicateStructure, type MapStructure } from '@spanwise/core';
import { removeDuplicates } from './resolveList';

/** A band is about 110 m high, so a duplicate is always in the same band or an adjacent one. */
function getLatitudeBand({ lat }: MapStructure): number {
  return Math.floor(lat * 1000);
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

  function findFleetRecord(structure: MapStructure): MapStructure | undefined {
    const band = getLatitudeBand(structure);
    const nearby = [band - 1, band, band + 1].flatMap(index => structuresByBand.get(index) ?? []);
    return structuresById.get(structure.id) ?? findDuplicateStructure(structure, nearby);
  }

  return (mapStructures: readonly MapStructure[]): MapStructure[] =>
    removeDuplicates(mapStructures.map(structure => findFleetRecord(structure) ?? structure));
}
