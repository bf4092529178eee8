import { useBlockingCondition } from '@features/share/useBlockingCondition';
import type { PendingChange, PublicPage } from '@state/publicPage/types';
import { Banner } from '@ui/Banner';
import type { ReactElement } from 'react';

function describeCurrentState(page: PublicPage, change: PendingChange): string {
  return {
    reset: 'The old link still works',
    isEnabled: page.isEnabled ? 'The page stays off' : 'The page can still be read',
    hasZones: `Privacy zones stay ${page.hasZones ? 'off' : 'on'}`,
    anonymous: `Your name stays ${page.anonymous ? 'visible' : 'hidden'}`,
  }[change];
}

/** Says what readers still see, for each change that the server has yet to confirm. */
export function PendingPageBanner({ page }: { page: PublicPage }): ReactElement | null {
  const blockedUntil = useBlockingCondition();
  if (page.pendingChanges.length === 0) return null;
  const sentences = page.pendingChanges.map(
    (change) =>
      `${describeCurrentState(page, change)} until ${blockedUntil ?? 'this is confirmed'}.`,
  );
  return (
    <Banner
      icon="clock-alert-outline"
      tone="warning"
      title={page.pendingChanges.includes('reset') ? 'Reset pending' : 'Change pending'}
      message={sentences.join('\n')}
    />
  );
}
