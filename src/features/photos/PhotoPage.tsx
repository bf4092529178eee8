import type { PhotoKey } from '@core/photo/photo';
import { EmptyState } from '@ui/EmptyState';
import { Spinner } from '@ui/Spinner';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { usePhotoUri } from './usePhotoUri';

const MAX_SCALE = 4;

interface PhotoPageProps {
  photo: PhotoKey;
  width: number;
  height: number;
}

/** One page of the viewer. Pinching magnifies the photo until the fingers lift. */
export function PhotoPage({ photo, width, height }: PhotoPageProps): ReactElement {
  const thumbnail = usePhotoUri(photo, 'thumbnail');
  const display = usePhotoUri(photo, 'display');
  const uri = display.uri ?? thumbnail.uri;
  const scale = useSharedValue(1);
  const focus = useSharedValue({ x: 0, y: 0 });
  const pinch = Gesture.Pinch()
    .onUpdate((event) => {
      scale.set(Math.min(Math.max(event.scale, 1), MAX_SCALE));
      if (event.numberOfPointers < 2) return;
      focus.set({ x: event.focalX - width / 2, y: event.focalY - height / 2 });
    })
    .onFinalize(() => scale.set(withTiming(1)));
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: focus.get().x * (1 - scale.get()) },
      { translateY: focus.get().y * (1 - scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={pinch} touchAction="pan-x">
      <View style={[styles.page, { width, height }]}>
        {uri !== null && (
          <Animated.View
            accessible
            role="img"
            aria-label="Trip photo"
            style={[StyleSheet.absoluteFill, zoomStyle]}
          >
            <Image
              source={{ uri }}
              alt=""
              contentFit="contain"
              cachePolicy="none"
              allowDownscaling={false}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        )}
        {uri === null &&
          (display.hasFailed ? (
            <EmptyState
              icon="cloud-off-outline"
              tone="neutral"
              title="Not on this phone yet"
              message="This photo will load when you have signal."
            />
          ) : (
            <Spinner size={32} color="textMuted" />
          ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
