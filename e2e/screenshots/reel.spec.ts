import { createDemoId } from '../../dev/demo/demoId';
import { loadLangtangPhotos } from '../../dev/demo/langtangPhotos';
import { LANGTANG_TRIP_NAME, loadLangtangTrip } from '../../dev/demo/langtangTrip';
import { createTrip, endDay, openTrip, pressButton, startDay } from '../harness/actions';
import { expect, test } from '../harness/fixtures';
import { waitForReel } from '../harness/pro';

const HAVE_ENOUGH_DATA = 4;

test('reel editor', async ({ page, phone, account }) => {
  await loadLangtangTrip(account);
  await loadLangtangPhotos(account);
  await phone.launchApp({
    account,
    path: `/trips/${createDemoId(account, LANGTANG_TRIP_NAME)}/reel`,
  });
  await phone.captureScreen('reel-rendering', /^Making your reel/);
  await waitForReel(page);
  await page.getByRole('slider', { name: 'Preview position' }).click();
  await expect(page.locator('video')).toHaveJSProperty('readyState', HAVE_ENOUGH_DATA);
  await phone.captureScreen('reel-ready', 'Your reel is ready');

  await page.getByText('One day').click();
  await page.getByText(/^Making your reel/).waitFor();
  await waitForReel(page);
  await phone.captureScreen('reel-day');

  await phone.setState({ isOnline: false });
  await page.getByText('Whole trip').click();
  await phone.captureScreen('reel-offline', 'Reels need signal');
  await page.route('**/reels', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal', message: '' } }),
  );
  await phone.setState({ isOnline: true });
  await phone.captureScreen('reel-failed', 'Couldn’t make your reel');
});

test('reel of a new trip', async ({ page, phone, account }) => {
  await phone.launchApp({ account });
  await createTrip(page, 'Pennine Way');
  await openTrip(page, 'Pennine Way');
  await pressButton(page, 'Make reel');
  await phone.captureScreen('reel-empty', 'Nothing to show yet');

  await phone.restartApp('/record');
  await page.route('**/points', () => undefined);
  await startDay(page);
  await phone.moveAlongTrack(60);
  await endDay(page);
  await openTrip(page, 'Pennine Way');
  await pressButton(page, 'Make reel');
  await phone.captureScreen('reel-uploading', 'Make it without them');
});
