import { DAY_MS } from '@core/durations';
import type { Position } from '@core/position';

export interface Route {
  id: string;
  name: string;
  /** A `gpx` route is private to the account that imported it. */
  source: 'library' | 'gpx';
  network: string | null;
  /** ISO 3166-1 alpha-2 codes. */
  countries: string[];
  activity: 'walking' | 'cycling' | null;
  startPlace: string | null;
  endPlace: string | null;
  attribution: string | null;
  /** The published length if there is one, which can differ from the length of the lines. */
  lengthM: number;
  /** The lines run straight between stages, so they give no nudges. */
  isOverview: boolean;
  /** The lines are surveyed, but cover only part of the route. */
  isPartial: boolean;
  /** The largest distance from the lines at which a position counts as being on the route. */
  closureRangeM: number;
  /** The server's `version`; null for a route imported on this phone. */
  version: string | null;
  /** Encoded polylines, coarse enough for a list row. */
  thumbnailLines: string[];
}

export interface Closure extends Position {
  id: string;
  note: string;
  isMine: boolean;
  /** The report is still in this phone's upload queue. */
  isPending: boolean;
  createdAtMs: number;
  expiresAtMs: number;
}

/** The server applies the same two values. */
export const CLOSURE_LIFETIME_MS = 14 * DAY_MS;
export const SURVEYED_CLOSURE_RANGE_M = 2_000;
