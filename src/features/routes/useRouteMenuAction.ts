import type { Route } from '@core/route/route';
import type { RailAction } from '@features/map/MapRail';
import { navigateBack } from '@features/shell/navigateBack';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { useActionMenu } from '@ui/useActionMenu';
import { useConfirm } from '@ui/useConfirm';
import { useSnackbar } from '@ui/useSnackbar';

/** The menu button of the account's own route. A library route has none. */
export function useRouteMenuAction(route: Route): RailAction | undefined {
  const { routes } = useServices();
  const runAction = useRunAction();
  const confirm = useConfirm();
  const showMenu = useActionMenu();
  const showSnackbar = useSnackbar();
  if (route.source !== 'gpx') return undefined;

  async function deleteRoute(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete “${route.name}”?`,
      message: 'Your trips will stop following it. Everything you recorded is kept.',
      confirmLabel: 'Delete route',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigateBack();
    await routes.deleteRoute(route.id);
    showSnackbar('Route deleted');
  }

  const deleteAction = {
    label: 'Delete route',
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: () => runAction(deleteRoute),
  } as const;
  return {
    icon: 'dots-horizontal',
    label: 'Route options',
    onPress: () => showMenu({ title: route.name, actions: [deleteAction] }),
  };
}
