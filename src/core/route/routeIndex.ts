import Flatbush from 'flatbush';

import type { Line } from '@core/geometry/line';

import { findMinimum } from './findMinimum';
import { isSequence, measureNetwork } from './routeNetwork';
import { createRouteVertices, type RouteVertex } from './routeVertex';

/** Indexing runs of segments instead of single ones makes the tree much quicker to build. */
const SEGMENTS_PER_RUN = 16;
/** Measuring a network takes time quadratic in its lines; a larger one is taken in file order. */
const MAX_NETWORK_LINE_COUNT = 250;
const JUNCTION_CANDIDATE_RUNS = 3;

export interface RouteIndex {
  /** From end to end, which is less than the sum of the lines when some are variants. */
  lengthM: number;
  /** Consecutive vertices of one line, in the order of the boxes in `tree`. */
  runs: RouteVertex[][];
  tree: Flatbush;
}

/** Returns null when no line has 2 coordinates. Build it once for each route, not for each fix. */
export function buildRouteIndex(coordinateLines: readonly Line[]): RouteIndex | null {
  const lines = createRouteVertices(coordinateLines.filter(({ length }) => length >= 2));
  const lengthM = lines.at(-1)?.at(-1)?.alongM;
  if (lengthM === undefined) return null;
  const runs = lines.flatMap(splitRuns);
  const index = { lengthM, runs, tree: buildTree(runs) };
  if (lines.length > MAX_NETWORK_LINE_COUNT || isSequence(lines, lengthM)) return index;
  return { ...index, lengthM: measureNetwork(lines, (end) => findJunction(index, end)) };
}

function splitRuns(line: RouteVertex[]): RouteVertex[][] {
  const runs: RouteVertex[][] = [];
  for (let start = 0; start < line.length - 1; start += SEGMENTS_PER_RUN) {
    runs.push(line.slice(start, start + SEGMENTS_PER_RUN + 1));
  }
  return runs;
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

/** The vertex of another line that is nearest to `end`. */
function findJunction({ runs, tree }: RouteIndex, end: RouteVertex): RouteVertex {
  const isOtherLine = (runIndex: number): boolean =>
    runs[runIndex]?.[0]?.lineIndex !== end.lineIndex;
  const candidates = tree
    .neighbors(end.x, end.y, JUNCTION_CANDIDATE_RUNS, Infinity, isOtherLine)
    .flatMap((runIndex) => runs[runIndex] ?? []);
  return findMinimum(candidates, ({ x, y }) => Math.hypot(x - end.x, y - end.y));
}
