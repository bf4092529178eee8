import type { MapCamera, MapMarker } from '@adapters/map';
import { toCoordinate } from '@core/geometry/line';
import { computeCameraBounds } from '@core/map/cameraBounds';
import type { Position } from '@core/position';
import { BaseMap } from '@features/map/BaseMap';
import { createPositionMarker } from '@features/map/markers';
import { Icon } from '@ui/Icon';
import { useColors } from '@ui/theme';
import { mapColors, radii, shadows } from '@ui/tokens';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

const PADDING = { top: 44, right: 44, bottom: 44, left: 44 };
const ZOOM = 14;

interface NearbyAlertMapProps {
  name: string;
  position: Position;
  ownPosition: Position | null;
}

export function NearbyAlertMap({ name, position, ownPosition }: NearbyAlertMapProps): ReactElement {
  const backgroundColor = useColors().danger;
  const camera = useMemo((): MapCamera => {
    const bounds = ownPosition && computeCameraBounds([[position, ownPosition].map(toCoordinate)]);
    return bounds
      ? { padding: PADDING, bounds }
      : { padding: PADDING, center: position, zoom: ZOOM };
  }, [position, ownPosition]);
  const marker: MapMarker = {
    id: 'alert',
    position,
    anchor: 'center',
    element: (
      <View accessible role="img" aria-label={name} style={[styles.marker, { backgroundColor }]}>
        <Icon name="exclamation-thick" size={18} color="onDanger" />
      </View>
    ),
  };
  return (
    <View style={styles.map}>
      <BaseMap
        overlays={[]}
        markers={ownPosition ? [createPositionMarker(ownPosition), marker] : [marker]}
        camera={camera}
        isInteractive={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: 230, borderRadius: radii.lg, overflow: 'hidden' },
  marker: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: mapColors.onMarker,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});
