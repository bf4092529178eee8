import { GuardianScreen } from '@features/guardian/GuardianScreen';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

export default function GuardianRoute(): ReactElement {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return <GuardianScreen tripId={tripId} />;
}
