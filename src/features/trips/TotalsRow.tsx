import type { TripTotals } from '@core/trip/trip';
import { useUnits } from '@features/shell/useSession';
import { Divider } from '@ui/Divider';
import { Stat } from '@ui/Stat';
import { spacing } from '@ui/tokens';
import { type ComponentProps, Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTotalField, MAIN_TOTALS, type TotalName } from './totalFields';

interface TotalsRowProps {
  totals: TripTotals;
  names?: readonly TotalName[];
  size?: ComponentProps<typeof Stat>['size'];
  /** Centres each total between vertical lines. */
  hasDividers?: boolean;
}

export function TotalsRow({
  totals,
  names = MAIN_TOTALS,
  size,
  hasDividers = false,
}: TotalsRowProps): ReactElement {
  const units = useUnits();
  return (
    <View style={styles.row}>
      {names.map((name, index) => {
        const { label, parts } = getTotalField(name, totals, units);
        return (
          <Fragment key={name}>
            {hasDividers && index > 0 && <Divider isVertical />}
            <Stat
              label={label}
              parts={parts}
              size={size}
              align={hasDividers ? 'center' : 'left'}
              style={styles.stat}
            />
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  stat: { flexGrow: 1 },
});
