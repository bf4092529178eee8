import type { Day, Trip } from '@core/trip/trip';
import { useActiveTripId } from '@features/guardian/useTripGuardian';
import { MapDetailLayout } from '@features/map/MapDetailLayout';
import { useRefreshedPhotos } from '@features/photos/useTripPhotos';
import { TripLoader } from '@features/trips/TripLoader';
import { useDayOrder } from '@features/trips/useDayOrder';
import { NO_DAYS, useTripDays } from '@features/trips/useTripDays';
import { TripStatsPanel } from '@features/tripStats/TripStatsPanel';
import { useActionMenu } from '@ui/useActionMenu';
import { type ReactElement, useState } from 'react';

import { ActiveTripFooter } from './ActiveTripFooter';
import { DayRow } from './DayRow';
import { DaysHeading } from './DaysHeading';
import { DaysPlaceholder } from './DaysPlaceholder';
import { RenameTripSheet } from './RenameTripSheet';
import { TripOverview } from './TripOverview';
import { useTripMenuActions } from './useTripMenuActions';

export function TripDetailScreen({ tripId }: { tripId: string }): ReactElement {
  return <TripLoader tripId={tripId}>{(trip) => <TripDetail trip={trip} />}</TripLoader>;
}

function TripDetail({ trip }: { trip: Trip }): ReactElement {
  const days = useTripDays(trip.id);
  const order = useDayOrder(trip.id, days);
  const isActiveTrip = useActiveTripId() === trip.id;
  const photos = useRefreshedPhotos(trip.id);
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
        footer={isActiveTrip && <ActiveTripFooter trip={trip} />}
        list={{
          data: order.orderedDays,
          keyExtractor: (day) => day.id,
          renderItem: ({ item }) => <DayRow day={item} />,
          ListEmptyComponent: <DaysPlaceholder trip={trip} />,
          ListFooterComponent: <TripStatsPanel trip={trip} />,
        }}
      >
        <TripOverview trip={trip} days={days} />
        <DaysHeading trip={trip} photos={photos} order={order} />
      </MapDetailLayout>
      {isRenaming && <RenameTripSheet trip={trip} onClose={() => setIsRenaming(false)} />}
    </>
  );
}
