import { TripModeScreen } from '@features/tripMode/TripModeScreen';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

export default function TripModeRoute(): ReactElement {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return <TripModeScreen tripId={tripId} />;
}
