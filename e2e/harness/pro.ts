import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@core/durations';
import { expect, type Page } from '@playwright/test';

import type { ApiSession } from '../../dev/demo/apiSession';
import { pressButton } from './actions';

const MONTH_MS = 30 * DAY_MS;

/** Buys Pro for the account through the API, and resolves to the receipt's token. */
export async function grantPro({ api, server }: ApiSession, durationMs = MONTH_MS) {
  const token = JSON.stringify({
    fakeProductId: 'pro_monthly',
    transactionId: randomUUID(),
    expiresAtMs: Math.round(await server.getNowMs()) + durationMs,
  });
  await api.send({
    endpoint: 'POST /entitlements/verify',
    body: { store: 'appStore', token },
    acknowledgement: { field: 'isPro' },
  });
  return token;
}

export function expectPaywall(page: Page) {
  return expect(page.getByRole('heading', { name: 'Keep the whole journey' })).toBeVisible();
}

/** From the paywall. Ends on the screen that opened it. */
export async function subscribeToPro(page: Page) {
  await pressButton(page, /^Subscribe for/);
  await expect(page.getByText('You have Daymark Pro')).toBeVisible();
  await pressButton(page, 'Continue');
}

export function getTripModeSwitch(page: Page) {
  return page.getByRole('switch', { name: 'Trip mode' });
}

/** From Trips with no trip under way. Ends on Record. */
export async function createTripInTripMode(page: Page, name: string) {
  await pressButton(page, 'Start a trip');
  await page.getByRole('textbox', { name: 'Trip name' }).fill(name);
  await getTripModeSwitch(page).click();
  await pressButton(page, 'Create trip');
}

/** Scrolls a short trip's screen until the stats are at the top. */
export async function scrollToStats(page: Page) {
  const heading = page.getByRole('heading', { name: 'Trip stats' });
  await heading.evaluate((element: HTMLElement) => {
    element.style.scrollMarginTop = '120px';
    element.scrollIntoView();
  });
}

export function waitForReel(page: Page) {
  return expect(page.getByText('Your reel is ready')).toBeVisible({ timeout: 300_000 });
}
