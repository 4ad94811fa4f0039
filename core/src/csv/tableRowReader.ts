import type { LatLon } from '../schemas/primitives.ts';
import type { Region } from '../schemas/region.ts';
import type { ColumnRole, ColumnUnit } from '../schemas/structureImport.ts';
import { getLowerLimit } from '../structures/merge.ts';
import { parseLengthUnit, parseMassUnit } from '../units/index.ts';
import { cleanCell, quoteText, removeZeroFraction, type Cells } from './cells.ts';
import { getTonUnit, toHeightUnit, toMassUnit } from './columnUnits.ts';
import { RowError } from './errors.ts';
import { readAppliesTo, readKind, readRestricted, readRiskLevel } from './keywords.ts';
import type { TableLayout } from './layout.ts';
import { createRowNormalizer, type CellsByRole } from './normalizeRow.ts';
import { isNoLimit, readLimit, type LimitField } from './readLimit.ts';
import { assertInRegion, readDegreePair, readDegrees, readNztm } from './readPosition.ts';
import type { RowReader, RowValues } from './rowValues.ts';

function groupCells(cells: Cells, { columns, samples }: TableLayout): CellsByRole {
  const row: CellsByRole = {};
  cells.forEach((cell, index) => {
    const column = columns.at(index);
    const text = column?.role === 'ignored' ? '' : cleanCell(cell);
    if (text === '') {
      return;
    }
    if (!column) {
      throw new RowError(
        'The row has more cells than the header. Put quotation marks around any value that contains the separator.',
      );
    }
    const filledCell = { text, columnName: samples[index].name, unit: column.unit };
    row[column.role] = [...(row[column.role] ?? []), filledCell];
  });
  return row;
}

function assertNoUnclearLimit(row: CellsByRole): void {
  const cell = row.unclear?.find(({ text }) => !isNoLimit(text));
  if (cell) {
    throw new RowError(
      `${quoteText(cell.text)} in column ${quoteText(cell.columnName)} may be a limit. Say what that column holds, or leave it out.`,
    );
  }
}

function readPoint(row: CellsByRole): LatLon {
  const getText = (role: ColumnRole) => row[role]?.[0].text ?? '';
  if (row.lat || row.lon) {
    return readDegrees(getText('lat'), getText('lon'));
  }
  if (row.coordinates) {
    return readDegreePair(getText('coordinates'));
  }
  if (row.easting || row.northing) {
    return readNztm(getText('easting'), getText('northing'));
  }
  throw new RowError('The row has no position. Give its latitude and longitude.');
}

function readUnit(text: string, region: Region): ColumnUnit {
  const unit =
    toHeightUnit(parseLengthUnit(text)) ?? toMassUnit(parseMassUnit(text, getTonUnit(region)));
  if (!unit) {
    throw new RowError(`${quoteText(text)} is not a unit of height or mass.`);
  }
  return unit;
}

function readLowestLimit(row: CellsByRole, field: LimitField, region: Region) {
  const rowUnits = row.unit?.map(({ text }) => readUnit(text, region)) ?? [];
  return row[field]
    ?.map(({ text, unit }) => readLimit(field, text, [...rowUnits, unit], region))
    .reduce(getLowerLimit);
}

function readHighestRisk(row: CellsByRole): RowValues['riskLevel'] {
  const levels = row.riskLevel?.map(({ text }) => readRiskLevel(text));
  const hasOtherLimit = row.otherLimit?.some(({ text }) => !isNoLimit(text));
  return hasOtherLimit || levels?.includes('high') ? 'high' : levels?.[0];
}

function readValues(row: CellsByRole, region: Region): RowValues {
  const point = readPoint(row);
  assertInRegion(point, region);
  assertNoUnclearLimit(row);
  return {
    lat: point.lat,
    lon: point.lon,
    name: row.name?.[0].text,
    externalId: row.externalId && removeZeroFraction(row.externalId[0].text),
    kind: row.kind && readKind(row.kind[0].text),
    maxHeightM: readLowestLimit(row, 'maxHeightM', region),
    maxMassT: readLowestLimit(row, 'maxMassT', region),
    riskLevel: readHighestRisk(row),
    restricted: row.restricted?.map(({ text }) => readRestricted(text)).includes(true),
    appliesTo: row.appliesTo && readAppliesTo(row.appliesTo[0].text),
  };
}

export function createTableRowReader(layout: TableLayout, region: Region): RowReader {
  const normalizeRow = createRowNormalizer(layout, region);
  return cells => {
    const row = groupCells(cells, layout);
    normalizeRow(row);
    return [readValues(row, region)];
  };
}
