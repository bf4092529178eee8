import { useAdapters } from '@adapters/AdaptersContext';
import { useServices } from '@features/shell/ServicesContext';
import { Badge } from '@ui/Badge';
import { Icon } from '@ui/Icon';
import { Mark } from '@ui/illustrations/Mark';
import { ListGroup } from '@ui/ListGroup';
import { ListRow } from '@ui/ListRow';
import { Section } from '@ui/Section';
import { Spinner } from '@ui/Spinner';
import { useSnackbar } from '@ui/useSnackbar';
import { type ReactElement, useState } from 'react';

import { openPaywall } from './openPaywall';
import { describeSubscription, OUTCOME_NOTICES } from './proText';
import { useOpenSubscriptions } from './useOpenSubscriptions';
import { useProState } from './usePro';

export function SubscriptionSection(): ReactElement {
  const { clock } = useAdapters();
  const { pro } = useServices();
  const state = useProState();
  const showSnackbar = useSnackbar();
  const openSubscriptions = useOpenSubscriptions();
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
            icon="credit-card-outline"
            title="Manage subscription"
            subtitle="Change or cancel it in the store"
            hasChevron={false}
            trailing={<Icon name="open-in-new" size={20} color="textMuted" />}
            onPress={openSubscriptions}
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
