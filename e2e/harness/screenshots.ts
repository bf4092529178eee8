import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { BUILD_DIRECTORY } from '../../dev/launcher/paths';

const SCREENSHOT_DIRECTORY = path.join(BUILD_DIRECTORY, 'screenshots');

/** The path of NAME.png, in a directory that exists. */
export function getScreenshotPath(name: string) {
  mkdirSync(SCREENSHOT_DIRECTORY, { recursive: true });
  return path.join(SCREENSHOT_DIRECTORY, `${name}.png`);
}

/** Waits until fonts have loaded and every visible map has been drawn. */
export async function waitUntilDrawn(page: Page) {
  const frame = page.frames().at(-1)!;
  await frame.evaluate(async () => {
    await document.fonts.ready;
    // React commits after one frame, and the map starts loading in the effect that follows.
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  });
  const busyMaps = frame.locator('.maplibregl-map[aria-busy="true"]:visible');
  await expect(busyMaps).toHaveCount(0, { timeout: 90_000 });
}

/** Writes build/screenshots/NAME-light.png and NAME-dark.png. */
export async function capturePage(page: Page, name: string) {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitUntilDrawn(page);
    const file = getScreenshotPath(`${name}-${colorScheme}`);
    await page.screenshot({ path: file, animations: 'disabled' });
  }
  await page.emulateMedia({ colorScheme: 'light' });
}
