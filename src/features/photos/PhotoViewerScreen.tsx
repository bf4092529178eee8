import { formatCount } from '@core/format/quantity';
import type { Photo } from '@core/photo/photo';
import { navigateBack } from '@features/shell/navigateBack';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { IconButton } from '@ui/IconButton';
import { Screen } from '@ui/Screen';
import { spacing } from '@ui/tokens';
import { useConfirm } from '@ui/useConfirm';
import { useSnackbar } from '@ui/useSnackbar';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MissingPhotoScreen } from './MissingPhotoScreen';
import { PhotoCaption } from './PhotoCaption';
import { PhotoPager } from './PhotoPager';
import { PhotoStatusBanner } from './PhotoStatusBanner';
import { useTripPhotos } from './useTripPhotos';

interface PhotoViewerScreenProps {
  tripId: string;
  photoId: string;
}

/** All of the trip's photos in time order, starting at `photoId`. */
export function PhotoViewerScreen({ tripId, photoId }: PhotoViewerScreenProps): ReactElement {
  const service = useServices().photos;
  const photos = useTripPhotos(tripId);
  const runAction = useRunAction();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const { width } = useWindowDimensions();
  const [currentId, setCurrentId] = useState(photoId);
  const index = photos.findIndex(({ id }) => id === currentId);
  const photo = photos[index];
  if (!photo) return <MissingPhotoScreen tripId={tripId} />;

  const showPhoto = (nextIndex: number): void => setCurrentId(photos[nextIndex]?.id ?? currentId);

  async function sharePhoto(target: Photo): Promise<void> {
    const isShared = await service.sharePhoto(target);
    if (!isShared) showSnackbar('This photo isn’t on this phone yet. Try again with signal.');
  }

  async function confirmAndDelete(target: Photo): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this photo?',
      message:
        target.source === 'import'
          ? 'It will be removed from this trip and its links. The original stays in your camera roll.'
          : 'It will be removed from this trip and its links. You can’t undo this.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (photos.length === 1) navigateBack();
    else showPhoto(index === photos.length - 1 ? index - 1 : index + 1);
    await service.deletePhoto(target);
  }

  return (
    <Screen
      title={`${formatCount(index + 1)} of ${formatCount(photos.length)}`}
      onClose={navigateBack}
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon="export-variant"
            label="Share photo"
            onPress={() => runAction(() => sharePhoto(photo))}
          />
          <IconButton
            icon="trash-can-outline"
            label="Delete photo"
            onPress={() => runAction(() => confirmAndDelete(photo))}
          />
        </>
      }
      footer={
        <>
          <PhotoStatusBanner photo={photo} />
          <View style={styles.captionRow}>
            <IconButton
              icon="chevron-left"
              label="Previous photo"
              variant="tonal"
              isDisabled={index === 0}
              onPress={() => showPhoto(index - 1)}
            />
            <PhotoCaption photo={photo} />
            <IconButton
              icon="chevron-right"
              label="Next photo"
              variant="tonal"
              isDisabled={index === photos.length - 1}
              onPress={() => showPhoto(index + 1)}
            />
          </View>
        </>
      }
    >
      {/* At another width, as on unfolding a phone, the scroll offset would be another photo's. */}
      <PhotoPager key={width} photos={photos} index={index} onIndexChange={showPhoto} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
