import type { LatLon } from '../../schemas/primitives.ts';
import type { Region } from '../../schemas/region.ts';
import { getLowerLimit } from '../../structures/merge.ts';
import { quoteText, type Cells } from '../cells.ts';
import { RowError } from '../errors.ts';
import { readLimit } from '../readLimit.ts';
import { assertInRegion, roundPoint, toDecimalDegrees } from '../readPosition.ts';
import type { RowReader, RowValues } from '../rowValues.ts';
import { createItemReader, type InventoryItem, type ItemGetter } from './inventoryItems.ts';
import { formatCrossingName } from './inventoryNames.ts';
import { assertInState } from './stateBounds.ts';

/** The inventory codes every clearance of 30 m or more as 99.99. */
const UNLIMITED_CLEARANCE_M = 30;

/** Degrees, minutes and hundredths of a second. A spreadsheet drops the leading zero. */
const PACKED_ANGLE = /^(\d{2,3})(\d{2})(\d{4})$/;
/** A sign, a zero fraction and thousands separators, which a spreadsheet can add. */
const NUMBER_FORMATTING = /^-|[.,]0{1,2}$|[., ](?=\d{3}\b)/g;

/** Item 41. */
const STATUS_BY_CODE = new Map<string, 'open' | 'caution' | 'posted' | 'closed'>([
  ['', 'open'],
  ['A', 'open'],
  ['B', 'posted'], // Posting is recommended, but not yet signed.
  ['D', 'caution'], // Temporary shoring.
  ['E', 'caution'], // Temporary structure.
  ['G', 'closed'], // Not yet open.
  ['K', 'closed'],
  ['P', 'posted'],
  ['R', 'caution'], // Posted for speed or for the number of vehicles.
]);

/** The inventory writes zero for a value that it does not have. */
function isMissing(cell: string): boolean {
  return Number(cell) === 0;
}

function readPackedAngle(cell: string, name: string): number {
  if (isMissing(cell)) {
    throw new RowError(`The ${name} is missing.`);
  }
  const parts = PACKED_ANGLE.exec(cell.replace(NUMBER_FORMATTING, ''))?.slice(1).map(Number);
  const angle = parts ? toDecimalDegrees(parts[0], parts[1], parts[2] / 100) : null;
  if (angle === null) {
    throw new RowError(`The ${name} ${quoteText(cell)} is not degrees, minutes and seconds.`);
  }
  return angle;
}

function readPoint(getItem: ItemGetter, region: Region): LatLon {
  const point = roundPoint({
    lat: readPackedAngle(getItem('latitude'), 'latitude'),
    lon: -readPackedAngle(getItem('longitude'), 'longitude'),
  });
  assertInState(point, getItem('stateCode'));
  assertInRegion(point, region);
  return point;
}

function readLowestClearance(cells: string[]): RowValues['maxHeightM'] {
  const clearances = cells
    .filter(cell => !isMissing(cell))
    .map(cell => readLimit('maxHeightM', cell, ['m'], 'US'))
    .map(heightM => (heightM !== null && heightM < UNLIMITED_CLEARANCE_M ? heightM : null));
  return clearances.length > 0 ? clearances.reduce(getLowerLimit) : undefined;
}

/**
 * The operating rating is a capacity for a standard truck, and limits only a posted bridge. The sign
 * there can be lower still, so a posted bridge is also high risk.
 */
function readLoadStatus(getItem: ItemGetter): Partial<RowValues> {
  const status = STATUS_BY_CODE.get(getItem('status').toUpperCase());
  const rating = getItem('operatingRating');
  switch (status) {
    case 'open':
      return { restricted: false };
    case 'caution':
      return { restricted: false, riskLevel: 'high' };
    case 'posted':
      return isMissing(rating)
        ? { restricted: true, riskLevel: 'high' }
        : {
            restricted: false,
            riskLevel: 'high',
            maxMassT: readLimit('maxMassT', rating, ['t'], 'US'),
          };
    case 'closed':
      return { restricted: true };
    case undefined:
      throw new RowError(
        `The open, posted or closed code ${quoteText(getItem('status'))} is unknown.`,
      );
  }
}

function readBridge(getItem: ItemGetter): Partial<RowValues> {
  return {
    kind: 'bridge',
    appliesTo: 'on',
    name: formatCrossingName(getItem('facilityCarried'), 'over', getItem('featureCrossed')),
    maxHeightM: readLowestClearance([getItem('routeClearance'), getItem('deckClearance')]),
    ...readLoadStatus(getItem),
  };
}

function readOverpass(getItem: ItemGetter, clearanceItem: InventoryItem): Partial<RowValues> {
  return {
    kind: 'overpass',
    appliesTo: 'under',
    name: formatCrossingName(getItem('featureCrossed'), 'under', getItem('facilityCarried')),
    maxHeightM: readLowestClearance([getItem(clearanceItem)]),
  };
}

/** Record type 1 describes the road on the bridge. Types 2 and A to Z describe a road beneath it. */
function readLevels(getItem: ItemGetter): Partial<RowValues>[] {
  const recordType = getItem('recordType') || '1';
  if (/^[2A-Z]$/i.test(recordType)) {
    return [readOverpass(getItem, 'routeClearance')];
  }
  if (recordType !== '1') {
    throw new RowError(`The record type ${quoteText(recordType)} is unknown.`);
  }
  // Without the code for what is beneath, a stated underclearance is assumed to be a highway's.
  const featureBeneath = getItem('featureBeneath').toUpperCase();
  const isOverHighway =
    featureBeneath === 'H' || (featureBeneath === '' && !isMissing(getItem('underclearance')));
  return isOverHighway
    ? [readBridge(getItem), readOverpass(getItem, 'underclearance')]
    : [readBridge(getItem)];
}

export function createInventoryRowReader(header: Cells, region: Region): RowReader {
  const readItems = createItemReader(header);
  return cells => {
    const getItem = readItems(cells);
    const { lat, lon } = readPoint(getItem, region);
    const externalId = getItem('structureNumber') || undefined;
    return readLevels(getItem).map(level => ({ lat, lon, externalId, ...level }));
  };
}
