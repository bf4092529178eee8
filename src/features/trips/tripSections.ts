import { formatIsoDate } from '@core/format/dateTime';
import type { Trip } from '@core/trip/trip';
import { groups } from 'd3-array';

const MAX_UNGROUPED_TRIP_COUNT = 6;

export interface TripSection {
  /** The section's label. */
  key: string;
  data: Trip[];
}

/** Unfinished trips, then finished ones, which are grouped by starting year when there are many. */
export function buildTripSections(trips: readonly Trip[], timeZone: string): TripSection[] {
  const unfinishedTrips = trips.filter(({ state }) => state === 'active');
  const finishedTrips = trips.filter(({ state }) => state === 'finished');

  function getLabel({ state, startedAtMs }: Trip): string {
    if (state === 'active') return 'Not finished';
    if (finishedTrips.length <= MAX_UNGROUPED_TRIP_COUNT) return 'Finished';
    return formatIsoDate(startedAtMs, timeZone).slice(0, 'YYYY'.length);
  }

  return groups([...unfinishedTrips, ...finishedTrips], getLabel).map(([key, data]) => ({
    key,
    data,
  }));
}
