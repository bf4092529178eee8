import { unwrapLongitude } from '@core/geometry/antimeridian';
import { computeDistanceM } from '@core/geometry/geodesic';
import { type Line, toPosition } from '@core/geometry/line';

import { projectLatitude } from './mercator';

export interface RouteVertex {
  /** Web Mercator in degrees, in which a segment is the straight line that the map draws. */
  x: number;
  y: number;
  /** The distance from the route's start, without the gaps between lines. */
  alongM: number;
  lineIndex: number;
}

/** Longitudes and distances continue from each line to the next. */
export function createRouteVertices(lines: readonly Line[]): RouteVertex[][] {
  let x: number | undefined;
  let alongM = 0;
  return lines.map((line, lineIndex) =>
    line.map(toPosition).map((position, index, positions) => {
      alongM += computeDistanceM(positions[index - 1] ?? position, position);
      x = unwrapLongitude(position.lon, x ?? position.lon);
      return { x, y: projectLatitude(position.lat), alongM, lineIndex };
    }),
  );
}
