import { mdiCheck, mdiContentCopy } from '@mdi/js';

import {
  createElement,
  createIcon,
  createIconButton,
  getElement,
  replaceContent,
} from '../../dom/elements';
import type { AlertMap } from './alertMap';
import { fetchPage, updateRegions } from './regions';

const POLL_INTERVAL_MS = 10_000;

let alertMap: Promise<AlertMap> | undefined;

function addCopyButton(coordinates: HTMLElement): void {
  if (!isSecureContext || coordinates.querySelector('button')) return;
  const text = coordinates.textContent;
  const button = createIconButton('Copy the position', mdiContentCopy, () => {
    void navigator.clipboard.writeText(text).then(() => {
      button.setAttribute('aria-label', 'Position copied');
      replaceContent(button, createIcon(mdiCheck));
    });
  });
  coordinates.append(button);
}

/** The map's code is loaded only when there is a position, so the other states stay light. */
async function showPosition(): Promise<void> {
  const coordinates = document.getElementById('coordinates');
  getElement('map-frame').hidden = !coordinates;
  if (!coordinates) return;
  addCopyButton(coordinates);
  alertMap ??= import('./alertMap').then(({ createAlertMap }) => createAlertMap(getElement('map')));
  const { lat, lon } = coordinates.dataset;
  (await alertMap).setPosition({ lat: Number(lat), lon: Number(lon) });
}

function showConnection(isConnected: boolean): void {
  const status = getElement('connection');
  if (isConnected === !status.hasChildNodes()) return;
  const message = 'This page can’t update just now, so it may be out of date. We’ll keep trying.';
  replaceContent(status, !isConnected && createElement('p', { class: 'banner' }, message));
}

/** The server renders every state, so an update is a newer copy of the page. */
function startPolling(): void {
  let shownPage = document.cloneNode(true) as Document;
  async function refreshPage(): Promise<void> {
    const page = await fetchPage(POLL_INTERVAL_MS);
    showConnection(page !== null);
    if (!page) return;
    updateRegions(shownPage, page);
    shownPage = page;
    await showPosition();
  }
  setInterval(() => void refreshPage(), POLL_INTERVAL_MS);
  addEventListener('online', () => void refreshPage());
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) void refreshPage();
  });
}

startPolling();
void showPosition();
