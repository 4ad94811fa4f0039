/**
 * The graph file: a preamble, a JSON manifest, then the bytes of each typed array. The manifest is
 * the graph itself with every typed array replaced by its location, so a new array needs no code.
 */
import { createHash, randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile, type FileHandle } from 'node:fs/promises';
import { join } from 'node:path';
import type { RoadGraph } from './graph/roadGraph.ts';

const MAGIC = 'SPANWISE';
const FORMAT_VERSION = 1;
const VERSION_OFFSET = 8;
const MANIFEST_LENGTH_OFFSET = 12;
const PREAMBLE_LENGTH = 16;
/** A Float64Array must begin at a multiple of 8 bytes. */
const ALIGNMENT = 8;
/** Chunks are read concurrently, on the threads of Node's I/O pool. */
const READ_CHUNK_BYTES = 2 ** 25;

const ARRAY_TYPES = {
  Int8Array,
  Uint8Array,
  Int16Array,
  Uint16Array,
  Int32Array,
  Uint32Array,
  Float32Array,
  Float64Array,
};

type ArrayConstructor = new (
  buffer: SharedArrayBuffer,
  byteOffset: number,
  length: number,
) => ArrayBufferView;

interface ArrayLocation {
  arrayType: keyof typeof ARRAY_TYPES;
  /** From the end of the padded manifest. */
  byteOffset: number;
  length: number;
}

function isArrayLocation(value: unknown): value is ArrayLocation {
  return typeof value === 'object' && value !== null && 'arrayType' in value;
}

function alignLength(byteLength: number): number {
  return Math.ceil(byteLength / ALIGNMENT) * ALIGNMENT;
}

function padChunk(bytes: Uint8Array): Uint8Array[] {
  return [bytes, new Uint8Array(alignLength(bytes.length) - bytes.length)];
}

function encodeGraph(graph: RoadGraph): Uint8Array[] {
  const arrayChunks: Uint8Array[] = [];
  let byteOffset = 0;
  const manifestJson = JSON.stringify(graph, (_key, value: unknown) => {
    if (!ArrayBuffer.isView(value) || !('length' in value)) {
      return value;
    }
    const location = { arrayType: value.constructor.name, byteOffset, length: value.length };
    arrayChunks.push(new Uint8Array(value.buffer, value.byteOffset, value.byteLength));
    byteOffset += alignLength(value.byteLength);
    return location;
  });
  const manifest = Buffer.from(manifestJson);
  const preamble = Buffer.alloc(PREAMBLE_LENGTH);
  preamble.write(MAGIC);
  preamble.writeUInt32LE(FORMAT_VERSION, VERSION_OFFSET);
  preamble.writeUInt32LE(manifest.length, MANIFEST_LENGTH_OFFSET);
  return [preamble, manifest, ...arrayChunks].flatMap(padChunk);
}

function decodeGraph(buffer: SharedArrayBuffer): RoadGraph {
  const preamble = Buffer.from(buffer, 0, Math.min(PREAMBLE_LENGTH, buffer.byteLength));
  if (preamble.toString('latin1', 0, MAGIC.length) !== MAGIC) {
    throw new Error('it is not a Spanwise graph file');
  }
  const version = preamble.readUInt32LE(VERSION_OFFSET);
  if (version !== FORMAT_VERSION) {
    throw new Error(`its format version is ${version}, and this release reads ${FORMAT_VERSION}`);
  }
  const manifestLength = preamble.readUInt32LE(MANIFEST_LENGTH_OFFSET);
  const manifestJson = Buffer.from(buffer, PREAMBLE_LENGTH, manifestLength).toString();
  const arraysOffset = PREAMBLE_LENGTH + alignLength(manifestLength);
  return JSON.parse(manifestJson, (_key, value: unknown) => {
    if (!isArrayLocation(value)) {
      return value;
    }
    const ArrayType: ArrayConstructor = ARRAY_TYPES[value.arrayType];
    return new ArrayType(buffer, arraysOffset + value.byteOffset, value.length);
  }) as RoadGraph;
}

/** Writes atomically and returns the file's name, which is derived from its content. */
export async function writeGraphFile(directory: string, graph: RoadGraph): Promise<string> {
  const chunks = encodeGraph(graph);
  const hash = createHash('sha256');
  chunks.forEach(chunk => hash.update(chunk));
  const fileName = `${graph.region.toLowerCase()}-${hash.digest('hex').slice(0, 20)}.graph`;
  const temporaryPath = join(directory, `${fileName}.${randomUUID()}.tmp`);
  await mkdir(directory, { recursive: true });
  try {
    await writeFile(temporaryPath, chunks, { flush: true });
    await rename(temporaryPath, join(directory, fileName));
  } finally {
    await rm(temporaryPath, { force: true });
  }
  return fileName;
}

/** Returns false when the file ends before `chunk` is full. */
async function readChunk(file: FileHandle, chunk: Uint8Array): Promise<boolean> {
  let remaining = chunk;
  while (remaining.length > 0) {
    const { bytesRead } = await file.read(remaining, 0, remaining.length, remaining.byteOffset);
    if (bytesRead === 0) {
      return false;
    }
    remaining = remaining.subarray(bytesRead);
  }
  return true;
}

async function readSharedBuffer(path: string): Promise<SharedArrayBuffer> {
  const file = await open(path);
  try {
    const buffer = new SharedArrayBuffer((await file.stat()).size);
    const reads: Promise<boolean>[] = [];
    for (let byteOffset = 0; byteOffset < buffer.byteLength; byteOffset += READ_CHUNK_BYTES) {
      const length = Math.min(READ_CHUNK_BYTES, buffer.byteLength - byteOffset);
      reads.push(readChunk(file, new Uint8Array(buffer, byteOffset, length)));
    }
    if ((await Promise.all(reads)).includes(false)) {
      throw new Error(`The road graph ${path} was truncated while it was being read.`);
    }
    return buffer;
  } finally {
    await file.close();
  }
}

/** Every array of the returned graph is a view of one SharedArrayBuffer. */
export async function readGraphFile(path: string): Promise<RoadGraph> {
  const buffer = await readSharedBuffer(path);
  try {
    return decodeGraph(buffer);
  } catch (cause) {
    const reason = cause instanceof RangeError ? 'it is truncated' : (cause as Error).message;
    throw new Error(`Cannot read the road graph ${path}: ${reason}.`, { cause });
  }
}
