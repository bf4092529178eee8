import { router } from 'expo-router';

export function openTripMode(tripId: string): void {
  router.navigate(`/trips/${tripId}/trip-mode`);
}
