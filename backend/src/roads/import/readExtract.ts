import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline, type TransformCallback } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { OSMTransform, type OSMOptions } from 'osm-pbf-parser-node';
import type { Tags } from '../tags/tags.ts';

/** A fault in the extract. The message is written for the operator. */
export class ExtractError extends Error {}

export interface ExtractHeader {
  type?: undefined;
  required_features: string[];
  osmosis_replication_timestamp: number;
}

export interface ExtractNode {
  type: 'node';
  id: number;
  lat: number;
  lon: number;
  tags?: Tags;
}

export interface ExtractWay {
  type: 'way';
  id: number;
  refs: number[];
  tags?: Tags;
}

export interface ExtractRelation {
  type: 'relation';
  id: number;
  members: { type: 'node' | 'way' | 'relation'; ref: number; role: string }[];
  tags?: Tags;
}

export type ExtractElement = ExtractNode | ExtractWay | ExtractRelation;

interface ReadOptions {
  withTags: OSMOptions['withTags'];
  onItem: (item: ExtractElement | ExtractHeader) => void;
  /** Called with the share of the file that has been read, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

const READ_CHUNK_BYTES = 256 * 1024;
/** Every PBF file names its first block within this many bytes. */
const SIGNATURE_BYTES = 32;

/** `OSMTransform` throws from its stream callbacks, which would end the process. */
class ExtractParser extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, callback: TransformCallback) {
    try {
      super._transform(chunk, encoding, callback);
    } catch (cause) {
      const message = `The extract is damaged, or is not zlib-compressed (${String(cause)}).`;
      callback(new ExtractError(message, { cause }));
    }
  }

  override _flush(callback: TransformCallback) {
    try {
      super._flush(callback);
    } catch (cause) {
      callback(new ExtractError('The extract is truncated. Download it again.', { cause }));
    }
  }
}

/** Returns the size of the file in bytes. */
async function checkExtractFile(path: string): Promise<number> {
  const stats = await stat(path).catch(() => null);
  if (!stats?.isFile()) {
    throw new ExtractError(`There is no file at ${path}.`);
  }
  if (stats.size === 0) {
    throw new ExtractError(`The file ${path} is empty.`);
  }
  const signature = await buffer(createReadStream(path, { end: SIGNATURE_BYTES }));
  if (!signature.includes('OSMHeader')) {
    throw new ExtractError(`The file ${path} is not an OpenStreetMap PBF extract (.osm.pbf).`);
  }
  return stats.size;
}

/** Streams the header and every element of an extract, in file order. */
export async function readExtract(path: string, options: ReadOptions): Promise<void> {
  const byteCount = await checkExtractFile(path);
  const file = createReadStream(path, { highWaterMark: READ_CHUNK_BYTES });
  const parser = new ExtractParser({ withTags: options.withTags }, { readableHighWaterMark: 1 });
  // An error in either stream destroys `parser`, and is thrown by the loop.
  const batches: AsyncIterable<(ExtractElement | ExtractHeader)[]> = pipeline(
    file,
    parser,
    () => {},
  );
  for await (const batch of batches) {
    for (const item of batch) {
      options.onItem(item);
    }
    options.onProgress(file.bytesRead / byteCount);
  }
}
