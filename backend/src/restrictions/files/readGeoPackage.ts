import { existsSync } from 'node:fs';
import { chmod, copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sqlite, { type Database } from 'node-sqlite3-wasm';
import wkx from 'wkx';
import { z } from 'zod';
import { selectLayerNames, type FileFeature, type FileLayer } from './fileLayer.ts';

const LAYER_QUERY = `
  SELECT table_name AS name, column_name AS geometryColumn, definition
  FROM gpkg_geometry_columns LEFT JOIN gpkg_spatial_ref_sys USING (srs_id)`;

const layerSchema = z.object({
  name: z.string(),
  geometryColumn: z.string(),
  definition: z.string().nullable(),
});

/** A geometry blob is a header, an envelope whose size the header's flags give, and then WKB. */
const BLOB_HEADER_BYTES = 8;
const FLAGS_OFFSET = 3;
const ENVELOPE_BYTES = [0, 32, 48, 48, 64];

function decodeGeometry(blob: Uint8Array): unknown {
  const envelopeCode = (blob[FLAGS_OFFSET] >> 1) & 0b111;
  const wkb = blob.subarray(BLOB_HEADER_BYTES + ENVELOPE_BYTES[envelopeCode]);
  return wkx.Geometry.parse(Buffer.from(wkb)).toGeoJSON();
}

function readLayer(database: Database, layer: z.infer<typeof layerSchema>): FileLayer {
  const rows = database.all(`SELECT * FROM "${layer.name.replaceAll('"', '""')}"`);
  const features = rows.map(({ [layer.geometryColumn]: blob, ...properties }): FileFeature => {
    return { geometry: blob instanceof Uint8Array ? decodeGeometry(blob) : null, properties };
  });
  return { crs: layer.definition === 'undefined' ? null : layer.definition, features };
}

function readDatabase(path: string, layerNames?: string[]): FileLayer[] {
  const database = new sqlite.Database(path, { fileMustExist: true });
  try {
    // This build of SQLite has no shared memory, so it opens a file in WAL mode only this way.
    database.exec('PRAGMA locking_mode = EXCLUSIVE');
    const layers = z.array(layerSchema).parse(database.all(LAYER_QUERY));
    const selectedNames = selectLayerNames(
      layers.map(layer => layer.name),
      layerNames,
    );
    return layers
      .filter(layer => selectedNames.includes(layer.name))
      .map(layer => readLayer(database, layer));
  } finally {
    database.close();
  }
}

/** Reads a copy, because SQLite writes a lock beside the file and the directory may be read-only. */
export async function readGeoPackage(path: string, layerNames?: string[]): Promise<FileLayer[]> {
  const directory = await mkdtemp(join(tmpdir(), 'spanwise-network-'));
  try {
    const copyPath = join(directory, 'network.gpkg');
    for (const suffix of existsSync(`${path}-wal`) ? ['', '-wal'] : ['']) {
      await copyFile(path + suffix, copyPath + suffix);
      await chmod(copyPath + suffix, 0o600);
    }
    return readDatabase(copyPath, layerNames);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
