import { CLOSURE_PHOTO_PATH, fetchLangtangRoute } from '../../dev/demo/followedRoute';
import { loadDemoData } from '../../dev/demo/loadDemoData';
import { createLangtangAscent } from '../../dev/simulator/demoTracks';
import { openTab, openTrip, pressButton, startDay } from '../harness/actions';
import { captureMatrix } from '../harness/displayMatrix';
import { expect, test } from '../harness/fixtures';
import {
  createGpxFile,
  LANGTANG_ROUTE_NAME,
  openRoute,
  pickGpxFile,
  writeTrackGpx,
} from '../harness/routeActions';

const LONG_NAME = 'Grande Randonnée 10, Hendaye to Banyuls, with the Néouvielle variant';
const RECORDING_GPX = writeTrackGpx(createLangtangAscent());

test('library', async ({ page, phone, account, captureScreen }) => {
  await loadDemoData(account);
  await phone.launchApp({ account, path: '/routes' });
  await page.getByText('1 closure').waitFor();
  await captureScreen('routes-list');
  await pressButton(page, 'Country');
  await captureScreen('routes-countries');
  await pressButton(page, 'Close');
  await page.getByRole('checkbox', { name: 'Mine' }).click();
  await captureScreen('routes-mine-empty');
  await page.getByRole('checkbox', { name: 'All' }).click();
  await openRoute(page, 'Camino Francés');
  await captureScreen('routes-overview');
  await pressButton(page, 'Report a closure');
  await page.getByText(/from this route$/).waitFor();
  await captureScreen('routes-report-too-far');
  await pressButton(page, 'Close');
  await pressButton(page, 'Follow');
  await pressButton(page, 'On a new trip');
  await captureScreen('routes-new-trip');
  await pressButton(page, /^Route: /);
  await captureScreen('routes-picker');
});

test('closures', async ({ page, phone, account, captureScreen }) => {
  await loadDemoData(account);
  await phone.launchApp({ account, path: '/routes' });
  await openRoute(page, LANGTANG_ROUTE_NAME);
  await page.getByRole('img', { name: 'Photo of the closure' }).waitFor();
  await captureScreen('routes-detail');
  await page.getByText('Footbridge washed out').click();
  await captureScreen('routes-closure');
  await pressButton(page, 'Close');
  await phone.setState({ isOnline: false });
  await pressButton(page, 'Report a closure');
  await phone.chooseFiles(() => pressButton(page, 'Take a photo'), CLOSURE_PHOTO_PATH);
  await page.getByRole('textbox', { name: 'Note' }).fill('Rockfall above the last bridge.');
  await captureScreen('routes-report');
  await pressButton(page, 'Post report');
  await page.getByText('Waiting to upload').scrollIntoViewIfNeeded();
  await captureScreen('routes-closure-waiting');
  await phone.restartApp('/routes');
  await page.getByText('You’re offline').waitFor();
  await captureScreen('routes-list-offline');
});

test('following', async ({ page, phone, account, captureScreen }) => {
  await loadDemoData(account);
  await phone.launchApp({ account, path: '/record' });
  await startDay(page);
  await phone.moveAlongTrack(900);
  await phone.setState({ offRouteM: 150 });
  await phone.moveAlongTrack(60);
  await expect(page.getByRole('button', { name: 'Mute' })).toBeVisible();
  await captureScreen('routes-off-route');
});

test('import', async ({ page, phone, account, captureScreen }) => {
  await loadDemoData(account);
  await phone.launchApp({ account });
  await pickGpxFile(phone, '');
  await page.getByText('It is empty.').waitFor();
  await captureScreen('routes-import-failed');
  await phone.chooseFiles(
    () => pressButton(page, 'Choose another file'),
    createGpxFile(RECORDING_GPX),
  );
  await page.getByRole('button', { name: 'Save route' }).waitFor();
  await captureScreen('routes-import');
  await pressButton(page, 'Close');
  await openTrip(page, 'Langtang Valley');
  await pressButton(page, 'Trip options');
  await captureScreen('routes-trip-menu');
  await phone.chooseFiles(() => pressButton(page, /^Add a past day/), createGpxFile(RECORDING_GPX));
  await page.getByRole('button', { name: 'Add day' }).waitFor();
  await captureScreen('routes-past-day');
});

test('loading and failure', async ({ page, phone, account, captureScreen }) => {
  const listUrl = /\/routes\?/;
  await page.route(listUrl, () => undefined);
  await phone.launchApp({ account });
  await openTab(page, 'Routes');
  await captureScreen('routes-list-loading');
  await page.unroute(listUrl);
  await phone.setState({ isOnline: false });
  await phone.restartApp('/routes');
  await page.getByText('The library needs signal').waitFor();
  await captureScreen('routes-list-offline-empty');
  await phone.restartApp('/import-route');
  await page.getByText('Open a GPX file').waitFor();
  await page.evaluate(() => {
    Blob.prototype.arrayBuffer = () => new Promise(() => undefined);
  });
  await phone.chooseFiles(() => pressButton(page, 'Choose a file'), createGpxFile(RECORDING_GPX));
  await captureScreen('routes-import-reading');
});

test('long text in miles', async ({ page, phone, account, captureScreen }) => {
  await phone.launchApp({ account, path: '/settings' });
  await page.getByRole('radio', { name: 'Miles' }).click();
  await pressButton(page, 'Back');
  await pickGpxFile(phone, RECORDING_GPX);
  await page.getByRole('textbox', { name: 'Route name' }).fill(LONG_NAME);
  await pressButton(page, 'Save route');
  await pressButton(page, 'Report a closure');
  await phone.chooseFiles(() => pressButton(page, 'Choose one'), CLOSURE_PHOTO_PATH);
  await page.getByRole('textbox', { name: 'Note' }).fill('Bridge gone, ford upstream. '.repeat(10));
  await pressButton(page, 'Post report');
  await page.getByText('Shown for 14 more days').first().waitFor();
  await captureMatrix(page, 'routes-long-detail', 0);
  await captureMatrix(page, 'routes-long-detail-end', 1);
  await pressButton(page, 'Back');
  await captureScreen('routes-long-list');
  await page.getByRole('textbox', { name: 'Search routes' }).fill('zzz');
  await page.getByText('No routes found').waitFor();
  await captureScreen('routes-no-match');
  await openRoute(page, 'Pennine Way');
  await captureScreen('routes-long-country');
});

test('denied permissions', async ({ page, phone, account, captureScreen }) => {
  await phone.launchApp({
    account,
    path: `/routes/${(await fetchLangtangRoute(account)).id}/report`,
    permissions: { foreground: 'denied', background: 'denied', camera: 'denied' },
  });
  await pressButton(page, 'Take a photo');
  await page.getByText('Location is needed').waitFor();
  await captureScreen('routes-report-denied');
});
