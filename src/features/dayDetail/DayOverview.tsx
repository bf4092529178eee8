import { formatDayDate } from '@core/format/dateTime';
import type { Day } from '@core/trip/trip';
import { useServices } from '@features/shell/ServicesContext';
import { DayStateBadge } from '@features/trips/DayStateBadge';
import { DetailHeading } from '@features/trips/DetailHeading';
import { TotalsCard } from '@features/trips/TotalsCard';
import { formatDayTitle } from '@features/trips/tripText';
import { useLiveDayTotals } from '@features/trips/useLiveTotals';
import type { PropsWithChildren, ReactElement } from 'react';
import { useStore } from 'zustand';

/** The heading and totals, with `children` between them, where the map is still in view. */
export function DayOverview({ day, children }: PropsWithChildren<{ day: Day }>): ReactElement {
  const tripName = useStore(
    useServices().trips.store,
    (state) => state.trips.find(({ id }) => id === day.tripId)?.name,
  );
  const hasPlaceTitle = Boolean(day.startPlace ?? day.endPlace);
  const subtitleParts = [
    hasPlaceTitle && `Day ${day.dayNumber}`,
    formatDayDate(day.startedAtMs, day.timeZone),
    tripName,
  ];
  return (
    <>
      <DetailHeading
        title={formatDayTitle(day)}
        subtitle={subtitleParts.filter(Boolean).join(' · ')}
        badge={day.state !== 'ended' && <DayStateBadge state={day.state} />}
      />
      {children}
      <TotalsCard totals={useLiveDayTotals(day)} />
    </>
  );
}
