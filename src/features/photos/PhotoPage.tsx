import type { PhotoKey } from '@core/photo/photo';
import { EmptyState } from '@ui/EmptyState';
import { Spinner } from '@ui/Spinner';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { usePhotoUri } from './usePhotoUri';
import { useZoomGesture, type ZoomOptions } from './useZoomGesture';

interface PhotoPageProps extends ZoomOptions {
  photo: PhotoKey;
}

/** One page of the viewer. */
export function PhotoPage({ photo, ...zoomOptions }: PhotoPageProps): ReactElement {
  const thumbnail = usePhotoUri(photo, 'thumbnail');
  const display = usePhotoUri(photo, 'display');
  const uri = display.uri ?? thumbnail.uri;
  const { gesture, zoomStyle } = useZoomGesture(zoomOptions);
  const { width, height } = zoomOptions;

  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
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
