import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import type { KeyValueStorage } from '../shared/services/storage';

const ITEM_PREFIX = 'item:';
/** Android cannot read back a row above about 2 MB. A UTF-16 unit takes up to 3 bytes. */
const CHUNK_LENGTH = 160_000;

/** The row of a key holds either the value or the keys of its chunks. */
type ItemHeader = { value: string } | { chunkKeys: string[] };

function splitIntoChunks(value: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < value.length) {
    const limit = start + CHUNK_LENGTH;
    const splitsSurrogatePair = /[\uDC00-\uDFFF]/.test(value.charAt(limit));
    const end = splitsSurrogatePair ? limit + 1 : limit;
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}

function getChunkKeys(header: ItemHeader | null): string[] {
  return header && 'chunkKeys' in header ? header.chunkKeys : [];
}

export function createStorage(asyncStorage: AsyncStorageStatic): KeyValueStorage {
  const runExclusively = pLimit(1);

  async function readHeader(key: string): Promise<ItemHeader | null> {
    const json = await asyncStorage.getItem(ITEM_PREFIX + key);
    return json === null ? null : (JSON.parse(json) as ItemHeader);
  }

  async function removeChunks(header: ItemHeader | null) {
    await Promise.all(getChunkKeys(header).map(chunkKey => asyncStorage.removeItem(chunkKey)));
  }

  /** Alternates between two slots, so that the previous value stays whole until the header changes. */
  async function writeChunks(
    key: string,
    value: string,
    previous: ItemHeader | null,
  ): Promise<ItemHeader> {
    const slot = getChunkKeys(previous)[0]?.startsWith('chunk-a:') ? 'chunk-b' : 'chunk-a';
    const chunkKeys: string[] = [];
    for (const chunk of splitIntoChunks(value)) {
      const chunkKey = `${slot}:${chunkKeys.length}:${key}`;
      await asyncStorage.setItem(chunkKey, chunk);
      chunkKeys.push(chunkKey);
    }
    return { chunkKeys };
  }

  async function getItem(key: string): Promise<string | null> {
    const header = await readHeader(key);
    if (header === null || 'value' in header) {
      return header?.value ?? null;
    }
    const chunks = await Promise.all(
      header.chunkKeys.map(chunkKey => asyncStorage.getItem(chunkKey)),
    );
    return chunks.join('');
  }

  async function setItem(key: string, value: string) {
    const previous = await readHeader(key);
    const header =
      value.length <= CHUNK_LENGTH ? { value } : await writeChunks(key, value, previous);
    await asyncStorage.setItem(ITEM_PREFIX + key, JSON.stringify(header));
    await removeChunks(previous);
  }

  async function removeItem(key: string) {
    const header = await readHeader(key);
    await asyncStorage.removeItem(ITEM_PREFIX + key);
    await removeChunks(header);
  }

  async function getAllKeys() {
    const rowKeys = await asyncStorage.getAllKeys();
    return rowKeys
      .filter(rowKey => rowKey.startsWith(ITEM_PREFIX))
      .map(rowKey => rowKey.slice(ITEM_PREFIX.length));
  }

  return {
    getItem: key => runExclusively(getItem, key),
    setItem: (key, value) => runExclusively(setItem, key, value),
    removeItem: key => runExclusively(removeItem, key),
    getAllKeys: () => runExclusively(getAllKeys),
  };
}
