import { screen, userEvent, within } from 'expo-router/testing-library';

import { pressButton, renderApp, runInApp, typeText } from '../../../test/renderApp';
import { createError } from '../../../test/support/fakeTripRoutes';
import {
  createRecordingPhone,
  createSignedInPhone,
  TEST_EMAIL,
} from '../../../test/support/testPhone';

async function openSettings() {
  const phone = await createSignedInPhone();
  await renderApp(phone, '/settings');
  return phone;
}

test('a change of units reaches the server', async () => {
  const phone = await openSettings();
  await userEvent.press(screen.getByRole('radio', { name: 'Miles' }));
  expect(screen.getByRole('radio', { name: 'Miles' })).toBeChecked();
  expect(phone.server.users.get(TEST_EMAIL).units).toBe('mi');
});

test('a name changed offline is shown at once, and counted as waiting', async () => {
  const phone = await openSettings();
  await runInApp(() => phone.setOnline(false));
  await pressButton(/Change your name/);
  await typeText('Your name', 'Walker');
  await pressButton('Save');
  expect(screen.getByRole('button', { name: 'Walker. Change your name' })).toBeOnTheScreen();
  expect(screen.getByText('1 change will upload when you have signal.')).toBeOnTheScreen();
});

test('a refused upload is announced, and listed until it is dismissed', async () => {
  const phone = await createSignedInPhone();
  phone.server.routes['PUT /trips/{id}'] = () => {
    throw createError(422, 'invalid_field');
  };
  await renderApp(phone, '/');
  await runInApp(() => phone.createTrip());
  const [{ message }] = phone.getSync().refusals;

  await pressButton('View');
  expect(within(screen.getByRole('alert')).getByText(message)).toBeOnTheScreen();

  await pressButton('Dismiss');
  expect(screen.queryByText(message)).toBeNull();
});

describe('sign-out', () => {
  test('leads to Sign-in once confirmed', async () => {
    await openSettings();
    await pressButton('Sign out');
    expect(screen.getByText('Sign out?')).toBeOnTheScreen();
    await pressButton('Sign out');
    expect(screen).toHavePathname('/sign-in');
  });

  async function requestSignOutWhileRecording() {
    const { phone } = await createRecordingPhone();
    await phone.setOnline(false);
    await phone.walk(3);
    await renderApp(phone, '/settings');
    await pressButton('Sign out');
    return phone;
  }

  test('warns about an open day and unsent points', async () => {
    await requestSignOutWhileRecording();
    expect(screen.getByText(/This ends day 1\. .*only on this phone/)).toBeOnTheScreen();
  });

  test('leaves the day recording when it is declined', async () => {
    const phone = await requestSignOutWhileRecording();
    await pressButton('Stay signed in');
    expect(phone.getRecording().openDay.state).toBe('recording');
  });
});

test.each([
  [/Contact us/, '/contact'],
  [/Privacy policy/, '/privacy'],
  [/Terms of use/, '/terms'],
  [/Map and data credits/, '/credits'],
])('%s opens %s', async (name, path) => {
  const phone = await openSettings();
  await pressButton(name);
  expect(phone.adapters.system.openUrl).toHaveBeenCalledWith(`https://api.test${path}`);
});
