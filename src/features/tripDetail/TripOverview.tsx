import { useAdapters } from '@adapters/AdaptersContext';
import type { Day, Trip } from '@core/trip/trip';
import { LiveBadge } from '@features/share/LiveBadge';
import { useTripModeLabel } from '@features/tripMode/useTripModeLabel';
import { DetailHeading } from '@features/trips/DetailHeading';
import { TotalsCard } from '@features/trips/TotalsCard';
import { formatTripSummary } from '@features/trips/tripText';
import { useLiveTripTotals } from '@features/trips/useLiveTotals';
import { Badge } from '@ui/Badge';
import type { ReactElement } from 'react';

import { TripActions } from './TripActions';

interface TripOverviewProps {
  trip: Trip;
  days: readonly Day[] | undefined;
}

/** The part of the trip screen between the map and the timeline. */
export function TripOverview({ trip, days }: TripOverviewProps): ReactElement {
  const { clock } = useAdapters();
  const totals = useLiveTripTotals(trip, days);
  const summary = formatTripSummary(trip, days?.[0]?.timeZone ?? clock.getTimeZone());
  const tripModeLabel = useTripModeLabel(trip.id);
  return (
    <>
      <DetailHeading
        title={trip.name}
        subtitle={tripModeLabel ? `${summary} · ${tripModeLabel}` : summary}
        badge={
          trip.state === 'finished' ? (
            <Badge label="Finished" tone="neutral" icon="flag-checkered" />
          ) : (
            <LiveBadge trip={trip} />
          )
        }
      />
      <TotalsCard totals={totals} />
      <TripActions trip={trip} />
    </>
  );
}
