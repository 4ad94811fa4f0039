import { expect, test } from 'vitest';
import { sortByName } from '../../../src/shared/records/sortByName';

function sortNames(names) {
  const records = names.map(name => ({ name }));
  return sortByName(records, record => record.name).map(record => record.name);
}

test('sorts numbers by value', () => {
  expect(sortNames(['Crane 10', 'Crane 2'])).toEqual(['Crane 2', 'Crane 10']);
});

test('ignores case and macrons', () => {
  expect(sortNames(['Tanker', 'Ōtaki', 'crane'])).toEqual(['crane', 'Ōtaki', 'Tanker']);
});
