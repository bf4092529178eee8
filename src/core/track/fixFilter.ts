import { computeDistanceM, isValidPosition } from '@core/geometry/geodesic';
import type { Fix } from '@core/position';

import type { TrackPoint } from './trackPoint';

const MAX_ACCURACY_M = 50;
const MAX_SPEED_MPS = 80 / 3.6;
const SAMPLE_INTERVAL_MS = 5_000;
const SAMPLE_DISTANCE_M = 10;
const MAX_CONSECUTIVE_REJECTIONS = 3;
/** The server rejects the whole point if its altitude is outside this range. */
const MIN_ALT_M = -1_000;
const MAX_ALT_M = 15_000;

export type AccurateFix = Fix & { accuracyM: number };

export interface FixFilterState {
  lastPoint: TrackPoint | null;
  /** Whether the next point continues the segment of `lastPoint`. */
  isSegmentOpen: boolean;
  /** Between segments, the fix that starts the next one if the following fix agrees with it. */
  candidate: AccurateFix | null;
  /** Consecutive fixes dropped for their speed or time. */
  rejectionCount: number;
}

export interface FixFilterResult {
  state: FixFilterState;
  /** The points to store, in order. */
  points: TrackPoint[];
}

export const INITIAL_FIX_FILTER_STATE: FixFilterState = {
  lastPoint: null,
  isSegmentOpen: false,
  candidate: null,
  rejectionCount: 0,
};

/** The recorder, the inactivity check and the off-route check all ignore other fixes. */
export function isAccurateFix(fix: Fix): fix is AccurateFix {
  return (
    fix.accuracyM !== null &&
    fix.accuracyM > 0 &&
    fix.accuracyM <= MAX_ACCURACY_M &&
    isValidPosition(fix) &&
    Number.isFinite(fix.timeMs)
  );
}

/**
 * The state after a restart, which continues the segment of the last stored point. Pass it to
 * `endSegment` if the day was paused after that point.
 */
export function restoreFixFilter(lastPoint: TrackPoint | null): FixFilterState {
  return { ...INITIAL_FIX_FILTER_STATE, lastPoint, isSegmentOpen: lastPoint !== null };
}

export function endSegment(state: FixFilterState): FixFilterState {
  return { ...INITIAL_FIX_FILTER_STATE, lastPoint: state.lastPoint };
}

/** A segment's first point is returned only with the fix that confirms it. */
export function filterFix(state: FixFilterState, fix: Fix): FixFilterResult {
  if (!isAccurateFix(fix)) return { state, points: [] };
  return state.isSegmentOpen && state.lastPoint
    ? continueSegment(state, state.lastPoint, fix)
    : startSegment(state, fix);
}

export function filterFixes(initialState: FixFilterState, fixes: readonly Fix[]): FixFilterResult {
  let state = initialState;
  const points: TrackPoint[] = [];
  for (const fix of fixes) {
    const result = filterFix(state, fix);
    state = result.state;
    points.push(...result.points);
  }
  return { state, points };
}

function classifyStep(from: Fix, to: Fix): 'implausible' | 'redundant' | 'sample' {
  const elapsedMs = to.timeMs - from.timeMs;
  const distanceM = computeDistanceM(from, to);
  if (elapsedMs <= 0 || distanceM > (MAX_SPEED_MPS * elapsedMs) / 1000) return 'implausible';
  return elapsedMs >= SAMPLE_INTERVAL_MS || distanceM >= SAMPLE_DISTANCE_M ? 'sample' : 'redundant';
}

function continueSegment(
  state: FixFilterState,
  lastPoint: TrackPoint,
  fix: AccurateFix,
): FixFilterResult {
  switch (classifyStep(lastPoint, fix)) {
    case 'sample': {
      const point = createPoint(fix, lastPoint.sequence + 1, lastPoint.segmentIndex);
      return { state: restoreFixFilter(point), points: [point] };
    }
    case 'redundant':
      return { state: restoreFixFilter(lastPoint), points: [] };
    case 'implausible': {
      const rejectionCount = state.rejectionCount + 1;
      return rejectionCount < MAX_CONSECUTIVE_REJECTIONS
        ? { state: { ...state, rejectionCount }, points: [] }
        : startSegment(endSegment(state), fix);
    }
  }
}

function startSegment(state: FixFilterState, fix: AccurateFix): FixFilterResult {
  const { candidate, lastPoint } = state;
  if (!candidate || classifyStep(candidate, fix) === 'implausible') {
    return { state: { ...state, candidate: fix }, points: [] };
  }
  const firstPoint = lastPoint
    ? createPoint(candidate, lastPoint.sequence + 1, lastPoint.segmentIndex + 1)
    : createPoint(candidate, 1, 0);
  const result = continueSegment(restoreFixFilter(firstPoint), firstPoint, fix);
  return { state: result.state, points: [firstPoint, ...result.points] };
}

function createPoint(fix: AccurateFix, sequence: number, segmentIndex: number): TrackPoint {
  const { lat, lon, timeMs, accuracyM } = fix;
  const altM =
    fix.altM !== null && fix.altM >= MIN_ALT_M && fix.altM <= MAX_ALT_M ? fix.altM : null;
  return { sequence, segmentIndex, lat, lon, altM, timeMs, accuracyM };
}
