import type { Clock } from '@adapters/clock';
import type { Alert } from '@core/safety/alert';
import { INITIAL_SAFETY_STATE, type SafetyState } from '@core/safety/safetyMachine';

import { createRetryLoop, type RetryLoop } from '../async/retryLoop';
import type { AccountStorage } from '../storage/accountStorage';
import { readCache } from '../storage/jsonDocument';

/** Unlike a `PersistedValue`, it changes even when the write fails: a full disk stops no alert. */
export interface SafetyRepository {
  get(): SafetyState;
  /** Applies at once, and resolves after one attempt to write. A failed write is retried. */
  set(state: SafetyState): Promise<void>;
  writeLoop: RetryLoop;
}

/**
 * Starts empty if storage is unreadable, so that an SOS still works. It then writes nothing until
 * a read succeeds, and passes the stored alerts to `onLateRead`.
 */
export async function loadSafetyRepository(
  storage: AccountStorage,
  clock: Clock,
  onLateRead: (alerts: Alert[]) => void,
): Promise<SafetyRepository> {
  const document = storage.getValue<SafetyState>('safety');
  const readState = async (): Promise<SafetyState> =>
    (await readCache(document)) ?? INITIAL_SAFETY_STATE;
  const storedState = await readState().catch(() => null);
  let state = storedState ?? INITIAL_SAFETY_STATE;
  let isRead = storedState !== null;

  async function writeState(): Promise<void> {
    if (!isRead) {
      onLateRead((await readState()).alerts);
      isRead = true;
    }
    await document.write(state);
  }

  const writeLoop = createRetryLoop({ clock, attempt: writeState });
  if (!isRead) void writeLoop.runNow();
  return {
    get: () => state,
    async set(nextState) {
      state = nextState;
      await writeLoop.runNow();
    },
    writeLoop,
  };
}
