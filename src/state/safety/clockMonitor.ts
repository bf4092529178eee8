import type { Adapters } from '@adapters/adapters';
import type { ClockChange } from '@core/safety/safetyMachine';

/** A smaller difference between the two clocks is drift, or a short sleep between two fixes. */
const MIN_CHANGE_MS = 10_000;

export interface ClockMonitor {
  /** The wall clock's change since the previous call, or null if it has kept time. */
  detectChange(): ClockChange | null;
  stop(): void;
}

export function createClockMonitor({ clock, system }: Adapters): ClockMonitor {
  const getOffsetMs = (): number => clock.getNowMs() - clock.getMonotonicMs();
  let offsetMs = getOffsetMs();
  let hasBeenInBackground = !system.isInForeground();
  const stop = system.subscribeToForeground((isInForeground) => {
    hasBeenInBackground ||= !isInForeground;
  });

  return {
    detectChange() {
      const previousOffsetMs = offsetMs;
      offsetMs = getOffsetMs();
      const shiftMs = Math.round(offsetMs - previousOffsetMs);
      const mayBeSleep = shiftMs > 0 && hasBeenInBackground;
      hasBeenInBackground = !system.isInForeground();
      return Math.abs(shiftMs) < MIN_CHANGE_MS ? null : { shiftMs, mayBeSleep };
    },
    stop,
  };
}
