import type { TripTotals } from '@core/trip/trip';
import { useUnits } from '@features/shell/useSession';
import { Card } from '@ui/Card';
import { Stat } from '@ui/Stat';
import { spacing } from '@ui/tokens';
import { useIsLargeText } from '@ui/useFontScale';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { getFittingStatSize } from './statSize';
import { getTotalField, MAIN_TOTALS } from './totalFields';

const TOTAL_NAMES = [...MAIN_TOTALS, 'maxAltitude'] as const;
/** The screen's margins, and the card's padding and gaps. */
const HORIZONTAL_INSETS = 4 * spacing.lg;

/** Four totals in one row, or in two rows with large text. */
export function TotalsCard({ totals }: { totals: TripTotals }): ReactElement {
  const units = useUnits();
  const isLargeText = useIsLargeText();
  const widthPx = useWindowDimensions().width - HORIZONTAL_INSETS;
  const fields = TOTAL_NAMES.map((name) => getTotalField(name, totals, units));
  const allParts = fields.flatMap(({ parts }) => parts);
  const size = isLargeText ? 'small' : getFittingStatSize(allParts, 'small', widthPx);
  const statStyle = isLargeText ? styles.halfWidth : styles.sharedWidth;
  return (
    <Card isPadded={false} style={[styles.card, isLargeText && styles.wrapped]}>
      {fields.map((field) => (
        <Stat key={field.label} {...field} size={size} style={statStyle} />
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
  sharedWidth: { flexGrow: 1, justifyContent: 'space-between' },
  halfWidth: { width: '48%', justifyContent: 'space-between' },
});
