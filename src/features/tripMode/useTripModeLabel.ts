import { useServices } from '@features/shell/ServicesContext';
import { useStore } from 'zustand';

/** The state of trip mode in words, or undefined unless `tripId` is the active trip and has it on. */
export function useTripModeLabel(tripId: string): string | undefined {
  const { tripMode, trips } = useServices();
  const isActiveTrip = useStore(trips.store, (state) => state.activeTrip?.id === tripId);
  const status = useStore(tripMode.store, (state) => state.status);
  if (!isActiveTrip || status === 'off') return undefined;
  return status === 'needsPro' || status === 'needsPermission'
    ? 'Trip mode paused'
    : 'Trip mode on';
}
