import { useAdapters } from '@adapters/AdaptersContext';
import type { Trip } from '@core/trip/trip';
import { SettingsButton } from '@features/settings/SettingsButton';
import { useServices } from '@features/shell/ServicesContext';
import { useFocusedStore } from '@features/shell/useFocusedStore';
import { SyncStatus } from '@features/sync/SyncStatus';
import { Button } from '@ui/Button';
import { FadeInView } from '@ui/FadeInView';
import { IconButton } from '@ui/IconButton';
import { PullToRefresh } from '@ui/PullToRefresh';
import { Screen } from '@ui/Screen';
import { spacing } from '@ui/tokens';
import { useIsScrolled } from '@ui/useIsScrolled';
import { router, useScrollToTop } from 'expo-router';
import { type ReactElement, useMemo, useRef } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActiveTripCard } from './ActiveTripCard';
import { TripRow } from './TripRow';
import { TripSectionHeader } from './TripSectionHeader';
import { buildTripSections, type TripSection } from './tripSections';
import { TripsPlaceholder } from './TripsPlaceholder';

function openNewTrip(): void {
  router.navigate('/trips/new');
}

export function TripsScreen(): ReactElement {
  const { trips: tripsService, sync } = useServices();
  const trips = useFocusedStore(tripsService.store, (state) => state.trips);
  const activeTrip = useFocusedStore(tripsService.store, (state) => state.activeTrip);
  const timeZone = useAdapters().clock.getTimeZone();
  const sections = useMemo(
    () =>
      buildTripSections(
        trips.filter(({ id }) => id !== activeTrip?.id),
        timeZone,
      ),
    [trips, activeTrip?.id, timeZone],
  );
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const { isScrolled, scrollProps } = useIsScrolled();
  const listRef = useRef<SectionList<Trip, TripSection>>(null);
  useScrollToTop(listRef);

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
      isScrollable={false}
      isListScrolled={isScrolled}
    >
      <SectionList
        {...scrollProps}
        ref={listRef}
        sections={sections}
        keyExtractor={({ id }) => id}
        renderSectionHeader={({ section }) => <TripSectionHeader section={section} />}
        renderItem={({ item, index, section }) => (
          <TripRow trip={item} isFirst={index === 0} isLast={index === section.data.length - 1} />
        )}
        stickySectionHeadersEnabled={false}
        initialNumToRender={8}
        windowSize={7}
        refreshControl={<PullToRefresh onRefresh={refreshTrips} />}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        ListHeaderComponent={trips.length > 0 ? <TripsHeader activeTrip={activeTrip} /> : null}
        ListEmptyComponent={trips.length === 0 ? <TripsPlaceholder /> : null}
      />
    </Screen>
  );
}

function TripsHeader({ activeTrip }: { activeTrip: Trip | null }): ReactElement {
  return (
    <FadeInView style={styles.header}>
      <SyncStatus isProblemOnly />
      {activeTrip ? (
        <ActiveTripCard trip={activeTrip} />
      ) : (
        <Button label="Start a trip" icon="plus" onPress={openNewTrip} />
      )}
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  header: { gap: spacing.lg },
});
