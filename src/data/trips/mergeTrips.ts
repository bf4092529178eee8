import { sumTotals } from '@core/track/totals';
import type { Day, Trip } from '@core/trip/trip';

import { formatTimestamp } from '../api/timestamps';
import type { Command } from '../commands/command';
import type { DayGeometry, Recording } from '../recording/recording';
import { applyCommand } from './applyCommand';
import type { DetailedGeometry } from './tripCache';
import { createDayCreationCommand, createTripCreationCommand } from './tripCommands';
import type { TripDetail, TripSnapshot } from './tripSnapshot';

export type LocalDay = Recording & { geometry: DayGeometry };

export interface MergeSources {
  snapshot: TripSnapshot;
  pendingCommands: Command[];
  localDays: LocalDay[];
  getDetailedGeometry(dayId: string): DetailedGeometry | undefined;
}

export interface MergedTrips {
  /** Newest first. */
  trips: Trip[];
  daysByTripId: Record<string, Day[]>;
}

/** Never sent. It keeps a day reachable while the cache of its trip is lost, and else does nothing. */
function createFallbackTripCommand({ tripId, startedAtMs }: LocalDay): Command {
  const startedAt = formatTimestamp(startedAtMs);
  return createTripCreationCommand(tripId, { name: 'Your trip', startedAt, tripMode: false });
}

function mergeDays({ days, unlistedDays }: TripDetail, sources: MergeSources): Day[] {
  const localDays = new Map(sources.localDays.map((localDay) => [localDay.id, localDay]));
  return days.map((day, index) => {
    const dayNumber = (unlistedDays?.count ?? 0) + index + 1;
    const localDay = localDays.get(day.id);
    if (localDay) {
      const { state, endedAtMs, totals, geometry } = localDay;
      return { ...day, dayNumber, state, endedAtMs, totals, ...geometry };
    }
    const detailed = sources.getDetailedGeometry(day.id);
    const isCurrent = detailed?.pointCount === day.totals.pointCount;
    return { ...day, dayNumber, ...(isCurrent && detailed.geometry) };
  });
}

function summarizeDays(trip: Trip, days: Day[], { unlistedDays }: TripDetail): Trip {
  const unlistedTotals = unlistedDays ? [{ ...unlistedDays.totals, pointCount: 0 }] : [];
  return {
    ...trip,
    // A day added from a GPX recording can predate its trip, or follow its end.
    startedAtMs: Math.min(trip.startedAtMs, days[0]?.startedAtMs ?? Infinity),
    endedAtMs:
      trip.endedAtMs && Math.max(trip.endedAtMs, ...days.map(({ endedAtMs }) => endedAtMs ?? 0)),
    dayCount: (unlistedDays?.count ?? 0) + days.length,
    totals: sumTotals([...unlistedTotals, ...days.map(({ totals }) => totals)]),
  };
}

/** The server's trips, then the unsent commands, then this phone's own figures for its days. */
export function mergeTrips(sources: MergeSources): MergedTrips {
  const { snapshot, pendingCommands, localDays } = sources;
  const { trips, details } = [
    ...pendingCommands.filter(({ endpoint }) => endpoint === 'PUT /trips/{id}'),
    ...localDays.flatMap((day) => [createFallbackTripCommand(day), createDayCreationCommand(day)]),
    ...pendingCommands,
  ].reduce(applyCommand, snapshot);
  const daysByTripId: Record<string, Day[]> = {};
  const mergedTrips = trips.map((trip) => {
    const detail = details[trip.id];
    if (!detail) return trip;
    const days = mergeDays(detail, sources);
    daysByTripId[trip.id] = days;
    const localLines = localDays.flatMap((day) =>
      day.tripId === trip.id ? day.geometry.lines : [],
    );
    const thumbnailLines =
      localLines.length === 0 ? trip.thumbnailLines : [...trip.thumbnailLines, ...localLines];
    return summarizeDays({ ...trip, thumbnailLines }, days, detail);
  });
  return { trips: mergedTrips.sort((a, b) => b.startedAtMs - a.startedAtMs), daysByTripId };
}
