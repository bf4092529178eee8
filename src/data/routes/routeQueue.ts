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
 * Sends the writes in order, and a failed one delays only those that depend on it. They are not
 * commands, because megabytes of lines or photos would delay a day's points.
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

/** A closure follows its route's upload, and a deletion follows the writes of what it deletes. */
function dependsOnWrite(write: RouteWrite, earlierWrite: RouteWrite): boolean {
  if (write.kind !== 'closureDeletion') return write.routeId === earlierWrite.routeId;
  return earlierWrite.kind === 'closureReport' && earlierWrite.closure.id === write.closureId;
}

export async function loadRouteQueue(options: RouteQueueOptions): Promise<RouteQueue> {
  const { clock, storage, sendWrite, onSent, onChange } = options;
  const writes = await loadPersistedValue(storage.getValue<RouteWrite[]>('routeWrites'), []);

  async function trySendWrite(write: RouteWrite, deferredWrites: RouteWrite[]): Promise<boolean> {
    if (deferredWrites.some((deferred) => dependsOnWrite(write, deferred))) return false;
    return sendWrite(write).then(
      () => true,
      () => false,
    );
  }

  async function removeWrite(write: RouteWrite): Promise<void> {
    await writes.update((current) => current.filter((other) => other !== write));
    onChange();
    await onSent(write);
  }

  async function sendPendingWrites(): Promise<void> {
    const deferredWrites: RouteWrite[] = [];
    const findNextWrite = (): RouteWrite | undefined =>
      writes.get().find((write) => !deferredWrites.includes(write));
    for (let write = findNextWrite(); write; write = findNextWrite()) {
      if (await trySendWrite(write, deferredWrites)) await removeWrite(write);
      else deferredWrites.push(write);
    }
    if (deferredWrites.length > 0) {
      throw new Error(`${deferredWrites.length} route writes need another attempt`);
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
