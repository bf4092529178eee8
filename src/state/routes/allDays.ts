import type { Day } from '@core/trip/trip';

import type { TripsState } from '../trips/types';

/** The trip's days, or null while the phone knows only some of them. */
export function getAllDays({ trips, daysByTripId }: TripsState, tripId: string): Day[] | null {
  const days = daysByTripId[tripId];
  return days && days.length === trips.find(({ id }) => id === tripId)?.dayCount ? days : null;
}
