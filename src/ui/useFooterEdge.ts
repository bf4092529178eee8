import { useState } from 'react';
import type { ScrollViewProps, ViewStyle } from 'react-native';

import { useColors } from './theme';
import { spacing } from './tokens';

interface FooterEdge {
  edgeStyle: ViewStyle;
  measureProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>;
}

/**
 * A footer's top border, visible while the scroll view that has `measureProps` overflows by more
 * than its bottom padding.
 */
export function useFooterEdge(): FooterEdge {
  const { divider } = useColors();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight - viewportHeight > spacing.lg;
  return {
    edgeStyle: { borderTopWidth: 1, borderTopColor: isOverflowing ? divider : 'transparent' },
    measureProps: {
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
    },
  };
}
