import { CameraButton } from '@features/photos/CameraButton';
import { useServices } from '@features/shell/ServicesContext';
import { Button } from '@ui/Button';
import { HoldButton } from '@ui/HoldButton';
import { spacing } from '@ui/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRecordingAction } from './useRecordingAction';

export function RecordControls({ isPaused }: { isPaused: boolean }): ReactElement {
  const { recording } = useServices();
  const togglePause = useRecordingAction(() =>
    isPaused ? recording.resumeDay() : recording.pauseDay(),
  );
  const endDay = useRecordingAction(() => recording.endDay());
  return (
    <View style={styles.row}>
      <Button
        label={isPaused ? 'Resume' : 'Pause'}
        icon={isPaused ? 'play' : 'pause'}
        variant={isPaused ? 'accent' : 'primary'}
        onPress={togglePause}
        style={styles.control}
      />
      <CameraButton />
      <HoldButton
        label="End day"
        icon="flag-checkered"
        onComplete={endDay}
        style={styles.control}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  control: { flex: 1 },
});
