import { PastDayScreen } from '@features/gpx/PastDayScreen';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

export default function PastDayRoute(): ReactElement {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return <PastDayScreen tripId={tripId} />;
}
