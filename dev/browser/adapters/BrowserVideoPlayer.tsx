import type { VideoPlayerProps } from '@adapters/videoPlayer';
import { useEffect, useRef, type ReactElement } from 'react';

export function BrowserVideoPlayer(props: VideoPlayerProps): ReactElement {
  const { uri, isPlaying } = props;
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    // play() rejects when pause() interrupts it; decoding failures arrive through onError.
    if (isPlaying) videoRef.current?.play().catch(() => undefined);
    else videoRef.current?.pause();
  }, [uri, isPlaying]);

  return (
    <video
      ref={videoRef}
      src={uri}
      aria-label={props.accessibilityLabel}
      onError={props.onError}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
      loop
      muted
      playsInline
    />
  );
}
