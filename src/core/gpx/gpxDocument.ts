import { type Line, toCoordinate } from '@core/geometry/line';
import type { Position } from '@core/position';

export interface GpxPoint extends Position {
  altM: number | null;
  timeMs: number | null;
}

export interface GpxDocument {
  name: string | null;
  /** One line for each track segment or route that has at least 2 points. Never empty. */
  lines: GpxPoint[][];
  /** The file's track points, or its route points, including any that form no line. */
  pointCount: number;
  /** The number of `lines`. */
  segmentCount: number;
  /** Without the gaps between lines. */
  lengthM: number;
}

export function getRouteLines(document: GpxDocument): Line[] {
  return document.lines.map((line) => line.map(toCoordinate));
}
