import { useServices } from '@features/shell/ServicesContext';
import { EmptyState } from '@ui/EmptyState';
import { ErrorState } from '@ui/ErrorState';
import { Skeleton } from '@ui/Skeleton';
import { radii, spacing } from '@ui/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

/** What the Trips tab shows while it has no trip: loading, failed or empty. */
export function TripsPlaceholder(): ReactElement {
  const { trips } = useServices();
  const status = useStore(trips.store, (state) => state.listStatus);
  switch (status) {
    case 'idle':
    case 'loading':
      return (
        <View accessible role="progressbar" aria-label="Loading trips" style={styles.skeletons}>
          <Skeleton height={340} radius={radii.xl} />
          <Skeleton height={18} width={90} />
          <Skeleton height={92} radius={radii.lg} />
        </View>
      );
    case 'offline':
      return (
        <ErrorState
          isOffline
          title="You’re offline"
          message="Your trips will appear when you have signal. You can still start a new one with the + above."
          onRetry={() => void trips.refreshTrips()}
        />
      );
    case 'failed':
      return (
        <ErrorState
          title="Couldn’t load your trips"
          message="Something went wrong at our end. Nothing has been lost."
          onRetry={() => void trips.refreshTrips()}
        />
      );
    case 'loaded':
      return (
        <EmptyState
          title="No trips yet"
          message="One trip holds every day of a journey: the track, the climb and the photos."
          action={{
            label: 'Start a trip',
            icon: 'plus',
            onPress: () => router.navigate('/trips/new'),
          }}
          secondaryAction={{ label: 'Browse routes', onPress: () => router.navigate('/routes') }}
        />
      );
  }
}

const styles = StyleSheet.create({ skeletons: { gap: spacing.lg } });
