import type { LockScreenContent } from '@adapters/lockScreen';
import { formatDuration, getAltitudeParts, getDistanceParts } from '@core/format/quantity';
import { type DistanceLeft, formatDistanceLeft } from '@core/route/routeText';
import type { DayTotals } from '@core/track/totals';
import type { Day } from '@core/trip/trip';
import type { Units } from '@core/units';

interface OpenDaySummary {
  day: Day;
  tripName: string;
  totals: DayTotals;
  distanceLeft: DistanceLeft | null;
}

export function createLockScreenContent(
  { day, tripName, totals, distanceLeft }: OpenDaySummary,
  units: Units,
): LockScreenContent {
  return {
    title: `Day ${day.dayNumber} · ${tripName}`,
    isPaused: day.state === 'paused',
    distance: getDistanceParts(totals.distanceM, units),
    movingTime: { value: formatDuration(totals.movingTimeS), unit: '' },
    climb: getAltitudeParts(totals.climbM, units),
    routeProgress: distanceLeft && {
      fraction: distanceLeft.fraction,
      label: `${formatDistanceLeft(distanceLeft, units)} to go`,
    },
  };
}
