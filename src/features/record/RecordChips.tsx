import { GuardianChip } from '@features/guardian/GuardianChip';
import { LiveChip } from '@features/share/LiveChip';
import { SyncStatus } from '@features/sync/SyncStatus';
import { TripModeChip } from '@features/tripMode/TripModeChip';
import { spacing } from '@ui/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export function RecordChips(): ReactElement {
  return (
    <View style={styles.rows}>
      <View style={styles.row}>
        <LiveChip />
        <GuardianChip />
      </View>
      <View style={styles.row}>
        <TripModeChip />
        <SyncStatus isProblemOnly isFloating />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { pointerEvents: 'box-none' },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, pointerEvents: 'box-none' },
});
