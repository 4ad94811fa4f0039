// Rewrites the cells whose meaning depends on the rest of their row or file.
import type { Region } from '../schemas/region.ts';
import type { ColumnRole, ColumnUnit } from '../schemas/structureImport.ts';
import { findHeightUnit, inferHeightUnit } from './columnUnits.ts';
import type { TableLayout } from './layout.ts';

interface FilledCell {
  text: string;
  columnName: string;
  unit: ColumnUnit | null;
}

/** The non-empty cells of one row. A role without any has no entry. */
export type CellsByRole = Partial<Record<ColumnRole, FilledCell[]>>;

const NUMERIC_ROLES: ColumnRole[] = ['lat', 'lon', 'easting', 'northing', 'maxHeightM', 'maxMassT'];
const GROUPED_NUMBER_ROLES: ColumnRole[] = ['easting', 'northing', 'maxHeightM', 'maxMassT'];
/** A comma before exactly three digits may group thousands, so it proves nothing. */
const DECIMAL_COMMA = /\d,(\d{1,2}|\d{4,})$/;
const PERIOD_GROUPED_INTEGER = /^[1-9]\d{0,2}(\.\d{3})+$/;
const INCHES_PER_FOOT = 12;

function detectDecimalCommas({ columns, samples }: TableLayout): boolean {
  return samples
    .filter((_, index) => NUMERIC_ROLES.includes(columns[index].role))
    .some(({ values }) => values.some(value => DECIMAL_COMMA.test(value)));
}

/** In a file with decimal commas, "3.500" is 3500. */
function removeThousandsPeriods(row: CellsByRole): void {
  for (const cell of GROUPED_NUMBER_ROLES.flatMap(role => row[role] ?? [])) {
    if (PERIOD_GROUPED_INTEGER.test(cell.text)) {
      cell.text = cell.text.replaceAll('.', '');
    }
  }
}

/** Returns the names of the height columns whose unit comes only from the size of their figures. */
function findInferredHeightColumns({ columns, samples }: TableLayout, region: Region): string[] {
  return samples
    .filter(({ header, values }, index) => {
      const { role, unit } = columns[index];
      return (
        role === 'maxHeightM' && !findHeightUnit(header) && unit === inferHeightUnit(values, region)
      );
    })
    .map(sample => sample.name);
}

/** Among figures such as 4.27, a 14 may be in feet, so it does not get the column's unit. */
function clearDoubtfulUnits(row: CellsByRole, inferredColumns: string[], region: Region): void {
  for (const cell of row.maxHeightM ?? []) {
    if (
      inferredColumns.includes(cell.columnName) &&
      inferHeightUnit([cell.text], region) !== cell.unit
    ) {
      cell.unit = null;
    }
  }
}

/** A column of feet and a following column of inches hold one height. */
function joinFeetAndInches(cells: FilledCell[]): FilledCell[] {
  const joinedCells: FilledCell[] = [];
  for (const cell of cells) {
    const previous = joinedCells.at(-1);
    if (previous?.unit === 'ft' && cell.unit === 'in' && Number(cell.text) < INCHES_PER_FOOT) {
      previous.text = `${previous.text}'${cell.text}"`;
    } else {
      joinedCells.push(cell);
    }
  }
  return joinedCells;
}

/** The returned function changes its argument. */
export function createRowNormalizer(layout: TableLayout, region: Region) {
  const hasDecimalCommas = detectDecimalCommas(layout);
  const inferredColumns = findInferredHeightColumns(layout, region);
  return (row: CellsByRole): void => {
    if (hasDecimalCommas) {
      removeThousandsPeriods(row);
    }
    clearDoubtfulUnits(row, inferredColumns, region);
    row.maxHeightM &&= joinFeetAndInches(row.maxHeightM);
  };
}
