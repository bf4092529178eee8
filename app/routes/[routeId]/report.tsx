import { ReportClosureScreen } from '@features/closures/ReportClosureScreen';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

export default function ReportClosureRoute(): ReactElement {
  const { routeId } = useLocalSearchParams<{ routeId: string }>();
  return <ReportClosureScreen routeId={routeId} />;
}
