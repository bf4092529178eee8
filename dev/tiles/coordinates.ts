/** Logical side length of a tile. Drawing code uses logical pixels. */
export const TILE_SIZE_PX = 512;
export const PIXEL_RATIO = 2;
export const MAX_ZOOM = 17;
export const EQUATOR_LENGTH_M = 40_075_017;

export interface TileId {
  z: number;
  x: number;
  y: number;
}

/** Web Mercator position. Both axes run from 0 to 1, and y increases southwards. */
export interface WorldPoint {
  x: number;
  y: number;
}

export function projectPosition(longitude: number, latitude: number): WorldPoint {
  return {
    x: longitude / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan((latitude * Math.PI) / 180)) / (2 * Math.PI),
  };
}

export function computeLatitudeRad(worldY: number): number {
  return Math.atan(Math.sinh(Math.PI * (1 - 2 * worldY)));
}
