import { filterByStatus } from '@core/photo/photo';
import { createSerialExecutor } from '@core/serialExecutor';
import { createRetryLoop, type RetryLoop } from '@data/async/retryLoop';
import type { Command } from '@data/commands/command';
import { isPhotoCommand } from '@data/photos/photoCommands';
import { loadPhotoLibrary, type PhotoLibrary } from '@data/photos/photoLibrary';
import { toPhoto } from '@data/photos/photoQueue';
import { isTripCreationPending } from '@data/trips/tripCommands';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { ServiceContext } from '../context';
import { getFailureStatus, type LoadStatus } from '../loadStatus';
import type { ProService } from '../pro/types';
import type { SessionService } from '../session/types';
import type { SyncService } from '../sync/types';
import { createPhotoIntake, type IntakeDependencies } from './photoIntake';
import type { PhotosService, PhotosState } from './types';

const EMPTY_STATE: PhotosState = { photosByTripId: {}, statusByTripId: {}, photoImport: null };

interface PhotosDependencies extends IntakeDependencies {
  pro: ProService;
  session: SessionService;
  sync: SyncService;
}

export function createPhotosService(
  context: ServiceContext,
  dependencies: PhotosDependencies,
): PhotosService {
  const { adapters, events, getAccount } = context;
  const { pro, session, sync, trips } = dependencies;
  const store = createStore<PhotosState>(() => EMPTY_STATE);
  const intake = createPhotoIntake(context, dependencies, store);
  const runImport = createSerialExecutor();
  let library: PhotoLibrary | null = null;
  let lookupLoop: RetryLoop | null = null;
  let publishedCommands: Command[] = [];
  let queuedCount = 0;

  function requireLibrary(): PhotoLibrary {
    if (!library) throw new Error('This action requires a signed-in account');
    return library;
  }

  function publishCounts(): void {
    const photos = Object.values(store.getState().photosByTripId).flat();
    queuedCount = filterByStatus(photos, 'queued').length;
    sync.setHeldPhotoCount(photos.length - queuedCount - filterByStatus(photos, 'uploaded').length);
  }

  function publishTrip(tripId: string): void {
    if (!library) return;
    const photos = library.listPhotos(tripId);
    store.setState((state) => ({ photosByTripId: { ...state.photosByTripId, [tripId]: photos } }));
    publishCounts();
    runDueUploads();
  }

  function publishTrips(): void {
    Object.keys(store.getState().photosByTripId).forEach(publishTrip);
  }

  function runDueUploads(): void {
    if (queuedCount > 0) void library?.uploadLoop.runIfDue();
  }

  async function loadPhotos(tripId: string): Promise<void> {
    const current = library;
    if (!current || store.getState().statusByTripId[tripId] === 'loading') return;
    function setStatus(status: LoadStatus): void {
      if (current !== library) return;
      store.setState((state) => ({
        statusByTripId: { ...state.statusByTripId, [tripId]: status },
      }));
    }
    const isUncreated = isTripCreationPending(current.account.commands, tripId);
    setStatus('loading');
    try {
      await (isUncreated ? current.cache.load(tripId) : current.cache.fetchPhotos(tripId));
      setStatus('loaded');
    } catch (error) {
      setStatus(getFailureStatus(error));
    }
  }

  events.accountChanged.subscribe(async () => {
    library?.stop();
    lookupLoop?.stop();
    library = null;
    store.setState(EMPTY_STATE);
    publishCounts();
    const account = getAccount();
    if (!account) return;
    const loaded = await loadPhotoLibrary({
      account,
      adapters,
      isPro: () => pro.store.getState().status === 'active',
      onChange(tripId) {
        if (account === getAccount()) publishTrip(tripId);
      },
      onProRequired(tripId) {
        void loadPhotos(tripId);
        session.refreshUser().catch(() => undefined);
      },
    });
    library = loaded;
    lookupLoop = createRetryLoop({
      clock: adapters.clock,
      attempt: () => intake.retryLookups(loaded),
    });
    new Set(loaded.queue.getAll().map(({ tripId }) => tripId)).forEach(publishTrip);
  });

  events.dataChanged.subscribe(() => {
    const commands = getAccount()?.commands.getPending().filter(isPhotoCommand) ?? [];
    if (!shallow(commands, publishedCommands)) publishTrips();
    publishedCommands = commands;
    runDueUploads();
  });
  events.fixReceived.subscribe(runDueUploads);
  events.tripDeleted.subscribe((tripId) => library?.removeTrip(tripId));
  events.retryRequested.subscribe(() => {
    library?.clearProRefusals();
    void library?.uploadLoop.runNow();
    void lookupLoop?.runNow();
    if (!adapters.system.isInForeground()) return;
    const activeTripId = trips.store.getState().activeTrip?.id;
    for (const [tripId, status] of Object.entries(store.getState().statusByTripId)) {
      if (status !== 'loaded' || tripId === activeTripId) void loadPhotos(tripId);
    }
  });
  pro.store.subscribe(({ status, proExpiresAtMs }, previous) => {
    if (status === previous.status && proExpiresAtMs === previous.proExpiresAtMs) return;
    if (status === 'active') library?.clearProRefusals();
    publishTrips();
  });
  sync.addPendingCounter(() => queuedCount);

  return {
    store,
    loadPhotos,
    loadImageUri: async (photo, size, signal) =>
      requireLibrary().photoFiles.loadUri(photo, size, signal),
    async sharePhoto(photo) {
      const { photoFiles } = requireLibrary();
      const { signal } = new AbortController();
      if (!(await photoFiles.loadUri(photo, 'display', signal).catch(() => null))) return false;
      await adapters.sharing.shareFile(photoFiles.getDisplayPath(photo), 'jpeg');
      return true;
    },
    async addCameraPhoto(picked) {
      const entry = await intake.addCameraPhoto(requireLibrary(), picked);
      void lookupLoop?.runIfDue();
      return toPhoto(entry);
    },
    async importPhotos(tripId, picked) {
      const current = requireLibrary();
      await runImport(() => intake.importPhotos(current, tripId, picked));
      void lookupLoop?.runIfDue();
    },
    closeImport: () =>
      store.setState(({ photoImport }) => ({
        photoImport: photoImport?.isRunning ? { ...photoImport, isRunning: false } : null,
      })),
    placePhoto: async (photo, position) => requireLibrary().placePhoto(photo, position),
    async retryPhoto({ id }) {
      await requireLibrary().queue.update(id, () => ({ refusalCause: null }));
      void library?.uploadLoop.runNow();
    },
    deletePhoto: async (photo) => requireLibrary().deletePhoto(photo),
  };
}
