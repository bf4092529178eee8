import { range } from 'd3-array';
import { Geodesic } from 'geographiclib-geodesic';

import { unwrapLines } from '../geometry/antimeridian';
import type { Line } from '../geometry/line';
import type { Position } from '../position';
import type { MapOverlay } from './overlay';

const BEARING_STEP_DEG = 6;

/** A closed ring on the ellipsoid. */
export function traceCircle({ lat, lon }: Position, radiusM: number): Line {
  return range(0, 360 + BEARING_STEP_DEG, BEARING_STEP_DEG).map((bearingDeg) => {
    const { lat2 = lat, lon2 = lon } = Geodesic.WGS84.Direct(lat, lon, bearingDeg % 360, radiusM);
    return [lon2, lat2];
  });
}

/** Shaded privacy zones, and `lines` dotted. The published track is drawn over it. */
export function createHiddenContentOverlay(
  circles: readonly Line[],
  lines: readonly Line[],
  color: string,
): MapOverlay {
  const id = 'hidden-content';
  const rings = unwrapLines(circles).map((ring) => [ring]);
  const coordinates = unwrapLines(lines.filter((line) => line.length >= 2));
  return {
    id,
    data: {
      type: 'FeatureCollection',
      features: [
        { type: 'Feature', properties: {}, geometry: { type: 'MultiPolygon', coordinates: rings } },
        { type: 'Feature', properties: {}, geometry: { type: 'MultiLineString', coordinates } },
      ],
    },
    layers: [
      {
        id: `${id}-fill`,
        type: 'fill',
        source: id,
        filter: ['==', ['geometry-type'], 'Polygon'],
        paint: { 'fill-color': color, 'fill-opacity': 0.22 },
      },
      {
        id: `${id}-line`,
        type: 'line',
        source: id,
        paint: { 'line-color': color, 'line-width': 1.5, 'line-dasharray': [2, 1.5] },
      },
    ],
  };
}
