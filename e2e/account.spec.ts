import { loadDemoData } from '../dev/demo/loadDemoData';
import { pressButton, signInByEmail } from './harness/actions';
import { expectAccessiblePage } from './harness/browserPages';
import { createEmailAddress, expect, test } from './harness/fixtures';

async function openApplePage(page) {
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    pressButton(page, 'Continue with Apple'),
  ]);
  await popup.getByRole('heading', { name: 'Apple stand-in' }).waitFor();
  return popup;
}

async function signInWithApple(page, email) {
  const popup = await openApplePage(page);
  await popup.getByLabel('E-mail').fill(email);
  await popup.getByRole('button', { name: 'Continue' }).click({ noWaitAfter: true });
}

test('a new traveller signs in with Apple and gives a name', async ({ page, phone }) => {
  await phone.launchApp();
  await signInWithApple(page, createEmailAddress());

  await page.getByRole('textbox', { name: 'Your name' }).fill('Test Traveller');
  await pressButton(page, 'Continue');

  await expect(page.getByText('No trips yet')).toBeVisible();
});

test('Apple sign-in can be cancelled and tried again', async ({ page, phone, account }) => {
  await phone.launchApp();
  for (const cancel of [
    (popup) => popup.getByRole('button', { name: 'Cancel' }).click({ noWaitAfter: true }),
    (popup) => popup.close(),
  ]) {
    await cancel(await openApplePage(page));
    await expect(page.getByRole('button', { name: 'Continue with Apple' })).toBeEnabled();
    await expect(page.getByRole('alert')).toBeHidden();
  }

  await signInWithApple(page, account.user.email);

  await expect(page.getByText('No trips yet')).toBeVisible();
});

test('a deleted account is gone from the phone and the server', async ({
  page,
  phone,
  account,
  server,
}) => {
  await loadDemoData(account);
  await phone.launchApp({ account });
  await expect(page.getByText('Langtang Valley')).toBeVisible();

  await pressButton(page, 'Settings');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete everything');

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(account.user.id);
  await signInByEmail(page, server, account.user.email);
  await expect(page.getByRole('textbox', { name: 'Your name' })).toBeVisible();
});

test('the legal pages are accessible', async ({ page, backend }) => {
  for (const path of ['/privacy', '/delete-account']) {
    await page.goto(backend.apiUrl + path);
    await expectAccessiblePage(page);
  }
});
