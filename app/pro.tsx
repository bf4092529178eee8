import { PaywallScreen } from '@features/pro/PaywallScreen';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

export default function PaywallRoute(): ReactElement {
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  return <PaywallScreen reason={reason} />;
}
