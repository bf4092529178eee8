import { useSessionStatus } from '@features/shell/useSession';
import { Banner } from '@ui/Banner';
import type { ReactElement } from 'react';

import { useIsOnline, usePals } from './usePals';

/** Says that a traveller who has hidden, stopped or blocked is not yet out of sight. */
export function UnsentChangeBanner(): ReactElement | null {
  const hasUnsentChange = usePals((state) => state.hasUnsentPrivacyChange);
  const isOnline = useIsOnline();
  const isSessionExpired = useSessionStatus() === 'expired';
  if (!hasUnsentChange || (isOnline && !isSessionExpired)) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      title={isSessionExpired ? 'Sign in to send your change' : 'Your change is waiting for signal'}
      message="Until it’s sent, others see what they saw before."
    />
  );
}
