import { navigateBack } from '@features/shell/navigateBack';
import { EmptyState } from '@ui/EmptyState';
import { Screen } from '@ui/Screen';
import { Skeleton } from '@ui/Skeleton';
import { radii } from '@ui/tokens';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { usePhotosStatus } from './useTripPhotos';

export function MissingPhotoScreen({ tripId }: { tripId: string }): ReactElement {
  const isLoading = usePhotosStatus(tripId) === 'loading';
  // A screen that is closing because its last photo has gone must not flash the message.
  const isFocused = useIsFocused();
  return (
    <Screen onClose={navigateBack}>
      {isLoading && <Skeleton height={280} radius={radii.lg} />}
      {!isLoading && isFocused && (
        <EmptyState
          icon="image-off-outline"
          tone="neutral"
          title="We can’t find this photo"
          message="It may have been deleted, or it isn’t on this phone yet."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      )}
    </Screen>
  );
}
