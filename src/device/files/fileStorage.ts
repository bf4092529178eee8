import type { FileStorage } from '@adapters/storage';
import { Directory, File, Paths } from 'expo-file-system';

import {
  createParentDirectory,
  getStoredFile,
  PARTIAL_SUFFIX,
  preparePartialFile,
  replaceStoredFile,
  STAGED_SUFFIX,
} from './storedFile';

/** Each method makes only synchronous native calls, so no two of them interleave. */
export const fileStorage: FileStorage = {
  async readText(path) {
    const file = getStoredFile(path);
    return file.exists ? file.textSync() : null;
  },

  async writeText(path, text) {
    const partialFile = preparePartialFile(path);
    partialFile.write(text);
    replaceStoredFile(path, partialFile);
  },

  async appendText(path, text) {
    const file = getStoredFile(path);
    if (!file.exists) createParentDirectory(file);
    file.write(text, { append: true });
  },

  async listDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (!directory.exists) return [];
    const names = directory
      .list()
      .map((entry) => entry.name)
      .filter((name) => !name.endsWith(PARTIAL_SUFFIX))
      .map((name) => (name.endsWith(STAGED_SUFFIX) ? name.slice(0, -STAGED_SUFFIX.length) : name));
    return [...new Set(names)];
  },

  async deletePath(path) {
    const entries = [
      new File(Paths.document, path + PARTIAL_SUFFIX),
      getStoredFile(path),
      new Directory(Paths.document, path),
    ];
    entries.filter((entry) => entry.exists).forEach((entry) => entry.delete());
  },
};
