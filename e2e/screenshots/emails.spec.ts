import { DAY_MS } from '@core/durations';

import { expect, test } from '../harness/fixtures';
import { GuardedTrip } from '../harness/guardedTrip';
import { capturePage } from '../harness/screenshots';

const EMAIL_SIZES = { narrow: { width: 320, height: 1150 }, wide: { width: 720, height: 1000 } };

async function captureEmail(page, message, name) {
  await page.setContent(message.html);
  for (const [sizeName, size] of Object.entries(EMAIL_SIZES)) {
    await page.setViewportSize(size);
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(size.width);
    await capturePage(page, `email-${name}-${sizeName}`);
  }
}

test('every e-mail, with long names', async ({ createAccount, createBrowserPage, server }) => {
  const page = await createBrowserPage();
  const account = await createAccount('Wilhelmina Featherstonehaugh-Smythe');
  const [signInMessage] = await server.listMessages(account.user.email!);
  await captureEmail(page, signInMessage, 'sign-in');

  const trip = await GuardedTrip.create(account, 'The very long way round to John o’ Groats');
  await captureEmail(page, await trip.waitForMessage('Guardian'), 'invitation');
  await trip.sendSos({ lat: -28.18835, lon: -125.44549 });
  await captureEmail(page, await trip.waitForMessage('SOS'), 'sos');
  await trip.resolveSos();
  await captureEmail(page, await trip.waitForMessage('is OK'), 'resolved');
  await server.advanceClockTo((await server.getNowMs()) + DAY_MS + 60_000);
  await captureEmail(page, await trip.waitForMessage('No contact'), 'no-contact');
  await account.api.send({ endpoint: 'DELETE /me', acknowledgement: { field: 'id' } });
  await server.advanceClockTo((await server.getNowMs()) + 60_000);
  await captureEmail(page, await trip.waitForMessage('deleted'), 'account-deleted');
});
