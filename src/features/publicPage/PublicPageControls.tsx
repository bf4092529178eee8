import { ShareLink } from '@features/share/ShareLink';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import type { PublicPage } from '@state/publicPage/types';
import { Button } from '@ui/Button';
import { Card } from '@ui/Card';
import { SwitchRow } from '@ui/SwitchRow';
import { useConfirm } from '@ui/useConfirm';
import type { ReactElement } from 'react';

import { HiddenContentMap } from './HiddenContentMap';
import { PendingPageBanner } from './PendingPageBanner';
import { PrivacySection } from './PrivacySection';

export function PublicPageControls({ page }: { page: PublicPage }): ReactElement {
  const { publicPages } = useServices();
  const runAction = useRunAction();
  const confirm = useConfirm();
  const { tripId, isEnabled, pendingChanges } = page;
  const isResetPending = pendingChanges.includes('reset');
  const settledTitle = `Public page is ${isEnabled ? 'on' : 'off'}`;
  const pendingTitle = `Switching ${isEnabled ? 'on' : 'off'}`;

  async function confirmAndReset(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Reset the link?',
      message: 'The old link will stop working for everyone who has it, and you get a new one.',
      confirmLabel: 'Reset',
      cancelLabel: 'Keep this link',
      isDestructive: true,
    });
    if (isConfirmed) await publicPages.resetLink(page);
  }

  return (
    <>
      <Card isPadded={false}>
        <HiddenContentMap tripId={tripId} hidden={page.hidden} />
        <SwitchRow
          title={pendingChanges.includes('isEnabled') ? pendingTitle : settledTitle}
          subtitle={isEnabled ? 'Only people with the link see it' : 'It keeps its link for later'}
          value={isEnabled}
          onChange={(value) =>
            runAction(() => publicPages.setSwitches(tripId, { isEnabled: value }))
          }
        />
      </Card>
      <PendingPageBanner page={page} />
      {isEnabled && !isResetPending && <ShareLink url={page.url} />}
      <PrivacySection page={page} />
      <Button
        label="Reset link"
        icon="link-variant-off"
        variant="dangerOutline"
        size="medium"
        isDisabled={isResetPending}
        onPress={() => runAction(confirmAndReset)}
      />
    </>
  );
}
