import type { Photo } from '@core/photo/photo';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { Banner } from '@ui/Banner';
import type { ReactElement } from 'react';

import { openPhotoPaywall, openPlacement } from './photoNavigation';
import { PHOTO_STATUS_APPEARANCES } from './photoStatus';

/** Why a photo is not uploaded, and what the user can do about it. */
export function PhotoStatusBanner({ photo }: { photo: Photo }): ReactElement | null {
  const { photos } = useServices();
  const runAction = useRunAction();
  if (photo.status === 'uploaded') return null;
  const { label, icon, tone } = PHOTO_STATUS_APPEARANCES[photo.status];
  const actions = {
    refused: { label: 'Retry', onPress: () => runAction(() => photos.retryPhoto(photo)) },
    unplaced: { label: 'Place', onPress: () => openPlacement(photo.tripId, photo.id) },
    needsPro: { label: 'See Pro', onPress: openPhotoPaywall },
    queued: undefined,
  };
  return (
    <Banner
      icon={icon}
      tone={tone}
      title={label}
      message={photo.refusalCause ?? 'Saved on this phone.'}
      action={actions[photo.status]}
    />
  );
}
