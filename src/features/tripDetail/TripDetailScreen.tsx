import type { Day, Trip } from '@core/trip/trip';
import { MapDetailLayout } from '@features/map/MapDetailLayout';
import { useServices } from '@features/shell/ServicesContext';
import { MissingItemScreen } from '@features/trips/MissingItemScreen';
import { NO_DAYS, useTripDays } from '@features/trips/useTripDays';
import { Text } from '@ui/Text';
import { useActionMenu } from '@ui/useActionMenu';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { DayRow } from './DayRow';
import { DaysPlaceholder } from './DaysPlaceholder';
import { RenameTripSheet } from './RenameTripSheet';
import { TripOverview } from './TripOverview';
import { useTripMenuActions } from './useTripMenuActions';

export function TripDetailScreen({ tripId }: { tripId: string }): ReactElement {
  const { store } = useServices().trips;
  const trip = useStore(store, (state) => state.trips.find(({ id }) => id === tripId));
  const isLoading = useStore(store, (state) => state.listStatus === 'loading');
  if (!trip) return <MissingItemScreen itemName="trip" isLoading={isLoading} />;
  return <TripDetail trip={trip} />;
}

function TripDetail({ trip }: { trip: Trip }): ReactElement {
  const days = useTripDays(trip.id);
  const [isRenaming, setIsRenaming] = useState(false);
  const showMenu = useActionMenu();
  const actions = useTripMenuActions(trip, () => setIsRenaming(true));
  return (
    <>
      <MapDetailLayout<Day>
        title={trip.name}
        map={{ days: days ?? NO_DAYS }}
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
        }}
      >
        <TripOverview trip={trip} days={days} />
        <Text role="heading" variant="title">
          Days
        </Text>
      </MapDetailLayout>
      {isRenaming && <RenameTripSheet trip={trip} onClose={() => setIsRenaming(false)} />}
    </>
  );
}
