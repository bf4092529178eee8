import { useAdapters } from '@adapters/AdaptersContext';
import { computeYearlySavingPercent } from '@core/pro/subscription';
import { useQuery } from '@tanstack/react-query';
import { Banner } from '@ui/Banner';
import { Button } from '@ui/Button';
import { Skeleton } from '@ui/Skeleton';
import { Text } from '@ui/Text';
import { radii, spacing } from '@ui/tokens';
import { useIsLargeText } from '@ui/useFontScale';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlanCard } from './PlanCard';
import { OUTCOME_NOTICES } from './proText';
import type { Purchase } from './usePurchase';

interface PlanChooserProps {
  purchase: Purchase;
  /** Shown above the button, where the traveller is looking when the store's sheet closes. */
  notice: ReactNode;
}

/** The store's plans and the button that buys the chosen one. */
export function PlanChooser({ purchase, notice }: PlanChooserProps): ReactElement {
  const { billing } = useAdapters();
  const query = useQuery({ queryKey: ['offerings'], queryFn: () => billing.offerings() });
  const isLargeText = useIsLargeText();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  if (!query.data && (query.isPending || query.isFetching)) {
    return (
      <View role="progressbar" aria-label="Loading prices" style={styles.column}>
        <Skeleton height={100} radius={radii.lg} />
        <Skeleton height={56} radius={radii.pill} />
      </View>
    );
  }
  if (!query.data) {
    return (
      <View style={styles.column}>
        <Banner
          icon="cloud-off-outline"
          tone="neutral"
          title="Can’t reach the store"
          message="Check your signal to see the prices."
          action={{ label: 'Try again', onPress: () => void query.refetch() }}
        />
        {notice}
      </View>
    );
  }

  const yearly = query.data.find(({ period }) => period === 'year');
  const monthly = query.data.find(({ period }) => period === 'month');
  const offerings = [yearly, monthly].filter((offering) => offering !== undefined);
  const selected = offerings.find(({ id }) => id === selectedId) ?? offerings[0];
  if (!selected) return <Banner {...OUTCOME_NOTICES.unavailable} />;

  const savingPercent =
    yearly && monthly ? computeYearlySavingPercent(monthly.price, yearly.price) : 0;
  return (
    <View style={styles.column}>
      <View
        role="radiogroup"
        aria-label="Plan"
        style={[styles.plans, !isLargeText && styles.planRow]}
      >
        {offerings.map((offering) => (
          <PlanCard
            key={offering.id}
            offering={offering}
            savingPercent={offering === yearly ? savingPercent : 0}
            isSelected={offering === selected}
            onPress={() => setSelectedId(offering.id)}
            style={!isLargeText && styles.planColumn}
          />
        ))}
      </View>
      {notice}
      <Button
        label={`Subscribe for ${selected.priceText}\u00a0a\u00a0${selected.period}`}
        isLoading={purchase.runningAction === 'purchase'}
        isDisabled={purchase.runningAction === 'restore'}
        onPress={() => purchase.purchasePlan(selected.id)}
      />
      <Text variant="caption" color="textMuted" align="center">
        Renews automatically until you cancel in the store. Recording, live sharing, Guardian and
        pals are free.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  plans: { gap: spacing.sm },
  planColumn: { flex: 1 },
  planRow: { flexDirection: 'row' },
});
