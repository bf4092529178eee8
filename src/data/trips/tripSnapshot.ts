import type { Day, Trip, TripTotals } from '@core/trip/trip';

import type { Schemas } from '../api/apiTypes';
import { parseOptionalTimestamp } from '../api/timestamps';
import type { DayGeometry } from '../recording/recording';

export interface CachedTrip extends Trip {
  /** The server's `version`; null for a trip that has not been fetched. */
  version: string | null;
}

export interface TripDetail {
  /** The server's `version`; null once a command has changed `days`. */
  version: string | null;
  days: Omit<Day, 'dayNumber'>[];
  /** Trip mode's encoded polylines. */
  passiveLines: string[];
  /** The trip's earlier days, when a day was added to a trip whose days were never fetched. */
  unlistedDays: { count: number; totals: TripTotals } | null;
}

/** What is known of the account's trips. `details` holds only the trips that have been loaded. */
export interface TripSnapshot {
  trips: CachedTrip[];
  details: Record<string, TripDetail>;
}

export function parseTrip(trip: Schemas['TripListItem']): CachedTrip {
  const { id, name, routeId, tripMode, state, dayCount, totals, thumbnailLines, version } = trip;
  const times = {
    startedAtMs: Date.parse(trip.startedAt),
    endedAtMs: parseOptionalTimestamp(trip.endedAt),
  };
  return {
    id,
    name,
    routeId,
    tripMode,
    state,
    ...times,
    dayCount,
    totals,
    thumbnailLines,
    version,
  };
}

export function parseGeometry({ lines, profile }: Schemas['DayGeometry']): DayGeometry {
  const { distancesM, altitudesM } = profile;
  return { lines, profile: altitudesM.map((altM, index) => [distancesM[index] ?? 0, altM]) };
}

function parseDay(day: Schemas['DayDetail']): TripDetail['days'][number] {
  return {
    id: day.id,
    tripId: day.tripId,
    installationId: day.installationId,
    state: day.state,
    startedAtMs: Date.parse(day.startedAt),
    endedAtMs: parseOptionalTimestamp(day.endedAt),
    timeZone: day.timeZone,
    startPlace: day.startPlace,
    endPlace: day.endPlace,
    note: day.note,
    totals: day.totals,
    ...parseGeometry(day),
  };
}

export function parseTripDetail(detail: Schemas['TripDetail']): TripDetail {
  const { version, days, passiveLines } = detail;
  return { version, days: days.map(parseDay), passiveLines, unlistedDays: null };
}
