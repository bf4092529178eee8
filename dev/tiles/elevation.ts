import { computeLatitudeRad, EQUATOR_LENGTH_M, type TileId } from './coordinates';
import { clampValue, type Grid, interpolateLinear, sampleGrid } from './grid';
import { computeSmoothStep, listOctaves, type Octave, sampleRidgedNoise } from './noise';

/** The block of vector tiles with surveyed contours. */
export const LANGTANG_EXTENT = { z: 13, x: 6036, y: 3426, columnCount: 10, rowCount: 6 };

/** Elevation cells along one side of a tile. */
export const CELL_COUNT = 256;
/** Extra cells on each side, so that gradients and interpolation agree across tile edges. */
export const MARGIN_CELLS = 2;

// The transition from surveyed to synthetic relief, in `LANGTANG_EXTENT` tiles.
const BASE_BLEND_TILES = 3;
const NOISE_BLEND_TILES = 0.7;
const MAX_DISPLACEMENT_TILES = 0.4;

const MIN_AMPLITUDE_M = 180;
const MAX_AMPLITUDE_M = 1400;
const ROUGHNESS_SCALE_M = 130;

/** Equirectangular grids of the whole world. */
export interface WorldRelief {
  elevation: Grid;
  /** Mean absolute deviation from the local mean elevation, in metres. */
  roughness: Grid;
}

export interface ElevationModel {
  world: WorldRelief;
  langtang: Grid;
}

/** Continues elevation and slope past the edge of `grid`, by point reflection. */
function extrapolateGrid(grid: Grid, u: number, v: number): number {
  const edgeU = clampValue(u, 0, 1);
  const edgeV = clampValue(v, 0, 1);
  return 2 * sampleGrid(grid, edgeU, edgeV) - sampleGrid(grid, 2 * edgeU - u, 2 * edgeV - v);
}

function sampleElevation(model: ElevationModel, octaves: Octave[], x: number, y: number): number {
  const { z, columnCount, rowCount } = LANGTANG_EXTENT;
  const u = (x * (1 << z) - LANGTANG_EXTENT.x) / columnCount;
  const v = (y * (1 << z) - LANGTANG_EXTENT.y) / rowCount;
  const outsideX = (u - clampValue(u, 0, 1)) * columnCount;
  const outsideY = (v - clampValue(v, 0, 1)) * rowCount;
  const distanceTiles = Math.sqrt(outsideX * outsideX + outsideY * outsideY);
  if (distanceTiles === 0) return sampleGrid(model.langtang, u, v);

  const worldV = 0.5 - computeLatitudeRad(y) / Math.PI;
  const baseM = sampleGrid(model.world.elevation, x, worldV);
  const roughnessM = sampleGrid(model.world.roughness, x, worldV);
  const ruggedAmplitudeM = MAX_AMPLITUDE_M * Math.tanh(roughnessM / ROUGHNESS_SCALE_M);
  // The base elevation caps the amplitude, which keeps plains beside mountains flat.
  const amplitudeM = MIN_AMPLITUDE_M + Math.min(ruggedAmplitudeM, 1.5 * baseM);
  const noise = sampleRidgedNoise(octaves, x, y);
  if (distanceTiles >= BASE_BLEND_TILES) return baseM + amplitudeM * noise;

  // Extrapolation alone gives parallel streaks. A displacement along the edge makes them meander.
  const noiseWeight = computeSmoothStep(Math.min(1, distanceTiles / NOISE_BLEND_TILES));
  const displacement = (noise * noiseWeight * MAX_DISPLACEMENT_TILES) / distanceTiles;
  const extrapolatedM = extrapolateGrid(
    model.langtang,
    u + (displacement * outsideY) / columnCount,
    v - (displacement * outsideX) / rowCount,
  );
  const baseWeight = Math.sin((Math.PI / 2) * (distanceTiles / BASE_BLEND_TILES));
  return interpolateLinear(extrapolatedM, baseM, baseWeight) + amplitudeM * noise * noiseWeight;
}

/** Samples the centre of each cell of `tile` and of its margin, in metres. */
export function sampleTileElevation(model: ElevationModel, tile: TileId): Grid {
  const size = CELL_COUNT + 2 * MARGIN_CELLS;
  const cellSize = 1 / (CELL_COUNT * 2 ** tile.z);
  const octaves = listOctaves(cellSize * EQUATOR_LENGTH_M);
  const data = new Float32Array(size * size);
  for (let row = 0; row < size; row++) {
    const y = (tile.y * CELL_COUNT + row - MARGIN_CELLS + 0.5) * cellSize;
    for (let column = 0; column < size; column++) {
      const x = (tile.x * CELL_COUNT + column - MARGIN_CELLS + 0.5) * cellSize;
      data[row * size + column] = sampleElevation(model, octaves, x, y);
    }
  }
  return { width: size, height: size, data };
}
