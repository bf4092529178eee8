import { useAdapters } from '@adapters/AdaptersContext';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { IconButton } from '@ui/IconButton';
import { touchTarget } from '@ui/tokens';
import { useConfirm } from '@ui/useConfirm';
import { useSnackbar } from '@ui/useSnackbar';
import type { ReactElement } from 'react';

import { openPhoto, openPlacement } from './photoNavigation';

export function CameraButton(): ReactElement {
  const adapters = useAdapters();
  const { photos } = useServices();
  const runAction = useRunAction();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();

  async function offerSettings(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Allow the camera',
      message: 'Daymark needs the camera to add photos to your map. You can allow it in Settings.',
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await adapters.system.openAppSettings();
  }

  async function takePhoto(): Promise<void> {
    const selection = await adapters.photos.takePhoto();
    if (selection.status === 'denied' && !selection.canAskAgain) return offerSettings();
    if (selection.status !== 'selected' || !selection.photos[0]) return;
    const photo = await photos.addCameraPhoto(selection.photos[0]);
    if (photo.position) {
      showSnackbar('Photo added to your map', { label: 'View', onPress: () => openPhoto(photo) });
    } else {
      const onPress = (): void => openPlacement(photo.tripId, photo.id);
      showSnackbar('Photo saved, but there’s no GPS position', { label: 'Place', onPress });
    }
  }

  return (
    <IconButton
      icon="camera-outline"
      label="Camera"
      variant="tonal"
      size={touchTarget.recording}
      onPress={() => runAction(takePhoto)}
    />
  );
}
