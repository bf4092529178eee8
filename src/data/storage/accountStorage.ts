import type { FileStorage, KeyValueStorage } from '@adapters/storage';

import { createFileDocument, createValueDocument, type JsonDocument } from './jsonDocument';

/** One account's part of the phone's storage. */
export interface AccountStorage {
  /** A small document, in key-value storage. */
  getValue<Value>(name: string): JsonDocument<Value>;
  /** The names of the small documents that start with `prefix`, sorted. */
  listValueNames(prefix: string): Promise<string[]>;
  /** A document of any size, in a file. */
  getFile<Value>(name: string): JsonDocument<Value>;
  /** The `FileStorage` path of a file or directory of this account. */
  getPath(name: string): string;
  /** Removes all of the account's values and files. */
  clear(): Promise<void>;
}

/** The account's directory for a trip's files. It is removed when the trip is deleted. */
export function getTripDirectoryName(tripId: string): string {
  return `trips/${tripId}`;
}

export function createAccountStorage(
  { files, keyValues }: { files: FileStorage; keyValues: KeyValueStorage },
  userId: string,
): AccountStorage {
  const root = `accounts/${userId}`;
  const getPath = (name: string): string => `${root}/${name}`;

  async function listValueNames(prefix: string): Promise<string[]> {
    const keys = await keyValues.getAllKeys();
    return keys
      .filter((key) => key.startsWith(getPath(prefix)))
      .map((key) => key.slice(getPath('').length))
      .sort();
  }

  return {
    getValue: (name) => createValueDocument(keyValues, getPath(name)),
    listValueNames,
    getFile: (name) => createFileDocument(files, getPath(name)),
    getPath,
    async clear() {
      await files.deletePath(root);
      for (const name of await listValueNames('')) await keyValues.removeItem(getPath(name));
    },
  };
}
