import type { Adapters } from '@adapters/adapters';
import type { Fix } from '@core/position';
import { createSerialExecutor } from '@core/serialExecutor';
import { EMPTY_TOTALS } from '@core/track/totals';
import type { DayState } from '@core/trip/trip';

import { createRetryLoop, type RetryLoop } from '../async/retryLoop';
import type { Command } from '../commands/command';
import type { CommandQueue } from '../commands/commandQueue';
import type { Installation } from '../installation';
import { createDayCreationCommand, createDayStateCommand } from '../trips/tripCommands';
import { loadOpenTrack, type OpenTrack } from './openTrack';
import type { Recording } from './recording';
import type { RecordingRepository } from './recordingRepository';

export interface OpenRecording {
  recording: Recording;
  track: OpenTrack;
}

/** Records one account's open day. Operations run in call order and need no network. */
export interface Recorder {
  getOpen(): OpenRecording | null;
  /** All recordings, the open one with the totals and last point that are now on disk. */
  getWrittenRecordings(): Recording[];
  /** Does nothing if a day is open. The day starts now, or at `minStartedAtMs` if that is later. */
  startDay(tripId: string, minStartedAtMs: number): Promise<void>;
  /** Does nothing unless `dayId` is the open day. */
  setDayState(dayId: string, state: DayState): Promise<void>;
  /** Resumes an ended day. Does nothing if a day is open. */
  reopenDay(dayId: string): Promise<void>;
  /** Queues a day whose points are already in its log. An open day is not affected. */
  addEndedDay(recording: Recording): Promise<void>;
  /** Never rejects: points that cannot be written are held, and `writeLoop` retries. */
  addFixes(fixes: readonly Fix[]): Promise<void>;
  /** Moves the cursor past points that are not in the log, and lowers the `finalPointCount`. */
  skipLostPoints(dayId: string, acknowledgedSequence: number, pointCount: number): Promise<void>;
  /** Queues the day's creation, state and points again, for a server that does not have the day. */
  restartUpload(dayId: string): Promise<void>;
  removeRecordings(shouldRemove: (recording: Recording) => boolean): Promise<void>;
  writeLoop: RetryLoop;
}

export interface RecorderOptions {
  adapters: Adapters;
  commands: CommandQueue;
  installation: Installation;
  recordings: RecordingRepository;
  /** Called when points were added or `writeLoop` made an attempt. */
  onTrackChange(): void;
  /** Awaited after a day has started, changed state or been removed. */
  onDayChange(): Promise<void>;
}

function getProgress(track: OpenTrack): Pick<Recording, 'totals' | 'lastPoint'> {
  return { totals: track.getWrittenTotals(), lastPoint: track.getWrittenPoints().at(-1) ?? null };
}

/** The server counts a day as fully uploaded once it has `finalPointCount` points. */
function createStateCommand(recording: Recording): Command {
  const pointCount = recording.totals.pointCount - recording.lostPointCount;
  return createDayStateCommand({ ...recording, totals: { ...recording.totals, pointCount } });
}

