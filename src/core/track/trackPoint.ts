import type { Position } from '@core/position';

/** A fix that the recorder stored. */
export interface TrackPoint extends Position {
  /** Starts at 1 within a day and rises by 1. */
  sequence: number;
  /** Starts at 0. Nothing is counted or drawn between points of different segments. */
  segmentIndex: number;
  altM: number | null;
  timeMs: number;
  accuracyM: number;
}
