import type { ComponentType, Ref } from 'react';

export interface VideoPlayerHandle {
  seekTo(timeS: number): void;
}

export interface VideoPlayerProps {
  ref?: Ref<VideoPlayerHandle>;
  /** From `MediaFileService.getDisplayUri`. */
  uri: string;
  isPlaying: boolean;
  accessibilityLabel: string;
  /** Called several times a second during playback. */
  onTimeChange?: (timeS: number) => void;
  /** The video could not be loaded or decoded. */
  onError?: () => void;
}

/** Fills its parent and plays the video in a loop, muted. It draws no controls. */
export type VideoPlayerComponent = ComponentType<VideoPlayerProps>;
