import { screen } from 'expo-router/testing-library';

import { pressButton, renderApp, runInApp } from '../../../test/renderApp';
import { createSignedInPhone, TEST_EMAIL } from '../../../test/support/testPhone';

async function openDeletion() {
  const phone = await createSignedInPhone();
  await renderApp(phone, '/settings');
  await pressButton(/Delete account/);
  return phone;
}

test('a confirmed deletion removes the account and returns to sign-in', async () => {
  const phone = await openDeletion();
  await pressButton('Delete my account');
  await pressButton('Delete everything');
  expect(phone.server.users.size).toBe(0);
  expect(screen.getByText('Your account has been deleted.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue with e-mail' })).toBeOnTheScreen();
});

test('a cancelled deletion keeps the account', async () => {
  const phone = await openDeletion();
  await pressButton('Delete my account');
  await pressButton('Keep my account');
  expect(phone.server.users.size).toBe(1);
});

test('offline, the screen asks for a connection and an attempt fails', async () => {
  const phone = await openDeletion();
  await runInApp(() => phone.setOnline(false));
  expect(screen.getByText(/You need a connection/)).toBeOnTheScreen();

  await pressButton('Delete my account');
  await pressButton('Delete everything');

  expect(await screen.findByRole('alert')).toHaveTextContent(/No connection/);
  expect(phone.getSession().status).toBe('signedIn');
});

test('an account that never had Pro is not told about subscriptions', async () => {
  await openDeletion();
  expect(screen.queryByText(/cancel a subscription/)).toBeNull();
});

test('a subscriber is told to cancel in the store', async () => {
  const phone = await openDeletion();
  phone.server.users.get(TEST_EMAIL).isPro = true;
  await runInApp(() => phone.services.session.refreshUser());
  expect(screen.getByRole('alert')).toHaveTextContent(/Cancel Daymark Pro first/);

  await pressButton('Open store');
  expect(phone.adapters.system.openUrl).toHaveBeenCalledWith(
    expect.stringMatching(/subscriptions$/),
  );
});
