import { EMPTY_TOTALS } from '@core/track/totals';

import type { Schemas } from '../api/apiTypes';
import { parseOptionalTimestamp } from '../api/timestamps';
import type { Command } from '../commands/command';
import { EMPTY_GEOMETRY } from '../recording/recording';
import type { CachedTrip, TripDetail, TripSnapshot } from './tripSnapshot';

type Days = TripDetail['days'];

function addTrip(snapshot: TripSnapshot, id: string, body: Schemas['NewTrip']): TripSnapshot {
  if (snapshot.trips.some((trip) => trip.id === id)) return snapshot;
  const trip: CachedTrip = {
    id,
    name: body.name,
    routeId: body.routeId ?? null,
    tripMode: body.tripMode,
    state: 'active',
    startedAtMs: Date.parse(body.startedAt),
    endedAtMs: null,
    dayCount: 0,
    totals: EMPTY_TOTALS,
    thumbnailLines: [],
    version: null,
  };
  return changeDays({ ...snapshot, trips: [trip, ...snapshot.trips] }, id, (days) => days);
}

function patchTrip(trip: CachedTrip, patch: Schemas['TripPatch']): CachedTrip {
  return {
    ...trip,
    name: patch.name ?? trip.name,
    routeId: patch.routeId === undefined ? trip.routeId : patch.routeId,
    tripMode: patch.tripMode ?? trip.tripMode,
    ...(patch.state && { state: patch.state, endedAtMs: parseOptionalTimestamp(patch.endedAt) }),
  };
}

export function removeTrip({ trips, details }: TripSnapshot, tripId: string): TripSnapshot {
  return {
    trips: trips.filter(({ id }) => id !== tripId),
    details: Object.fromEntries(Object.entries(details).filter(([id]) => id !== tripId)),
  };
}

function changeDays(
  snapshot: TripSnapshot,
  tripId: string | null,
  computeDays: (days: Days) => Days,
): TripSnapshot {
  const trip = snapshot.trips.find(({ id }) => id === tripId);
  if (!trip) return snapshot;
  const { days, passiveLines, unlistedDays } = snapshot.details[trip.id] ?? {
    days: [],
    passiveLines: [],
    unlistedDays: { count: trip.dayCount, totals: trip.totals },
  };
  const detail = { version: null, days: computeDays(days), passiveLines, unlistedDays };
  return { ...snapshot, details: { ...snapshot.details, [trip.id]: detail } };
}

function addDay(days: Days, id: string, body: Schemas['NewDay']): Days {
  if (days.some((day) => day.id === id)) return days;
  const { startedAt, ...fields } = body;
  const day: Days[number] = {
    id,
    ...fields,
    state: 'recording',
    startedAtMs: Date.parse(startedAt),
    endedAtMs: null,
    startPlace: null,
    endPlace: null,
    note: null,
    totals: EMPTY_TOTALS,
    ...EMPTY_GEOMETRY,
  };
  return [...days, day].sort((a, b) => a.startedAtMs - b.startedAtMs);
}

function patchDay(day: Days[number], patch: Schemas['DayPatch']): Days[number] {
  const { state, endedAt, note = day.note } = patch;
  const { startPlace = day.startPlace, endPlace = day.endPlace } = patch;
  const stateFields = state && { state, endedAtMs: parseOptionalTimestamp(endedAt) };
  return { ...day, note, startPlace, endPlace, ...stateFields };
}

/** The snapshot as the server will have it after `command`. Applying it twice changes nothing. */
export function applyCommand(snapshot: TripSnapshot, command: Command): TripSnapshot {
  switch (command.endpoint) {
    case 'PUT /trips/{id}':
      return addTrip(snapshot, command.params.id, command.body);
    case 'PATCH /trips/{id}': {
      const trips = snapshot.trips.map((trip) =>
        trip.id === command.params.id ? patchTrip(trip, command.body) : trip,
      );
      return { ...snapshot, trips };
    }
    case 'DELETE /trips/{id}':
      return removeTrip(snapshot, command.params.id);
    case 'PUT /days/{id}':
      return changeDays(snapshot, command.tripId, (days) =>
        addDay(days, command.params.id, command.body),
      );
    case 'PATCH /days/{id}':
      return changeDays(snapshot, command.tripId, (days) =>
        days.map((day) => (day.id === command.params.id ? patchDay(day, command.body) : day)),
      );
    case 'DELETE /days/{id}':
      return changeDays(snapshot, command.tripId, (days) =>
        days.filter(({ id }) => id !== command.params.id),
      );
    default:
      return snapshot;
  }
}
