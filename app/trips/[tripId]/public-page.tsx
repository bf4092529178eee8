import { PublicPageScreen } from '@features/publicPage/PublicPageScreen';
import { TripLoader } from '@features/trips/TripLoader';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

export default function PublicPageRoute(): ReactElement {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return <TripLoader tripId={tripId}>{(trip) => <PublicPageScreen tripId={trip.id} />}</TripLoader>;
}
