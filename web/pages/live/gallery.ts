import { formatDateTime } from '@core/format/dateTime';
import { formatCount } from '@core/format/quantity';

import { createButton, createElement, getElement, replaceContent } from '../../dom/elements';
import { openPhotoViewer } from '../../photos/photoViewer';
import type { LivePhoto, LiveSnapshot } from './liveData';

const MAX_THUMBNAIL_COUNT = 9;

/** The time on the traveller's clock, not the viewer's. */
function formatCaption(photo: LivePhoto, { today }: LiveSnapshot): string {
  return formatDateTime(Date.parse(photo.takenAt), photo.timeZone ?? today?.timeZone ?? 'UTC');
}

export function viewPhotos(photos: LivePhoto[], index: number, snapshot: LiveSnapshot): void {
  const viewed = photos.map((photo) => ({
    url: photo.url,
    caption: formatCaption(photo, snapshot),
  }));
  openPhotoViewer(viewed, index);
}

export function renderGallery(snapshot: LiveSnapshot): void {
  const { photos } = snapshot;
  const container = getElement('photos');
  if (photos.length === 0) return replaceContent(container);

  const hiddenCount = photos.length - MAX_THUMBNAIL_COUNT;
  const thumbnails = photos.slice(0, MAX_THUMBNAIL_COUNT).map((photo, index) =>
    createButton(
      {},
      () => viewPhotos(photos, index, snapshot),
      createElement('img', {
        loading: 'lazy',
        src: photo.thumbnailUrl,
        alt: `Photo, ${formatCaption(photo, snapshot)}`,
      }),
      index === MAX_THUMBNAIL_COUNT - 1 &&
        hiddenCount > 0 &&
        createElement('span', {}, `+${formatCount(hiddenCount)}`),
    ),
  );
  replaceContent(
    container,
    createElement('h2', {}, 'Photos'),
    createElement('div', { class: 'gallery' }, ...thumbnails),
  );
}
