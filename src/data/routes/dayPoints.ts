import type { TrackPoint } from '@core/track/trackPoint';
import type { Day } from '@core/trip/trip';

import type { AccountData } from '../accountData';
import type { ApiClient } from '../api/apiClient';

async function fetchDayPoints(api: ApiClient, id: string): Promise<TrackPoint[]> {
  let points: TrackPoint[] = [];
  let afterSequence: number | null = 0;
  while (afterSequence !== null) {
    const query: { afterSequence: number } = { afterSequence };
    const page = await api.send({
      endpoint: 'GET /days/{id}/points',
      params: { id },
      query,
      acknowledgement: { field: 'dayId', value: id },
    });
    points = points.concat(page.points.map((point) => ({ ...point, altM: point.altM ?? null })));
    afterSequence = page.nextAfterSequence;
  }
  return points;
}

/** Every point of the day: this phone's file if it has the whole day, or else the server's. */
export async function loadDayPoints(
  { api, recordings }: AccountData,
  day: Day,
): Promise<TrackPoint[]> {
  const localPoints = await recordings.getPointLog(day).readPoints();
  const isComplete = localPoints.length >= day.totals.pointCount;
  return isComplete || recordings.find(day.id) ? localPoints : fetchDayPoints(api, day.id);
}
