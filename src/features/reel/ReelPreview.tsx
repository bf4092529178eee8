import { useAdapters } from '@adapters/AdaptersContext';
import { IconButton } from '@ui/IconButton';
import { Text } from '@ui/Text';
import { spacing } from '@ui/tokens';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export function ReelPreview({ uri }: { uri: string }): ReactElement {
  const { VideoPlayer } = useAdapters();
  const isFocused = useIsFocused();
  const [isPaused, setIsPaused] = useState(useReducedMotion());
  const [hasError, setHasError] = useState(false);
  if (hasError) {
    return (
      <View style={styles.message}>
        <Text variant="secondary" color="textMuted" align="center">
          This phone can’t play the preview. You can still export it.
        </Text>
      </View>
    );
  }
  return (
    <>
      <VideoPlayer
        uri={uri}
        isPlaying={isFocused && !isPaused}
        accessibilityLabel="Preview of your reel"
        onError={() => setHasError(true)}
      />
      <View style={styles.control}>
        <IconButton
          variant="floating"
          icon={isPaused ? 'play' : 'pause'}
          label={isPaused ? 'Play' : 'Pause'}
          onPress={() => setIsPaused(!isPaused)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1, justifyContent: 'center', padding: spacing.md },
  control: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
