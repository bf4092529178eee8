import { useServices } from '@features/shell/ServicesContext';
import type { ButtonAction } from '@ui/Button';
import { EmptyState } from '@ui/EmptyState';
import { ErrorState } from '@ui/ErrorState';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { TripsSkeleton } from './TripsSkeleton';

const START_ACTION: ButtonAction = {
  label: 'Start a trip',
  icon: 'plus',
  onPress: () => router.navigate('/trips/new'),
};

/** What the Trips tab shows while it has no trip: loading, failed or empty. */
export function TripsPlaceholder(): ReactElement {
  const { trips } = useServices();
  const status = useStore(trips.store, (state) => state.listStatus);
  switch (status) {
    case 'idle':
    case 'loading':
      return <TripsSkeleton />;
    case 'offline':
      return (
        <ErrorState
          isOffline
          title="You’re offline"
          message="Your trips will appear when you have signal. A new trip needs none."
          secondaryAction={START_ACTION}
          onRetry={() => void trips.refreshTrips()}
        />
      );
    case 'failed':
      return (
        <ErrorState
          title="Couldn’t load your trips"
          message="Something went wrong at our end. Nothing has been lost."
          secondaryAction={START_ACTION}
          onRetry={() => void trips.refreshTrips()}
        />
      );
    case 'loaded':
      return (
        <EmptyState
          title="No trips yet"
          message="One trip holds every day of a journey: the track, the climb and the photos."
          action={START_ACTION}
          secondaryAction={{ label: 'Browse routes', onPress: () => router.navigate('/routes') }}
        />
      );
  }
}
