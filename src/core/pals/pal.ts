import { getDistanceParts, type Quantity } from '../format/quantity';
import type { Units } from '../units';

export const ANONYMOUS_NAME = 'Traveller';
export const GRID_SIZE_M = 500;

/** How a traveller appears to another. */
export interface PalIdentity {
  name: string;
  isAnonymous: boolean;
}

export interface PalSummary extends PalIdentity {
  distanceM: number;
  dayNumber: number;
  lastSeenMin: number;
  isSameRoute: boolean;
}

/** What the server shows other travellers for this profile. */
export function getPalIdentity(displayName: string | null, isAnonymous: boolean): PalIdentity {
  const firstName = isAnonymous ? undefined : displayName?.split(' ')[0];
  return { name: firstName ?? ANONYMOUS_NAME, isAnonymous: firstName === undefined };
}

/** The name in the middle of a sentence. */
export function formatPalReference({ name, isAnonymous }: PalIdentity): string {
  return isAnonymous ? 'this traveller' : name;
}

/** The name at the start of a sentence. */
export function formatPalSubject({ name, isAnonymous }: PalIdentity): string {
  return isAnonymous ? 'A traveller' : name;
}

/** "1.5 km" or "5 km", and "<0.5 km" within one grid cell. */
export function getPalDistanceParts(distanceM: number, units: Units): Quantity {
  const { value, unit } = getDistanceParts(Math.max(distanceM, GRID_SIZE_M), units);
  return { value: (distanceM < GRID_SIZE_M ? '<' : '') + value.replace(/\.0$/, ''), unit };
}
