import { expect, type Page } from '@playwright/test';

import type { ServerControl } from '../../dev/simulator/serverControl';
import { createTrip, pressButton, startDay } from './actions';
import { createEmailAddress } from './fixtures';

/** From Record. Names Tom with a 15-minute threshold and a return tomorrow. Resolves to his address. */
export async function addGuardian(page: Page) {
  const contact = createEmailAddress();
  await pressButton(page, 'Add a Guardian');
  await page.getByRole('textbox', { name: 'Name' }).fill('Tom');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(contact);
  await page.getByRole('checkbox', { name: 'Tomorrow' }).click();
  for (let count = 0; count < 3; count += 1) {
    await pressButton(page, 'Decrease minutes without moving');
  }
  await pressButton(page, 'Save Guardian');
  await expect(page.getByRole('button', { name: 'Guardian: Tom' })).toBeVisible();
  return contact;
}

/** From Trips with no trip under way. Resolves to the Guardian's address. */
export async function startGuardedDay(page: Page) {
  await createTrip(page, 'Langtang Valley');
  const contact = await addGuardian(page);
  await startDay(page);
  return contact;
}

/** Presses the SOS handle and drags it along `ratio` of its track, without letting go. */
export async function dragSosHandle(page: Page, ratio: number) {
  const slider = page.getByRole('button', { name: /^Send SOS/ });
  await slider.hover({ position: { x: 28, y: 28 } });
  const { x, y, width } = (await slider.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 28 + (width - 40) * ratio, y + 28, { steps: 30 });
}

export async function slideSos(page: Page, ratio = 1) {
  await dragSosHandle(page, ratio);
  await page.mouse.up();
}

export async function waitForMessage(server: ServerControl, to: string, subject: RegExp) {
  const findMessage = async () =>
    (await server.listMessages(to)).find((message) => subject.test(message.subject));
  await expect.poll(findMessage).toBeDefined();
  return (await findMessage())!;
}

export function getGuardianPageUrl({ text }: { text: string }) {
  return /http\S+\/guardian\/\w+/.exec(text)![0];
}
