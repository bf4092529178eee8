import { Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';

export interface MapOptions {
  container: HTMLElement;
  isInteractive: boolean;
  /** Where `maplibre-gl/dist/maplibre-gl-worker.mjs` is served as a static file. */
  workerUrl: string;
}

/**
 * Creates a north-up map with no style and no controls. The container's `aria-busy` is true until
 * everything in view has been drawn.
 */
export function createMap({ container, isInteractive, workerUrl }: MapOptions): MapLibreMap {
  setWorkerUrl(workerUrl);
  const map = new MapLibreMap({
    container,
    interactive: isInteractive,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    fadeDuration: 0,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();

  const markBusy = (): void => container.setAttribute('aria-busy', 'true');
  markBusy();
  map.on('dataloading', markBusy);
  map.on('movestart', markBusy);
  map.on('idle', () => container.setAttribute('aria-busy', 'false'));
  // A failed tile requests no frame, so without one the map would never become idle.
  map.on('error', (event) => {
    if ('tile' in event) map.triggerRepaint();
    else console.error(event.error);
  });
  return map;
}
