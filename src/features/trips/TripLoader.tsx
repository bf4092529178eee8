import type { Trip } from '@core/trip/trip';
import { useServices } from '@features/shell/ServicesContext';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { MissingItemScreen } from './MissingItemScreen';

interface TripLoaderProps {
  tripId: string;
  children: (trip: Trip) => ReactElement;
}

/** Renders a screen of the trip, or `MissingItemScreen` while this phone does not have it. */
export function TripLoader({ tripId, children }: TripLoaderProps): ReactElement {
  const { store } = useServices().trips;
  const trip = useStore(store, (state) => state.trips.find(({ id }) => id === tripId));
  const isLoading = useStore(store, (state) => state.listStatus === 'loading');
  return trip ? children(trip) : <MissingItemScreen itemName="trip" isLoading={isLoading} />;
}
