import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motionDurations, spacing } from '../tokens';

const DISMISS_DISTANCE_PX = 96;
const DISMISS_VELOCITY_PX_PER_S = 800;

/** A downward drag that calls `onDismiss`. `dragY` returns to 0, since the caller may decline. */
export function useDismissGesture(onDismiss: () => void): {
  gesture: PanGesture;
  dragY: SharedValue<number>;
} {
  const dragY = useSharedValue(0);
  const gesture = Gesture.Pan()
    .withTestId('dismiss')
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => dragY.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const isDismissed =
        translationY > DISMISS_DISTANCE_PX || velocityY > DISMISS_VELOCITY_PX_PER_S;
      if (isCompleted && isDismissed) scheduleOnRN(onDismiss);
      dragY.set(withTiming(0, { duration: motionDurations.enterMs }));
    });
  return { gesture, dragY };
}
