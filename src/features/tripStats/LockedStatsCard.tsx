import { openPaywall } from '@features/pro/openPaywall';
import { Avatar } from '@ui/Avatar';
import { Button } from '@ui/Button';
import { Card } from '@ui/Card';
import { Text } from '@ui/Text';
import { useColors } from '@ui/theme';
import { radii, spacing } from '@ui/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const ILLUSTRATION_BAR_HEIGHTS = [34, 52, 44, 68, 58, 80, 48, 64, 72];

export function LockedStatsCard(): ReactElement {
  const backgroundColor = useColors().surfaceVariant;
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.bars}>
        {ILLUSTRATION_BAR_HEIGHTS.map((height) => (
          <View key={height} style={[styles.bar, { height, backgroundColor }]} />
        ))}
        <View style={styles.lock}>
          <Avatar icon="lock-outline" tone="primary" size={48} />
        </View>
      </View>
      <Text color="textMuted" align="center">
        See your distance and climb day by day, the profile of the whole trip and your records.
      </Text>
      <Button
        label="Unlock with Pro"
        variant="accentTonal"
        size="medium"
        onPress={() => openPaywall('stats')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  bar: { flex: 1, borderRadius: radii.sm },
  lock: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
