import { type ReactElement, useState } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColors, useIsDark } from './theme';
import { opacities, radii, spacing, touchTarget } from './tokens';
import { useIsLargeText } from './useFontScale';
import { useHaptics } from './useHaptics';
import { useIsShortScreen } from './useIsShortScreen';

export const HOLD_DURATION_MS = 1200;

interface HoldButtonProps {
  label: string;
  icon: IconName;
  onComplete: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Fires after an unbroken hold. A screen reader's activation fires it at once. */
export function HoldButton({
  label,
  icon,
  onComplete,
  isDisabled = false,
  style,
}: HoldButtonProps): ReactElement {
  const colors = useColors();
  const playHaptic = useHaptics();
  const isLargeText = useIsLargeText();
  const hasIcon = !useIsShortScreen() && !isLargeText;
  // The label is light in dark mode, so the fill behind it must stay dark.
  const fillColor = useIsDark() ? colors.warningContainer : colors.highlight;
  const [restingHint, heldHint] = isLargeText
    ? ['Hold', 'Holding']
    : ['Press and hold', 'Keep holding'];
  const [isHeld, setIsHeld] = useState(false);
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));

  function startHold(): void {
    playHaptic('selection');
    setIsHeld(true);
    progress.set(
      withTiming(1, {
        duration: HOLD_DURATION_MS,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }

  function endHold(): void {
    setIsHeld(false);
    progress.set(withTiming(0, { duration: 150 }));
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={isDisabled ? undefined : onComplete}
      disabled={isDisabled}
      delayLongPress={HOLD_DURATION_MS}
      onPressIn={startHold}
      onPressOut={endHold}
      onLongPress={onComplete}
      style={[
        styles.button,
        { backgroundColor: colors.surfaceVariant },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: fillColor }, fillStyle]} />
      <View style={styles.content}>
        {hasIcon && <Icon name={icon} size={22} />}
        <View style={[styles.lines, !hasIcon && styles.centredLines]}>
          <Text variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </Text>
          <Text
            variant="caption"
            color={isHeld ? 'text' : 'textMuted'}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={isLargeText && styles.largeHint}
          >
            {isHeld ? heldHint : restingHint}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touchTarget.recording,
    justifyContent: 'center',
    borderRadius: radii.xl,
    overflow: 'hidden',
  },
  disabled: { opacity: opacities.disabled },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  lines: { flexShrink: 1, minWidth: 84 },
  centredLines: { alignItems: 'center' },
  // Removes the leading between the lines, which would push them against the button's edges.
  largeHint: { marginTop: -6 },
});
