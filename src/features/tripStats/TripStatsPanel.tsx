import type { Trip } from '@core/trip/trip';
import { Badge } from '@ui/Badge';
import { Text } from '@ui/Text';
import { spacing } from '@ui/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TripStatsContent } from './TripStatsContent';

/** Follows the timeline on the trip's screen, once the trip has a day. */
export function TripStatsPanel({ trip }: { trip: Trip }): ReactElement | null {
  if (trip.dayCount === 0) return null;
  return (
    <View style={styles.panel}>
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          Trip stats
        </Text>
        <View>
          <Badge label="Pro" tone="accent" />
        </View>
      </View>
      <TripStatsContent trip={trip} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
