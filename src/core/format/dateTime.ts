import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { MINUTE_MS } from '../durations';
import { formatCountWithNoun } from './quantity';

dayjs.extend(utc);

/** Creating a formatter takes milliseconds on Hermes, and a list formats many dates. */
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

const FIELD_OPTIONS: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  second: 'numeric',
  hour12: false,
};

function tryCreateFormatter(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', { ...FIELD_OPTIONS, timeZone });
  } catch {
    return null;
  }
}

export function isSupportedTimeZone(timeZone: string): boolean {
  return tryCreateFormatter(timeZone) !== null;
}

/** A day from a newer phone can have a zone that this engine lacks, which is then read as UTC. */
function createFormatter(timeZone: string): Intl.DateTimeFormat {
  return (
    tryCreateFormatter(timeZone) ??
    new Intl.DateTimeFormat('en-US', { ...FIELD_OPTIONS, timeZone: 'UTC' })
  );
}

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter = formattersByTimeZone.get(timeZone) ?? createFormatter(timeZone);
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/**
 * The wall-clock time in `timeZone`, as a UTC-mode value. Only digits are taken from Intl, since
 * its names and punctuation differ between engines. dayjs's timezone plugin fails on Hermes.
 */
function getWallClock(timeMs: number, timeZone: string): Dayjs {
  const fields = getFormatter(timeZone).format(timeMs).split(/\D+/).map(Number);
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN, second = NaN] = fields;
  // With `hour12: false`, some engines print midnight as 24.
  return dayjs.utc(Date.UTC(year, month - 1, day, hour % 24, minute, second));
}

/** "14:05" */
export function formatTime(timeMs: number, timeZone: string): string {
  return getWallClock(timeMs, timeZone).format('HH:mm');
}

/** "Mon 12 Oct" */
export function formatDayDate(timeMs: number, timeZone: string): string {
  return getWallClock(timeMs, timeZone).format('ddd D MMM');
}

/** "12 Oct 2026" */
export function formatDate(timeMs: number, timeZone: string): string {
  return getWallClock(timeMs, timeZone).format('D MMM YYYY');
}

/** "Mon 12 Oct, 14:05" */
export function formatDateTime(timeMs: number, timeZone: string): string {
  return getWallClock(timeMs, timeZone).format('ddd D MMM, HH:mm');
}

/** "2026-10-12", for file names and for comparing dates. */
export function formatIsoDate(timeMs: number, timeZone: string): string {
  return getWallClock(timeMs, timeZone).format('YYYY-MM-DD');
}

/** "4–14 Jul 2026", "28 Jun – 14 Jul 2026" or "28 Dec 2025 – 3 Jan 2026". */
export function formatDateRange(
  startMs: number,
  endMs: number,
  timeZone: string,
  endTimeZone = timeZone,
): string {
  const start = getWallClock(startMs, timeZone);
  const end = getWallClock(endMs, endTimeZone);
  const endText = formatDate(endMs, endTimeZone);
  if (start.isSame(end, 'day')) return endText;
  if (start.isSame(end, 'month')) return `${start.format('D')}–${endText}`;
  return `${start.format(start.isSame(end, 'year') ? 'D MMM' : 'D MMM YYYY')} – ${endText}`;
}

/** "just now", "4 min ago", "3 h ago" or "2 days ago". */
export function formatTimeAgo(timeMs: number, nowMs: number): string {
  const minutes = Math.floor((nowMs - timeMs) / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return 'just now';
  if (hours < 1) return `${minutes} min ago`;
  if (hours < 24) return `${hours} h ago`;
  return `${formatCountWithNoun(Math.floor(hours / 24), 'day')} ago`;
}

/** The epoch milliseconds at which clocks in `timeZone` show `localDateTime` ("2026-10-12T14:05"). */
export function parseLocalDateTime(localDateTime: string, timeZone: string): number {
  const wallClockMs = dayjs.utc(localDateTime).millisecond(0).valueOf();
  if (Number.isNaN(wallClockMs)) return NaN;
  const subtractOffsetAt = (timeMs: number): number =>
    wallClockMs - (getWallClock(timeMs, timeZone).valueOf() - timeMs);
  // The first estimate can fall on the other side of a daylight-saving change.
  return subtractOffsetAt(subtractOffsetAt(wallClockMs));
}

/** The `Etc/GMT` zone nearest to the offset of `timeZone`. Those names have an inverted sign. */
export function getWholeHourTimeZone(timeMs: number, timeZone: string): string {
  const offsetH = Math.round(getWallClock(timeMs, timeZone).diff(timeMs, 'hour', true));
  return `Etc/GMT${offsetH > 0 ? '-' : '+'}${Math.abs(offsetH)}`;
}
