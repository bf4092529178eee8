import { least } from 'd3-array';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../durations';
import { formatIsoDate, parseLocalDateTime } from '../format/dateTime';
import type { Position } from '../position';
import type { Day } from '../trip/trip';

/** A track point farther from the photo's time than this says nothing about its position. */
const MAX_TIME_GAP_MS = HOUR_MS;

/** The server takes times from 1970 to 2200. A camera with an unset clock can write any other. */
const MAX_TIME_MS = Date.UTC(2200, 0);

type DaySpan = Pick<Day, 'startedAtMs' | 'endedAtMs' | 'timeZone'>;

export interface ExifTime {
  /** `YYYY-MM-DDTHH:mm:ss` */
  localTime: string | null;
  utcOffsetMin: number | null;
}

/** 0 while the day lasts. */
function computeGapMs({ startedAtMs, endedAtMs }: DaySpan, timeMs: number): number {
  return Math.max(0, startedAtMs - timeMs, timeMs - (endedAtMs ?? Infinity));
}

function parseInNearestDay(localTime: string, days: readonly DaySpan[]): number | undefined {
  const timeZones = [...new Set(days.map(({ timeZone }) => timeZone))];
  const timesMs = new Map(timeZones.map((zone) => [zone, parseLocalDateTime(localTime, zone)]));
  const nearestDay = least(days, (day) => computeGapMs(day, timesMs.get(day.timeZone) ?? NaN));
  return nearestDay && timesMs.get(nearestDay.timeZone);
}

/**
 * The photo's time in epoch milliseconds, or null when it has no valid one. A time without an
 * offset is read in the zone of the nearest day, or in `defaultTimeZone` when there is no day.
 */
export function resolvePhotoTime(
  { localTime, utcOffsetMin }: ExifTime,
  days: readonly DaySpan[],
  defaultTimeZone: string,
): number | null {
  if (localTime === null) return null;
  const wallClockMs = Date.parse(`${localTime}Z`);
  if (!(wallClockMs > DAY_MS && wallClockMs < MAX_TIME_MS - DAY_MS)) return null;
  if (utcOffsetMin !== null) return wallClockMs - utcOffsetMin * MINUTE_MS;
  return parseInNearestDay(localTime, days) ?? parseLocalDateTime(localTime, defaultTimeZone);
}

/** The days that can have a point within `MAX_TIME_GAP_MS` of `timeMs`. */
export function listNearbyDays<Span extends DaySpan>(
  days: readonly Span[],
  timeMs: number,
): Span[] {
  return days.filter((day) => computeGapMs(day, timeMs) <= MAX_TIME_GAP_MS);
}

/** The nearest day in time. An evening photo belongs to the day that started on its date. */
export function findPhotoDay<Span extends DaySpan>(
  days: readonly Span[],
  timeMs: number,
): Span | undefined {
  const isOnStartDate = ({ startedAtMs, timeZone }: DaySpan): boolean =>
    Math.abs(timeMs - startedAtMs) <= DAY_MS &&
    formatIsoDate(startedAtMs, timeZone) === formatIsoDate(timeMs, timeZone);
  const candidates = [...listNearbyDays(days, timeMs), ...days.filter(isOnStartDate)];
  return least(candidates, (day) => computeGapMs(day, timeMs));
}

/** A receiver without a fix writes 0,0. */
export function toKnownPosition(position: Position | null): Position | null {
  if (!position) return null;
  const { lat, lon } = position;
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  return isInRange && (lat !== 0 || lon !== 0) ? { lat, lon } : null;
}

/** The position of the nearest point in time, or null if none is within `MAX_TIME_GAP_MS`. */
export function findPositionByTime(
  points: readonly (Position & { timeMs: number })[],
  timeMs: number,
): Position | null {
  const point = least(points, (candidate) => Math.abs(candidate.timeMs - timeMs));
  if (!point || Math.abs(point.timeMs - timeMs) > MAX_TIME_GAP_MS) return null;
  return { lat: point.lat, lon: point.lon };
}
