import type { Day, Trip } from '@core/trip/trip';
import { MapDetailLayout } from '@features/map/MapDetailLayout';
import { GalleryLink } from '@features/photos/GalleryLink';
import { useTripPhotos } from '@features/photos/useTripPhotos';
import { TripLoader } from '@features/trips/TripLoader';
import { NO_DAYS, useTripDays } from '@features/trips/useTripDays';
import { TripStatsPanel } from '@features/tripStats/TripStatsPanel';
import { TripStatsRow } from '@features/tripStats/TripStatsRow';
import { Text } from '@ui/Text';
import { spacing } from '@ui/tokens';
import { useActionMenu } from '@ui/useActionMenu';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayRow } from './DayRow';
import { DaysPlaceholder } from './DaysPlaceholder';
import { RenameTripSheet } from './RenameTripSheet';
import { TripOverview } from './TripOverview';
import { useTripMenuActions } from './useTripMenuActions';

export function TripDetailScreen({ tripId }: { tripId: string }): ReactElement {
  return <TripLoader tripId={tripId}>{(trip) => <TripDetail trip={trip} />}</TripLoader>;
}

function TripDetail({ trip }: { trip: Trip }): ReactElement {
  const days = useTripDays(trip.id);
  const photos = useTripPhotos(trip.id);
  const [isRenaming, setIsRenaming] = useState(false);
  const showMenu = useActionMenu();
  const actions = useTripMenuActions(trip, () => setIsRenaming(true));
  return (
    <>
      <MapDetailLayout<Day>
        title={trip.name}
        map={{ days: days ?? NO_DAYS, photos }}
        menuAction={{
          icon: 'dots-horizontal',
          label: 'Trip options',
          onPress: () => showMenu({ title: trip.name, actions }),
        }}
        list={{
          data: days,
          keyExtractor: (day) => day.id,
          renderItem: ({ item }) => <DayRow day={item} />,
          ListEmptyComponent: <DaysPlaceholder trip={trip} />,
          ListFooterComponent: <TripStatsPanel trip={trip} />,
        }}
      >
        <TripOverview trip={trip} days={days} />
        <TripStatsRow trip={trip} />
        <View style={styles.daysHeading}>
          <Text role="heading" variant="title">
            Days
          </Text>
          <GalleryLink photos={photos} />
        </View>
      </MapDetailLayout>
      {isRenaming && <RenameTripSheet trip={trip} onClose={() => setIsRenaming(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  daysHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
