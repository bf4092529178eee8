import { navigateBack } from '@features/shell/navigateBack';
import { EmptyState } from '@ui/EmptyState';
import { Screen } from '@ui/Screen';
import { Skeleton } from '@ui/Skeleton';
import { radii } from '@ui/tokens';
import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

interface MissingItemScreenProps {
  itemName: 'trip' | 'day';
  isLoading: boolean;
}

/** Stands in for the detail screen of a trip or day that is not on this phone. */
export function MissingItemScreen({ itemName, isLoading }: MissingItemScreenProps): ReactElement {
  // A screen that is closing because its item was just deleted must not flash the message.
  const isFocused = useIsFocused();
  return (
    <Screen onBack={navigateBack}>
      {isLoading || !isFocused ? (
        <>
          <Skeleton height={220} radius={radii.xl} />
          <Skeleton height={32} width="60%" />
          <Skeleton height={68} radius={radii.lg} />
        </>
      ) : (
        <EmptyState
          icon="map-marker-question-outline"
          tone="neutral"
          title={`We can’t find this ${itemName}`}
          message="It may have been deleted, or it isn’t on this phone yet."
          action={{ label: 'See your trips', onPress: () => router.dismissTo('/') }}
        />
      )}
    </Screen>
  );
}
