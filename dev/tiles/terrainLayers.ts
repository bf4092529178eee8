import { createCanvas, ImageData, type SKRSContext2D } from '@napi-rs/canvas';
import { scaleLinear } from 'd3-scale';

import { EQUATOR_LENGTH_M, PIXEL_RATIO, TILE_SIZE_PX } from './coordinates';
import { CELL_COUNT, MARGIN_CELLS } from './elevation';
import { clampValue, type Grid, interpolateLinear, readCell } from './grid';
import type { TileStyle } from './styles';

const CELL_SIZE_PX = TILE_SIZE_PX / CELL_COUNT;
const CELL_DEVICE_PX = CELL_SIZE_PX * PIXEL_RATIO;
const TINT_STEP_M = 20;
const TINT_STEP_COUNT = 300;

const CONTOUR_MIN_ZOOM = 9;
/** Indexed from `CONTOUR_MIN_ZOOM`. Higher zooms use `FINEST_CONTOUR_INTERVAL_M`. */
const CONTOUR_INTERVALS_M = [250, 200, 100, 50, 40, 20];
const FINEST_CONTOUR_INTERVAL_M = 10;
const INDEX_CONTOUR_PERIOD = 5;

/** Draws a square RGBA raster centred on the tile, `sizePx` logical pixels wide. */
function drawRaster(context: SKRSContext2D, pixels: Uint8ClampedArray, sizePx: number): void {
  const size = Math.sqrt(pixels.length / 4);
  const canvas = createCanvas(size, size);
  canvas.getContext('2d').putImageData(new ImageData(pixels, size, size), 0, 0);
  const offsetPx = (TILE_SIZE_PX - sizePx) / 2;
  context.drawImage(canvas, offsetPx, offsetPx, sizePx, sizePx);
}

function buildTintTable({ tintStops }: TileStyle): number[][] {
  const computeTint = scaleLinear(
    tintStops.map((stop) => stop.elevationM),
    tintStops.map((stop) => stop.color),
  ).clamp(true);
  return Array.from({ length: TINT_STEP_COUNT }, (_, step) => [...computeTint(step * TINT_STEP_M)]);
}

/** Draws the elevation tint, lit from the north-west. */
export function drawRelief(context: SKRSContext2D, grid: Grid, z: number, style: TileStyle): void {
  const tintTable = buildTintTable(style);
  // Coarse sampling flattens slopes, so low zooms exaggerate them.
  const exaggeration = 1.5 * 1.25 ** Math.max(0, 11 - z) * 1.6 ** Math.max(0, 7 - z);
  const slopeScale = (exaggeration * CELL_COUNT * 2 ** z) / (2 * EQUATOR_LENGTH_M);
  const pixels = new Uint8ClampedArray(grid.data.length * 4).fill(255);

  for (let row = 0; row < grid.height; row++) {
    for (let column = 0; column < grid.width; column++) {
      const dx = (readCell(grid, column + 1, row) - readCell(grid, column - 1, row)) * slopeScale;
      const dy = (readCell(grid, column, row + 1) - readCell(grid, column, row - 1)) * slopeScale;
      const light = ((dx + dy) * Math.SQRT1_2) / Math.sqrt(1 + dx * dx + dy * dy);
      const shade = light < 0 ? style.shadow : style.highlight;
      const opacity = Math.abs(light) * style.shadeOpacity * (light < 0 ? 0.85 : 0.7);
      const step = Math.round(readCell(grid, column, row) / TINT_STEP_M);
      const tint = tintTable[clampValue(step, 0, TINT_STEP_COUNT - 1)];
      const offset = (row * grid.width + column) * 4;
      for (let channel = 0; channel < 3; channel++) {
        pixels[offset + channel] = interpolateLinear(
          tint?.[channel] ?? 0,
          shade[channel] ?? 0,
          opacity,
        );
      }
    }
  }
  drawRaster(context, pixels, grid.width * CELL_SIZE_PX);
}

/** `level` is the elevation in contour intervals, and `gradient` its change per device pixel. */
function computeContourCoverage(level: number, gradient: number): number {
  const nearestLevel = Math.round(level);
  const distancePx = Math.abs(level - nearestLevel) / gradient;
  return nearestLevel % INDEX_CONTOUR_PERIOD === 0
    ? clampValue(1.4 - distancePx, 0, 1)
    : clampValue(1.05 - distancePx, 0, 1) * 0.62;
}

/** Draws contours per pixel, which is cheaper than tracing and stroking them. */
export function drawContours(
  context: SKRSContext2D,
  grid: Grid,
  z: number,
  style: TileStyle,
): void {
  if (z < CONTOUR_MIN_ZOOM) return;
  const intervalM = CONTOUR_INTERVALS_M[z - CONTOUR_MIN_ZOOM] ?? FINEST_CONTOUR_INTERVAL_M;
  // Each patch spans four neighbouring cell centres, so the patches overhang by half a cell.
  const patchCount = CELL_COUNT + 1;
  const size = patchCount * CELL_DEVICE_PX;
  const pixels = new Uint8ClampedArray(size * size * 4);
  new Uint32Array(pixels.buffer).fill(Buffer.from([...style.contour, 0]).readUInt32LE());

  for (let patchRow = 0; patchRow < patchCount; patchRow++) {
    for (let patchColumn = 0; patchColumn < patchCount; patchColumn++) {
      const column = patchColumn + MARGIN_CELLS - 1;
      const row = patchRow + MARGIN_CELLS - 1;
      const topLeft = readCell(grid, column, row) / intervalM;
      const topRight = readCell(grid, column + 1, row) / intervalM;
      const bottomLeft = readCell(grid, column, row + 1) / intervalM;
      const bottomRight = readCell(grid, column + 1, row + 1) / intervalM;
      const dx = (topRight - topLeft + bottomRight - bottomLeft) / 2;
      const dy = (bottomLeft - topLeft + bottomRight - topRight) / 2;
      const gradient = Math.sqrt(dx * dx + dy * dy) / CELL_DEVICE_PX;
      const centre = (topLeft + topRight + bottomLeft + bottomRight) / 4;
      if (Math.abs(centre - Math.round(centre)) >= gradient * CELL_DEVICE_PX) continue;

      for (let y = 0; y < CELL_DEVICE_PX; y++) {
        const left = interpolateLinear(topLeft, bottomLeft, (y + 0.5) / CELL_DEVICE_PX);
        const right = interpolateLinear(topRight, bottomRight, (y + 0.5) / CELL_DEVICE_PX);
        const firstIndex = (patchRow * size + patchColumn) * CELL_DEVICE_PX + y * size;
        for (let x = 0; x < CELL_DEVICE_PX; x++) {
          const level = interpolateLinear(left, right, (x + 0.5) / CELL_DEVICE_PX);
          const opacity = computeContourCoverage(level, gradient) * style.contourOpacity;
          pixels[(firstIndex + x) * 4 + 3] = 255 * opacity;
        }
      }
    }
  }
  drawRaster(context, pixels, patchCount * CELL_SIZE_PX);
}
