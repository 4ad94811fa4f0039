import { describe, expect, it } from 'vitest';
import { readNetworkFiles } from '../../../src/restrictions/files/index.ts';
import { encodeGeoJson, writeTestFiles } from './networkFiles.ts';

function readFeatures(features, options, region = 'NZ') {
  const path = writeTestFiles({ 'roads.geojson': encodeGeoJson(features) });
  return readNetworkFiles([path], region, options);
}

async function readField(field, features, options) {
  return (await readFeatures(features, options)).features.map(feature => feature[field]);
}

describe('a filter', () => {
  const roads = [
    { name: 'One', Class: 1, sealed: 'yes' },
    { name: 'Two', Class: 2, sealed: 'no' },
    { name: 'Three', Class: 3, sealed: 'YES ' },
  ];

  it.each([
    [['class=2'], ['Two']],
    [
      ['class=1', 'class=2'],
      ['One', 'Two'],
    ],
    [['sealed=yes', 'class!=1'], ['Three']],
  ])('%j keeps %j', async (where, expected) => {
    expect(await readField('name', roads, { where })).toEqual(expected);
  });

  it.each([
    ['grade=1', 'Its fields are: "name", "Class", "sealed"'],
    ['class=9', 'No line or ban matches --where'],
    ['class', 'must be FIELD=VALUE'],
  ])('%s is refused', async (clause, message) => {
    await expect(readFeatures(roads, { where: [clause] })).rejects.toThrow(message);
  });
});

describe('access', () => {
  const roads = ['Open', 'Conditional', 'Closed'].map(code => ({ ACCESS_CODE: code }));

  it('refuses a file with access_code and no mapping', async () => {
    await expect(readFeatures(roads)).rejects.toThrow('"Open", "Conditional", "Closed"');
  });

  it('recognizes access_code after a shapefile has cut its name', async () => {
    await expect(readFeatures([{ access_cod: 'Closed' }])).rejects.toThrow('"Closed"');
  });

  it('keeps a prohibited flag on a road that the mapping approves', async () => {
    const road = { access_code: 'Open', prohibited: true };
    expect(await readField('access', [road], { approve: ['Open'] })).toEqual(['prohibited']);
  });

  it('refuses a mapping that omits a value', async () => {
    const options = { approve: ['Open'], ban: ['Closed'] };
    await expect(readFeatures(roads, options)).rejects.toThrow(/: "Conditional"\.$/);
  });

  it('follows a complete mapping', async () => {
    const options = { approve: ['open'], ignore: ['conditional'], ban: ['closed'] };
    expect(await readField('access', roads, options)).toEqual(['approved', 'prohibited']);
  });

  it('refuses ban values with no field to read them from', async () => {
    await expect(readFeatures([{ status: 'No' }], { ban: ['No'] })).rejects.toThrow(
      '--access-field',
    );
  });

  it('reads banned roads and bridge points as every road except these', async () => {
    const bridge = { geometry: { type: 'Point', coordinates: [175, -38] } };
    expect(await readFeatures([{}, bridge], { 'all-roads-except': true })).toMatchObject({
      coversAllRoads: true,
      features: [{ access: 'prohibited' }, { access: 'prohibited' }],
    });
  });

  it('refuses a ban that is an area', async () => {
    const area = { geometry: { type: 'Polygon', coordinates: [] } };
    await expect(readFeatures([{}, area], { 'ban-all': true })).rejects.toThrow('no line or point');
  });
});

describe('heights', () => {
  const options = { 'height-field': 'clearance' };

  it.each([
    [4.25, {}, 4.25],
    ['4,25 m', {}, 4.25],
    [425, { 'height-unit': 'cm' }, 4.25],
    [`14'-0"`, {}, 4.2672],
    [null, {}, null],
    [0, {}, null],
    [-9999, {}, null],
    [99.99, {}, null],
    ['n/a', { 'height-blank': ['N/A'] }, null],
  ])('reads %j with %j as %s', async (clearance, moreOptions, expected) => {
    const heights = await readField('maxHeightM', [{ clearance }], { ...options, ...moreOptions });
    expect(heights).toEqual([expected]);
  });

  it.each(['low', 425])('refuses %j', async clearance => {
    await expect(readFeatures([{ clearance }], options)).rejects.toThrow('is not a clearance in m');
  });

  it('needs a unit in the US', async () => {
    await expect(readFeatures([{ clearance: 13.5 }], options, 'US')).rejects.toThrow(
      '--height-unit',
    );
  });

  it('approves nothing in a file of limits only', async () => {
    const limitsOnly = { ...options, 'limits-only': true };
    expect(await readField('access', [{ clearance: 4 }], limitsOnly)).toEqual(['none']);
  });
});

describe('dangerous goods', () => {
  const roads = [{ dg: 'banned' }, { dg: 'allowed' }];

  it('are banned where the field has a listed value', async () => {
    const options = { 'dg-field': 'dg', 'dg-ban': ['banned'] };
    expect(await readField('dgProhibited', roads, options)).toEqual([true, false]);
  });

  it('refuses a listed value that no feature has', async () => {
    const options = { 'dg-field': 'dg', 'dg-ban': ['baned'] };
    await expect(readFeatures(roads, options)).rejects.toThrow('"banned", "allowed"');
  });
});

it('reads the API’s own field names with no option', async () => {
  const roads = [
    { maxHeightM: 4.1, dgProhibited: true, prohibited: true },
    { prohibited: false },
    {},
  ];
  expect((await readFeatures(roads)).features).toMatchObject([
    { access: 'prohibited', maxHeightM: 4.1, dgProhibited: true },
    { access: 'approved', maxHeightM: null, dgProhibited: false },
    { access: 'approved', maxHeightM: null, dgProhibited: false },
  ]);
});
