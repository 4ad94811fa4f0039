import type { KeyValueStorage } from '../shared/services/storage';

/** One JSON value in device storage, wrapped with its format version. */
export interface StoredDocument<T> {
  /** Resolves to null when nothing is stored. Rejects when the format version differs. */
  read(): Promise<T | null>;
  write(value: T): Promise<void>;
  remove(): Promise<void>;
}

interface Envelope<T> {
  formatVersion: number;
  value: T;
}

export function openStoredDocument<T>(
  storage: KeyValueStorage,
  key: string,
  formatVersion: number,
): StoredDocument<T> {
  return {
    async read() {
      const text = await storage.getItem(key);
      if (text === null) {
        return null;
      }
      const envelope = JSON.parse(text) as Envelope<T>;
      if (envelope.formatVersion !== formatVersion) {
        throw new Error(
          `Storage key "${key}" has format version ${envelope.formatVersion}, expected ${formatVersion}`,
        );
      }
      return envelope.value;
    },
    write: value => storage.setItem(key, JSON.stringify({ formatVersion, value })),
    remove: () => storage.removeItem(key),
  };
}
