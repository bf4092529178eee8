import type { StoreApi } from 'zustand/vanilla';

/**
 * `saved`: nothing is waiting. `uploading`: items are waiting and the server answers.
 * `offline`: items are waiting and the last attempt failed, or the phone has no network.
 */
export type SyncStatus = 'saved' | 'uploading' | 'offline';

/** Something that the server refused for good. It is kept until the user dismisses it. */
export interface Refusal {
  id: string;
  /** A sentence for the user. */
  message: string;
}

export interface SyncState {
  status: SyncStatus;
  /** False when the phone reports no network or the last request got no answer. */
  isOnline: boolean;
  pendingCommandCount: number;
  pendingPointCount: number;
  refusals: Refusal[];
}

export interface SyncService {
  store: StoreApi<SyncState>;
  /** Uploads everything now, ignoring the backoff and the interval. Never rejects. */
  flushUploads(): Promise<void>;
  dismissRefusal(id: string): Promise<void>;
}
