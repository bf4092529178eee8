import { RADIANS_PER_DEGREE } from '@core/geometry/geodesic';

/** The projection is infinite at the poles. */
const MAX_LAT = 89.999;

/** Web Mercator's y, scaled so that x is the longitude in degrees. */
export function projectLatitude(lat: number): number {
  const clampedLat = Math.max(-MAX_LAT, Math.min(MAX_LAT, lat));
  return Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

export function unprojectLatitude(y: number): number {
  return Math.atan(Math.sinh(y * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}
