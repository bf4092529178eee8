import { writeGpx } from '@core/gpx/writeGpx';
import { expect, type Page } from '@playwright/test';

import type { PlaybackTrack } from '../../dev/simulator/playbackTrack';
import { openTab, pressButton } from './actions';
import type { Phone } from './phone';

export const LANGTANG_ROUTE_NAME = 'Langtang Valley Trek';

export function createGpxFile(text: string, name = 'route.gpx') {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(text) };
}

/** `track` as a recording that started at `startMs`. */
export function writeTrackGpx({ name, samples }: PlaybackTrack, startMs = Date.UTC(2024, 4, 6, 7)) {
  const points = samples.map((sample) => ({
    ...sample,
    segmentIndex: 0,
    timeMs: startMs + sample.elapsedMs,
  }));
  return writeGpx(name, [{ name, points }]);
}

/** From any tab. Ends on the import screen. */
export async function pickGpxFile(phone: Phone, text: string) {
  await openTab(phone.page, 'Routes');
  await phone.chooseFiles(() => pressButton(phone.page, 'Import GPX'), createGpxFile(text));
}

/** As another app does with "Open with". */
export function openGpxFile(page: Page, text: string) {
  return page.evaluate(
    (content) =>
      window.daymarkSimulator!.incomingDocuments.openFile(new File([content], 'shared.gpx')),
    text,
  );
}

/** From any tab. */
export async function openRoute(page: Page, name: string) {
  await openTab(page, 'Routes');
  await page.getByRole('textbox', { name: 'Search routes' }).fill(name);
  await page.getByRole('button', { name }).click();
  await page.getByRole('heading', { name: 'Closures' }).waitFor();
}

/** From a route's screen, with no trip under way. Ends on Record. */
export async function followOnNewTrip(page: Page) {
  await pressButton(page, 'Follow');
  await pressButton(page, 'Create trip');
  await expect(page.getByRole('tab', { name: 'Record' })).toHaveAttribute('aria-selected', 'true');
}
