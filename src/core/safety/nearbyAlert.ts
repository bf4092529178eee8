import type { Position } from '../position';
import type { AlertKind } from './alert';

/** Another traveller's open alert, sent to this account as a pal within 10 km. */
export interface NearbyAlert {
  id: string;
  kind: AlertKind;
  isNoContact: boolean;
  name: string;
  occurredAtMs: number;
  position: AlertPosition | null;
  /** From this account's newest uploaded fix. */
  distanceM: number | null;
}

export interface AlertPosition extends Position {
  altM: number | null;
  accuracyM: number | null;
  timeMs: number | null;
}

export function formatNearbyHeadline({ kind, isNoContact, name }: NearbyAlert): string {
  if (kind === 'sos') return `${name} has sent an SOS`;
  if (kind === 'inactivity') return `${name} isn’t answering`;
  return isNoContact ? `No contact from ${name}` : `${name} is overdue`;
}
