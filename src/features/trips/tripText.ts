import { formatDate, formatDateRange } from '@core/format/dateTime';
import { formatCountWithNoun, formatDistance } from '@core/format/quantity';
import type { Day, Trip } from '@core/trip/trip';
import type { Units } from '@core/units';

/** "Since 12 Oct 2026" or "4–14 Jul 2026". */
export function formatTripDates({ startedAtMs, endedAtMs }: Trip, timeZone: string): string {
  return endedAtMs === null
    ? `Since ${formatDate(startedAtMs, timeZone)}`
    : formatDateRange(startedAtMs, endedAtMs, timeZone);
}

/** "4–14 Jul 2026 · 11 days" */
export function formatTripSummary(trip: Trip, timeZone: string): string {
  const dayCount = trip.dayCount === 0 ? [] : [formatCountWithNoun(trip.dayCount, 'day')];
  return [formatTripDates(trip, timeZone), ...dayCount].join(' · ');
}

/** "Sherpagaon to Langtang", or as much of that as is known. */
export function formatDayTitle({ dayNumber, startPlace, endPlace }: Day): string {
  if (startPlace && endPlace) {
    return startPlace === endPlace ? `Around ${startPlace}` : `${startPlace} to ${endPlace}`;
  }
  if (startPlace) return `From ${startPlace}`;
  return endPlace ? `To ${endPlace}` : `Day ${dayNumber}`;
}

/** "29.2 km in 4 days so far" */
export function formatTripProgress({ dayCount, totals }: Trip, units: Units): string {
  if (dayCount === 0) return 'Start when you set off. No signal needed.';
  const distance = formatDistance(totals.distanceM, units);
  return `${distance} in ${formatCountWithNoun(dayCount, 'day')} so far`;
}
