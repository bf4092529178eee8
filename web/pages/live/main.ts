import { createElement, getElement } from '../../dom/elements';
import { bindUnitsSwitch } from '../../dom/unitsSwitch';
import { renderGallery } from './gallery';
import type { LiveData } from './liveData';
import type { LiveMap } from './liveMap';
import { createPanel } from './panel';
import { startPolling } from './polling';
import { renderProfile } from './profileChart';
import { describeStatus } from './status';
import { renderConnection, renderSummary } from './summary';

let data: LiveData | null = null;
let liveMap: LiveMap | null = null;
let serverClockOffsetMs = 0;

const resolveUnits = bindUnitsSwitch(getElement('units'), renderPage);
const panel = createPanel(() => liveMap?.follow(false));

function renderPage(): void {
  if (!data) return;
  const status = describeStatus(data, Date.now() + serverClockOffsetMs);
  const units = resolveUnits(data.snapshot.units);
  renderSummary(data, status, units);
  renderProfile(data.profile, units);
  liveMap?.render(data, status);
}

startPolling(getElement('live').dataset.token ?? '', {
  onData(nextData) {
    if (nextData.snapshot !== data?.snapshot) renderGallery(nextData.snapshot);
    data = nextData;
    serverClockOffsetMs = Date.parse(data.update.serverTime) - Date.now();
    renderConnection(true);
    renderPage();
  },
  onFailure() {
    renderConnection(false);
    renderPage();
  },
  onEnded() {
    // The server renders the ended page. The trip leaves the screen before that request returns.
    document.body.hidden = true;
    document.title = 'Daymark';
    location.reload();
  },
});

// The map's code is most of the page's size, so the figures do not wait for it.
import('./liveMap').then(
  ({ createLiveMap }) => {
    liveMap = createLiveMap(panel.getMapPadding);
    renderPage();
  },
  () => {
    const message = 'The map didn’t load. Check your connection and reload the page.';
    getElement('map').replaceChildren(createElement('p', { class: 'map-unavailable' }, message));
  },
);
