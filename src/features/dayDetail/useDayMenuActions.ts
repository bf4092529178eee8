import type { Day } from '@core/trip/trip';
import { useDayGpxActions } from '@features/gpx/useGpxMenuActions';
import { navigateBack } from '@features/shell/navigateBack';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import type { MenuAction } from '@ui/useActionMenu';
import { useConfirm } from '@ui/useConfirm';
import { useSnackbar } from '@ui/useSnackbar';

export function useDayMenuActions(day: Day, onEdit: () => void): MenuAction[] {
  const { trips } = useServices();
  const runAction = useRunAction();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const gpxActions = useDayGpxActions(day);

  async function deleteDay(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete day ${day.dayNumber}?`,
      message:
        'Its track and photos will be removed, and it will leave the trip’s totals. You can’t undo this.',
      confirmLabel: 'Delete day',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigateBack();
    await trips.deleteDay(day);
    showSnackbar('Day deleted');
  }

  return [
    { label: 'Edit places and note', icon: 'pencil-outline', onPress: onEdit },
    ...gpxActions,
    {
      label: 'Delete day',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => runAction(deleteDay),
    },
  ];
}
