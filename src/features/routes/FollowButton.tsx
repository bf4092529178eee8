import type { Route } from '@core/route/route';
import { useServices } from '@features/shell/ServicesContext';
import { Button } from '@ui/Button';
import { useActionMenu } from '@ui/useActionMenu';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useSetTripRoute } from './useTripRouteAction';

export function FollowButton({ route }: { route: Route }): ReactElement {
  const activeTrip = useStore(useServices().trips.store, (state) => state.activeTrip);
  const showMenu = useActionMenu();
  const setTripRoute = useSetTripRoute();
  const openNewTrip = (): void => router.navigate(`/trips/new?routeId=${route.id}`);

  if (activeTrip?.routeId === route.id) {
    return (
      <Button
        label="Stop following"
        icon="close"
        variant="tonal"
        onPress={() => setTripRoute(activeTrip, null)}
      />
    );
  }

  function chooseTrip(): void {
    if (!activeTrip) return openNewTrip();
    showMenu({
      title: `Follow ${route.name}`,
      actions: [
        {
          label: `On “${activeTrip.name}”`,
          description: activeTrip.routeId
            ? 'Replaces the route it follows now'
            : 'Your current trip',
          icon: 'navigation-variant-outline',
          onPress() {
            setTripRoute(activeTrip, route);
            router.dismissTo('/record');
          },
        },
        { label: 'On a new trip', icon: 'plus', onPress: openNewTrip },
      ],
    });
  }

  return <Button label="Follow" icon="navigation-variant" onPress={chooseTrip} />;
}
