import type { Share } from '@data/share/share';
import type { StoreApi } from 'zustand/vanilla';

export type { Share };

export interface ShareState {
  sharesByTripId: Record<string, Share>;
}

/** Changes work offline. They resolve once stored on the phone and reject if that fails. */
export interface ShareService {
  store: StoreApi<ShareState>;
  /** Picks up what other phones changed. Never rejects. */
  refreshShares(): Promise<void>;
  /** Does nothing if the trip has a link, even one that is being revoked. */
  startShare(tripId: string): Promise<void>;
  setAnonymous(tripId: string, anonymous: boolean): Promise<void>;
  revokeShare(tripId: string): Promise<void>;
}
