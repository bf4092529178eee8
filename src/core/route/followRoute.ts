import type { Fix } from '@core/position';
import { isAccurateFix } from '@core/track/fixFilter';

import { advanceOffRoute, INITIAL_OFF_ROUTE_STATE, type OffRouteState } from './offRoute';
import type { RouteIndex } from './routeIndex';
import { matchRoute, type RouteMatch } from './routeMatch';
import {
  advanceRouteProgress,
  getDistanceLeftM,
  getExpectedAlongM,
  type RouteProgress,
} from './routeProgress';

/** Serialisable. Reset `offRoute` at the start of each day, and both when the route changes. */
export interface FollowState {
  offRoute: OffRouteState;
  progress: RouteProgress | null;
}

export interface FollowResult {
  state: FollowState;
  match: RouteMatch;
  distanceLeftM: number;
  /** To be ignored for an overview line, which does not trace the path. */
  shouldNudge: boolean;
}

export const INITIAL_FOLLOW_STATE: FollowState = {
  offRoute: INITIAL_OFF_ROUTE_STATE,
  progress: null,
};

/** Takes every fix, including those that the recorder drops. Returns null for an inaccurate one. */
export function followRoute(index: RouteIndex, state: FollowState, fix: Fix): FollowResult | null {
  if (!isAccurateFix(fix)) return null;
  const match = matchRoute(index, fix, getExpectedAlongM(state.progress));
  const progress = advanceRouteProgress(state.progress, match.alongM, index.lengthM);
  const offRoute = advanceOffRoute(state.offRoute, match.distanceM, fix.timeMs);
  return {
    state: { offRoute: offRoute.state, progress },
    match,
    distanceLeftM: getDistanceLeftM(progress, index.lengthM),
    shouldNudge: offRoute.shouldNudge,
  };
}
