import { computeDegreeLengths } from '@core/geometry/geodesic';

import { findMinimum } from './findMinimum';
import { unprojectLatitude } from './mercator';
import type { RouteVertex } from './routeVertex';

/** Lines count as consecutive stages while their gaps total at most this part of their length. */
const MAX_SEQUENCE_GAP_RATIO = 0.05;
/** A path crosses a gap only where following the lines is this many times longer. */
const GAP_COST_FACTOR = 20;

/** A line's end, or the vertex nearest to another line's end. */
interface NetworkNode {
  vertex: RouteVertex;
  /** The distance in file order, which differs between two nodes of a line by the length between. */
  fileAlongM: number;
  metresPerUnit: number;
}

interface Path {
  node: NetworkNode;
  cost: number;
  /** Without gaps. */
  lengthM: number;
}

/** Whether each line starts about where the previous one ends. */
export function isSequence(lines: readonly RouteVertex[][], lengthM: number): boolean {
  const gapSumM = lines.reduce((sumM, [start], index) => {
    const previousEnd = lines[index - 1]?.at(-1);
    return start && previousEnd ? sumM + computeGapM(createNode(previousEnd), start) : sumM;
  }, 0);
  return gapSumM <= lengthM * MAX_SEQUENCE_GAP_RATIO;
}

/**
 * Published routes hold variants, and lines that are reversed or out of order. This finds the
 * shortest path between the two ends that are farthest apart, sets each vertex's `alongM` to its
 * distance along that path, and returns the path's length. A variant spans the part it replaces.
 */
export function measureNetwork(
  lines: readonly RouteVertex[][],
  findJunction: (end: RouteVertex) => RouteVertex,
): number {
  const ends = lines.flatMap((line) => [...line.slice(0, 1), ...line.slice(-1)]);
  const nodeVertices = new Set([...ends, ...ends.map(findJunction)]);
  const nodes = lines
    .flatMap((line) => line.filter((vertex) => nodeVertices.has(vertex)))
    .map(createNode);

  const findFarthest = (paths: Path[]): Path => findMinimum(paths, ({ lengthM }) => -lengthM);
  const fromEnd = findPaths(nodes, findFarthest(findPaths(nodes, nodes[0])).node);
  const { node: start, lengthM } = findFarthest(fromEnd);
  const fromStart = findPaths(nodes, start);

  const nodeAlongsM = fromStart.map((path, index) => {
    const alongM = (path.lengthM + lengthM - (fromEnd[index]?.lengthM ?? 0)) / 2;
    return Math.max(0, Math.min(lengthM, alongM));
  });
  interpolateAlongM(lines, nodes, nodeAlongsM);
  return lengthM;
}

function createNode(vertex: RouteVertex): NetworkNode {
  const metresPerUnit = computeDegreeLengths(unprojectLatitude(vertex.y)).lonM;
  return { vertex, fileAlongM: vertex.alongM, metresPerUnit };
}

function computeGapM({ vertex, metresPerUnit }: NetworkNode, to: RouteVertex): number {
  return Math.hypot(to.x - vertex.x, to.y - vertex.y) * metresPerUnit;
}

/** Dijkstra's algorithm on the complete graph of `nodes`. The result is in the order of `nodes`. */
function findPaths(nodes: readonly NetworkNode[], source: NetworkNode | undefined): Path[] {
  const paths = nodes.map((node) => ({ node, cost: node === source ? 0 : Infinity, lengthM: 0 }));
  const unvisited = [...paths];
  while (unvisited.length > 0) {
    const current = findMinimum(unvisited, ({ cost }) => cost);
    unvisited.splice(unvisited.indexOf(current), 1);
    for (const path of unvisited) {
      const isSameLine = path.node.vertex.lineIndex === current.node.vertex.lineIndex;
      const stepM = isSameLine ? Math.abs(path.node.fileAlongM - current.node.fileAlongM) : 0;
      const stepCost = isSameLine
        ? stepM
        : GAP_COST_FACTOR * computeGapM(current.node, path.node.vertex);
      if (current.cost + stepCost < path.cost) {
        path.cost = current.cost + stepCost;
        path.lengthM = current.lengthM + stepM;
      }
    }
  }
  return paths;
}

/** `nodes` are in the order of the vertices of `lines`, and include each line's ends. */
function interpolateAlongM(
  lines: readonly RouteVertex[][],
  nodes: readonly NetworkNode[],
  nodeAlongsM: readonly number[],
): void {
  let nodeIndex = -1;
  for (const line of lines) {
    for (const vertex of line) {
      if (nodes[nodeIndex + 1]?.vertex === vertex) nodeIndex += 1;
      const fileStartM = nodes[nodeIndex]?.fileAlongM ?? 0;
      const fileSpanM = (nodes[nodeIndex + 1]?.fileAlongM ?? fileStartM) - fileStartM;
      const fraction = fileSpanM > 0 ? (vertex.alongM - fileStartM) / fileSpanM : 0;
      const startM = nodeAlongsM[nodeIndex] ?? 0;
      vertex.alongM = startM + fraction * ((nodeAlongsM[nodeIndex + 1] ?? startM) - startM);
    }
  }
}
