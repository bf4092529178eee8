import type { PhotoKey } from '@core/photo/photo';
import { Icon } from '@ui/Icon';
import { useColors } from '@ui/theme';
import { motionDurations, radii } from '@ui/tokens';
import { Image } from 'expo-image';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePhotoUri } from './usePhotoUri';

interface PhotoThumbnailProps extends PropsWithChildren {
  photo: PhotoKey;
  size: number;
  radius?: number;
}

/** A square crop. It is decorative: the control around it carries the label. */
export function PhotoThumbnail({
  photo,
  size,
  radius = radii.md,
  children,
}: PhotoThumbnailProps): ReactElement {
  const { uri, hasFailed } = usePhotoUri(photo, 'thumbnail');
  const backgroundColor = useColors().surfaceVariant;
  return (
    <View
      aria-hidden
      aria-busy={uri === null && !hasFailed}
      style={[styles.frame, { width: size, height: size, borderRadius: radius, backgroundColor }]}
    >
      {hasFailed && <Icon name="image-outline" color="textMuted" />}
      {uri !== null && (
        <Image
          source={{ uri }}
          alt=""
          cachePolicy="memory"
          transition={motionDurations.exitMs}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
