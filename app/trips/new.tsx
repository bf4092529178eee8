import { NewTripScreen } from '@features/trips/NewTripScreen';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

export default function NewTripRoute(): ReactElement {
  const { routeId } = useLocalSearchParams<{ routeId?: string }>();
  return <NewTripScreen routeId={routeId} />;
}
