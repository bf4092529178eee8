import { TripStatsScreen } from '@features/tripStats/TripStatsScreen';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

export default function TripStatsRoute(): ReactElement {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return <TripStatsScreen tripId={tripId} />;
}
