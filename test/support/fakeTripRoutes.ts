import { createHash } from 'node:crypto';

import { EMPTY_TOTALS, sumTotals } from '@core/track/totals';
import type { Schemas } from '@data/api/apiTypes';
import { buildDayGeometry } from '@data/recording/recording';

import type { FakeResponse, RouteHandler, RouteInput } from './fakeServer';

type TripRow = Schemas['Trip'] & { ownerId: string };
type DayRow = Omit<Schemas['Day'], 'index' | 'storedPointCount' | 'isFullyUploaded'> & {
  ownerId: string;
  finalPointCount: number | null;
  points: Map<number, Schemas['TrackPoint']>;
};

export function createError(status: number, code: string): FakeResponse {
  return { status, body: { code, message: code } };
}

export function createTripTables() {
  const changeTimesMs = new Map<string, number>();
  return {
    trips: new Map<string, TripRow>(),
    days: new Map<string, DayRow>(),
    deletedIds: new Set<string>(),
    /** Each field keeps its newest change. */
    applyPatch<Row extends { id: string }>(row: Row, { changedAtMs, ...changes }: any): Row {
      const fields = changes.state ? { endedAt: null, finalPointCount: null, ...changes } : changes;
      for (const [field, value] of Object.entries(fields)) {
        if (changedAtMs <= (changeTimesMs.get(row.id + field) ?? 0)) continue;
        changeTimesMs.set(row.id + field, changedAtMs);
        Object.assign(row, { [field]: value });
      }
      return row;
    },
  };
}

function describeDay({ points, ...day }: DayRow) {
  const { lines, profile } = buildDayGeometry([...points.values()]);
  const distancesM = profile.map(([distanceM]) => distanceM);
  const altitudesM = profile.map(([, altM]) => altM);
  return { ...day, storedPointCount: points.size, lines, profile: { distancesM, altitudesM } };
}

export function createTripRoutes(
  tables: ReturnType<typeof createTripTables>,
): Record<string, RouteHandler> {
  const { trips, days, deletedIds, applyPatch } = tables;

  function requireRow<Row extends { ownerId: string }>(
    rows: Map<string, Row>,
    { id, user }: Pick<RouteInput, 'id' | 'user'>,
  ): Row {
    if (deletedIds.has(id)) throw createError(410, 'deleted');
    const row = rows.get(id);
    if (row?.ownerId !== user.id) throw createError(404, 'not_found');
    return row;
  }

  const listDays = (tripId: string) =>
    [...days.values()]
      .filter((day) => day.tripId === tripId)
      .sort((a, b) => a.startedAt.localeCompare(b.startedAt));

  function summarizeTrip(trip: TripRow) {
    const tripDays = listDays(trip.id);
    const content = JSON.stringify([trip, tripDays, tripDays.map(({ points }) => points.size)]);
    return {
      ...trip,
      totals: sumTotals(tripDays.map(({ totals }) => totals)),
      dayCount: tripDays.length,
      version: createHash('sha1').update(content).digest('hex'),
      thumbnailLines: [],
    };
  }

  function deleteRows(ids: string[]) {
    for (const id of ids) {
      trips.delete(id);
      days.delete(id);
      deletedIds.add(id);
    }
    return { id: ids[0] };
  }

  return {
    'GET /trips': ({ user }) => ({
      trips: [...trips.values()].filter(({ ownerId }) => ownerId === user.id).map(summarizeTrip),
      deletedTripIds: [...deletedIds],
    }),
    'GET /trips/{id}': (input) => ({
      ...summarizeTrip(requireRow(trips, input)),
      days: listDays(input.id).map(describeDay),
      passiveLines: [],
    }),
    'PUT /trips/{id}': ({ id, user, body }) => {
      if (!trips.has(id) && !deletedIds.has(id)) {
        const defaults = { state: 'active', endedAt: null, routeId: null };
        trips.set(id, { id, ownerId: user.id, ...defaults, ...body });
      }
      return requireRow(trips, { id, user });
    },
    'PATCH /trips/{id}': (input) => applyPatch(requireRow(trips, input), input.body),
    'DELETE /trips/{id}': ({ id }) => deleteRows([id, ...listDays(id).map((day) => day.id)]),
    'GET /days/{id}': (input) => describeDay(requireRow(days, input)),
    'PUT /days/{id}': ({ id, user, body }) => {
      requireRow(trips, { id: body.tripId, user });
      if (!days.has(id) && !deletedIds.has(id)) {
        const texts = { note: null, startPlace: null, endPlace: null };
        const progress = { totals: EMPTY_TOTALS, finalPointCount: null, points: new Map() };
        const state = { state: 'recording', endedAt: null };
        days.set(id, { id, ownerId: user.id, ...state, ...texts, ...progress, ...body });
      }
      return requireRow(days, { id, user });
    },
    'PATCH /days/{id}': (input) => applyPatch(requireRow(days, input), input.body),
    'DELETE /days/{id}': ({ id }) => deleteRows([id]),
    'POST /days/{id}/points': (input) => {
      const day = requireRow(days, input);
      const { points, totals }: Schemas['PointBatch'] = input.body;
      if (points.length > 1000) throw createError(422, 'invalid_field');
      for (const point of points) {
        if (!day.points.has(point.sequence)) day.points.set(point.sequence, point);
      }
      if (totals.pointCount >= day.totals.pointCount) day.totals = totals;
      const acknowledgedSequence = points.at(-1)?.sequence ?? 0;
      return { dayId: day.id, acknowledgedSequence, rejectedPoints: [], hasUnreadMessages: false };
    },
  };
}
