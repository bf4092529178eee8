import { MINUTE_MS } from '@core/durations';
import { useCallback, useSyncExternalStore } from 'react';

import type { Simulator } from '../simulator/createSimulator';

const POLL_INTERVAL_MS = 1000;

/** The simulated time in epoch milliseconds, rounded down to the minute. */
export function useSimulatedTime({ store, clock }: Simulator): number {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const intervalId = setInterval(onChange, POLL_INTERVAL_MS);
      const unsubscribe = store.subscribe(onChange);
      return () => {
        clearInterval(intervalId);
        unsubscribe();
      };
    },
    [store],
  );
  return useSyncExternalStore(
    subscribe,
    () => Math.floor(clock.getNowMs() / MINUTE_MS) * MINUTE_MS,
  );
}
