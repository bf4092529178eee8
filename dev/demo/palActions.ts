import { DAY_MS } from '@core/durations';
import type { Schemas } from '@data/api/apiTypes';
import { formatTimestamp } from '@data/api/timestamps';

import type { TrackVertex } from '../simulator/playbackTrack';
import type { ApiSession } from './apiSession';
import { createDemoId } from './demoId';
import { fetchLangtangRoute } from './followedRoute';

const NO_TOTALS = { pointCount: 0, distanceM: 0, movingTimeS: 0, climbM: 0, maxAltM: null };

export interface TrailOptions {
  dayNumber: number;
  isAnonymous: boolean;
  /** Follows the library's Langtang route. */
  isOnRoute: boolean;
}

export async function followLangtangRoute(session: ApiSession, tripId: string): Promise<void> {
  const { api, server } = session;
  const route = await fetchLangtangRoute(session);
  await api.send({
    endpoint: 'PATCH /trips/{id}',
    params: { id: tripId },
    body: { routeId: route.id, changedAtMs: await server.getNowMs() },
    acknowledgement: { field: 'id' },
  });
}

/** Makes the account visible, on a trip whose last day is open. Resolves to that day's id. */
export async function startVisibleTrip(
  session: ApiSession,
  options: TrailOptions,
): Promise<string> {
  const { api, server } = session;
  const nowMs = await server.getNowMs();
  const acknowledgement = { field: 'id' } as const;
  const tripId = createDemoId(session, 'trail');
  const getDayId = (dayNumber: number): string => createDemoId(session, `trail/${dayNumber}`);
  const getStartTime = (dayNumber: number): string =>
    formatTimestamp(nowMs - (options.dayNumber - dayNumber) * DAY_MS);

  await api.send({
    endpoint: 'PATCH /me',
    body: { isVisibleToPals: true, anonymousDefault: options.isAnonymous, changedAtMs: nowMs },
    acknowledgement,
  });
  await api.send({
    endpoint: 'PUT /trips/{id}',
    params: { id: tripId },
    body: { name: 'Langtang', startedAt: getStartTime(1), tripMode: false },
    acknowledgement,
  });
  if (options.isOnRoute) await followLangtangRoute(session, tripId);
  for (let dayNumber = 1; dayNumber <= options.dayNumber; dayNumber += 1) {
    const request = { params: { id: getDayId(dayNumber) }, acknowledgement };
    const startedAt = getStartTime(dayNumber);
    const day = { tripId, installationId: tripId, startedAt, timeZone: 'Asia/Kathmandu' };
    await api.send({ ...request, endpoint: 'PUT /days/{id}', body: day });
    if (dayNumber === options.dayNumber) break;
    const end = { state: 'ended', endedAt: startedAt, changedAtMs: nowMs } as const;
    await api.send({ ...request, endpoint: 'PATCH /days/{id}', body: end });
  }
  return getDayId(options.dayNumber);
}

export async function uploadPosition(
  { api, server }: ApiSession,
  dayId: string,
  { lat, lon, altM }: TrackVertex,
): Promise<void> {
  const latestFix = { lat, lon, altM, accuracyM: 5, timeMs: await server.getNowMs() };
  await api.send({
    endpoint: 'POST /days/{id}/points',
    params: { id: dayId },
    body: { points: [], totals: NO_TOTALS, latestFix, batteryPercent: null },
    acknowledgement: { field: 'dayId' },
  });
}

export async function listPals({ api }: ApiSession): Promise<Schemas['Pal'][]> {
  return (await api.send({ endpoint: 'GET /presence', acknowledgement: { field: 'pals' } })).pals;
}

export async function acceptRequests({ api }: ApiSession): Promise<void> {
  const { requests } = await api.send({
    endpoint: 'GET /pals/inbox',
    acknowledgement: { field: 'requests' },
  });
  for (const { id, isIncoming, state } of requests) {
    if (!isIncoming || state !== 'pending') continue;
    await api.send({
      endpoint: 'POST /meet/{id}/answer',
      params: { id },
      body: { answer: 'accepted' },
      acknowledgement: { field: 'id' },
    });
  }
}
