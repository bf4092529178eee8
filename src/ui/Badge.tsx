import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { StatusDot } from './StatusDot';
import { Text } from './Text';
import { type Tone, TONE_COLORS, useColors } from './theme';
import { radii, spacing } from './tokens';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  hasDot?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  tone = 'accent',
  icon,
  hasDot = false,
  style,
}: BadgeProps): ReactElement {
  const { fill, content } = TONE_COLORS[tone];
  const isOverMap = tone === 'primary';
  return (
    <View
      style={[
        styles.badge,
        isOverMap && styles.overMap,
        { backgroundColor: useColors()[fill] },
        style,
      ]}
    >
      {hasDot && <StatusDot color={isOverMap ? 'accentOnPrimary' : content} />}
      {icon && <Icon name={icon} size={isOverMap ? 16 : 14} color={content} />}
      <Text
        variant={isOverMap ? 'secondaryStrong' : 'captionStrong'}
        color={content}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  overMap: { gap: 6, paddingHorizontal: spacing.md, paddingVertical: 6 },
  label: { flexShrink: 1 },
});
