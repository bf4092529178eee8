import { RouteDetailScreen } from '@features/routes/RouteDetailScreen';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

export default function RouteDetailRoute(): ReactElement {
  const { routeId } = useLocalSearchParams<{ routeId: string }>();
  return <RouteDetailScreen routeId={routeId} />;
}
