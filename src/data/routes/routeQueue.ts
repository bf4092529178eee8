import type { Clock } from '@adapters/clock';
import type { Closure } from '@core/route/route';

import { createRetryLoop, type RetryLoop } from '../async/retryLoop';
import type { AccountStorage } from '../storage/accountStorage';
import { loadPersistedValue } from '../storage/persistedValue';

export interface ClosureReport {
  kind: 'closureReport';
  routeId: string;
  closure: Closure;
  photoByteCount: number;
}

export type RouteWrite =
  | { kind: 'routeUpload'; routeId: string }
  | { kind: 'routeDeletion'; routeId: string }
  | ClosureReport
  | { kind: 'closureDeletion'; routeId: string; closureId: string };

/**
 * Sends the writes in order, so that a closure follows its route and a deletion its upload. They
 * are not commands, because megabytes of lines or photos would delay a day's points.
 */
export interface RouteQueue {
  /** Oldest first, including the write in flight. */
  getPending(): RouteWrite[];
  /** Resolves once the write is stored. */
  enqueue(write: RouteWrite): Promise<void>;
  loop: RetryLoop;
}

interface RouteQueueOptions {
  clock: Clock;
  storage: AccountStorage;
  /** Resolves when the write needs no further attempt. */
  sendWrite(write: RouteWrite): Promise<void>;
  /** Called once the write has left the queue, when its files can be removed. */
  onSent(write: RouteWrite): Promise<void>;
  onChange(): void;
}

export async function loadRouteQueue(options: RouteQueueOptions): Promise<RouteQueue> {
  const { clock, storage, sendWrite, onSent, onChange } = options;
  const writes = await loadPersistedValue(storage.getValue<RouteWrite[]>('routeWrites'), []);

  async function sendPendingWrites(): Promise<void> {
    for (let [write] = writes.get(); write; [write] = writes.get()) {
      await sendWrite(write);
      await writes.update((current) => current.slice(1));
      onChange();
      await onSent(write);
    }
  }

  const loop = createRetryLoop({ clock, attempt: sendPendingWrites });
  return {
    getPending: writes.get,
    async enqueue(write) {
      await writes.update((current) => [...current, write]);
      onChange();
      void loop.runIfDue();
    },
    loop,
  };
}

export function isRouteDeletionPending(writes: readonly RouteWrite[], routeId: string): boolean {
  return writes.some((write) => write.kind === 'routeDeletion' && write.routeId === routeId);
}

export function isClosureDeletionPending(writes: readonly RouteWrite[], id: string): boolean {
  return writes.some((write) => write.kind === 'closureDeletion' && write.closureId === id);
}

/** The route's stored closures with the unsent writes applied, newest first. */
export function applyClosureWrites(
  routeId: string,
  storedClosures: readonly Closure[],
  writes: readonly RouteWrite[],
): Closure[] {
  const reportedClosures = writes
    .flatMap((write) =>
      write.kind === 'closureReport' && write.routeId === routeId ? [write.closure] : [],
    )
    .filter(({ id }) => !storedClosures.some((stored) => stored.id === id));
  return [...reportedClosures, ...storedClosures]
    .filter(({ id }) => !isClosureDeletionPending(writes, id))
    .sort((first, second) => second.createdAtMs - first.createdAtMs);
}
