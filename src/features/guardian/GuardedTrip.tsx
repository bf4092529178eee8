import type { TripGuardian } from '@core/safety/guardian';
import type { Trip } from '@core/trip/trip';
import { navigateBack } from '@features/shell/navigateBack';
import { useServices } from '@features/shell/ServicesContext';
import { MissingItemScreen } from '@features/trips/MissingItemScreen';
import { EmptyState } from '@ui/EmptyState';
import { Screen } from '@ui/Screen';
import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { useTripGuardian } from './useTripGuardian';

interface GuardedTripProps {
  tripId: string;
  renderScreen: (trip: Trip, guardian: TripGuardian) => ReactElement;
}

/** Refreshes the trip's Guardian, and stands in for the screen if the trip is missing or finished. */
export function GuardedTrip({ tripId, renderScreen }: GuardedTripProps): ReactElement {
  const { guardians, trips } = useServices();
  const trip = useStore(trips.store, (state) => state.trips.find(({ id }) => id === tripId));
  const isLoading = useStore(trips.store, (state) => state.listStatus === 'loading');
  const guardian = useTripGuardian(tripId);
  const isFinishing = useStore(guardians.store, (state) => state.finishingTripId === tripId);
  useEffect(() => void guardians.refreshGuardian(tripId), [guardians, tripId]);

  if (!trip && !isFinishing) return <MissingItemScreen itemName="trip" isLoading={isLoading} />;
  if (trip?.state === 'active') return renderScreen(trip, guardian);
  const unsentTitle = `${trip ? 'Finished' : 'Deleted'} on this phone only`;
  return (
    <Screen title="Guardian" onBack={navigateBack}>
      <EmptyState
        icon="flag-checkered"
        tone={isFinishing ? 'warning' : 'accent'}
        title={isFinishing ? unsentTitle : 'This trip is finished'}
        message={
          isFinishing
            ? 'Open Daymark with signal so that your Guardian isn’t alerted, or tell them another way that you’re back.'
            : 'Nobody is waiting for you to check in.'
        }
        action={{ label: 'Done', onPress: navigateBack }}
      />
    </Screen>
  );
}
