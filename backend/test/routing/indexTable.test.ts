import { expect, test } from 'vitest';
import { IndexTable, NO_INDEX } from '../../src/routing/search/IndexTable.ts';

function listIndexes(table) {
  return [0, 1, 2].map(key => table.getIndex(key));
}

test('returns the last index that was set for each key', () => {
  const table = new IndexTable(3);
  [2, 0, 0].forEach((key, index) => table.setIndex(key, index));
  expect(listIndexes(table)).toEqual([2, NO_INDEX, 0]);
});

test('has no index after it is cleared', () => {
  const table = new IndexTable(3);
  table.setIndex(1, 0);
  table.clear();
  expect(listIndexes(table)).toEqual([NO_INDEX, NO_INDEX, NO_INDEX]);
});

test('still works after more indexes than 32 bits can count', () => {
  const table = new IndexTable(3);
  for (let round = 0; round < 20; round++) {
    table.setIndex(round % 2, 2 ** 28);
    table.clear();
  }
  table.setIndex(2, 7);
  expect(listIndexes(table)).toEqual([NO_INDEX, NO_INDEX, 7]);
});
