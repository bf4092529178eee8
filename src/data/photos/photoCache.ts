import type { Photo } from '@core/photo/photo';
import { createSerialExecutor } from '@core/serialExecutor';

import type { Account } from '../accountData';
import type { Schemas } from '../api/apiTypes';
import { getTripDirectoryName } from '../storage/accountStorage';
import { type JsonDocument, readCache } from '../storage/jsonDocument';
import type { PhotoFiles } from './photoFiles';

/** The server's photos of each trip, as last seen. */
export interface PhotoCache {
  /** Empty until `load`, `update` or `fetchPhotos` has read the trip's list. */
  get(tripId: string): readonly Photo[];
  load(tripId: string): Promise<void>;
  /** Deletes the files of the photos that leave the list. */
  update(tripId: string, computePhotos: (photos: Photo[]) => Photo[]): Promise<void>;
  /** Replaces the photo with the same id, or adds it. */
  put(photo: Photo): Promise<void>;
  fetchPhotos(tripId: string): Promise<void>;
  /** Also discards responses that arrive later. */
  removeTrip(tripId: string): Promise<void>;
}

export function parsePhoto(photo: Schemas['Photo']): Photo {
  const { id, tripId, dayId, lat, lon, source, fingerprint } = photo;
  return {
    id,
    tripId,
    dayId,
    position: { lat, lon },
    takenAtMs: Date.parse(photo.takenAt),
    source,
    fingerprint,
    status: 'uploaded',
    refusalCause: null,
  };
}

/** A response can predate the changes that were acknowledged while it was in flight. */
function mergeResponse(fetched: Photo[], before: readonly Photo[], current: Photo[]): Photo[] {
  const [beforeSet, currentSet] = [new Set(before), new Set(current)];
  const added = current.filter((photo) => !beforeSet.has(photo));
  const removed = before.filter((photo) => !currentSet.has(photo));
  const changedIds = new Set([...added, ...removed].map(({ id }) => id));
  return [...fetched.filter(({ id }) => !changedIds.has(id)), ...added];
}

export function createPhotoCache(
  { api, storage }: Account,
  photoFiles: PhotoFiles,
  onChange: (tripId: string) => void,
): PhotoCache {
  const runSerially = createSerialExecutor();
  const lists = new Map<string, Photo[]>();
  const removedTripIds = new Set<string>();

  const get = (tripId: string): Photo[] => lists.get(tripId) ?? [];
  const getDocument = (tripId: string): JsonDocument<Photo[]> =>
    storage.getFile(`${getTripDirectoryName(tripId)}/photos.json`);

  function update(tripId: string, computePhotos: (photos: Photo[]) => Photo[]): Promise<void> {
    return runSerially(async () => {
      if (removedTripIds.has(tripId)) return;
      const previous = lists.get(tripId) ?? (await readCache(getDocument(tripId))) ?? [];
      const next = computePhotos(previous);
      if (next === lists.get(tripId)) return;
      if (next !== previous) {
        const keptIds = new Set(next.map(({ id }) => id));
        for (const photo of previous) if (!keptIds.has(photo.id)) await photoFiles.remove(photo);
        await getDocument(tripId).write(next);
      }
      lists.set(tripId, next);
      onChange(tripId);
    });
  }

  const load = (tripId: string): Promise<void> => update(tripId, (photos) => photos);

  return {
    get,
    load,
    update,
    put: (photo) =>
      update(photo.tripId, (photos) => [...photos.filter(({ id }) => id !== photo.id), photo]),
    async fetchPhotos(tripId) {
      await load(tripId);
      const before = get(tripId);
      const { photos } = await api.send({
        endpoint: 'GET /trips/{id}/photos',
        params: { id: tripId },
        acknowledgement: { field: 'tripId', value: tripId },
      });
      await update(tripId, (current) => {
        const merged = mergeResponse(photos.map(parsePhoto), before, current);
        return JSON.stringify(merged) === JSON.stringify(current) ? current : merged;
      });
    },
    removeTrip: (tripId) =>
      runSerially(async () => {
        removedTripIds.add(tripId);
        lists.delete(tripId);
        onChange(tripId);
      }),
  };
}
