import { writeFile } from 'node:fs/promises';

import AxeBuilder from '@axe-core/playwright';
import { loadImage } from '@napi-rs/canvas';
import { expect, type Page } from '@playwright/test';

import { PHONE_SIZE } from '../../dev/browser/pageContract';
import { concatenateImages, SMALL_VIEWPORT } from './displayMatrix';
import { capturePage, getScreenshotPath, waitUntilDrawn } from './screenshots';

const PAGE_SIZES = { phone: PHONE_SIZE, desktop: { width: 1280, height: 860 } };

const MATRIX_DISPLAYS = [
  { size: SMALL_VIEWPORT, textPercent: 100, colorScheme: 'dark' },
  { size: PAGE_SIZES.phone, textPercent: 200, colorScheme: 'light' },
  { size: PAGE_SIZES.desktop, textPercent: 100, colorScheme: 'light' },
] as const;

/** Runs axe on one of the server's pages at both sizes, light and dark. */
export async function expectAccessiblePage(page: Page) {
  for (const [sizeName, size] of Object.entries(PAGE_SIZES)) {
    await page.setViewportSize(size);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      const { violations } = await new AxeBuilder({ page }).analyze();
      const findings = violations.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html}`),
      );
      expect(findings, `${sizeName}, ${colorScheme}`).toEqual([]);
    }
  }
}

/** Sets the size of `1rem`, as a browser's text size setting does. */
export function setTextSize(page: Page, percent: number) {
  return page.evaluate((size) => {
    document.documentElement.style.fontSize = size;
  }, `${percent}%`);
}

async function capturePageMatrix(page: Page, name: string) {
  const images = [];
  for (const { size, textPercent, colorScheme } of MATRIX_DISPLAYS) {
    await page.setViewportSize(size);
    await page.emulateMedia({ colorScheme });
    await setTextSize(page, textPercent);
    await waitUntilDrawn(page);
    images.push(await loadImage(await page.screenshot({ animations: 'disabled' })));
  }
  await page.setViewportSize(PAGE_SIZES.phone);
  await writeFile(getScreenshotPath(`${name}-matrix`), await concatenateImages(images));
}

/** Captures NAME-phone and NAME-desktop, light and dark, or with `SCREENSHOT_MATRIX` one sheet. */
export async function capturePageSizes(page: Page, name: string) {
  if (process.env.SCREENSHOT_MATRIX) return capturePageMatrix(page, name);
  for (const [sizeName, size] of Object.entries(PAGE_SIZES)) {
    await page.setViewportSize(size);
    await capturePage(page, `${name}-${sizeName}`);
  }
  await page.setViewportSize(PAGE_SIZES.phone);
}

/** Makes the live page poll now, as it does when the connection returns. */
export function triggerPoll(page: Page) {
  return page.evaluate(() => dispatchEvent(new Event('online')));
}

/** Polls, waits until the page shows `text`, and captures it. */
export async function capturePageState(page: Page, text: string | RegExp, name: string) {
  await triggerPoll(page);
  await expect(page.getByText(text).first()).toBeVisible();
  await capturePageSizes(page, name);
}

export function getPositionDot(page: Page) {
  return page.getByRole('img', { name: /’s position/ });
}
