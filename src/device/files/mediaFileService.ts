import type { MediaFileService } from '@adapters/media';
import { File } from 'expo-file-system';

import {
  getStoredFile,
  preparePartialFile,
  replaceStoredFile,
  requireStoredFile,
} from './storedFile';

export const mediaFileService: MediaFileService = {
  getDisplayUri: async (path) => getStoredFile(path).uri,

  async appendFilePart(form, fieldName, path, mimeType) {
    const { uri, name } = requireStoredFile(path);
    // React Native's FormData takes a file reference, which the DOM types do not describe.
    form.append(fieldName, { uri, name, type: mimeType } as unknown as Blob);
  },

  async downloadFile({ url, headers, path }) {
    // Android streams into the destination, so a failed download leaves part of the file there.
    const partialFile = preparePartialFile(path);
    await File.downloadFileAsync(url, partialFile, { headers, idempotent: true });
    replaceStoredFile(path, partialFile);
  },
};
