import type { Account } from '../accountData';
import { isAcknowledgementOf } from '../commands/command';
import { loadPersistedValue } from '../storage/persistedValue';
import { type ConfirmedShare, isAnonymizingCommand, parseShare } from './share';

/** The account's links, as the server last reported them. */
export interface ShareCache {
  getAll(): ConfirmedShare[];
  fetchShares(): Promise<void>;
  removeTrip(tripId: string): Promise<void>;
}

export async function loadShareCache(
  { api, commands, storage }: Account,
  onChange: () => void,
): Promise<ShareCache> {
  const shares = await loadPersistedValue(storage.getValue<ConfirmedShare[]>('shares'), []);

  async function replaceShare(tripId: string, share: ConfirmedShare | null): Promise<void> {
    await shares.update((current) => [
      ...current.filter((other) => other.tripId !== tripId),
      ...(share ? [share] : []),
    ]);
    onChange();
  }

  commands.addOutcomeListener(async (outcome) => {
    if (
      isAcknowledgementOf(outcome, 'POST /trips/{id}/share') ||
      isAcknowledgementOf(outcome, 'DELETE /trips/{id}/share')
    ) {
      const { tripId, share } = outcome.response;
      await replaceShare(tripId, share && parseShare(share));
    }
    if (isAcknowledgementOf(outcome, 'PATCH /me') && isAnonymizingCommand(outcome.command)) {
      const anonymous = outcome.response.anonymousDefault;
      await shares.update((current) =>
        current.map((share) => ({ ...share, anonymous: share.anonymous || anonymous })),
      );
      onChange();
    }
  });

  return {
    getAll: shares.get,
    async fetchShares() {
      const before = shares.get();
      const acknowledgement = { field: 'shares' } as const;
      const response = await api.send({ endpoint: 'GET /shares', acknowledgement });
      const fetched = response.shares.map(parseShare);
      const isUnchanged = JSON.stringify(fetched) === JSON.stringify(before);
      // A change that was acknowledged meanwhile may be newer than this response.
      await shares.update((current) => (current !== before || isUnchanged ? current : fetched));
      onChange();
    },
    removeTrip: (tripId) => replaceShare(tripId, null),
  };
}
