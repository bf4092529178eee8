import type { Profile } from '../track/profile';
import type { DayTotals } from '../track/totals';

export type TripTotals = Omit<DayTotals, 'pointCount'>;

export type TripState = 'active' | 'finished';

export interface Trip {
  id: string;
  name: string;
  /** The followed route. */
  routeId: string | null;
  tripMode: boolean;
  state: TripState;
  startedAtMs: number;
  endedAtMs: number | null;
  dayCount: number;
  totals: TripTotals;
  /** Encoded polylines, coarse enough for a list row. */
  thumbnailLines: string[];
}

export type DayState = 'recording' | 'paused' | 'ended';

export interface Day {
  id: string;
  tripId: string;
  /** The installation that started the day, and the only one that records it. */
  installationId: string;
  /** The day's 1-based position in its trip. */
  dayNumber: number;
  state: DayState;
  startedAtMs: number;
  endedAtMs: number | null;
  timeZone: string;
  startPlace: string | null;
  endPlace: string | null;
  note: string | null;
  totals: DayTotals;
  /** One encoded polyline per segment. */
  lines: string[];
  profile: Profile;
}

export type DayKey = Pick<Day, 'id' | 'tripId'>;
