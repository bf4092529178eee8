import { CheckInScreen } from '@features/guardian/CheckInScreen';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

export default function CheckInRoute(): ReactElement {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return <CheckInScreen tripId={tripId} />;
}
