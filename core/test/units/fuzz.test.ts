import { expect, test } from 'vitest';
import { createRandom } from '../../../test/standIns/random.ts';
import {
  formatDimension,
  formatMass,
  parseLength,
  parseMass,
  parseSpeed,
  UNIT_SYSTEMS,
} from '../../src/units/index.ts';

const SAMPLE_COUNT = 20_000;
const TOKENS = [
  ...'0123456789.,.,  \'"-+e~;’″\u00a0\n',
  '000',
  'm',
  'ft',
  'in',
  't',
  'kg',
  'lbs',
  'mph',
  'constructor',
];
/** Half a millimeter or half a kilogram, plus the parser's own rounding. */
const TOLERANCE = 0.000501;

const QUANTITIES = [
  {
    name: 'dimension',
    max: 60,
    formatValue: formatDimension,
    parseText: text => parseLength(text, 'm'),
  },
  { name: 'mass', max: 1000, formatValue: formatMass, parseText: text => parseMass(text, 't') },
];
const CASES = QUANTITIES.flatMap(quantity => UNIT_SYSTEMS.map(units => ({ ...quantity, units })));

function createSamples(seed, createSample) {
  const getRandom = createRandom(seed);
  return Array.from({ length: SAMPLE_COUNT }, () => createSample(getRandom));
}

function createText(getRandom) {
  const length = 1 + Math.floor(getRandom() * 8);
  return Array.from({ length }, () => TOKENS[Math.floor(getRandom() * TOKENS.length)]).join('');
}

/** Each value's displayed amount minus the value itself. */
function getRoundingErrors({ max, units, formatValue, parseText }, role) {
  const values = createSamples(2, getRandom => getRandom() * max);
  return values.map(value => parseText(formatValue(value, units, role)).value - value);
}

test.each([
  ['parseLength', text => parseLength(text, 'm')],
  ['parseMass', text => parseMass(text, 'lb')],
  ['parseSpeed', text => parseSpeed(text, 'km/h')],
])('%s returns null or a finite, non-negative value for random text', (_, parseText) => {
  const results = createSamples(1, createText).map(parseText).filter(Boolean);

  expect(results.length).toBeGreaterThan(1000);
  expect(results.filter(({ value }) => !Number.isFinite(value) || value < 0)).toEqual([]);
});

test.each(CASES)('a $units $name limit never rounds up', testCase => {
  const errors = getRoundingErrors(testCase, 'limit');

  expect(Math.max(...errors)).toBeLessThan(TOLERANCE);
  expect(Math.min(...errors)).toBeGreaterThan(-0.0254);
});

test.each(CASES)('a $units vehicle $name never rounds down', testCase => {
  const errors = getRoundingErrors(testCase, 'vehicle');

  expect(Math.min(...errors)).toBeGreaterThan(-TOLERANCE);
  expect(Math.max(...errors)).toBeLessThan(0.0254);
});

test('a decimal comma parses like a decimal point in meters', () => {
  const texts = createSamples(3, getRandom =>
    (getRandom() * 100).toFixed(1 + Math.floor(getRandom() * 4)),
  );

  expect(
    texts.filter(text => parseLength(text.replace('.', ','), 'm').value !== Number(text)),
  ).toEqual([]);
});
