import type { Clock } from '@adapters/clock';

import type { SimulatorStore } from './simulatorState';

/** setTimeout fires at once for a delay beyond a signed 32-bit integer. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

interface Timer {
  deadlineMs: number;
  callback: () => void;
}

export interface SimulatedClock extends Clock {
  /** Runs the timers that are due, in deadline order. Call it after changing `clockOffsetMs`. */
  runDueTimers(): void;
}

/** A clock that runs at real speed, `clockOffsetMs` ahead of real time. */
export function createSimulatedClock(store: SimulatorStore): SimulatedClock {
  const timers = new Set<Timer>();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function getNowMs(): number {
    return Date.now() + store.getState().clockOffsetMs;
  }

  function scheduleNextRun(): void {
    clearTimeout(timeoutId);
    if (timers.size === 0) return;
    const deadlineMs = Math.min(...Array.from(timers, (timer) => timer.deadlineMs));
    timeoutId = setTimeout(runDueTimers, Math.min(deadlineMs - getNowMs(), MAX_TIMEOUT_MS));
  }

  function runDueTimers(): void {
    const dueTimers = [...timers]
      .filter((timer) => timer.deadlineMs <= getNowMs())
      .sort((first, second) => first.deadlineMs - second.deadlineMs);
    for (const timer of dueTimers) {
      if (timers.delete(timer)) timer.callback();
    }
    scheduleNextRun();
  }

  return {
    getNowMs,
    // Advancing the simulator is the passage of time, not a change of the wall clock.
    getMonotonicMs: getNowMs,
    runDueTimers,
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    scheduleTimeout(callback, delayMs) {
      const timer = { deadlineMs: getNowMs() + delayMs, callback };
      timers.add(timer);
      scheduleNextRun();
      return () => void timers.delete(timer);
    },
  };
}
