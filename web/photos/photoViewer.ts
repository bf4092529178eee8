import { formatCount } from '@core/format/quantity';
import { mdiChevronLeft, mdiChevronRight, mdiClose } from '@mdi/js';

import { createElement, createIconButton } from '../dom/elements';

const MIN_SWIPE_PX = 50;

export interface ViewedPhoto {
  url: string;
  caption: string;
}

/** Opens a full-screen viewer. The page's styles import `photoViewer.css`. */
export function openPhotoViewer(photos: readonly ViewedPhoto[], initialIndex: number): void {
  let index = initialIndex;
  const frame = createElement('div', { class: 'viewer-frame' });
  const caption = createElement('p', { 'aria-live': 'polite' });
  const previousButton = createIconButton('Previous photo', mdiChevronLeft, () => showOffset(-1));
  const nextButton = createIconButton('Next photo', mdiChevronRight, () => showOffset(1));
  const dialog = createElement(
    'dialog',
    { class: 'viewer', 'aria-label': 'Photos' },
    createIconButton('Close', mdiClose, () => dialog.close()),
    frame,
    createElement('div', { class: 'viewer-bar' }, previousButton, caption, nextButton),
  );

  function showOffset(offset: number): void {
    index = (index + offset + photos.length) % photos.length;
    const photo = photos[index];
    if (!photo) return;
    const image = createElement('img', { src: photo.url, alt: `Photo, ${photo.caption}` });
    image.draggable = false;
    image.addEventListener('error', () =>
      image.replaceWith('This photo didn’t load. Check your connection and open it again.'),
    );
    frame.replaceChildren(image);
    caption.replaceChildren(
      createElement('strong', {}, photo.caption),
      `${formatCount(index + 1)} of ${formatCount(photos.length)}`,
    );
  }

  let swipeStartX = 0;
  frame.addEventListener('pointerdown', (event) => (swipeStartX = event.clientX));
  frame.addEventListener('pointerup', (event) => {
    const distancePx = event.clientX - swipeStartX;
    if (Math.abs(distancePx) >= MIN_SWIPE_PX) showOffset(-Math.sign(distancePx));
  });
  dialog.addEventListener('keydown', (event) => {
    if (event.key === 'ArrowLeft') showOffset(-1);
    if (event.key === 'ArrowRight') showOffset(1);
  });
  dialog.addEventListener('close', () => dialog.remove());

  previousButton.hidden = nextButton.hidden = photos.length < 2;
  showOffset(0);
  document.body.append(dialog);
  dialog.showModal();
}
