import type { FileStorage } from '@adapters/storage';
import { createSerialExecutor } from '@core/serialExecutor';
import type { DayKey } from '@core/trip/trip';

import { type AccountStorage, getTripDirectoryName } from '../storage/accountStorage';
import { type JsonDocument, readCache } from '../storage/jsonDocument';
import { createPointLog, type PointLog } from './pointLog';
import { buildDayGeometry, type DayGeometry, EMPTY_GEOMETRY, type Recording } from './recording';

const NAME_PREFIX = 'recordings/';

/** One account's recordings. The in-memory copy changes only after a write has succeeded. */
export interface RecordingRepository {
  /** Oldest first. */
  getAll(): Recording[];
  find(dayId: string): Recording | undefined;
  add(recording: Recording): Promise<void>;
  /** Does nothing if the recording has been removed. */
  update(dayId: string, changes: Partial<Recording>): Promise<void>;
  /** Removes the recording and its geometry, and keeps its points. */
  remove(day: DayKey): Promise<void>;
  getPointLog(day: DayKey): PointLog;
  /** Empty until the day first ends. */
  getGeometry(dayId: string): DayGeometry;
  saveGeometry(day: DayKey, geometry: DayGeometry): Promise<void>;
}

export async function loadRecordingRepository(
  files: FileStorage,
  storage: AccountStorage,
): Promise<RecordingRepository> {
  const runSerially = createSerialExecutor();
  const recordings = new Map<string, Recording>();
  const geometries = new Map<string, DayGeometry>();

  const getDayName = (day: DayKey): string => `${getTripDirectoryName(day.tripId)}/days/${day.id}`;
  const getPointLog = (day: DayKey): PointLog =>
    createPointLog(files, storage.getPath(getDayName(day)));
  const getGeometryDocument = (day: DayKey): JsonDocument<DayGeometry> =>
    storage.getFile(`${getDayName(day)}.geometry.json`);

  async function loadRecording(name: string): Promise<Recording | null> {
    const recording = await storage.getValue<Recording>(name).read();
    if (recording?.state !== 'ended') return recording;
    const geometry =
      (await readCache(getGeometryDocument(recording))) ??
      buildDayGeometry(await getPointLog(recording).readPoints());
    geometries.set(recording.id, geometry);
    return recording;
  }

  async function writeRecording(recording: Recording): Promise<void> {
    await storage.getValue(NAME_PREFIX + recording.id).write(recording);
    recordings.set(recording.id, recording);
  }

  const names = await storage.listValueNames(NAME_PREFIX);
  const storedRecordings = await Promise.all(names.map(loadRecording));
  // A map keeps its insertion order, so getAll, which runs for each fix, does not need to sort.
  storedRecordings
    .filter((recording) => recording !== null)
    .sort((a, b) => a.startedAtMs - b.startedAtMs)
    .forEach((recording) => recordings.set(recording.id, recording));

  return {
    getAll: () => [...recordings.values()],
    find: (dayId) => recordings.get(dayId),
    add: (recording) => runSerially(() => writeRecording(recording)),
    update: (dayId, changes) =>
      runSerially(async () => {
        const recording = recordings.get(dayId);
        if (recording) await writeRecording({ ...recording, ...changes });
      }),
    remove: (day) =>
      runSerially(async () => {
        await storage.getValue(NAME_PREFIX + day.id).remove();
        recordings.delete(day.id);
        geometries.delete(day.id);
        await getGeometryDocument(day).remove();
      }),
    getPointLog,
    getGeometry: (dayId) => geometries.get(dayId) ?? EMPTY_GEOMETRY,
    async saveGeometry(day, geometry) {
      await getGeometryDocument(day).write(geometry);
      geometries.set(day.id, geometry);
    },
  };
}
