import { capturePageState, triggerPoll } from '../harness/browserPages';
import { expect, test } from '../harness/fixtures';
import { GuardedTrip } from '../harness/guardedTrip';

function captureState(page, text, name) {
  return capturePageState(page, text, `guardian-page-${name}`);
}

test('Guardian page', async ({ createAccount, createBrowserPage }) => {
  const trip = await GuardedTrip.create(await createAccount('Maya'));
  const page = await createBrowserPage();
  await page.goto(trip.pageUrl);
  await captureState(page, 'Will you be', 'invitation');
  await page.getByRole('button', { name: 'Yes, I’ll be the Guardian' }).click();
  await captureState(page, 'No alerts', 'no-alert');

  await trip.sendSos({ lat: 28.18835, lon: 85.44549 });
  await triggerPoll(page);
  await expect(page.locator('.position-dot')).toBeVisible();
  await captureState(page, 'Alert open', 'alert');
  await page.getByRole('button', { name: 'I’ve seen this' }).click();
  await expect(page.locator('.position-dot')).toBeVisible();
  await captureState(page, 'You’ve seen this', 'seen');

  await trip.resolveSos();
  await captureState(page, 'Alert over', 'resolved');
  await page.getByText('Stop messages about').click();
  await page.getByRole('button', { name: 'Stop being a Guardian' }).click();
  await captureState(page, 'You’ve declined', 'declined');
});

test('Guardian page with long names and no position', async ({
  createAccount,
  createBrowserPage,
}) => {
  const account = await createAccount('A traveller with a very long name indeed');
  const trip = await GuardedTrip.create(account, 'The very long way round to John o’ Groats');
  await trip.sendSos(null);
  const page = await createBrowserPage();
  await page.goto(trip.pageUrl);
  await captureState(page, 'No position is known', 'no-position');
});
