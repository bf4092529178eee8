import { HOUR_MS } from '@core/durations';
import { formatDate, formatTime } from '@core/format/dateTime';
import type { Day } from '@core/trip/trip';

import type { GpxDocument } from './gpxDocument';
import { GpxError } from './gpxError';
import { listNearbyTimeZones } from './pastDayTimeZone';
import { type RecordedDay, recordGpx } from './recordGpx';

const MAX_DURATION_MS = 48 * HOUR_MS;

export interface PastDay extends RecordedDay {
  startedAtMs: number;
  endedAtMs: number;
  /** Around the first point, for `selectTimeZone`. */
  nearbyTimeZones: string[];
}

/** As `recordGpx`, and also rejects a recording that cannot be one day before `nowMs`. */
export async function recordPastDay(document: GpxDocument, nowMs: number): Promise<PastDay> {
  const { points, totals } = await recordGpx(document);
  const startedAtMs = points.reduce((minMs, { timeMs }) => Math.min(minMs, timeMs), Infinity);
  const endedAtMs = points.reduce((maxMs, { timeMs }) => Math.max(maxMs, timeMs), -Infinity);
  if (startedAtMs <= 0) throw new GpxError('implausibleTimes');
  if (endedAtMs > nowMs) throw new GpxError('futureTimes');
  if (endedAtMs - startedAtMs > MAX_DURATION_MS) throw new GpxError('tooManyDays');
  const nearbyTimeZones = points[0] ? listNearbyTimeZones(points[0]) : [];
  return { points, totals, startedAtMs, endedAtMs, nearbyTimeZones };
}

/** The day whose time range intersects `pastDay`. An open day's range has no end. */
export function findOverlappingDay(days: readonly Day[], pastDay: PastDay): Day | undefined {
  return days.find(
    ({ startedAtMs, endedAtMs }) =>
      startedAtMs < pastDay.endedAtMs && (endedAtMs ?? Infinity) > pastDay.startedAtMs,
  );
}

/** "07:10 to 16:45", with the end's date if it differs from the start's. */
export function formatPastDayTimes(
  { startedAtMs, endedAtMs }: Pick<PastDay, 'startedAtMs' | 'endedAtMs'>,
  timeZone: string,
): string {
  const times = `${formatTime(startedAtMs, timeZone)} to ${formatTime(endedAtMs, timeZone)}`;
  const endDate = formatDate(endedAtMs, timeZone);
  return endDate === formatDate(startedAtMs, timeZone) ? times : `${times} on ${endDate}`;
}
