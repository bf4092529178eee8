import type { VideoPlayerProps } from '@adapters/videoPlayer';
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';

export function NativeVideoPlayer(props: VideoPlayerProps): ReactElement {
  const { uri, isPlaying, accessibilityLabel, onError } = props;
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.loop = true;
    newPlayer.muted = true;
    newPlayer.audioMixingMode = 'mixWithOthers';
  });

  useEffect(() => {
    if (isPlaying) player.play();
    else player.pause();
  }, [player, isPlaying]);

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError?.();
  });

  return (
    <VideoView
      player={player}
      style={StyleSheet.absoluteFill}
      contentFit="contain"
      nativeControls={false}
      // A surface view ignores its parent's rounded corners.
      surfaceType="textureView"
      accessible
      accessibilityLabel={accessibilityLabel}
    />
  );
}
