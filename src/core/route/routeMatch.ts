import { unwrapLongitude, wrapLongitude } from '@core/geometry/antimeridian';
import { computeBearingDeg, computeDegreeLengths, computeDistanceM } from '@core/geometry/geodesic';
import type { Position } from '@core/position';

import { findMinimum } from './findMinimum';
import { projectLatitude, unprojectLatitude } from './mercator';
import type { RouteIndex } from './routeIndex';
import type { RouteVertex } from './routeVertex';

/** How much farther than the nearest pass another may be and still be taken as the current one. */
const MAX_JUMP_PENALTY_M = 30;
const JUMP_PENALTY_PER_M = 0.05;
/** Bounds the work for one fix on a route that passes one place very many times. */
const MAX_CANDIDATE_RUNS = 24;

export interface RouteMatch {
  /** The nearest position on the route, with the distance and bearing to it. */
  position: Position;
  distanceM: number;
  bearingDeg: number;
  /** The distance along the route from its start. */
  alongM: number;
}

/** A point on the route, and its distance from the query in projected units. */
type Projection = Omit<RouteVertex, 'lineIndex'> & { offset: number };

/**
 * Where the route passes `position` more than once (a loop, a crossing, out and back), `alongM`
 * is that of the pass nearest to `expectedAlongM`.
 */
export function matchRoute(index: RouteIndex, position: Position, expectedAlongM = 0): RouteMatch {
  const { tree } = index;
  const x = unwrapLongitude(position.lon, (tree.minX + tree.maxX) / 2);
  const y = projectLatitude(position.lat);
  const metresPerUnit = computeDegreeLengths(position.lat).lonM;

  const getOffset = ({ offset }: Projection): number => offset;
  const getCostM = ({ offset, alongM }: Projection): number =>
    offset * metresPerUnit +
    Math.min(MAX_JUMP_PENALTY_M, JUMP_PENALTY_PER_M * Math.abs(alongM - expectedAlongM));

  // The nearest box need not hold the nearest segment, but it bounds the search radius.
  const initial = findMinimum(projectOntoRuns(index, tree.neighbors(x, y, 1), x, y), getOffset);
  const radius = initial.offset + MAX_JUMP_PENALTY_M / metresPerUnit;
  const candidates = projectOntoRuns(index, tree.neighbors(x, y, MAX_CANDIDATE_RUNS, radius), x, y);

  const nearest = findMinimum(candidates, getOffset);
  const nearestPosition = { lat: unprojectLatitude(nearest.y), lon: wrapLongitude(nearest.x) };
  return {
    position: nearestPosition,
    distanceM: computeDistanceM(position, nearestPosition),
    bearingDeg: computeBearingDeg(position, nearestPosition),
    alongM: findMinimum(candidates, getCostM).alongM,
  };
}

/** The nearest point of each segment in the given runs. */
function projectOntoRuns(
  { runs }: RouteIndex,
  runIndices: readonly number[],
  x: number,
  y: number,
): Projection[] {
  const projections: Projection[] = [];
  for (const runIndex of runIndices) {
    let start: RouteVertex | undefined;
    for (const end of runs[runIndex] ?? []) {
      if (start) projections.push(projectOntoSegment(start, end, x, y));
      start = end;
    }
  }
  return projections;
}

function projectOntoSegment(
  start: RouteVertex,
  end: RouteVertex,
  queryX: number,
  queryY: number,
): Projection {
  const spanX = end.x - start.x;
  const spanY = end.y - start.y;
  const dotProduct = (queryX - start.x) * spanX + (queryY - start.y) * spanY;
  const fraction = dotProduct <= 0 ? 0 : Math.min(1, dotProduct / (spanX * spanX + spanY * spanY));
  const x = start.x + fraction * spanX;
  const y = start.y + fraction * spanY;
  const alongM = start.alongM + fraction * (end.alongM - start.alongM);
  return { x, y, alongM, offset: Math.hypot(x - queryX, y - queryY) };
}
