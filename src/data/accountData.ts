import type { Adapters } from '@adapters/adapters';

import type { ApiClient } from './api/apiClient';
import { ConnectionError, isDeletedError } from './api/apiError';
import type { Command } from './commands/command';
import { type CommandQueue, loadCommandQueue } from './commands/commandQueue';
import type { Installation } from './installation';
import { createPointUploader, type PointUploader } from './recording/pointUploader';
import { loadRecorder, type Recorder } from './recording/recorder';
import { loadRecordingRepository, type RecordingRepository } from './recording/recordingRepository';
import { loadRefusalList, type RefusalList } from './refusals';
import { type AccountStorage, createAccountStorage } from './storage/accountStorage';
import { createLocalRemoval, type LocalRemoval } from './trips/localRemoval';
import { loadTripCache, type TripCache } from './trips/tripCache';
import { createTripFetcher, type TripFetcher } from './trips/tripFetcher';
import { createTripRecreation } from './trips/tripRecreation';

/** What a feature needs to store and send one account's data. It never serves another account. */
export interface Account {
  userId: string;
  api: ApiClient;
  commands: CommandQueue;
  installation: Installation;
  refusals: RefusalList;
  storage: AccountStorage;
}

export interface AccountData extends Account {
  localRemoval: LocalRemoval;
  pointUploader: PointUploader;
  recorder: Recorder;
  recordings: RecordingRepository;
  tripCache: TripCache;
  tripFetcher: TripFetcher;
  /** Completes the work that a kill interrupted, and starts the uploads. */
  start(): Promise<void>;
  stop(): void;
}

export interface AccountDataOptions {
  adapters: Adapters;
  api: ApiClient;
  installation: Installation;
  userId: string;
  getUploadIntervalMs(): number;
  /** The commands, the trip cache or the refusals have changed. */
  onDataChange(): void;
  /** The open day's points, a cursor or an upload's state have changed. Called for each fix. */
  onProgress(): void;
  onDayChange(): Promise<void>;
  onTripRemoved(tripId: string): Promise<void>;
  onUnreadMessages(): void;
}

/** Drops late responses too, so that none writes to the storage of a signed-out account. */
function createStoppableClient(api: ApiClient): ApiClient & { stop(): void } {
  let isStopped = false;
  function assertRunning(): void {
    if (isStopped) throw new ConnectionError('The account of this request is no longer active');
  }
  return {
    ...api,
    async send(request, options) {
      assertRunning();
      return api.send(request, options).finally(assertRunning);
    },
    stop() {
      isStopped = true;
    },
  };
}

/** Reads the account's stored data. It sends nothing until `start`. */
export async function loadAccountData(options: AccountDataOptions): Promise<AccountData> {
  const { adapters, installation, userId, onDataChange, onProgress } = options;
  const api = createStoppableClient(options.api);
  const { clock, files, system } = adapters;
  const storage = createAccountStorage(adapters, userId);
  const [commands, recordings, refusals, tripCache] = await Promise.all([
    loadCommandQueue({ api, clock, storage, onChange: onDataChange, onTripHeld: reportRefusal }),
    loadRecordingRepository(files, storage),
    loadRefusalList(storage, () => system.createUuid(), onDataChange),
    loadTripCache(storage, onDataChange),
  ]);
  const stored = {
    ...options,
    api,
    clock,
    files,
    commands,
    recordings,
    refusals,
    storage,
    tripCache,
  };
  const recorder = await loadRecorder({ ...stored, onTrackChange: onProgress });
  const localRemoval = createLocalRemoval({ ...stored, recorder });
  const tripFetcher = createTripFetcher({ ...stored, recorder, localRemoval });
  const pointUploader = createPointUploader({ ...stored, recorder, localRemoval });

  async function reportRefusal({ refusalMessage }: Command): Promise<void> {
    if (refusalMessage !== null) await refusals.add(refusalMessage);
  }

  const requeueLostTrip = createTripRecreation({ ...stored, recorder });
  commands.addOutcomeListener(async (outcome) => {
    if (await requeueLostTrip(outcome)) return;
    const { command, refusal } = outcome;
    if (refusal && !isDeletedError(refusal)) await reportRefusal(command);
  });

  const neededTripIds = new Set([
    ...tripCache.getSnapshot().trips.map(({ id, state }) => (state === 'active' ? id : null)),
    ...[...recordings.getAll(), ...commands.getPending()].map(({ tripId }) => tripId),
  ]);
  for (const tripId of neededTripIds) {
    if (tripId !== null) await tripCache.loadDetail(tripId);
  }

  return {
    userId,
    api,
    commands,
    installation,
    refusals,
    storage,
    localRemoval,
    pointUploader,
    recorder,
    recordings,
    tripCache,
    tripFetcher,
    async start() {
      try {
        for (const command of commands.getPending()) await localRemoval.removeTarget(command);
      } finally {
        await recorder.writeLoop.runNow();
        commands.start();
      }
    },
    stop() {
      [api, commands.loop, pointUploader.loop, recorder.writeLoop].forEach((part) => part.stop());
    },
  };
}
