import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';

import { spacing } from './tokens';
import { useEntranceStyle } from './useEntranceStyle';

interface FadeInViewProps extends ViewProps {
  /** How far below its position the view starts. A negative value starts above it. */
  offsetY?: number;
}

/** A view that fades in on mount: content that replaces a skeleton, or a notice that arrives. */
export function FadeInView({
  offsetY = spacing.sm,
  style,
  ...viewProps
}: FadeInViewProps): ReactElement {
  return <Animated.View {...viewProps} style={[style, useEntranceStyle(offsetY)]} />;
}
