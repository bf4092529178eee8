import type { MapBounds, MapMarker } from '@adapters/map';
import type { MapOverlay } from '@core/map/overlay';
import type { Photo } from '@core/photo/photo';
import type { Position } from '@core/position';
import type { Day } from '@core/trip/trip';
import { PHOTO_PIN_HEIGHT } from '@features/photos/PhotoPin';
import { usePhotoMarkers } from '@features/photos/usePhotoMarkers';
import { useFocusedRecording } from '@features/record/useFocusedRecording';
import { usePassiveOverlay } from '@features/tripMode/usePassiveOverlay';
import { type ReactElement, useState } from 'react';

import { BaseMap } from './BaseMap';
import { BlankMap } from './BlankMap';
import { getRailHeight, MapRail, type RailAction } from './MapRail';
import { createPositionMarker } from './markers';
import { useMapCamera } from './useMapCamera';
import { useTrackBounds } from './useTrackBounds';
import { useTrackGeometry } from './useTrackGeometry';
import { useTrackMarkers } from './useTrackMarkers';
import { useTrackOverlays } from './useTrackOverlays';

export interface TrackMapProps {
  days: readonly Day[];
  /**
   * `preview` shows the whole track and takes no gestures. `explore` starts there and has the
   * control rail. `follow` has the rail and keeps the traveller's position in the centre.
   */
  mode: 'preview' | 'explore' | 'follow';
  /** The camera shows this position instead of the whole track. */
  center?: Position;
  /** The area to show instead of the track's. */
  bounds?: MapBounds | null;
  /** The heights that other content covers. */
  topInset?: number;
  bottomInset?: number;
  /** Drawn under the track. */
  overlays?: readonly MapOverlay[];
  /** Drawn over the earlier days and under the open day. */
  upperOverlays?: readonly MapOverlay[];
  /** Drawn over the day ends and under the position. */
  markers?: readonly MapMarker[];
  /** Drawn as clustered pins. */
  photos?: readonly Photo[];
  railActions?: readonly RailAction[];
  hasMapKindSwitch?: boolean;
  onPress?: (position: Position) => void;
}

/** The map of a trip or a day. It fills its parent and draws this phone's open day live. */
export function TrackMap({
  days,
  mode,
  center,
  bounds: fixedBounds,
  topInset = 0,
  bottomInset = 0,
  overlays = [],
  upperOverlays = [],
  markers = [],
  photos = [],
  railActions = [],
  hasMapKindSwitch,
  onPress,
}: TrackMapProps): ReactElement {
  const isFollowMode = mode === 'follow';
  const [zoom, setZoom] = useState(0);
  const geometry = useTrackGeometry(days);
  const { openDayNumber } = geometry;
  const position = useFocusedRecording((state) =>
    isFollowMode || openDayNumber !== null ? state.position : null,
  );
  const passiveOverlay = usePassiveOverlay(days[0]?.tripId);
  const trackOverlays = useTrackOverlays(geometry, isFollowMode);
  const { photoMarkers, photoBounds, roundedCenter, setViewport } = usePhotoMarkers(
    photos,
    mode !== 'preview' && !onPress,
  );
  const trackMarkers = useTrackMarkers(geometry, zoom, roundedCenter, position);
  const trackBounds = useTrackBounds(geometry);
  const bounds = fixedBounds ?? trackBounds ?? photoBounds;
  const topClearances = {
    preview: photoBounds ? PHOTO_PIN_HEIGHT / 2 : 0,
    // Starting under the rail, and not beside it, keeps the track centred and as wide as the screen.
    explore: getRailHeight(2 + railActions.length),
    follow: 0,
  };
  const { camera, releaseCamera, restoreCamera } = useMapCamera({
    position: center ?? (isFollowMode || !bounds ? position : null),
    bounds,
    hasRail: isFollowMode,
    topInset: topInset + topClearances[mode],
    bottomInset,
  });

  if (mode === 'preview' && !bounds && !position) {
    return <BlankMap top={topInset} bottom={bottomInset} />;
  }

  const followIcon = camera ? 'crosshairs-gps' : 'crosshairs';
  const exploreLabel = center ? 'Centre the map' : 'Show the whole track';
  const cameraAction: RailAction = {
    icon: isFollowMode ? followIcon : 'fit-to-screen-outline',
    label: isFollowMode ? 'Centre on my position' : exploreLabel,
    onPress: () => restoreCamera(zoom),
  };
  return (
    <>
      <BaseMap
        overlays={[
          ...overlays,
          passiveOverlay,
          ...trackOverlays.slice(0, 1),
          ...upperOverlays,
          ...trackOverlays.slice(1),
        ]}
        markers={[
          ...photoMarkers,
          ...trackMarkers,
          ...markers,
          ...(position ? [createPositionMarker(position)] : []),
        ]}
        camera={camera}
        isInteractive={mode !== 'preview'}
        bottomInset={bottomInset}
        onPress={onPress}
        onUserMove={releaseCamera}
        onViewportChange={(viewport) => {
          setZoom(viewport.zoom);
          setViewport(viewport);
        }}
      />
      {mode !== 'preview' && (
        <MapRail
          cameraAction={cameraAction}
          actions={railActions}
          hasMapKindSwitch={hasMapKindSwitch}
        />
      )}
    </>
  );
}
