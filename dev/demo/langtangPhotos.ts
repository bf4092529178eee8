import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { isDeletedError } from '@data/api/apiError';
import { formatTimestamp } from '@data/api/timestamps';

import type { ApiSession } from './apiSession';
import { createDemoId } from './demoId';
import { LANGTANG_TRIP_NAME } from './langtangTrip';

export const DEMO_PHOTO_DIRECTORY = path.join(__dirname, 'photos');

/** For each day, the image and the fraction of the day's points that precede it. */
const PHOTOS_BY_DAY: [name: string, fraction: number][][] = [
  [
    ['life', 0.25],
    ['seeding', 0.45],
    ['sunset', 0.6],
  ],
  [
    ['seeding', 0.4],
    ['life', 0.7],
  ],
  [
    ['picosdeeuropa', 0.25],
    ['aitzgorri', 0.45],
    ['seeding', 0.5],
    ['life', 0.75],
  ],
  [
    ['aitzgorri', 0.5],
    ['sunset', 0.65],
    ['picosdeeuropa', 0.8],
  ],
];

async function uploadDayPhotos(session: ApiSession, dayIndex: number): Promise<void> {
  const { api } = session;
  const tripId = createDemoId(session, LANGTANG_TRIP_NAME);
  const dayId = createDemoId(session, `${LANGTANG_TRIP_NAME}/${dayIndex}`);
  const { points } = await api.send({
    endpoint: 'GET /days/{id}/points',
    params: { id: dayId },
    acknowledgement: { field: 'dayId' },
  });
  for (const [name, fraction] of PHOTOS_BY_DAY[dayIndex] ?? []) {
    const point = points[Math.floor(points.length * fraction)];
    if (!point) continue;
    const image = await readFile(path.join(DEMO_PHOTO_DIRECTORY, `${name}.jpg`));
    const fields = {
      id: createDemoId(session, `${dayId}/${name}`),
      tripId,
      dayId,
      lat: point.lat,
      lon: point.lon,
      takenAt: formatTimestamp(point.timeMs),
      source: 'camera',
      byteCount: image.length,
    };
    const body = new FormData();
    for (const [field, value] of Object.entries(fields)) body.append(field, String(value));
    body.append('file', new Blob([image], { type: 'image/jpeg' }), `${name}.jpg`);
    await api
      .send({ endpoint: 'POST /media', body, acknowledgement: { field: 'id' } })
      .catch(ignoreDeleted);
  }
}

function ignoreDeleted(error: unknown): void {
  if (!isDeletedError(error)) throw error;
}

/** Adds photos along the Langtang trek. A deleted photo, day or trip stays deleted. */
export async function loadLangtangPhotos(session: ApiSession): Promise<void> {
  await Promise.all(
    PHOTOS_BY_DAY.map((_, dayIndex) => uploadDayPhotos(session, dayIndex).catch(ignoreDeleted)),
  );
}
