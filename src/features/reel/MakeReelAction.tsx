import { TripActionButton } from '@features/tripDetail/TripActionButton';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

export function MakeReelAction({ tripId }: { tripId: string }): ReactElement {
  return (
    <TripActionButton
      icon="movie-open-play-outline"
      label={'Make\nreel'}
      onPress={() => router.navigate(`/trips/${tripId}/reel`)}
    />
  );
}
