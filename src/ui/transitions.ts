import { FadeOut, LinearTransition } from 'react-native-reanimated';

import { motionDurations } from './tokens';

// Reanimated skips both under reduced motion.

/** The `exiting` animation of an `Animated.View`. */
export const EXIT_ANIMATION = FadeOut.duration(motionDurations.exitMs);

/** The `layout` of a row, or a list's `itemLayoutAnimation`, which moves when a sibling changes. */
export const LAYOUT_TRANSITION = LinearTransition.duration(motionDurations.enterMs);
