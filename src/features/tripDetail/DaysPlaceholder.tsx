import type { Trip } from '@core/trip/trip';
import { useServices } from '@features/shell/ServicesContext';
import { Banner } from '@ui/Banner';
import { Skeleton } from '@ui/Skeleton';
import { radii, spacing } from '@ui/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

/** What the timeline shows while it has no day: none recorded, loading or failed. */
export function DaysPlaceholder({ trip }: { trip: Trip }): ReactElement {
  const { trips } = useServices();
  const status = useStore(trips.store, (state) => state.statusByTripId[trip.id]);
  if (trip.dayCount === 0) {
    return (
      <Banner
        icon="weather-sunset-up"
        tone="neutral"
        title="No days yet"
        message="Each day you record appears here, with its track and climb."
        style={styles.placeholder}
      />
    );
  }
  if (status === 'offline' || status === 'failed') {
    const isOffline = status === 'offline';
    return (
      <Banner
        icon={isOffline ? 'cloud-off-outline' : 'alert-outline'}
        tone={isOffline ? 'neutral' : 'warning'}
        title={isOffline ? 'You’re offline' : 'Couldn’t load the days'}
        message="This trip’s days aren’t on this phone yet."
        action={{ label: 'Try again', onPress: () => void trips.loadTrip(trip.id) }}
        style={styles.placeholder}
      />
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading days"
      style={[styles.placeholder, styles.skeletons]}
    >
      <Skeleton height={112} radius={radii.lg} />
      <Skeleton height={112} radius={radii.lg} />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { marginHorizontal: spacing.lg },
  skeletons: { gap: spacing.lg },
});
