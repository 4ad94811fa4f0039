import type { Fleet, Member } from '@spanwise/core';
import pLimit from 'p-limit';
import type { Services } from '../shared/services/Services';
import { openStoredDocument, type StoredDocument } from './storedDocument';

/** The device storage of one user's membership of one fleet. */
export interface AccountScope {
  /** Names the scope's `FileStore` directory, and prefixes its storage keys and tile packs. */
  id: string;
  /** As they were when the account was last loaded. The fleet data store has the current ones. */
  fleet: Fleet;
  member: Member;
  /** False after sign-out. Asynchronous work must check this before it updates a store. */
  isOpen(): boolean;
  /** Writes are applied in call order, and are ignored once the scope is closed. */
  openDocument<T>(name: string, formatVersion: number): StoredDocument<T>;
  listDocumentNames(namePrefix: string): Promise<string[]>;
  /** Resolves when the writes that were already requested have finished. */
  close(): Promise<void>;
}

/** A store whose content belongs to the signed-in account. */
export interface AccountScoped {
  openAccount(scope: AccountScope): Promise<void>;
  /** Resets the store's state. The stored documents are kept. */
  closeAccount(): void;
}

function getUserPrefix(userId: string): string {
  return `account.${userId}.`;
}

export function createAccountScope(
  { storage }: Services,
  userId: string,
  fleet: Fleet,
  member: Member,
): AccountScope {
  const id = getUserPrefix(userId) + member.id;
  const keyPrefix = `${id}/`;
  const runTask = pLimit(1);
  let isOpen = true;

  function runWrite(write: () => Promise<void>): Promise<void> {
    return isOpen ? runTask(write) : Promise.resolve();
  }

  return {
    id,
    fleet,
    member,
    isOpen: () => isOpen,
    openDocument<T>(name: string, formatVersion: number): StoredDocument<T> {
      const stored = openStoredDocument<T>(storage, keyPrefix + name, formatVersion);
      return {
        read: () => runTask(() => stored.read()),
        write: value => runWrite(() => stored.write(value)),
        remove: () => runWrite(() => stored.remove()),
      };
    },
    async listDocumentNames(namePrefix) {
      const keys = await storage.getAllKeys();
      return keys
        .filter(key => key.startsWith(keyPrefix + namePrefix))
        .map(key => key.slice(keyPrefix.length));
    },
    close() {
      isOpen = false;
      return runTask(() => Promise.resolve());
    },
  };
}

/** Removes the documents, files and tile packs of each scope of `userId`, except `keptScopeId`. */
export async function removeAccountData(
  { storage, files, tilePacks }: Services,
  userId: string,
  keptScopeId?: string,
): Promise<void> {
  const getScopeId = (key: string) => key.split('/')[0];
  const allKeys = await storage.getAllKeys();
  const keys = allKeys.filter(
    key => key.startsWith(getUserPrefix(userId)) && getScopeId(key) !== keptScopeId,
  );
  // Documents go first, so that an interruption leaves no download that reads as complete.
  await Promise.all(keys.map(key => storage.removeItem(key)));
  for (const scopeId of new Set(keys.map(getScopeId))) {
    await files.removeDirectory(scopeId);
    await tilePacks.deletePacks(`${scopeId}/`);
  }
}
