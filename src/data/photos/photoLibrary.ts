import type { Adapters } from '@adapters/adapters';
import { applyImportLimit, FREE_IMPORT_LIMIT } from '@core/photo/importLimit';
import { comparePhotos, type Photo, type PhotoKey } from '@core/photo/photo';
import type { Position } from '@core/position';

import type { AccountData } from '../accountData';
import { isDeletedError } from '../api/apiError';
import type { RetryLoop } from '../async/retryLoop';
import type { CommandOutcome } from '../commands/command';
import { createPhotoCache, type PhotoCache } from './photoCache';
import {
  applyPhotoCommand,
  createPhotoDeletionCommand,
  createPhotoMoveCommand,
  isDeletedBy,
  isPhotoCommand,
} from './photoCommands';
import { createPhotoFiles, type PhotoFiles } from './photoFiles';
import { loadPhotoQueue, type PhotoEntry, type PhotoQueue, toPhoto } from './photoQueue';
import { createPhotoUploader } from './photoUploader';

/** One account's photos: the server's, and those that only this phone has. */
export interface PhotoLibrary {
  account: AccountData;
  cache: PhotoCache;
  photoFiles: PhotoFiles;
  queue: PhotoQueue;
  uploadLoop: RetryLoop;
  /** Oldest first, with the unsent commands and the import limit applied. */
  listPhotos(tripId: string): Photo[];
  placePhoto(photo: PhotoKey, position: Position): Promise<void>;
  deletePhoto(photo: PhotoKey): Promise<void>;
  /** Lets the imports that the server refused for want of Pro be sent again. */
  clearProRefusals(): void;
  removeTrip(tripId: string): Promise<void>;
  stop(): void;
}

export interface PhotoLibraryOptions {
  account: AccountData;
  adapters: Adapters;
  isPro(): boolean;
  onChange(tripId: string): void;
  /** The server applied the import limit where this phone did not expect it. */
  onProRequired(tripId: string): void;
}

export async function loadPhotoLibrary(options: PhotoLibraryOptions): Promise<PhotoLibrary> {
  const { account, adapters, isPro, onChange } = options;
  const { commands, installation } = account;
  const photoFiles = createPhotoFiles(adapters, account);
  const cache = createPhotoCache(account, photoFiles, onChange);
  const queue = await loadPhotoQueue(account.storage, onChange);
  const proRefusedTripIds = new Set<string>();

  function getImportLimit(tripId: string): number {
    if (proRefusedTripIds.has(tripId)) return 0;
    return isPro() ? Infinity : FREE_IMPORT_LIMIT;
  }

  function listPhotos(tripId: string): Photo[] {
    const entries = queue.getAll().filter((entry) => entry.tripId === tripId);
    const uploaded = cache.get(tripId).filter(({ id }) => !queue.find(id));
    const photos = commands
      .getPending()
      .filter(isPhotoCommand)
      .reduce(applyPhotoCommand, [...uploaded, ...entries.map(toPhoto)]);
    return applyImportLimit(photos.sort(comparePhotos), getImportLimit(tripId));
  }

  async function removeEntries(shouldRemove: (entry: PhotoEntry) => boolean): Promise<void> {
    for (const entry of queue.getAll().filter(shouldRemove)) {
      await photoFiles.remove(entry);
      await queue.remove(entry.id);
    }
  }

  async function handleOutcome({ command, refusal }: CommandOutcome): Promise<void> {
    if (!isPhotoCommand(command) || command.tripId === null) return;
    if (refusal && !isDeletedError(refusal)) return;
    await removeEntries((entry) => isDeletedBy(entry, command));
    proRefusedTripIds.delete(command.tripId);
    await cache.update(command.tripId, (photos) => applyPhotoCommand(photos, command));
  }

  const uploadLoop = createPhotoUploader({
    account,
    adapters,
    cache,
    photoFiles,
    queue,
    listPhotos,
    onProRequired(tripId) {
      proRefusedTripIds.add(tripId);
      onChange(tripId);
      options.onProRequired(tripId);
    },
  });

  commands.addOutcomeListener(handleOutcome);
  // The import limit counts the uploaded photos too.
  for (const { tripId } of queue.getAll()) await cache.load(tripId);

  return {
    account,
    cache,
    photoFiles,
    queue,
    uploadLoop,
    listPhotos,
    async placePhoto(photo, position) {
      await queue.update(photo.id, () => ({ position, isLookupPending: false }));
      if (!cache.get(photo.tripId).some(({ id }) => id === photo.id)) return;
      const changedAtMs = await installation.createChangeTimeMs();
      await commands.enqueue(createPhotoMoveCommand(photo, position, changedAtMs));
    },
    async deletePhoto(photo) {
      // Sent for a queued photo too, since its upload may have reached the server.
      await commands.enqueue(createPhotoDeletionCommand(photo));
      await removeEntries(({ id }) => id === photo.id);
    },
    clearProRefusals() {
      for (const tripId of [...proRefusedTripIds]) {
        proRefusedTripIds.delete(tripId);
        onChange(tripId);
      }
    },
    async removeTrip(tripId) {
      await removeEntries((entry) => entry.tripId === tripId);
      await cache.removeTrip(tripId);
    },
    stop() {
      uploadLoop.stop();
      photoFiles.stop();
    },
  };
}
