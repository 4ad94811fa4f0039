// Finds the table in a file's rows, and what each of its columns holds. Reads no structure.
import type { Region } from '../schemas/region.ts';
import {
  MAX_IMPORT_COLUMNS,
  type ColumnRole,
  type ImportColumn,
} from '../schemas/structureImport.ts';
import { parseLengthUnit, parseMassUnit } from '../units/index.ts';
import { cleanCell, isBlankRow, quoteText, truncateText, type Cells } from './cells.ts';
import { splitHeader } from './classifyHeader.ts';
import type { ColumnSample } from './columnUnits.ts';
import { detectColumns, REPEATABLE_ROLES } from './detectColumns.ts';
import { assertFileSize, assertRowCount, ImportFileError } from './errors.ts';
import { findHeaderRow, isDataRow, MAX_HEADER_ROW } from './headerRow.ts';
import { isInventoryHeader } from './nbi/inventoryItems.ts';

export interface TableLayout {
  /** A National Bridge Inventory file has fixed columns, so `columns` is not used for it. */
  format: 'table' | 'nbi';
  /** The index in `rows`, or -1 when the file has no header. */
  headerIndex: number;
  firstDataIndex: number;
  /** Blank rows are not counted. */
  dataRowCount: number;
  /** By column. */
  samples: ColumnSample[];
  columns: ImportColumn[];
}

const SAMPLE_SIZE = 100;
const MAX_HEADER_LENGTH = 100;
/** One known header can be a coincidence in a title. */
const MIN_HEADER_SCORE = 2;

function getFileSize(rows: readonly Cells[]): number {
  let characterCount = 0;
  for (const cells of rows) {
    characterCount += cells.reduce((sum, cell) => sum + cell.length + 1, 0);
  }
  return characterCount;
}

/** Without known headers, the header is the row above the first data, if it has several cells. */
function findHeaderIndex(rows: readonly Cells[]): number {
  const { index, score } = findHeaderRow(rows);
  if (score >= MIN_HEADER_SCORE) {
    return index;
  }
  const dataIndex = rows.slice(0, MAX_HEADER_ROW).findIndex(isDataRow);
  if (dataIndex === -1) {
    return rows.findIndex(cells => !isBlankRow(cells));
  }
  return dataIndex > 0 && rows[dataIndex - 1].filter(cleanCell).length > 1 ? dataIndex - 1 : -1;
}

function isUnitCell(cell: string): boolean {
  const text = splitHeader(cell).join(' ');
  return (parseLengthUnit(text) ?? parseMassUnit(text)) !== null;
}

function isUnitsRow(cells: Cells): boolean {
  return !cells.some(cell => /\d/.test(cell)) && cells.some(isUnitCell);
}

/** Returns a spreadsheet's name for a column, such as "C" or "AB". */
function getColumnLetters(index: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (index % 26));
  return index < 26 ? letter : getColumnLetters(Math.floor(index / 26) - 1) + letter;
}

function sampleColumns(headers: string[], dataRows: readonly Cells[]): ColumnSample[] {
  const samples = headers.map((header, index): ColumnSample => {
    const name = truncateText(header, MAX_HEADER_LENGTH) || `Column ${getColumnLetters(index)}`;
    return { name, header, values: [] };
  });
  for (const cells of dataRows) {
    cells.slice(0, samples.length).forEach((cell, index) => {
      const { values } = samples[index];
      const value = values.length < SAMPLE_SIZE && cell !== '' && cleanCell(cell);
      if (value) {
        values.push(value);
      }
    });
  }
  return samples;
}

function getDataRows(rows: readonly Cells[], firstDataIndex: number): Cells[] {
  const dataRows = rows.slice(firstDataIndex).filter(cells => !isBlankRow(cells));
  assertRowCount(dataRows.length);
  return dataRows;
}

function createInventoryLayout(rows: readonly Cells[], headerIndex: number): TableLayout {
  const firstDataIndex = headerIndex + 1;
  const dataRowCount = getDataRows(rows, firstDataIndex).length;
  return { format: 'nbi', headerIndex, firstDataIndex, dataRowCount, samples: [], columns: [] };
}

function createTableLayout(rows: readonly Cells[], region: Region): TableLayout {
  const headerIndex = findHeaderIndex(rows);
  const nextRow = rows[headerIndex + 1] ?? [];
  const unitCells = isUnitsRow(nextRow) ? nextRow : [];
  const firstDataIndex = headerIndex + (unitCells.length > 0 ? 2 : 1);
  const dataRows = getDataRows(rows, firstDataIndex);
  const headerCells = rows[headerIndex] ?? dataRows.find(isDataRow)?.map(() => '');
  const headers = headerCells
    .slice(0, MAX_IMPORT_COLUMNS)
    .map((cell, index) => cleanCell(`${cell} ${cleanCell(unitCells[index])}`));
  const samples = sampleColumns(headers, dataRows);
  // The first cell above the header is a title rather than the name of a group of columns.
  const groupHeaders = ['', ...(rows[headerIndex - 1] ?? []).slice(1, MAX_IMPORT_COLUMNS)];
  return {
    format: 'table',
    headerIndex,
    firstDataIndex,
    dataRowCount: dataRows.length,
    samples,
    columns: detectColumns(samples, groupHeaders, region),
  };
}

/** Throws `ImportFileError` when `rows` is empty or too large. */
export function detectLayout(rows: readonly Cells[], region: Region): TableLayout {
  assertFileSize(getFileSize(rows));
  if (rows.every(isBlankRow)) {
    throw new ImportFileError('empty_file', 'This file is empty.');
  }
  const inventoryHeaderIndex = rows.slice(0, MAX_HEADER_ROW).findIndex(isInventoryHeader);
  return inventoryHeaderIndex === -1
    ? createTableLayout(rows, region)
    : createInventoryLayout(rows, inventoryHeaderIndex);
}

/** Returns a message for users when no row can be read with `layout.columns`. */
export function findLayoutProblem({ format, samples, columns }: TableLayout): string | null {
  if (format === 'nbi') {
    return null;
  }
  if (columns.length !== samples.length) {
    return `The file has ${samples.length} columns, but ${columns.length} were described.`;
  }
  const roles = columns.map(column => column.role);
  const repeatedIndex = roles.findIndex(
    (role, index) => !REPEATABLE_ROLES.includes(role) && roles.indexOf(role) < index,
  );
  if (repeatedIndex !== -1) {
    const firstName = quoteText(samples[roles.indexOf(roles[repeatedIndex])].name);
    return `${firstName} and ${quoteText(samples[repeatedIndex].name)} are set to the same thing. Leave one of them out.`;
  }
  const hasRoles = (...required: ColumnRole[]) => required.every(role => roles.includes(role));
  return hasRoles('lat', 'lon') || hasRoles('easting', 'northing') || hasRoles('coordinates')
    ? null
    : 'The file needs a latitude and a longitude column, or an NZTM easting and northing.';
}

export function listColumnNames({ samples, columns }: TableLayout, role: ColumnRole): string[] {
  return samples.filter((_, index) => columns[index].role === role).map(sample => sample.name);
}
