import { writeFile } from 'node:fs/promises';

import { createCanvas, type Image, loadImage } from '@napi-rs/canvas';
import type { Locator, Page } from '@playwright/test';
import { MAX_FONT_SCALE } from '@ui/tokens';
import { max, sum } from 'd3-array';

import { getScreenshotPath, setColorScheme, waitForFrames, waitUntilDrawn } from './screenshots';

export const SMALL_VIEWPORT = { width: 360, height: 640 };
const LARGE_VIEWPORT = { width: 430, height: 932 };
const GAP_PX = 12;

interface Display {
  viewport: { width: number; height: number };
  fontScale: number;
  colorScheme: 'light' | 'dark';
}

const DISPLAYS: Display[] = [
  { viewport: LARGE_VIEWPORT, fontScale: 1, colorScheme: 'dark' },
  { viewport: LARGE_VIEWPORT, fontScale: MAX_FONT_SCALE, colorScheme: 'light' },
  { viewport: SMALL_VIEWPORT, fontScale: 1, colorScheme: 'light' },
  { viewport: SMALL_VIEWPORT, fontScale: MAX_FONT_SCALE, colorScheme: 'dark' },
];

/**
 * Writes NAME-matrix.png: the screen at both phone sizes and both text sizes, side by side.
 * `scrollTarget` is an element to scroll to, or the fraction of its range to scroll every list by.
 */
export async function captureMatrix(page: Page, name: string, scrollTarget?: Locator | number) {
  const viewport = page.viewportSize()!;
  const images = [];
  for (const display of DISPLAYS) {
    await setDisplay(page, display);
    if (typeof scrollTarget === 'number') await scrollLists(page, scrollTarget);
    else await scrollTarget?.scrollIntoViewIfNeeded();
    await waitUntilDrawn(page);
    images.push(await loadImage(await page.screenshot({ animations: 'disabled' })));
  }
  await setDisplay(page, { viewport, fontScale: 1, colorScheme: 'light' });
  await writeFile(getScreenshotPath(`${name}-matrix`), await concatenateImages(images));
}

export function showSmallPhoneWithLargeText(page: Page) {
  return setDisplay(page, {
    viewport: SMALL_VIEWPORT,
    fontScale: MAX_FONT_SCALE,
    colorScheme: 'light',
  });
}

async function setDisplay(page: Page, { viewport, fontScale, colorScheme }: Display) {
  await page.setViewportSize(viewport);
  await setColorScheme(page, colorScheme);
  await page.evaluate((state) => window.daymarkSimulator!.display.setState(state), { fontScale });
  await waitForFrames(page);
}

async function scrollLists(page: Page, scrollRatio: number) {
  await page.locator('div').evaluateAll((elements, ratio) => {
    for (const element of elements) {
      if (getComputedStyle(element).overflowY !== 'auto') continue;
      element.scrollTop = (element.scrollHeight - element.clientHeight) * ratio;
    }
  }, scrollRatio);
}

export function concatenateImages(images: Image[]) {
  const width = sum(images, (image) => image.width + GAP_PX) - GAP_PX;
  const canvas = createCanvas(
    width,
    max(images, (image) => image.height)!,
  );
  const context = canvas.getContext('2d');
  let x = 0;
  for (const image of images) {
    context.drawImage(image, x, 0);
    x += image.width + GAP_PX;
  }
  return canvas.encode('png');
}
