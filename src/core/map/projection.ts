import type { Position } from '../position';

export const TILE_SIZE_PX = 512;
const EQUATOR_LENGTH_M = 40_075_016.686;
const MAX_MERCATOR_LAT = 85.051129;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface PixelPoint {
  x: number;
  y: number;
}

export function getWorldSizePx(zoom: number): number {
  return TILE_SIZE_PX * 2 ** zoom;
}

/** Web Mercator pixels from the world's north-west corner. `lon` may lie beyond ±180. */
export function projectPosition({ lat, lon }: Position, zoom: number): PixelPoint {
  const clampedLat = Math.min(Math.max(lat, -MAX_MERCATOR_LAT), MAX_MERCATOR_LAT);
  const mercatorY = Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE));
  const worldSizePx = getWorldSizePx(zoom);
  return {
    x: (lon / 360 + 0.5) * worldSizePx,
    y: (0.5 - mercatorY / (2 * Math.PI)) * worldSizePx,
  };
}

export function getMetresPerPixel(lat: number, zoom: number): number {
  return (EQUATOR_LENGTH_M * Math.cos(lat * RADIANS_PER_DEGREE)) / getWorldSizePx(zoom);
}

/** The distance between two positions on screen, the short way round the world. */
export function computePixelDistance(from: Position, to: Position, zoom: number): number {
  const start = projectPosition(from, zoom);
  const end = projectPosition(to, zoom);
  const worldSizePx = getWorldSizePx(zoom);
  const deltaX = Math.abs(end.x - start.x) % worldSizePx;
  return Math.hypot(Math.min(deltaX, worldSizePx - deltaX), end.y - start.y);
}
