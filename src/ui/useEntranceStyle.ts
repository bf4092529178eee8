import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  type AnimatedStyle,
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { motionDurations } from './tokens';

/**
 * Fades a view in on mount while it rises by `offsetY`, at once under reduced motion. `dragY` is
 * added to its position.
 */
export function useEntranceStyle(
  offsetY: number,
  dragY?: SharedValue<number>,
): AnimatedStyle<ViewStyle> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, { duration: motionDurations.enterMs, easing: Easing.out(Easing.cubic) }),
    );
  }, [progress]);
  return useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY + (dragY?.get() ?? 0) }],
  }));
}
