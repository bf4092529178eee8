import type { Share } from '@state/share/types';
import { Banner } from '@ui/Banner';
import type { ReactElement } from 'react';

import { useBlockingCondition } from './useBlockingCondition';

/** Says which change the server has yet to confirm, and what it is waiting for. */
export function PendingShareBanner({ share }: { share: Share }): ReactElement | null {
  const blockedUntil = useBlockingCondition();

  if (share.status === 'revoking') {
    const subject = share.url === null ? 'This is waiting' : 'The link still works';
    return (
      <Banner
        icon="clock-alert-outline"
        tone="warning"
        title="Revoke pending"
        message={`${subject} until ${blockedUntil ?? 'this is confirmed'}.`}
      />
    );
  }
  if (share.status === 'creating') {
    return (
      <Banner
        icon={blockedUntil ? 'cloud-off-outline' : 'link-variant'}
        tone="neutral"
        title={blockedUntil ? 'Your link isn’t ready yet' : 'Creating your link'}
        message={blockedUntil ? `It will appear here once ${blockedUntil}.` : 'Just a moment.'}
      />
    );
  }
  if (!share.isAnonymityPending || !blockedUntil) return null;
  return (
    <Banner
      icon="clock-alert-outline"
      tone="warning"
      message={`Your name stays ${share.anonymous ? 'visible' : 'hidden'} until ${blockedUntil}.`}
    />
  );
}
