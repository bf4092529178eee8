import { VisibilityDetails } from '@features/pals/VisibilityDetails';
import { useRecording } from '@features/record/useRecording';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { useUser } from '@features/shell/useSession';
import { Button } from '@ui/Button';
import { Sheet } from '@ui/Sheet';
import { Text } from '@ui/Text';
import { spacing } from '@ui/tokens';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Asks once, when the first day is already recording. Closing it counts as no. */
export function PresenceConsentSheet(): ReactElement {
  const { session } = useServices();
  const user = useUser();
  const isRecording = useRecording((state) => state.openDay?.state === 'recording');
  // If the answer cannot be stored, the sheet must still leave the recording controls free.
  const [answeredUserId, setAnsweredUserId] = useState<string>();
  const runAction = useRunAction();

  function saveAnswer(isVisibleToPals: boolean): void {
    setAnsweredUserId(user?.id);
    runAction(() => session.updateProfile({ isVisibleToPals }));
  }

  return (
    <Sheet
      isVisible={isRecording && user?.isVisibleToPals === null && answeredUserId !== user.id}
      title="Let other travellers see you?"
      onClose={() => saveAnswer(false)}
      footer={
        <View style={styles.answers}>
          <Button
            label="Stay hidden"
            variant="tonal"
            size="medium"
            onPress={() => saveAnswer(false)}
            style={styles.answer}
          />
          <Button
            label="Be visible"
            size="medium"
            onPress={() => saveAnswer(true)}
            style={styles.answer}
          />
        </View>
      }
    >
      <VisibilityDetails />
      <Text variant="caption" color="textMuted" align="center">
        Your day is recording. You can change this in Settings.
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', gap: spacing.sm },
  answer: { flex: 1 },
});
