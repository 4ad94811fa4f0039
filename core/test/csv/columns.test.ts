import { describe, expect, it } from 'vitest';
import { importCsv, importRow, POINT } from './support.ts';

describe('a height column', () => {
  it.each([
    ['maxHeightM', '4.3', 4.3],
    ['MAXHEIGHTM', '4.3', 4.3],
    ['vertical_clearance_m', '4.3', 4.3],
    ['Signed_Clearance', '4.3m', 4.3],
    ['Headroom', '4.3', 4.3],
    ['Height limit in metres', '12', 12],
    ['Clearance (cm)', '430', 4.3],
    ['Clearance', '4300', 4.3],
    ['Height (ft)', '14', 4.2672],
    ['Height (ft-in)', '13′6″', 4.1148],
    ['Height (in)', '162', 4.1148],
    ['Height (ft)', '4.3 m', 4.3],
    ['Height', 'none', null],
    ['Height', '-', null],
  ])('"%s" reads "%s" as %s m', (header, cell, expected) => {
    expect(importRow(header, cell).maxHeightM).toBe(expected);
  });

  it('without a unit is in feet in the US', () => {
    expect(importRow('Clearance', '13.5', 'US').maxHeightM).toBe(4.1148);
  });

  it('without a unit rejects figures that may be feet outside the US', () => {
    expect(importRow('Clearance', '13.5').message).toMatch('has no unit');
  });

  it.each([
    ['NZ', POINT],
    ['US', '39.28,-76.73'],
  ])('without a unit rejects a figure unlike the others in %s', (region, point) => {
    const text = `lat,lon,height\n${point},4.27\n${point},4.5\n${point},14`;
    expect(importCsv(text, { region }).rejected).toMatchObject([{ row: 4 }]);
  });

  it.each([
    ['13,6', 4.1148],
    ['14,0', 4.2672],
  ])('in feet is joined with its column of inches: %s', (cells, expected) => {
    expect(importRow('Height ft,Height in', cells, 'US').maxHeightM).toBe(expected);
  });

  it('takes the unit of a unit column', () => {
    expect(importRow('Height,Height unit', '7,ft').maxHeightM).toBe(2.1336);
  });

  it('for each direction gives the lowest', () => {
    expect(importRow('Clearance NB,Clearance SB', '4.6,4.2').maxHeightM).toBe(4.2);
  });

  it('takes the unit that the request states', () => {
    const columns = [{ role: 'lat' }, { role: 'lon' }, { role: 'maxHeightM', unit: 'ft' }];
    const { structures } = importCsv(`lat,lon,height\n${POINT},7`, { columns });
    expect(structures[0].maxHeightM).toBe(2.1336);
  });
});

describe('a mass column', () => {
  it.each([
    ['maxMassT', '44', 'NZ', 44],
    ['Gross weight (kg)', '44000', 'NZ', 44],
    ['Weight limit', '44000', 'NZ', 44],
    ['Load limit in tons', '20', 'NZ', 20],
    ['Load limit in tons', '20', 'US', 18.143695],
    ['Load limit (metric tons)', '20', 'US', 20],
    ['Weight limit (T)', '20', 'US', 18.143695],
    ['MASS LIMIT (T)', '20', 'US', 20],
    ['GVW', '80000', 'US', 36.28739],
    ['Weight limit', '20 T', 'US', 18.143695],
    ['Capacity (t)', '20', 'NZ', 20],
  ])('"%s" reads "%s" in %s as %s t', (header, cell, region, expected) => {
    expect(importRow(header, cell, region).maxMassT).toBe(expected);
  });

  it('rejects a comma that can mark thousands or decimals', () => {
    expect(importRow('Weight (tons)', '"80,000"', 'US').message).toMatch('thousands or decimals');
  });
});

it.each([
  'low',
  'n/a',
  'unknown',
  '0',
  '-9999',
  '4.2-4.5',
  '<4',
  '#REF!',
  '50%',
  '4 parsecs',
  '1e9',
])('the limit "%s" rejects its row', cell => {
  expect(importRow('Height (m)', cell).message).toMatch(`The height limit “${cell}”`);
  expect(importRow('Mass (t)', cell).message).toMatch(`The mass limit “${cell}”`);
});

describe('a column that may hold a limit', () => {
  it.each([
    ['Limit', '20'],
    ['Posted % Class 1', '50'],
    ['Soffit height', '4.2'],
    ['Durchfahrt (m)', '4.2'],
    ['Clearance under main span', '4.2'],
    ['GROSSWEIGHT', '20'],
    ['Sign', '20 t'],
    ['Hieght', '4.2'],
  ])('rejects a row with "%s" of "%s"', (header, cell) => {
    expect(importRow(header, cell).message).toMatch(`column “${header}” may be a limit`);
  });

  it('is recognized by the group header above it', () => {
    const { rejected } = importCsv(`,,Clearance\nlat,lon,Inbound\n${POINT},4.2`);
    expect(rejected[0].message).toMatch('may be a limit');
  });

  it('accepts a row that has no value in it', () => {
    expect(importRow('Limit', '').message).toBeUndefined();
  });
});

describe('a limit that a structure has no field for', () => {
  it.each(['Max axle load (t)', 'Speed limit', 'Width limit'])('"%s" sets high risk', header => {
    expect(importRow(header, '3')).toMatchObject({ riskLevel: 'high', maxMassT: null });
  });

  it('is reported', () => {
    expect(importCsv(`lat,lon,Axle\n${POINT},3`).otherLimitColumns).toEqual(['Axle']);
  });
});

it.each(['Owner', 'Year built', 'Deck width (m)', 'Max span', 'Date posted', 'Notes'])(
  'the column "%s" is ignored',
  header => {
    expect(importRow(header, '12')).toMatchObject({ riskLevel: 'none', message: undefined });
  },
);

describe('keywords', () => {
  it.each([
    ['Type', 'Rail overbridge', { kind: 'overpass' }],
    ['Structure type', 'LEVEL-CROSSING', { kind: 'crossing' }],
    ['Restricted (Y/N)', 'Y', { restricted: true }],
    ['Status', 'Closed', { restricted: true }],
    ['High risk?', 'TRUE', { riskLevel: 'high' }],
    ['Applies to', 'Beneath', { appliesTo: 'under' }],
  ])('"%s" reads "%s"', (header, cell, expected) => {
    expect(importRow(header, cell)).toMatchObject(expected);
  });

  it.each(['Kind', 'Restricted', 'Risk', 'Applies to'])(
    'an unknown "%s" rejects its row',
    header => {
      expect(importRow(header, 'maybe').message).toMatch('not “maybe”');
    },
  );
});

it('an agency id loses the zero fraction that an export added', () => {
  expect(importRow('BSN', '2511.0').externalId).toBe('2511');
});

describe('the name', () => {
  it('comes from "Name" rather than "Road"', () => {
    expect(importRow('Road,Name', 'Mill Road,Mill Bridge').name).toBe('Mill Bridge');
  });

  it('is made from the agency id when it is missing', () => {
    expect(importRow('BSN,Kind', '2511,culvert').name).toBe('Culvert 2511');
  });

  it('is truncated to 200 characters', () => {
    expect(importRow('Name', 'a'.repeat(300)).name).toHaveLength(200);
  });
});
