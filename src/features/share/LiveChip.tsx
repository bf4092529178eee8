import type { Trip } from '@core/trip/trip';
import { useServices } from '@features/shell/ServicesContext';
import { Chip } from '@ui/Chip';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SHARE_STATUS_APPEARANCES } from './shareStatus';
import { useShare } from './useShare';

/** The active trip's live link on Record. */
export function LiveChip(): ReactElement | null {
  const trip = useStore(useServices().trips.store, (state) => state.activeTrip);
  return trip && <TripLiveChip trip={trip} />;
}

function TripLiveChip({ trip }: { trip: Trip }): ReactElement {
  const { share, openShare } = useShare(trip);
  if (!share) {
    return <Chip label="Share live" icon="access-point-off" isFloating onPress={openShare} />;
  }
  return <Chip {...SHARE_STATUS_APPEARANCES[share.status]} isFloating onPress={openShare} />;
}
