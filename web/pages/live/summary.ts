import { getInitials } from '@core/format/initials';
import {
  formatAltitude,
  formatCountWithNoun,
  getAltitudeParts,
  getDistanceParts,
  getDurationParts,
  type Quantity,
} from '@core/format/quantity';
import { EMPTY_TOTALS, sumTotals } from '@core/track/totals';
import type { Units } from '@core/units';
import {
  mdiBattery,
  mdiBatteryAlertVariantOutline,
  mdiCircleMedium,
  mdiImageFilterHdr,
  mdiWifiOff,
} from '@mdi/js';

import { createElement, createIcon, getElement, replaceContent, setText } from '../../dom/elements';
import type { LiveData, LiveUpdate } from './liveData';
import type { LiveStatus } from './status';

const LOW_BATTERY_PERCENT = 20;
const WAITING_MESSAGE = 'The map fills in once a day is being recorded and the phone has a signal.';

function createStat(label: string, parts: Quantity[]): HTMLElement {
  const figures = parts.flatMap(({ value, unit }) => [
    value,
    unit !== '' && createElement('small', {}, unit),
  ]);
  return createElement(
    'div',
    {},
    createElement('dt', {}, label),
    createElement('dd', {}, ...figures),
  );
}

function createStats(totals: LiveUpdate['todayTotals'], units: Units): HTMLElement {
  return createElement(
    'dl',
    { class: 'stats' },
    createStat('Distance', [getDistanceParts(totals.distanceM, units)]),
    createStat('Moving', getDurationParts(totals.movingTimeS)),
    createStat('Climb', [getAltitudeParts(totals.climbM, units)]),
  );
}

/** `label` names the value for a screen reader, as the icon does on screen. */
function createValueChip(label: string, iconPath: string, value: string): HTMLElement {
  const attributes = {
    class: 'chip',
    role: 'img',
    'aria-label': `${label} ${value}`,
    title: label,
  };
  return createElement('span', attributes, createIcon(iconPath), value);
}

function createBatteryChip(percent: number): HTMLElement {
  const iconPath = percent <= LOW_BATTERY_PERCENT ? mdiBatteryAlertVariantOutline : mdiBattery;
  return createValueChip('Battery', iconPath, `${Math.round(percent)}%`);
}

function createChips(update: LiveUpdate, status: LiveStatus, units: Units): HTMLElement {
  const altM = update.position?.altM ?? null;
  return createElement(
    'div',
    { class: 'chips' },
    createElement(
      'span',
      { class: status.isFresh ? 'chip accent' : 'chip' },
      createIcon(mdiCircleMedium),
      `Last seen ${status.fixAge}`,
    ),
    update.batteryPercent !== null && createBatteryChip(update.batteryPercent),
    altM !== null && createValueChip('Altitude', mdiImageFilterHdr, formatAltitude(altM, units)),
  );
}

function renderTripTotals({ update, snapshot }: LiveData, units: Units): void {
  const dayCount = snapshot.today?.dayNumber ?? 0;
  const parts = [snapshot.earlierTotals, update.todayTotals];
  const totals = sumTotals(parts.map((part) => ({ ...EMPTY_TOTALS, ...part })));
  const heading = `Whole trip, ${formatCountWithNoun(dayCount, 'day')}`;
  const content =
    dayCount > 1 ? [createElement('h2', {}, heading), createStats(totals, units)] : [];
  replaceContent(getElement('trip-totals'), ...content);
}

export function renderSummary(data: LiveData, status: LiveStatus, units: Units): void {
  setText(getElement('avatar'), getInitials(status.name));
  setText(getElement('headline'), status.headline);
  setText(getElement('subtitle'), status.subtitle);
  document.title = `${status.headline} · Daymark`;

  const hasFigures = status.fixAge !== null || data.todayLines.length > 0;
  const details = hasFigures
    ? [
        status.fixAge !== null && createChips(data.update, status, units),
        createElement('h2', {}, status.dayHeading),
        createStats(data.update.todayTotals, units),
      ]
    : [data.update.state === 'waiting' && createElement('p', { class: 'hint' }, WAITING_MESSAGE)];
  replaceContent(getElement('summary-details'), ...details);
  renderTripTotals(data, units);
}

export function renderConnection(isConnected: boolean): void {
  const container = getElement('connection');
  const cause = navigator.onLine ? 'Can’t reach Daymark.' : 'You’re offline.';
  const message = isConnected ? '' : `${cause} The map will catch up by itself.`;
  if (container.textContent === message) return;
  replaceContent(
    container,
    !isConnected && createElement('p', { class: 'banner' }, createIcon(mdiWifiOff), message),
  );
}
