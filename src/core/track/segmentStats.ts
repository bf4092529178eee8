import { computeDistanceM } from '@core/geometry/geodesic';

import { addClimbAltitude, type ClimbState, getClimbM, INITIAL_CLIMB_STATE } from './climb';
import { addGradeSample, type ProfileSample } from './grade';
import { type DayTotals, getHigherAltM } from './totals';
import type { TrackPoint } from './trackPoint';

const MIN_COUNTED_STEP_M = 10;
const MIN_MOVING_SPEED_MPS = 0.5;
const MAX_ALTITUDE_JUMP_M = 300;
const ALTITUDE_VALIDITY_MS = 60_000;

interface AltitudeStats {
  lastAccepted: { altM: number; timeMs: number } | null;
  /** Whether more than one altitude was accepted. */
  isConfirmed: boolean;
  maxAltM: number | null;
  climb: ClimbState;
  gradeSamples: readonly ProfileSample[];
}

export interface SegmentStats {
  pointCount: number;
  /** The latest point, with a rejected altitude replaced by null. */
  lastPoint: TrackPoint;
  /** The latest point that was far enough from the previous counted one to be counted. */
  countedPoint: TrackPoint;
  /** The distance from `countedPoint` to `lastPoint`. */
  uncountedDistanceM: number;
  /** Up to `countedPoint`, like `movingTimeS` and the climb. */
  distanceM: number;
  movingTimeS: number;
  altitude: AltitudeStats;
}

const INITIAL_ALTITUDE_STATS: AltitudeStats = {
  lastAccepted: null,
  isConfirmed: false,
  maxAltM: null,
  climb: INITIAL_CLIMB_STATE,
  gradeSamples: [],
};

export function createSegmentStats(firstPoint: TrackPoint): SegmentStats {
  return countLastPoint({
    pointCount: 1,
    countedPoint: firstPoint,
    uncountedDistanceM: 0,
    distanceM: 0,
    movingTimeS: 0,
    ...acceptAltitude(INITIAL_ALTITUDE_STATS, firstPoint),
  });
}

export function addSegmentPoint(segment: SegmentStats, point: TrackPoint): SegmentStats {
  const next = {
    ...segment,
    ...acceptAltitude(segment.altitude, point),
    pointCount: segment.pointCount + 1,
    uncountedDistanceM: computeDistanceM(segment.countedPoint, point),
  };
  const isCounted = next.uncountedDistanceM >= Math.max(MIN_COUNTED_STEP_M, point.accuracyM);
  return isCounted ? countLastPoint(next) : next;
}

/** The totals if the segment ended here; a segment's last point always counts. */
export function getSegmentTotals(segment: SegmentStats): DayTotals {
  const { pointCount, distanceM, movingTimeS, altitude } =
    segment.lastPoint === segment.countedPoint ? segment : countLastPoint(segment);
  const { climb, maxAltM } = altitude;
  return { pointCount, distanceM, movingTimeS, climbM: getClimbM(climb), maxAltM };
}

/** The last accepted altitude, or null if it is over a minute older than the last point. */
export function getSegmentAltM({ altitude, lastPoint }: SegmentStats): number | null {
  return getRecentAltM(altitude, lastPoint.timeMs);
}

function getRecentAltM({ lastAccepted }: AltitudeStats, timeMs: number): number | null {
  const isRecent = lastAccepted !== null && timeMs - lastAccepted.timeMs <= ALTITUDE_VALIDITY_MS;
  return isRecent ? lastAccepted.altM : null;
}

function acceptAltitude(
  altitude: AltitudeStats,
  point: TrackPoint,
): Pick<SegmentStats, 'altitude' | 'lastPoint'> {
  const { altM, timeMs } = point;
  if (altM === null) return { altitude, lastPoint: point };
  const recentAltM = getRecentAltM(altitude, timeMs);
  if (recentAltM !== null && Math.abs(altM - recentAltM) > MAX_ALTITUDE_JUMP_M) {
    // A segment's first altitude is as likely to be the outlier, so the newer one replaces it.
    return altitude.isConfirmed
      ? { altitude, lastPoint: { ...point, altM: null } }
      : acceptAltitude(INITIAL_ALTITUDE_STATS, point);
  }
  return {
    altitude: {
      ...altitude,
      lastAccepted: { altM, timeMs },
      isConfirmed: altitude.lastAccepted !== null,
      maxAltM: getHigherAltM(altitude.maxAltM, altM),
    },
    lastPoint: point,
  };
}

function countLastPoint(segment: SegmentStats): SegmentStats {
  const { lastPoint, countedPoint, uncountedDistanceM, altitude } = segment;
  const elapsedS = (lastPoint.timeMs - countedPoint.timeMs) / 1000;
  const isMoving = uncountedDistanceM >= MIN_MOVING_SPEED_MPS * elapsedS;
  const distanceM = segment.distanceM + uncountedDistanceM;
  return {
    ...segment,
    countedPoint: lastPoint,
    uncountedDistanceM: 0,
    distanceM,
    movingTimeS: segment.movingTimeS + (isMoving ? elapsedS : 0),
    altitude:
      lastPoint.altM === null
        ? altitude
        : {
            ...altitude,
            climb: addClimbAltitude(altitude.climb, lastPoint.altM),
            gradeSamples: addGradeSample(altitude.gradeSamples, [distanceM, lastPoint.altM]),
          },
  };
}
