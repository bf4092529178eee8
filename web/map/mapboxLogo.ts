import paths from '@ui/mapboxLogo/paths.json';

import { createSvgElement } from '../dom/elements';

export function createMapboxLogo(): SVGElement {
  return createSvgElement(
    'svg',
    { class: 'map-logo', width: 88, height: 23, role: 'img', 'aria-label': 'Mapbox' },
    createSvgElement('path', {
      d: `${paths.symbolOutline} ${paths.wordmark}`,
      'fill-rule': 'evenodd',
      stroke: 'black',
      'stroke-width': 3,
      opacity: 0.3,
    }),
    createSvgElement('path', {
      d: `${paths.symbol} ${paths.wordmark}`,
      'fill-rule': 'evenodd',
      fill: 'white',
      opacity: 0.9,
    }),
  );
}
