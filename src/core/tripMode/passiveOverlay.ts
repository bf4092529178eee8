import { unwrapLines } from '../geometry/antimeridian';
import type { Line } from '../geometry/line';
import type { MapOverlay } from '../map/overlay';

const OVERLAY_ID = 'passive';
const LINE_WIDTH_PX = 2;

/** Solid and opaque, so that a line that both the phone and the server hold looks like one. */
export function createPassiveOverlay(lines: readonly Line[], color: string): MapOverlay {
  return {
    id: OVERLAY_ID,
    data: {
      type: 'FeatureCollection',
      features: unwrapLines(lines.filter((line) => line.length >= 2)).map((coordinates) => ({
        type: 'Feature',
        properties: {},
        geometry: { type: 'LineString', coordinates },
      })),
    },
    layers: [
      {
        id: `${OVERLAY_ID}-line`,
        type: 'line',
        source: OVERLAY_ID,
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: { 'line-color': color, 'line-width': LINE_WIDTH_PX },
      },
    ],
  };
}
