import { CLOSURE_PHOTO_PATH } from '../../dev/demo/followedRoute';
import { loadDemoData } from '../../dev/demo/loadDemoData';
import { createLangtangAscent } from '../../dev/simulator/demoTracks';
import { openTab, openTrip, pressButton, startDay } from '../harness/actions';
import { expect, test } from '../harness/fixtures';
import {
  createGpxFile,
  LANGTANG_ROUTE_NAME,
  openRoute,
  pickGpxFile,
  writeTrackGpx,
} from '../harness/routeActions';

const SIZES = { routes: { width: 390, height: 844 }, 'routes-small': { width: 360, height: 640 } };
const RECORDING_GPX = writeTrackGpx(createLangtangAscent());

for (const [prefix, viewport] of Object.entries(SIZES)) {
  test.describe(prefix, () => {
    test.use({ viewport });

    test('library', async ({ page, phone, account, captureScreen }) => {
      await loadDemoData(account);
      await phone.launchApp({ account, path: '/routes' });
      await page.getByText('1 closure').waitFor();
      await captureScreen(`${prefix}-list`);
      await pressButton(page, 'Country');
      await captureScreen(`${prefix}-countries`);
      await pressButton(page, 'Close');
      await page.getByRole('checkbox', { name: 'Mine' }).click();
      await captureScreen(`${prefix}-mine-empty`);
      await page.getByRole('checkbox', { name: 'All' }).click();
      await openRoute(page, 'Camino Francés');
      await captureScreen(`${prefix}-overview`);
      await pressButton(page, 'Report a closure');
      await page.getByText(/from this route$/).waitFor();
      await captureScreen(`${prefix}-report-too-far`);
      await pressButton(page, 'Close');
      await pressButton(page, 'Follow');
      await pressButton(page, 'On a new trip');
      await captureScreen(`${prefix}-new-trip`);
      await pressButton(page, /^Route: /);
      await captureScreen(`${prefix}-picker`);
    });

    test('closures', async ({ page, phone, account, captureScreen }) => {
      await loadDemoData(account);
      await phone.launchApp({ account, path: '/routes' });
      await openRoute(page, LANGTANG_ROUTE_NAME);
      await page.getByRole('img', { name: 'Photo of the closure' }).waitFor();
      await captureScreen(`${prefix}-detail`);
      await page.getByText('Footbridge washed out').click();
      await captureScreen(`${prefix}-closure`);
      await pressButton(page, 'Close');
      await phone.setState({ isOnline: false });
      await pressButton(page, 'Report a closure');
      await phone.chooseFiles(() => pressButton(page, 'Take a photo'), CLOSURE_PHOTO_PATH);
      await page.getByRole('textbox', { name: 'Note' }).fill('Rockfall above the last bridge.');
      await captureScreen(`${prefix}-report`);
      await pressButton(page, 'Post report');
      await page.getByText('Waiting to upload').scrollIntoViewIfNeeded();
      await captureScreen(`${prefix}-closure-waiting`);
      await phone.restartApp('/routes');
      await page.getByText('You’re offline').waitFor();
      await captureScreen(`${prefix}-list-offline`);
    });

    test('following', async ({ page, phone, account, captureScreen }) => {
      await loadDemoData(account);
      await phone.launchApp({ account, path: '/record' });
      await startDay(page);
      await phone.moveAlongTrack(900);
      await phone.setState({ offRouteM: 150 });
      await phone.moveAlongTrack(60);
      await expect(page.getByRole('button', { name: 'Mute' })).toBeVisible();
      await captureScreen(`${prefix}-off-route`);
    });

    test('import', async ({ page, phone, account, captureScreen }) => {
      await loadDemoData(account);
      await phone.launchApp({ account });
      await pickGpxFile(phone, '');
      await page.getByText('It is empty.').waitFor();
      await captureScreen(`${prefix}-import-failed`);
      await phone.chooseFiles(
        () => pressButton(page, 'Choose another file'),
        createGpxFile(RECORDING_GPX),
      );
      await page.getByRole('button', { name: 'Save route' }).waitFor();
      await captureScreen(`${prefix}-import`);
      await pressButton(page, 'Close');
      await openTrip(page, 'Langtang Valley');
      await pressButton(page, 'Trip options');
      await captureScreen(`${prefix}-trip-menu`);
      await phone.chooseFiles(
        () => pressButton(page, /^Add a past day/),
        createGpxFile(RECORDING_GPX),
      );
      await page.getByRole('button', { name: 'Add day' }).waitFor();
      await captureScreen(`${prefix}-past-day`);
    });

    test('loading and failure', async ({ page, phone, account, captureScreen }) => {
      const listUrl = /\/routes\?/;
      await page.route(listUrl, () => undefined);
      await phone.launchApp({ account });
      await openTab(page, 'Routes');
      await captureScreen(`${prefix}-list-loading`);
      await page.unroute(listUrl);
      await phone.setState({ isOnline: false });
      await phone.restartApp('/routes');
      await page.getByText('The library needs signal').waitFor();
      await captureScreen(`${prefix}-list-offline-empty`);
      await phone.restartApp('/import-route');
      await page.getByText('Open a GPX file').waitFor();
      await page.evaluate(() => {
        Blob.prototype.arrayBuffer = () => new Promise(() => undefined);
      });
      await phone.chooseFiles(
        () => pressButton(page, 'Choose a file'),
        createGpxFile(RECORDING_GPX),
      );
      await captureScreen(`${prefix}-import-reading`);
    });
  });
}
