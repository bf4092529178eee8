import { createMapStyle } from '@core/map/mapStyle';
import type { MapOverlay } from '@core/map/overlay';
import { isMapboxSource, type TileUrlTemplates } from '@core/map/tileConfiguration';
import { mdiCrosshairsGps, mdiMinus, mdiPlus } from '@mdi/js';
import { darkColors, lightColors } from '@ui/tokens';
import {
  GPUInitializationError,
  type Map as MapLibreMap,
  type StyleSpecification,
} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs';

import { createElement, createIconButton } from '../dom/elements';
import { createMap } from './createMap';
import { createMapboxLogo } from './mapboxLogo';
import { updateOverlays } from './overlays';

/** The `data-tiles` attribute. It is null when the server has no tile source. */
type PageTiles = (TileUrlTemplates & { attribution: string }) | null;

export interface PageMap {
  map: MapLibreMap;
  /** Can be called at any time. The overlays survive a change of colour scheme. */
  setOverlays(overlays: MapOverlay[]): void;
}

export interface PageMapOptions {
  /** The label and action of the button that returns the camera to the page's subject. */
  recenter: { label: string; onPress: () => void };
  /** Called when a gesture or a zoom button moves the map. */
  onUserMove?: () => void;
}

function createPageStyle(tiles: PageTiles, isDark: boolean): StyleSpecification {
  if (!tiles) return { version: 8, sources: {}, layers: [] };
  return createMapStyle({
    tiles: { urlTemplates: { standard: tiles, topo: tiles }, attribution: tiles.attribution },
    kind: 'topo',
    isDark,
    backgroundColor: (isDark ? darkColors : lightColors).mapBackground,
  });
}

function createControls(map: MapLibreMap, { recenter, onUserMove }: PageMapOptions): HTMLElement {
  const createZoomButton = (label: string, iconPath: string, step: number): HTMLElement =>
    createIconButton(label, iconPath, () => {
      onUserMove?.();
      map.zoomTo(map.getZoom() + step);
    });
  return createElement(
    'div',
    { class: 'map-controls' },
    createElement('div', {}, createIconButton(recenter.label, mdiCrosshairsGps, recenter.onPress)),
    createElement(
      'div',
      { class: 'map-zoom' },
      createZoomButton('Zoom in', mdiPlus, 1),
      createZoomButton('Zoom out', mdiMinus, -1),
    ),
  );
}

function attachPageMap(container: HTMLElement, map: MapLibreMap, options: PageMapOptions): PageMap {
  const tiles = JSON.parse(container.dataset.tiles ?? 'null') as PageTiles;
  const darkScheme = matchMedia('(prefers-color-scheme: dark)');
  let overlays: MapOverlay[] = [];
  let isStyleLoaded = false;

  function applyStyle(): void {
    isStyleLoaded = false;
    map.setStyle(createPageStyle(tiles, darkScheme.matches), { diff: false });
  }
  map.on('style.load', () => {
    isStyleLoaded = true;
    updateOverlays(map, [], overlays);
  });
  map.on('movestart', (event) => {
    if (event.originalEvent) options.onUserMove?.();
  });
  // The zoom of a single wheel step starts without an `originalEvent`.
  map.on('wheel', () => options.onUserMove?.());
  darkScheme.addEventListener('change', applyStyle);
  applyStyle();

  container.append(createControls(map, options));
  if (tiles) container.append(createElement('p', { class: 'map-attribution' }, tiles.attribution));
  if (tiles && isMapboxSource(tiles)) container.append(createMapboxLogo());

  return {
    map,
    setOverlays(nextOverlays) {
      if (isStyleLoaded) updateOverlays(map, overlays, nextOverlays);
      overlays = nextOverlays;
    },
  };
}

/**
 * Draws a map with controls and attribution in `<div class="map" data-tiles="...">`. The page's
 * styles import `pageMap.css`. Returns null, and says so in the element, if the browser lacks WebGL.
 */
export function createPageMap(container: HTMLElement, options: PageMapOptions): PageMap | null {
  try {
    const map = createMap({ container, isInteractive: true, workerUrl });
    return attachPageMap(container, map, options);
  } catch (error) {
    if (!(error instanceof GPUInitializationError)) throw error;
    const message = 'This browser can’t draw the map. Try another browser.';
    container.replaceChildren(createElement('p', { class: 'map-unavailable' }, message));
    return null;
  }
}
