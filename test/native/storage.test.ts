import { expect, test } from 'vitest';
import { createKeychain } from '../../src/native/keychain';
import { createStorage } from '../../src/native/storage';

const ANDROID_MAX_ROW_BYTES = 2_000_000;
// The odd-length prefix puts a surrogate pair across each even chunk boundary.
const LARGE_VALUE = `x${'🚛'.repeat(1_000_000)}`;

/** Stores UTF-8, as SQLite does, and fails once `remainingWriteCount` is 0. */
function createAsyncStorageStandIn() {
  const rows = new Map();
  return {
    rows,
    remainingWriteCount: Infinity,
    getItem: async key => rows.get(key)?.toString() ?? null,
    async setItem(key, value) {
      if (this.remainingWriteCount-- <= 0) {
        throw new Error('database or disk is full');
      }
      rows.set(key, Buffer.from(value));
    },
    removeItem: async key => rows.delete(key),
    getAllKeys: async () => [...rows.keys()],
  };
}

async function storeLargeValue() {
  const asyncStorage = createAsyncStorageStandIn();
  const storage = createStorage(asyncStorage);
  await storage.setItem('snapshot', LARGE_VALUE);
  return { asyncStorage, storage };
}

test('a large value reads back unchanged', async () => {
  const { storage } = await storeLargeValue();
  expect(await storage.getItem('snapshot')).toBe(LARGE_VALUE);
});

test('no row exceeds what Android can read', async () => {
  const { asyncStorage } = await storeLargeValue();
  const rowSizes = [...asyncStorage.rows.values()].map(row => row.length);
  expect(Math.max(...rowSizes)).toBeLessThan(ANDROID_MAX_ROW_BYTES);
});

test('a write that fails part-way leaves the previous value', async () => {
  const { asyncStorage, storage } = await storeLargeValue();
  asyncStorage.remainingWriteCount = 3;
  await expect(storage.setItem('snapshot', 'y'.repeat(1_000_000))).rejects.toThrow('full');
  expect(await storage.getItem('snapshot')).toBe(LARGE_VALUE);
});

test('chunks are not listed as keys', async () => {
  const { storage } = await storeLargeValue();
  expect(await storage.getAllKeys()).toEqual(['snapshot']);
});

test('replacing and removing a value leaves no rows', async () => {
  const { asyncStorage, storage } = await storeLargeValue();
  await storage.setItem('snapshot', 'y'.repeat(400_000));
  await storage.removeItem('snapshot');
  expect([...asyncStorage.rows.keys()]).toEqual([]);
});

test('a keychain token does not outlive the app’s storage', async () => {
  let credentials = false;
  const library = {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    setGenericPassword: async (_username, password) => (credentials = { password }),
    getGenericPassword: async () => credentials,
    resetGenericPassword: async () => (credentials = false),
  };
  const keychain = createKeychain(library, createAsyncStorageStandIn());
  await keychain.writeToken('token');
  expect(await keychain.readToken()).toBe('token');

  const reinstalledKeychain = createKeychain(library, createAsyncStorageStandIn());
  expect(await reinstalledKeychain.readToken()).toBeNull();
});
