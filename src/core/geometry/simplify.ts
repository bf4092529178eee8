import simplify from 'simplify-js';

import { unwrapLines } from './antimeridian';
import { computeDegreeLengths } from './geodesic';
import type { Line } from './line';

/** Douglas-Peucker simplification of `items`, whose planar position is given by `project`. */
export function simplifyItems<Item>(
  items: readonly Item[],
  project: (item: Item) => { x: number; y: number },
  tolerance: number,
): Item[] {
  const points = items.map((item) => ({ ...project(item), item }));
  // simplify-js returns a subset of the objects that it was given.
  return (simplify(points, tolerance) as typeof points).map(({ item }) => item);
}

/** Drops the coordinates that change a line by less than about `toleranceM`, and unwraps the rest. */
export function simplifyLines(lines: readonly Line[], toleranceM: number): Line[] {
  return unwrapLines(lines).map((line) => {
    const { latM, lonM } = computeDegreeLengths(line[Math.floor(line.length / 2)]?.[1] ?? 0);
    return simplifyItems(line, ([lon, lat]) => ({ x: lon * lonM, y: lat * latM }), toleranceM);
  });
}
