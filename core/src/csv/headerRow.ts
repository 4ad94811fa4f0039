import { MAX_IMPORT_COLUMNS, type ColumnRole } from '../schemas/structureImport.ts';
import type { Cells } from './cells.ts';
import { classifyHeader } from './classifyHeader.ts';

export const MAX_HEADER_ROW = 50;

const POSITION_ROLES: readonly ColumnRole[] = ['lat', 'lon', 'coordinates', 'easting', 'northing'];

const DECIMAL_NUMBER = /\d[.,]\d{3}|\d{6}/;

/** A header holds no coordinate. This keeps "Bridge, closed, -37.787" from passing for one. */
export function isDataRow(cells: Cells): boolean {
  return cells.some(cell => DECIMAL_NUMBER.test(cell) && !/[a-z]{3}/i.test(cell));
}

/** Counts the distinct roles in `cells`. A position counts twice. */
function scoreHeader(cells: Cells): number {
  const roles = new Set(cells.map(cell => classifyHeader(cell).role));
  roles.delete('ignored');
  roles.delete('unclear');
  return roles.size + POSITION_ROLES.filter(role => roles.has(role)).length;
}

/** Returns the first of the rows with the most known headers. A `score` of 0 means none. */
export function findHeaderRow(rows: readonly Cells[]): { index: number; score: number } {
  let best = { index: -1, score: 0 };
  rows.slice(0, MAX_HEADER_ROW).forEach((row, index) => {
    const cells = row.slice(0, MAX_IMPORT_COLUMNS);
    const score = isDataRow(cells) ? 0 : scoreHeader(cells);
    if (score > best.score) {
      best = { index, score };
    }
  });
  return best;
}
