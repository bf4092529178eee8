import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { useConfirm } from '@ui/useConfirm';
import { useStore } from 'zustand';

import { useSampleSpacing } from './useSampleSpacing';

interface AlwaysPermission {
  isGranted: boolean;
  /** Explains why, then shows the system's prompt or settings. Does nothing if it is granted. */
  requestPermission(): void;
}

export function useAlwaysPermission(): AlwaysPermission {
  const { permissions } = useServices();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const sampleSpacing = useSampleSpacing();
  const item = useStore(permissions.store, (state) =>
    state.checklist.find(({ id }) => id === 'backgroundLocation'),
  );
  const isGranted = item?.isSatisfied ?? false;

  async function explainAndRequest(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Allow location all the time',
      message: `Trip mode notes where you are about every ${sampleSpacing} between days, even when Daymark is closed, until you finish the trip. Choose “Always” or “Allow all the time”.`,
      confirmLabel: item?.resolution === 'settings' ? 'Open settings' : 'Continue',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await permissions.resolveChecklistItem('backgroundLocation');
  }

  return {
    isGranted,
    requestPermission() {
      if (!isGranted) runAction(explainAndRequest);
    },
  };
}