export async function loadRecorder(options: RecorderOptions): Promise<Recorder> {
  const { adapters, commands, installation, recordings, onTrackChange, onDayChange } = options;
  const { clock, system } = adapters;
  const runSerially = createSerialExecutor();
  let openDay: { id: string; track: OpenTrack } | null = null;
  let hasUnqueuedChanges = true;

  const loadTrack = (recording: Recording): Promise<OpenTrack> =>
    loadOpenTrack(recording, recordings.getPointLog(recording));

  function getOpen(): OpenRecording | null {
    const recording = openDay && recordings.find(openDay.id);
    return openDay && recording ? { recording, track: openDay.track } : null;
  }

  async function queueChanges(): Promise<void> {
    for (const recording of recordings.getAll()) {
      if (recording.isCreationQueued && recording.isStateQueued) continue;
      if (!recording.isCreationQueued) await commands.enqueue(createDayCreationCommand(recording));
      if (!recording.isStateQueued) await commands.enqueue(createStateCommand(recording));
      await recordings.update(recording.id, { isCreationQueued: true, isStateQueued: true });
    }
    hasUnqueuedChanges = false;
  }

  const writeLoop = createRetryLoop({
    clock,
    attempt: () =>
      runSerially(async () => {
        await openDay?.track.writePoints();
        if (hasUnqueuedChanges) await queueChanges();
      }),
    onSettled: onTrackChange,
  });

  async function changeDays(change: () => Promise<void>): Promise<void> {
    await runSerially(async () => {
      hasUnqueuedChanges = true;
      await change();
    });
    await writeLoop.runNow();
    await onDayChange();
  }

  async function startDay(tripId: string, minStartedAtMs: number): Promise<void> {
    if (openDay) return;
    const recording: Recording = {
      id: system.createUuid(),
      tripId,
      installationId: installation.id,
      startedAtMs: Math.max(clock.getNowMs(), minStartedAtMs),
      timeZone: clock.getTimeZone(),
      state: 'recording',
      endedAtMs: null,
      pausedAtMs: null,
      changedAtMs: 0,
      isCreationQueued: false,
      isStateQueued: true,
      totals: EMPTY_TOTALS,
      lastPoint: null,
      acknowledgedSequence: 0,
      lostPointCount: 0,
    };
    const track = await loadTrack(recording);
    await recordings.add(recording);
    track.startSegment(clock.getNowMs());
    openDay = { id: recording.id, track };
  }

  async function writeDayState(dayId: string, state: DayState): Promise<void> {
    const recording = recordings.find(dayId);
    if (!recording || recording.state === state) return;
    const track = openDay?.track ?? (await loadTrack(recording));
    const isEnding = state === 'ended';
    await track.writePoints();
    if (isEnding) await recordings.saveGeometry(recording, track.buildGeometry());
    await recordings.update(dayId, {
      state,
      endedAtMs: isEnding ? Math.max(clock.getNowMs(), recording.startedAtMs) : null,
      pausedAtMs: state === 'paused' ? clock.getNowMs() : null,
      changedAtMs: await installation.createChangeTimeMs(),
      isStateQueued: false,
      ...getProgress(track),
    });
    track.startSegment(clock.getNowMs());
    openDay = isEnding ? null : { id: dayId, track };
  }

  /** Only `ended` is sent again, since any other state could undo another phone's End day. */
  function requeueState(
    dayId: string,
    computeChanges: (recording: Recording) => Partial<Recording>,
  ): Promise<void> {
    return changeDays(async () => {
      const recording = recordings.find(dayId);
      if (!recording) return;
      const stateChanges = recording.state === 'ended' && {
        isStateQueued: false,
        changedAtMs: await installation.createChangeTimeMs(),
      };
      await recordings.update(dayId, { ...computeChanges(recording), ...stateChanges });
    });
  }

  async function removeRecordings(shouldRemove: (recording: Recording) => boolean): Promise<void> {
    for (const recording of recordings.getAll().filter(shouldRemove)) {
      try {
        await recordings.remove(recording);
      } finally {
        if (!getOpen()) openDay = null;
      }
    }
  }

  const interruptedRecording = recordings.getAll().find(({ state }) => state !== 'ended');
  if (interruptedRecording) {
    openDay = { id: interruptedRecording.id, track: await loadTrack(interruptedRecording) };
  }

  return {
    getOpen,
    getWrittenRecordings: () =>
      recordings
        .getAll()
        .map((day) => (day.id === openDay?.id ? { ...day, ...getProgress(openDay.track) } : day)),
    startDay: (tripId, minStartedAtMs) => changeDays(() => startDay(tripId, minStartedAtMs)),
    setDayState: (dayId, state) =>
      changeDays(async () => {
        if (openDay?.id === dayId) await writeDayState(dayId, state);
      }),
    reopenDay: (dayId) =>
      changeDays(async () => {
        if (!openDay) await writeDayState(dayId, 'recording');
      }),
    addEndedDay: (recording) => changeDays(() => recordings.add(recording)),
    async addFixes(fixes) {
      await runSerially(async () => {
        const open = getOpen();
        if (open?.recording.state === 'recording') fixes.forEach(open.track.addFix);
      });
      await writeLoop.runNow();
    },
    skipLostPoints: (dayId, acknowledgedSequence, pointCount) =>
      requeueState(dayId, ({ lostPointCount }) => ({
        acknowledgedSequence,
        lostPointCount: lostPointCount + pointCount,
      })),
    restartUpload: (dayId) =>
      requeueState(dayId, () => ({
        isCreationQueued: false,
        acknowledgedSequence: 0,
        lostPointCount: 0,
      })),
    async removeRecordings(shouldRemove) {
      if (recordings.getAll().some(shouldRemove)) {
        await changeDays(() => removeRecordings(shouldRemove));
      }
    },
    writeLoop,
  };
}
