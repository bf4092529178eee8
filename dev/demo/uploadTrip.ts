import { DAY_MS } from '@core/durations';
import { computeDayStats, getDayTotals } from '@core/track/dayStats';
import { filterFixes, INITIAL_FIX_FILTER_STATE } from '@core/track/fixFilter';
import { formatTimestamp } from '@data/api/timestamps';
import { range } from 'd3-array';
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

import { createFix, createWalkingTrack, type TrackVertex } from '../simulator/playbackTrack';
import type { ApiSession } from './apiSession';
import { createDemoId } from './demoId';

dayjs.extend(utc);
dayjs.extend(timezone);

const BATCH_POINT_COUNT = 500;
const LOCAL_START_TIME = '07:30';

export interface DemoDay {
  vertices: TrackVertex[];
  /** Without these, the server's gazetteer names the places. */
  edits?: { startPlace?: string; endPlace?: string; note?: string };
}

export interface DemoTrip {
  name: string;
  timeZone: string;
  startDaysAgo: number;
  isFinished: boolean;
  days: DemoDay[];
}

/** Uploads the trip as a phone would, unless the account has it or has deleted it. */
export async function uploadTrip(session: ApiSession, trip: DemoTrip): Promise<void> {
  const { api, server } = session;
  const id = createDemoId(session, trip.name);
  const { trips, deletedTripIds } = await api.send({
    endpoint: 'GET /trips',
    acknowledgement: { field: 'trips' },
  });
  if (deletedTripIds.includes(id) || trips.some((existing) => existing.id === id)) return;

  const startDate = dayjs((await server.getNowMs()) - trip.startDaysAgo * DAY_MS).tz(trip.timeZone);
  const startMs = dayjs
    .tz(`${startDate.format('YYYY-MM-DD')} ${LOCAL_START_TIME}`, trip.timeZone)
    .valueOf();
  const request = { params: { id }, acknowledgement: { field: 'id' } } as const;
  await api.send({
    ...request,
    endpoint: 'PUT /trips/{id}',
    body: { name: trip.name, startedAt: formatTimestamp(startMs), tripMode: false },
  });

  let endMs = startMs;
  for (const [dayIndex, day] of trip.days.entries()) {
    const dayId = createDemoId(session, `${trip.name}/${dayIndex}`);
    const dayStartMs = startMs + dayIndex * DAY_MS;
    await api.send({
      ...request,
      endpoint: 'PUT /days/{id}',
      params: { id: dayId },
      body: {
        tripId: id,
        installationId: createDemoId(session, 'installation'),
        startedAt: formatTimestamp(dayStartMs),
        timeZone: trip.timeZone,
      },
    });
    endMs = await recordDay(session, dayId, day, dayStartMs);
  }

  if (!trip.isFinished) return;
  await api.send({
    ...request,
    endpoint: 'PATCH /trips/{id}',
    body: { state: 'finished', endedAt: formatTimestamp(endMs), changedAtMs: endMs },
  });
}

/** Applies the recorder's rules, uploads the points and ends the day. Returns its end time. */
async function recordDay(
  { api }: ApiSession,
  id: string,
  day: DemoDay,
  startMs: number,
): Promise<number> {
  const { samples } = createWalkingTrack(id, day.vertices);
  const fixes = samples.map((sample) => createFix(sample, startMs + sample.elapsedMs));
  const { points } = filterFixes(INITIAL_FIX_FILTER_STATE, fixes);
  const totals = getDayTotals(computeDayStats(points));
  const endMs = fixes.at(-1)?.timeMs ?? startMs;

  for (const index of range(0, points.length, BATCH_POINT_COUNT)) {
    await api.send({
      endpoint: 'POST /days/{id}/points',
      params: { id },
      body: {
        points: points.slice(index, index + BATCH_POINT_COUNT),
        totals,
        latestFix: points.at(-1) ?? null,
        batteryPercent: null,
      },
      acknowledgement: { field: 'dayId' },
    });
  }
  await api.send({
    endpoint: 'PATCH /days/{id}',
    params: { id },
    body: {
      ...day.edits,
      state: 'ended',
      endedAt: formatTimestamp(endMs),
      finalPointCount: points.length,
      changedAtMs: endMs,
    },
    acknowledgement: { field: 'id' },
  });
  return endMs;
}
