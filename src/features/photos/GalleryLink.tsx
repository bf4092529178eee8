import { formatCountWithNoun } from '@core/format/quantity';
import type { Photo } from '@core/photo/photo';
import { Chip } from '@ui/Chip';
import type { ReactElement } from 'react';

import { openGallery } from './photoNavigation';
import { summarizePendingPhotos } from './photoStatus';

/** Opens the gallery from Trip detail. */
export function GalleryLink({ photos }: { photos: readonly Photo[] }): ReactElement | null {
  const [firstPhoto] = photos;
  if (!firstPhoto) return null;
  const parts = [formatCountWithNoun(photos.length, 'photo'), summarizePendingPhotos(photos)];
  return (
    <Chip
      icon="image-multiple-outline"
      label={parts.filter(Boolean).join(' · ')}
      onPress={() => openGallery(firstPhoto.tripId)}
    />
  );
}
