import type { VideoPlayerProps } from '@adapters/videoPlayer';
import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';

const TIME_UPDATE_INTERVAL_S = 0.1;

/** Unlike `seekBy`, this is accurate to the frame. */
function seekPlayer(player: VideoPlayer, timeS: number): void {
  player.currentTime = timeS;
}

export function NativeVideoPlayer(props: VideoPlayerProps): ReactElement {
  const { ref, uri, isPlaying, accessibilityLabel, onTimeChange, onError } = props;
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.loop = true;
    newPlayer.muted = true;
    newPlayer.audioMixingMode = 'mixWithOthers';
    newPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_S;
  });

  useEffect(() => {
    if (isPlaying) player.play();
    else player.pause();
  }, [player, isPlaying]);

  useImperativeHandle(ref, () => ({ seekTo: (timeS) => seekPlayer(player, timeS) }), [player]);

  useEventListener(player, 'timeUpdate', ({ currentTime }) => onTimeChange?.(currentTime));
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
