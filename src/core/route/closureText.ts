import { formatTimeAgo } from '@core/format/dateTime';
import { formatCountWithNoun, formatDistance } from '@core/format/quantity';
import type { Line } from '@core/geometry/line';
import type { Units } from '@core/units';

import { DAY_MS } from '../durations';
import type { Closure, Route } from './route';
import { locateOnRoute } from './routeGeometry';

/** "Closed at 18.1 km", or "Closed" where the lines do not measure the whole route. */
export function formatClosureTitle(
  closure: Closure,
  { route, lines }: { route: Route; lines: readonly Line[] },
  units: Units,
): string {
  const match = route.isOverview || route.isPartial ? null : locateOnRoute(lines, closure);
  return match ? `Closed at ${formatDistance(match.alongM, units)}` : 'Closed';
}

/** "Reported 2 days ago" */
export function formatClosureAge({ isMine, createdAtMs }: Closure, nowMs: number): string {
  return `${isMine ? 'You reported this' : 'Reported'} ${formatTimeAgo(createdAtMs, nowMs)}`;
}

/** "Shown for 12 more days" */
export function formatClosureExpiry({ expiresAtMs }: Closure, nowMs: number): string {
  const dayCount = Math.round((expiresAtMs - nowMs) / DAY_MS);
  return dayCount < 1
    ? 'Shown for a few more hours'
    : `Shown for ${formatCountWithNoun(dayCount, 'more day')}`;
}
