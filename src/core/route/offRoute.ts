import { MINUTE_MS } from '@core/durations';

const OFF_ROUTE_DISTANCE_M = 100;
const OFF_ROUTE_FIX_COUNT = 3;
const NUDGE_INTERVAL_MS = 10 * MINUTE_MS;

/** Serialisable. Start each day, and each newly followed route, from the initial state. */
export interface OffRouteState {
  /** Set on first coming near the route, so the way to its start gives no nudge. */
  isArmed: boolean;
  isMuted: boolean;
  /** Consecutive fixes beyond `OFF_ROUTE_DISTANCE_M`, capped at the number that gives a nudge. */
  distantFixCount: number;
  lastNudgeMs: number | null;
}

export interface OffRouteResult {
  state: OffRouteState;
  shouldNudge: boolean;
}

export const INITIAL_OFF_ROUTE_STATE: OffRouteState = {
  isArmed: false,
  isMuted: false,
  distantFixCount: 0,
  lastNudgeMs: null,
};

/** Takes an accurate fix's distance from the route, and its time. */
export function advanceOffRoute(
  state: OffRouteState,
  distanceM: number,
  timeMs: number,
): OffRouteResult {
  if (distanceM <= OFF_ROUTE_DISTANCE_M) {
    return { state: { ...state, isArmed: true, distantFixCount: 0 }, shouldNudge: false };
  }
  if (!state.isArmed) return { state, shouldNudge: false };
  const distantFixCount = Math.min(OFF_ROUTE_FIX_COUNT, state.distantFixCount + 1);
  const next = { ...state, distantFixCount };
  // The absolute value keeps a clock that was set back from suppressing nudges.
  const isDue =
    state.lastNudgeMs === null || Math.abs(timeMs - state.lastNudgeMs) >= NUDGE_INTERVAL_MS;
  const shouldNudge = isOffRoute(next) && isDue && !state.isMuted;
  return { state: shouldNudge ? { ...next, lastNudgeMs: timeMs } : next, shouldNudge };
}

/** True from the third distant fix until the next near one, whether or not nudges are muted. */
export function isOffRoute(state: OffRouteState): boolean {
  return state.distantFixCount >= OFF_ROUTE_FIX_COUNT;
}
