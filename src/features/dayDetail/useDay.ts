import type { Day } from '@core/trip/trip';
import { useServices } from '@features/shell/ServicesContext';
import { useEffect } from 'react';
import { useStore } from 'zustand';

/**
 * Finds a day by id and loads its detailed line. A link names no trip, so an unknown `dayId` loads
 * the trips that have not been opened yet.
 */
export function useDay(dayId: string): { day: Day | undefined; isLoading: boolean } {
  const { trips: tripsService } = useServices();
  const { store } = tripsService;
  const day = useStore(store, ({ daysByTripId }) =>
    Object.values(daysByTripId)
      .flat()
      .find(({ id }) => id === dayId),
  );
  const nextTripId = useStore(store, ({ trips, statusByTripId }) =>
    day ? undefined : trips.find(({ id }) => statusByTripId[id] === undefined)?.id,
  );
  const hasRequest = useStore(store, ({ listStatus, statusByTripId }) =>
    [listStatus, ...Object.values(statusByTripId)].includes('loading'),
  );
  useEffect(() => {
    if (nextTripId !== undefined) void tripsService.loadTrip(nextTripId);
  }, [tripsService, nextTripId]);
  const tripId = day?.tripId;
  useEffect(() => {
    if (tripId !== undefined) void tripsService.loadDay({ id: dayId, tripId });
  }, [tripsService, dayId, tripId]);
  return { day, isLoading: hasRequest || nextTripId !== undefined };
}
