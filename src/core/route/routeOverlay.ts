import { unwrapLines } from '@core/geometry/antimeridian';
import type { Line } from '@core/geometry/line';
import type { MapOverlay } from '@core/map/overlay';

const ID = 'route';
const LINE_WIDTH_PX = 4;
const CASING_WIDTH_PX = 7;
/** Dash and gap, in line widths. */
const DASH_PATTERN = [2, 1.25];

interface RouteColors {
  route: string;
  routeCasing: string;
}

/** A followed route is dashed, so that the recorded track stands out on it. */
export function createRouteOverlay(
  lines: readonly Line[],
  colors: RouteColors,
  isDashed: boolean,
): MapOverlay {
  return {
    id: ID,
    data: { type: 'MultiLineString', coordinates: unwrapLines(lines) },
    layers: [
      {
        id: `${ID}-casing`,
        type: 'line',
        source: ID,
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: { 'line-color': colors.routeCasing, 'line-width': CASING_WIDTH_PX },
      },
      {
        id: `${ID}-${isDashed ? 'dashed' : 'solid'}`,
        type: 'line',
        source: ID,
        layout: { 'line-cap': isDashed ? 'butt' : 'round', 'line-join': 'round' },
        paint: {
          'line-color': colors.route,
          'line-width': LINE_WIDTH_PX,
          ...(isDashed && { 'line-dasharray': DASH_PATTERN }),
        },
      },
    ],
  };
}
