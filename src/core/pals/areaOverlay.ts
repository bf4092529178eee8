import { range } from 'd3-array';

import { unwrapLongitude } from '../geometry/antimeridian';
import { computeDestination } from '../geometry/geodesic';
import type { Line } from '../geometry/line';
import type { MapOverlay } from '../map/overlay';
import type { Position } from '../position';
import { GRID_SIZE_M } from './pal';

/** The circle around the grid cell whose centre is `center`. */
export function createCellOutline(center: Position): Line {
  return range(0, 361, 10).map((bearingDeg) => {
    const { lat, lon } = computeDestination(center, bearingDeg % 360, GRID_SIZE_M * Math.SQRT1_2);
    return [unwrapLongitude(lon, center.lon), lat];
  });
}

export function createAreaOverlay(outline: Line, color: string): MapOverlay {
  const source = 'pal-area';
  return {
    id: source,
    data: { type: 'Polygon', coordinates: [outline] },
    layers: [
      {
        id: `${source}-fill`,
        type: 'fill',
        source,
        paint: { 'fill-color': color, 'fill-opacity': 0.2 },
      },
      {
        id: `${source}-line`,
        type: 'line',
        source,
        paint: { 'line-color': color, 'line-width': 2 },
      },
    ],
  };
}
