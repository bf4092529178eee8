import { range } from 'd3-array';

import { loadDemoData } from '../../dev/demo/loadDemoData';
import { uploadTrip } from '../../dev/demo/uploadTrip';
import { expect, test } from '../harness/fixtures';

const SMALL_PHONE = { width: 360, height: 640 };
const LONG_NAME = 'The very long way round from Land’s End to John o’ Groats';

test('first trip', async ({ page, phone, account, captureScreen }) => {
  await phone.launchApp({ account });
  await expect(page.getByText('No trips yet')).toBeVisible();
  await captureScreen('trips-empty');

  await page.getByRole('button', { name: 'Start a trip' }).click();
  await page.getByRole('button', { name: 'Create trip' }).click();
  await expect(page.getByText('Give your trip a name')).toBeVisible();
  await captureScreen('new-trip-invalid');

  await page.getByLabel('Trip name').fill(LONG_NAME);
  await page.getByRole('button', { name: 'Create trip' }).click();
  await page.setViewportSize(SMALL_PHONE);
  await expect(page.getByRole('button', { name: 'Start day 1' })).toBeVisible();
  await captureScreen('record-ready-long-name-small');

  await page.getByRole('tab', { name: 'Trips' }).click();
  await captureScreen('trips-no-days-small');

  await page.getByRole('button', { name: 'Ready to start' }).click();
  await expect(page.getByText('No days yet')).toBeVisible();
  await captureScreen('trip-no-days-small');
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
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen('trips-error');

  await phone.setState({ isOnline: false });
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen('trips-offline');

  await phone.restartApp('/trips/unknown');
  await expect(page.getByText('We can’t find this trip')).toBeVisible();
  await captureScreen('trip-missing');
});

for (const [suffix, viewport] of [
  ['', undefined],
  ['-small', SMALL_PHONE],
]) {
  test(`trip and day${suffix}`, async ({ page, phone, account, captureScreen }) => {
    if (viewport) await page.setViewportSize(viewport);
    await loadDemoData(account);
    await phone.launchApp({ account });
    await expect(page.getByText('Day 4 done')).toBeVisible();
    await captureScreen(`trips${suffix}`);

    await page.getByRole('button', { name: 'New trip' }).click();
    await page.getByLabel('Trip name').fill('Annapurna Circuit');
    await captureScreen(`new-trip${suffix}`);
    await page.getByRole('button', { name: 'Create trip' }).click();
    await expect(page.getByRole('button', { name: 'Finish and create' })).toBeVisible();
    await captureScreen(`new-trip-finish-current${suffix}`);

    await phone.restartApp();
    await page.getByRole('button', { name: 'Day 4 done' }).click();
    await expect(page.getByRole('heading', { name: 'Days' })).toBeVisible();
    await captureScreen(`trip${suffix}`);

    await page.getByRole('button', { name: 'Full-screen map' }).click();
    await captureScreen(`trip-map${suffix}`);
    await page.getByRole('button', { name: 'Close map' }).click();

    await page.getByRole('button', { name: 'Trip options' }).click();
    await captureScreen(`trip-menu${suffix}`);
    await page.getByRole('button', { name: 'Rename trip' }).click();
    await captureScreen(`trip-rename${suffix}`);
    await page.getByRole('button', { name: 'Save' }).click();

    await page.getByRole('button', { name: /^Day 4 / }).scrollIntoViewIfNeeded();
    await captureScreen(`trip-scrolled${suffix}`);

    await page.getByRole('button', { name: /^Day 2 / }).click();
    await page.getByRole('slider', { name: 'Elevation profile' }).hover();
    const chart = await page.getByRole('slider', { name: 'Elevation profile' }).boundingBox();
    await page.mouse.down();
    await page.mouse.move(chart.x + chart.width * 0.8, chart.y + chart.height / 2, { steps: 8 });
    await page.mouse.up();
    await expect(page.getByLabel('Selected point')).toBeAttached();
    await captureScreen(`day${suffix}`);

    await page.getByRole('button', { name: 'Arrived' }).scrollIntoViewIfNeeded();
    await captureScreen(`day-scrolled${suffix}`);
    await page.getByRole('button', { name: 'Arrived' }).click();
    await captureScreen(`day-edit${suffix}`);
  });
}

test('a trip of 140 days', async ({ page, phone, account, captureScreen }) => {
  const createVertex = (progress) => ({
    lat: 44 + progress * 0.003,
    lon: 8 + Math.sin(progress / 14) * 0.1 + progress * 0.008,
    altM: 900 + 40 * Math.sin(progress * 4),
  });
  const days = range(140).map((index) => ({
    vertices: [0, 0.25, 0.5, 0.75, 1].map((offset) => createVertex(index + offset)),
  }));
  await uploadTrip(account, {
    name: LONG_NAME,
    timeZone: 'Europe/Rome',
    startDaysAgo: 150,
    isFinished: true,
    days,
  });
  await phone.launchApp({ account });
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await captureScreen('trips-none-active');

  await page.getByText(LONG_NAME).click();
  await expect(page.getByRole('button', { name: /^Day 1 / })).toBeVisible();
  await captureScreen('trip-140-days');
});
