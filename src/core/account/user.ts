import type { Units } from '../units';

export interface Profile {
  /** Null until the traveller has completed the first sign-in. */
  displayName: string | null;
  units: Units;
  anonymousDefault: boolean;
  /** Null until the traveller has been asked. */
  isVisibleToPals: boolean | null;
}

export interface User extends Profile {
  id: string;
  email: string | null;
  isPro: boolean;
  proExpiresAtMs: number | null;
}
