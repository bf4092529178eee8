/** A scale about the page's centre, then a translation in pixels. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

interface Size {
  width: number;
  height: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 5;

/** Limits the translation so that the enlarged page still covers the screen. */
export function clampZoom({ scale, x, y }: Zoom, { width, height }: Size): Zoom {
  'worklet';
  const maxX = (width * (scale - 1)) / 2;
  const maxY = (height * (scale - 1)) / 2;
  return { scale, x: Math.min(Math.max(x, -maxX), maxX), y: Math.min(Math.max(y, -maxY), maxY) };
}

/** Multiplies the scale by `factor` and keeps `focus`, measured from the top left, in position. */
export function scaleZoom(
  zoom: Zoom,
  factor: number,
  focus: { x: number; y: number },
  size: Size,
): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_SCALE);
  const ratio = scale / zoom.scale;
  const x = (focus.x - size.width / 2) * (1 - ratio) + zoom.x * ratio;
  const y = (focus.y - size.height / 2) * (1 - ratio) + zoom.y * ratio;
  return clampZoom({ scale, x, y }, size);
}
