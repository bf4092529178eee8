import polyline from '@mapbox/polyline';

import type { Line } from './line';

/** Decimal places, about 1 m. The server encodes with the same precision. */
const PRECISION = 5;

export function encodePolyline(line: Line): string {
  return polyline.encode(
    line.map(([lon, lat]) => [lat, lon]),
    PRECISION,
  );
}

export function decodePolyline(encoded: string): Line {
  return polyline.decode(encoded, PRECISION).map(([lat, lon]) => [lon, lat]);
}
