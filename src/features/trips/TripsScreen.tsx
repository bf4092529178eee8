import { SettingsButton } from '@features/settings/SettingsButton';
import { useServices } from '@features/shell/ServicesContext';
import { SyncStatus } from '@features/sync/SyncStatus';
import { Button } from '@ui/Button';
import { IconButton } from '@ui/IconButton';
import { Screen } from '@ui/Screen';
import { useColors } from '@ui/theme';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { RefreshControl } from 'react-native';
import { useStore } from 'zustand';

import { ActiveTripCard } from './ActiveTripCard';
import { TripSection } from './TripSection';
import { TripsPlaceholder } from './TripsPlaceholder';

function openNewTrip(): void {
  router.navigate('/trips/new');
}

export function TripsScreen(): ReactElement {
  const { trips: tripsService, sync } = useServices();
  const colors = useColors();
  const trips = useStore(tripsService.store, (state) => state.trips);
  const activeTrip = useStore(tripsService.store, (state) => state.activeTrip);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const otherTrips = trips.filter((trip) => trip.id !== activeTrip?.id);

  async function refreshTrips(): Promise<void> {
    setIsRefreshing(true);
    void sync.flushUploads();
    await tripsService.refreshTrips();
    if (activeTrip) await tripsService.loadTrip(activeTrip.id);
    setIsRefreshing(false);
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
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={() => void refreshTrips()}
          tintColor={colors.textMuted}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surface}
        />
      }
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
