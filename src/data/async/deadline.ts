import type { Clock } from '@adapters/clock';

/** Also true when the clock has been set back past `sinceMs`, so no wait can last for hours. */
export function hasElapsed(clock: Clock, sinceMs: number, durationMs: number): boolean {
  const elapsedMs = clock.getNowMs() - sinceMs;
  return elapsedMs >= durationMs || elapsedMs < 0;
}

/** Stops waiting for `work` after `timeoutMs`. The work itself continues. */
export function waitWithTimeout(
  clock: Clock,
  work: Promise<unknown>,
  timeoutMs: number,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = clock.scheduleTimeout(resolve, timeoutMs);
    work.finally(cancelTimeout).then(() => resolve(), reject);
  });
}
