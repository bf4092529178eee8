import { GalleryScreen } from '@features/photos/GalleryScreen';
import { TripLoader } from '@features/trips/TripLoader';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

export default function GalleryRoute(): ReactElement {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return <TripLoader tripId={tripId}>{(trip) => <GalleryScreen tripId={trip.id} />}</TripLoader>;
}
