import { useAdapters } from '@adapters/AdaptersContext';
import { useServices } from '@features/shell/ServicesContext';
import { Badge } from '@ui/Badge';
import { Mark } from '@ui/illustrations/Mark';
import { ListGroup } from '@ui/ListGroup';
import { ListRow } from '@ui/ListRow';
import { Section } from '@ui/Section';
import { Spinner } from '@ui/Spinner';
import { useSnackbar } from '@ui/useSnackbar';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import { openPaywall } from './openPaywall';
import { describeSubscription, OUTCOME_NOTICES } from './proText';
import { useProState } from './usePro';

const MANAGEMENT_URL =
  Platform.OS === 'android'
    ? 'https://play.google.com/store/account/subscriptions'
    : 'https://apps.apple.com/account/subscriptions';

export function SubscriptionSection(): ReactElement {
  const { clock, system } = useAdapters();
  const { pro } = useServices();
  const state = useProState();
  const showSnackbar = useSnackbar();
  const [isRestoring, setIsRestoring] = useState(false);
  const isPro = state.status === 'active';
  const subtitle =
    state.hasPendingPurchase && !isPro
      ? OUTCOME_NOTICES.pending.title
      : describeSubscription(state, clock.getTimeZone());

  async function restorePurchase(): Promise<void> {
    if (isRestoring) return;
    setIsRestoring(true);
    const { title, message } = OUTCOME_NOTICES[await pro.restorePurchase()];
    setIsRestoring(false);
    showSnackbar(`${title}. ${message}`);
  }

  function openStore(): void {
    system.openUrl(MANAGEMENT_URL).catch(() => showSnackbar('The store could not be opened.'));
  }

  return (
    <Section label="Subscription">
      <ListGroup>
        <ListRow
          leading={<Mark size={24} />}
          title="Daymark Pro"
          subtitle={subtitle ?? 'More photos, trip mode, unbranded reels and trip stats'}
          trailing={isPro && <Badge label="Active" tone="accent" icon="check" />}
          onPress={() => openPaywall()}
        />
        {isPro || state.status === 'renewalDue' ? (
          <ListRow
            icon="open-in-new"
            title="Manage subscription"
            subtitle="Change or cancel it in the store"
            onPress={openStore}
          />
        ) : (
          <ListRow
            icon="restore"
            title="Restore purchases"
            trailing={isRestoring && <Spinner />}
            hasChevron={false}
            onPress={() => void restorePurchase()}
          />
        )}
      </ListGroup>
    </Section>
  );
}
