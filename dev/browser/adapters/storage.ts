import type { FileStorage, KeyValueStorage, TokenStorage } from '@adapters/storage';
import { createStore, del, delMany, get, keys, set, update } from 'idb-keyval';

import { TOKEN_KEY } from '../pageContract';

/** The part of `localStorage` whose keys start with `prefix`. */
export function createKeyValueStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

export const tokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

/** IndexedDB, with each file's path as its key. Directories exist only as key prefixes. */
const fileDatabase = createStore('daymark-files', 'files');

async function listDescendants(directory: string): Promise<string[]> {
  const paths = await keys<string>(fileDatabase);
  return paths.filter((path) => path.startsWith(`${directory}/`));
}

export const fileStorage: FileStorage = {
  readText: async (path) => (await get<string>(path, fileDatabase)) ?? null,
  writeText: (path, text) => set(path, text, fileDatabase),
  appendText: (path, text) => update<string>(path, (content = '') => content + text, fileDatabase),
  async listDirectory(directory) {
    const paths = await listDescendants(directory);
    const names = paths.map((path) => path.slice(directory.length + 1).replace(/\/.*/, ''));
    return [...new Set(names)];
  },
  async deletePath(path) {
    await del(path, fileDatabase);
    await delMany(await listDescendants(path), fileDatabase);
  },
};

export function writeFileBlob(path: string, blob: Blob): Promise<void> {
  return set(path, blob, fileDatabase);
}

export async function readFileBlob(path: string): Promise<Blob> {
  const content = await get<Blob | string>(path, fileDatabase);
  if (content === undefined) throw new Error(`No file exists at path "${path}".`);
  return typeof content === 'string' ? new Blob([content]) : content;
}
