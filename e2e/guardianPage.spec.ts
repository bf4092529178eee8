import { expectAccessiblePage, triggerPoll } from './harness/browserPages';
import { expect, test } from './harness/fixtures';
import { GuardedTrip } from './harness/guardedTrip';

const POSITION = { lat: 28.18835, lon: 85.44549 };

test('an open Guardian page follows an alert from start to end', async ({
  createAccount,
  createBrowserPage,
}) => {
  const trip = await GuardedTrip.create(await createAccount('Maya'));
  const page = await createBrowserPage();
  await page.goto(trip.pageUrl);
  await expectAccessiblePage(page);

  await trip.sendSos(POSITION);
  await triggerPoll(page);
  await expect(page.getByText('28.18835° N, 85.44549° E')).toBeVisible();
  await expect(page.locator('.position-dot')).toBeVisible();
  await expectAccessiblePage(page);

  await page.getByRole('button', { name: 'I’ve seen this' }).click();
  await expect(page.getByText('You’ve seen this')).toBeVisible();

  await trip.resolveSos();
  await triggerPoll(page);
  await expect(page.getByRole('heading', { name: 'Maya is OK' })).toBeVisible();
  await expect(page.locator('.position-dot')).toBeHidden();
});

test('the Guardian page works without JavaScript', async ({ createAccount, browser }) => {
  const trip = await GuardedTrip.create(await createAccount('Maya'));
  await trip.sendSos(POSITION);
  const page = await browser.newPage({ javaScriptEnabled: false });
  await page.goto(trip.pageUrl);
  await expect(page.getByText('28.18835° N, 85.44549° E')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Open in maps' })).toBeVisible();

  await page.getByRole('button', { name: 'I’ve seen this' }).click();
  await expect(page.getByText('You’ve seen this')).toBeVisible();

  await page.getByText('Stop messages about Maya').click();
  await page.getByRole('button', { name: 'Stop being a Guardian' }).click();
  await expect(page.getByRole('heading', { name: 'You’ve declined' })).toBeVisible();
  await page.close();
});

test('the Guardian page says when it cannot update', async ({ account, createBrowserPage }) => {
  const trip = await GuardedTrip.create(account);
  const page = await createBrowserPage();
  await page.goto(trip.pageUrl);

  await page.route('**/guardian/*', (route) => route.abort());
  await triggerPoll(page);

  await expect(page.getByText('This page can’t update just now')).toBeVisible();
});
