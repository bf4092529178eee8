import type { TripTotals } from '@core/trip/trip';
import { useUnits } from '@features/shell/useSession';
import { Divider } from '@ui/Divider';
import { Stat } from '@ui/Stat';
import { spacing } from '@ui/tokens';
import { useFontScale } from '@ui/useFontScale';
import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFittingStatSize, type StatSize } from './statSize';
import { getTotalField, MAIN_TOTALS } from './totalFields';

/** Between two totals, so that their digits do not read as one number. */
const MIN_GAP_PX = 14;

interface TotalsRowProps {
  totals: TripTotals;
  /** Reduced when the figures would not fit. */
  size?: Exclude<StatSize, 'tiny'>;
  /** Centres each total between vertical lines. */
  hasDividers?: boolean;
}

export function TotalsRow({
  totals,
  size = 'medium',
  hasDividers = false,
}: TotalsRowProps): ReactElement {
  const units = useUnits();
  const fontScale = useFontScale();
  const [widthPx, setWidthPx] = useState(Infinity);
  const fields = MAIN_TOTALS.map((name) => getTotalField(name, totals, units));
  const allParts = fields.flatMap(({ parts }) => parts);
  const textWidthPx = widthPx - MIN_GAP_PX * (fields.length - 1);
  const fittingSize = getFittingStatSize(allParts, size, textWidthPx / fontScale);
  return (
    <View onLayout={(event) => setWidthPx(event.nativeEvent.layout.width)} style={styles.row}>
      {fields.map(({ label, parts }, index) => (
        <Fragment key={label}>
          {hasDividers && index > 0 && <Divider isVertical />}
          <Stat
            label={label}
            parts={parts}
            size={fittingSize}
            align={hasDividers ? 'center' : 'left'}
            style={styles.stat}
          />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  stat: { flexGrow: 1 },
});
