import { createDemoId } from '../../dev/demo/demoId';
import { LANGTANG_TRIP_NAME } from '../../dev/demo/langtangTrip';
import { loadDemoData } from '../../dev/demo/loadDemoData';
import { getDayRow, openTab, openTrip, pressButton } from '../harness/actions';
import { expect, test } from '../harness/fixtures';
import { LONG_TRIP_NAME, loadLargeAccount } from '../harness/largeAccount';

test('first trip', async ({ page, phone, account, captureScreen }) => {
  await phone.launchApp({ account });
  await phone.captureScreen('trips-empty', 'No trips yet');

  await pressButton(page, 'Start a trip');
  await pressButton(page, 'Create trip');
  await phone.captureScreen('new-trip-invalid', 'Give your trip a name');

  await page
    .getByLabel('Trip name')
    .fill('लाङटाङ उपत्यका · 熊野古道 中辺路 · درب الأردن · Κρήτη 🥾');
  await pressButton(page, 'Create trip');
  await page.getByRole('button', { name: 'Start day 1' }).waitFor();
  await openTab(page, 'Trips');
  await captureScreen('trips-no-days');

  await pressButton(page, /Ready to start$/);
  await page.getByText('No days yet').waitFor();
  await captureScreen('trip-no-days');

  await pressButton(page, 'Trip options');
  await pressButton(page, /^Trip mode/);
  await phone.captureScreen('trip-mode-off', 'Between days');
});

test('trips that do not load', async ({ page, phone, account, captureScreen }) => {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(/\/trips(\?|$)/, async (route) => {
    await failure;
    await route.fulfill({ status: 500, json: { code: 'internal', message: 'Internal error' } });
  });
  await phone.launchApp({ account });
  await expect(page.getByLabel('Loading trips')).toBeVisible();
  await captureScreen('trips-loading');

  failRequests();
  await phone.captureScreen('trips-error', 'Try again');

  await phone.setState({ isOnline: false });
  await pressButton(page, 'Try again');
  await phone.captureScreen('trips-offline', 'You’re offline');

  await phone.restartApp('/trips/unknown');
  await phone.captureScreen('trip-missing', 'We can’t find this trip');
  await phone.restartApp('/unknown');
  await phone.captureScreen('not-found', 'Nothing here');
});

test('a screen that fails to render', async ({ page, phone, account, pageErrors }) => {
  await loadDemoData(account);
  // The browser's map throws when it cannot get a WebGL context.
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await phone.launchApp({ account });
  await phone.captureScreen('crash', 'Something went wrong');
  expect(pageErrors.splice(0).join()).toContain('WebGL');
});

test('trip and day', async ({ page, phone, account, captureScreen }) => {
  await loadDemoData(account);
  await phone.launchApp({ account });
  await phone.captureScreen('trips', 'Day 4 done');

  await openTrip(page, LANGTANG_TRIP_NAME);
  await getDayRow(page, 1).waitFor();
  await captureScreen('trip');
  await pressButton(page, 'Full-screen map');
  await captureScreen('trip-map');
  await pressButton(page, 'Close map');
  await getDayRow(page, 4).scrollIntoViewIfNeeded();
  await captureScreen('trip-scrolled');

  await pressButton(page, 'SOS');
  await captureScreen('trip-sos');
  await pressButton(page, 'Close');
  await pressButton(page, 'Trip options');
  await captureScreen('trip-menu');
  await pressButton(page, 'Rename trip');
  await captureScreen('trip-rename');
  await pressButton(page, 'Save');

  await getDayRow(page, 2).click();
  await page.getByRole('slider', { name: 'Elevation profile' }).click();
  await expect(page.getByLabel('Selected point')).toBeAttached();
  await captureScreen('day');
  await phone.captureScreen('day-scrolled', /^Day 3$/);
  await pressButton(page, /Arrived/);
  await captureScreen('day-edit');

  await phone.restartApp('/trips/new');
  await page.getByLabel('Trip name').fill('Annapurna Circuit');
  await captureScreen('new-trip');
  await pressButton(page, 'Create trip');
  await phone.captureScreen('new-trip-finish-current', 'Finish and create');
});

test('50 trips, 140 days and 2,000 photos', async ({ page, phone, account, querySql }) => {
  await loadLargeAccount(account, querySql);
  await phone.launchApp({ account });
  await phone.captureScreen('large-trips', 'Day 140 done');
  await phone.captureScreen('large-trips-scrolled', 'West Highland Way 6');

  await phone.restartApp(`/trips/${createDemoId(account, LONG_TRIP_NAME)}`);
  await getDayRow(page, 140).waitFor();
  await phone.captureScreen('large-trip');
  await getDayRow(page, 137).scrollIntoViewIfNeeded();
  await phone.captureScreen('large-trip-scrolled');
  await pressButton(page, 'Stats');
  await phone.captureScreen('large-stats', /^Distance per day/);
  await pressButton(page, 'Back');
  await pressButton(page, '2,000 photos');
  await phone.captureScreen('large-gallery', /· \d+ photos$/);
  await page
    .getByRole('button', { name: /^Photo, / })
    .first()
    .click();
  await phone.captureScreen('large-viewer', /of 2,000$/);
});
