import { createSerialExecutor } from '@core/serialExecutor';
import type { DayKey } from '@core/trip/trip';

import type { DayGeometry } from '../recording/recording';
import { type AccountStorage, getTripDirectoryName } from '../storage/accountStorage';
import { type JsonDocument, readCache } from '../storage/jsonDocument';
import type { CachedTrip, TripDetail, TripSnapshot } from './tripSnapshot';

/** A day's finest geometry, valid while the day has `pointCount` points. */
export interface DetailedGeometry {
  pointCount: number;
  geometry: DayGeometry;
}

/** The server's trips as last seen, with the commands that it has acknowledged since. */
export interface TripCache {
  getSnapshot(): TripSnapshot;
  /** Stores the list and each detail whose identity changed. Updates run in call order. */
  update(computeSnapshot: (current: TripSnapshot) => TripSnapshot): Promise<void>;
  /** Adds the trip's stored detail, if there is one, to the snapshot. */
  loadDetail(tripId: string): Promise<void>;
  getDetailedGeometry(dayId: string): DetailedGeometry | undefined;
  loadDetailedGeometry(day: DayKey): Promise<void>;
  saveDetailedGeometry(day: DayKey, geometry: DetailedGeometry): Promise<void>;
  removeDetailedGeometry(day: DayKey): Promise<void>;
}

export async function loadTripCache(
  storage: AccountStorage,
  onChange: () => void,
): Promise<TripCache> {
  const runSerially = createSerialExecutor();
  const listDocument = storage.getFile<CachedTrip[]>('trips.json');
  const detailedGeometries = new Map<string, DetailedGeometry>();
  let snapshot: TripSnapshot = { trips: (await readCache(listDocument)) ?? [], details: {} };

  const getDetailDocument = (tripId: string): JsonDocument<TripDetail> =>
    storage.getFile(`${getTripDirectoryName(tripId)}/detail.json`);
  const getGeometryDocument = (day: DayKey): JsonDocument<DetailedGeometry> =>
    storage.getFile(`${getTripDirectoryName(day.tripId)}/days/${day.id}.detail.json`);

  return {
    getSnapshot: () => snapshot,
    update: (computeSnapshot) =>
      runSerially(async () => {
        const nextSnapshot = computeSnapshot(snapshot);
        if (nextSnapshot === snapshot) return;
        for (const [tripId, detail] of Object.entries(nextSnapshot.details)) {
          if (detail !== snapshot.details[tripId]) await getDetailDocument(tripId).write(detail);
        }
        if (nextSnapshot.trips !== snapshot.trips) await listDocument.write(nextSnapshot.trips);
        snapshot = nextSnapshot;
        onChange();
      }),
    loadDetail: (tripId) =>
      runSerially(async () => {
        if (snapshot.details[tripId]) return;
        const detail = await readCache(getDetailDocument(tripId));
        if (!detail) return;
        snapshot = { ...snapshot, details: { ...snapshot.details, [tripId]: detail } };
        onChange();
      }),
    getDetailedGeometry: (dayId) => detailedGeometries.get(dayId),
    async loadDetailedGeometry(day) {
      if (detailedGeometries.has(day.id)) return;
      const geometry = await readCache(getGeometryDocument(day));
      if (!geometry) return;
      detailedGeometries.set(day.id, geometry);
      onChange();
    },
    async saveDetailedGeometry(day, geometry) {
      detailedGeometries.set(day.id, geometry);
      onChange();
      await getGeometryDocument(day).write(geometry);
    },
    removeDetailedGeometry: (day) => getGeometryDocument(day).remove(),
  };
}
