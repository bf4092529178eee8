import type { Route } from '@core/route/route';
import type { Trip } from '@core/trip/trip';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import type { MenuAction } from '@ui/useActionMenu';
import { useHaptics } from '@ui/useHaptics';
import { useSnackbar } from '@ui/useSnackbar';
import { useStore } from 'zustand';

import { useRoutePicker } from './useRoutePicker';

/** Returns a function that sets a trip's route and confirms it in the snackbar, with Undo. */
export function useSetTripRoute(): (trip: Trip, route: Route | null) => void {
  const { trips } = useServices();
  const playHaptic = useHaptics();
  const runAction = useRunAction();
  const showSnackbar = useSnackbar();
  return (trip, route) =>
    runAction(async () => {
      await trips.setTripRoute(trip.id, route?.id ?? null);
      playHaptic('selection');
      showSnackbar(route ? `Following “${route.name}”` : 'No longer following a route', {
        label: 'Undo',
        onPress: () => runAction(() => trips.setTripRoute(trip.id, trip.routeId)),
      });
    });
}

/** The item of a trip's menu that chooses its route. */
export function useTripRouteAction(trip: Trip): MenuAction {
  const openPicker = useRoutePicker();
  const setTripRoute = useSetTripRoute();
  const routeName = useStore(
    useServices().routes.store,
    (state) => state.storedRoutes.find(({ id }) => id === trip.routeId)?.name,
  );
  return {
    label: trip.routeId ? 'Change route' : 'Follow a route',
    description: routeName,
    icon: 'map-outline',
    onPress: () =>
      openPicker({ selectedRouteId: trip.routeId, onSelect: (route) => setTripRoute(trip, route) }),
  };
}
