import { PlacePhotoScreen } from '@features/photos/PlacePhotoScreen';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

export default function PlacePhotoRoute(): ReactElement {
  const { tripId, photoId } = useLocalSearchParams<{ tripId: string; photoId?: string }>();
  return <PlacePhotoScreen tripId={tripId} photoId={photoId} />;
}
