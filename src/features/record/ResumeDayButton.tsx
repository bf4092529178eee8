import type { Day } from '@core/trip/trip';
import { useServices } from '@features/shell/ServicesContext';
import { Button } from '@ui/Button';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { useRecording } from './useRecording';
import { useRecordingAction } from './useRecordingAction';

interface ResumeDayButtonProps {
  day: Day;
  /** Leaves the day's number out of the visible label. */
  isCompact?: boolean;
  onResumed?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Reopens a day that has just ended. Renders nothing when `day` cannot be resumed. */
export function ResumeDayButton({
  day,
  isCompact = false,
  onResumed,
  style,
}: ResumeDayButtonProps): ReactElement | null {
  const { permissions, recording } = useServices();
  const isResumable = useRecording((state) => state.resumableDay?.id === day.id);
  const canRecord = useStore(permissions.store, (state) => state.canRecord);
  const resumeDay = useRecordingAction(async () => {
    await recording.resumeEndedDay();
    onResumed?.();
  });
  if (!isResumable || !canRecord) return null;
  const label = `Resume day ${day.dayNumber}`;
  return (
    <Button
      label={isCompact ? 'Resume' : label}
      accessibilityLabel={label}
      variant="tonal"
      onPress={resumeDay}
      style={style}
    />
  );
}
