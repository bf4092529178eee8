/** Row-major scalar raster. */
export interface Grid {
  width: number;
  height: number;
  data: Float32Array;
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function interpolateLinear(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Reads one cell. Indices outside the grid read the nearest edge. */
export function readCell(grid: Grid, column: number, row: number): number {
  const rowOffset = clampValue(row, 0, grid.height - 1) * grid.width;
  return grid.data[rowOffset + clampValue(column, 0, grid.width - 1)] ?? 0;
}

function interpolateSpline(before: number, middle: number, after: number, offset: number): number {
  const beforeWeight = (1 - offset) * (1 - offset) * 0.5;
  const afterWeight = offset * offset * 0.5;
  return middle + (before - middle) * beforeWeight + (after - middle) * afterWeight;
}

function sampleRow(grid: Grid, column: number, row: number, offset: number): number {
  return interpolateSpline(
    readCell(grid, column - 1, row),
    readCell(grid, column, row),
    readCell(grid, column + 1, row),
    offset,
  );
}

/**
 * Samples at (`u`, `v`), each from 0 to 1 across the grid. A quadratic B-spline has a continuous
 * gradient, so magnified hillshade shows no cell edges.
 */
export function sampleGrid(grid: Grid, u: number, v: number): number {
  const column = Math.floor(u * grid.width);
  const row = Math.floor(v * grid.height);
  const columnOffset = u * grid.width - column;
  return interpolateSpline(
    sampleRow(grid, column, row - 1, columnOffset),
    sampleRow(grid, column, row, columnOffset),
    sampleRow(grid, column, row + 1, columnOffset),
    v * grid.height - row,
  );
}
