import { useAdapters } from '@adapters/AdaptersContext';
import { navigateBack } from '@features/shell/navigateBack';
import { Banner } from '@ui/Banner';
import { Button } from '@ui/Button';
import { useColors } from '@ui/theme';
import { radii, spacing } from '@ui/tokens';
import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BenefitList } from './BenefitList';
import { PaywallAppBar } from './PaywallAppBar';
import { PaywallHeader } from './PaywallHeader';
import { PaywallLinks } from './PaywallLinks';
import { PlanChooser } from './PlanChooser';
import { describeSubscription, OUTCOME_NOTICES } from './proText';
import { useProState } from './usePro';
import { type Purchase, usePurchase } from './usePurchase';

/** `reason` is a `PaywallReason`; any other text is ignored. */
export function PaywallScreen({ reason }: { reason?: string }): ReactElement {
  const backgroundColor = useColors().background;
  const insets = useSafeAreaInsets();
  const purchase = usePurchase();
  const scrollView = useRef<ScrollView>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <View style={[styles.screen, { backgroundColor }]}>
      <ScrollView
        ref={scrollView}
        bounces={false}
        scrollEventThrottle={16}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > spacing.sm)}
        // On a short screen, an outcome's notice would otherwise appear out of view.
        onContentSizeChange={() => purchase.result && scrollView.current?.scrollToEnd()}
        contentContainerStyle={styles.content}
      >
        <PaywallHeader />
        <View
          style={[styles.panel, { backgroundColor, paddingBottom: insets.bottom + spacing.xs }]}
        >
          <BenefitList reason={reason} />
          <PurchasePanel purchase={purchase} />
          <PaywallLinks purchase={purchase} />
        </View>
      </ScrollView>
      <PaywallAppBar isScrolled={isScrolled} />
    </View>
  );
}

function PurchasePanel({ purchase }: { purchase: Purchase }): ReactElement {
  const state = useProState();
  const description = describeSubscription(state, useAdapters().clock.getTimeZone()) ?? undefined;
  const { result, runningAction } = purchase;

  if (state.status === 'active') {
    const isRestored = result?.action === 'restore' && result.outcome === 'activated';
    const title = isRestored ? 'Daymark Pro is restored' : OUTCOME_NOTICES.activated.title;
    return (
      <View style={styles.column}>
        <Banner {...OUTCOME_NOTICES.activated} title={title} message={description} />
        <Button label="Continue" onPress={navigateBack} />
      </View>
    );
  }
  if (state.hasPendingPurchase && !runningAction) {
    return (
      <View style={styles.column}>
        <Banner {...OUTCOME_NOTICES.pending} />
        <Button label="Continue" onPress={navigateBack} />
      </View>
    );
  }
  // These two describe the subscription at that moment, which has changed since.
  const isOutdated = result?.outcome === 'pending' || result?.outcome === 'activated';
  const notice =
    result && !isOutdated ? (
      <Banner {...OUTCOME_NOTICES[result.outcome]} />
    ) : (
      description && <Banner icon="history" tone="neutral" message={description} />
    );
  return <PlanChooser purchase={purchase} notice={notice} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  panel: {
    gap: spacing.sm,
    marginTop: -radii.xl,
    padding: spacing.lg,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  column: { gap: spacing.md },
});
