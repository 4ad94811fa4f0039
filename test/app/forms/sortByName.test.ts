import { expect, test } from 'vitest';
import { sortByName } from '../../../src/shared/records/sortByName';

test('sorts numbers by value', () => {
  expect(sortByName(['Crane 10', 'Crane 2'], String)).toEqual(['Crane 2', 'Crane 10']);
});

test('ignores case and macrons', () => {
  expect(sortByName(['Tanker', 'Ōtaki', 'crane'], String)).toEqual(['crane', 'Ōtaki', 'Tanker']);
});
