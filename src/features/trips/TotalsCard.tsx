import type { TripTotals } from '@core/trip/trip';
import { useUnits } from '@features/shell/useSession';
import { Card } from '@ui/Card';
import { Stat } from '@ui/Stat';
import { spacing } from '@ui/tokens';
import { useIsLargeText } from '@ui/useFontScale';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getTotalField, MAIN_TOTALS } from './totalFields';

/** Four totals in one row, or in two rows with large text. */
export function TotalsCard({ totals }: { totals: TripTotals }): ReactElement {
  const units = useUnits();
  const isLargeText = useIsLargeText();
  const statStyle = isLargeText ? styles.halfWidth : styles.sharedWidth;
  return (
    <Card isPadded={false} style={[styles.card, isLargeText && styles.wrapped]}>
      {([...MAIN_TOTALS, 'maxAltitude'] as const).map((name) => (
        <Stat key={name} {...getTotalField(name, totals, units)} size="small" style={statStyle} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    columnGap: spacing.xs,
    rowGap: spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  wrapped: { flexWrap: 'wrap' },
  sharedWidth: { flexGrow: 1 },
  halfWidth: { width: '48%' },
});
