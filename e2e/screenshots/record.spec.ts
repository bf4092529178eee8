import { loadDemoData } from '../../dev/demo/loadDemoData';
import { expect, test } from '../harness/fixtures';

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

test('a day', async ({ page, phone, account, captureScreen }) => {
  await loadDemoData(account);
  await phone.launchApp({ account, path: '/record' });
  await expect(getButton(page, 'Start day 5')).toBeVisible();
  await captureScreen('record-ready');

  await getButton(page, 'Start day 5').click();
  await expect(getButton(page, 'Pause')).toBeVisible();
  await phone.moveAlongTrack(4 * 3600);
  await captureScreen('record-recording');

  await getButton(page, 'Full-screen map').click();
  await getButton(page, /^Show (topo|standard) map$/).click();
  await captureScreen('record-full-screen');
  await getButton(page, /^Show (topo|standard) map$/).click();
  await getButton(page, 'Leave full screen').click();

  await phone.setState({ isOnline: false, hasGpsSignal: false });
  await phone.holdPosition(300);
  await expect(page.getByText('GPS has stopped')).toBeVisible();
  await captureScreen('record-offline-no-gps');
  await phone.setState({ isOnline: true, hasGpsSignal: true });

  await getButton(page, 'Pause').click();
  await expect(getButton(page, 'Resume')).toBeVisible();
  await captureScreen('record-paused');

  await page.getByRole('tab', { name: 'Trips' }).click();
  await captureScreen('trips-open-day');
  await getButton(page, 'Go to day 5').click();

  await getButton(page, 'End day').click({ delay: 2000 });
  await expect(getButton(page, 'Resume day 5')).toBeVisible();
  await captureScreen('record-ended');
});

test('no tiles', async ({ page, phone, account, tileUrl, captureScreen }) => {
  await page.context().route(`${tileUrl}/**`, (route) => route.abort());
  await loadDemoData(account);
  await phone.launchApp({ account, path: '/record' });
  await getButton(page, 'Start day 5').click();
  await expect(getButton(page, 'Pause')).toBeVisible();
  await phone.moveAlongTrack(1800);
  await captureScreen('record-no-tiles');

  await page.getByRole('tab', { name: 'Trips' }).click();
  await page.getByRole('button', { name: 'Day 5 recording' }).click();
  await page.getByRole('button', { name: /^Day 5 / }).click();
  await expect(getButton(page, 'Day options')).toBeVisible();
  await captureScreen('day-open-no-tiles');
});

test('no trip', async ({ page, phone, account, captureScreen }) => {
  await phone.launchApp({ account, path: '/record' });
  await expect(page.getByText('No trip under way')).toBeVisible();
  await captureScreen('record-no-trip');
});

test('permissions', async ({ page, phone, account, captureScreen }) => {
  await loadDemoData(account);
  await phone.launchApp({ account, path: '/record', permissions: { foreground: 'denied' } });
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await captureScreen('record-denied');

  await phone.setPermissions({ foreground: 'granted', isPrecise: false });
  await expect(page.getByText('Your location is only approximate')).toBeVisible();
  await captureScreen('record-approximate');

  await phone.setPermissions({
    isPrecise: true,
    background: 'denied',
    notifications: 'undetermined',
  });
  await getButton(page, 'Start day 5').click();
  await expect(getButton(page, 'Start recording')).toBeVisible();
  await captureScreen('recording-checklist');

  await getButton(page, 'Start recording').click();
  await expect(page.getByText('Recording stops when the app is closed')).toBeVisible();
  await captureScreen('record-background-denied');
});

test('a day open on another phone', async ({
  page,
  phone,
  account,
  createPhone,
  captureScreen,
}) => {
  await loadDemoData(account);
  const otherPhone = await createPhone();
  await otherPhone.launchApp({ account, path: '/record' });
  const dayUpload = otherPhone.page.waitForResponse(
    (response) => response.request().method() === 'PUT' && response.url().includes('/days/'),
  );
  await getButton(otherPhone.page, 'Start day 5').click();
  await dayUpload;
  await otherPhone.page.close();

  await phone.launchApp({ account, path: '/record' });
  await expect(getButton(page, 'Continue on this phone')).toBeVisible();
  await captureScreen('record-other-phone');
});
