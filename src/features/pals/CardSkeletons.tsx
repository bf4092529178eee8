import { Skeleton } from '@ui/Skeleton';
import { radii, spacing } from '@ui/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export function CardSkeletons({ height }: { height: number }): ReactElement {
  return (
    <View style={styles.list}>
      {[0, 1, 2].map((index) => (
        <Skeleton key={index} height={height} radius={radii.lg} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
