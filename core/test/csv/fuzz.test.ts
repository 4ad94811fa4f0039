import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { createRandom } from '../../../test/standIns/random.ts';
import {
  findDuplicateStructure,
  ImportFileError,
  offsetPoint,
  structureInputSchema,
} from '../../src/index.ts';
import { importCsv } from './support.ts';

const SEEDS = Array.from({ length: 25 }, (_, index) => index + 1);
const ROW_COUNT = 60;
const MUTATED_FILE_COUNT = 8;
const ALL_ROWS = Array.from({ length: ROW_COUNT }, (_, index) => index + 2);
const UNREADABLE_HEIGHTS = ['tbc', '0', '-4', '4..2', '4 t', '∞', '4\0x', '=1+1', '4.2.1'];

/** The rows lie in an 80 m square, so many are duplicates. */
function generateFile(seed) {
  const random = createRandom(seed);
  const pickItem = items => items[Math.floor(random() * items.length)];
  const records = ALL_ROWS.map(row => ({
    id: pickItem(['', `B${row}`, `B${row % 7}`]),
    name: pickItem(['Mill', 'Ōtāne, "north"', 'a;b\tc', 'two\nlines', '', '🌉'.repeat(150)]),
    kind: pickItem(['bridge', 'overpass']),
    ...offsetPoint({ lat: -38, lon: 176 }, random() * 80 - 40, random() * 80 - 40),
    height: random() < 0.2 ? pickItem(UNREADABLE_HEIGHTS) : (3 + random() * 3).toFixed(2),
  }));
  const text = Papa.unparse(records, {
    delimiter: pickItem([',', ';', '\t', '|']),
    newline: pickItem(['\n', '\r\n']),
    quotes: random() < 0.5,
  });
  return { records, text };
}

function hasUnreadableHeight(record) {
  return UNREADABLE_HEIGHTS.includes(record.height);
}

function importOrRefuse(bytes) {
  try {
    return importCsv(bytes).structures;
  } catch (error) {
    expect(error).toBeInstanceOf(ImportFileError);
    return [];
  }
}

describe.each(SEEDS)('seed %i', seed => {
  const { records, text } = generateFile(seed);

  it('rejects exactly the rows with an unreadable limit', () => {
    const expectedRows = ALL_ROWS.filter((_, index) => hasUnreadableHeight(records[index]));
    expect(importCsv(text).rejected.map(({ row }) => row)).toEqual(expectedRows);
  });

  it('keeps every limit when all duplicates are merged', () => {
    const { structures } = importCsv(text, { mergeRows: ALL_ROWS });
    for (const record of records.filter(candidate => !hasUnreadableHeight(candidate))) {
      const asStrict = structures.filter(
        structure => structure.maxHeightM <= Number(record.height),
      );
      expect(findDuplicateStructure(record, asStrict)).toBeDefined();
    }
  });

  it('adds no two structures that duplicate each other', () => {
    const { structures } = importCsv(text);
    structures.forEach((structure, index) => {
      expect(findDuplicateStructure(structure, structures.slice(index + 1))).toBeUndefined();
    });
  });

  it('changes nothing when the file is imported again', () => {
    const { structures } = importCsv(text);
    expect(importCsv(text, { stored: structures }).structures).toEqual(structures);
  });

  it('gives valid structures or a refusal for corrupted bytes', () => {
    const random = createRandom(seed);
    const bytes = Buffer.from(text);
    for (let fileIndex = 0; fileIndex < MUTATED_FILE_COUNT; fileIndex++) {
      const corrupted = bytes.map(byte => (random() < 0.001 ? random() * 256 : byte));
      const invalid = importOrRefuse(corrupted).filter(
        structure => !structureInputSchema.safeParse(structure).success,
      );
      expect(invalid).toEqual([]);
    }
  });
});
