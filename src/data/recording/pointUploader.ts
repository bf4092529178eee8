import type { Adapters } from '@adapters/adapters';
import type { TrackPoint } from '@core/track/trackPoint';

import type { ApiClient } from '../api/apiClient';
import { type ApiError, isDeletedError, isRefusal } from '../api/apiError';
import type { Schemas } from '../api/apiTypes';
import { hasElapsed } from '../async/deadline';
import { createRetryLoop, type RetryLoop } from '../async/retryLoop';
import type { CommandQueue } from '../commands/commandQueue';
import { createPrivacyCommandSender } from '../commands/privacyCommandSender';
import type { RefusalList } from '../refusals';
import type { LocalRemoval } from '../trips/localRemoval';
import { slicePointsAfter } from './pointLog';
import type { Recorder } from './recorder';
import { countPendingPoints, type Recording } from './recording';
import type { RecordingRepository } from './recordingRepository';

const MAX_BATCH_SIZE = 1000;
/** A full batch is about 130 kB, which takes most of a minute on a 2G connection. */
const BATCH_TIMEOUT_MS = 90_000;

/** Uploads the recordings' points, oldest day first, from each day's cursor. */
export interface PointUploader {
  /** The recordings that have points to upload, apart from those that the server refused. */
  getPendingRecordings(): Recording[];
  countRefusedPoints(): number;
  /** Ignores the interval and the retry delay, and tries refused days again. */
  uploadNow(): Promise<void>;
  loop: RetryLoop;
}

export interface PointUploaderOptions {
  adapters: Adapters;
  api: ApiClient;
  commands: CommandQueue;
  localRemoval: LocalRemoval;
  recorder: Recorder;
  recordings: RecordingRepository;
  refusals: RefusalList;
  getUploadIntervalMs(): number;
  /** Called when a cursor or the loop's state has changed. */
  onProgress(): void;
  onUnreadMessages(): void;
}

