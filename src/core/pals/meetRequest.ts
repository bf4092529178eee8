import { MINUTE_MS } from '../durations';
import { computeBearingDeg, computeDistanceM } from '../geometry/geodesic';
import { formatCompassDirection } from '../format/compass';
import { formatQuantity, formatShortDistance } from '../format/quantity';
import type { Position } from '../position';
import type { Units } from '../units';
import { getPalDistanceParts, GRID_SIZE_M, type PalIdentity } from './pal';

export type MeetState = 'pending' | 'accepted' | 'declined' | 'expired' | 'ended';

export interface MeetRequest extends PalIdentity {
  id: string;
  palId: string;
  isIncoming: boolean;
  message: string;
  state: MeetState;
  createdAtMs: number;
  expiresAtMs: number;
  /** The traveller has stopped or withdrawn it, and the server has not confirmed that yet. */
  isStopPending: boolean;
}

export interface Cheer extends PalIdentity {
  id: string;
  createdAtMs: number;
  isRead: boolean;
}

/** Applies the deadline, so that a stored request expires without the network too. */
export function applyExpiry(request: MeetRequest, nowMs: number): MeetRequest {
  if (nowMs < request.expiresAtMs || !isOpen(request)) return request;
  const state = request.state === 'accepted' ? 'ended' : 'expired';
  return { ...request, state, isStopPending: false };
}

export function isOpen({ state }: MeetRequest): boolean {
  return state === 'pending' || state === 'accepted';
}

export function needsAnswer({ state, isIncoming }: MeetRequest): boolean {
  return state === 'pending' && isIncoming;
}

/** "23 h left" or "12 min left". */
export function formatTimeLeft({ expiresAtMs }: MeetRequest, nowMs: number): string {
  const minutes = Math.max(1, Math.ceil((expiresAtMs - nowMs) / MINUTE_MS));
  return minutes < 60 ? `${minutes} min left` : `${Math.round(minutes / 60)} h left`;
}

/** "1.2 km north-east". A rounded position gives no more precision than it has. */
export function describeRelativePosition(
  from: Position,
  to: Position & { isRounded: boolean },
  units: Units,
): string {
  const distanceM = computeDistanceM(from, to);
  const direction = formatCompassDirection(computeBearingDeg(from, to));
  if (!to.isRounded) return `${formatShortDistance(distanceM, units)} ${direction}`;
  if (distanceM < GRID_SIZE_M) return 'Close by';
  const roundedM = Math.round(distanceM / GRID_SIZE_M) * GRID_SIZE_M;
  return `About ${formatQuantity(getPalDistanceParts(roundedM, units))} ${direction}`;
}
