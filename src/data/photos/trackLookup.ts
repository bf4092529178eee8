import { findPositionByTime, listNearbyDays } from '@core/photo/placement';
import type { Position } from '@core/position';
import type { TrackPoint } from '@core/track/trackPoint';
import type { Day } from '@core/trip/trip';

import type { AccountData } from '../accountData';
import { ConnectionError } from '../api/apiError';

/** Null when no point is near `timeMs`. Rejects when the points need the server and it fails. */
export type TrackLookup = (
  days: readonly Day[],
  passivePoints: readonly TrackPoint[],
  timeMs: number,
) => Promise<Position | null>;

/** For one batch of photos in time order: it keeps only the points of the latest lookup. */
export function createTrackLookup({ api, recordings }: AccountData): TrackLookup {
  let pointsByDayId = new Map<string, TrackPoint[]>();
  /** Kept so that a batch waits for at most one timeout. */
  let connectionError: ConnectionError | null = null;

  async function fetchPoints(id: string, afterSequence: number): Promise<TrackPoint[]> {
    const { points, nextAfterSequence } = await api.send({
      endpoint: 'GET /days/{id}/points',
      params: { id },
      query: { afterSequence },
      acknowledgement: { field: 'dayId', value: id },
    });
    if (nextAfterSequence === null) return points;
    return [...points, ...(await fetchPoints(id, nextAfterSequence))];
  }

  async function loadPoints(day: Day): Promise<TrackPoint[]> {
    const localPoints = await recordings.getPointLog(day).readPoints();
    if (localPoints.length > 0 || recordings.find(day.id)) return localPoints;
    if (connectionError) throw connectionError;
    return fetchPoints(day.id, 0).catch((error: unknown) => {
      if (error instanceof ConnectionError) connectionError = error;
      throw error;
    });
  }

  return async (days, passivePoints, timeMs) => {
    const loaded = new Map<string, TrackPoint[]>();
    for (const day of listNearbyDays(days, timeMs)) {
      loaded.set(day.id, pointsByDayId.get(day.id) ?? (await loadPoints(day)));
    }
    pointsByDayId = loaded;
    return findPositionByTime([...loaded.values(), passivePoints].flat(), timeMs);
  };
}
