import { formatCount } from '@core/format/quantity';
import type { PhotoKey } from '@core/photo/photo';
import { Text } from '@ui/Text';
import { mapColors, radii, shadows, spacing } from '@ui/tokens';
import { Touchable } from '@ui/Touchable';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoThumbnail } from './PhotoThumbnail';

const IMAGE_SIZE = 38;
const BORDER_WIDTH = 3;
const POINTER_HEIGHT = 7;
/** Room for the count, since Android clips a marker to its bounds. */
const MARGIN = 6;
/** A longer number would cover the picture. */
const MAX_SHOWN_COUNT = 99;

export const PHOTO_PIN_HEIGHT = MARGIN + IMAGE_SIZE + 2 * BORDER_WIDTH + POINTER_HEIGHT;

interface PhotoPinProps {
  photo: PhotoKey;
  count?: number;
  /** Without it the pin is decorative. */
  onPress?: () => void;
}

export function PhotoPin({ photo, count = 1, onPress }: PhotoPinProps): ReactElement {
  const pin = (
    <View aria-hidden style={styles.pin}>
      <View style={styles.frame}>
        <PhotoThumbnail photo={photo} size={IMAGE_SIZE} radius={radii.sm} />
      </View>
      <View style={styles.pointer} />
      {count > 1 && (
        <View style={styles.count}>
          <Text variant="captionStrong" allowFontScaling={false} style={styles.countText}>
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
  if (!onPress) return pin;
  const label = count > 1 ? `Open ${formatCount(count)} photos` : 'Open photo';
  return (
    <Touchable aria-label={label} onPress={onPress}>
      {pin}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pin: { alignItems: 'center', paddingTop: MARGIN, paddingHorizontal: MARGIN },
  frame: {
    padding: BORDER_WIDTH,
    borderRadius: radii.sm + BORDER_WIDTH,
    backgroundColor: mapColors.onMarker,
    boxShadow: shadows.floating,
  },
  pointer: {
    borderTopWidth: POINTER_HEIGHT,
    borderLeftWidth: POINTER_HEIGHT,
    borderRightWidth: POINTER_HEIGHT,
    borderColor: 'transparent',
    borderTopColor: mapColors.onMarker,
  },
  count: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.sm,
    backgroundColor: mapColors.onMarker,
    boxShadow: shadows.floating,
  },
  countText: { color: mapColors.marker },
});
