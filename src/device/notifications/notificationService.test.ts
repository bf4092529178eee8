import { HOUR_MS } from '@core/durations';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { ONGOING_NOTIFICATION_ID } from './channels';
import { createNotificationService } from './notificationService';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../../test/device/mockNotifications').createNotificationsMock(),
);

const PROMPT = {
  id: 'check-in',
  title: 'Are you OK?',
  body: 'You have not moved for a while.',
  priority: 'urgent',
  link: '/check-in',
  hasCheckInActions: true,
};

function getLastRequest() {
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

function createResponse(actionIdentifier, date = 1) {
  const request = { identifier: PROMPT.id, content: { data: { link: PROMPT.link } } };
  return { actionIdentifier, notification: { date, request } };
}

let service;

beforeEach(() => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  service = createNotificationService();
});

it('presents an urgent notification as time-sensitive, on a maximum-importance channel', async () => {
  await service.presentNotification(PROMPT);
  expect(getLastRequest()).toMatchObject({
    identifier: 'check-in',
    content: { interruptionLevel: 'timeSensitive', data: { link: '/check-in' } },
    trigger: { channelId: 'urgent' },
  });
  const channel = ['urgent', { importance: Notifications.AndroidImportance.MAX }];
  expect(Notifications.setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.OS === 'android' ? [channel] : [],
  );
});

it('attaches check-in actions that open the app', async () => {
  await service.presentNotification(PROMPT);
  const [categoryId, actions] = Notifications.setNotificationCategoryAsync.mock.lastCall;
  expect(getLastRequest().content.categoryIdentifier).toBe(categoryId);
  expect(actions).toMatchObject([
    { identifier: 'confirmOk', options: { opensAppToForeground: true } },
    { identifier: 'sendHelp', options: { opensAppToForeground: true } },
  ]);
});

it('cancels the scheduled copy of a presented notification', async () => {
  await service.presentNotification(PROMPT);
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('check-in');
});

it('schedules a notification for a future time', async () => {
  const date = Date.now() + HOUR_MS;
  await service.scheduleNotification({ ...PROMPT, priority: 'normal' }, date);
  expect(getLastRequest().trigger).toEqual({ type: 'date', date, channelId: 'normal' });
});

it('presents a notification whose time has passed', async () => {
  await service.scheduleNotification(PROMPT, Date.now() - 1);
  expect(getLastRequest().trigger).toEqual({ channelId: 'urgent' });
});

it('posts nothing without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
  await service.presentNotification(PROMPT);
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('applies a cancellation after the request that it follows', async () => {
  await Promise.all([service.presentNotification(PROMPT), service.cancelNotification(PROMPT.id)]);
  const [postOrder] = Notifications.scheduleNotificationAsync.mock.invocationCallOrder;
  const [dismissOrder] = Notifications.dismissNotificationAsync.mock.invocationCallOrder;
  expect(dismissOrder).toBeGreaterThan(postOrder);
});

it('cancels all scheduled and shown notifications', async () => {
  await service.cancelAllNotifications();
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it('reports a refusal that can be asked again as undetermined', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  expect(await service.getPermission()).toBe('undetermined');
});

it.each([
  [PROMPT.id, true],
  [ONGOING_NOTIFICATION_ID, false],
])('in the foreground, gives %s a banner and sound: %s', async (identifier, expected) => {
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification({ request: { identifier } })).toMatchObject({
    shouldShowBanner: expected,
    shouldPlaySound: expected,
    shouldShowList: true,
  });
});

describe('responses', () => {
  function emitResponse(response) {
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
  }

  it('include the launch response once, and clear it', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(createResponse('sendHelp'));
    const listener = jest.fn();
    service.subscribeToResponses(listener);
    emitResponse(createResponse('sendHelp'));
    expect(listener.mock.calls).toEqual([
      [{ notificationId: 'check-in', action: 'sendHelp', link: '/check-in' }],
    ]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('include the same answer to a later prompt', () => {
    const listener = jest.fn();
    service.subscribeToResponses(listener);
    emitResponse(createResponse('confirmOk', 1));
    emitResponse(createResponse('confirmOk', 2));
    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('report a press on the body as open', () => {
    const listener = jest.fn();
    service.subscribeToResponses(listener);
    emitResponse(createResponse('expo.modules.notifications.actions.DEFAULT'));
    expect(listener.mock.lastCall[0].action).toBe('open');
  });
});
