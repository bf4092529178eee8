import { filterByStatus, type Photo } from '@core/photo/photo';
import type { Position } from '@core/position';
import { navigateBack } from '@features/shell/navigateBack';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { type ReactElement, useState } from 'react';

import { MissingPhotoScreen } from './MissingPhotoScreen';
import { PhotoPlacement } from './PhotoPlacement';
import { useTripPhotos } from './useTripPhotos';

interface PlacePhotoScreenProps {
  tripId: string;
  /** Without it, the screen goes through all of the trip's unplaced photos. */
  photoId?: string;
}

export function PlacePhotoScreen({ tripId, photoId }: PlacePhotoScreenProps): ReactElement {
  const service = useServices().photos;
  const photos = useTripPhotos(tripId);
  const runAction = useRunAction();
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  const [photo, ...remaining] = photoId
    ? photos.filter(({ id }) => id === photoId)
    : filterByStatus(photos, 'unplaced').filter(({ id }) => !skippedIds.includes(id));
  if (!photo) return <MissingPhotoScreen tripId={tripId} />;

  async function savePosition(targets: Photo[], position: Position): Promise<void> {
    for (const target of targets) await service.placePhoto(target, position);
    if (targets.length > remaining.length) navigateBack();
  }

  return (
    <PhotoPlacement
      photo={photo}
      remainingCount={remaining.length}
      onSave={(position) => runAction(() => savePosition([photo], position))}
      onSaveAll={(position) => runAction(() => savePosition([photo, ...remaining], position))}
      onSkip={() => setSkippedIds([...skippedIds, photo.id])}
    />
  );
}
