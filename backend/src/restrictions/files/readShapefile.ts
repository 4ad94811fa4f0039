import { readdir, readFile } from 'node:fs/promises';
import { basename, join, parse } from 'node:path';
import { combine, parseDbf, parseShp, parseZip } from 'shpjs';
import { selectLayerNames, type FileLayer } from './fileLayer.ts';
import { NetworkFileError } from './networkFileError.ts';

const HEADER_BYTES = 100;
const FILE_CODE = 9994;
/** Where the header states the file's length, in 16-bit words. */
const FILE_LENGTH_OFFSET = 24;

async function readSidecarFile(shpPath: string, extension: string): Promise<Buffer | null> {
  const { dir, name } = parse(shpPath);
  const fileName = (await readdir(dir || '.')).find(
    candidate => candidate.toLowerCase() === `${name}${extension}`.toLowerCase(),
  );
  return fileName === undefined ? null : readFile(join(dir, fileName));
}

/** The library stops without an error at the first incomplete record. */
function assertComplete(shp: Buffer): void {
  if (shp.length < HEADER_BYTES || shp.readInt32BE(0) !== FILE_CODE) {
    throw new NetworkFileError('It is not a shapefile.');
  }
  if (shp.length < 2 * shp.readInt32BE(FILE_LENGTH_OFFSET)) {
    throw new NetworkFileError('The shapefile is truncated. Download or copy it again.');
  }
}

export async function readShapefile(path: string): Promise<FileLayer[]> {
  const shp = await readFile(path);
  assertComplete(shp);
  const [dbf, cpg, prj] = await Promise.all(
    ['.dbf', '.cpg', '.prj'].map(extension => readSidecarFile(path, extension)),
  );
  if (!dbf) {
    throw new NetworkFileError('Its .dbf file, which holds the attributes, is not beside it.');
  }
  const { features } = combine([parseShp(shp), parseDbf(dbf, cpg ?? Buffer.from('UTF-8'))]);
  return [{ crs: prj && new TextDecoder().decode(prj).trim(), features }];
}

/** The library reprojects each layer by its .prj file. */
export async function readZippedShapefile(
  path: string,
  layerNames?: string[],
): Promise<FileLayer[]> {
  const layers = [await parseZip(await readFile(path))]
    .flat()
    .filter(layer => layer.type === 'FeatureCollection')
    .map(({ fileName = '', features }) => ({ name: basename(fileName), crs: null, features }));
  const selectedNames = selectLayerNames(
    layers.map(layer => layer.name),
    layerNames,
  );
  return layers.filter(layer => selectedNames.includes(layer.name));
}
