import type { Position } from '@core/position';
import { Marker } from 'maplibre-gl';

import { createElement } from '../../dom/elements';
import { createPageMap } from '../../map/pageMap';

const ZOOM = 13;

export interface AlertMap {
  setPosition(position: Position): void;
}

/** Follows the position until the viewer moves the map. */
export function createAlertMap(container: HTMLElement): AlertMap {
  const marker = new Marker({ element: createElement('div', { class: 'position-dot fresh' }) });
  let isFollowing = true;

  function centerOnMarker(): void {
    isFollowing = true;
    pageMap?.map.jumpTo({ center: marker.getLngLat(), zoom: ZOOM });
  }
  const pageMap = createPageMap(container, {
    recenter: { label: 'Show the position', onPress: centerOnMarker },
    onUserMove: () => (isFollowing = false),
  });
  // The map sits in a scrolling page, which one finger or the wheel must still scroll.
  pageMap?.map.cooperativeGestures.enable();

  return {
    setPosition({ lat, lon }) {
      if (!pageMap) return;
      marker.setLngLat([lon, lat]).addTo(pageMap.map);
      if (isFollowing) centerOnMarker();
    },
  };
}
