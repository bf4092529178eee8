import { TripActionButton } from '@features/tripDetail/TripActionButton';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

export function PublicPageAction({ tripId }: { tripId: string }): ReactElement {
  return (
    <TripActionButton
      icon="web"
      label={'Public\npage'}
      onPress={() => router.navigate(`/trips/${tripId}/public-page`)}
    />
  );
}
