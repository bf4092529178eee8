import { FadeOut } from 'react-native-reanimated';

import { motionDurations } from './tokens';

/** The `exiting` animation of an `Animated.View`. Reanimated skips it under reduced motion. */
export const EXIT_ANIMATION = FadeOut.duration(motionDurations.exitMs);
