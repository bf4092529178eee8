import { RouteDetailScreen } from '@features/routes/RouteDetailScreen';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

export default function RouteDetailRoute(): ReactElement {
  const { routeId, closureId } = useLocalSearchParams<{ routeId: string; closureId?: string }>();
  return <RouteDetailScreen routeId={routeId} openClosureId={closureId} />;
}
