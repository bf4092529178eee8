import { SettingsButton } from '@features/settings/SettingsButton';
import { useServices } from '@features/shell/ServicesContext';
import { SyncStatus } from '@features/sync/SyncStatus';
import { Button } from '@ui/Button';
import { IconButton } from '@ui/IconButton';
import { PullToRefresh } from '@ui/PullToRefresh';
import { Screen } from '@ui/Screen';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ActiveTripCard } from './ActiveTripCard';
import { TripSection } from './TripSection';
import { TripsPlaceholder } from './TripsPlaceholder';

function openNewTrip(): void {
  router.navigate('/trips/new');
}

export function TripsScreen(): ReactElement {
  const { trips: tripsService, sync } = useServices();
  const trips = useStore(tripsService.store, (state) => state.trips);
  const activeTrip = useStore(tripsService.store, (state) => state.activeTrip);
  const otherTrips = trips.filter((trip) => trip.id !== activeTrip?.id);

  async function refreshTrips(): Promise<void> {
    void sync.flushUploads();
    await tripsService.refreshTrips();
    if (activeTrip) await tripsService.loadTrip(activeTrip.id);
  }

  return (
    <Screen
      title="Trips"
      actions={
        <>
          <IconButton icon="plus" label="New trip" onPress={openNewTrip} />
          <SettingsButton />
        </>
      }
      refreshControl={<PullToRefresh onRefresh={refreshTrips} />}
    >
      {trips.length === 0 ? (
        <TripsPlaceholder />
      ) : (
        <>
          <SyncStatus isProblemOnly />
          {activeTrip ? (
            <ActiveTripCard trip={activeTrip} />
          ) : (
            <Button label="Start a trip" icon="plus" onPress={openNewTrip} />
          )}
          <TripSection
            label="Not finished"
            trips={otherTrips.filter((trip) => trip.state === 'active')}
          />
          <TripSection
            label="Finished"
            trips={otherTrips.filter((trip) => trip.state === 'finished')}
          />
        </>
      )}
    </Screen>
  );
}
