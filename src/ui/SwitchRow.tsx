import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ListRow, type ListRowProps } from './ListRow';
import { useColors } from './theme';
import { opacities, radii } from './tokens';
import { Touchable } from './Touchable';
import { useHaptics } from './useHaptics';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'children' | 'style'
> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, so the touch target is the row. */
export function SwitchRow({
  value,
  onChange,
  isDisabled = false,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const playHaptic = useHaptics();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      disabled={isDisabled}
      onPress={() => {
        playHaptic('selection');
        onChange(!value);
      }}
      style={isDisabled && styles.disabledRow}
    >
      <ListRow {...rowProps} trailing={<SwitchTrack isOn={value} isDisabled={isDisabled} />} />
    </Touchable>
  );
}

function SwitchTrack({ isOn, isDisabled }: { isOn: boolean; isDisabled: boolean }): ReactElement {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? 22 : 2, { duration: 140 }) },
      { scale: withTiming(isOn ? 1 : 0.67, { duration: 140 }) },
    ],
  }));
  return (
    <View
      style={[
        styles.track,
        isDisabled && styles.disabledTrack,
        isOn
          ? { backgroundColor: colors.accent, borderColor: colors.accent }
          : { backgroundColor: colors.surfaceVariant, borderColor: colors.outline },
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? colors.onAccent : colors.outline },
          thumbStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Only the track is dimmed, because the title of a disabled row reports its state.
  disabledRow: { opacity: 1 },
  disabledTrack: { opacity: opacities.disabled },
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  thumb: { width: 24, height: 24, borderRadius: radii.pill },
});
