import { MINUTE_MS } from '@core/durations';
import { formatTimeAgo } from '@core/format/dateTime';
import { getPalDistanceParts, type PalSummary } from '@core/pals/pal';
import { useUnits } from '@features/shell/useSession';
import { Badge } from '@ui/Badge';
import { Stat } from '@ui/Stat';
import { Text } from '@ui/Text';
import { spacing } from '@ui/tokens';
import { useIsLargeText } from '@ui/useFontScale';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PalAvatar } from './PalAvatar';

interface PalHeadingProps {
  pal: PalSummary;
  isHighlighted?: boolean;
}

/** Everything that one traveller sees of another. */
export function PalHeading({ pal, isHighlighted }: PalHeadingProps): ReactElement {
  const distance = getPalDistanceParts(pal.distanceM, useUnits());
  // With large text, the column between the avatar and the distance is too narrow for the details.
  const isLargeText = useIsLargeText();
  const details = (
    <Text variant="secondary" color="textMuted">
      Day {pal.dayNumber} · Seen {formatTimeAgo(0, pal.lastSeenMin * MINUTE_MS)}
    </Text>
  );
  return (
    <View style={styles.heading}>
      <View style={styles.row}>
        <PalAvatar pal={pal} isHighlighted={isHighlighted} />
        <View style={styles.lines}>
          <View style={styles.nameRow}>
            <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {pal.name}
            </Text>
            {pal.isSameRoute && <Badge label="Same route" />}
          </View>
          {!isLargeText && details}
        </View>
        <Stat parts={distance} label="away" size="small" align="right" style={styles.distance} />
      </View>
      {isLargeText && details}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: 2 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexShrink: 1 },
  distance: { flexShrink: 0 },
});
