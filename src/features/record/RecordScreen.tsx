import { SosSlider } from '@features/alerts/SosSlider';
import { getRailHeight, RAIL_WIDTH } from '@features/map/MapRail';
import { OffRouteBanner } from '@features/routes/OffRouteBanner';
import { useBackInterception } from '@features/shell/useBackInterception';
import { useHiddenTabBar } from '@features/shell/useHiddenTabBar';
import { spacing } from '@ui/tokens';
import { useIsShortScreen } from '@ui/useIsShortScreen';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RecordChips } from './RecordChips';
import { RecordMap } from './RecordMap';
import { RecordPanel } from './RecordPanel';
import { RecordWarning } from './RecordWarning';
import { StatsPill } from './StatsPill';

/** Beyond this, the panel covers chips rather than lose its figures. */
const MAX_TOP_HEIGHT = 160;
/** Between the controls at the top and the panel. */
const ATTRIBUTION_CLEARANCE = spacing.xxl;

/** Lays out the parts and reads no recording state itself, so a fix does not re-render it. */
export function RecordScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  const [isFullScreen, setIsFullScreen] = useState(false);
  const [topHeight, setTopHeight] = useState(0);
  const [bottomHeight, setBottomHeight] = useState(0);
  const toggleFullScreen = (): void => setIsFullScreen(!isFullScreen);
  // When false, the panel shows the banners and the rail has no map kind switch.
  const hasRoomOnMap = isFullScreen || !isShortScreen;
  const railHeight = getRailHeight(hasRoomOnMap ? 3 : 2);
  const panelTop =
    insets.top + Math.min(Math.max(topHeight, railHeight), MAX_TOP_HEIGHT) + ATTRIBUTION_CLEARANCE;
  useHiddenTabBar(isFullScreen);
  useBackInterception(isFullScreen, toggleFullScreen);
  return (
    <View style={styles.screen}>
      <RecordMap
        topInset={insets.top + topHeight}
        bottomInset={bottomHeight}
        hasMapKindSwitch={hasRoomOnMap}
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
        {hasRoomOnMap && <RecordWarning />}
        {hasRoomOnMap && <OffRouteBanner />}
      </View>
      <View style={[styles.bottomBounds, { top: panelTop }]}>
        <View
          onLayout={(event) => setBottomHeight(event.nativeEvent.layout.height)}
          style={[styles.bottom, { paddingBottom: insets.bottom }]}
        >
          {isFullScreen ? <SosSlider isFloating /> : <RecordPanel />}
        </View>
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
  bottomBounds: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  bottom: { flexShrink: 1, pointerEvents: 'box-none' },
});
