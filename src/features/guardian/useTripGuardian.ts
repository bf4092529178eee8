import { NO_GUARDIAN, type TripGuardian } from '@core/safety/guardian';
import { useServices } from '@features/shell/ServicesContext';
import { useStore } from 'zustand';

export function useTripGuardian(tripId: string | undefined): TripGuardian {
  const { store } = useServices().guardians;
  return useStore(store, (state) => state.byTripId[tripId ?? ''] ?? NO_GUARDIAN);
}

export function useActiveTripId(): string | undefined {
  return useStore(useServices().trips.store, (state) => state.activeTrip?.id);
}
