import type { MapBounds, MapMarker, MapViewport } from '@adapters/map';
import { toCoordinate } from '@core/geometry/line';
import { computeCameraBounds } from '@core/map/cameraBounds';
import { getWorldSizePx } from '@core/map/projection';
import { indexPhotoClusters } from '@core/photo/clusters';
import type { Photo, PhotoKey } from '@core/photo/photo';
import type { Position } from '@core/position';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { shallow } from 'zustand/shallow';

import { openPhoto } from './photoNavigation';
import { PhotoPin } from './PhotoPin';

/** The centre is rounded to this grid, so that following the traveller rarely changes the pins. */
const GRID_SIZE_PX = 128;

interface PhotoMarkers {
  photoMarkers: MapMarker[];
  /** The area of all placed photos, or null when there is none. */
  photoBounds: MapBounds | null;
  /** The viewport's centre on a coarse grid, or null until the map has reported it. */
  roundedCenter: Position | null;
  setViewport: (viewport: MapViewport) => void;
}

type RoundedViewport = Position & { zoom: number };

function getDegreesPerPixel(zoom: number): number {
  return 360 / getWorldSizePx(zoom);
}

function roundViewport({ center, zoom: exactZoom }: MapViewport): RoundedViewport {
  const zoom = Math.floor(exactZoom);
  const stepDeg = GRID_SIZE_PX * getDegreesPerPixel(zoom);
  const roundDegrees = (degrees: number): number => Math.round(degrees / stepDeg) * stepDeg;
  return { lat: roundDegrees(center.lat), lon: roundDegrees(center.lon), zoom };
}

/** Clustered pins for the photos near the viewport. Each native marker is a view, so few exist. */
export function usePhotoMarkers(photos: readonly Photo[], isPressable: boolean): PhotoMarkers {
  const { width, height } = useWindowDimensions();
  const [viewport, setViewport] = useState<RoundedViewport | null>(null);
  // Each upload replaces `photos`. Comparing the positions as text saves indexing them again.
  const serializedPins = useMemo(
    () =>
      JSON.stringify(
        photos.flatMap(({ id, tripId, position }) => (position ? { id, tripId, ...position } : [])),
      ),
    [photos],
  );
  const { listClusters, photoBounds } = useMemo(() => {
    const pins: (PhotoKey & Position)[] = JSON.parse(serializedPins);
    return {
      listClusters: indexPhotoClusters(pins),
      photoBounds: computeCameraBounds([pins.map(toCoordinate)]),
    };
  }, [serializedPins]);

  const photoMarkers = useMemo(() => {
    if (!viewport) return [];
    const { lat, lon, zoom } = viewport;
    const lonSpan = (width / 2 + GRID_SIZE_PX) * getDegreesPerPixel(zoom);
    const latSpan = (height / 2 + GRID_SIZE_PX) * getDegreesPerPixel(zoom);
    const area: MapBounds = [lon - lonSpan, lat - latSpan, lon + lonSpan, lat + latSpan];
    return listClusters(area, zoom).map(({ cover, photos: { length } }): MapMarker => {
      const onPress = isPressable ? () => openPhoto(cover) : undefined;
      const element = <PhotoPin photo={cover} count={length} onPress={onPress} />;
      return { id: `photo-${cover.id}`, position: cover, anchor: 'bottom', element };
    });
  }, [listClusters, viewport, width, height, isPressable]);

  return {
    photoMarkers,
    photoBounds,
    roundedCenter: viewport,
    setViewport(nextViewport) {
      const rounded = roundViewport(nextViewport);
      setViewport((current) => (shallow(current, rounded) ? current : rounded));
    },
  };
}
