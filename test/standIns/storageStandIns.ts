import { TilePackError } from '../../src/shared/services/map';

export const TILE_PACK_BYTES = 4_000_000;

/** What a device keeps across a restart. */
export function createDisk() {
  return { items: new Map(), files: new Map(), packs: new Map(), token: null, freeBytes: 1e10 };
}

function requireFreeSpace(disk) {
  if (disk.freeBytes === 0) {
    throw new Error('ENOSPC: no space left on device');
  }
}

function deleteByPrefix(map, prefix) {
  [...map.keys()].filter(key => key.startsWith(prefix)).forEach(key => map.delete(key));
}

export function createStorageStandIns(disk) {
  return {
    storage: {
      getItem: async key => disk.items.get(key) ?? null,
      async setItem(key, value) {
        requireFreeSpace(disk);
        disk.items.set(key, value);
      },
      removeItem: async key => void disk.items.delete(key),
      getAllKeys: async () => [...disk.items.keys()],
    },
    keychain: {
      readToken: async () => disk.token,
      async writeToken(token) {
        disk.token = token;
      },
      async clearToken() {
        disk.token = null;
      },
    },
    files: {
      async writeFile(path, content) {
        requireFreeSpace(disk);
        disk.files.set(path, content);
      },
      async readTextFile(path) {
        if (!disk.files.has(path)) {
          throw new Error(`ENOENT: ${path}`);
        }
        return disk.files.get(path);
      },
      hasFile: async path => disk.files.has(path),
      removeDirectory: async path => deleteByPrefix(disk.files, `${path}/`),
      getFreeBytes: async () => disk.freeBytes,
    },
    tilePacks: createTilePacks(disk),
  };
}

function createTilePacks(disk) {
  const faults = [];
  const requestedNames = [];
  return {
    requestedNames,
    async downloadPack({ name, box, signal, onProgress }) {
      requestedNames.push(name);
      disk.packs.set(name, { box, isComplete: false });
      onProgress({ fraction: 0.5, sizeBytes: TILE_PACK_BYTES / 2 });
      await faults.shift()?.(signal);
      disk.packs.set(name, { box, isComplete: true });
      return TILE_PACK_BYTES;
    },
    estimateSizeBytes: () => TILE_PACK_BYTES,
    deletePacks: async namePrefix => deleteByPrefix(disk.packs, namePrefix),

    /** Lets one pack succeed before the faults that are injected after this call. */
    completeNext: () => faults.push(() => {}),
    failNext: reason => faults.push(() => Promise.reject(new TilePackError(reason, reason))),
    /** The next pack stops halfway until it is canceled. */
    stallNext: () =>
      faults.push(
        signal =>
          new Promise((_, reject) => {
            signal.addEventListener('abort', () =>
              reject(new TilePackError('canceled', 'Aborted')),
            );
          }),
      ),
  };
}
