import { NearbyAlertScreen } from '@features/alerts/NearbyAlertScreen';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

export default function NearbyAlertRoute(): ReactElement {
  const { alertId } = useLocalSearchParams<{ alertId: string }>();
  return <NearbyAlertScreen alertId={alertId} />;
}
