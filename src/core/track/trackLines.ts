import { type Line, toCoordinate } from '@core/geometry/line';
import { simplifyLines } from '@core/geometry/simplify';

import type { TrackPoint } from './trackPoint';

const DEFAULT_TOLERANCE_M = 3;

export function splitSegments<Point extends { segmentIndex: number }>(
  points: readonly Point[],
): Point[][] {
  const segments: Point[][] = [];
  for (const point of points) {
    const segment = segments[segments.length - 1];
    if (segment?.[0]?.segmentIndex === point.segmentIndex) segment.push(point);
    else segments.push([point]);
  }
  return segments;
}

/** One simplified, unwrapped line for each segment that has at least two points. */
export function buildTrackLines(
  points: readonly Pick<TrackPoint, 'lat' | 'lon' | 'segmentIndex'>[],
  toleranceM = DEFAULT_TOLERANCE_M,
): Line[] {
  const lines = splitSegments(points)
    .filter((segment) => segment.length >= 2)
    .map((segment) => segment.map(toCoordinate));
  return simplifyLines(lines, toleranceM);
}
