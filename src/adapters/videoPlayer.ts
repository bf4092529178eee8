import type { ComponentType } from 'react';

export interface VideoPlayerProps {
  /** From `MediaFileService.getDisplayUri`. */
  uri: string;
  isPlaying: boolean;
  accessibilityLabel: string;
  /** The video could not be loaded or decoded. */
  onError?: () => void;
}

/** Fills its parent and plays the video in a loop, muted. It draws no controls. */
export type VideoPlayerComponent = ComponentType<VideoPlayerProps>;
