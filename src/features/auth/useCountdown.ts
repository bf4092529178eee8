import { useAdapters } from '@adapters/AdaptersContext';
import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 1000;

interface Countdown {
  remainingS: number;
  restartCountdown: () => void;
}

/** Counts down from mount. It follows the clock, so time spent in another app counts too. */
export function useCountdown(durationS: number): Countdown {
  const { clock } = useAdapters();
  const [startMs, setStartMs] = useState(() => clock.getNowMs());
  const [remainingS, setRemainingS] = useState(durationS);

  useEffect(() => {
    function updateRemainingTime(): void {
      const elapsedS = Math.floor((clock.getNowMs() - startMs) / 1000);
      setRemainingS(Math.max(0, durationS - elapsedS));
      if (elapsedS >= durationS) return;
      cancelTick = clock.scheduleTimeout(updateRemainingTime, TICK_INTERVAL_MS);
    }
    let cancelTick = clock.scheduleTimeout(updateRemainingTime, TICK_INTERVAL_MS);
    return () => cancelTick();
  }, [clock, startMs, durationS]);

  function restartCountdown(): void {
    setStartMs(clock.getNowMs());
    setRemainingS(durationS);
  }

  return { remainingS, restartCountdown };
}
