import type { Line } from '@core/geometry/line';
import type { Fix } from '@core/position';

import { followRoute, type FollowState, INITIAL_FOLLOW_STATE } from './followRoute';
import { INITIAL_OFF_ROUTE_STATE, isOffRoute } from './offRoute';
import type { Route } from './route';
import { getRouteIndex } from './routeGeometry';
import type { DistanceLeft, RouteOffset } from './routeText';

/** Progress is worth storing again after this distance. */
const STORAGE_INTERVAL_M = 100;

export interface FollowKey {
  tripId: string;
  routeId: string;
  routeVersion: string | null;
  dayId: string;
}

/** Serialisable. Everything that following a route remembers between two fixes. */
export interface FollowSession extends FollowKey, FollowState {
  distanceLeft: DistanceLeft | null;
  /** Null unless the traveller is off the route. */
  offset: RouteOffset | null;
  announcedClosureIds: string[];
}

/** Keeps what still applies to `key`: the direction lasts for a trip, the off-route state for a day. */
export function resumeFollowSession(session: FollowSession | null, key: FollowKey): FollowSession {
  const isSameRoute =
    session?.tripId === key.tripId &&
    session.routeId === key.routeId &&
    session.routeVersion === key.routeVersion;
  if (!isSameRoute) {
    const emptyFields = { distanceLeft: null, offset: null, announcedClosureIds: [] };
    return { ...key, ...INITIAL_FOLLOW_STATE, ...emptyFields };
  }
  if (session.dayId === key.dayId) return session;
  return { ...session, ...key, offRoute: INITIAL_OFF_ROUTE_STATE, offset: null };
}

/** Returns null for a fix that is too inaccurate to use. */
export function advanceFollowSession(
  session: FollowSession,
  { route, lines }: { route: Route; lines: readonly Line[] },
  fix: Fix,
): { session: FollowSession; shouldNudge: boolean } | null {
  const index = getRouteIndex(lines);
  const result = index && followRoute(index, session, fix);
  if (!index || !result) return null;
  const { distanceM, bearingDeg } = result.match;
  const isNear = distanceM <= route.closureRangeM;
  const offRoute = route.isOverview ? session.offRoute : result.state.offRoute;
  const fractionLeft = index.lengthM > 0 ? result.distanceLeftM / index.lengthM : 0;
  const distanceLeft = {
    distanceM: route.isOverview ? fractionLeft * route.lengthM : result.distanceLeftM,
    fraction: 1 - fractionLeft,
    isApproximate: route.isOverview,
  };
  return {
    session: {
      ...session,
      offRoute,
      progress: isNear ? result.state.progress : session.progress,
      distanceLeft: isNear ? distanceLeft : null,
      offset: isOffRoute(offRoute) ? { distanceM, bearingDeg } : null,
    },
    shouldNudge: result.shouldNudge && !route.isOverview,
  };
}

function serializeDiscreteFields(session: FollowSession): string {
  const { tripId, routeId, routeVersion, dayId, offRoute, announcedClosureIds } = session;
  const step = Math.floor((session.distanceLeft?.distanceM ?? -1) / STORAGE_INTERVAL_M);
  const key = [tripId, routeId, routeVersion, dayId];
  return JSON.stringify([key, offRoute, announcedClosureIds, step]);
}

/** False for most fixes, so that walking along the route does not write on each one. */
export function isStorageDue(stored: FollowSession | null, session: FollowSession): boolean {
  return !stored || serializeDiscreteFields(stored) !== serializeDiscreteFields(session);
}
