import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { motionDurations } from './tokens';

const PRESSED_SCALE = 0.96;

/** The visible shape of a control. It shrinks under a finger while the touch target stays. */
export function PressScaleView({
  isPressed,
  style,
  ...viewProps
}: ViewProps & { isPressed: boolean }): ReactElement {
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: withTiming(isPressed ? PRESSED_SCALE : 1, { duration: motionDurations.pressMs }) },
    ],
  }));
  return <Animated.View {...viewProps} style={[style, scaleStyle]} />;
}
