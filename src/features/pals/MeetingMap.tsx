import type { MapMarker } from '@adapters/map';
import { toCoordinate } from '@core/geometry/line';
import { computeCameraBounds } from '@core/map/cameraBounds';
import { createAreaOverlay, createCellOutline } from '@core/pals/areaOverlay';
import type { PalIdentity } from '@core/pals/pal';
import type { Position } from '@core/position';
import { BaseMap } from '@features/map/BaseMap';
import { BlankMap } from '@features/map/BlankMap';
import { APP_BAR_HEIGHT } from '@features/map/MapAppBar';
import { MapRail } from '@features/map/MapRail';
import { createPositionMarker } from '@features/map/markers';
import { useMapCamera } from '@features/map/useMapCamera';
import { useFollowedRouteLayers } from '@features/routes/useFollowedRouteLayers';
import type { MeetingPosition } from '@state/pals/types';
import { mapColors, radii, shadows } from '@ui/tokens';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PalAvatar } from './PalAvatar';

interface MeetingMapProps {
  pal: PalIdentity;
  palPosition: MeetingPosition | null;
  ownPosition: Position | null;
  bottomInset: number;
}

function createPalMarker(pal: PalIdentity, position: Position): MapMarker {
  const element = (
    <View accessible role="img" aria-label={`${pal.name}’s position`} style={styles.marker}>
      <PalAvatar pal={pal} isHighlighted size={36} />
    </View>
  );
  return { id: 'pal', position, anchor: 'center', element };
}

export function MeetingMap({
  pal,
  palPosition,
  ownPosition,
  bottomInset,
}: MeetingMapProps): ReactElement {
  const topInset = useSafeAreaInsets().top + APP_BAR_HEIGHT;
  const outline = useMemo(
    () => (palPosition?.isRounded ? createCellOutline(palPosition) : null),
    [palPosition],
  );
  const route = useFollowedRouteLayers();
  const areaOverlays = useMemo(
    () => (outline ? [createAreaOverlay(outline, mapColors.trackAlternate)] : []),
    [outline],
  );
  const bounds = useMemo(() => {
    const positions = [ownPosition, palPosition].filter((position) => position !== null);
    return computeCameraBounds([[...positions.map(toCoordinate), ...(outline ?? [])]]);
  }, [ownPosition, palPosition, outline]);
  const { camera, releaseCamera, restoreCamera } = useMapCamera({
    position: null,
    bounds,
    hasRail: true,
    topInset,
    bottomInset,
  });
  if (!bounds) return <BlankMap top={topInset} bottom={bottomInset} />;
  return (
    <>
      <BaseMap
        isInteractive
        overlays={[...route.overlays, ...route.upperOverlays, ...areaOverlays]}
        markers={[
          ...(palPosition ? [createPalMarker(pal, palPosition)] : []),
          ...(ownPosition ? [createPositionMarker(ownPosition)] : []),
        ]}
        camera={camera}
        bottomInset={bottomInset}
        onUserMove={releaseCamera}
      />
      <MapRail
        cameraAction={{
          icon: 'fit-to-screen-outline',
          label: 'Show us both',
          onPress: () => restoreCamera(0),
        }}
        actions={[]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  marker: {
    borderWidth: 3,
    borderColor: mapColors.onMarker,
    borderRadius: radii.pill,
    backgroundColor: mapColors.onMarker,
    boxShadow: shadows.floating,
  },
});
