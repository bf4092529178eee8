import { unwrapLines } from '../geometry/antimeridian';
import { computeBounds } from '../geometry/bounds';
import { type Line, toPosition } from '../geometry/line';
import { type PixelPoint, projectPosition } from './projection';

/** Projects `lines` into the middle of a square of `sizePx`, keeping their proportions. */
export function fitLinesToSquare(
  lines: readonly Line[],
  sizePx: number,
  paddingPx: number,
): PixelPoint[][] {
  const bounds = computeBounds(lines);
  if (!bounds) return [];
  const [west, south, east, north] = bounds;
  const topLeft = projectPosition({ lat: north, lon: west }, 0);
  const bottomRight = projectPosition({ lat: south, lon: east }, 0);
  const extent = Math.max(bottomRight.x - topLeft.x, bottomRight.y - topLeft.y);
  const scale = extent === 0 ? 0 : (sizePx - 2 * paddingPx) / extent;
  return unwrapLines(lines).map((line) =>
    line.map((coordinate) => {
      const { x, y } = projectPosition(toPosition(coordinate), 0);
      return {
        x: sizePx / 2 + (x - (topLeft.x + bottomRight.x) / 2) * scale,
        y: sizePx / 2 + (y - (topLeft.y + bottomRight.y) / 2) * scale,
      };
    }),
  );
}
