import type { Refusal } from '@data/refusals';
import type { StoreApi } from 'zustand/vanilla';

/**
 * `saved`: nothing is waiting, except the open day's points since the last interval.
 * `uploading`: more is waiting and the server answers.
 * `offline`: items are waiting and the last attempt failed, or the phone has no network.
 */
export type SyncStatus = 'saved' | 'uploading' | 'offline';

export type { Refusal };

export interface SyncState {
  status: SyncStatus;
  /** False when the phone reports no network or the last request got no answer. */
  isOnline: boolean;
  pendingCommandCount: number;
  pendingPointCount: number;
  /** Points that the server refused. They are sent again at the next foreground. */
  refusedPointCount: number;
  /** Trips whose creation the server refused. They are sent again at the next foreground. */
  refusedTripCount: number;
  /** The sum of the pending counters. */
  pendingOtherCount: number;
  /** Photos that are only on this phone and wait for the user, not for the network. */
  heldPhotoCount: number;
  refusals: Refusal[];
}

export interface SyncService {
  store: StoreApi<SyncState>;
  /** Uploads everything now, ignoring the backoff and the interval. Never rejects. */
  flushUploads(): Promise<void>;
  dismissRefusal(id: string): Promise<void>;
  /** Points upload every 10 s instead of every 60 s while any requester asks for it. */
  requestFastUploads(requesterId: string, isRequested: boolean): void;
  /** Counts another queue's items as waiting, so that sign-out warns and keeps them. */
  addPendingCounter(countPendingItems: () => number): void;
  /** Sign-out warns about these and keeps them, but they do not make the status `uploading`. */
  setHeldPhotoCount(count: number): void;
  /** Call it when the result of a pending counter has changed. */
  refreshStatus(): void;
}
