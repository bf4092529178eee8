import type { Trip } from '@core/trip/trip';
import { useTripGpxActions } from '@features/gpx/useGpxMenuActions';
import { useActiveTripId } from '@features/guardian/useTripGuardian';
import { useTripRouteAction } from '@features/routes/useTripRouteAction';
import { navigateBack } from '@features/shell/navigateBack';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { openTripMode } from '@features/tripMode/openTripMode';
import { SINGLE_TRIP_REASON, useFinishConfirmation } from '@features/trips/useFinishConfirmation';
import type { MenuAction } from '@ui/useActionMenu';
import { useConfirm } from '@ui/useConfirm';
import { useSnackbar } from '@ui/useSnackbar';

export function useTripMenuActions(trip: Trip, onRename: () => void): MenuAction[] {
  const { trips } = useServices();
  const runAction = useRunAction();
  const confirm = useConfirm();
  const confirmFinish = useFinishConfirmation();
  const showSnackbar = useSnackbar();
  const routeAction = useTripRouteAction(trip);
  const gpxActions = useTripGpxActions(trip);
  const isActiveTrip = useActiveTripId() === trip.id;
  const tripModeAction: MenuAction = {
    label: 'Trip mode',
    description: trip.tripMode ? 'On' : 'Off',
    icon: 'map-marker-path',
    onPress: () => openTripMode(trip.id),
  };

  async function finishTrip(): Promise<void> {
    if (!(await confirmFinish(trip, { confirmLabel: 'Finish trip' }))) return;
    await trips.finishTrip(trip.id);
    showSnackbar('Trip finished');
  }

  async function reopenTrip(): Promise<void> {
    const { activeTrip } = trips.store.getState();
    const question = { reason: SINGLE_TRIP_REASON, confirmLabel: 'Finish and reopen' };
    if (activeTrip && !(await confirmFinish(activeTrip, question))) return;
    await trips.reopenTrip(trip.id);
    showSnackbar('Trip reopened');
  }

  async function deleteTrip(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete “${trip.name}”?`,
      message:
        'The trip and all its days and photos will be removed from your account. You can’t undo this.',
      confirmLabel: 'Delete trip',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigateBack();
    await trips.deleteTrip(trip.id);
    showSnackbar('Trip deleted');
  }

  return [
    { label: 'Rename trip', icon: 'pencil-outline', onPress: onRename },
    ...(trip.state === 'active' ? [routeAction] : []),
    ...(isActiveTrip ? [tripModeAction] : []),
    ...gpxActions,
    trip.state === 'active'
      ? { label: 'Finish trip', icon: 'flag-checkered', onPress: () => runAction(finishTrip) }
      : { label: 'Reopen trip', icon: 'restore', onPress: () => runAction(reopenTrip) },
    {
      label: 'Delete trip',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => runAction(deleteTrip),
    },
  ];
}
