import { screen } from 'expo-router/testing-library';

import { renderApp, runInApp } from '../../../test/renderApp';
import { createSignedInPhone, type TestPhone } from '../../../test/support/testPhone';

function pressNotification({ adapters }: TestPhone, link: string) {
  const [listener] = jest.mocked(adapters.notifications.subscribeToResponses).mock.calls[0];
  listener({ notificationId: 'any', action: 'open', link });
}

test('opens the link of a pressed notification', async () => {
  const phone = await createSignedInPhone();
  await renderApp(phone, '/');
  await runInApp(() => pressNotification(phone, '/settings'));
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeTruthy();
});

test('opens the link of the notification that launched the app', async () => {
  const phone = await createSignedInPhone();
  phone.relaunch();
  pressNotification(phone, '/settings');
  await renderApp(phone, '/');
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeTruthy();
});
