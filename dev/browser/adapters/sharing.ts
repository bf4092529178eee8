import type { SharingService } from '@adapters/sharing';

import type { BrowserSimulator } from '../browserSimulator';
import { getFileName } from './mediaFiles';
import { readFileBlob } from './storage';

/** Text goes to the simulator's panel, and a file becomes a download. */
export function createSharingService({ output }: BrowserSimulator): SharingService {
  return {
    copyText: async (copiedText) => output.setState({ copiedText }),
    shareText: async (sharedText) => output.setState({ sharedText }),
    async shareFile(path) {
      const href = URL.createObjectURL(await readFileBlob(path));
      Object.assign(document.createElement('a'), { href, download: getFileName(path) }).click();
    },
  };
}
