import type { Region } from '../schemas/region.ts';
import { structureSchema, type StructureFields } from '../schemas/structure.ts';
import type { RejectedRow } from '../schemas/structureImport.ts';
import { isBlankRow, truncateText, type Cells } from './cells.ts';
import { RowError } from './errors.ts';
import type { TableLayout } from './layout.ts';
import { createInventoryRowReader } from './nbi/inventoryRowReader.ts';
import { applyRowValues, type ImportedStructure, type RowValues } from './rowValues.ts';
import { createTableRowReader } from './tableRowReader.ts';

export interface RowReading {
  structures: ImportedStructure[];
  rejected: RejectedRow[];
}

const MAX_NAME_LENGTH = structureSchema.shape.name.maxLength ?? Infinity;
const MAX_EXTERNAL_ID_LENGTH = structureSchema.shape.externalId.unwrap().maxLength ?? Infinity;

/** A height on a bridge binds both its deck and the road beneath, so that is the safest kind. */
function getDefaultFields(values: RowValues, region: Region): StructureFields {
  const { kind = 'bridge', lat, lon, externalId } = values;
  const kindName = kind[0].toUpperCase() + kind.slice(1);
  return {
    region,
    name: values.name ?? `${kindName} ${externalId ?? `at ${lat.toFixed(4)}, ${lon.toFixed(4)}`}`,
    kind,
    lat,
    lon,
    maxHeightM: null,
    maxMassT: null,
    riskLevel: 'none',
    restricted: false,
    externalId: null,
    appliesTo: null,
  };
}

function toImportedStructure(row: number, rowValues: RowValues, region: Region): ImportedStructure {
  const { name, externalId } = rowValues;
  if (externalId && externalId.length > MAX_EXTERNAL_ID_LENGTH) {
    throw new RowError(`The agency ID has more than ${MAX_EXTERNAL_ID_LENGTH} characters.`);
  }
  const values = { ...rowValues, name: name && truncateText(name, MAX_NAME_LENGTH) };
  return { row, values, fields: applyRowValues(getDefaultFields(values, region), values) };
}

/** A report that was printed in pages repeats its header. */
function isSameRow(first: Cells, second: Cells): boolean {
  return first.length === second.length && first.every((cell, index) => cell === second[index]);
}

/**
 * Reads the data rows from `startIndex` up to `endIndex`, so that a caller can report progress.
 * Each non-blank row gives one or more structures, or one rejection.
 */
export function readRows(
  rows: readonly Cells[],
  layout: TableLayout,
  region: Region,
  { startIndex = 0, endIndex = rows.length } = {},
): RowReading {
  const header = rows[layout.headerIndex] ?? [];
  const readRow =
    layout.format === 'nbi'
      ? createInventoryRowReader(header, region)
      : createTableRowReader(layout, region);
  const firstIndex = Math.max(startIndex, layout.firstDataIndex);
  const structures: ImportedStructure[] = [];
  const rejected: RejectedRow[] = [];

  rows.slice(firstIndex, endIndex).forEach((cells, offset) => {
    if (isBlankRow(cells) || isSameRow(cells, header)) {
      return;
    }
    const row = firstIndex + offset + 1;
    try {
      structures.push(...readRow(cells).map(values => toImportedStructure(row, values, region)));
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      rejected.push({ row, message: error.message });
    }
  });
  return { structures, rejected };
}
