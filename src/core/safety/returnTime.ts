import { DAY_MS, HOUR_MS } from '../durations';
import { formatIsoDate, parseLocalDateTime } from '../format/dateTime';

const DEFAULT_TIME = '18:00';
/** For today, once `DEFAULT_TIME` is less than `MIN_LEAD_TIME_MS` away. */
const LATE_TIME = '23:00';
const MIN_LEAD_TIME_MS = HOUR_MS;

const PRESETS = [
  { label: 'Today', dayCount: 0 },
  { label: 'Tomorrow', dayCount: 1 },
  { label: '3 days', dayCount: 3 },
  { label: '1 week', dayCount: 7 },
];

export interface ReturnTimePreset {
  label: string;
  returnAtMs: number;
}

/** `time` on the calendar day that is `dayCount` days after that of `nowMs`. */
export function getReturnTimeMs(
  nowMs: number,
  timeZone: string,
  dayCount: number,
  time = DEFAULT_TIME,
): number {
  // Days are added in UTC, where a daylight-saving change cannot move the date.
  const dateMs = Date.parse(formatIsoDate(nowMs, timeZone)) + dayCount * DAY_MS;
  return parseLocalDateTime(`${formatIsoDate(dateMs, 'UTC')}T${time}`, timeZone);
}

export function listReturnTimePresets(nowMs: number, timeZone: string): ReturnTimePreset[] {
  return PRESETS.flatMap(({ label, dayCount }) => {
    const returnAtMs = [DEFAULT_TIME, LATE_TIME]
      .map((time) => getReturnTimeMs(nowMs, timeZone, dayCount, time))
      .find((timeMs) => timeMs - nowMs >= MIN_LEAD_TIME_MS);
    return returnAtMs === undefined ? [] : { label, returnAtMs };
  });
}
