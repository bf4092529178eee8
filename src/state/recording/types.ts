import type { Unsubscribe } from '@adapters/common';
import type { Line } from '@core/geometry/line';
import type { Fix } from '@core/position';
import type { DayTotals } from '@core/track/totals';
import type { GpsQuality } from '@core/trip/gpsQuality';
import type { Day } from '@core/trip/trip';
import type { StoreApi } from 'zustand/vanilla';

export interface RecordingState {
  /** The day that this phone is recording or has paused. Read its figures from `totals`. */
  openDay: Day | null;
  /** When `openDay` was paused; null unless it is paused. */
  pausedAtMs: number | null;
  /** The active trip's day that another phone has open. */
  otherPhoneDay: Day | null;
  /** The active trip's latest day, if this phone ended it within the last six hours. */
  resumableDay: Day | null;
  /** The open day's live figures; zero when no day is open. */
  totals: DayTotals;
  altitudeM: number | null;
  gradePercent: number | null;
  /** The newest fix from any source, whether or not it was recorded. */
  position: Fix | null;
  gpsQuality: GpsQuality;
  /** The open day's track up to `tailLine`. Its identity changes only every few minutes. */
  stableLines: Line[];
  /** The newest points, starting where `stableLines` ends. */
  tailLine: Line;
  /** Points could not be written to disk. They are held in memory and the write is retried. */
  hasStorageError: boolean;
  /** The location task could not start. It is tried again on each foreground. */
  hasTrackingError: boolean;
}

/** Actions work offline. They resolve once stored on the phone and reject if that fails. */
export interface RecordingService {
  store: StoreApi<RecordingState>;
  /** Starts a day of the active trip. */
  startDay(): Promise<void>;
  pauseDay(): Promise<void>;
  resumeDay(): Promise<void>;
  endDay(): Promise<void>;
  /** Reopens `resumableDay`. */
  resumeEndedDay(): Promise<void>;
  /** Ends `otherPhoneDay` and starts a new day. */
  continueOnThisPhone(): Promise<void>;
  /** Keeps `position` and `gpsQuality` current while no day is recording. Call it on focus. */
  watchPosition(): Unsubscribe;
}
