import { describe, expect, it } from 'vitest';
import { offsetPoint } from '../../src/index.ts';
import { importCsv } from './support.ts';

const ORIGIN = { lat: -38, lon: 176 };

function formatRow({ id = '', name = 'Mill', kind = 'bridge', eastM = 0, height = '' }) {
  const { lat, lon } = offsetPoint(ORIGIN, eastM, 0);
  return [id, name, kind, lat, lon, height].join(',');
}

function importRows(rows, options = {}) {
  return importCsv(['id,name,kind,lat,lon,height', ...rows.map(formatRow)].join('\n'), options);
}

/** Imports `rows` into a fleet that has `storedRows`. */
function importAfter(storedRows, rows, options = {}) {
  return importRows(rows, { stored: importRows(storedRows).structures, ...options });
}

describe('a row with a known agency id', () => {
  const stored = { id: 'B1', height: '4.5' };

  it('updates that structure', () => {
    const result = importAfter([stored], [{ id: 'b1', name: 'New Mill', height: '4.8' }]);
    expect(result).toMatchObject({
      imported: 0,
      updated: 1,
      structures: [{ name: 'New Mill', maxHeightM: 4.8 }],
    });
  });

  it('counts as unchanged when it is equal', () => {
    expect(importAfter([stored], [stored])).toMatchObject({ updated: 0, unchanged: 1 });
  });

  it('moves that structure', () => {
    const { structures } = importAfter([stored], [{ id: 'B1', eastM: 300 }]);
    expect(structures).toMatchObject([offsetPoint(ORIGIN, 300, 0)]);
  });

  it('changes its kind', () => {
    const { structures } = importAfter([stored], [{ id: 'B1', kind: 'culvert' }]);
    expect(structures).toMatchObject([{ kind: 'culvert' }]);
  });

  it('keeps a limit whose cell is blank', () => {
    expect(importAfter([stored], [{ id: 'B1' }]).structures[0].maxHeightM).toBe(4.5);
  });

  it('removes a limit whose cell is "none"', () => {
    const { structures } = importAfter([stored], [{ id: 'B1', height: 'none' }]);
    expect(structures[0].maxHeightM).toBeNull();
  });

  it('keeps the position on a road that a manager selected', () => {
    const [imported] = importRows([stored]).structures;
    const selected = { ...imported, ...offsetPoint(ORIGIN, 30, 0), appliesTo: 'under' };
    expect(importRows([stored], { stored: [selected] }).structures).toEqual([selected]);
  });

  it('is another structure when it is far away and has another name', () => {
    const result = importAfter([stored], [{ id: 'B1', name: 'Weir', eastM: 20_000 }]);
    expect(result).toMatchObject({ imported: 1, updated: 0 });
  });

  it('is another structure nearer by when the id is only a serial number', () => {
    const result = importAfter([{ id: '1' }], [{ id: '1', name: 'Weir', eastM: 300 }]);
    expect(result).toMatchObject({ imported: 1, updated: 0 });
  });

  it('updates only the structure of its own kind when two share the id', () => {
    const overpass = { ...stored, kind: 'overpass' };
    const { structures } = importAfter([stored, overpass], [{ ...overpass, height: '4.1' }]);
    expect(structures.map(structure => structure.maxHeightM)).toEqual([4.5, 4.1]);
  });
});

describe('a row within 15 m of a structure of its kind', () => {
  const stored = { height: '4.5' };
  const stricter = { name: 'Mill Br', eastM: 14, height: '4.2' };

  it('is reported, and changes nothing', () => {
    expect(importAfter([stored], [stricter])).toMatchObject({
      duplicates: [{ row: 2, duplicateOf: 'structure-1', isStricter: true, isMerged: false }],
      structures: [{ maxHeightM: 4.5 }],
    });
  });

  it('is not stricter when its limit is higher', () => {
    expect(importAfter([stored], [{ height: '5' }]).duplicates[0].isStricter).toBe(false);
  });

  it('is merged when its row is in mergeRows', () => {
    const { structures } = importAfter([stored], [stricter], { mergeRows: [2] });
    expect(structures).toMatchObject([{ name: 'Mill', maxHeightM: 4.2 }]);
  });

  it('can duplicate an earlier row of the same file', () => {
    expect(importRows([stored, stricter], { mergeRows: [3] })).toMatchObject({
      duplicates: [{ row: 3, duplicateOf: 'structure-1', isMerged: true }],
      structures: [{ maxHeightM: 4.2 }],
    });
  });

  it('is merged unasked when both rows have one agency id', () => {
    const { structures } = importRows([
      { ...stored, id: 'B1' },
      { ...stricter, id: 'B1' },
    ]);
    expect(structures).toMatchObject([{ maxHeightM: 4.2 }]);
  });

  it('stays merged when the file is imported again', () => {
    const rows = [
      { ...stored, id: 'B1' },
      { ...stricter, id: 'B2' },
    ];
    const { structures } = importRows(rows, { mergeRows: [3] });
    expect(importRows(rows, { stored: structures }).structures).toEqual(structures);
  });
});

it.each([
  ['16 m away', { eastM: 16 }],
  ['of another kind', { kind: 'overpass' }],
])('a row %s is added', (_, row) => {
  expect(importAfter([{}], [row]).imported).toBe(1);
});
