import { ShareScreen } from '@features/share/ShareScreen';
import { TripLoader } from '@features/trips/TripLoader';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

export default function ShareRoute(): ReactElement {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return <TripLoader tripId={tripId}>{(trip) => <ShareScreen trip={trip} />}</TripLoader>;
}
