import { DAY_MS } from '@core/durations';
import type { Trip } from '@core/trip/trip';

import type { Schemas } from '../api/apiTypes';
import type { Command } from '../commands/command';

const FINISHED_TRIP_SHARE_DURATION_MS = DAY_MS;

/** A link as the server last reported it. */
export type ConfirmedShare = Pick<Schemas['LiveShare'], 'id' | 'tripId' | 'url' | 'anonymous'>;

/** A trip's live link with this phone's unsent changes applied. */
export interface Share {
  id: string;
  tripId: string;
  /** While it is `revoking`, the link may still work. */
  status: 'creating' | 'active' | 'revoking';
  /** Null until the server has created the link. */
  url: string | null;
  anonymous: boolean;
  /** The server has yet to confirm `anonymous`. */
  isAnonymityPending: boolean;
}

export function parseShare({ id, tripId, url, anonymous }: Schemas['LiveShare']): ConfirmedShare {
  return { id, tripId, url, anonymous };
}

/** When the server ends the trip's link. Null while the trip is active. */
export function getShareEndMs({ state, endedAtMs }: Trip): number | null {
  if (state === 'active' || endedAtMs === null) return null;
  return endedAtMs + FINISHED_TRIP_SHARE_DURATION_MS;
}

/** Creates the share `body.id`, or changes its anonymity if it exists. */
export function createShareCommand(tripId: string, body: Schemas['ShareRequest']): Command {
  return {
    endpoint: 'POST /trips/{id}/share',
    params: { id: tripId },
    body,
    acknowledgement: { field: 'tripId', value: tripId },
    tripId,
    refusalMessage: 'A change to your live map could not be saved.',
  };
}

export function createRevocationCommand({ id, tripId }: Share): Command {
  return {
    endpoint: 'DELETE /trips/{id}/share',
    params: { id: tripId },
    query: { shareId: id },
    acknowledgement: { field: 'tripId', value: tripId },
    tripId,
    refusalMessage: 'Your live link could not be revoked.',
  };
}

/** Switching the account's default on hides the name on every link. */
export function isAnonymizingCommand(command: Command): boolean {
  return command.endpoint === 'PATCH /me' && command.body.anonymousDefault === true;
}

function applyAnonymity(share: Share, anonymous: boolean): Share {
  return { ...share, anonymous, isAnonymityPending: share.url !== null };
}

function applyShareCommand(share: Share | undefined, command: Command): Share | undefined {
  if (command.endpoint === 'DELETE /trips/{id}/share') {
    return share && { ...share, status: 'revoking' };
  }
  if (command.endpoint !== 'POST /trips/{id}/share') return share;
  const anonymous = command.body.anonymous ?? false;
  if (share) return applyAnonymity(share, anonymous);
  const identity = { id: String(command.body.id), tripId: command.params.id };
  return { ...identity, status: 'creating', url: null, anonymous, isAnonymityPending: false };
}

/** The shares by trip id. */
export function mergeShares(
  confirmedShares: readonly ConfirmedShare[],
  pendingCommands: readonly Command[],
): Record<string, Share> {
  const shares: Record<string, Share> = {};
  for (const share of confirmedShares) {
    shares[share.tripId] = { ...share, status: 'active', isAnonymityPending: false };
  }
  for (const command of pendingCommands) {
    const share = command.tripId && applyShareCommand(shares[command.tripId], command);
    if (share) shares[share.tripId] = share;
    if (!isAnonymizingCommand(command)) continue;
    for (const namedShare of Object.values(shares).filter(({ anonymous }) => !anonymous)) {
      shares[namedShare.tripId] = applyAnonymity(namedShare, true);
    }
  }
  return shares;
}
