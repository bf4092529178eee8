import { getClosurePath } from '@core/route/closurePath';
import type { LocalNotification } from '@adapters/notifications';
import { formatShortDistance } from '@core/format/quantity';
import type { ClosureAnnouncement } from '@core/route/closures';
import type { Closure } from '@core/route/route';
import { formatRouteOffset, OFF_ROUTE_TITLE, type RouteOffset } from '@core/route/routeText';
import type { Units } from '@core/units';

export const NUDGE_NOTIFICATION_ID = 'off-route';

export function createNudgeNotification(offset: RouteOffset, units: Units): LocalNotification {
  return {
    id: NUDGE_NOTIFICATION_ID,
    title: OFF_ROUTE_TITLE,
    body: formatRouteOffset(offset, units),
    priority: 'normal',
    link: '/record',
  };
}

export function createClosureNotification(
  routeId: string,
  { closure, distanceM }: ClosureAnnouncement<Closure>,
  units: Units,
): LocalNotification {
  return {
    id: `closure-${closure.id}`,
    title: `Closure ${formatShortDistance(distanceM, units)} away`,
    body: closure.note || 'A traveller has reported a closure on your route.',
    priority: 'normal',
    link: getClosurePath(routeId, closure.id),
  };
}
