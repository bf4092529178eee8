import type { Position } from '@core/position';

import { computeDistanceM } from './geodesic';

/** GeoJSON order. */
export type Coordinate = [lon: number, lat: number];
export type Line = Coordinate[];

export function toCoordinate({ lat, lon }: Position): Coordinate {
  return [lon, lat];
}

export function toPosition([lon, lat]: Coordinate): Position {
  return { lat, lon };
}

export function computePathLengthM(positions: readonly Position[]): number {
  let lengthM = 0;
  let previous: Position | undefined;
  for (const position of positions) {
    if (previous) lengthM += computeDistanceM(previous, position);
    previous = position;
  }
  return lengthM;
}

/** The total length of `lines`, without the gaps between them. */
export function computeLinesLengthM(lines: readonly Line[]): number {
  return lines.reduce((sumM, line) => sumM + computePathLengthM(line.map(toPosition)), 0);
}
