import { CameraButton } from '@features/photos/CameraButton';
import { useServices } from '@features/shell/ServicesContext';
import { Button } from '@ui/Button';
import { HoldButton } from '@ui/HoldButton';
import { spacing } from '@ui/tokens';
import { useIsLargeText } from '@ui/useFontScale';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRecordingAction } from './useRecordingAction';

export function RecordControls({ isPaused }: { isPaused: boolean }): ReactElement {
  const { recording } = useServices();
  const togglePause = useRecordingAction(() =>
    isPaused ? recording.resumeDay() : recording.pauseDay(),
  );
  const endDay = useRecordingAction(() => recording.endDay());
  const isLargeText = useIsLargeText();
  // Equal widths would cut the hint of End day.
  const controlStyle = isLargeText ? styles.naturalWidth : styles.equalWidth;
  return (
    <View style={[styles.row, { gap: isLargeText ? spacing.xs : spacing.sm }]}>
      <Button
        label={isPaused ? 'Resume' : 'Pause'}
        icon={isPaused ? 'play' : 'pause'}
        variant={isPaused ? 'accent' : 'primary'}
        onPress={togglePause}
        style={controlStyle}
      />
      <CameraButton />
      <HoldButton label="End day" icon="flag-checkered" onComplete={endDay} style={controlStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  equalWidth: { flex: 1 },
  naturalWidth: { flexGrow: 1, flexShrink: 1 },
});
