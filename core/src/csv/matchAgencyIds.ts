// An agency id is not unique: a bridge and the overpass beneath it share one, and a state highway
// bridge number repeats on other highways.
import { getDistanceM } from '../geometry/distance.ts';
import type { Structure, StructureFields } from '../schemas/structure.ts';
import { normalizeSearchText } from '../searchText.ts';
import { DuplicateGrid } from './duplicateGrid.ts';
import { applyRowValues, type ImportedStructure } from './rowValues.ts';

/** The row that updates each stored structure. */
export type IdMatches = Map<Structure, ImportedStructure>;

/** Farther than this, and with another name, a row is a different structure with the same id. */
const MAX_RELOCATION_M = 5000;
/** Many files just number their rows, so such an id is weak evidence. */
const SERIAL_ID = /^\d{1,3}$/;
const MAX_SERIAL_ID_RELOCATION_M = 150;

function getIdKey({ externalId }: StructureFields): string {
  return externalId?.toUpperCase() ?? '';
}

function getIdAndKindKey(fields: StructureFields): string {
  return `${fields.kind} ${getIdKey(fields)}`;
}

/** Maps a key that several items share to null. */
function indexUniqueItems<Item>(items: Item[], getKey: (item: Item) => string) {
  const itemByKey = new Map<string, Item | null>();
  for (const item of items) {
    const key = getKey(item);
    itemByKey.set(key, itemByKey.has(key) ? null : item);
  }
  return itemByKey;
}

function matchUnmoved(rows: ImportedStructure[], grid: DuplicateGrid<Structure>): IdMatches {
  const matches: IdMatches = new Map();
  for (const row of rows) {
    const idKey = getIdKey(row.fields);
    const stored = grid.findDuplicate(row.fields, candidate => getIdKey(candidate) === idKey);
    if (!stored) {
      continue;
    }
    const previousMatch = matches.get(stored);
    if (
      !previousMatch ||
      getDistanceM(stored, row.fields) < getDistanceM(stored, previousMatch.fields)
    ) {
      matches.set(stored, row);
    }
  }
  return matches;
}

/** A row that would move `stored` onto another structure is a duplicate of that one instead. */
function canRelocate(stored: Structure, row: ImportedStructure, grid: DuplicateGrid<Structure>) {
  const maxDistanceM = SERIAL_ID.test(getIdKey(stored))
    ? MAX_SERIAL_ID_RELOCATION_M
    : MAX_RELOCATION_M;
  const isSameStructure =
    getDistanceM(stored, row.fields) <= maxDistanceM ||
    normalizeSearchText(stored.name) === normalizeSearchText(row.fields.name);
  const relocated = applyRowValues(stored, row.values);
  return isSameStructure && !grid.findDuplicate(relocated, other => other !== stored);
}

export function matchAgencyIds(
  imported: readonly ImportedStructure[],
  storedStructures: readonly Structure[],
): IdMatches {
  const rows = imported.filter(row => row.fields.externalId !== null);
  const grid = new DuplicateGrid<Structure>();
  storedStructures.forEach(stored => grid.addItem(stored));
  const matches = matchUnmoved(rows, grid);

  // A row that moves a structure, or changes its kind, matches only when the id is unambiguous.
  for (const getKey of [getIdAndKindKey, getIdKey]) {
    const matchedRows = new Set(matches.values());
    const unmatchedRows = rows.filter(row => !matchedRows.has(row));
    const unmatchedStructures = storedStructures.filter(stored => !matches.has(stored));
    const storedByKey = indexUniqueItems(unmatchedStructures, getKey);
    for (const [key, row] of indexUniqueItems(unmatchedRows, ({ fields }) => getKey(fields))) {
      const stored = storedByKey.get(key);
      if (row && stored && canRelocate(stored, row, grid)) {
        matches.set(stored, row);
      }
    }
  }
  return matches;
}
