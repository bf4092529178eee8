import { SosSlider } from '@features/alerts/SosSlider';
import { RAIL_WIDTH } from '@features/map/MapRail';
import { OffRouteBanner } from '@features/routes/OffRouteBanner';
import { useHiddenTabBar } from '@features/shell/useHiddenTabBar';
import { spacing } from '@ui/tokens';
import { useAndroidBack } from '@ui/useAndroidBack';
import { useIsShortScreen } from '@ui/useIsShortScreen';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RecordChips } from './RecordChips';
import { RecordMap } from './RecordMap';
import { RecordPanel } from './RecordPanel';
import { RecordWarning } from './RecordWarning';
import { StatsPill } from './StatsPill';

/** Lays out the parts and reads no recording state itself, so a fix does not re-render it. */
export function RecordScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  const [isFullScreen, setIsFullScreen] = useState(false);
  const [topHeight, setTopHeight] = useState(0);
  const [bottomHeight, setBottomHeight] = useState(0);
  const toggleFullScreen = (): void => setIsFullScreen(!isFullScreen);
  useHiddenTabBar(isFullScreen);
  useAndroidBack(isFullScreen, toggleFullScreen);
  return (
    <View style={styles.screen}>
      <RecordMap
        topInset={insets.top + topHeight}
        bottomInset={bottomHeight}
        fullScreenAction={{
          icon: isFullScreen ? 'arrow-collapse' : 'arrow-expand',
          label: isFullScreen ? 'Leave full screen' : 'Full-screen map',
          onPress: toggleFullScreen,
        }}
      />
      <View
        onLayout={(event) => setTopHeight(event.nativeEvent.layout.height)}
        style={[styles.top, { top: insets.top + spacing.sm }]}
      >
        {isFullScreen ? <StatsPill onPress={toggleFullScreen} /> : <RecordChips />}
        <RecordWarning />
        {(isFullScreen || !isShortScreen) && <OffRouteBanner />}
      </View>
      <View
        onLayout={(event) => setBottomHeight(event.nativeEvent.layout.height)}
        style={[styles.bottom, { paddingBottom: insets.bottom }]}
      >
        {isFullScreen ? <SosSlider isFloating /> : <RecordPanel />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  top: {
    position: 'absolute',
    left: spacing.lg,
    right: RAIL_WIDTH,
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  bottom: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
});
