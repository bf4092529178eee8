import { formatDateTime } from '@core/format/dateTime';
import type { Photo } from '@core/photo/photo';
import { Avatar } from '@ui/Avatar';
import { spacing } from '@ui/tokens';
import { Touchable } from '@ui/Touchable';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { openPhoto } from './photoNavigation';
import { PHOTO_STATUS_APPEARANCES } from './photoStatus';
import { PhotoThumbnail } from './PhotoThumbnail';

interface PhotoTileProps {
  photo: Photo;
  size: number;
  timeZone: string;
}

/** A thumbnail that opens the viewer, marked while the photo is not uploaded. */
export const PhotoTile = memo(function PhotoTile({
  photo,
  size,
  timeZone,
}: PhotoTileProps): ReactElement {
  const status = photo.status === 'uploaded' ? null : PHOTO_STATUS_APPEARANCES[photo.status];
  const label = `Photo, ${formatDateTime(photo.takenAtMs, timeZone)}`;
  return (
    <Touchable
      aria-label={status ? `${label}, ${status.label}` : label}
      onPress={() => openPhoto(photo)}
    >
      <PhotoThumbnail photo={photo} size={size}>
        {status && (
          <View style={styles.status}>
            <Avatar icon={status.icon} tone={status.tone} size={28} />
          </View>
        )}
      </PhotoThumbnail>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  status: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
});
