import { Card } from '@ui/Card';
import { Skeleton } from '@ui/Skeleton';
import { radii, spacing, touchTarget } from '@ui/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCardMapHeight } from './useCardMapHeight';

/** The shape of the active trip's card and of one row. */
export function TripsSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading trips" style={styles.column}>
      <Card isRaised isPadded={false}>
        <Skeleton height={useCardMapHeight()} radius={0} />
        <View style={styles.body}>
          <Skeleton height={22} width="55%" />
          <Skeleton height={14} width="75%" />
          <Skeleton height={44} />
          <Skeleton height={touchTarget.minimum} radius={radii.xl} />
        </View>
      </Card>
      <Card style={styles.row}>
        <Skeleton height={64} width={64} radius={radii.md} />
        <View style={styles.lines}>
          <Skeleton height={16} width="70%" />
          <Skeleton height={14} width="50%" />
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.xl },
  body: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
