/** Values can have any size, and `setItem` is atomic. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface Keychain {
  readToken(): Promise<string | null>;
  writeToken(accessToken: string): Promise<void>;
  clearToken(): Promise<void>;
}

/** Paths are relative to the app's private directory and must not contain spaces. */
export interface FileStore {
  /** Creates missing directories and replaces an existing file. */
  writeFile(path: string, content: string, encoding: 'utf8' | 'base64'): Promise<void>;
  readTextFile(path: string): Promise<string>;
  hasFile(path: string): Promise<boolean>;
  /** Does nothing when the directory does not exist. */
  removeDirectory(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickCsvFile(): Promise<PickedFile | null>;
}
