import { clampZoom, NO_ZOOM, scaleZoom, type Zoom } from '@core/photo/zoom';
import { motionDurations } from '@ui/tokens';
import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE_PX = 16;

export interface ZoomOptions {
  width: number;
  height: number;
  /** Enables dragging. The zoom resets when it becomes false. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Pinch or double-tap to enlarge, and drag to move. */
export function useZoomGesture({ width, height, isZoomed, onZoomChange }: ZoomOptions): {
  gesture: ComposedGesture;
  zoomStyle: AnimatedStyle<ViewStyle>;
} {
  const size = { width, height };
  const zoom = useSharedValue<Zoom>(NO_ZOOM);
  useEffect(() => {
    if (!isZoomed) zoom.set(withTiming({ ...NO_ZOOM }, { duration: motionDurations.enterMs }));
  }, [isZoomed, zoom]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) =>
      zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, size)),
    )
    .onEnd(() => scheduleOnRN(onZoomChange, zoom.get().scale > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, size));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE_PX)
    .onStart(({ x, y }) => {
      if (!isZoomed) {
        const target = scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, { x, y }, size);
        zoom.set(withTiming({ ...target }, { duration: motionDurations.enterMs }));
      }
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), zoomStyle };
}
