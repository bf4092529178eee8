import { getActiveGuardian } from '@core/safety/guardian';
import type { Trip } from '@core/trip/trip';
import { TripActionButton } from '@features/tripDetail/TripActionButton';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useTripGuardian } from './useTripGuardian';

export function GuardianAction({ trip }: { trip: Trip }): ReactElement | null {
  const guardian = getActiveGuardian(useTripGuardian(trip.id));
  if (trip.state === 'finished') return null;
  return (
    <TripActionButton
      icon={guardian ? 'shield-check-outline' : 'shield-plus-outline'}
      label="Guardian"
      detail={guardian?.name}
      isActive={guardian !== null}
      onPress={() => router.navigate(`/trips/${trip.id}/guardian`)}
    />
  );
}
