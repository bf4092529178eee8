import { scaleLinear } from 'd3-scale';

import { unwrapLines, wrapLongitude } from '../geometry/antimeridian';
import { computeDistanceM } from '../geometry/geodesic';
import { type Line, toPosition } from '../geometry/line';
import type { Position } from '../position';

/**
 * Returns a function from a fraction (0 to 1) of the length of `lines` to the position there, or
 * null when they have no length. Gaps between lines are not counted.
 */
export function createLineInterpolator(
  lines: readonly Line[],
): ((fraction: number) => Position) | null {
  const positions: Position[] = [];
  const distancesM: number[] = [];
  let lengthM = 0;
  for (const line of unwrapLines(lines)) {
    let previous: Position | undefined;
    for (const position of line.map(toPosition)) {
      lengthM += previous ? computeDistanceM(previous, position) : 0;
      positions.push(position);
      distancesM.push(lengthM);
      previous = position;
    }
  }
  if (lengthM === 0) return null;
  const interpolate = scaleLinear(distancesM, positions).clamp(true);
  return (fraction) => {
    const { lat, lon } = interpolate(fraction * lengthM);
    return { lat, lon: wrapLongitude(lon) };
  };
}
