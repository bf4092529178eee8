import { pressButton } from '../harness/actions';
import { captureMatrix } from '../harness/displayMatrix';
import { test } from '../harness/fixtures';
import { grantPro } from '../harness/pro';

test('settings with a long name', async ({ page, phone, createAccount }) => {
  const account = await createAccount('A Traveller With A Remarkably Long Name');
  await phone.launchApp({ account, path: '/settings' });
  await page.getByText('All saved').waitFor();
  for (const [index, scrollRatio] of [0, 0.35, 0.7, 1].entries()) {
    await captureMatrix(page, `settings-long-${index}`, scrollRatio);
  }
});

test('account deletion', async ({ page, phone, account, captureScreen }) => {
  await phone.launchApp({ account, path: '/delete-account' });
  await page.getByText('Every trip is erased').waitFor();
  await captureScreen('delete-account');
  await grantPro(account);
  await phone.restartApp('/delete-account');
  await page.getByText('Cancel Daymark Pro first').waitFor();
  await phone.setState({ isOnline: false });
  await captureScreen('delete-account-pro-offline');
  await pressButton(page, 'Delete my account');
  await captureScreen('delete-account-confirm');
});
