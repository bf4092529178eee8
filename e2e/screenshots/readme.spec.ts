import { loadDemoGuardian } from '../../dev/demo/demoGuardian';
import { LANGTANG_TRIP_NAME } from '../../dev/demo/langtangTrip';
import { loadDemoData } from '../../dev/demo/loadDemoData';
import { getDayRow, openTab, openTrip, pressButton, startDay } from '../harness/actions';
import { test } from '../harness/fixtures';
import { writeReadmeImage } from '../harness/readmeImage';
import { LANGTANG_ROUTE_NAME } from '../harness/routeActions';

// Run it with SCREENSHOT_SCALE=2, then copy build/screenshots/screens.jpg to docs/images.
test('the screens of docs/images/screens.jpg', async ({ page, phone, account, captureScreen }) => {
  test.skip(Boolean(process.env.SCREENSHOT_MATRIX), 'It needs light and dark screenshots');
  await loadDemoData(account);
  await loadDemoGuardian(account);
  await phone.launchApp({ account });
  await page.getByText('Day 4 done').waitFor();
  await openTab(page, 'Routes');
  await page.getByText(LANGTANG_ROUTE_NAME).waitFor();
  await captureScreen('readme-5-routes');
  await openTab(page, 'Trips');
  await captureScreen('readme-1-trips');
  await openTrip(page, LANGTANG_TRIP_NAME);
  await getDayRow(page, 1).waitFor();
  await pressButton(page, 'Share live map');
  await page.getByRole('button', { name: 'Copy link' }).waitFor();
  await pressButton(page, 'Close');
  await captureScreen('readme-3-trip');
  await pressButton(page, 'Back');
  await openTab(page, 'Record');
  await startDay(page);
  await phone.moveAlongTrack(2.2 * 3600);
  await captureScreen('readme-2-record');
  await phone.holdPosition(45 * 60, 300);
  await phone.holdPosition(120);
  await page.getByRole('heading', { name: 'Are you OK?' }).waitFor();
  await captureScreen('readme-4-prompt');
  await writeReadmeImage([
    'readme-1-trips-light',
    'readme-2-record-light',
    'readme-3-trip-dark',
    'readme-4-prompt-light',
    'readme-5-routes-light',
  ]);
});
