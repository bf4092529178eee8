import type { Adapters } from '@adapters/adapters';
import type { Closure } from '@core/route/route';

import type { Account } from '../accountData';
import { getRouteDirectoryName } from './routeRepository';

/** The files of closures' photos, which are kept so that they can be seen offline. */
export interface ClosurePhotos {
  /** Where the photo of this phone's report stays until it has been uploaded. */
  getReportPath(closureId: string): string;
  hasReportPhoto(closureId: string): Promise<boolean>;
  /** Downloads the photo unless it is stored, and resolves to its path. */
  fetchPhoto(routeId: string, closure: Closure): Promise<string>;
  removePhotosExcept(routeId: string, closures: readonly Closure[]): Promise<void>;
}

const getFileName = (closureId: string): string => `${closureId}.jpg`;

export function createClosurePhotos(
  { configuration, files, mediaFiles }: Adapters,
  { api, storage }: Account,
): ClosurePhotos {
  const reportDirectoryPath = storage.getPath('closure-reports');
  const getReportPath = (closureId: string): string =>
    `${reportDirectoryPath}/${getFileName(closureId)}`;
  const getDirectoryPath = (routeId: string): string =>
    storage.getPath(`${getRouteDirectoryName(routeId)}/photos`);

  return {
    getReportPath,
    hasReportPhoto: async (closureId) =>
      (await files.listDirectory(reportDirectoryPath)).includes(getFileName(closureId)),
    async fetchPhoto(routeId, { id, isPending }) {
      if (isPending) return getReportPath(id);
      const path = `${getDirectoryPath(routeId)}/${getFileName(id)}`;
      const storedNames = await files.listDirectory(getDirectoryPath(routeId));
      if (!storedNames.includes(getFileName(id))) {
        const url = `${configuration.apiUrl}/closures/${id}/photo/thumbnail`;
        await mediaFiles.downloadFile({ url, path, headers: await api.getAuthorizationHeaders() });
      }
      return path;
    },
    async removePhotosExcept(routeId, closures) {
      for (const name of await files.listDirectory(getDirectoryPath(routeId))) {
        const isNeeded = closures.some(({ id }) => name.startsWith(id));
        if (!isNeeded) await files.deletePath(`${getDirectoryPath(routeId)}/${name}`);
      }
    },
  };
}
