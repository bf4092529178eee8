import type { FileStorage } from '@adapters/storage';
import type { Fix } from '@core/position';
import { createSerialExecutor } from '@core/serialExecutor';
import type { TrackPoint } from '@core/track/trackPoint';
import { createPassivePoint } from '@core/tripMode/passivePoint';

import { createPointLog, type PointLog, slicePointsAfter } from '../recording/pointLog';
import { type AccountStorage, getTripDirectoryName } from '../storage/accountStorage';
import { loadPersistedValue } from '../storage/persistedValue';

interface UploadCursor {
  acknowledgedSequence: number;
  /** Set before each append, so that start-up reads only the files that may have a backlog. */
  mayHaveUnsentPoints: boolean;
}

interface LoadedTrack {
  log: PointLog;
  points: readonly TrackPoint[];
  /** The points after these are only in memory, because a write failed. */
  writtenCount: number;
}

/** The passive points that this phone recorded, in one append-only file per trip. */
export interface PassiveTracks {
  /** The points of the trips that have been loaded, by trip id. */
  getPointsByTripId(): Record<string, readonly TrackPoint[]>;
  loadTrack(tripId: string): Promise<void>;
  /** Points before `gapStartMs` belong to earlier gaps, and the fix is not compared with them. */
  addFix(tripId: string, fix: Fix, gapStartMs: number): Promise<void>;
  getUnsentPoints(tripId: string, limit?: number): TrackPoint[];
  acknowledgePoints(tripId: string, acknowledgedSequence: number): Promise<void>;
  /** The file goes with the trip's directory. */
  removeTrack(tripId: string): Promise<void>;
}

export async function loadPassiveTracks(
  files: FileStorage,
  storage: AccountStorage,
  onChange: () => void,
): Promise<PassiveTracks> {
  const runSerially = createSerialExecutor();
  const tracks = new Map<string, LoadedTrack>();
  const cursors = await loadPersistedValue(
    storage.getValue<Record<string, UploadCursor>>('passiveCursors'),
    {},
  );

  const getCursor = (tripId: string): number => cursors.get()[tripId]?.acknowledgedSequence ?? 0;

  async function readTrack(tripId: string): Promise<LoadedTrack> {
    const loadedTrack = tracks.get(tripId);
    if (loadedTrack) return loadedTrack;
    const log = createPointLog(files, storage.getPath(`${getTripDirectoryName(tripId)}/passive`));
    const points = await log.readPoints();
    const track = { log, points, writtenCount: points.length };
    tracks.set(tripId, track);
    return track;
  }

  async function writeTrack(tripId: string, track: LoadedTrack): Promise<void> {
    const cursor = { acknowledgedSequence: getCursor(tripId), mayHaveUnsentPoints: true };
    await cursors.update((current) =>
      current[tripId]?.mayHaveUnsentPoints ? current : { ...current, [tripId]: cursor },
    );
    await track.log.appendPoints(track.points.slice(track.writtenCount));
    track.writtenCount = track.points.length;
  }

  async function addFix(tripId: string, fix: Fix, gapStartMs: number): Promise<void> {
    const track = await readTrack(tripId);
    const lastPoint = track.points.at(-1);
    const previous = lastPoint && lastPoint.timeMs >= gapStartMs ? lastPoint : undefined;
    const sequence = Math.max(lastPoint?.sequence ?? 0, getCursor(tripId)) + 1;
    const point = fix.timeMs >= gapStartMs && createPassivePoint(fix, previous, sequence);
    if (!point) return;
    track.points = [...track.points, point];
    // On a full disk the point is uploaded from memory, and written with the next one.
    await writeTrack(tripId, track).catch(() => undefined);
    onChange();
  }

  async function acknowledgePoints(tripId: string, acknowledgedSequence: number): Promise<void> {
    const lastPoint = tracks.get(tripId)?.points.at(-1);
    if (!lastPoint) return;
    const mayHaveUnsentPoints = lastPoint.sequence > acknowledgedSequence;
    const cursor = { acknowledgedSequence, mayHaveUnsentPoints };
    await cursors.update((current) => ({ ...current, [tripId]: cursor }));
    onChange();
  }

  async function removeTrack(tripId: string): Promise<void> {
    tracks.delete(tripId);
    onChange();
    await cursors.update((current) =>
      tripId in current
        ? Object.fromEntries(Object.entries(current).filter(([id]) => id !== tripId))
        : current,
    );
  }

  for (const [tripId, { mayHaveUnsentPoints }] of Object.entries(cursors.get())) {
    if (mayHaveUnsentPoints) await readTrack(tripId);
  }

  return {
    getPointsByTripId: () =>
      Object.fromEntries([...tracks].map(([id, { points }]) => [id, points])),
    async loadTrack(tripId) {
      await runSerially(() => readTrack(tripId));
      onChange();
    },
    addFix: (tripId, fix, gapStartMs) => runSerially(() => addFix(tripId, fix, gapStartMs)),
    getUnsentPoints: (tripId, limit = Infinity) =>
      slicePointsAfter(tracks.get(tripId)?.points ?? [], getCursor(tripId), limit),
    acknowledgePoints: (tripId, sequence) => runSerially(() => acknowledgePoints(tripId, sequence)),
    removeTrack: (tripId) => runSerially(() => removeTrack(tripId)),
  };
}
