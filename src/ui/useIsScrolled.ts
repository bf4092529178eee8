import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

import { spacing } from './tokens';

interface ScrollState {
  isScrolled: boolean;
  scrollProps: Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'>;
}

/** Whether the view that has `scrollProps` has scrolled past `thresholdPx`. */
export function useIsScrolled(thresholdPx: number = spacing.sm): ScrollState {
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    isScrolled,
    scrollProps: {
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > thresholdPx),
    },
  };
}
