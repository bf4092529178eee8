import type { Day } from '@core/trip/trip';
import { useActiveTripId } from '@features/guardian/useTripGuardian';
import { useMemo, useState } from 'react';

const MAX_SHORT_TRIP_DAY_COUNT = 7;

export interface DayOrder {
  orderedDays: readonly Day[] | undefined;
  /** Only a long trip's order can be reversed. */
  isLongTrip: boolean;
  isNewestFirst: boolean;
  reverseOrder: () => void;
}

/** A long trip that is under way starts with its latest day, which would be many screens down. */
export function useDayOrder(tripId: string, days: readonly Day[] | undefined): DayOrder {
  const isLongTrip = days !== undefined && days.length > MAX_SHORT_TRIP_DAY_COUNT;
  const isActiveTrip = useActiveTripId() === tripId;
  const [chosenIsNewestFirst, setIsNewestFirst] = useState<boolean>();
  const isNewestFirst = isLongTrip && (chosenIsNewestFirst ?? isActiveTrip);
  const orderedDays = useMemo(
    () => (isNewestFirst ? days.slice().reverse() : days),
    [days, isNewestFirst],
  );
  const reverseOrder = (): void => setIsNewestFirst(!isNewestFirst);
  return { orderedDays, isLongTrip, isNewestFirst, reverseOrder };
}
