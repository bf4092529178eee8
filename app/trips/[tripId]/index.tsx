import { TripDetailScreen } from '@features/tripDetail/TripDetailScreen';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

export default function TripDetailRoute(): ReactElement {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return <TripDetailScreen tripId={tripId} />;
}
