import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { PHONE_SIZE } from '../../dev/browser/pageContract';
import { capturePage } from './screenshots';

export const PAGE_SIZES = { phone: PHONE_SIZE, desktop: { width: 1280, height: 860 } };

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

/** Captures NAME-phone and NAME-desktop, light and dark. */
export async function capturePageSizes(page: Page, name: string) {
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
