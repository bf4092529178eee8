import type { Unsubscribe } from '@adapters/common';
import type { Fix } from '@core/position';
import { Platform } from 'react-native';

import { watchPosition } from './watchPosition';

/** Supplies fixes in the foreground, because a task can report success and never deliver. */
export interface FallbackWatch {
  start(): void;
  stop(): void;
  /** Whether the watch has already delivered fixes for the time of `fix`. */
  hasCovered(fix: Fix): boolean;
}

export function createFallbackWatch(onFix: (fix: Fix) => void): FallbackWatch {
  let unsubscribe: Unsubscribe | null = null;
  let coveredRange: { startMs: number; endMs: number } | null = null;

  function handleFix(fix: Fix): void {
    coveredRange = { startMs: coveredRange?.startMs ?? fix.timeMs, endMs: fix.timeMs };
    // The iOS watch uses another geoid than the task, and the offset would count as climb.
    onFix(Platform.OS === 'ios' ? { ...fix, altM: null } : fix);
  }

  function stop(): void {
    unsubscribe?.();
    unsubscribe = null;
  }

  return {
    start() {
      stop();
      coveredRange = null;
      unsubscribe = watchPosition(handleFix);
    },
    stop,
    hasCovered: ({ timeMs }) =>
      coveredRange !== null && timeMs >= coveredRange.startMs && timeMs <= coveredRange.endMs,
  };
}
