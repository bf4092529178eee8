import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { PressScaleView } from './PressScaleView';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useColors } from './theme';
import { type ColorName, radii, spacing, touchTarget } from './tokens';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useFontScale';

interface VariantColors {
  content: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const VARIANTS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  accent: { fill: 'accent', content: 'onAccent' },
  tonal: { fill: 'surfaceVariant', content: 'text' },
  accentTonal: { fill: 'accentContainer', content: 'accent' },
  outline: { border: 'outline', content: 'text' },
  text: { content: 'accent' },
  danger: { fill: 'danger', content: 'onDanger' },
  dangerOutline: { border: 'danger', content: 'danger' },
  apple: { fill: 'apple', content: 'onApple' },
} satisfies Record<string, VariantColors>;

const SIZES = {
  small: { minHeight: 40, text: 'secondaryStrong', iconSize: 18, padding: spacing.md },
  medium: { minHeight: 48, text: 'bodyStrong', iconSize: 20, padding: spacing.lg },
  large: { minHeight: 56, text: 'subtitle', iconSize: 22, padding: spacing.lg },
  huge: { minHeight: 84, text: 'headline', iconSize: 30, padding: spacing.lg },
} as const;

export type ButtonVariant = keyof typeof VARIANTS;

/** A labelled command, as taken by components that render their own button. */
export interface ButtonAction {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  size?: keyof typeof SIZES;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  size = 'large',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { content, fill, border }: VariantColors = VARIANTS[variant];
  const { minHeight, text, iconSize, padding } = SIZES[size];
  // Large text needs the icon's width, but Apple requires its logo.
  const isIconShown = (!useIsLargeText() || variant === 'apple') && !isLoading;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.target, isLoading && styles.loading, style]}
    >
      {({ pressed }) => (
        <PressScaleView
          isPressed={pressed}
          style={[
            styles.shape,
            { minHeight, paddingHorizontal: padding, paddingVertical: padding / 2 },
            fill && { backgroundColor: colors[fill] },
            border && { borderWidth: 1.5, borderColor: colors[border] },
          ]}
        >
          {isLoading && <Spinner size={iconSize} color={content} />}
          {isIconShown && icon && <Icon name={icon} size={iconSize} color={content} />}
          <Text variant={text} color={content} align="center" style={styles.label}>
            {label}
          </Text>
        </PressScaleView>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: touchTarget.minimum, justifyContent: 'center' },
  loading: { opacity: 1 },
  shape: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.xl,
  },
  label: { flexShrink: 1 },
});
