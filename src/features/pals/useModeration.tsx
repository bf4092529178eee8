import type { ModerationSubject } from '@core/pals/moderation';
import { formatPalReference, type PalIdentity } from '@core/pals/pal';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { useModalLayer } from '@ui/overlay/useModalLayer';
import { type MenuAction, useActionMenu } from '@ui/useActionMenu';
import { useConfirm } from '@ui/useConfirm';
import { useSnackbar } from '@ui/useSnackbar';

import { ReportSheet } from './ReportSheet';

const PAL_BLOCK_MESSAGE =
  'You won’t see each other in Pals, or get each other’s nearby alerts. They won’t be told.';
const CLOSURE_BLOCK_MESSAGE = `You won’t see any of their closures. ${PAL_BLOCK_MESSAGE}`;

/** Returns a function that lists Report and Block for a subject. A closure has no `author`. */
export function useModerationActions(): (
  subject: ModerationSubject,
  author?: PalIdentity,
) => MenuAction[] {
  const { pals } = useServices();
  const confirm = useConfirm();
  const openLayer = useModalLayer();
  const runAction = useRunAction();
  const showSnackbar = useSnackbar();

  async function confirmBlock(subject: ModerationSubject, title: string): Promise<void> {
    const isConfirmed = await confirm({
      title: `${title}?`,
      message: subject.type === 'closure' ? CLOSURE_BLOCK_MESSAGE : PAL_BLOCK_MESSAGE,
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await pals.blockAuthor(subject);
    showSnackbar('Blocked. You can undo this in Settings.');
  }

  return (subject, author) => {
    const blockLabel = `Block ${author ? formatPalReference(author) : 'whoever posted it'}`;
    const reportLabel = author
      ? `Report ${formatPalReference(author)}`
      : 'Report as false or offensive';
    return [
      {
        label: reportLabel,
        icon: 'flag-outline',
        onPress: () =>
          openLayer((closeLayer) => (
            <ReportSheet title={reportLabel} subject={subject} onClose={closeLayer} />
          )),
      },
      {
        label: blockLabel,
        icon: 'account-cancel-outline',
        isDestructive: true,
        onPress: () => runAction(() => confirmBlock(subject, blockLabel)),
      },
    ];
  };
}

/** Call it above a list: its sheets close with their owner, and a row can leave at any time. */
export function useModerationMenu(): (subject: ModerationSubject, author: PalIdentity) => void {
  const listActions = useModerationActions();
  const showMenu = useActionMenu();
  return (subject, author) =>
    showMenu({ title: author.name, actions: listActions(subject, author) });
}
