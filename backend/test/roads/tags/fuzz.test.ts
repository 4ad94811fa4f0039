import { describe, expect, it } from 'vitest';
import { createRandom } from '../../../../test/standIns/random.ts';
import { parseNodeProfile } from '../../../src/roads/tags/nodeProfile.ts';
import { parseTurnRules } from '../../../src/roads/tags/turnRestriction.ts';
import { createTagContext, listWayLimits, parseRoad } from './support.ts';

const CASE_COUNT = 3000;
const BASE_KEYS = [
  ...['maxheight', 'maxwidth', 'maxlength', 'maxweight', 'maxaxles', 'maxspeed', 'hgv', 'access'],
  ...['hazmat', 'oneway', 'barrier', 'restriction', 'duration', 'layer', 'lanes'],
];
const QUALIFIERS = ['', '', ':conditional', ':forward', ':hgv', ':lanes', ':physical', ':'];
const TOKENS = [
  ...[
    '0',
    '3',
    '4.5',
    '12,5',
    '1e9',
    '999999999999',
    '-',
    '.',
    ' ',
    ' ',
    'm',
    't',
    'lbs',
    "'",
    '"',
  ],
  ...[';', '|', '@', '(', ')', '>', '<=', '=', ' AND ', ' OR ', 'weight', 'axles', 'no', 'Mo-Fr'],
  ...['destination', 'hazmat', 'no_left_turn', 'constructor', '__proto__', '\0', 'ā', '🚚'],
];

function createGenerator(seed) {
  const random = createRandom(seed);
  const pickInteger = (min, max) => min + Math.floor(random() * (max - min + 1));
  const pickItem = items => items[pickInteger(0, items.length - 1)];
  const createText = (tokens = TOKENS) =>
    Array.from({ length: pickInteger(1, 9) }, () => pickItem(tokens)).join('');
  return { pickInteger, pickItem, createText };
}

describe('tag parsers on random input', () => {
  it('give only positive, finite figures', () => {
    const { pickItem, createText } = createGenerator(1);
    const createEntry = () => [pickItem(BASE_KEYS) + pickItem(QUALIFIERS), createText()];
    const figures = [];
    for (let index = 0; index < CASE_COUNT; index++) {
      const tags = Object.fromEntries(Array.from({ length: 4 }, createEntry));
      const context = createTagContext(pickItem(['NZ', 'US']));
      const entries = [
        ...parseRoad(tags, context).limits,
        ...(parseNodeProfile(tags, context)?.limits ?? []),
      ];
      const limits = entries.map(({ limit }) => limit);
      const turnRules = parseTurnRules({ ...tags, type: 'restriction' }, context);
      const conditions = [...limits, ...turnRules].flatMap(item => item.conditions);
      figures.push(...[...limits, ...conditions].flatMap(({ value }) => value ?? []));
    }
    expect(figures.length).toBeGreaterThan(50);
    expect(figures.filter(figure => !(figure > 0 && Number.isFinite(figure)))).toEqual([]);
  });

  it('never drop a limit value without a trace', () => {
    const { pickItem, createText } = createGenerator(2);
    const tokens = TOKENS.filter(token => ![';', '|', '@', 'no', ' '].includes(token));
    for (let index = 0; index < CASE_COUNT; index++) {
      const tags = { [pickItem(['maxheight', 'maxwidth', 'maxweight'])]: createText(tokens) };
      expect(listWayLimits(tags), JSON.stringify(tags)).toHaveLength(1);
    }
  });

  it('give one height for every spelling of feet and inches', () => {
    const { pickInteger, pickItem } = createGenerator(3);
    for (let index = 0; index < CASE_COUNT; index++) {
      const [feet, inches] = [pickInteger(5, 25), pickInteger(0, 11)];
      const text =
        feet + pickItem(["'", "' ", '’', ' ft ']) + inches + pickItem(['"', "''", '″', ' in', '']);
      const expectedM = Math.round((12 * feet + inches) * 25.4) / 1000;
      expect(listWayLimits({ maxheight: text }), text).toEqual([`height ${expectedM}`]);
    }
  });

  it('keep the lowest of any set of mass keys', () => {
    const { pickInteger } = createGenerator(4);
    const keys = ['maxweight', 'maxweight:hgv', 'maxweight:forward', 'maxweightrating'];
    for (let index = 0; index < CASE_COUNT; index++) {
      const massesT = keys.map(() => pickInteger(10, 4000) / 10);
      const tags = Object.fromEntries(
        keys.map((key, position) => [key, String(massesT[position])]),
      );
      expect(listWayLimits(tags)).toEqual([`mass ${Math.min(...massesT)}`]);
    }
  });
});
