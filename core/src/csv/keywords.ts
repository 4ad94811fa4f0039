import type { AppliesTo, StructureFields, StructureKind } from '../schemas/structure.ts';
import { normalizeSearchText } from '../searchText.ts';
import { normalizeSymbols, quoteText } from './cells.ts';
import { RowError } from './errors.ts';

/** Returns a function that reads a non-empty cell. `spellings` are separated by commas. */
function createKeywordReader<Value>(
  fieldName: string,
  expected: string,
  entries: [value: Value, spellings: string][],
): (cell: string) => Value {
  const valueBySpelling = new Map(
    entries.flatMap(([value, spellings]) =>
      spellings.split(/,\s+/).map((spelling): [string, Value] => [spelling, value]),
    ),
  );
  return cell => {
    const value =
      valueBySpelling.get(cell.toLowerCase()) ??
      valueBySpelling.get(normalizeSearchText(normalizeSymbols(cell)));
    if (value === undefined) {
      throw new RowError(`${fieldName} must be ${expected}, not ${quoteText(cell)}.`);
    }
    return value;
  };
}

const YES = 'yes, y, true, t, 1, x, ✓';
const NO = 'no, n, false, f, 0, none';

export const readKind = createKeywordReader<StructureKind>(
  'The kind',
  'bridge, overpass, tunnel, culvert or crossing',
  [
    ['bridge', 'bridge, road bridge, viaduct, causeway, bailey bridge'],
    [
      'overpass',
      `overpass, over pass, underpass, overbridge, over bridge, flyover, low bridge, gantry,
      rail overbridge, rail overpass, rail bridge, railway bridge, footbridge`,
    ],
    ['tunnel', 'tunnel, road tunnel'],
    ['culvert', 'culvert, box culvert, major culvert, stock underpass'],
    ['crossing', 'crossing, level crossing, rail crossing, railway crossing, grade crossing, ford'],
  ],
);

export const readRestricted = createKeywordReader('Restricted', 'yes or no', [
  [true, `${YES}, restricted, closed, prohibited, banned, do not cross`],
  [false, `${NO}, open, unrestricted, not restricted`],
]);

export const readRiskLevel = createKeywordReader<StructureFields['riskLevel']>(
  'The risk level',
  'high or none',
  [
    ['high', `${YES}, high, h, high risk, very high, severe, extreme, critical`],
    ['none', `${NO}, low, l, very low, normal, standard, medium, moderate`],
  ],
);

export const readAppliesTo = createKeywordReader<AppliesTo>('Applies to', 'on, under or both', [
  ['on', 'on, over, deck, above'],
  ['under', 'under, beneath, below'],
  ['both', 'both, on and under, over and under'],
]);
