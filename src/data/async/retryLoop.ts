import type { Clock } from '@adapters/clock';

import { hasElapsed } from './deadline';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

function computeBackoffMs(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

export interface RetryLoopOptions {
  clock: Clock;
  /** Does all outstanding work. A rejection schedules another attempt. */
  attempt(): Promise<void>;
  /** Defaults to an exponential backoff from 2 s to 60 s. */
  getRetryDelayMs?(failureCount: number): number;
  /** Called after each attempt. */
  onSettled?(): void;
}

/** Attempts never overlap, and the returned promises never reject. */
export interface RetryLoop {
  /**
   * Starts an attempt unless the retry delay is still running, and awaits only an attempt that it
   * started. Call it on each fix too, because Android suspends timers in the background.
   */
  runIfDue(): Promise<void>;
  /** Ignores the retry delay, and awaits an attempt that starts after this call. */
  runNow(): Promise<void>;
  /** True when the latest attempt rejected. */
  hasFailed(): boolean;
  /** Prevents all further attempts. */
  stop(): void;
}

export function createRetryLoop(options: RetryLoopOptions): RetryLoop {
  const { clock, attempt, getRetryDelayMs = computeBackoffMs, onSettled } = options;
  let failure: { count: number; atMs: number; cancelTimeout(): void } | null = null;
  let activeRun: Promise<void> | null = null;
  let nextRun: 'none' | 'afterSuccess' | 'always' = 'none';
  let isStopped = false;

  function scheduleRetry(): void {
    if (isStopped) return;
    const count = (failure?.count ?? 0) + 1;
    const cancelTimeout = clock.scheduleTimeout(() => void startRun(), getRetryDelayMs(count));
    failure = { count, atMs: clock.getNowMs(), cancelTimeout };
  }

  function isRerunNeeded(): boolean {
    return nextRun === 'always' || (nextRun === 'afterSuccess' && failure === null);
  }

  async function runAttempts(): Promise<void> {
    while (!isStopped && isRerunNeeded()) {
      nextRun = 'none';
      failure?.cancelTimeout();
      try {
        await attempt();
        failure = null;
      } catch {
        scheduleRetry();
      }
      onSettled?.();
    }
    activeRun = null;
  }

  function startRun(): Promise<void> {
    nextRun = 'always';
    // Deferred, so that activeRun is set before an attempt can call back into the loop.
    activeRun ??= Promise.resolve().then(runAttempts);
    return activeRun;
  }

  return {
    async runIfDue() {
      if (activeRun) {
        if (nextRun === 'none') nextRun = 'afterSuccess';
      } else if (!failure || hasElapsed(clock, failure.atMs, getRetryDelayMs(failure.count))) {
        await startRun();
      }
    },
    runNow: startRun,
    hasFailed: () => failure !== null,
    stop() {
      isStopped = true;
      failure?.cancelTimeout();
    },
  };
}
