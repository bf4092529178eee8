import { unwrapLines } from '@core/geometry/antimeridian';
import type { Line } from '@core/geometry/line';
import type { MapOverlay } from '@core/map/overlay';
import type { LineLayerSpecification } from '@maplibre/maplibre-gl-style-spec';

const LINE_WIDTH_PX = 4;
const CASING_WIDTH_PX = 7;
/** Dash and gap, in line widths. */
const DASH_PATTERN = [2, 1.25];

interface RouteColors {
  route: string;
  routeCasing: string;
}

function createCasingLayer(source: string, colors: RouteColors): LineLayerSpecification {
  return {
    id: `${source}-casing`,
    type: 'line',
    source,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': colors.routeCasing, 'line-width': CASING_WIDTH_PX },
  };
}

function createLineLayer(
  source: string,
  colors: RouteColors,
  isDashed: boolean,
): LineLayerSpecification {
  return {
    id: `${source}-${isDashed ? 'dashed' : 'solid'}`,
    type: 'line',
    source,
    layout: { 'line-cap': isDashed ? 'butt' : 'round', 'line-join': 'round' },
    paint: {
      'line-color': colors.route,
      'line-width': LINE_WIDTH_PX,
      ...(isDashed && { 'line-dasharray': DASH_PATTERN }),
    },
  };
}

function createLineData(lines: readonly Line[]): MapOverlay['data'] {
  return { type: 'MultiLineString', coordinates: unwrapLines(lines) };
}

export function createRouteOverlay(
  lines: readonly Line[],
  colors: RouteColors,
  isDashed: boolean,
): MapOverlay {
  const id = 'route';
  const layers = [createCasingLayer(id, colors), createLineLayer(id, colors, isDashed)];
  return { id, data: createLineData(lines), layers };
}

/** Two overlays, so that earlier days can be drawn between them and hide none of the dashes. */
export function createFollowedRouteOverlays(
  lines: readonly Line[],
  colors: RouteColors,
): { casing: MapOverlay; dashes: MapOverlay } {
  const data = createLineData(lines);
  const [casingId, dashesId] = ['route-lower', 'route-upper'];
  return {
    casing: { id: casingId, data, layers: [createCasingLayer(casingId, colors)] },
    dashes: { id: dashesId, data, layers: [createLineLayer(dashesId, colors, true)] },
  };
}
