import { ReelScreen } from '@features/reel/ReelScreen';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

export default function ReelRoute(): ReactElement {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return <ReelScreen tripId={tripId} />;
}
