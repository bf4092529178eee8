import { range } from 'd3-array';

import { LANGTANG_TRIP_NAME, loadLangtangTrip } from '../dev/demo/langtangTrip';
import { getFigure, openTrip, pressButton } from './harness/actions';
import { createDatedPhoto } from './harness/datedPhoto';
import { expect, test } from './harness/fixtures';
import { fetchPhotos } from './harness/photos';
import { expectPaywall, grantPro, scrollToStats, subscribeToPro } from './harness/pro';
import { fetchTrip } from './harness/serverTrips';

test('the 21st imported photo opens the paywall and loses nothing', async ({
  page,
  phone,
  account,
}) => {
  await loadLangtangTrip(account);
  const { startedAt, timeZone } = (await fetchTrip(account))!.days[0];
  const files = range(21).map((index) =>
    createDatedPhoto(`photo-${index}`, Date.parse(startedAt) + index * 300_000, timeZone),
  );
  await phone.launchApp({ account });
  await openTrip(page, LANGTANG_TRIP_NAME);
  await expect(page.getByRole('img', { name: 'Day 1', exact: true })).toBeVisible();

  await phone.chooseFiles(() => pressButton(page, 'Import photos'), files);
  await expectPaywall(page);
  await pressButton(page, 'Close');
  await expect(page.getByText('1 photo waiting for Pro')).toBeVisible();
  await expect.poll(() => fetchPhotos(account)).toHaveLength(20);

  await phone.restartApp('/pro?reason=photos');
  await subscribeToPro(page);
  await expect.poll(() => fetchPhotos(account)).toHaveLength(21);
});

test('a purchase that could not be verified starts Pro after a restart', async ({
  page,
  phone,
  account,
}) => {
  await page.route('**/entitlements/verify', (route) => route.abort());
  await phone.launchApp({ account, path: '/pro' });
  await pressButton(page, /^Subscribe for/);
  await expect(page.getByText('Confirming your purchase')).toBeVisible();

  await phone.setState({ isOnline: false });
  await page.unrouteAll();
  await phone.restartApp('/settings');
  await phone.setState({ isOnline: true });
  await expect(page.getByText(/^Yearly plan, paid until/)).toBeVisible();
});

test('a purchase of another account is not restored', async ({
  page,
  phone,
  account,
  createAccount,
}) => {
  const receiptToken = await grantPro(await createAccount());
  await phone.launchApp({ account, path: '/pro', state: { receiptToken } });
  await pressButton(page, 'Restore purchases');
  await expect(page.getByText('Bought for another account')).toBeVisible();
});

test('trip stats unlock with Pro, stay offline, and lock when Pro ends', async ({
  page,
  phone,
  account,
}) => {
  await loadLangtangTrip(account);
  await phone.launchApp({ account });
  await openTrip(page, LANGTANG_TRIP_NAME);
  await scrollToStats(page);
  await pressButton(page, 'Unlock with Pro');
  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await subscribeToPro(page);
  const record = getFigure(page, /^Farthest · day 2 \d+\.\d km$/);
  await expect(record).toBeVisible();
  await page.getByRole('slider', { name: 'Elevation profile' }).click();
  await expect(page.getByText(/^Day 2 · [\d,]+ m at \d+\.\d km$/)).toBeVisible();

  await phone.setState({ isOnline: false });
  await phone.restartApp();
  await openTrip(page, LANGTANG_TRIP_NAME);
  await scrollToStats(page);
  await expect(record).toBeVisible();

  await phone.advanceClock(32 * 86_400);
  await expect(page.getByRole('button', { name: 'Unlock with Pro' })).toBeVisible();
});
