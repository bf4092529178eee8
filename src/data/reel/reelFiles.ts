import type { Adapters } from '@adapters/adapters';

import type { Account } from '../accountData';
import type { Schemas } from '../api/apiTypes';
import { getTripDirectoryName } from '../storage/accountStorage';

export class ReelDownloadError extends Error {
  constructor(reelId: string) {
    super(`Reel ${reelId} could not be downloaded or stored`);
    this.name = 'ReelDownloadError';
  }
}

/** Resolves to the video's `FileStorage` path. Only a trip's latest reel stays on the phone. */
export async function downloadReel(
  { configuration, files, mediaFiles }: Adapters,
  { api, storage }: Account,
  { id, tripId, videoUrl }: Schemas['Reel'],
  fileName: string,
): Promise<string> {
  const directory = storage.getPath(`${getTripDirectoryName(tripId)}/reel`);
  const path = `${directory}/${id}/${fileName}`;
  if ((await files.listDirectory(`${directory}/${id}`)).includes(fileName)) return path;
  const headers = await api.getAuthorizationHeaders();
  try {
    await files.deletePath(directory);
    await mediaFiles.downloadFile({ url: configuration.apiUrl + videoUrl, headers, path });
  } catch {
    // The cause is not passed on, because it can hold the token.
    throw new ReelDownloadError(id);
  }
  return path;
}
