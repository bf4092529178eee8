import { mdiCheck, mdiExportVariant } from '@mdi/js';

import { createIcon, getElement, replaceContent } from '../../dom/elements';

/** Opens the system's share sheet, or else copies the link. Stays hidden where neither exists. */
export function bindShareButton(): void {
  const button = getElement('share');
  const url = button.dataset.url ?? '';
  const hasShareSheet = 'share' in navigator;

  function copyLink(): void {
    navigator.clipboard.writeText(url).then(
      () => replaceContent(button, createIcon(mdiCheck), 'Link copied'),
      () => replaceContent(button, 'Copy the address above'),
    );
  }

  function shareLink(): void {
    navigator.share({ title: document.title, url }).catch((error: Error) => {
      if (error.name !== 'AbortError') copyLink();
    });
  }

  button.prepend(createIcon(mdiExportVariant));
  button.addEventListener('click', hasShareSheet ? shareLink : copyLink);
  button.hidden = !isSecureContext;
}
