import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sqlite from 'node-sqlite3-wasm';
import { onTestFinished } from 'vitest';
import wkx from 'wkx';

export const LINE = {
  type: 'LineString',
  coordinates: [
    [175.1, -38.1],
    [175.2, -38.2],
  ],
};

/** Returns the path of the first file. */
export function writeTestFiles(contentsByName) {
  const directory = mkdtempSync(join(tmpdir(), 'spanwise-files-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const [name, contents] of Object.entries(contentsByName)) {
    writeFileSync(join(directory, name), contents);
  }
  return join(directory, Object.keys(contentsByName)[0]);
}

export function encodeGeoJson(features, members = {}) {
  return JSON.stringify({
    type: 'FeatureCollection',
    ...members,
    features: features.map(({ geometry = LINE, ...properties }) => ({
      type: 'Feature',
      geometry,
      properties,
    })),
  });
}

/** A .shp file of one line. Bounding boxes are left at zero. */
export function encodeShp(coordinates) {
  const polylineType = 3;
  const [recordOffset, contentOffset, pointsOffset] = [100, 108, 156];
  const shp = Buffer.alloc(pointsOffset + 16 * coordinates.length);
  shp.writeInt32BE(9994, 0);
  shp.writeInt32BE(shp.length / 2, 24);
  shp.writeInt32LE(1000, 28);
  shp.writeInt32LE(polylineType, 32);
  shp.writeInt32BE(1, recordOffset);
  shp.writeInt32BE((shp.length - contentOffset) / 2, recordOffset + 4);
  shp.writeInt32LE(polylineType, contentOffset);
  shp.writeInt32LE(1, contentOffset + 36);
  shp.writeInt32LE(coordinates.length, contentOffset + 40);
  coordinates.flat().forEach((value, index) => shp.writeDoubleLE(value, pointsOffset + 8 * index));
  return shp;
}

/** A .dbf file of one record with one text field. */
export function encodeDbf(field, text) {
  const header = Buffer.alloc(65);
  const record = Buffer.from(` ${text}`);
  header.writeUInt8(3, 0);
  header.writeUInt32LE(1, 4);
  header.writeUInt16LE(header.length, 8);
  header.writeUInt16LE(record.length, 10);
  header.write(field, 32);
  header.write('C', 43);
  header.writeUInt8(record.length - 1, 48);
  header.write('\r', 64);
  return Buffer.concat([header, record]);
}

/** Each layer has one `LINE` for each of its access codes. */
export function writeGeoPackage(codesByLayer, journalMode = 'DELETE') {
  const path = writeTestFiles({ 'network.gpkg': '' });
  const database = new sqlite.Database(path);
  database.exec(`
    PRAGMA locking_mode = EXCLUSIVE;
    PRAGMA journal_mode = ${journalMode};
    CREATE TABLE gpkg_spatial_ref_sys (srs_id INTEGER, definition TEXT);
    CREATE TABLE gpkg_geometry_columns (table_name TEXT, column_name TEXT, srs_id INTEGER);
    INSERT INTO gpkg_spatial_ref_sys VALUES (4167, 'GEOGCS["NZGD2000",DATUM["NZGD2000",
      SPHEROID["GRS 1980",6378137,298.257222101]],PRIMEM["Greenwich",0],UNIT["degree",0.0174532925199433]]')`);
  const headerWithEnvelope = Buffer.alloc(40);
  headerWithEnvelope.write('GP\x00\x03');
  const blob = Buffer.concat([headerWithEnvelope, wkx.Geometry.parseGeoJSON(LINE).toWkb()]);
  for (const [layer, codes] of Object.entries(codesByLayer)) {
    database.exec(`CREATE TABLE "${layer}" (shape BLOB, access_code TEXT)`);
    database.run(`INSERT INTO gpkg_geometry_columns VALUES (?, 'shape', 4167)`, layer);
    codes.forEach(code => database.run(`INSERT INTO "${layer}" VALUES (?, ?)`, [blob, code]));
  }
  database.close();
  return path;
}
