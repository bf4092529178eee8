import { unwrapLongitude } from '@core/geometry/antimeridian';
import type { Line } from '@core/geometry/line';
import { simplifyLines } from '@core/geometry/simplify';
import type { TrackPoint } from '@core/track/trackPoint';

const MAX_TAIL_LENGTH = 100;
const TOLERANCE_M = 1;

/** An open day's track, split so that a fix changes only a short line of the map. */
export interface LiveLines {
  stableLines: Line[];
  tailLine: Line;
  /** The segment of `tailLine`. */
  segmentIndex: number | null;
  /** `tailLine` starts at the last coordinate of `stableLines`. */
  isTailAttached: boolean;
}

export const EMPTY_LIVE_LINES: LiveLines = {
  stableLines: [],
  tailLine: [],
  segmentIndex: null,
  isTailAttached: false,
};

function mergeTail({ stableLines, tailLine, isTailAttached }: LiveLines): Line[] {
  if (tailLine.length < 2) return stableLines;
  const [tail = []] = simplifyLines([tailLine], TOLERANCE_M);
  return isTailAttached
    ? [...stableLines.slice(0, -1), (stableLines.at(-1) ?? []).concat(tail.slice(1))]
    : [...stableLines, tail];
}

export function extendLiveLines(lines: LiveLines, point: TrackPoint): LiveLines {
  const { segmentIndex, lat } = point;
  const lon = unwrapLongitude(point.lon, lines.tailLine.at(-1)?.[0] ?? point.lon);
  if (segmentIndex !== lines.segmentIndex) {
    const tailLine: Line = [[lon, lat]];
    return { stableLines: mergeTail(lines), tailLine, segmentIndex, isTailAttached: false };
  }
  if (lines.tailLine.length < MAX_TAIL_LENGTH) {
    return { ...lines, tailLine: [...lines.tailLine, [lon, lat]] };
  }
  const tailLine: Line = [...lines.tailLine.slice(-1), [lon, lat]];
  return { stableLines: mergeTail(lines), tailLine, segmentIndex, isTailAttached: true };
}
