import type { PickedPhoto } from '@adapters/photos';
import { MINUTE_MS } from '@core/durations';
import { findPhotoDay, resolvePhotoTime, toKnownPosition } from '@core/photo/placement';
import type { Day } from '@core/trip/trip';
import type { PhotoLibrary } from '@data/photos/photoLibrary';
import type { PhotoEntry } from '@data/photos/photoQueue';
import { createTrackLookup, type TrackLookup } from '@data/photos/trackLookup';
import { sort } from 'd3-array';
import type { StoreApi } from 'zustand/vanilla';

import type { ServiceContext } from '../context';
import type { RecordingService } from '../recording/types';
import type { TripModeService } from '../tripMode/types';
import type { TripsService } from '../trips/types';
import type { ImportFailure, PhotoImport, PhotosState } from './types';

/** An older fix is not where a camera photo was taken. */
const MAX_FIX_AGE_MS = 5 * MINUTE_MS;
const MAX_FINGERPRINT_LENGTH = 200;

type PhotoDraft = Omit<PhotoEntry, 'id' | 'byteCount' | 'refusalCause'>;

class UnreadableImageError extends Error {}

export interface IntakeDependencies {
  recording: RecordingService;
  tripMode: TripModeService;
  trips: TripsService;
}

/** Turns picked images into queued photos, and places them. */
export interface PhotoIntake {
  addCameraPhoto(library: PhotoLibrary, picked: PickedPhoto): Promise<PhotoEntry>;
  importPhotos(
    library: PhotoLibrary,
    tripId: string,
    picked: readonly PickedPhoto[],
  ): Promise<void>;
  /** Places the photos whose track could not be read before. Rejects if one still cannot. */
  retryLookups(library: PhotoLibrary): Promise<void>;
}

/** Android's asset ids are small numbers that repeat across phones, so the time is included. */
function createFingerprint({ localTime, sourceId }: PickedPhoto): string {
  return `${localTime ?? ''}/${sourceId}`.slice(-MAX_FINGERPRINT_LENGTH);
}

