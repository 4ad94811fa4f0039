import { createStore, del, get, keys, set } from 'idb-keyval';
import type {
  FilePicker,
  FileStore,
  Keychain,
  KeyValueStorage,
} from '../../../src/shared/services/storage';
import type { PreviewDevice } from './previewDevice';

const TOKEN_KEY = 'accessToken';
const FREE_BYTES = 8e9;

export function createIndexedDbStorage(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, 'items');
  return {
    getItem: async key => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: key => del(key, store),
    getAllKeys: () => keys<string>(store),
  };
}

export function createKeychainStandIn(storage: KeyValueStorage): Keychain {
  return {
    readToken: () => storage.getItem(TOKEN_KEY),
    writeToken: accessToken => storage.setItem(TOKEN_KEY, accessToken),
    clearToken: () => storage.removeItem(TOKEN_KEY),
  };
}

export function createFileStoreStandIn(storage: KeyValueStorage, device: PreviewDevice): FileStore {
  return {
    async writeFile(path, content) {
      if (device.getState().isDiskFull) {
        throw new Error(`ENOSPC: no space left on device, write ${path}`);
      }
      await storage.setItem(path, content);
    },
    async readTextFile(path) {
      const content = await storage.getItem(path);
      if (content === null) {
        throw new Error(`ENOENT: no such file, open ${path}`);
      }
      return content;
    },
    hasFile: async path => (await storage.getItem(path)) !== null,
    async removeDirectory(directory) {
      const paths = (await storage.getAllKeys()).filter(path => path.startsWith(`${directory}/`));
      await Promise.all(paths.map(path => storage.removeItem(path)));
    },
    getFreeBytes: () => Promise.resolve(device.getState().isDiskFull ? 0 : FREE_BYTES),
  };
}

export const filePickerStandIn: FilePicker = {
  async pickCsvFile() {
    const input = document.createElement('input');
    input.type = 'file';
    await new Promise(resolve => {
      input.onchange = resolve;
      input.oncancel = resolve;
      input.click();
    });
    const file = input.files?.[0];
    if (!file) {
      return null;
    }
    return {
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};
