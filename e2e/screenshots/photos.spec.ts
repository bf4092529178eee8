import { range } from 'd3-array';

import { LANGTANG_TRIP_NAME, loadLangtangTrip } from '../../dev/demo/langtangTrip';
import { loadDemoData } from '../../dev/demo/loadDemoData';
import { getDayRow, openTrip, pressButton } from '../harness/actions';
import { test } from '../harness/fixtures';
import { waitUntilDrawn } from '../harness/screenshots';
import { createPhotoFile, TEXT_FILE } from '../harness/photos';
import { PHONE_SIZES } from '../harness/phoneSizes';
import { fetchTrip } from '../harness/serverTrips';

const DEMO_NAMES = ['aitzgorri', 'life', 'sunset', 'picosdeeuropa'];

for (const [suffix, viewport] of PHONE_SIZES) {
  test(`photos${suffix}`, async ({ page, phone, account, captureScreen }) => {
    await page.setViewportSize(viewport);
    await loadDemoData(account);
    await phone.launchApp({ account });
    await page.locator('.maplibregl-marker img').first().waitFor();
    await captureScreen(`photos-trips${suffix}`);
    await openTrip(page, LANGTANG_TRIP_NAME);
    await page
      .getByRole('button', { name: /^12 photos/ })
      .locator('img')
      .waitFor();
    await captureScreen(`photos-trip${suffix}`);
    await getDayRow(page, 4).scrollIntoViewIfNeeded();
    await captureScreen(`photos-timeline${suffix}`);
    await getDayRow(page, 3).click();
    await page
      .getByRole('button', { name: /^Photo, / })
      .first()
      .scrollIntoViewIfNeeded();
    await captureScreen(`photos-day${suffix}`);
    await page
      .getByRole('button', { name: /^Photo, / })
      .first()
      .click();
    await page.getByRole('img', { name: 'Trip photo' }).first().waitFor();
    await captureScreen(`photos-viewer${suffix}`);
    await pressButton(page, 'Show or move on the map');
    await captureScreen(`photos-move${suffix}`);
    await pressButton(page, 'Close map');
    await pressButton(page, 'Close');
    await pressButton(page, 'Back');
    await pressButton(page, /^12 photos/);
    await page
      .getByRole('button', { name: /^Photo, / })
      .last()
      .locator('img')
      .waitFor();
    await captureScreen(`photos-gallery${suffix}`);
  });

  test(`import${suffix}`, async ({ page, phone, account, captureScreen }) => {
    await page.setViewportSize(viewport);
    await loadLangtangTrip(account);
    const path = `/trips/${(await fetchTrip(account))!.id}/photos`;
    await page.route('**/trips/*/photos', (route) =>
      route.request().isNavigationRequest() ? route.fallback() : route.abort(),
    );
    await phone.launchApp({ account, path });
    await page.getByText('You’re offline').waitFor();
    await captureScreen(`import-offline${suffix}`);
    await page.unroute('**/trips/*/photos');
    await pressButton(page, 'Try again');
    await page.getByText('No photos yet').waitFor();
    await captureScreen(`import-empty${suffix}`);

    const files = range(22).map((index) => createPhotoFile(`${index}`, DEMO_NAMES[index % 4]));
    await phone.chooseFiles(() => pressButton(page, 'Choose photos'), [TEXT_FILE, ...files]);
    await page.getByRole('progressbar', { name: 'Import' }).waitFor();
    await captureScreen(`import-progress${suffix}`);
    await page.waitForURL('**/pro?*');
    await page.goBack();
    await captureScreen(`import-result${suffix}`);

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
    await captureScreen(`import-place${suffix}`);
    await pressButton(page, 'Place here');
    await pressButton(page, 'Close map');
    await page.getByText('1 photo not uploaded').waitFor();
    await captureScreen(`import-refused${suffix}`);
    await pressButton(page, /^Photo, .*Not uploaded/);
    await captureScreen(`import-viewer${suffix}`);
  });
}
