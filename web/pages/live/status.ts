import { MINUTE_MS } from '@core/durations';
import { formatDayDate, formatIsoDate, formatTimeAgo } from '@core/format/dateTime';

import type { LiveData, LiveSnapshot } from './liveData';

/** An older fix is no evidence that the traveller is still moving. */
const MAX_FRESH_AGE_MS = 5 * MINUTE_MS;

export interface LiveStatus {
  name: string;
  headline: string;
  subtitle: string;
  /** As in "4 min ago". Null before the first position. */
  fixAge: string | null;
  isFresh: boolean;
  dayHeading: string;
}

function formatHeadline({ update }: LiveData, name: string, isFresh: boolean): string {
  switch (update.state) {
    case 'waiting':
      return 'Waiting for the first position';
    case 'recording':
      return isFresh ? `${name} is on the move` : `${name} is out on the trail`;
    case 'paused':
      return `${name} is taking a break`;
    case 'dayEnded':
      return `${name} is done for the day`;
    case 'finished':
      return `${name} has finished the trip`;
  }
}

function formatSubtitle({ update, snapshot: { today, tripName } }: LiveData): string {
  if (!today || update.state === 'finished') return tripName ?? 'Live map';
  return tripName ? `Day ${today.dayNumber} of ${tripName}` : `Day ${today.dayNumber}`;
}

/** "Today, from Sherpagaon". A day that started on another date in its own zone shows that date. */
function formatDayHeading({ today }: LiveSnapshot, nowMs: number): string {
  if (!today) return 'Today';
  const { startPlace, endPlace, timeZone } = today;
  const startedAtMs = Date.parse(today.startedAt);
  const isToday = formatIsoDate(startedAtMs, timeZone) === formatIsoDate(nowMs, timeZone);
  const date = isToday ? 'Today' : formatDayDate(startedAtMs, timeZone);
  const places = [
    startPlace && `from ${startPlace}`,
    endPlace !== startPlace && endPlace && `to ${endPlace}`,
  ].filter(Boolean);
  return places.length > 0 ? `${date}, ${places.join(' ')}` : date;
}

/** `nowMs` is on the server's clock. */
export function describeStatus(data: LiveData, nowMs: number): LiveStatus {
  const { update, snapshot } = data;
  const name = snapshot.displayName ?? 'Traveller';
  const fixTimeMs = update.updatedAt === null ? null : Date.parse(update.updatedAt);
  const isOpen = update.state === 'recording' || update.state === 'paused';
  const isFresh = isOpen && fixTimeMs !== null && nowMs - fixTimeMs < MAX_FRESH_AGE_MS;
  return {
    name,
    headline: formatHeadline(data, name, isFresh),
    subtitle: formatSubtitle(data),
    fixAge: fixTimeMs === null ? null : formatTimeAgo(fixTimeMs, nowMs),
    isFresh,
    dayHeading: formatDayHeading(snapshot, nowMs),
  };
}
