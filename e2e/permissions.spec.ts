import { createTrip, pressButton, startDay } from './harness/actions';
import { expect, test } from './harness/fixtures';

test('denied location blocks recording until it is allowed in settings', async ({
  page,
  phone,
  account,
}) => {
  await phone.launchApp({ account, permissions: { foreground: 'denied', background: 'denied' } });
  await createTrip(page, 'No location');
  await expect(page.getByText('Daymark can’t see your location')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start day 1' })).toHaveCount(0);

  await pressButton(page, 'Open settings');
  await expect.poll(() => phone.getState()).toMatchObject({ lastSystemRequest: 'App settings' });
  await phone.setPermissions({ foreground: 'granted', background: 'granted' });

  await startDay(page);
  await expect.poll(() => phone.getState()).toMatchObject({ trackingMode: 'continuous' });
});

test('denied background location warns that recording stops when the app is closed', async ({
  page,
  phone,
  account,
}) => {
  await phone.launchApp({ account, permissions: { background: 'denied' } });
  await createTrip(page, 'Foreground only');
  await pressButton(page, 'Start day 1');
  await pressButton(page, 'Start recording');

  await expect(page.getByText('Recording stops when the app is closed.').first()).toBeVisible();
});
