import { useAdapters } from '@adapters/AdaptersContext';
import type { PhotoSelection, PickedPhoto } from '@adapters/photos';
import { useRunAction } from '@features/shell/useRunAction';
import { Avatar } from '@ui/Avatar';
import { Button } from '@ui/Button';
import { Card } from '@ui/Card';
import { FieldMessage } from '@ui/FieldMessage';
import { Text } from '@ui/Text';
import { spacing } from '@ui/tokens';
import { useSnackbar } from '@ui/useSnackbar';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface PhotoFieldProps {
  photo: PickedPhoto | null;
  error?: string;
  onChange: (photo: PickedPhoto) => void;
}

export function PhotoField({ photo, error, onChange }: PhotoFieldProps): ReactElement {
  const { photos, system } = useAdapters();
  const runAction = useRunAction();
  const showSnackbar = useSnackbar();

  function handleSelection(selection: PhotoSelection): void {
    if (selection.status === 'denied') {
      const action = { label: 'Settings', onPress: () => runAction(system.openAppSettings) };
      showSnackbar('Allow the camera for Daymark, or choose a photo.', action);
    } else if (selection.status === 'selected' && selection.photos[0]) {
      onChange(selection.photos[0]);
    }
  }

  return (
    <View>
      <Card isPadded={false}>
        {photo ? (
          <Image source={{ uri: photo.uri }} accessibilityLabel="Your photo" style={styles.photo} />
        ) : (
          <View style={styles.prompt}>
            <Avatar icon="camera-outline" tone={error ? 'warning' : 'neutral'} size={56} />
            <Text variant="bodyStrong" align="center">
              Show what’s in the way
            </Text>
          </View>
        )}
        <View style={styles.buttons}>
          <Button
            label={photo ? 'Retake' : 'Take a photo'}
            variant="accentTonal"
            size="medium"
            onPress={() => runAction(() => photos.takePhoto().then(handleSelection))}
            style={styles.button}
          />
          <Button
            label="Choose one"
            variant="tonal"
            size="medium"
            onPress={() => runAction(() => photos.pickPhotos(1).then(handleSelection))}
            style={styles.button}
          />
        </View>
      </Card>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 16 / 9 },
  prompt: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.md },
  button: { flexGrow: 1 },
});
