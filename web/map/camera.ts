import type { MapCamera } from '@adapters/map';
import type { Map as MapLibreMap } from 'maplibre-gl';

const TRANSITION_DURATION_MS = 400;
const MAX_FITTED_ZOOM = 16;
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

/** Moves the map. maplibre-gl skips the animation when the user prefers reduced motion. */
export function moveCamera(map: MapLibreMap, camera: MapCamera, isAnimated: boolean): void {
  const duration = isAnimated ? TRANSITION_DURATION_MS : 0;
  const { padding } = camera;
  if ('bounds' in camera) {
    // fitBounds adds its padding to the one that an earlier easeTo left on the map.
    map.setPadding(NO_PADDING);
    map.fitBounds(camera.bounds, { padding, duration, linear: true, maxZoom: MAX_FITTED_ZOOM });
  } else {
    map.easeTo({ center: camera.center, zoom: camera.zoom ?? map.getZoom(), padding, duration });
  }
}
