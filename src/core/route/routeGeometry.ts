import type { Line } from '@core/geometry/line';
import type { Position } from '@core/position';

import { buildRouteIndex, type RouteIndex } from './routeIndex';
import { matchRoute, type RouteMatch } from './routeMatch';

const indexesByLines = new WeakMap<readonly Line[], RouteIndex | null>();

/** Builds the index on the first call for `lines`, and keeps it as long as that array lives. */
export function getRouteIndex(lines: readonly Line[]): RouteIndex | null {
  if (!indexesByLines.has(lines)) indexesByLines.set(lines, buildRouteIndex(lines));
  return indexesByLines.get(lines) ?? null;
}

/** The route's first pass nearest to `position`, or null when `lines` has no segment. */
export function locateOnRoute(lines: readonly Line[], position: Position): RouteMatch | null {
  const index = getRouteIndex(lines);
  return index && matchRoute(index, position, 0);
}
