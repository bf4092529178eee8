import type { Adapters } from '@adapters/adapters';
import type { ImageSize, PhotoKey } from '@core/photo/photo';
import { createSerialExecutor } from '@core/serialExecutor';

import type { Account } from '../accountData';
import { getTripDirectoryName } from '../storage/accountStorage';

const PARALLEL_DOWNLOAD_COUNT = 4;

/** The images of one account's photos, in their trips' directories. */
export interface PhotoFiles {
  /** Where a photo that is added on this phone is stored. */
  getDisplayPath(photo: PhotoKey): string;
  /**
   * The URI of the image, downloaded unless this phone has it. Resolves to null if `signal` aborts
   * before the download starts, and rejects if the download fails.
   */
  loadUri(photo: PhotoKey, size: ImageSize, signal: AbortSignal): Promise<string | null>;
  remove(photo: PhotoKey): Promise<void>;
  /** A download that ends after this call is deleted. */
  stop(): void;
}

export function createPhotoFiles(adapters: Adapters, { api, storage }: Account): PhotoFiles {
  const { configuration, files, mediaFiles } = adapters;
  const executors = Array.from({ length: PARALLEL_DOWNLOAD_COUNT }, createSerialExecutor);
  let isStopped = false;

  // A directory for each photo keeps the check for a file independent of the number of photos.
  const getDirectory = ({ id, tripId }: PhotoKey): string =>
    storage.getPath(`${getTripDirectoryName(tripId)}/photos/${id}`);
  const getPath = (photo: PhotoKey, size: ImageSize): string =>
    `${getDirectory(photo)}/${size}.jpg`;
  const remove = (photo: PhotoKey): Promise<void> => files.deletePath(getDirectory(photo));

  /** The display size also serves as a thumbnail. */
  async function findStoredUri(photo: PhotoKey, size: ImageSize): Promise<string | null> {
    const names = await files.listDirectory(getDirectory(photo));
    const storedSize = [size, 'display' as const].find((name) => names.includes(`${name}.jpg`));
    return storedSize ? mediaFiles.getDisplayUri(getPath(photo, storedSize)) : null;
  }

  async function downloadImage(photo: PhotoKey, size: ImageSize): Promise<string | null> {
    await mediaFiles.downloadFile({
      url: `${configuration.apiUrl}/media/${photo.id}/${size}`,
      headers: await api.getAuthorizationHeaders(),
      path: getPath(photo, size),
    });
    if (isStopped) await remove(photo);
    return findStoredUri(photo, size);
  }

  return {
    getDisplayPath: (photo) => getPath(photo, 'display'),
    async loadUri(photo, size, signal) {
      // One photo always takes the same executor, so it is never downloaded twice at once.
      const runSerially = executors[photo.id.charCodeAt(0) % PARALLEL_DOWNLOAD_COUNT];
      const uri = await findStoredUri(photo, size);
      if (uri !== null || !runSerially) return uri;
      return runSerially(async () => {
        if (signal.aborted || isStopped) return null;
        return (await findStoredUri(photo, size)) ?? downloadImage(photo, size);
      });
    },
    remove,
    stop: () => void (isStopped = true),
  };
}
