import { HOUR_MS } from '@core/durations';
import { range } from 'd3-array';

import { createDemoId } from '../../dev/demo/demoId';
import { loadFinishedTrips } from '../../dev/demo/finishedTrips';
import { LANGTANG_TRIP_NAME, loadLangtangTrip } from '../../dev/demo/langtangTrip';
import { loadPassiveLine } from '../../dev/demo/passiveLine';
import { uploadTrip } from '../../dev/demo/uploadTrip';
import { createLangtangAscent } from '../../dev/simulator/demoTracks';
import { endDay, openTrip, pressButton, startDay } from '../harness/actions';
import { captureMatrix } from '../harness/displayMatrix';
import { expect, test } from '../harness/fixtures';
import { createTripInTripMode, getTripModeSwitch, grantPro } from '../harness/pro';

function createHillyDays(dayCount: number) {
  const getVertex = (step: number) => ({
    lat: 42 + step * 0.002 + Math.sin(step * 0.7) * 0.001,
    lon: -1,
    altM: 900 + 250 * Math.sin(step / 31) + 40 * Math.sin(step * 1.3),
  });
  return range(dayCount).map((day) => ({ vertices: range(day * 3, day * 3 + 4).map(getVertex) }));
}

test('paywall', async ({ page, phone, account, createAccount }) => {
  await phone.launchApp({ account, path: '/pro?reason=stats', state: { isOnline: false } });
  await phone.captureScreen('paywall-offline', 'Can’t reach the store');
  await phone.setState({ isOnline: true, purchaseOutcome: 'cancelled' });
  await phone.captureScreen('paywall', /^Save \d+%/);
  await captureMatrix(page, 'paywall-end', 1);
  await pressButton(page, /^Subscribe for/);
  await phone.captureScreen('paywall-cancelled', 'Purchase cancelled');
  await phone.setState({ purchaseOutcome: 'failure' });
  await pressButton(page, /^Subscribe for/);
  await phone.captureScreen('paywall-failed', 'The store could not finish that');
  await pressButton(page, 'Restore purchases');
  await phone.captureScreen('paywall-nothing-to-restore', 'Nothing to restore');
  await phone.setState({ receiptToken: await grantPro(await createAccount()) });
  await pressButton(page, 'Restore purchases');
  await phone.captureScreen('paywall-other-account', 'Bought for another account');

  await page.route('**/entitlements/verify', (route) => route.abort());
  await phone.setState({ purchaseOutcome: 'purchased' });
  await pressButton(page, /^Subscribe for/);
  await phone.captureScreen('paywall-pending', 'Confirming your purchase');
  await page.unrouteAll();
  await pressButton(page, 'Restore purchases');
  await phone.captureScreen('paywall-restored', 'Daymark Pro is restored');
  await phone.restartApp('/settings');
  await phone.captureScreen('settings-pro', 'Manage subscription');
});

test('lapsed subscription', async ({ page, phone, account }) => {
  await loadLangtangTrip(account);
  await grantPro(account, HOUR_MS);
  await phone.launchApp({ account });
  await pressButton(page, 'New trip');
  await page.getByRole('textbox', { name: 'Trip name' }).fill('Pennine Way');
  await getTripModeSwitch(page).click();
  await pressButton(page, 'Create trip');
  await pressButton(page, 'Finish and create');
  await openTrip(page, 'Pennine Way');
  await phone.advanceClock(7200);
  await pressButton(page, 'Trip options');
  await pressButton(page, /^Trip mode/);
  await phone.captureScreen('trip-mode-lapsed', /^Trip mode is paused/);
  await pressButton(page, 'Renew');
  await phone.captureScreen('paywall-lapsed', /^Pro ended on/);
});

test('trip mode', async ({ page, phone, account, captureScreen }) => {
  await phone.launchApp({ account });
  await createTripInTripMode(page, 'Langtang Valley');
  await phone.loadTrack(createLangtangAscent());
  await startDay(page);
  await phone.moveAlongTrack(3600);
  await endDay(page);
  await phone.moveAlongTrack(2 * 3600);
  await captureScreen('trip-mode-record');
  await startDay(page);
  await phone.moveAlongTrack(3600);
  await endDay(page);
  await openTrip(page, 'Langtang Valley');
  await captureScreen('trip-mode-map');
  await pressButton(page, 'Trip options');
  await pressButton(page, /^Trip mode/);
  await phone.captureScreen('trip-mode-trip', /^Drawing a thin line/);

  await phone.setPermissions({ background: 'denied' });
  await phone.restartApp('/trips/new');
  await phone.captureScreen('trip-mode-new-trip', 'Trip mode');
  await grantPro(account);
  await phone.restartApp('/trips/new');
  await expect(page.getByText('Pro', { exact: true })).toBeHidden();
  await getTripModeSwitch(page).click();
  await phone.captureScreen('trip-mode-permission', 'Allow location all the time');
  await pressButton(page, 'Not now');
  await phone.captureScreen('trip-mode-denied', /^Trip mode draws nothing/);
});

test('passive line from the server', async ({ page, phone, account, captureScreen }) => {
  await loadFinishedTrips(account);
  await loadPassiveLine(account);
  await phone.launchApp({ account, path: `/trips/${createDemoId(account, 'Camino Inglés')}` });
  await expect(page.getByRole('img', { name: 'Day 1', exact: true }).first()).toBeVisible();
  await captureScreen('trip-mode-finished');
});

test('trip stats', async ({ page, phone, account }) => {
  await loadLangtangTrip(account);
  await phone.launchApp({ account, path: `/trips/${createDemoId(account, LANGTANG_TRIP_NAME)}` });
  await phone.captureScreen('stats-locked', 'Unlock with Pro');
  await grantPro(account);
  await page.route('**/stats', (route) => route.abort());
  await phone.restartApp(page.url());
  await phone.captureScreen('stats-offline', 'Stats need signal the first time.');
  await page.unrouteAll();
  await pressButton(page, 'Try again');
  await phone.captureScreen('stats', 'Altitude, m');
});

for (const dayCount of [1, 12, 140]) {
  test(`stats with a day count of ${dayCount}`, async ({ page, phone, account }) => {
    const trip = {
      name: 'Pyrenees',
      timeZone: 'Europe/Madrid',
      startDaysAgo: 200,
      isFinished: true,
    };
    await uploadTrip(account, { ...trip, days: createHillyDays(dayCount) });
    await grantPro(account);
    await phone.launchApp({ account, path: `/trips/${createDemoId(account, trip.name)}/stats` });
    await page.getByRole('slider').first().click();
    await phone.captureScreen(`stats-${dayCount}-days`);
  });
}
