import type { Closure } from '@core/route/route';
import { useModerationActions } from '@features/pals/useModeration';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import type { MenuAction } from '@ui/useActionMenu';
import { useConfirm } from '@ui/useConfirm';
import { useSnackbar } from '@ui/useSnackbar';

export function useClosureMenuActions(routeId: string, closure: Closure): MenuAction[] {
  const { routes } = useServices();
  const runAction = useRunAction();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const listModerationActions = useModerationActions();

  async function deleteClosure(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Remove your report?',
      message: 'Other travellers will no longer see this closure.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await routes.deleteClosure(routeId, closure.id);
    showSnackbar('Report removed');
  }

  if (!closure.isMine) return listModerationActions({ type: 'closure', id: closure.id });
  return [
    {
      label: 'Remove my report',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => runAction(deleteClosure),
    },
  ];
}
