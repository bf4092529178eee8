import { useAdapters } from '@adapters/AdaptersContext';
import { MINUTE_MS } from '@core/durations';
import { formatDuration } from '@core/format/quantity';
import type { DayState } from '@core/trip/trip';
import { Badge } from '@ui/Badge';
import { type ReactElement, useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 1000;

interface DayStateBadgeProps {
  state: DayState;
  /** Known only on the phone that paused the day. */
  pausedAtMs?: number | null;
}

export function DayStateBadge({ state, pausedAtMs = null }: DayStateBadgeProps): ReactElement {
  switch (state) {
    case 'recording':
      return <Badge label="Recording" hasDot />;
    case 'paused':
      return <PausedBadge pausedAtMs={pausedAtMs} />;
    case 'ended':
      return <Badge label="Done" icon="check" />;
  }
}

function PausedBadge({ pausedAtMs }: { pausedAtMs: number | null }): ReactElement {
  const minuteCount = useElapsedMinutes(pausedAtMs);
  const label = minuteCount < 1 ? 'Paused' : `Paused ${formatDuration(minuteCount * 60)}`;
  return <Badge label={label} tone="warning" icon="pause" />;
}

/** It follows the clock, so time spent in the background counts too. */
function useElapsedMinutes(sinceMs: number | null): number {
  const { clock } = useAdapters();
  const [minuteCount, setMinuteCount] = useState(0);

  useEffect(() => {
    if (sinceMs === null) return;
    const updateMinuteCount = (): void => {
      setMinuteCount(Math.floor((clock.getNowMs() - sinceMs) / MINUTE_MS));
      cancelTick = clock.scheduleTimeout(updateMinuteCount, TICK_INTERVAL_MS);
    };
    let cancelTick = clock.scheduleTimeout(updateMinuteCount, 0);
    return () => cancelTick();
  }, [clock, sinceMs]);

  return minuteCount;
}
