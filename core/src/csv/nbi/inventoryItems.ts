// The columns of the US National Bridge Inventory's delimited files. The order varies by year.
import { cleanCell, removeZeroFraction, type Cells } from '../cells.ts';
import { RowError } from '../errors.ts';

const ITEM_HEADERS = {
  stateCode: 'STATE_CODE_001',
  structureNumber: 'STRUCTURE_NUMBER_008',
  recordType: 'RECORD_TYPE_005A',
  featureCrossed: 'FEATURES_DESC_006A',
  facilityCarried: 'FACILITY_CARRIED_007',
  routeClearance: 'MIN_VERT_CLR_010',
  latitude: 'LAT_016',
  longitude: 'LONG_017',
  status: 'OPEN_CLOSED_POSTED_041',
  deckClearance: 'VERT_CLR_OVER_MT_053',
  featureBeneath: 'VERT_CLR_UND_REF_054A',
  underclearance: 'VERT_CLR_UND_054B',
  operatingRating: 'OPERATING_RATING_064',
} as const;

export type InventoryItem = keyof typeof ITEM_HEADERS;

/** Returns an item's text without its quotes and padding. Empty when the file lacks the column. */
export type ItemGetter = (item: InventoryItem) => string;

function normalizeHeaders(cells: Cells): string[] {
  return cells.map(cell => cell.trim().toUpperCase().replaceAll(' ', '_'));
}

export function isInventoryHeader(cells: Cells): boolean {
  const headers = normalizeHeaders(cells);
  return headers.includes(ITEM_HEADERS.latitude) && headers.includes(ITEM_HEADERS.longitude);
}

function isUnclosedText(cell: string): boolean {
  return cell.startsWith("'") && (cell.length === 1 || !cell.endsWith("'"));
}

/** Text is wrapped in single quotes, so a CSV parser splits it at each comma. */
function joinSplitText(cells: Cells): Cells {
  const groups: string[][] = [];
  let isInsideText = false;
  for (const cell of cells) {
    if (isInsideText) {
      groups[groups.length - 1].push(cell);
      isInsideText = !cell.endsWith("'");
    } else {
      groups.push([cell]);
      isInsideText = isUnclosedText(cell);
    }
  }
  return groups.map(group => group.join(','));
}

export function createItemReader(header: Cells): (cells: Cells) => ItemGetter {
  const indexByHeader = new Map(normalizeHeaders(header).map((name, index) => [name, index]));
  const getIndex = (name: string) => indexByHeader.get(name) ?? -1;
  const lastItemIndex = Math.max(...Object.values(ITEM_HEADERS).map(getIndex));

  return row => {
    const cells = row.length > header.length ? joinSplitText(row) : row;
    if (cells.length <= lastItemIndex || cells.slice(header.length).some(cleanCell)) {
      throw new RowError(
        `The header has ${header.length} cells, but this row has ${cells.length}.`,
      );
    }
    return item => {
      const text = cleanCell(cells[getIndex(ITEM_HEADERS[item])]);
      return removeZeroFraction(text.replace(/^'|'$/g, '').trim());
    };
  };
}
