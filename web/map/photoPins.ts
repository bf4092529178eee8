import { formatCount } from '@core/format/quantity';
import type { Position } from '@core/position';
import { type Map as MapLibreMap, Marker } from 'maplibre-gl';
import Supercluster from 'supercluster';

import { createButton, createElement } from '../dom/elements';

const CLUSTER_RADIUS_PX = 64;
/** The map's own limit, so that photos taken in one spot always share a pin. */
const MAX_CLUSTER_ZOOM = 22;
const POINTER_HEIGHT_PX = 8;

export interface PinnedPhoto extends Position {
  thumbnailUrl: string;
}

interface Pin<Photo> {
  coordinates: [number, number];
  photos: Photo[];
}

function createMarker<Photo extends PinnedPhoto>(
  { coordinates, photos }: Pin<Photo>,
  onPress: (photos: Photo[]) => void,
): Marker {
  const isCluster = photos.length > 1;
  const count = formatCount(photos.length);
  const element = createButton(
    { class: 'photo-pin', 'aria-label': isCluster ? `Open ${count} photos` : 'Open photo' },
    () => onPress(photos),
    createElement('img', { src: photos[0]?.thumbnailUrl ?? '', alt: '' }),
    isCluster && createElement('span', {}, count),
  );
  return new Marker({ element, anchor: 'bottom', offset: [0, -POINTER_HEIGHT_PX] }).setLngLat(
    coordinates,
  );
}

/** Shows clustered pins for the photos in view. Returns the function that sets the photos. */
export function createPhotoPins<Photo extends PinnedPhoto>(
  map: MapLibreMap,
  onPress: (photos: Photo[]) => void,
): (photos: Photo[]) => void {
  const clusters = new Supercluster<{ index: number }>({
    radius: CLUSTER_RADIUS_PX,
    maxZoom: MAX_CLUSTER_ZOOM,
  }).load([]);
  let photos: Photo[] = [];
  let markers = new Map<string, Marker>();

  function listVisiblePins(): Pin<Photo>[] {
    const [[west, south], [east, north]] = map.getBounds().toArray();
    return clusters.getClusters([west, south, east, north], map.getZoom()).map((feature) => {
      const { properties } = feature;
      const indices =
        'cluster_id' in properties
          ? clusters.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.index)
          : [properties.index];
      const pinPhotos = indices.sort((a, b) => a - b).flatMap((index) => photos[index] ?? []);
      // A cluster's centroid can lie far from the trail, so its first photo places the pin.
      return { coordinates: [pinPhotos[0]?.lon ?? 0, pinPhotos[0]?.lat ?? 0], photos: pinPhotos };
    });
  }

  /** An unchanged pin keeps its element, and with it the keyboard focus and its loaded image. */
  function updateMarkers(): void {
    const nextMarkers = new Map<string, Marker>();
    for (const pin of listVisiblePins()) {
      const key = [...pin.coordinates, ...pin.photos.map((photo) => photo.thumbnailUrl)].join();
      nextMarkers.set(key, markers.get(key) ?? createMarker(pin, onPress).addTo(map));
      markers.delete(key);
    }
    markers.forEach((marker) => marker.remove());
    markers = nextMarkers;
  }
  map.on('moveend', updateMarkers);

  return (nextPhotos) => {
    photos = nextPhotos;
    clusters.load(
      photos.map(({ lat, lon }, index) => ({
        type: 'Feature',
        properties: { index },
        geometry: { type: 'Point', coordinates: [lon, lat] },
      })),
    );
    updateMarkers();
  };
}
