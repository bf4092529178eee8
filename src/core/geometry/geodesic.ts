import { Geodesic } from 'geographiclib-geodesic';

import type { Position } from '@core/position';

const ECCENTRICITY_SQUARED = Geodesic.WGS84.f * (2 - Geodesic.WGS84.f);
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Within this span, the ellipsoid's tangent plane agrees with the geodesic to under 1 mm. */
const MAX_PLANAR_SPAN_DEG = 0.01;

/** The shortest distance between two positions on the WGS84 ellipsoid. */
export function computeDistanceM(from: Position, to: Position): number {
  const latSpan = to.lat - from.lat;
  const lonSpan = to.lon - from.lon;
  // Nearly every step of a track is this short, and the general solution is far slower on Hermes.
  if (Math.abs(latSpan) < MAX_PLANAR_SPAN_DEG && Math.abs(lonSpan) < MAX_PLANAR_SPAN_DEG) {
    const { latM, lonM } = computeDegreeLengths(from.lat + latSpan / 2);
    return Math.hypot(latSpan * latM, lonSpan * lonM);
  }
  const { s12 } = Geodesic.WGS84.Inverse(from.lat, from.lon, to.lat, to.lon, Geodesic.DISTANCE);
  return s12 ?? NaN;
}

/** The initial bearing, clockwise from true north, in [0, 360). */
export function computeBearingDeg(from: Position, to: Position): number {
  const { azi1 } = Geodesic.WGS84.Inverse(from.lat, from.lon, to.lat, to.lon, Geodesic.AZIMUTH);
  return ((azi1 ?? NaN) + 360) % 360;
}

export function computeDestination(
  from: Position,
  bearingDeg: number,
  distanceM: number,
): Position {
  const { lat2, lon2 } = Geodesic.WGS84.Direct(from.lat, from.lon, bearingDeg, distanceM);
  return { lat: lat2 ?? NaN, lon: lon2 ?? NaN };
}

/** False for NaN and for values outside the WGS84 ranges. */
export function isValidPosition({ lat, lon }: Position): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

export interface DegreeLengths {
  latM: number;
  lonM: number;
}

/** The length of one degree of latitude and of longitude at `lat`, for local planar geometry. */
export function computeDegreeLengths(lat: number): DegreeLengths {
  const cosine = Math.cos(lat * RADIANS_PER_DEGREE);
  const curvature = 1 - ECCENTRICITY_SQUARED * (1 - cosine * cosine);
  const primeVerticalM = (Geodesic.WGS84.a * RADIANS_PER_DEGREE) / Math.sqrt(curvature);
  return {
    latM: (primeVerticalM * (1 - ECCENTRICITY_SQUARED)) / curvature,
    lonM: primeVerticalM * cosine,
  };
}
