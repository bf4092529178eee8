import { formatCount, METRES_PER_UNIT } from '../format/quantity';
import type { Position } from '../position';
import type { Units } from '../units';
import type { AlertKind } from './alert';

/** Another traveller's open alert, sent to this account as a pal within 10 km. */
export interface NearbyAlert {
  id: string;
  kind: AlertKind;
  isNoContact: boolean;
  name: string;
  occurredAtMs: number;
  position: AlertPosition | null;
  /** The traveller has left the area of the alert, and `position` no longer follows them. */
  hasMovedAway: boolean;
  /** From this account's newest uploaded fix. */
  distanceM: number | null;
}

export interface AlertPosition extends Position {
  altM: number | null;
  accuracyM: number | null;
  timeMs: number | null;
}

/** The radius in which the server alerts pals. */
const PAL_ALERT_RADIUS_M = 10_000;
const MAX_RELEVANT_DISTANCE_M = 2 * PAL_ALERT_RADIUS_M;

/** "10 km" or "6 mi" */
export function formatPalAlertRadius(units: Units): string {
  return `${formatCount(PAL_ALERT_RADIUS_M / METRES_PER_UNIT[units])} ${units}`;
}

/** False once this account is too far away to help, or an automatic alert's traveller has moved on. */
export function isNearbyAlertRelevant({ kind, hasMovedAway, distanceM }: NearbyAlert): boolean {
  return (kind === 'sos' || !hasMovedAway) && (distanceM ?? 0) <= MAX_RELEVANT_DISTANCE_M;
}

export function formatNearbyHeadline({ kind, isNoContact, name }: NearbyAlert): string {
  if (kind === 'sos') return `${name} has sent an SOS`;
  if (kind === 'inactivity') return `${name} isn’t answering`;
  return isNoContact ? `No contact from ${name}` : `${name} is overdue`;
}
