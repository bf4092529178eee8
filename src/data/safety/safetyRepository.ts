import type { Clock } from '@adapters/clock';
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

export async function loadSafetyRepository(
  storage: AccountStorage,
  clock: Clock,
): Promise<SafetyRepository> {
  const document = storage.getValue<SafetyState>('safety');
  let state = (await readCache(document)) ?? INITIAL_SAFETY_STATE;
  const writeLoop = createRetryLoop({ clock, attempt: () => document.write(state) });
  return {
    get: () => state,
    async set(nextState) {
      state = nextState;
      await writeLoop.runNow();
    },
    writeLoop,
  };
}
