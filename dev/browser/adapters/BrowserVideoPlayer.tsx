import type { VideoPlayerProps } from '@adapters/videoPlayer';
import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';

export function BrowserVideoPlayer(props: VideoPlayerProps): ReactElement {
  const { ref, uri, isPlaying, accessibilityLabel, onTimeChange, onError } = props;
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    // play() rejects when pause() interrupts it; decoding failures arrive through onError.
    if (isPlaying) videoRef.current?.play().catch(() => undefined);
    else videoRef.current?.pause();
  }, [uri, isPlaying]);

  useImperativeHandle(ref, () => ({
    seekTo(timeS) {
      if (videoRef.current) videoRef.current.currentTime = timeS;
    },
  }));

  return (
    <video
      ref={videoRef}
      src={uri}
      aria-label={accessibilityLabel}
      onTimeUpdate={(event) => onTimeChange?.(event.currentTarget.currentTime)}
      onError={onError}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
      loop
      muted
      playsInline
    />
  );
}
