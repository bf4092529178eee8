import type { MapViewport, MapViewProps } from '@adapters/map';
import { createMapStyle } from '@core/map/mapStyle';
import { useAdapters } from '@adapters/AdaptersContext';
import { useServices } from '@features/shell/ServicesContext';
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

  function handleViewportChange(nextViewport: MapViewport): void {
    setViewport(nextViewport);
    onViewportChange?.(nextViewport);
  }

  return (
    <View style={[styles.map, { backgroundColor: mapBackground }]}>
      <MapView {...mapProps} mapStyle={mapStyle} onViewportChange={handleViewportChange} />
      <View style={[styles.footer, { bottom: bottomInset + spacing.xs }]}>
        {mapProps.isInteractive && viewport && <ScaleBar viewport={viewport} />}
        <View style={styles.attribution}>
          <View style={[styles.attributionFill, { backgroundColor: mapLabelHalo }]} />
          <Text variant="caption" color="mapLabel" align="right" allowFontScaling={false}>
            {tiles.attribution}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  footer: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.md,
    pointerEvents: 'none',
  },
  attribution: { flexShrink: 1, marginLeft: 'auto', paddingHorizontal: 6 },
  attributionFill: { ...StyleSheet.absoluteFill, borderRadius: radii.sm, opacity: 0.65 },
});
