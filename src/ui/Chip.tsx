import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { type ColorName, radii, shadows, spacing, touchTarget } from './tokens';
import { Touchable } from './Touchable';
import { useHaptics } from './useHaptics';

interface ChipProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  /** `accent` colours the icon; `warning` colours the icon and the label. */
  tone?: 'neutral' | 'accent' | 'warning';
  isSelected?: boolean;
  isFloating?: boolean;
  /** Without it the chip only shows a state. */
  onPress?: () => void;
  accessibilityLabel?: string;
}

const TONES = {
  neutral: { iconColor: 'textMuted', labelColor: 'text' },
  accent: { iconColor: 'accent', labelColor: 'text' },
  warning: { iconColor: 'warning', labelColor: 'warning' },
  selected: { iconColor: 'onPrimary', labelColor: 'onPrimary' },
} satisfies Record<string, Record<string, ColorName>>;

export function Chip({
  label,
  icon,
  trailingIcon,
  tone = 'neutral',
  isSelected,
  isFloating = false,
  onPress,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const colors = useColors();
  const playHaptic = useHaptics();
  const { iconColor, labelColor } = TONES[isSelected ? 'selected' : tone];
  const shape = (
    <View
      style={[
        styles.shape,
        isSelected
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.divider },
        isFloating && styles.floating,
      ]}
    >
      {icon && <Icon name={icon} size={18} color={iconColor} />}
      <Text variant="secondaryStrong" color={labelColor} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={labelColor} />}
    </View>
  );
  if (!onPress) return <View style={styles.target}>{shape}</View>;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => {
        if (isSelected !== undefined) playHaptic('selection');
        onPress();
      }}
      style={styles.target}
    >
      {shape}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: touchTarget.minimum, justifyContent: 'center', flexShrink: 1 },
  shape: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 38,
    minWidth: touchTarget.minimum,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  floating: { minHeight: 40, paddingHorizontal: 11, boxShadow: shadows.floating },
  label: { flexShrink: 1 },
});
