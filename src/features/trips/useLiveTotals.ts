import { type DayTotals, sumTotals } from '@core/track/totals';
import type { Day, Trip, TripTotals } from '@core/trip/trip';
import { useServices } from '@features/shell/ServicesContext';
import { useStore } from 'zustand';

/** The day's totals, which follow each fix while this phone has the day open. */
export function useLiveDayTotals(day: Day): DayTotals {
  return useStore(useServices().recording.store, (state) =>
    state.openDay?.id === day.id ? state.totals : day.totals,
  );
}

/** The trip's totals, which follow each fix while this phone has one of its days open. */
export function useLiveTripTotals(trip: Trip, days: readonly Day[] | undefined): TripTotals {
  const { store } = useServices().recording;
  const openDayId = useStore(store, (state) => state.openDay?.id);
  const liveTotals = useStore(store, (state) =>
    state.openDay?.tripId === trip.id ? state.totals : null,
  );
  if (!liveTotals || days?.length !== trip.dayCount) return trip.totals;
  return sumTotals(days.map((day) => (day.id === openDayId ? liveTotals : day.totals)));
}
