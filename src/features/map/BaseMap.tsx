import type { MapViewport, MapViewProps } from '@adapters/map';
import { createMapStyle } from '@core/map/mapStyle';
import { isMapboxSource } from '@core/map/tileConfiguration';
import { useAdapters } from '@adapters/AdaptersContext';
import { useServices } from '@features/shell/ServicesContext';
import { MapboxLogo } from '@ui/mapboxLogo/MapboxLogo';
import { Text } from '@ui/Text';
import { useColors, useIsDark } from '@ui/theme';
import { radii, spacing } from '@ui/tokens';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ScaleBar } from './ScaleBar';

interface BaseMapProps extends Omit<MapViewProps, 'mapStyle'> {
  /** The height that other content covers at the bottom. Scale and attribution sit above it. */
  bottomInset?: number;
}

/** The chosen base map with its attribution, and a scale bar when it is interactive. */
export function BaseMap({
  bottomInset = 0,
  onViewportChange,
  ...mapProps
}: BaseMapProps): ReactElement {
  const { MapView, configuration } = useAdapters();
  const { tiles } = configuration;
  const kind = useStore(useServices().preferences.store, (state) => state.mapKind);
  const isDark = useIsDark();
  const { mapBackground, mapLabelHalo } = useColors();
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const mapStyle = useMemo(
    () => createMapStyle({ tiles, kind, isDark, backgroundColor: mapBackground }),
    [tiles, kind, isDark, mapBackground],
  );

  // A native map would otherwise take the touches meant for the list or card around it.
  const isTouchTransparent = !mapProps.isInteractive && !mapProps.onPress;

  function handleViewportChange(nextViewport: MapViewport): void {
    setViewport(nextViewport);
    onViewportChange?.(nextViewport);
  }

  return (
    <View
      style={[
        styles.map,
        { backgroundColor: mapBackground },
        isTouchTransparent && styles.touchTransparent,
      ]}
    >
      <MapView {...mapProps} mapStyle={mapStyle} onViewportChange={handleViewportChange} />
      <View style={[styles.footer, { bottom: bottomInset + spacing.xs }]}>
        {isMapboxSource(tiles.urlTemplates[kind]) && <MapboxLogo />}
        {mapProps.isInteractive && viewport && <ScaleBar viewport={viewport} />}
        <Text
          variant="caption"
          color="mapLabel"
          allowFontScaling={false}
          style={[styles.attribution, { backgroundColor: mapLabelHalo }]}
        >
          {tiles.attribution}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  touchTransparent: { pointerEvents: 'none' },
  footer: {
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs,
    flexDirection: 'row',
    alignItems: 'flex-end',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    pointerEvents: 'none',
  },
  attribution: {
    flexShrink: 1,
    marginLeft: 'auto',
    paddingHorizontal: spacing.xs,
    opacity: 0.85,
    borderRadius: radii.sm,
    overflow: 'hidden',
  },
});
