import { formatCountWithNoun } from '@core/format/quantity';
import { FREE_IMPORT_LIMIT } from '@core/photo/importLimit';
import { filterByStatus, type Photo } from '@core/photo/photo';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { Banner } from '@ui/Banner';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { openPhotoPaywall, openPlacement } from './photoNavigation';
import { PHOTO_STATUS_APPEARANCES } from './photoStatus';

interface GalleryNoticesProps {
  tripId: string;
  photos: readonly Photo[];
}

function formatPhotoCount(photos: readonly Photo[]): string {
  return formatCountWithNoun(photos.length, 'photo');
}

/** What the photos that are not uploaded are waiting for. */
export function GalleryNotices({ tripId, photos }: GalleryNoticesProps): ReactElement {
  const services = useServices();
  const runAction = useRunAction();
  const isOnline = useStore(services.sync.store, (state) => state.isOnline);
  const refused = filterByStatus(photos, 'refused');
  const unplaced = filterByStatus(photos, 'unplaced');
  const needsPro = filterByStatus(photos, 'needsPro');
  const queued = filterByStatus(photos, 'queued');
  return (
    <>
      {refused.length > 0 && (
        <Banner
          {...PHOTO_STATUS_APPEARANCES.refused}
          title={`${formatPhotoCount(refused)} not uploaded`}
          message={`${refused[0]?.refusalCause} Still saved on this phone.`}
          action={{
            label: 'Retry',
            onPress: () => runAction(() => Promise.all(refused.map(services.photos.retryPhoto))),
          }}
        />
      )}
      {unplaced.length > 0 && (
        <Banner
          {...PHOTO_STATUS_APPEARANCES.unplaced}
          title={`${formatPhotoCount(unplaced)} to place`}
          message="Kept on this phone until you show us where you were."
          action={{ label: 'Place', onPress: () => openPlacement(tripId) }}
        />
      )}
      {needsPro.length > 0 && (
        <Banner
          icon={PHOTO_STATUS_APPEARANCES.needsPro.icon}
          title={`${formatPhotoCount(needsPro)} waiting for Pro`}
          message={`You can import ${FREE_IMPORT_LIMIT} a trip for free. The rest stay on this phone.`}
          action={{ label: 'See Pro', onPress: openPhotoPaywall }}
        />
      )}
      {queued.length > 0 && (
        <Banner
          {...PHOTO_STATUS_APPEARANCES.queued}
          message={
            isOnline
              ? `Uploading ${formatPhotoCount(queued)}.`
              : `${formatPhotoCount(queued)} will upload when you have signal.`
          }
        />
      )}
    </>
  );
}
