import { MINUTE_MS } from '@core/durations';
import type { Line } from '@core/geometry/line';
import type { Fix, Position } from '@core/position';
import { isAccurateFix } from '@core/track/fixFilter';

import type { Route } from './route';
import { locateOnRoute } from './routeGeometry';

/** An older fix, such as the last known one, can be from another place. */
const MAX_FIX_AGE_MS = 5 * MINUTE_MS;

export type ReportPosition =
  | { status: 'searching' }
  | { status: 'tooFar'; distanceM: number }
  | { status: 'ready'; position: Position };

/** Whether a closure can be reported at `fix`, by the rule that the server applies. */
export function checkReportPosition(
  { route, lines }: { route: Route; lines: readonly Line[] },
  fix: Fix | null,
  nowMs: number,
): ReportPosition {
  const isUsable = fix && isAccurateFix(fix) && nowMs - fix.timeMs <= MAX_FIX_AGE_MS;
  const match = isUsable && locateOnRoute(lines, fix);
  if (!match) return { status: 'searching' };
  if (match.distanceM > route.closureRangeM)
    return { status: 'tooFar', distanceM: match.distanceM };
  return { status: 'ready', position: { lat: fix.lat, lon: fix.lon } };
}
