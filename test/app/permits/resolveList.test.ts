import { describe, expect, test, vi } from 'vitest';
import { resolveList } from '../../../src/features/permits/utils/resolveList';
import { createRandom } from '../../standIns/random';

const createStructure = (id, name, externalId = null) => ({ id, name, externalId });

const FLEET = [
  createStructure('otaki', 'Ōtaki River Bridge', 'SH1-9950'),
  createStructure('stream-north', 'Stream Bridge', '10'),
  createStructure('stream-south', 'Stream Bridge', '2511'),
  createStructure('oconnor', 'O’Connor Culvert'),
  createStructure('wharf', 'Wharf Overpass, Eastbound'),
];

async function resolveText(text, mapStructures = []) {
  const { entries } = await resolveList(text, FLEET, async () => mapStructures);
  return entries.map(({ candidates, isCertain }) => ({
    ids: candidates.map(({ id }) => id),
    isCertain,
  }));
}

describe('certain matches', () => {
  test.each([
    ['otaki river bridge', 'otaki'],
    ['  3. Otaki River Bridge ', 'otaki'],
    ['• Otaki River Bridge', 'otaki'],
    ['sh1 9950', 'otaki'],
    ['2511', 'stream-south'],
    ["O'Connor Culvert", 'oconnor'],
    ['Wharf Overpass, Eastbound', 'wharf'],
    ['SH1\tOtaki River Bridge\tCentral\t10', 'otaki'],
    ['BSN 2511 Stream Bridge do not cross', 'stream-south'],
  ])('%j is %s', async (text, expectedId) => {
    expect(await resolveText(text)).toEqual([{ ids: [expectedId], isCertain: true }]);
  });
});

describe('matches that need confirmation', () => {
  test.each([
    ['a name that two structures have', 'Stream Bridge', ['stream-north', 'stream-south']],
    ['part of a name', 'Otaki', ['otaki']],
    ['a longer name', 'Upper Otaki River Bridge', ['otaki']],
    ['a speed that equals an ID', 'Lost Creek\t10', ['stream-north']],
    [
      'a shared name and a speed that equals an ID',
      'Stream Bridge 10 km/h',
      ['stream-north', 'stream-south'],
    ],
    ['an unknown name', 'Lost Creek', []],
  ])('%s', async (_, text, expectedIds) => {
    expect(await resolveText(text)).toEqual([{ ids: expectedIds, isCertain: false }]);
  });
});

test('an unknown name in a comma-separated line is its own entry', async () => {
  expect(await resolveText('Otaki River Bridge, Lost Creek')).toEqual([
    { ids: ['otaki'], isCertain: true },
    { ids: [], isCertain: false },
  ]);
});

test('ignores blank, repeated and punctuation-only lines', async () => {
  expect(await resolveText('2511\r\n\r\n-----\r\n2511\r\n')).toHaveLength(1);
});

test('matches a structure that only the map has', async () => {
  const mapStructures = [
    createStructure('map-1', 'Gorge Bridge'),
    createStructure('map-2', 'Old Gorge Bridge'),
  ];

  expect(await resolveText('Gorge Bridge', mapStructures)).toEqual([
    { ids: ['map-1'], isCertain: true },
  ]);
});

test('stops searching the map after a failure', async () => {
  const searchMap = vi.fn(() => new Promise((_, reject) => setTimeout(reject)));
  const text = Array.from({ length: 100 }, (_, index) => `Creek ${index}`).join('\n');

  const { isComplete } = await resolveList(text, FLEET, searchMap);
  await new Promise(resolve => setTimeout(resolve, 50));

  expect(isComplete).toBe(false);
  expect(searchMap.mock.calls.length).toBeLessThan(10);
});

test('a certain entry of random text has exactly one candidate', async () => {
  const getRandom = createRandom(1);
  const tokens = [
    ...'\t|,;. -•\n\n’',
    '1.',
    '10',
    '2511',
    'Stream',
    ' Bridge',
    'Otaki',
    '__proto__',
  ];
  const text = Array.from(
    { length: 20_000 },
    () => tokens[Math.floor(getRandom() * tokens.length)],
  ).join('');

  const certainEntries = (await resolveText(text)).filter(entry => entry.isCertain);

  expect(new Set(certainEntries.map(entry => entry.ids.length))).toEqual(new Set([1]));
});
