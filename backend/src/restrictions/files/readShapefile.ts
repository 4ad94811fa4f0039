import { readdir, readFile } from 'node:fs/promises';
import { basename, dirname, join, parse } from 'node:path';
import { unzipSync } from 'fflate';
import { combine, parseDbf, parseShp } from 'shpjs';
import { selectLayerNames, type FileLayer } from './fileLayer.ts';
import { NetworkFileError } from './networkFileError.ts';

const SHP_HEADER_BYTES = 100;
const SHP_FILE_CODE = 9994;
/** Where the header states the file's length, in 16-bit words. */
const SHP_LENGTH_OFFSET = 24;
const DBF_HEADER_OFFSETS = { recordCount: 4, headerBytes: 8, recordBytes: 10 };

/** A directory or a zip archive. */
interface FileContainer {
  fileNames: string[];
  readFile(fileName: string): Buffer | Promise<Buffer>;
}

/** The library reads a truncated .shp or .dbf without an error, and loses its last records. */
function assertComplete(shp: Buffer, dbf: Buffer): void {
  if (shp.length < SHP_HEADER_BYTES || shp.readInt32BE(0) !== SHP_FILE_CODE) {
    throw new NetworkFileError('It is not a shapefile.');
  }
  const { recordCount, headerBytes, recordBytes } = DBF_HEADER_OFFSETS;
  const expectedDbfBytes =
    dbf.readUInt16LE(headerBytes) + dbf.readUInt32LE(recordCount) * dbf.readUInt16LE(recordBytes);
  if (shp.length < 2 * shp.readInt32BE(SHP_LENGTH_OFFSET) || dbf.length < expectedDbfBytes) {
    throw new NetworkFileError('The shapefile is truncated. Download or copy it again.');
  }
}

async function readLayer(container: FileContainer, shpName: string): Promise<FileLayer> {
  async function readSidecarFile(extension: string): Promise<Buffer | null> {
    const expectedName = shpName.toLowerCase().replace(/\.shp$/, extension);
    const fileName = container.fileNames.find(name => name.toLowerCase() === expectedName);
    return fileName === undefined ? null : container.readFile(fileName);
  }

  const shp = await container.readFile(shpName);
  const [dbf, cpg, prj] = await Promise.all(['.dbf', '.cpg', '.prj'].map(readSidecarFile));
  if (!dbf) {
    throw new NetworkFileError('Its .dbf file, which holds the attributes, is not beside it.');
  }
  assertComplete(shp, dbf);
  const { features } = combine([parseShp(shp), parseDbf(dbf, cpg ?? Buffer.from('UTF-8'))]);
  return { crs: prj && new TextDecoder().decode(prj).trim(), features };
}

export async function readShapefile(path: string): Promise<FileLayer[]> {
  const directory: FileContainer = {
    fileNames: await readdir(dirname(path)),
    readFile: fileName => readFile(join(dirname(path), fileName)),
  };
  return [await readLayer(directory, basename(path))];
}

/** `parseZip` of shpjs is not used, because it never returns for a truncated archive. */
export async function readZippedShapefile(
  path: string,
  layerNames?: string[],
): Promise<FileLayer[]> {
  const entries = unzipSync(await readFile(path), {
    // macOS stores each file's metadata in a second file with this prefix.
    filter: entry => !basename(entry.name).startsWith('._'),
  });
  const archive: FileContainer = {
    fileNames: Object.keys(entries),
    readFile: fileName => Buffer.from(entries[fileName]),
  };
  const shpNames = archive.fileNames.filter(fileName => /\.shp$/i.test(fileName));
  if (shpNames.length === 0) {
    throw new NetworkFileError('The archive holds no shapefile. Unzip any other format first.');
  }
  const getLayerName = (shpName: string) => parse(shpName).name;
  const selectedNames = selectLayerNames(shpNames.map(getLayerName), layerNames);
  return Promise.all(
    shpNames
      .filter(shpName => selectedNames.includes(getLayerName(shpName)))
      .map(shpName => readLayer(archive, shpName)),
  );
}
