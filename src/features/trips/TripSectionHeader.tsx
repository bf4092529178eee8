import { formatCountWithNoun, formatDistance } from '@core/format/quantity';
import { useUnits } from '@features/shell/useSession';
import { SectionLabel } from '@ui/SectionLabel';
import { Text } from '@ui/Text';
import { spacing } from '@ui/tokens';
import { sum } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TripSection } from './tripSections';

/** The section's label and, for several trips, their count and total distance. */
export function TripSectionHeader({ section }: { section: TripSection }): ReactElement {
  const distance = formatDistance(
    sum(section.data, ({ totals }) => totals.distanceM),
    useUnits(),
  );
  const summary = section.data.length > 1 && (
    <Text variant="secondary" color="textMuted">
      {formatCountWithNoun(section.data.length, 'trip')} · {distance}
    </Text>
  );
  return (
    <View style={styles.header}>
      <SectionLabel label={section.key} trailing={summary} />
    </View>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.xl, paddingBottom: spacing.sm } });
