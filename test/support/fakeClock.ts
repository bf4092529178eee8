import { setImmediate } from 'node:timers';

import type { Clock } from '@adapters/clock';

export const START_TIME_MS = Date.parse('2026-05-04T06:00:00Z');

/** Lets all pending work of the in-memory adapters finish, since it uses only microtasks. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

export function createFakeClock() {
  let nowMs = START_TIME_MS;
  let monotonicMs = 0;
  const timers = new Set<{ remainingMs: number; callback: () => void }>();

  const clock = {
    timeZone: 'Europe/Madrid',
    /** As on Android in the background. */
    areTimersSuspended: false,
    getNowMs: () => nowMs,
    getMonotonicMs: () => monotonicMs,
    getTimeZone: (): string => clock.timeZone,
    scheduleTimeout(callback: () => void, delayMs: number) {
      const timer = { remainingMs: delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    /** Changes the wall clock, which affects neither timers nor the monotonic clock. */
    setNowMs(timeMs: number) {
      nowMs = timeMs;
    },
    clearTimers: () => timers.clear(),
    /** Runs each timer at its own time. */
    async advance(durationMs: number): Promise<void> {
      await flushPromises();
      let leftMs = durationMs;
      while (leftMs > 0) {
        const runningTimers = clock.areTimersSuspended ? [] : [...timers];
        const stepMs = Math.min(leftMs, ...runningTimers.map((timer) => timer.remainingMs));
        nowMs += stepMs;
        monotonicMs += stepMs;
        leftMs -= stepMs;
        for (const timer of runningTimers) {
          timer.remainingMs -= stepMs;
          if (timer.remainingMs <= 0 && timers.delete(timer)) timer.callback();
        }
        await flushPromises();
      }
    },
  };
  return clock satisfies Clock;
}
