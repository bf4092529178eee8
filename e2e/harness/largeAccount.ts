import { range } from 'd3-array';

import type { ApiSession } from '../../dev/demo/apiSession';
import { createDemoId } from '../../dev/demo/demoId';
import { loadLangtangPhotos } from '../../dev/demo/langtangPhotos';
import { LANGTANG_TRIP_NAME, loadLangtangTrip } from '../../dev/demo/langtangTrip';
import { uploadTrip } from '../../dev/demo/uploadTrip';
import { grantPro } from './pro';

type QuerySql = (sql: string, parameters?: unknown[]) => Promise<unknown>;

export const LONG_TRIP_NAME = 'The very long way round from Land’s End to John o’ Groats 27';
const SHORT_TRIP_NAMES = [
  'West Highland Way',
  '熊野古道 中辺路',
  'Большая Байкальская тропа',
  'درب الأردن',
];

/** Spreads copies of another trip's photos over the days. The copies share their files. */
const COPY_PHOTOS = `
  INSERT INTO photos (id, trip_id, day_id, lat, lon, taken_at, source, directory, width_px, height_px)
  SELECT gen_random_uuid(), days.trip_id, days.id, fix_lat, fix_lon,
         ended_at - random() * interval '10 minutes', source, directory, width_px, height_px
  FROM days, photos, generate_series(1, 2) AS copy_index
  WHERE days.trip_id = $1 AND photos.trip_id = $2 ORDER BY copy_index, photos.id LIMIT 2000`;

/** A day's points are few, so its totals are scaled to those of a full day. */
const SCALE_TOTALS = `
  UPDATE days SET distance_m = distance_m * 45, moving_time_s = moving_time_s * 45, climb_m = climb_m * 25
  WHERE trip_id = $1`;

function createDays(dayCount: number, seed: number) {
  const createVertex = (progress: number) => ({
    lat: 44 + progress * 0.003,
    lon: 8 + Math.sin(progress / 14) * 0.1 + Math.sin(progress * seed) * 0.002 + progress * 0.004,
    altM: 3900 + 40 * Math.sin(progress * 4),
  });
  return range(dayCount).map((index) => ({
    vertices: [0, 0.25, 0.5, 0.75, 1].map((offset) => createVertex(index + offset)),
  }));
}

/** A Pro account in miles with 50 trips. The active one has 140 days and 2,000 photos. */
export async function loadLargeAccount(account: ApiSession, querySql: QuerySql) {
  const timeZone = 'Europe/Rome';
  for (const index of range(48)) {
    await uploadTrip(account, {
      name: `${SHORT_TRIP_NAMES[index % SHORT_TRIP_NAMES.length]} ${index + 2}`,
      timeZone,
      startDaysAgo: 200 + index * 40,
      isFinished: true,
      days: createDays(1, index),
    });
  }
  await loadLangtangTrip(account);
  await loadLangtangPhotos(account);
  const days = createDays(140, 0.5);
  await uploadTrip(account, {
    name: LONG_TRIP_NAME,
    timeZone,
    startDaysAgo: 141,
    isFinished: false,
    days,
  });

  const tripId = createDemoId(account, LONG_TRIP_NAME);
  const langtangId = createDemoId(account, LANGTANG_TRIP_NAME);
  await querySql(COPY_PHOTOS, [tripId, langtangId]);
  await querySql(SCALE_TOTALS, [tripId]);
  const changedAtMs = Math.round(await account.server.getNowMs());
  await account.api.send({
    endpoint: 'PATCH /trips/{id}',
    params: { id: langtangId },
    body: { state: 'finished', endedAt: new Date(changedAtMs).toISOString(), changedAtMs },
    acknowledgement: { field: 'id' },
  });
  await grantPro(account);
  account.user = await account.api.send({
    endpoint: 'PATCH /me',
    body: { units: 'mi', changedAtMs },
    acknowledgement: { field: 'id' },
  });
}
