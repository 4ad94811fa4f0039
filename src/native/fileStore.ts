import type * as FileSystem from '@dr.pogodin/react-native-fs';
import type { FileStore } from '../shared/services/storage';

/** Callers store relative paths, because iOS moves the document directory on an update. */
export function createFileStore(fileSystem: typeof FileSystem): FileStore {
  const resolvePath = (path: string) => `${fileSystem.DocumentDirectoryPath}/${path}`;

  return {
    async writeFile(path, content, encoding) {
      const absolutePath = resolvePath(path);
      const directory = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
      await fileSystem.mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
      await fileSystem.writeFile(absolutePath, content, encoding);
    },
    readTextFile: path => fileSystem.readFile(resolvePath(path), 'utf8'),
    hasFile: path => fileSystem.exists(resolvePath(path)),
    async removeDirectory(path) {
      if (await fileSystem.exists(resolvePath(path))) {
        await fileSystem.unlink(resolvePath(path));
      }
    },
    getFreeBytes: async () => (await fileSystem.getFSInfo()).freeSpace,
  };
}
