import type { Fix } from '@core/position';
import {
  addTrackPoint,
  type DayStats,
  getDayTotals,
  INITIAL_DAY_STATS,
} from '@core/track/dayStats';
import { endSegment, filterFix, restoreFixFilter } from '@core/track/fixFilter';
import type { DayTotals } from '@core/track/totals';
import type { TrackPoint } from '@core/track/trackPoint';

import { EMPTY_LIVE_LINES, extendLiveLines, type LiveLines } from './liveLines';
import type { PointLog } from './pointLog';
import { buildDayGeometry, type DayGeometry, type Recording } from './recording';

/** The age, at the start of a segment, from which its first fix is taken to be a cached one. */
const CACHED_FIX_AGE_MS = 30_000;

/** The points of the open day and everything derived from them. A fix costs constant time. */
export interface OpenTrack {
  addFix(fix: Fix): void;
  /** Makes the next fixes start a new segment. `nowMs` is the time of the start or resume. */
  startSegment(nowMs: number): void;
  /** Appends the points that are only in memory. After a rejection they are still held. */
  writePoints(): Promise<void>;
  getStats(): DayStats;
  getTotals(): DayTotals;
  getLiveLines(): LiveLines;
  /** Only these are uploaded, so a sequence number never reaches the server with two positions. */
  getWrittenPoints(): readonly TrackPoint[];
  getWrittenTotals(): DayTotals;
  /** Reads every point, so it is too slow to call for each fix. */
  buildGeometry(): DayGeometry;
}

/** Restores the track by replaying its log. */
export async function loadOpenTrack(recording: Recording, log: PointLog): Promise<OpenTrack> {
  const writtenPoints = await log.readPoints();
  const lastPoint = writtenPoints.at(-1) ?? null;
  const wasPausedAfterLastPoint = (lastPoint?.sequence ?? 0) <= recording.totals.pointCount;
  let filterState = restoreFixFilter(lastPoint);
  if (wasPausedAfterLastPoint) filterState = endSegment(filterState);

  // A power cut can remove the end of the file after those points were uploaded.
  let lastSequence = Math.max(
    lastPoint?.sequence ?? 0,
    recording.acknowledgedSequence,
    recording.totals.pointCount,
  );
  let stats = writtenPoints.reduce(addTrackPoint, INITIAL_DAY_STATS);
  let liveLines = writtenPoints.reduce(extendLiveLines, EMPTY_LIVE_LINES);
  let totals = { ...getDayTotals(stats), pointCount: lastSequence };
  let writtenTotals = totals;
  let unwrittenPoints: TrackPoint[] = [];
  let minFirstFixTimeMs: number | null = null;
  let geometry: { pointCount: number; value: DayGeometry } | null = null;

  function addPoint(filteredPoint: TrackPoint): void {
    lastSequence += 1;
    const point = { ...filteredPoint, sequence: lastSequence };
    unwrittenPoints.push(point);
    stats = addTrackPoint(stats, point);
    liveLines = extendLiveLines(liveLines, point);
    totals = { ...getDayTotals(stats), pointCount: lastSequence };
  }

  return {
    addFix(fix) {
      // Only the first fix is checked, since the phone's clock can be hours from the fixes' clock.
      const isCached = minFirstFixTimeMs !== null && fix.timeMs < minFirstFixTimeMs;
      minFirstFixTimeMs = null;
      if (isCached) return;
      const result = filterFix(filterState, { ...fix, timeMs: Math.round(fix.timeMs) });
      filterState = result.state;
      result.points.forEach(addPoint);
    },
    startSegment(nowMs) {
      filterState = endSegment(filterState);
      minFirstFixTimeMs = nowMs - CACHED_FIX_AGE_MS;
    },
    async writePoints() {
      if (unwrittenPoints.length === 0) return;
      const [points, totalsWithPoints] = [[...unwrittenPoints], totals];
      await log.appendPoints(points);
      unwrittenPoints = unwrittenPoints.slice(points.length);
      for (const point of points) writtenPoints.push(point);
      writtenTotals = totalsWithPoints;
    },
    getStats: () => stats,
    getTotals: () => totals,
    getLiveLines: () => liveLines,
    getWrittenPoints: () => writtenPoints,
    getWrittenTotals: () => writtenTotals,
    buildGeometry() {
      if (geometry?.pointCount !== writtenPoints.length) {
        geometry = { pointCount: writtenPoints.length, value: buildDayGeometry(writtenPoints) };
      }
      return geometry.value;
    },
  };
}
