import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useColors } from './theme';
import { radii, shadows, spacing } from './tokens';

interface CardProps extends PropsWithChildren {
  isPadded?: boolean;
  isRaised?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  isPadded = true,
  isRaised = false,
  style,
  children,
}: CardProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.divider },
        isPadded && styles.padded,
        isRaised && styles.raised,
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.lg, overflow: 'hidden' },
  padded: { padding: spacing.lg },
  raised: { borderRadius: radii.xl, boxShadow: shadows.card },
});
