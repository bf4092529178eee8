import { pressButton } from '../harness/actions';
import { capturePageSizes } from '../harness/browserPages';
import { expect, test } from '../harness/fixtures';

test('legal pages', async ({ page, backend }) => {
  for (const name of [
    'privacy',
    'terms',
    'contact',
    'delete-account',
    'credits',
    'auth/apple/continue',
  ]) {
    await page.goto(`${backend.apiUrl}/${name}`);
    await capturePageSizes(page, `page-${name.split('/').at(-1)}`);
  }
});

test('account deletion', async ({ page, phone, account, captureScreen }) => {
  await phone.launchApp({ account, path: '/settings' });
  await page.getByRole('button', { name: 'Map and data credits' }).scrollIntoViewIfNeeded();
  await captureScreen('settings-about');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await captureScreen('delete-account');

  await phone.setState({ isOnline: false });
  await pressButton(page, 'Delete my account');
  await captureScreen('delete-account-confirm');

  await pressButton(page, 'Delete everything');
  await expect(page.getByRole('alert')).toContainText('No connection');
  await captureScreen('delete-account-offline');
});

test('crash', async ({ page, phone, account, pageErrors, captureScreen }) => {
  // React refuses to render an object as text.
  await page.route('**/me', (route) =>
    route.fulfill({ json: { ...account.user, email: { invalid: true } } }),
  );
  await phone.launchApp({ account, path: '/delete-account' });
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await captureScreen('crash');
  expect(pageErrors.splice(0)).not.toEqual([]);
});
