import { type ReactElement, useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useColors } from './theme';
import { radii } from './tokens';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

/** A pulsing block with the shape of content that is loading. */
export function Skeleton({
  height,
  width = '100%',
  radius = radii.sm,
}: SkeletonProps): ReactElement {
  const backgroundColor = useColors().surfaceVariant;
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      aria-hidden
      style={[{ height, width, borderRadius: radius, backgroundColor }, pulseStyle]}
    />
  );
}
