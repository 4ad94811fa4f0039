import { describe, expect, it } from 'vitest';
import { MAX_IMPORT_ROWS } from '../../src/index.ts';
import { importCsv, POINT } from './support.ts';

const TABLE = [
  ['Name', 'Kind', 'Latitude', 'Longitude', 'Height (m)', 'Mass (kg)'],
  ['Café Bridge', 'bridge', '-37.78701', '175.27931', '', '3500'],
  ['"Mill Road, north"', 'overpass', '-37.79012', '175.28144', '4.35', ''],
];
const joinTable = (separator, table = TABLE) => table.map(row => row.join(separator)).join('\n');
const CLEAN_TEXT = joinTable(',');
const DECIMAL_COMMA_TEXT = joinTable(';').replaceAll('.', ',');
const [HEADER, ...DATA_LINES] = CLEAN_TEXT.split('\n');

it('reads a clean file', () => {
  expect(importCsv(CLEAN_TEXT).structures).toMatchObject([
    { name: 'Café Bridge', kind: 'bridge', lat: -37.78701, maxHeightM: null, maxMassT: 3.5 },
    {
      name: 'Mill Road, north',
      kind: 'overpass',
      lon: 175.28144,
      maxHeightM: 4.35,
      maxMassT: null,
    },
  ]);
});

it.each([
  ['a UTF-8 byte order mark', `\ufeff${CLEAN_TEXT}`],
  ['UTF-16 LE', Buffer.from(`\ufeff${joinTable('\t')}`, 'utf16le')],
  ['UTF-16 BE', Buffer.from(`\ufeff${CLEAN_TEXT}`, 'utf16le').swap16()],
  ['Windows-1252', Buffer.from(CLEAN_TEXT, 'latin1')],
  ['decomposed accents', CLEAN_TEXT.normalize('NFD')],
  ['no-break spaces', CLEAN_TEXT.replaceAll(' ', '\u00a0')],
  ['a NUL after a name', CLEAN_TEXT.replace('Café Bridge', 'Café Bridge\0')],
  ['CRLF line endings', CLEAN_TEXT.replaceAll('\n', '\r\n')],
  ['CR line endings', CLEAN_TEXT.replaceAll('\n', '\r')],
  ['mixed line endings', CLEAN_TEXT.replace('\n', '\r\n')],
  ['semicolons', joinTable(';')],
  ['pipes', joinTable('|')],
  ['a space after each separator', joinTable(', ')],
  ['a sep= line', `sep=;\n${joinTable(';')}`],
  ['decimal commas', DECIMAL_COMMA_TEXT],
  ['decimal commas and thousands periods', DECIMAL_COMMA_TEXT.replace('3500', '3.500')],
  ['thousands commas', CLEAN_TEXT.replace('3500', '"3,500"')],
  ['exponent notation', CLEAN_TEXT.replace('3500', '3.5E+03')],
  ['typographic minus signs', CLEAN_TEXT.replaceAll('-', '\u2212')],
  ['units in the cells', CLEAN_TEXT.replace('4.35', '435 cm').replace('3500', '3.5 t')],
  ['an uppercase header', [HEADER.toUpperCase(), ...DATA_LINES].join('\n')],
  ['a title with commas', `Bridges, tunnels, culverts\n\n${DECIMAL_COMMA_TEXT}`],
  ['export details', `Name,Bridge list\nExported,2027-01-08\n${CLEAN_TEXT}`],
  [
    'a row of units',
    ['Name,Kind,Lat,Lon,Height,Mass', ',,deg,deg,(m),kg', ...DATA_LINES].join('\n'),
  ],
  ['blank rows', [HEADER, '', DATA_LINES[0], '  ', DATA_LINES[1], ',,,,,', ''].join('\n')],
  ['a repeated header', [HEADER, DATA_LINES[0], HEADER, DATA_LINES[1]].join('\n')],
  ['a trailing separator', `${CLEAN_TEXT.replaceAll('\n', ',\n')},`],
  [
    'reversed columns',
    joinTable(
      ',',
      TABLE.map(row => row.toReversed()),
    ),
  ],
])('gives the result of the clean file with %s', (_, file) => {
  expect(importCsv(file)).toEqual(importCsv(CLEAN_TEXT));
});

describe('row numbers', () => {
  const getRejectedRows = text => importCsv(text).rejected.map(({ row }) => row);

  it('count titles and blank rows', () => {
    expect(getRejectedRows(`Title\n\nlat,lon\n${POINT}\n\n91,175\nx,175`)).toEqual([6, 7]);
  });

  it('count a cell with line breaks once', () => {
    expect(getRejectedRows(`name,lat,lon\n"Two\nlines",${POINT}\nBad,91,175`)).toEqual([3]);
  });

  it('skip a sep= line, which a spreadsheet hides', () => {
    expect(getRejectedRows('sep=,\nlat,lon\n91,175')).toEqual([2]);
  });
});

it('rejects a row that an unquoted separator shifted', () => {
  const { rejected } = importCsv(`lat,lon,height\n${POINT},4,35`);
  expect(rejected[0].message).toMatch('more cells than the header');
});

it('reads the first row of a file without a header, once its columns are given', () => {
  const columns = ['name', 'lat', 'lon'].map(role => ({ role, unit: null }));
  expect(importCsv(`Mill Bridge,${POINT}`, { columns }).imported).toBe(1);
});

it.each([
  ['an empty file', '', 'This file is empty.'],
  ['a workbook', 'PK\x03\x04\x14\x00', 'save it as CSV'],
  ['a file without a position', 'name,height\nMill Bridge,4', 'needs a latitude and a longitude'],
  ['an unclosed quotation mark', `name,lat,lon\n"Mill,${POINT}\nWeir,${POINT}`, 'Row 2 has a'],
  ['50,001 rows', `lat,lon\n${`${POINT}\n`.repeat(MAX_IMPORT_ROWS + 1)}`, 'more than 50,000 rows'],
  ['a file over 20 MB', 'x'.repeat(20 * 2 ** 20 + 1), 'more than 20 MB'],
])('refuses %s', (_, file, expectedMessage) => {
  expect(() => importCsv(file)).toThrow(expectedMessage);
});
