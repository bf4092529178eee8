import type { Day, Trip } from '@core/trip/trip';
import { MapDetailLayout } from '@features/map/MapDetailLayout';
import { GalleryRow } from '@features/photos/GalleryRow';
import { useTripPhotos } from '@features/photos/useTripPhotos';
import { TripLoader } from '@features/trips/TripLoader';
import { NO_DAYS, useTripDays } from '@features/trips/useTripDays';
import { TripStatsPanel } from '@features/tripStats/TripStatsPanel';
import { TripStatsRow } from '@features/tripStats/TripStatsRow';
import { Text } from '@ui/Text';
import { useActionMenu } from '@ui/useActionMenu';
import { type ReactElement, useState } from 'react';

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
        <GalleryRow photos={photos} />
        <TripStatsRow trip={trip} />
        <Text role="heading" variant="title">
          Days
        </Text>
      </MapDetailLayout>
      {isRenaming && <RenameTripSheet trip={trip} onClose={() => setIsRenaming(false)} />}
    </>
  );
}
