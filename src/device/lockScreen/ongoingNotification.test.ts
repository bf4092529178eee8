import * as Notifications from 'expo-notifications';

import { createLockScreenContent } from '../../../test/device/lockScreenContent';
import { ongoingNotification } from './ongoingNotification';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../../test/device/mockNotifications').createNotificationsMock(),
);

async function postContent(overrides) {
  await ongoingNotification.showContent(createLockScreenContent(overrides));
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

it('shows the three figures in a silent notification that stays', async () => {
  expect((await postContent()).content).toMatchObject({
    title: 'Day 2 · Langtang Valley',
    body: '7.4 km · 3 h 21 moving · 621 m climb',
    sticky: true,
    sound: false,
  });
});

it('says when the day is paused', async () => {
  const { content } = await postContent({ isPaused: true });
  expect(content.title).toBe('Paused · Day 2 · Langtang Valley');
});

it('adds the distance left on a route', async () => {
  const { content } = await postContent({ routeProgress: { fraction: 0.5, label: '9 km to go' } });
  expect(content.body).toMatch(/\n9 km to go$/);
});

it('dismisses the notification that it posted', async () => {
  const { identifier } = await postContent();
  await ongoingNotification.endDisplay();
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(identifier);
});
