import { useAdapters } from '@adapters/AdaptersContext';
import type { Day, Trip } from '@core/trip/trip';
import { SosSlider } from '@features/alerts/SosSlider';
import { LiveBadge } from '@features/share/LiveBadge';
import { useServices } from '@features/shell/ServicesContext';
import { TripModeSection } from '@features/tripMode/TripModeSection';
import { DetailHeading } from '@features/trips/DetailHeading';
import { NextActionButton } from '@features/trips/NextActionButton';
import { TotalsCard } from '@features/trips/TotalsCard';
import { formatTripSummary } from '@features/trips/tripText';
import { useLiveTripTotals } from '@features/trips/useLiveTotals';
import { Badge } from '@ui/Badge';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { TripActions } from './TripActions';

interface TripOverviewProps {
  trip: Trip;
  days: readonly Day[] | undefined;
}

/** The part of the trip screen between the map and the timeline. */
export function TripOverview({ trip, days }: TripOverviewProps): ReactElement {
  const { clock } = useAdapters();
  const totals = useLiveTripTotals(trip, days);
  const isCurrent = useStore(
    useServices().trips.store,
    (state) => state.activeTrip?.id === trip.id,
  );
  return (
    <>
      <DetailHeading
        title={trip.name}
        subtitle={formatTripSummary(trip, days?.[0]?.timeZone ?? clock.getTimeZone())}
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
      {isCurrent && (
        <NextActionButton trip={trip} onOpenRecord={() => router.dismissTo('/record')} />
      )}
      {isCurrent && <SosSlider />}
      {isCurrent && <TripModeSection trip={trip} />}
    </>
  );
}
