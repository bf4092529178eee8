import { unwrapLongitude } from './antimeridian';
import type { Line } from './line';

/** Across the antimeridian, `east` exceeds 180 or `west` is below -180, so `west <= east` holds. */
export type Bounds = [west: number, south: number, east: number, north: number];

/** Returns null when `lines` hold no coordinate. */
export function computeBounds(lines: readonly Line[]): Bounds | null {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  let lon: number | undefined;
  for (const line of lines) {
    for (const [wrappedLon, lat] of line) {
      lon = unwrapLongitude(wrappedLon, lon ?? wrappedLon);
      west = Math.min(west, lon);
      south = Math.min(south, lat);
      east = Math.max(east, lon);
      north = Math.max(north, lat);
    }
  }
  return west <= east ? [west, south, east, north] : null;
}
