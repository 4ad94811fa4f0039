import { expect, test, vi } from 'vitest';
import { createFilePicker } from '../../src/native/filePicker';

function createFixture(overrides = {}) {
  const picker = {
    types: { csv: ['text/csv'], plainText: 'text/plain' },
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
    isErrorWithCode: error => 'code' in error,
    pick: async () => [{ uri: 'content://documents/1', name: 'bridges.csv', size: 2 }],
    keepLocalCopy: async () => [{ status: 'success', localUri: 'file:///cache%20dir/import.csv' }],
    ...overrides,
  };
  const fileSystem = { readFile: vi.fn(async () => '//4='), unlink: vi.fn() };
  return { fileSystem, filePicker: createFilePicker(picker, fileSystem, 'android') };
}

test('reads the exact bytes of the decoded local path', async () => {
  const { filePicker, fileSystem } = createFixture();
  const file = await filePicker.pickCsvFile();
  expect(await file.readBytes()).toEqual(Uint8Array.of(0xff, 0xfe));
  expect(fileSystem.readFile).toHaveBeenCalledWith('file:///cache dir/import.csv', 'base64');
});

test('cancelling resolves to null', async () => {
  const { filePicker } = createFixture({
    pick: () => Promise.reject({ code: 'OPERATION_CANCELED' }),
  });
  expect(await filePicker.pickCsvFile()).toBeNull();
});

test('a failed copy rejects', async () => {
  const { filePicker } = createFixture({
    keepLocalCopy: async () => [{ status: 'error', copyError: 'ENOSPC' }],
  });
  const file = await filePicker.pickCsvFile();
  await expect(file.readBytes()).rejects.toThrow('ENOSPC');
});
