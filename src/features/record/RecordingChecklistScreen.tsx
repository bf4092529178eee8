import { navigateBack } from '@features/shell/navigateBack';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { Banner } from '@ui/Banner';
import { Button } from '@ui/Button';
import { ListGroup } from '@ui/ListGroup';
import { Screen } from '@ui/Screen';
import { Text } from '@ui/Text';
import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { ChecklistRow } from './ChecklistRow';
import { useRecording } from './useRecording';
import { useRecordingAction } from './useRecordingAction';

interface RecordingChecklistScreenProps {
  /** The traveller pressed Start day, so the main button starts it. */
  isStartingDay?: boolean;
}

export function RecordingChecklistScreen({
  isStartingDay = false,
}: RecordingChecklistScreenProps): ReactElement {
  const { permissions, preferences, recording } = useServices();
  const checklist = useStore(permissions.store, (state) => state.checklist);
  const canRecord = useStore(permissions.store, (state) => state.canRecord);
  const hasGpsStopped = useRecording((state) => state.gpsQuality === 'stopped');
  const runAction = useRunAction();
  const startDay = useRecordingAction(async () => {
    await recording.startDay();
    navigateBack();
  });
  useEffect(() => {
    runAction(() => preferences.updatePreferences({ hasSeenChecklist: true }));
  }, [preferences, runAction]);

  return (
    <Screen
      title="Recording checklist"
      onClose={navigateBack}
      footer={
        isStartingDay ? (
          <>
            {!canRecord && (
              <Text variant="secondary" color="textMuted" align="center">
                Allow precise location to start.
              </Text>
            )}
            <Button
              label="Start recording"
              icon="play"
              isDisabled={!canRecord}
              onPress={startDay}
            />
          </>
        ) : (
          <Button label="Done" onPress={navigateBack} />
        )
      }
    >
      <Text color="textMuted">
        With these four set, Daymark records all day with your phone locked in a pocket.
      </Text>
      <ListGroup>
        {checklist.map((item) => (
          <ChecklistRow key={item.id} item={item} />
        ))}
      </ListGroup>
      {hasGpsStopped && (
        <Banner
          icon="crosshairs-off"
          tone="warning"
          title="Still no GPS?"
          message="Move into the open, then pause and resume the day. What you’ve recorded is safe."
        />
      )}
    </Screen>
  );
}
