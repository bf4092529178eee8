import { EmptyState } from '@ui/EmptyState';
import { Screen } from '@ui/Screen';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useUser } from './useSession';

export function NotFoundScreen(): ReactElement {
  const homePath = useUser()?.displayName ? '/' : '/sign-in';
  return (
    <Screen>
      <EmptyState
        title="Nothing here"
        message="This link doesn’t lead anywhere in Daymark. It may be old or incomplete."
        action={{ label: 'Back to Daymark', onPress: () => router.dismissTo(homePath) }}
      />
    </Screen>
  );
}
