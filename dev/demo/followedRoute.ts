import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { DAY_MS } from '@core/durations';
import { formatIsoDate } from '@core/format/dateTime';
import type { Position } from '@core/position';
import { isDeletedError } from '@data/api/apiError';
import { formatTimestamp } from '@data/api/timestamps';

import { LANGTANG_VERTICES } from '../simulator/demoTracks';
import type { ApiSession } from './apiSession';
import { createDemoId } from './demoId';
import { LANGTANG_TRIP_NAME } from './langtangTrip';

export const CLOSURE_PHOTO_PATH = path.join(__dirname, 'photos', 'life.jpg');

const CLOSURE_AGE_MS = 2 * DAY_MS;
const CLOSURE_NOTE =
  'Footbridge washed out. Cross at the logs 200 m upstream, marked with red paint.';
/** The earliest change, so that any choice of the user's is newer. */
const ROUTE_CHANGED_AT_MS = 1;

/** The library's surveyed Langtang trek. */
export async function fetchLangtangRoute({
  api,
}: ApiSession): Promise<{ id: string; name: string; closureCount: number }> {
  const { routes } = await api.send({
    endpoint: 'GET /routes',
    query: { search: 'Langtang' },
    acknowledgement: { field: 'routes' },
  });
  const route = routes.find(({ source }) => source === 'library');
  if (!route) throw new Error('The route library has no route that matches "Langtang".');
  return route;
}

/** Reports a closure of two days ago. It is the same one for the rest of the day. */
export async function reportDemoClosure(
  session: ApiSession,
  routeId: string,
  { lat, lon }: Position,
): Promise<void> {
  const createdAtMs = (await session.server.getNowMs()) - CLOSURE_AGE_MS;
  const image = await readFile(CLOSURE_PHOTO_PATH);
  const fields = {
    id: createDemoId(session, `closure/${formatIsoDate(createdAtMs, 'UTC')}`),
    routeId,
    lat,
    lon,
    note: CLOSURE_NOTE,
    createdAt: formatTimestamp(createdAtMs),
    byteCount: image.length,
  };
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, String(value));
  body.append('file', new Blob([image], { type: 'image/jpeg' }), 'closure.jpg');
  await session.api.send({ endpoint: 'POST /closures', body, acknowledgement: { field: 'id' } });
}

/** Makes the Langtang trip follow the library's route, and gives that route one closure. */
export async function loadLangtangRoute(session: ApiSession): Promise<void> {
  const route = await fetchLangtangRoute(session);
  const position = LANGTANG_VERTICES[Math.floor(LANGTANG_VERTICES.length * 0.6)];
  try {
    await session.api.send({
      endpoint: 'PATCH /trips/{id}',
      params: { id: createDemoId(session, LANGTANG_TRIP_NAME) },
      body: { routeId: route.id, changedAtMs: ROUTE_CHANGED_AT_MS },
      acknowledgement: { field: 'id' },
    });
    if (position && route.closureCount === 0) await reportDemoClosure(session, route.id, position);
  } catch (error) {
    if (!isDeletedError(error)) throw error;
  }
}
