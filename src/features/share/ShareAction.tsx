import type { Trip } from '@core/trip/trip';
import { TripActionButton } from '@features/tripDetail/TripActionButton';
import type { ReactElement } from 'react';

import { useShare } from './useShare';

export function ShareAction({ trip }: { trip: Trip }): ReactElement {
  const { share, openShare } = useShare(trip);
  return (
    <TripActionButton
      icon="access-point"
      label={'Share\nlive map'}
      isActive={share !== undefined}
      onPress={openShare}
    />
  );
}
