import { navigateBack } from '@features/shell/navigateBack';
import { useColors } from '@ui/theme';
import { radii, spacing } from '@ui/tokens';
import { useIsScrolled } from '@ui/useIsScrolled';
import { useIsShortScreen } from '@ui/useIsShortScreen';
import { type ReactElement, type ReactNode, useState } from 'react';
import {
  FlatList,
  type FlatListProps,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FullScreenMap, type MapContent } from './FullScreenMap';
import { APP_BAR_HEIGHT, MapAppBar } from './MapAppBar';
import type { RailAction } from './MapRail';
import { TrackMap } from './TrackMap';

const MAP_HEIGHT_RATIO = 0.42;
/** With a list, a shorter map leaves room for its first row. */
const LIST_MAP_HEIGHT_RATIO = 0.35;
const SHEET_OVERLAP = radii.xl;

interface MapDetailLayoutProps<Item> {
  title: string;
  map: MapContent;
  menuAction?: RailAction;
  /** Stays at the bottom. */
  footer?: ReactNode;
  /** The content under the map, padded and spaced. */
  children: ReactNode;
  /** Virtualised rows after `children`. */
  list?: Pick<
    FlatListProps<Item>,
    'data' | 'renderItem' | 'keyExtractor' | 'ListEmptyComponent' | 'ListFooterComponent'
  >;
}

/** A scrolling screen whose map collapses into the app bar, or opens to the full screen. */
export function MapDetailLayout<Item>({
  title,
  map,
  menuAction,
  footer,
  children,
  list,
}: MapDetailLayoutProps<Item>): ReactElement {
  const { background: backgroundColor, divider, surface } = useColors();
  const menuActions = menuAction ? [menuAction] : [];
  const insets = useSafeAreaInsets();
  const [isMapOpen, setIsMapOpen] = useState(false);
  const mapHeight = Math.round(
    useWindowDimensions().height * (list ? LIST_MAP_HEIGHT_RATIO : MAP_HEIGHT_RATIO),
  );
  const gap = useIsShortScreen() ? spacing.md : spacing.lg;
  const barHeight = insets.top + APP_BAR_HEIGHT;
  const { isScrolled: isCollapsed, scrollProps } = useIsScrolled(mapHeight - barHeight);
  const expandAction: RailAction = {
    icon: 'arrow-expand',
    label: 'Full-screen map',
    onPress: () => setIsMapOpen(true),
  };
  return (
    <View style={[styles.fill, { backgroundColor }]}>
      <View aria-hidden={isMapOpen} style={styles.fill}>
        <FlatList
          {...(list ?? { data: [], renderItem: null })}
          initialNumToRender={4}
          windowSize={7}
          {...scrollProps}
          contentContainerStyle={{ paddingBottom: (footer ? 0 : insets.bottom) + spacing.xl }}
          ListHeaderComponent={
            <>
              <Pressable
                accessible={false}
                tabIndex={-1}
                testID="map-preview"
                onPress={expandAction.onPress}
                style={{ height: mapHeight + SHEET_OVERLAP }}
              >
                <TrackMap
                  {...map}
                  mode="preview"
                  topInset={barHeight - spacing.xl}
                  bottomInset={SHEET_OVERLAP}
                />
              </Pressable>
              <View style={[styles.sheet, { backgroundColor, gap, paddingTop: gap + spacing.xs }]}>
                {children}
              </View>
            </>
          }
        />
        {footer ? (
          <View
            style={[
              styles.footer,
              {
                backgroundColor: surface,
                borderColor: divider,
                paddingBottom: Math.max(insets.bottom, spacing.md),
              },
            ]}
          >
            {footer}
          </View>
        ) : null}
        <MapAppBar
          title={title}
          isCollapsed={isCollapsed}
          actions={isCollapsed ? menuActions : [expandAction, ...menuActions]}
          onBack={navigateBack}
        />
      </View>
      {isMapOpen && <FullScreenMap content={map} onClose={() => setIsMapOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, borderTopWidth: 1 },
  sheet: {
    marginTop: -SHEET_OVERLAP,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
});
