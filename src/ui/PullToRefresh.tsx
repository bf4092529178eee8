import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useColors } from './theme';
import { useHaptics } from './useHaptics';

/** On Android the scroll view passes itself as `children`, with its `style`. */
interface PullToRefreshProps extends Pick<RefreshControlProps, 'children' | 'style'> {
  /** The spinner shows until the promise settles. */
  onRefresh: () => Promise<unknown>;
}

/** The `refreshControl` of a `Screen` or a list. */
export function PullToRefresh({ onRefresh, ...props }: PullToRefreshProps): ReactElement {
  const colors = useColors();
  const playHaptic = useHaptics();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    playHaptic('selection');
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors.textMuted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
