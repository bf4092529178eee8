import { pressButton } from '../harness/actions';
import { createEmailAddress, expect, test } from '../harness/fixtures';

const LONG_NAME = 'A Traveller With A Remarkably Long Name';

test('sign-in', async ({ page, phone, server, captureScreen }) => {
  const email = createEmailAddress();
  await phone.launchApp();
  await expect(page.getByRole('heading', { name: 'Daymark' })).toBeVisible();
  await captureScreen('sign-in');

  await pressButton(page, 'Continue with e-mail');
  await page.getByRole('textbox', { name: 'E-mail' }).fill('traveller@');
  await pressButton(page, 'Send code');
  await expect(page.getByRole('alert')).toContainText('Enter an e-mail address');
  await captureScreen('sign-in-email-invalid');

  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await pressButton(page, 'Send code');
  const codeInput = page.getByRole('textbox', { name: 'Six-digit code' });
  await codeInput.fill('482');
  await captureScreen('sign-in-code');

  const { code } = (await server.findSignInCode(email))!;
  await phone.advanceClock(30);
  await codeInput.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code is');
  await captureScreen('sign-in-code-wrong');

  await codeInput.fill(code);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Test Traveller');
  await captureScreen('sign-in-profile');

  await pressButton(page, 'Continue');
  await expect(page.getByRole('tab', { name: 'Trips' })).toBeVisible();
});

test('settings', async ({ page, phone, account, captureScreen }) => {
  await phone.launchApp({ account, path: '/settings' });
  await expect(page.getByText('All saved')).toBeVisible();
  await captureScreen('settings');

  await phone.setState({ isOnline: false, isBatteryRestricted: true });
  await pressButton(page, /Change your name/);
  await page.getByRole('textbox', { name: 'Your name' }).fill(LONG_NAME);
  await captureScreen('settings-name');

  await pressButton(page, 'Save');
  await expect(page.getByText('1 change will upload')).toBeVisible();
  await captureScreen('settings-offline');

  await pressButton(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('Not everything has uploaded');
  await captureScreen('settings-sign-out-unsent');

  await pressButton(page, 'Sign out anyway');
  await expect(page.getByRole('heading', { name: 'Daymark' })).toBeVisible();
});

test('expired session', async ({ page, phone, account, querySql, captureScreen }) => {
  await phone.launchApp({ account, path: '/settings' });
  await expect(page.getByText('All saved')).toBeVisible();
  await querySql('DELETE FROM sessions WHERE user_id = $1', [account.user.id]);
  await page.getByRole('radio', { name: 'Miles' }).click();
  await expect(page.getByText('Please sign in again')).toBeVisible();
  await captureScreen('sign-in-expired');

  await pressButton(page, 'Not now');
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  await captureScreen('settings-expired');
});

test('refused upload', async ({ page, phone, account, captureScreen }) => {
  await phone.launchApp({ account, path: '/settings' });
  await page.route('**/me', (route) =>
    route.request().method() === 'PATCH'
      ? route.fulfill({
          status: 422,
          json: { code: 'invalid_field', message: 'invalid units' },
        })
      : route.fallback(),
  );
  await page.getByRole('radio', { name: 'Miles' }).click();
  await expect(page.getByText('1 upload failed')).toBeVisible();
  await captureScreen('settings-refused');
});

test('unknown link', async ({ page, phone, account, captureScreen }) => {
  await phone.launchApp({ account, path: '/unknown' });
  await expect(page.getByRole('heading', { name: 'Nothing here' })).toBeVisible();
  await captureScreen('not-found');

  await pressButton(page, 'Back to Daymark');
  await expect(page.getByRole('tab', { name: 'Trips' })).toBeVisible();
});