export function createPointUploader(options: PointUploaderOptions): PointUploader {
  const { adapters, api, commands, localRemoval, recorder, recordings, refusals } = options;
  const { getUploadIntervalMs, onProgress, onUnreadMessages } = options;
  const { clock, system } = adapters;
  const sendPrivacyCommands = createPrivacyCommandSender(api, commands);
  const refusedDayIds = new Set<string>();
  /** When the open day's last successful upload started; null makes its next upload due. */
  let lastUploadAtMs: number | null = null;
  let isUploadScheduled = false;

  const isRefused = ({ id, tripId }: Recording): boolean =>
    refusedDayIds.has(id) || commands.getHeldTripIds().includes(tripId);

  function getPendingRecordings(): Recording[] {
    return recorder
      .getWrittenRecordings()
      .filter((day) => countPendingPoints(day) > 0 && !isRefused(day));
  }

  function getUncreatedDayIds(): Set<string> {
    const creations = commands
      .getPending()
      .filter((command) => command.endpoint === 'PUT /days/{id}');
    return new Set(creations.map(({ params }) => params.id));
  }

  function isDue({ state }: Recording): boolean {
    if (state !== 'recording' || lastUploadAtMs === null) return true;
    return hasElapsed(clock, lastUploadAtMs, getUploadIntervalMs());
  }

  /** Only the same trip's points qualify, since each trip has its own viewers. */
  function findLatestFix(tripId: string): Schemas['Fix'] | null {
    const point = recorder
      .getWrittenRecordings()
      .filter((day) => day.tripId === tripId && day.lastPoint)
      .at(-1)?.lastPoint;
    if (!point) return null;
    const { lat, lon, altM, timeMs, accuracyM } = point;
    return { lat, lon, altM, timeMs, accuracyM };
  }

  async function uploadBatch(
    { id, tripId, totals }: Recording,
    points: TrackPoint[],
  ): Promise<void> {
    const batteryPercent = await system.getBatteryPercent().catch(() => null);
    // Read first, so that it cannot be newer than a command that is queued during the wait.
    const latestFix = findLatestFix(tripId);
    await sendPrivacyCommands();
    const response = await api.send(
      {
        endpoint: 'POST /days/{id}/points',
        params: { id },
        body: { points, totals, latestFix, batteryPercent },
        acknowledgement: { field: 'dayId', value: id },
      },
      { timeoutMs: BATCH_TIMEOUT_MS },
    );
    const expectedSequence = points.at(-1)?.sequence ?? 0;
    if (response.acknowledgedSequence !== expectedSequence) {
      throw new Error(
        `acknowledgedSequence must be ${expectedSequence}, got ${response.acknowledgedSequence}`,
      );
    }
    if (response.rejectedPoints.length > 0) {
      await refusals.add('A few faulty GPS readings were left out of the uploaded track.');
    }
    if (response.hasUnreadMessages) onUnreadMessages();
  }

  async function uploadDay(recording: Recording): Promise<void> {
    const open = recorder.getOpen();
    const points =
      open?.recording.id === recording.id
        ? open.track.getWrittenPoints()
        : await recordings.getPointLog(recording).readPoints();
    let cursor = recording.acknowledgedSequence;
    const lastSequence = recording.totals.pointCount;
    while (cursor < lastSequence && recordings.find(recording.id)) {
      const batch = slicePointsAfter(points, cursor, MAX_BATCH_SIZE).filter(
        ({ sequence }) => sequence <= lastSequence,
      );
      await uploadBatch(recording, batch);
      // A power cut can leave a gap in the sequence numbers, or an empty batch at the end.
      const nextCursor = batch.at(-1)?.sequence ?? lastSequence;
      const lostPointCount = nextCursor - cursor - batch.length;
      cursor = nextCursor;
      if (lostPointCount > 0) await recorder.skipLostPoints(recording.id, cursor, lostPointCount);
      else await recordings.update(recording.id, { acknowledgedSequence: cursor });
      onProgress();
    }
  }

  async function handleRefusal(recording: Recording, error: ApiError): Promise<void> {
    if (!recordings.find(recording.id)) return;
    if (isDeletedError(error)) {
      await refusals.add('A day that was still uploading has been deleted on another phone.');
      await localRemoval.removeDay(recording);
    } else {
      await refusals.add('A day could not be uploaded. It is still on this phone.');
      refusedDayIds.add(recording.id);
      if (error.status === 404) await recorder.restartUpload(recording.id);
    }
  }

  function findDueRecording(): Recording | undefined {
    const uncreatedDayIds = getUncreatedDayIds();
    return getPendingRecordings().find(
      (day) => day.isCreationQueued && !uncreatedDayIds.has(day.id) && isDue(day),
    );
  }

  async function uploadDuePoints(): Promise<void> {
    for (let recording = findDueRecording(); recording; recording = findDueRecording()) {
      // Points recorded during a slow upload must not wait a further whole interval.
      const startedAtMs = clock.getNowMs();
      try {
        await uploadDay(recording);
      } catch (error) {
        if (!isRefusal(error)) throw error;
        await handleRefusal(recording, error);
      }
      if (recording.state === 'recording') lastUploadAtMs = startedAtMs;
    }
    scheduleIntervalUpload();
  }

  /** Sends the last points even if no further fix arrives to drive the loop. */
  function scheduleIntervalUpload(): void {
    if (isUploadScheduled || getPendingRecordings().every(isDue)) return;
    isUploadScheduled = true;
    clock.scheduleTimeout(() => {
      isUploadScheduled = false;
      void loop.runIfDue();
    }, getUploadIntervalMs());
  }

  const loop = createRetryLoop({ clock, attempt: uploadDuePoints, onSettled: onProgress });

  return {
    getPendingRecordings,
    countRefusedPoints: () =>
      recorder
        .getWrittenRecordings()
        .filter(isRefused)
        .reduce((sum, day) => sum + countPendingPoints(day), 0),
    uploadNow() {
      refusedDayIds.clear();
      lastUploadAtMs = null;
      return loop.runNow();
    },
    loop,
  };
}
