import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { type ColorName, radii, shadows, spacing, touchTarget } from './tokens';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { content: 'text' },
  tonal: { fill: 'surfaceVariant', content: 'text' },
  accentTonal: { fill: 'accentContainer', content: 'accent' },
  floating: { fill: 'primary', content: 'onPrimary' },
} satisfies Record<string, { content: ColorName; fill?: ColorName }>;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  size?: number;
  badgeCount?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = VARIANTS[variant].content,
  size = touchTarget.minimum,
  badgeCount = 0,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { width: size, height: size },
        variant !== 'plain' && { backgroundColor: colors[VARIANTS[variant].fill] },
        variant === 'floating' && styles.floating,
        style,
      ]}
    >
      <Icon name={icon} color={color} />
      {badgeCount > 0 && (
        <View style={[styles.badge, { backgroundColor: colors.accent }]}>
          <Text variant="captionStrong" color="onAccent" align="center" allowFontScaling={false}>
            {badgeCount > 99 ? '99+' : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  floating: { boxShadow: shadows.floating },
  badge: {
    position: 'absolute',
    top: 2,
    right: 2,
    minWidth: 20,
    paddingVertical: 2,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
});