export function createPhotoIntake(
  { adapters, getAccount }: ServiceContext,
  { recording, tripMode, trips }: IntakeDependencies,
  store: StoreApi<PhotosState>,
): PhotoIntake {
  const { clock } = adapters;
  const getDays = (tripId: string): Day[] | undefined =>
    trips.store.getState().daysByTripId[tripId];

  function isTripAvailable({ account }: PhotoLibrary, tripId: string): boolean {
    return account === getAccount() && trips.store.getState().trips.some(({ id }) => id === tripId);
  }

  async function lookUpPosition(draft: PhotoDraft, lookUp: TrackLookup): Promise<PhotoDraft> {
    if (!draft.isLookupPending) return draft;
    const days = getDays(draft.tripId);
    await tripMode.loadPoints(draft.tripId);
    const passivePoints = tripMode.store.getState().pointsByTripId[draft.tripId] ?? [];
    const position =
      days && (await lookUp(days, passivePoints, draft.takenAtMs).catch(() => undefined));
    if (!days || position === undefined) return draft;
    const dayId = draft.dayId ?? findPhotoDay(days, draft.takenAtMs)?.id ?? null;
    return { ...draft, dayId, position, isLookupPending: false };
  }

  async function addPhoto(
    library: PhotoLibrary,
    picked: PickedPhoto,
    draft: PhotoDraft,
  ): Promise<PhotoEntry> {
    const key = { id: adapters.system.createUuid(), tripId: draft.tripId };
    try {
      const { byteCount } = await adapters.photos
        .storePhoto(picked, library.photoFiles.getDisplayPath(key))
        .catch(() => Promise.reject(new UnreadableImageError('storePhoto rejected')));
      if (!isTripAvailable(library, key.tripId)) throw new Error('The trip is no longer available');
      const entry = { ...draft, ...key, byteCount, refusalCause: null };
      await library.queue.add(entry);
      return entry;
    } catch (error) {
      await library.photoFiles.remove(key);
      throw error;
    }
  }

  function createImportDraft(tripId: string, picked: PickedPhoto): PhotoDraft {
    const days = getDays(tripId) ?? [];
    const timeMs = resolvePhotoTime(picked, days, clock.getTimeZone());
    const position = toKnownPosition(picked.position);
    return {
      tripId,
      dayId: timeMs === null ? null : (findPhotoDay(days, timeMs)?.id ?? null),
      position,
      takenAtMs: timeMs ?? clock.getNowMs(),
      source: 'import',
      fingerprint: createFingerprint(picked),
      isLookupPending: position === null && timeMs !== null,
    };
  }

  function updateImport(computeChanges: (current: PhotoImport) => Partial<PhotoImport>): void {
    store.setState(({ photoImport }) => ({
      photoImport: photoImport && { ...photoImport, ...computeChanges(photoImport) },
    }));
  }

  async function importPhotos(
    library: PhotoLibrary,
    tripId: string,
    selection: readonly PickedPhoto[],
  ): Promise<void> {
    const counts = { totalCount: selection.length, processedCount: 0, duplicateCount: 0 };
    store.setState({
      photoImport: { ...counts, tripId, addedIds: [], failures: [], isRunning: true },
    });
    await library.cache.load(tripId);
    if (!getDays(tripId)) await trips.loadTrip(tripId);

    const lookUp = createTrackLookup(library.account);
    const fingerprints = new Set(library.listPhotos(tripId).map(({ fingerprint }) => fingerprint));
    const items = selection.map((picked, index) => ({ picked, photoNumber: index + 1 }));
    for (const { picked, photoNumber } of sort(items, (item) => item.picked.localTime ?? '')) {
      if (!store.getState().photoImport?.isRunning || !isTripAvailable(library, tripId)) return;
      const draft = createImportDraft(tripId, picked);
      if (fingerprints.has(draft.fingerprint)) {
        updateImport(({ duplicateCount }) => ({ duplicateCount: duplicateCount + 1 }));
      } else {
        try {
          const { id } = await addPhoto(library, picked, await lookUpPosition(draft, lookUp));
          fingerprints.add(draft.fingerprint);
          updateImport(({ addedIds }) => ({ addedIds: [...addedIds, id] }));
        } catch (error) {
          const cause = error instanceof UnreadableImageError ? 'unreadable' : 'storageFull';
          const failure: ImportFailure = { photoNumber, cause };
          updateImport(({ failures }) => ({ failures: [...failures, failure] }));
        }
      }
      updateImport(({ processedCount }) => ({ processedCount: processedCount + 1 }));
    }
  }

  return {
    async addCameraPhoto(library, picked) {
      const { activeTrip } = trips.store.getState();
      if (!activeTrip) throw new Error('addCameraPhoto requires an active trip');
      const { openDay, position: fix } = recording.store.getState();
      const isFixCurrent = fix && Math.abs(clock.getNowMs() - fix.timeMs) <= MAX_FIX_AGE_MS;
      const position =
        toKnownPosition(isFixCurrent ? fix : null) ?? toKnownPosition(picked.position);
      const draft: PhotoDraft = {
        tripId: activeTrip.id,
        dayId: openDay?.id ?? null,
        position,
        takenAtMs: clock.getNowMs(),
        source: 'camera',
        fingerprint: null,
        isLookupPending: position === null,
      };
      const lookUp = createTrackLookup(library.account);
      return addPhoto(library, picked, await lookUpPosition(draft, lookUp));
    },
    importPhotos: (library, tripId, selection) =>
      importPhotos(library, tripId, selection).finally(() =>
        updateImport(() => ({ isRunning: false })),
      ),
    async retryLookups({ account, queue }) {
      const listPending = (): PhotoEntry[] => queue.getAll().filter((item) => item.isLookupPending);
      const lookUp = createTrackLookup(account);
      for (const tripId of new Set(listPending().map((entry) => entry.tripId))) {
        if (!getDays(tripId)) await trips.loadTrip(tripId);
      }
      for (const entry of sort(listPending(), ({ takenAtMs }) => takenAtMs)) {
        const { dayId, position, isLookupPending } = await lookUpPosition(entry, lookUp);
        if (isLookupPending || account !== getAccount()) continue;
        // The user may have placed the photo meanwhile.
        await queue.update(entry.id, (current) => ({
          dayId,
          position: current.position ?? position,
          isLookupPending,
        }));
      }
      const pendingCount = listPending().length;
      if (pendingCount > 0) throw new Error(`${pendingCount} track lookups failed`);
    },
  };
}
