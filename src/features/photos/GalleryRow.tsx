import { formatCountWithNoun } from '@core/format/quantity';
import type { Photo } from '@core/photo/photo';
import { ListGroup } from '@ui/ListGroup';
import { ListRow } from '@ui/ListRow';
import { radii } from '@ui/tokens';
import type { ReactElement } from 'react';

import { openGallery } from './photoNavigation';
import { summarizePendingPhotos } from './photoStatus';
import { PhotoThumbnail } from './PhotoThumbnail';

/** Opens the gallery from Trip detail. */
export function GalleryRow({ photos }: { photos: readonly Photo[] }): ReactElement | null {
  const newest = photos.at(-1);
  if (!newest) return null;
  return (
    <ListGroup>
      <ListRow
        leading={<PhotoThumbnail photo={newest} size={40} radius={radii.sm} />}
        title={formatCountWithNoun(photos.length, 'photo')}
        subtitle={summarizePendingPhotos(photos) ?? 'See them all'}
        onPress={() => openGallery(newest.tripId)}
      />
    </ListGroup>
  );
}
