import type { Adapters } from '@adapters/adapters';
import { comparePhotos, filterByStatus, type Photo } from '@core/photo/photo';
import { least } from 'd3-array';

import type { AccountData } from '../accountData';
import { type ApiError, isDeletedError, isRefusal } from '../api/apiError';
import type { Schemas } from '../api/apiTypes';
import { formatTimestamp } from '../api/timestamps';
import { createRetryLoop, type RetryLoop } from '../async/retryLoop';
import { createImageForm, describeImageRefusal, IMAGE_UPLOAD_TIMEOUT_MS } from './imageUpload';
import { parsePhoto, type PhotoCache } from './photoCache';
import { createPhotoMoveCommand } from './photoCommands';
import type { PhotoFiles } from './photoFiles';
import type { PhotoEntry, PhotoQueue } from './photoQueue';

export interface PhotoUploaderOptions {
  account: AccountData;
  adapters: Adapters;
  cache: PhotoCache;
  photoFiles: PhotoFiles;
  queue: PhotoQueue;
  listPhotos(tripId: string): Photo[];
  /** Must make `listPhotos` report the trip's pending imports as `needsPro`. */
  onProRequired(tripId: string): void;
}

/** Uploads the queued photos one at a time, oldest first. */
export function createPhotoUploader(options: PhotoUploaderOptions): RetryLoop {
  const { account, adapters, cache, photoFiles, queue, listPhotos, onProRequired } = options;
  const { api, commands, installation, recordings, refusals } = account;

  /** A trip's commands go first: they create its days, free an import and revoke its link. */
  function findNextEntry(): PhotoEntry | undefined {
    const tripIds = new Set<string | null>(queue.getAll().map(({ tripId }) => tripId));
    for (const { tripId } of commands.getPending()) tripIds.delete(tripId);
    const photos = [...tripIds]
      .flatMap((tripId) => (tripId === null ? [] : filterByStatus(listPhotos(tripId), 'queued')))
      .filter(({ dayId }) => dayId === null || recordings.find(dayId)?.isCreationQueued !== false);
    const photo = least(photos, comparePhotos);
    return photo && queue.find(photo.id);
  }

  function createForm(entry: PhotoEntry): Promise<FormData> {
    const { id, tripId, dayId, position, takenAtMs, source, fingerprint, byteCount } = entry;
    return createImageForm(
      adapters.mediaFiles,
      { path: photoFiles.getDisplayPath(entry), byteCount },
      { id, tripId, dayId, ...position, takenAt: formatTimestamp(takenAtMs), source, fingerprint },
    );
  }

  async function markRefused(id: string, changes: Partial<PhotoEntry>): Promise<void> {
    if (!queue.find(id)) return;
    await queue.update(id, () => changes);
    await refusals.add('A photo could not be uploaded. It is still on this phone.');
  }

  async function handleRefusal(entry: PhotoEntry, error: ApiError): Promise<void> {
    if (error.code === 'pro_required') {
      onProRequired(entry.tripId);
    } else if (error.code === 'duplicate_photo') {
      await cache.fetchPhotos(entry.tripId);
      await queue.remove(entry.id);
      await photoFiles.remove(entry);
    } else if (isDeletedError(error)) {
      const refusalCause = 'It, or its day, was deleted on another phone.';
      await markRefused(entry.id, { refusalCause, dayId: null });
    } else {
      await markRefused(entry.id, { refusalCause: describeImageRefusal(error) });
    }
  }

  /** The user may have moved or deleted the photo since the server received it. */
  async function handleAcknowledgement(photo: Schemas['Photo']): Promise<void> {
    if (!queue.find(photo.id)) return;
    await cache.put(parsePhoto(photo));
    const position = queue.find(photo.id)?.position;
    if (position && (position.lat !== photo.lat || position.lon !== photo.lon)) {
      const changedAtMs = await installation.createChangeTimeMs();
      await commands.enqueue(createPhotoMoveCommand(photo, position, changedAtMs));
    }
    await queue.remove(photo.id);
  }

  async function uploadEntry(entry: PhotoEntry): Promise<void> {
    const body = await createForm(entry).catch(() => null);
    if (!body) return markRefused(entry.id, { refusalCause: 'Its file could not be read.' });
    try {
      const acknowledgement = { field: 'id', value: entry.id } as const;
      const timeout = { timeoutMs: IMAGE_UPLOAD_TIMEOUT_MS };
      await handleAcknowledgement(
        await api.send({ endpoint: 'POST /media', body, acknowledgement }, timeout),
      );
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await handleRefusal(entry, error);
    }
  }

  return createRetryLoop({
    clock: adapters.clock,
    async attempt() {
      for (let entry = findNextEntry(); entry; entry = findNextEntry()) await uploadEntry(entry);
    },
  });
}
