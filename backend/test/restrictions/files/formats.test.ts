import { decodePolyline, getDistanceM } from '@spanwise/core';
import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { NetworkFileError, readNetworkFiles } from '../../../src/restrictions/files/index.ts';
import {
  encodeDbf,
  encodeGeoJson,
  encodeShp,
  LINE,
  writeGeoPackage,
  writeTestFiles,
} from './networkFiles.ts';

const NZTM_PRJ =
  'PROJCS["NZGD_2000_New_Zealand_Transverse_Mercator",GEOGCS["GCS_NZGD_2000",DATUM["D_NZGD_2000",' +
  'SPHEROID["GRS_1980",6378137.0,298.257222101]],PRIMEM["Greenwich",0.0],' +
  'UNIT["Degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],' +
  'PARAMETER["False_Easting",1600000.0],PARAMETER["False_Northing",10000000.0],' +
  'PARAMETER["Central_Meridian",173.0],PARAMETER["Scale_Factor",0.9996],' +
  'PARAMETER["Latitude_Of_Origin",0.0],UNIT["Meter",1.0]]';

/** It starts on the central meridian at 40° S: 0.9996 of a meridian arc of 4,429,529 m. */
const NZTM_LINE = [
  [1_600_000, 5_572_243],
  [1_600_500, 5_572_243],
];
const NZTM_START = { lat: -40, lon: 173 };

const SHAPEFILE = {
  'roads.shp': encodeShp(NZTM_LINE),
  'roads.dbf': encodeDbf('NAME', 'Pūriri Road'),
  'roads.prj': Buffer.from(NZTM_PRJ),
};

function readFiles(contentsByName, options) {
  return readNetworkFiles([writeTestFiles(contentsByName)], 'NZ', options);
}

function getStartErrorM({ features }) {
  return getDistanceM(decodePolyline(features[0].polyline)[0], NZTM_START);
}

function omitFile(name) {
  return Object.fromEntries(Object.entries(SHAPEFILE).filter(([other]) => other !== name));
}

describe('GeoJSON', () => {
  const nztmFeature = { geometry: { type: 'LineString', coordinates: NZTM_LINE } };

  it('is read with a byte-order mark', async () => {
    const { features } = await readFiles({ 'roads.JSON': `\uFEFF${encodeGeoJson([{}])}` });
    expect(decodePolyline(features[0].polyline)[0]).toEqual({ lat: -38.1, lon: 175.1 });
  });

  it('gives a feature for each part of a multi-line with heights', async () => {
    const part = LINE.coordinates.map(position => [...position, 12]);
    const geometry = { type: 'MultiLineString', coordinates: [part, part] };
    const { features } = await readFiles({ 'roads.geojson': encodeGeoJson([{ geometry }]) });
    expect(features).toHaveLength(2);
  });

  it('counts the features that have no line to approve', async () => {
    const point = { type: 'Point', coordinates: [175, -38] };
    const text = encodeGeoJson([{}, { geometry: null }, { geometry: point }]);
    expect(await readFiles({ 'roads.geojson': text })).toMatchObject({ skippedCount: 2 });
  });

  it('is reprojected by its crs member', async () => {
    const crs = { type: 'name', properties: { name: 'urn:ogc:def:crs:EPSG::2193' } };
    const contents = await readFiles({ 'roads.geojson': encodeGeoJson([nztmFeature], { crs }) });
    expect(getStartErrorM(contents)).toBeLessThan(1);
  });

  it('is reprojected by the crs option', async () => {
    const files = { 'roads.geojson': encodeGeoJson([nztmFeature]) };
    expect(getStartErrorM(await readFiles(files, { crs: 'EPSG:2193' }))).toBeLessThan(1);
  });
});

describe.each([
  ['a shapefile', parts => parts],
  ['a zipped shapefile', parts => ({ 'roads.zip': zipSync({ export: parts }) })],
])('%s', (_, packageFiles) => {
  const files = packageFiles(SHAPEFILE);

  it('is read beside the metadata files of macOS', async () => {
    const withMetadata = packageFiles({ ...SHAPEFILE, '._roads.shp': Buffer.from('metadata') });
    expect((await readFiles(withMetadata)).features).toHaveLength(1);
  });

  it.each(['roads.shp', 'roads.dbf'])('is refused when %s is truncated', async name => {
    const truncated = packageFiles({ ...SHAPEFILE, [name]: SHAPEFILE[name].subarray(0, -8) });
    await expect(readFiles(truncated)).rejects.toThrow('The shapefile is truncated');
  });

  it('is refused without its .dbf file', async () => {
    await expect(readFiles(packageFiles(omitFile('roads.dbf')))).rejects.toThrow('.dbf file');
  });

  it('is reprojected by its .prj file', async () => {
    expect(getStartErrorM(await readFiles(files))).toBeLessThan(1);
  });

  it('keeps macrons in attributes', async () => {
    expect((await readFiles(files)).features).toMatchObject([{ name: 'Pūriri Road' }]);
  });
});

describe('a GeoPackage', () => {
  const mapping = { approve: ['Approved'], ban: ['Restricted'] };

  it.each(['DELETE', 'WAL'])('is read in journal mode %s', async journalMode => {
    const path = writeGeoPackage({ roads: ['Approved', 'Restricted'] }, journalMode);
    const { features } = await readNetworkFiles([path], 'NZ', mapping);
    expect(features.map(feature => feature.access)).toEqual(['approved', 'prohibited']);
    expect(decodePolyline(features[0].polyline)[1]).toEqual({ lat: -38.2, lon: 175.2 });
  });

  it('with several layers is refused until one is chosen', async () => {
    const path = writeGeoPackage({ roads: ['Approved'], 'rest areas': ['Approved', 'Approved'] });
    await expect(readNetworkFiles([path], 'NZ', mapping)).rejects.toThrow('"roads", "rest areas"');
    const { features } = await readNetworkFiles([path], 'NZ', { ...mapping, layer: ['roads'] });
    expect(features).toHaveLength(1);
  });
});

it.each([
  ['an unknown extension', { 'roads.kml': '<kml/>' }, 'must end in .geojson'],
  ['truncated JSON', { 'roads.geojson': encodeGeoJson([{}]).slice(0, -9) }, 'damaged'],
  ['JSON of another kind', { 'roads.json': '{"features":[]}' }, 'not a GeoJSON'],
  ['an empty collection', { 'roads.geojson': encodeGeoJson([]) }, 'no line or ban'],
  [
    'a malformed geometry',
    { 'roads.geojson': encodeGeoJson([{}, { geometry: { ...LINE, coordinates: [1, 2] } }]) },
    'feature 2: Its geometry is not valid',
  ],
  ['a GeoPackage that is text', { 'roads.gpkg': 'Access denied'.repeat(99) }, 'damaged'],
  ['a zip that is text', { 'roads.zip': 'Access denied' }, 'damaged'],
  ['a truncated zip', { 'roads.zip': zipSync(SHAPEFILE).subarray(0, 300) }, 'truncated'],
  ['a zip of other files', { 'roads.zip': zipSync(omitFile('roads.shp')) }, 'no shapefile'],
  ['a projected shapefile with no .prj', omitFile('roads.prj'), 'outside NZ'],
  ['an unreadable .prj', { ...SHAPEFILE, 'roads.prj': 'local grid' }, 'coordinate system'],
])('refuses %s and names the cause', async (_, files, cause) => {
  const error = await readFiles(files).catch(thrown => thrown);
  expect(error).toBeInstanceOf(NetworkFileError);
  expect(error.message).toContain(cause);
});
