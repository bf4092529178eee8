import { sumTotals } from '@core/track/totals';
import type { Day, Trip } from '@core/trip/trip';

import type { Command } from '../commands/command';
import type { DayGeometry, Recording } from '../recording/recording';
import { applyCommand } from './applyCommand';
import type { DetailedGeometry } from './tripCache';
import { createDayCreationCommand } from './tripCommands';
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
    dayCount: (unlistedDays?.count ?? 0) + days.length,
    totals: sumTotals([...unlistedTotals, ...days.map(({ totals }) => totals)]),
  };
}

/** The server's trips, then the unsent commands, then this phone's own figures for its days. */
export function mergeTrips(sources: MergeSources): MergedTrips {
  const { snapshot, pendingCommands, localDays } = sources;
  const withCommands = pendingCommands.reduce(applyCommand, snapshot);
  const { trips, details } = localDays
    .map(createDayCreationCommand)
    .reduce(applyCommand, withCommands);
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
