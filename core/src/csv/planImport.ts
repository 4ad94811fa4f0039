// Decides what an import adds, updates and finds duplicated. The app's preview and the backend
// both call this, so the preview shows what the backend then does.
import { getDistanceM } from '../geometry/distance.ts';
import type { Structure, StructureFields } from '../schemas/structure.ts';
import { mergeStructures } from '../structures/merge.ts';
import { DuplicateGrid } from './duplicateGrid.ts';
import { matchAgencyIds } from './matchAgencyIds.ts';
import { applyRowValues, type ImportedStructure, type RowValues } from './rowValues.ts';
import {
  getFieldChanges,
  isRelaxation,
  isStricterThan,
  type FieldChanges,
} from './structureChanges.ts';

/** A stored or added structure, as it is after the import and before the optional merges. */
export interface PlannedStructure extends Pick<StructureFields, 'kind' | 'lat' | 'lon'> {
  fields: StructureFields;
  stored: Structure | null;
  /** The row that adds or updates it. */
  row: number | null;
}

export interface PlannedAddition extends PlannedStructure {
  row: number;
}

export interface PlannedUpdate extends FieldChanges {
  row: number;
  target: PlannedStructure;
  isRelaxation: boolean;
}

/** The changes are those that a merge makes to `target`. Without any, there is nothing to decide. */
export interface PlannedDuplicate extends FieldChanges {
  row: number;
  fields: StructureFields;
  target: PlannedStructure;
  isStricter: boolean;
}

export interface ImportPlan {
  additions: PlannedAddition[];
  updates: PlannedUpdate[];
  /** The number of rows with a known agency id that change nothing. */
  unchangedCount: number;
  duplicates: PlannedDuplicate[];
}

/** Files round their coordinates, so a smaller difference is not a move. */
const MIN_MOVE_M = 1;
/** Selecting a road in the app moves a structure up to this far, and sets `appliesTo`. */
const MAX_ROAD_SELECTION_M = 50;

function getUpdatedFields(stored: Structure, values: RowValues): StructureFields {
  const hasSelectedRoad = stored.appliesTo !== null && values.appliesTo === undefined;
  const isMoved =
    getDistanceM(stored, values) > (hasSelectedRoad ? MAX_ROAD_SELECTION_M : MIN_MOVE_M);
  return applyRowValues(stored, isMoved ? values : { ...values, lat: stored.lat, lon: stored.lon });
}

function createPlannedStructure<Row extends number | null>(
  fields: StructureFields,
  stored: Structure | null,
  row: Row,
) {
  return { kind: fields.kind, lat: fields.lat, lon: fields.lon, fields, stored, row };
}

/** A row that adds no limit and names no level leaves the level that a manager chose. */
function getMergeFields(row: ImportedStructure, target: StructureFields): StructureFields {
  const fields = { ...row.fields, appliesTo: row.values.appliesTo ?? target.appliesTo };
  return isStricterThan(fields, target) ? row.fields : fields;
}

/**
 * Rows with one agency id describe one structure, such as its two directions. A row whose limits
 * are already stored was merged earlier, and an update from the same file must not undo that.
 */
function isMergedAutomatically(row: ImportedStructure, { fields, stored }: PlannedStructure) {
  const hasSameId = row.fields.externalId !== null && row.fields.externalId === fields.externalId;
  return hasSameId || (stored !== null && !isStricterThan(getMergeFields(row, stored), stored));
}

function planDuplicates(
  rows: ImportedStructure[],
  grid: DuplicateGrid<PlannedStructure>,
): PlannedDuplicate[] {
  const pairs = rows.flatMap(row => {
    const target = grid.findDuplicate(row.fields);
    return target ? [{ row, target }] : [];
  });
  for (const { row, target } of pairs) {
    const fields = getMergeFields(row, target.fields);
    if (isStricterThan(fields, target.fields) && isMergedAutomatically(row, target)) {
      target.fields = mergeStructures(target.fields, fields);
    }
  }
  return pairs.map(({ row, target }) => {
    const fields = getMergeFields(row, target.fields);
    const isStricter = isStricterThan(fields, target.fields);
    const changes = getFieldChanges(target.fields, mergeStructures(target.fields, fields));
    return { row: row.row, fields, target, isStricter, ...changes };
  });
}

function planUpdates(targets: PlannedStructure[]): PlannedUpdate[] {
  const updates = targets.flatMap(target => {
    const { stored, row, fields } = target;
    const changes = stored && row !== null && getFieldChanges(stored, fields);
    return changes && changes.changedFields.length > 0
      ? [{ row, target, isRelaxation: isRelaxation(changes), ...changes }]
      : [];
  });
  return updates.sort((first, second) => first.row - second.row);
}

/** `storedStructures` are the fleet's structures in the region of the import. */
export function planImport(
  imported: readonly ImportedStructure[],
  storedStructures: readonly Structure[],
): ImportPlan {
  const matches = matchAgencyIds(imported, storedStructures);
  const existing = storedStructures.map(stored => {
    const match = matches.get(stored);
    const fields = match ? getUpdatedFields(stored, match.values) : stored;
    return createPlannedStructure(fields, stored, match?.row ?? null);
  });
  const grid = new DuplicateGrid<PlannedStructure>();
  existing.forEach(structure => grid.addItem(structure));

  const matchedRows = new Set(matches.values());
  const additions: PlannedAddition[] = [];
  const duplicateRows: ImportedStructure[] = [];
  for (const row of imported.filter(candidate => !matchedRows.has(candidate))) {
    if (grid.findDuplicate(row.fields)) {
      duplicateRows.push(row);
    } else {
      const addition = createPlannedStructure(row.fields, null, row.row);
      grid.addItem(addition);
      additions.push(addition);
    }
  }

  // Duplicates are paired after every addition, so a second import of the file pairs them alike.
  const duplicates = planDuplicates(duplicateRows, grid);
  const updates = planUpdates(existing);
  return { additions, updates, unchangedCount: matches.size - updates.length, duplicates };
}
