import { expect, test } from 'vitest';
import {
  hasNetworkLines,
  listSourceChoices,
} from '../../../src/features/permits/utils/networkLines';

const permit = { id: 'permit-1', region: 'AU', networks: ['NHVR_GAZETTED'], networkSources: [] };
const line = { region: 'AU', network: 'NHVR_GAZETTED' };
const craneSource = { ...line, name: 'Cranes 48 t' };
const doubleSource = { ...line, name: 'B-double' };

test('the only source of a network counts without being named', () => {
  expect(hasNetworkLines(permit, [craneSource], [])).toBe(true);
});

test.each([
  [[], false],
  [['Cranes 48 t'], true],
])('with two sources, naming %j gives %s', (networkSources, expected) => {
  expect(hasNetworkLines({ ...permit, networkSources }, [craneSource, doubleSource], [])).toBe(
    expected,
  );
});

test.each([
  [{ permitId: null }, true],
  [{ permitId: 'permit-1' }, true],
  [{ permitId: 'permit-2' }, false],
  [{ permitId: null, prohibited: true }, false],
  [{ permitId: null, unmatched: true }, false],
])('a segment with %j gives %s', (fields, expected) => {
  expect(hasNetworkLines(permit, [], [{ ...line, ...fields }])).toBe(expected);
});

test('offers every source of a network that has several', () => {
  expect(listSourceChoices(permit, [craneSource, doubleSource])).toEqual([
    'Cranes 48 t',
    'B-double',
  ]);
});

test('a named source that is no longer loaded is offered beside its replacement', () => {
  expect(listSourceChoices({ ...permit, networkSources: ['Old'] }, [craneSource])).toEqual([
    'Cranes 48 t',
    'Old',
  ]);
});

test('a named source that is no longer loaded is not replaced by the only other one', () => {
  expect(hasNetworkLines({ ...permit, networkSources: ['Old'] }, [craneSource], [])).toBe(false);
});
