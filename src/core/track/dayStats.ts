import { computeGradePercent } from './grade';
import {
  addSegmentPoint,
  createSegmentStats,
  getSegmentAltM,
  getSegmentTotals,
  type SegmentStats,
} from './segmentStats';
import { type DayTotals, EMPTY_TOTALS, sumTotals } from './totals';
import type { TrackPoint } from './trackPoint';

/** A fold over a day's points. Its size does not grow with their number. */
export interface DayStats {
  endedSegmentTotals: DayTotals;
  segment: SegmentStats | null;
}

export const INITIAL_DAY_STATS: DayStats = { endedSegmentTotals: EMPTY_TOTALS, segment: null };

export function addTrackPoint(stats: DayStats, point: TrackPoint): DayStats {
  const { segment, endedSegmentTotals } = stats;
  return segment?.lastPoint.segmentIndex === point.segmentIndex
    ? { endedSegmentTotals, segment: addSegmentPoint(segment, point) }
    : { endedSegmentTotals: getDayTotals(stats), segment: createSegmentStats(point) };
}

export function computeDayStats(points: readonly TrackPoint[]): DayStats {
  return points.reduce(addTrackPoint, INITIAL_DAY_STATS);
}

export function getDayTotals({ endedSegmentTotals, segment }: DayStats): DayTotals {
  return segment ? sumTotals([endedSegmentTotals, getSegmentTotals(segment)]) : endedSegmentTotals;
}

export function getCurrentAltM({ segment }: DayStats): number | null {
  return segment && getSegmentAltM(segment);
}

/** The grade over the last 100 m. Null until the segment is that long, or without an altitude. */
export function getGradePercent({ segment }: DayStats): number | null {
  if (!segment || getSegmentAltM(segment) === null) return null;
  return computeGradePercent(segment.altitude.gradeSamples);
}
