import { loadDemoData } from '../../dev/demo/loadDemoData';
import { openTab, openTrip, pressButton, startDay } from '../harness/actions';
import { expect, test } from '../harness/fixtures';
import { createPhotoFile } from '../harness/photos';

test('sharing', async ({ page, phone, account, captureScreen }) => {
  await loadDemoData(account);
  await phone.launchApp({ account });
  await openTab(page, 'Record');
  await startDay(page);
  await phone.moveAlongTrack(1200);
  await phone.chooseFiles(() => pressButton(page, 'Camera'), createPhotoFile('a', 'aitzgorri'));
  await page.getByText('Photo added to your map').waitFor();
  await phone.moveAlongTrack(600);

  await phone.setState({ isOnline: false });
  await pressButton(page, 'Share live');
  await page.getByText('Your link isn’t ready yet').waitFor();
  await captureScreen('share-waiting');
  await phone.setState({ isOnline: true });
  await page.getByRole('button', { name: 'Copy link' }).waitFor();
  await captureScreen('share-on');
  await pressButton(page, 'Close');
  await captureScreen('share-record');

  await pressButton(page, 'Live');
  await phone.setState({ isOnline: false });
  await pressButton(page, 'Revoke link');
  await captureScreen('share-confirm');
  await pressButton(page, 'Revoke');
  await captureScreen('share-revoking');
  await phone.setState({ isOnline: true });
  await expect(page.getByRole('switch', { name: 'Live map is off' })).toBeVisible();
  await captureScreen('share-off');

  await pressButton(page, 'Close');
  await openTrip(page, 'Camino');
  await pressButton(page, 'Share live map');
  await captureScreen('share-finished');
  await phone.restartApp('/settings');
  await page.getByRole('switch', { name: 'Hide my name by default' }).scrollIntoViewIfNeeded();
  await captureScreen('share-settings');
});
