import type { Day } from '@core/trip/trip';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { useConfirm } from '@ui/useConfirm';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { NoticePanel } from './NoticePanel';

export function OtherPhonePanel({ day: { dayNumber } }: { day: Day }): ReactElement {
  const { permissions, recording } = useServices();
  const confirm = useConfirm();
  const runAction = useRunAction();

  async function continueOnThisPhone(): Promise<void> {
    if (!permissions.store.getState().canRecord) return router.navigate('/recording-checklist');
    const isConfirmed = await confirm({
      title: 'Continue on this phone?',
      message: `Day ${dayNumber} ends with what the other phone recorded, and day ${dayNumber + 1} starts here.`,
      confirmLabel: `Start day ${dayNumber + 1}`,
    });
    if (isConfirmed) await recording.continueOnThisPhone();
  }

  return (
    <NoticePanel
      icon="cellphone-link"
      title={`Day ${dayNumber} is open on another phone`}
      message="Only one phone records at a time. Carry on there, or switch to this one."
      action={{ label: 'Continue on this phone', onPress: () => runAction(continueOnThisPhone) }}
    />
  );
}
