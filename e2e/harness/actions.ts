import { expect, type Locator, type Page } from '@playwright/test';

import type { ServerControl } from '../../dev/simulator/serverControl';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** A figure by its spoken text, such as `Distance 2.0 km`. Covered screens are left out. */
export function getFigure(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('group', { name, exact: true });
}

/** A row of the timeline on the trip's screen. */
export function getDayRow(page: Page, dayNumber: number) {
  const number = page.getByRole('img', { name: `Day ${dayNumber}`, exact: true });
  return page.getByRole('button').filter({ has: number });
}

/** From the first sign-in screen. */
export async function signInByEmail(page: Page, server: ServerControl, email: string) {
  await pressButton(page, 'Continue with e-mail');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await pressButton(page, 'Send code');
  const codeField = page.getByRole('textbox', { name: 'Six-digit code' });
  await codeField.waitFor();
  await codeField.fill((await server.findSignInCode(email))!.code);
}

/** From Trips or Record with no trip under way. Ends on Record. */
export async function createTrip(page: Page, name: string) {
  await pressButton(page, 'Start a trip');
  await page.getByRole('textbox', { name: 'Trip name' }).fill(name);
  await pressButton(page, 'Create trip');
  await expect(page.getByRole('tab', { name: 'Record' })).toHaveAttribute('aria-selected', 'true');
}

/** From any tab. */
export async function openTrip(page: Page, name: string) {
  await openTab(page, 'Trips');
  await page.getByRole('button', { name }).click();
}

export async function startDay(page: Page) {
  await pressButton(page, /^Start day \d+$/);
  await page.getByRole('button', { name: 'End day' }).waitFor();
}

export async function endDay(page: Page) {
  const button = page.getByRole('button', { name: 'End day' });
  await button.hover();
  await page.mouse.down();
  await button.waitFor({ state: 'hidden' });
  await page.mouse.up();
}
