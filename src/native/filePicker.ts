import type * as FileSystem from '@dr.pogodin/react-native-fs';
import type * as DocumentPicker from '@react-native-documents/picker';
import { toByteArray } from 'base64-js';
import type { FilePicker } from '../shared/services/storage';

export function createFilePicker(
  picker: typeof DocumentPicker,
  fileSystem: typeof FileSystem,
  platform: string,
): FilePicker {
  // Android's document providers also label CSV files as Excel or as binary.
  const androidTypes =
    platform === 'android'
      ? [picker.types.xls, 'text/tab-separated-values', 'application/octet-stream']
      : [];
  const allowedTypes = [picker.types.csv, picker.types.plainText, androidTypes].flat();

  async function readBytes(uri: string): Promise<Uint8Array> {
    const [copy] = await picker.keepLocalCopy({
      files: [{ uri, fileName: 'import.csv' }],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    const path = decodeURIComponent(copy.localUri);
    try {
      return toByteArray(await fileSystem.readFile(path, 'base64'));
    } finally {
      await fileSystem.unlink(path);
    }
  }

  return {
    async pickCsvFile() {
      try {
        const [file] = await picker.pick({ type: allowedTypes });
        return {
          name: file.name ?? 'import.csv',
          sizeBytes: file.size ?? 0,
          readBytes: () => readBytes(file.uri),
        };
      } catch (error) {
        if (picker.isErrorWithCode(error) && error.code === picker.errorCodes.OPERATION_CANCELED) {
          return null;
        }
        throw error;
      }
    },
  };
}
