import type { PhotoKey } from '@core/photo/photo';
import { router } from 'expo-router';

export function openGallery(tripId: string): void {
  router.navigate(`/trips/${tripId}/photos`);
}

export function openPhoto({ id, tripId }: PhotoKey): void {
  router.navigate(`/trips/${tripId}/photos/${id}`);
}

/** Without `photoId`, the screen goes through all of the trip's unplaced photos. */
export function openPlacement(tripId: string, photoId?: string): void {
  router.navigate(`/trips/${tripId}/place-photo${photoId ? `?photoId=${photoId}` : ''}`);
}

export function openPhotoPaywall(): void {
  router.navigate('/pro?reason=photos');
}
