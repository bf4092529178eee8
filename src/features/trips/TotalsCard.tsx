import type { TripTotals } from '@core/trip/trip';
import { Card } from '@ui/Card';
import { spacing } from '@ui/tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MAIN_TOTALS } from './totalFields';
import { TotalsRow } from './TotalsRow';

export function TotalsCard({ totals }: { totals: TripTotals }): ReactElement {
  return (
    <Card isPadded={false} style={styles.card}>
      <TotalsRow totals={totals} names={[...MAIN_TOTALS, 'maxAltitude']} size="small" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.xs },
});
