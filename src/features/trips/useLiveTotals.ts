import { type DayTotals, sumTotals } from '@core/track/totals';
import type { Day, Trip, TripTotals } from '@core/trip/trip';
import { useFocusedRecording } from '@features/record/useFocusedRecording';

/** The day's totals, which follow each fix while this phone has the day open. */
export function useLiveDayTotals(day: Day): DayTotals {
  return useFocusedRecording((state) => (state.openDay?.id === day.id ? state.totals : day.totals));
}

/** The trip's totals, which follow each fix while this phone has one of its days open. */
export function useLiveTripTotals(trip: Trip, days: readonly Day[] | undefined): TripTotals {
  const openDayId = useFocusedRecording((state) => state.openDay?.id);
  const liveTotals = useFocusedRecording((state) =>
    state.openDay?.tripId === trip.id ? state.totals : null,
  );
  if (!liveTotals || days?.length !== trip.dayCount) return trip.totals;
  return sumTotals(days.map((day) => (day.id === openDayId ? liveTotals : day.totals)));
}
