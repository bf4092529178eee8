import type { Line } from './line';

/** Shifts `lon` by whole turns to within 180 degrees of `referenceLon`. */
export function unwrapLongitude(lon: number, referenceLon: number): number {
  return lon - 360 * Math.round((lon - referenceLon) / 360);
}

/** Shifts `lon` by whole turns into [-180, 180). */
export function wrapLongitude(lon: number): number {
  return unwrapLongitude(lon, 0);
}

/**
 * Makes longitudes continuous within and across `lines`, so 179.99 to -179.99 becomes 179.99 to
 * 180.01. A map draws the wrapped form as a line around the world.
 */
export function unwrapLines(lines: readonly Line[]): Line[] {
  let previousLon: number | undefined;
  return lines.map((line) =>
    line.map(([lon, lat]) => {
      previousLon = unwrapLongitude(lon, previousLon ?? lon);
      return [previousLon, lat];
    }),
  );
}
