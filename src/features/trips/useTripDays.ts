import type { Day } from '@core/trip/trip';
import { useServices } from '@features/shell/ServicesContext';
import { useEffect } from 'react';
import { useStore } from 'zustand';

/** Stands for days that are not known yet, with a stable identity. */
export const NO_DAYS: readonly Day[] = [];

/** Loads a trip's days and returns them, oldest first, or undefined until they are known. */
export function useTripDays(tripId: string | undefined): readonly Day[] | undefined {
  const { trips } = useServices();
  useEffect(() => {
    if (tripId !== undefined) void trips.loadTrip(tripId);
  }, [trips, tripId]);
  return useStore(trips.store, (state) =>
    tripId === undefined ? undefined : state.daysByTripId[tripId],
  );
}
