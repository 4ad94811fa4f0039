import { describe, expect, test } from 'vitest';
import { parseLength, parseMass, parseSpeed } from '../../src/units/index.ts';

describe('parseLength', () => {
  test.each([
    ['4.3', 4.3],
    ['4,3', 4.3],
    ['4.', 4],
    ['.75', 0.75],
    [' 4.3  M ', 4.3],
    ['4.3\u00a0m', 4.3],
    ['4 m.', 4],
    ['5meters', 5],
    ['2,55 metres', 2.55],
    ['4,115 m', 4.115],
    ['430 cm', 4.3],
    ['4,300 mm', 4.3],
    ['4 300 mm', 4.3],
    [`14'1"`, 4.2926],
    [`14' 1`, 4.2926],
    [`14'1''`, 4.2926],
    [`14'-1"`, 4.2926],
    ['14’1”', 4.2926],
    ['14′1″', 4.2926],
    ['14 ft. 1 in.', 4.2926],
    ['14 feet 1 inch', 4.2926],
    [`14'`, 4.2672],
    ['12.5 ft', 3.81],
    ['102"', 2.5908],
  ])('parses %s as %d m', (text, expected) => {
    expect(parseLength(text, 'm')?.value).toBe(expected);
  });

  test.each([
    '',
    ' ',
    'tall',
    '-4.3',
    '4.3 kg',
    '4.3.1',
    '4 3',
    '4;3',
    '1e3',
    `14'12"`,
    '4 m 3',
    '13-6',
    '0x10',
    '9'.repeat(400),
  ])('rejects "%s"', text => {
    expect(parseLength(text, 'm')).toBeNull();
  });

  test('applies the default unit to a bare number', () => {
    expect(parseLength('10', 'ft')).toMatchObject({ value: 3.048, hasUnit: false });
  });

  test('prefers a written unit to the default unit', () => {
    expect(parseLength('4 m', 'ft')).toMatchObject({ value: 4, hasUnit: true });
  });
});

describe('parseMass', () => {
  test.each([
    ['46', 46],
    ['8,2', 8.2],
    ['36,287 t', 36.287],
    ['0,800', 0.8],
    ['12T', 12],
    ['50 tonnes', 50],
    ['18t mgw', 18],
    ['4,300 kg', 4.3],
    ['44 000 kg', 44],
    ['1.250,5 kg', 1.2505],
    ['34,000 lbs', 15.422141],
    ['1,000,000 lb', 453.59237],
    ['20 st', 18.143695],
    ['20 tons', 18.143695],
  ])('parses %s as %d t', (text, expected) => {
    expect(parseMass(text, 't')?.value).toBe(expected);
  });

  test.each(['heavy', '44 m', '44 t each', '1,00,000 lb', '50%'])('rejects "%s"', text => {
    expect(parseMass(text, 't')).toBeNull();
  });

  test('resolves "tons" to the unit that the caller passes', () => {
    expect(parseMass('50 tons', 't', 't')?.value).toBe(50);
  });

  test('groups thousands when the default unit is pounds', () => {
    expect(parseMass('80,000', 'lb')).toMatchObject({ value: 36.28739, isAmbiguous: false });
  });

  test('flags a unitless comma group that is read as a decimal', () => {
    expect(parseMass('80,000', 't')).toMatchObject({ value: 80, isAmbiguous: true });
  });
});

describe('parseSpeed', () => {
  test.each([
    ['30', 30],
    ['30 km/h', 30],
    ['30kph', 30],
    ['25 MPH', 40.2336],
    ['5 knots', 9.26],
  ])('parses %s as %d km/h', (text, expected) => {
    expect(parseSpeed(text, 'km/h')?.value).toBe(expected);
  });

  test('rejects a unit of another quantity', () => {
    expect(parseSpeed('30 t', 'km/h')).toBeNull();
  });
});
