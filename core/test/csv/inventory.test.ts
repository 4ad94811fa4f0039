import { expect, it } from 'vitest';
import { importCsv } from './support.ts';

const RIVER_BRIDGE = {
  STATE_CODE_001: '41',
  STRUCTURE_NUMBER_008: '        00123A',
  RECORD_TYPE_005A: '1',
  FEATURES_DESC_006A: "'MILLER'S CREEK   '",
  FACILITY_CARRIED_007: "'IS 5 NB   '",
  MIN_VERT_CLR_010: '99.99',
  LAT_016: '45303600',
  LONG_017: '122450900',
  OPEN_CLOSED_POSTED_041: 'A',
  VERT_CLR_OVER_MT_053: '99.99',
  VERT_CLR_UND_REF_054A: 'N',
  VERT_CLR_UND_054B: '0',
  OPERATING_RATING_064: '30.5',
};

function importRecord(items = {}) {
  const record = { ...RIVER_BRIDGE, ...items };
  return importCsv(`${Object.keys(record)}\r\n${Object.values(record)}\r\n`, { region: 'US' });
}

it('reads an open river bridge as one structure without limits', () => {
  expect(importRecord().structures).toMatchObject([
    {
      name: "I-5 NB over Miller's Creek",
      externalId: '00123A',
      kind: 'bridge',
      appliesTo: 'on',
      lat: 45.51,
      lon: -122.7525,
      maxHeightM: null,
      maxMassT: null,
    },
  ]);
});

it('adds an overpass for the highway beneath a bridge', () => {
  const { structures } = importRecord({ VERT_CLR_UND_REF_054A: 'H', VERT_CLR_UND_054B: '4.42' });
  expect(structures).toMatchObject([
    { kind: 'bridge', appliesTo: 'on', maxHeightM: null },
    { kind: 'overpass', appliesTo: 'under', maxHeightM: 4.42, maxMassT: null },
  ]);
});

it('does not use the clearance of a railway beneath', () => {
  const { structures } = importRecord({ VERT_CLR_UND_REF_054A: 'R', VERT_CLR_UND_054B: '6.9' });
  expect(structures).toMatchObject([{ kind: 'bridge', maxHeightM: null }]);
});

it('takes the lower of the two clearances over the deck', () => {
  const { structures } = importRecord({ MIN_VERT_CLR_010: '5.2', VERT_CLR_OVER_MT_053: '4.5' });
  expect(structures[0].maxHeightM).toBe(4.5);
});

it('reads an "under" record as an overpass only', () => {
  const { structures } = importRecord({ RECORD_TYPE_005A: '2', MIN_VERT_CLR_010: '4.6' });
  expect(structures).toMatchObject([{ kind: 'overpass', appliesTo: 'under', maxHeightM: 4.6 }]);
});

it.each([
  ['P', '30.5', { maxMassT: 30.5, riskLevel: 'high', restricted: false }],
  ['P', '0', { maxMassT: null, restricted: true }],
  ['R', '30.5', { maxMassT: null, riskLevel: 'high' }],
  ['K', '30.5', { restricted: true }],
])('reads status %s with rating %s', (status, rating, expected) => {
  const { structures } = importRecord({
    OPEN_CLOSED_POSTED_041: status,
    OPERATING_RATING_064: rating,
  });
  expect(structures).toMatchObject([expected]);
});

it('reads codes that were saved with a zero fraction', () => {
  expect(importRecord({ RECORD_TYPE_005A: '1.0' })).toEqual(importRecord());
});

it('keeps a comma inside single quotes', () => {
  const { structures } = importRecord({ FEATURES_DESC_006A: "'RR, CANAL  '" });
  expect(structures).toMatchObject([{ name: 'I-5 NB over RR, Canal', lat: 45.51 }]);
});

it.each(['45303600.0', '"45,303,600"'])('reads a latitude that a spreadsheet saved as %s', cell => {
  expect(importRecord({ LAT_016: cell }).structures[0].lat).toBe(45.51);
});

it.each([
  [{ LAT_016: '00000000' }, 'latitude is missing'],
  [{ LAT_016: '45753600' }, 'not degrees, minutes and seconds'],
  [{ LONG_017: '102450900' }, 'outside Oregon'],
  [{ MIN_VERT_CLR_010: 'low' }, 'cannot be read'],
  [{ RECORD_TYPE_005A: '7' }, 'is unknown'],
  [{ OPEN_CLOSED_POSTED_041: 'Z' }, 'is unknown'],
])('rejects %o', (items, expectedMessage) => {
  expect(importRecord(items).rejected[0].message).toMatch(expectedMessage);
});
