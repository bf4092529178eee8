import type { Profile } from '../track/profile';

/** A day's part of the trip's profile. Its distances count from the start of the trip. */
export interface DayProfile {
  dayNumber: number;
  profile: Profile;
}

export interface DayRecord {
  dayNumber: number;
  /** In the unit that the record's name gives. */
  value: number;
}

export interface TripStats {
  /** Oldest first, from day 1. */
  days: { distanceM: number; climbM: number; cumulativeDistanceM: number }[];
  /** Only the days that have altitudes. */
  dayProfiles: DayProfile[];
  records: Record<'distanceM' | 'climbM' | 'movingTimeS' | 'maxAltM', DayRecord | null>;
  /** Per day that has some distance; null until one has. */
  averages: {
    distanceM: number;
    climbM: number;
    movingTimeS: number;
    movingSpeedMps: number | null;
  } | null;
}
