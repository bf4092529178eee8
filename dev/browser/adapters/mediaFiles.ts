import type { MediaFileService } from '@adapters/media';
import axios, { type AxiosAdapter } from 'axios';

import { readFileBlob, writeFileBlob } from './storage';

export function createMediaFileService(httpTransport: AxiosAdapter): MediaFileService {
  return {
    getDisplayUri: async (path) => URL.createObjectURL(await readFileBlob(path)),
    async appendFilePart(form, fieldName, path, type) {
      form.append(fieldName, new File([await readFileBlob(path)], getFileName(path), { type }));
    },
    async downloadFile({ url, headers, path }) {
      const options = { adapter: httpTransport, headers, responseType: 'blob' } as const;
      await writeFileBlob(path, (await axios.get<Blob>(url, options)).data);
    },
  };
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
