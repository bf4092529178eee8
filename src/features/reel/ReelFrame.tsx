import { useColors } from '@ui/theme';
import { radii, shadows, spacing, touchTarget } from '@ui/tokens';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const MIN_HEIGHT = 184;

interface ReelFrameProps extends PropsWithChildren {
  /** The row under the frame. Its space is always kept, so the frame never changes size. */
  controls?: ReactNode;
}

/** A 9:16 frame, as tall as the screen allows. */
export function ReelFrame({ controls, children }: ReelFrameProps): ReactElement {
  const backgroundColor = useColors().surfaceVariant;
  return (
    <View style={styles.player}>
      <View style={styles.area}>
        <View style={styles.center}>
          <View style={[styles.frame, { backgroundColor }]}>{children}</View>
        </View>
      </View>
      <View style={styles.controls}>{controls}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flexGrow: 1, gap: spacing.xs },
  controls: { minHeight: touchTarget.minimum, flexDirection: 'row', alignItems: 'center' },
  area: { flexGrow: 1, minHeight: MIN_HEIGHT },
  center: { position: 'absolute', inset: 0, alignItems: 'center' },
  frame: {
    height: '100%',
    maxWidth: '100%',
    aspectRatio: 9 / 16,
    overflow: 'hidden',
    borderRadius: radii.lg,
    boxShadow: shadows.card,
  },
});
