import { useColors } from '@ui/theme';
import { radii, shadows } from '@ui/tokens';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const MIN_HEIGHT = 216;

/** A 9:16 frame, as tall as the screen allows. */
export function ReelFrame({ children }: PropsWithChildren): ReactElement {
  const backgroundColor = useColors().surfaceVariant;
  return (
    <View style={styles.area}>
      <View style={styles.centre}>
        <View style={[styles.frame, { backgroundColor }]}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: MIN_HEIGHT },
  centre: { position: 'absolute', inset: 0, alignItems: 'center' },
  frame: {
    height: '100%',
    maxWidth: '100%',
    aspectRatio: 9 / 16,
    overflow: 'hidden',
    borderRadius: radii.lg,
    boxShadow: shadows.card,
  },
});
