import { HOUR_MS } from '@core/durations';
import { encodePolyline } from '@core/geometry/polyline';
import { buildProfile } from '@core/track/profile';
import type { DayTotals } from '@core/track/totals';
import { buildTrackLines } from '@core/track/trackLines';
import type { TrackPoint } from '@core/track/trackPoint';
import type { Day, DayState } from '@core/trip/trip';

/** A day that this phone records, kept until the server has all of it. */
export interface Recording {
  /** The day's id. */
  id: string;
  tripId: string;
  installationId: string;
  startedAtMs: number;
  timeZone: string;
  /** Set for a past day added from a file. */
  isImported?: boolean;
  state: DayState;
  endedAtMs: number | null;
  /** Null unless `state` is `paused`. */
  pausedAtMs: number | null;
  /** The `changedAtMs` of `state`. */
  changedAtMs: number;
  /**
   * The day's `PUT`, and the `PATCH` for `state`, are in the command queue or have been sent. The
   * recording is stored first, so a kill before the commands are stored loses nothing.
   */
  isCreationQueued: boolean;
  isStateQueued: boolean;
  /** As of the latest pause or end. `pointCount` is also the last sequence number used. */
  totals: DayTotals;
  /** As of the latest pause or end. */
  lastPoint: TrackPoint | null;
  /** The upload cursor: the server has every stored point up to this sequence number. */
  acknowledgedSequence: number;
  /** The points up to the cursor that a power cut removed before they were uploaded. */
  lostPointCount: number;
}

export type DayGeometry = Pick<Day, 'lines' | 'profile'>;

export const EMPTY_GEOMETRY: DayGeometry = { lines: [], profile: [] };

export function buildDayGeometry(points: readonly TrackPoint[]): DayGeometry {
  return { lines: buildTrackLines(points).map(encodePolyline), profile: buildProfile(points) };
}

const RESUME_WINDOW_MS = 6 * HOUR_MS;

export function isResumable({ endedAtMs }: Recording, nowMs: number): boolean {
  return endedAtMs !== null && nowMs - endedAtMs < RESUME_WINDOW_MS;
}

/** For the day that is recording, pass a copy that has its current `totals`. */
export function countPendingPoints({ totals, acknowledgedSequence }: Recording): number {
  return Math.max(0, totals.pointCount - acknowledgedSequence);
}
