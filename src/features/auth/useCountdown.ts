import { useAdapters } from '@adapters/AdaptersContext';
import { useEffect, useState } from 'react';

interface Countdown {
  remainingS: number;
  restartCountdown: () => void;
}

/** Counts down from mount. It follows the clock, so time spent in another app counts too. */
export function useCountdown(durationS: number): Countdown {
  const { clock } = useAdapters();
  const [startMs, setStartMs] = useState(() => clock.getNowMs());
  const [nowMs, setNowMs] = useState(startMs);
  const remainingS = Math.max(0, durationS - Math.max(0, Math.floor((nowMs - startMs) / 1000)));

  useEffect(() => {
    if (remainingS === 0) return undefined;
    return clock.scheduleTimeout(() => setNowMs(clock.getNowMs()), 1000);
  }, [clock, nowMs, remainingS]);

  return { remainingS, restartCountdown: () => setStartMs(clock.getNowMs()) };
}
