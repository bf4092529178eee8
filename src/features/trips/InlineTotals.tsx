import { formatQuantity } from '@core/format/quantity';
import type { TripTotals } from '@core/trip/trip';
import { useUnits } from '@features/shell/useSession';
import { Icon } from '@ui/Icon';
import { Text } from '@ui/Text';
import { spacing } from '@ui/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTotalField, MAIN_TOTALS, type TotalName } from './totalFields';

interface InlineTotalsProps {
  totals: TripTotals;
  names?: readonly TotalName[];
}

/** Totals as one line of icons and figures, for a list row. */
export function InlineTotals({ totals, names = MAIN_TOTALS }: InlineTotalsProps): ReactElement {
  const units = useUnits();
  return (
    <View style={styles.row}>
      {names.map((name) => {
        const { label, icon, parts } = getTotalField(name, totals, units);
        const text = parts.map(formatQuantity).join(' ');
        return (
          <View key={name} role="group" aria-label={`${label} ${text}`} style={styles.item}>
            <Icon name={icon} size={16} color="textMuted" />
            <Text variant="secondaryStrong">{text}</Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
