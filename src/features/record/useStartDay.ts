import { useServices } from '@features/shell/ServicesContext';
import { router } from 'expo-router';

import { useRecordingAction } from './useRecordingAction';

/** Returns a function that starts a day, by way of the checklist when that has news. */
export function useStartDay(): () => void {
  const { permissions, preferences, recording } = useServices();
  const startDay = useRecordingAction(() => recording.startDay());
  return () => {
    const { canRecord, checklist } = permissions.store.getState();
    const isChecklistSettled =
      preferences.store.getState().hasSeenChecklist || checklist.every((item) => item.isSatisfied);
    if (canRecord && isChecklistSettled) startDay();
    else router.navigate('/recording-checklist?intent=start-day');
  };
}
