import { formatCount } from '@core/format/quantity';
import { indexPhotoClusters, type PhotoCluster } from '@core/photo/clusters';
import type { Position } from '@core/position';
import { type Map as MapLibreMap, Marker } from 'maplibre-gl';

import { createButton, createElement } from '../dom/elements';

const POINTER_HEIGHT_PX = 8;

export interface PinnedPhoto extends Position {
  thumbnailUrl: string;
}

function createMarker<Photo extends PinnedPhoto>(
  { cover, photos }: PhotoCluster<Photo>,
  onPress: (photos: Photo[]) => void,
): Marker {
  const isCluster = photos.length > 1;
  const count = formatCount(photos.length);
  const element = createButton(
    { class: 'photo-pin', 'aria-label': isCluster ? `Open ${count} photos` : 'Open photo' },
    () => onPress(photos),
    createElement('img', { src: cover.thumbnailUrl, alt: '' }),
    isCluster && createElement('span', {}, count),
  );
  return new Marker({ element, anchor: 'bottom', offset: [0, -POINTER_HEIGHT_PX] }).setLngLat([
    cover.lon,
    cover.lat,
  ]);
}

/** Shows clustered pins for the photos in view. Returns the function that sets the photos. */
export function createPhotoPins<Photo extends PinnedPhoto>(
  map: MapLibreMap,
  onPress: (photos: Photo[]) => void,
): (photos: Photo[]) => void {
  let listClusters = indexPhotoClusters<Photo>([]);
  let markers = new Map<string, Marker>();

  /** An unchanged pin keeps its element, and with it the keyboard focus and its loaded image. */
  function updateMarkers(): void {
    const nextMarkers = new Map<string, Marker>();
    const [[west, south], [east, north]] = map.getBounds().toArray();
    for (const pin of listClusters([west, south, east, north], map.getZoom())) {
      const key = [
        pin.cover.lon,
        pin.cover.lat,
        ...pin.photos.map((photo) => photo.thumbnailUrl),
      ].join();
      nextMarkers.set(key, markers.get(key) ?? createMarker(pin, onPress).addTo(map));
      markers.delete(key);
    }
    markers.forEach((marker) => marker.remove());
    markers = nextMarkers;
  }
  map.on('moveend', updateMarkers);

  return (photos) => {
    listClusters = indexPhotoClusters(photos);
    updateMarkers();
  };
}
