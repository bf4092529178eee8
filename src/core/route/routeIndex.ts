import Flatbush from 'flatbush';

import { unwrapLongitude } from '@core/geometry/antimeridian';
import { computeDistanceM } from '@core/geometry/geodesic';
import { type Line, toPosition } from '@core/geometry/line';

import { projectLatitude } from './mercator';

/** Indexing runs of segments instead of single ones makes the tree much quicker to build. */
const SEGMENTS_PER_RUN = 16;

export interface RouteVertex {
  /** Web Mercator in degrees, in which a segment is the straight line that the map draws. */
  x: number;
  y: number;
  /** The distance from the route's start, without the gaps between lines. */
  alongM: number;
}

export interface RouteIndex {
  lengthM: number;
  /** Consecutive vertices of one line, in the order of the boxes in `tree`. */
  runs: RouteVertex[][];
  tree: Flatbush;
}

/** Returns null when no line has 2 coordinates. Build it once for each route, not for each fix. */
export function buildRouteIndex(lines: readonly Line[]): RouteIndex | null {
  const runs: RouteVertex[][] = [];
  let last: RouteVertex | undefined;
  for (const line of lines.filter(({ length }) => length >= 2)) {
    const vertices = createVertices(line, last);
    for (let start = 0; start < vertices.length - 1; start += SEGMENTS_PER_RUN) {
      runs.push(vertices.slice(start, start + SEGMENTS_PER_RUN + 1));
    }
    last = vertices[vertices.length - 1];
  }
  return last ? { lengthM: last.alongM, runs, tree: buildTree(runs) } : null;
}

/** Longitudes and distances continue from `previousLineEnd`. */
function createVertices(line: Line, previousLineEnd: RouteVertex | undefined): RouteVertex[] {
  let x = previousLineEnd?.x;
  let alongM = previousLineEnd?.alongM ?? 0;
  return line.map(toPosition).map((position, index, positions) => {
    alongM += computeDistanceM(positions[index - 1] ?? position, position);
    x = unwrapLongitude(position.lon, x ?? position.lon);
    return { x, y: projectLatitude(position.lat), alongM };
  });
}

function buildTree(runs: readonly RouteVertex[][]): Flatbush {
  const tree = new Flatbush(runs.length);
  for (const run of runs) {
    const xs = run.map(({ x }) => x);
    const ys = run.map(({ y }) => y);
    tree.add(Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys));
  }
  tree.finish();
  return tree;
}
