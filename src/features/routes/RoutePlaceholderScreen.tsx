import { navigateBack } from '@features/shell/navigateBack';
import { useServices } from '@features/shell/ServicesContext';
import { EmptyState } from '@ui/EmptyState';
import { ErrorState } from '@ui/ErrorState';
import { Screen } from '@ui/Screen';
import { Skeleton } from '@ui/Skeleton';
import { radii, spacing } from '@ui/tokens';
import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

/** Stands in for a screen whose route is not on this phone. */
export function RoutePlaceholderScreen({ routeId }: { routeId: string }): ReactElement {
  return (
    <Screen onBack={navigateBack}>
      <RoutePlaceholder routeId={routeId} />
    </Screen>
  );
}

function RoutePlaceholder({ routeId }: { routeId: string }): ReactElement {
  const { routes } = useServices();
  const status = useStore(routes.store, (state) => state.statusByRouteId[routeId] ?? 'idle');
  const reloadRoute = (): void => void routes.loadRoute(routeId);
  // A screen that is closing because its route was just deleted must not flash a message.
  switch (useIsFocused() ? status : 'loading') {
    case 'idle':
    case 'loading':
      return (
        <View accessible role="progressbar" aria-label="Loading route" style={styles.skeletons}>
          <Skeleton height={240} radius={radii.xl} />
          <Skeleton height={32} width="70%" />
          <Skeleton height={68} radius={radii.lg} />
        </View>
      );
    case 'offline':
      return (
        <ErrorState
          isOffline
          title="You’re offline"
          message="Open this route once with signal, and it will work without."
          onRetry={reloadRoute}
        />
      );
    case 'failed':
      return (
        <ErrorState
          title="Couldn’t load this route"
          message="Something went wrong at our end."
          onRetry={reloadRoute}
        />
      );
    case 'loaded':
    case 'missing':
      return (
        <EmptyState
          icon="map-marker-question-outline"
          tone="neutral"
          title="We can’t find this route"
          message="It may have been deleted."
          action={{ label: 'Browse routes', onPress: () => router.dismissTo('/routes') }}
        />
      );
  }
}

const styles = StyleSheet.create({ skeletons: { gap: spacing.lg } });
