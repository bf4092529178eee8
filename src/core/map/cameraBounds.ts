import { type Bounds, computeBounds } from '../geometry/bounds';
import type { Line } from '../geometry/line';

/** About 500 m of latitude. A smaller area would zoom in past the detail that tiles have. */
const MIN_SPAN_DEG = 0.005;

/** The area that shows all of `lines`, or null when they hold no coordinate. */
export function computeCameraBounds(lines: readonly Line[]): Bounds | null {
  const bounds = computeBounds(lines);
  if (!bounds) return null;
  const [west, south, east, north] = bounds;
  const lonMargin = Math.max(0, MIN_SPAN_DEG - (east - west)) / 2;
  const latMargin = Math.max(0, MIN_SPAN_DEG - (north - south)) / 2;
  // A camera takes a west edge of at least -180, with the excess on the east edge.
  const lonShift = west - lonMargin < -180 ? 360 : 0;
  return [
    west - lonMargin + lonShift,
    south - latMargin,
    east + lonMargin + lonShift,
    north + latMargin,
  ];
}
