import { range } from 'd3-array';

import { LANGTANG_TRIP_NAME, loadLangtangTrip } from '../../dev/demo/langtangTrip';
import { loadDemoData } from '../../dev/demo/loadDemoData';
import { getDayRow, openTrip, pressButton } from '../harness/actions';
import { test } from '../harness/fixtures';
import { waitUntilDrawn } from '../harness/screenshots';
import { createPhotoFile, TEXT_FILE } from '../harness/photos';
import { fetchTrip } from '../harness/serverTrips';

const DEMO_NAMES = ['aitzgorri', 'life', 'sunset', 'picosdeeuropa'];

test('photos', async ({ page, phone, account, captureScreen }) => {
  await loadDemoData(account);
  await phone.launchApp({ account });
  await openTrip(page, LANGTANG_TRIP_NAME);
  await getDayRow(page, 3).click();
  await page
    .getByRole('button', { name: /^Photo, / })
    .first()
    .scrollIntoViewIfNeeded();
  await captureScreen('photos-day');
  await page
    .getByRole('button', { name: /^Photo, / })
    .first()
    .click();
  await page.getByRole('img', { name: 'Trip photo' }).first().waitFor();
  await captureScreen('photos-viewer');
  await pressButton(page, /Show or move on the map$/);
  await captureScreen('photos-move');
  await pressButton(page, 'Close map');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, /^12 photos/);
  await page
    .getByRole('button', { name: /^Photo, / })
    .last()
    .locator('img')
    .waitFor();
  await captureScreen('photos-gallery');
});

test('import', async ({ page, phone, account, captureScreen }) => {
  await loadLangtangTrip(account);
  const path = `/trips/${(await fetchTrip(account))!.id}/photos`;
  await page.route('**/trips/*/photos', (route) =>
    route.request().isNavigationRequest() ? route.fallback() : route.abort(),
  );
  await phone.launchApp({ account, path });
  await page.getByText('You’re offline').waitFor();
  await captureScreen('import-offline');
  await page.unroute('**/trips/*/photos');
  await pressButton(page, 'Try again');
  await page.getByText('No photos yet').waitFor();
  await captureScreen('import-empty');

  const files = range(22).map((index) => createPhotoFile(`${index}`, DEMO_NAMES[index % 4]));
  await phone.chooseFiles(() => pressButton(page, 'Choose photos'), [TEXT_FILE, ...files]);
  await page.getByRole('progressbar', { name: 'Import' }).waitFor();
  await captureScreen('import-progress');
  await page.waitForURL('**/pro?*');
  await page.goBack();
  await captureScreen('import-result');

  await page.route('**/media', (route) =>
    route.fulfill({
      status: 422,
      json: { code: 'image_corrupt', message: 'file cannot be decoded' },
      headers: { 'access-control-allow-origin': '*' },
    }),
  );
  await pressButton(page, 'OK');
  await pressButton(page, 'Place');
  await waitUntilDrawn(page);
  await page.mouse.click(150, 200);
  await captureScreen('import-place');
  await pressButton(page, 'Place here');
  await pressButton(page, 'Close map');
  await page.getByText('1 photo not uploaded').waitFor();
  await captureScreen('import-refused');
  await pressButton(page, /^Photo, .*Not uploaded/);
  await captureScreen('import-viewer');
});
