import { useAdapters } from '@adapters/AdaptersContext';
import { useEffect, useState } from 'react';

/** The clock's time, read again every `intervalMs`. */
export function useNowMs(intervalMs: number): number {
  const { clock } = useAdapters();
  const [nowMs, setNowMs] = useState(() => clock.getNowMs());
  useEffect(() => {
    function updateTime(): void {
      setNowMs(clock.getNowMs());
      cancelTick = clock.scheduleTimeout(updateTime, intervalMs);
    }
    let cancelTick = clock.scheduleTimeout(updateTime, intervalMs);
    return () => cancelTick();
  }, [clock, intervalMs]);
  return nowMs;
}
