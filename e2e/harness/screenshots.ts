import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import { BUILD_DIRECTORY } from '../../dev/launcher/paths';

const SCREENSHOT_DIRECTORY = path.join(BUILD_DIRECTORY, 'screenshots');

/** The path of NAME.EXTENSION, in a directory that exists. */
export function getScreenshotPath(name: string, extension = 'png') {
  mkdirSync(SCREENSHOT_DIRECTORY, { recursive: true });
  return path.join(SCREENSHOT_DIRECTORY, `${name}.${extension}`);
}

/** React commits after one frame, and a map starts loading in the effect that follows. */
export function waitForFrames(page: Page) {
  const frame = page.frames().at(-1)!;
  return frame.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

/** Waits until fonts and thumbnails have loaded and every visible map has been drawn. */
export async function waitUntilDrawn(page: Page) {
  const frame = page.frames().at(-1)!;
  await frame.evaluate(async () => void (await document.fonts.ready));
  await waitForFrames(page);
  const busyMaps = frame.locator('.maplibregl-map[aria-busy="true"]:visible');
  await expect(busyMaps).toHaveCount(0, { timeout: 90_000 });
  // A test may be holding a download on purpose, so a timeout is not a failure.
  const busyThumbnails = frame.locator('[aria-hidden][aria-busy="true"]:visible');
  await expect(busyThumbnails)
    .toHaveCount(0, { timeout: 10_000 })
    .catch(() => undefined);
  await waitForFrames(page);
}

/**
 * Switches the colour scheme and waits until the app has rendered it. Chromium omits the change
 * event if a render reads the media query first, so a missed switch is reverted and repeated.
 */
export async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  const previousScheme = colorScheme === 'dark' ? 'light' : 'dark';
  const staleApp = page.frames().at(-1)!.locator(`[data-color-scheme="${previousScheme}"]`);
  await expect(async () => {
    await page.emulateMedia({ colorScheme });
    await waitForFrames(page);
    try {
      await expect(staleApp).toHaveCount(0, { timeout: 3000 });
    } catch (error) {
      await page.emulateMedia({ colorScheme: previousScheme });
      await waitForFrames(page);
      throw error;
    }
  }).toPass({ timeout: 60_000 });
}

/** Writes build/screenshots/NAME-light.png and NAME-dark.png, scrolled to `target`. */
export async function capturePage(page: Page, name: string, target?: Locator) {
  await target?.scrollIntoViewIfNeeded();
  for (const colorScheme of ['light', 'dark'] as const) {
    await setColorScheme(page, colorScheme);
    await waitUntilDrawn(page);
    const file = getScreenshotPath(`${name}-${colorScheme}`);
    await page.screenshot({ path: file, animations: 'disabled' });
  }
  await setColorScheme(page, 'light');
}
