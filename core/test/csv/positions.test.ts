import { expect, it } from 'vitest';
import { importCsv } from './support.ts';

it.each([
  ['lat,lng', '-41.5,173.25'],
  ['Y,X', '-41.5,173.25'],
  ['Latitude (WGS84),Longitude (°)', '41.5 S,173.25 E'],
  ['lat,lon', `41°30'00"S,173°15'E`],
  ['lat,lon', '-41 30 0,E 173 15'],
  ['Coordinates', '"-41.5, 173.25"'],
])('reads "%s" of %s', (header, cells) => {
  expect(importCsv(`${header}\n${cells}`).structures).toMatchObject([{ lat: -41.5, lon: 173.25 }]);
});

// On the central meridian, the northing is 10,000 km less 0.9996 of the GRS80 meridian arc.
it.each(['Easting,Northing', 'NZTM_E,NZTM_N', 'X,Y', 'Easting (m),Northing (m)'])(
  'reads NZTM under "%s"',
  header => {
    const [structure] = importCsv(`${header}\n1600000,5572242.78`).structures;
    expect([structure.lat, structure.lon]).toEqual([expect.closeTo(-40, 5), 173]);
  },
);

it.each([
  ['lat,lon', '175.279,-37.787', 'are swapped'],
  ['lat,lon', '-33.87,151.21', 'outside the region (New Zealand)'],
  ['lat,lon', '37.787,175.279', 'minus sign'],
  ['lat,lon', '-95,175', 'between -90 and 90'],
  ['lat,lon', '-37,185', 'between -180 and 180'],
  ['lat,lon', ',175.279', 'latitude is missing'],
  ['lat,lon', '-37.787,east', 'longitude “east” cannot be read'],
  ['lat,lon', '37 75 S,175.279', 'cannot be read'],
  ['name,lat,lon', 'Total,,', 'no position'],
  ['easting,northing', '5572242,1600000', 'are swapped'],
  ['easting,northing', '2659000,5989000', 'outside the NZTM grid'],
])('rejects "%s" of "%s"', (header, cells, expectedMessage) => {
  expect(importCsv(`${header}\n${cells}`).rejected).toEqual([
    { row: 2, message: expect.stringContaining(expectedMessage) },
  ]);
});
