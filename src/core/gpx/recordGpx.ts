import { addTrackPoint, getDayTotals, INITIAL_DAY_STATS } from '@core/track/dayStats';
import { endSegment, filterFix, INITIAL_FIX_FILTER_STATE } from '@core/track/fixFilter';
import type { DayTotals } from '@core/track/totals';
import type { TrackPoint } from '@core/track/trackPoint';

import type { GpxDocument } from './gpxDocument';
import { GpxError } from './gpxError';
import { yieldToEventLoop } from './yieldToEventLoop';

/** GPX has no accuracy in metres, and its producer has already dropped poor fixes. */
export const GPX_ACCURACY_M = 5;
const FIXES_PER_SLICE = 2_000;

export interface RecordedDay {
  /** Never empty. */
  points: TrackPoint[];
  totals: DayTotals;
}

/**
 * Feeds a timed GPX file through the recorder's rules, each line as a segment, skipping points
 * without a time. Rejects with a `GpxError` when the recorder would store nothing.
 */
export async function recordGpx(document: GpxDocument): Promise<RecordedDay> {
  const points: TrackPoint[] = [];
  let filterState = INITIAL_FIX_FILTER_STATE;
  let stats = INITIAL_DAY_STATS;
  let fixCount = 0;
  for (const line of document.lines) {
    for (const { lat, lon, altM, timeMs } of line) {
      if (timeMs === null) continue;
      const result = filterFix(filterState, { lat, lon, altM, timeMs, accuracyM: GPX_ACCURACY_M });
      filterState = result.state;
      stats = result.points.reduce(addTrackPoint, stats);
      points.push(...result.points);
      fixCount += 1;
      if (fixCount % FIXES_PER_SLICE === 0) await yieldToEventLoop();
    }
    filterState = endSegment(filterState);
  }
  if (points.length < 2) throw new GpxError(fixCount < 2 ? 'noTimes' : 'implausibleTimes');
  return { points, totals: getDayTotals(stats) };
}
