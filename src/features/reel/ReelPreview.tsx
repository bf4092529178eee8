import { useAdapters } from '@adapters/AdaptersContext';
import type { VideoPlayerHandle } from '@adapters/videoPlayer';
import { IconButton } from '@ui/IconButton';
import { Text } from '@ui/Text';
import { spacing } from '@ui/tokens';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ReelFrame } from './ReelFrame';
import { ReelScrubber } from './ReelScrubber';

export function ReelPreview({ uri }: { uri: string }): ReactElement {
  const { VideoPlayer } = useAdapters();
  const playerRef = useRef<VideoPlayerHandle>(null);
  const isFocused = useIsFocused();
  const [isPaused, setIsPaused] = useState(useReducedMotion());
  const [isDragging, setIsDragging] = useState(false);
  const [timeS, setTimeS] = useState(0);
  const [hasError, setHasError] = useState(false);
  const isPlaying = isFocused && !isPaused && !isDragging;

  function seekTo(targetS: number): void {
    setTimeS(targetS);
    playerRef.current?.seekTo(targetS);
  }

  if (hasError) {
    return (
      <ReelFrame>
        <View style={styles.message}>
          <Text variant="secondary" color="textMuted" align="center">
            This phone can’t play the preview. You can still export it.
          </Text>
        </View>
      </ReelFrame>
    );
  }
  const controls = (
    <>
      <IconButton
        icon={isPaused ? 'play' : 'pause'}
        label={isPaused ? 'Play' : 'Pause'}
        onPress={() => setIsPaused(!isPaused)}
      />
      <ReelScrubber timeS={timeS} onSeek={seekTo} onDragChange={setIsDragging} />
      <Text aria-hidden variant="secondary" color="textMuted" style={styles.time}>
        {Math.round(timeS)} s
      </Text>
    </>
  );
  return (
    <ReelFrame controls={controls}>
      <VideoPlayer
        ref={playerRef}
        uri={uri}
        isPlaying={isPlaying}
        accessibilityLabel="Preview of your reel"
        // During a drag, the player's time lags behind the finger.
        onTimeChange={isPlaying ? setTimeS : undefined}
        onError={() => setHasError(true)}
      />
    </ReelFrame>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1, justifyContent: 'center', padding: spacing.md },
  time: { minWidth: 48, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
