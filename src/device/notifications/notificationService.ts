import type {
  LocalNotification,
  NotificationAction,
  NotificationService,
} from '@adapters/notifications';
import { createSerialExecutor } from '@core/serialExecutor';
import * as Notifications from 'expo-notifications';

import { toPermissionStatus } from '../toPermissionStatus';
import { ensureChannel, ONGOING_NOTIFICATION_ID } from './channels';
import { subscribeToResponses } from './notificationResponses';

const CHECK_IN_CATEGORY = 'checkIn';

const CHECK_IN_ACTIONS = [
  { identifier: 'confirmOk', buttonTitle: 'I’m OK', options: { opensAppToForeground: true } },
  { identifier: 'sendHelp', buttonTitle: 'Send help', options: { opensAppToForeground: true } },
] satisfies (Notifications.NotificationAction & { identifier: NotificationAction })[];

/** iOS rejects a trigger less than one second away, and Android drops one in the past. */
const MIN_TRIGGER_DELAY_MS = 2_000;

function toContent(notification: LocalNotification): Notifications.NotificationContentInput {
  const isUrgent = notification.priority === 'urgent';
  return {
    title: notification.title,
    body: notification.body,
    data: { link: notification.link },
    sound: true,
    interruptionLevel: isUrgent ? 'timeSensitive' : 'active',
    priority: isUrgent
      ? Notifications.AndroidNotificationPriority.MAX
      : Notifications.AndroidNotificationPriority.HIGH,
    ...(notification.hasCheckInActions && { categoryIdentifier: CHECK_IN_CATEGORY }),
  };
}

async function postNotification(
  notification: LocalNotification,
  triggerAtMs: number,
): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(notification.id);
  if (!(await Notifications.getPermissionsAsync()).granted) return;

  const channelId = notification.priority;
  await ensureChannel(channelId);
  if (notification.hasCheckInActions) {
    await Notifications.setNotificationCategoryAsync(CHECK_IN_CATEGORY, CHECK_IN_ACTIONS);
  }
  const isDue = triggerAtMs - Date.now() < MIN_TRIGGER_DELAY_MS;
  await Notifications.scheduleNotificationAsync({
    identifier: notification.id,
    content: toContent(notification),
    trigger: isDue
      ? { channelId }
      : { type: Notifications.SchedulableTriggerInputTypes.DATE, date: triggerAtMs, channelId },
  });
}

export function createNotificationService(): NotificationService {
  // If calls overlapped, a cancellation could overtake the request that it cancels.
  const runSerially = createSerialExecutor();

  // Without a handler, nothing is shown while the app is in the foreground.
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const shouldAlert = request.identifier !== ONGOING_NOTIFICATION_ID;
      return {
        shouldShowBanner: shouldAlert,
        shouldPlaySound: shouldAlert,
        shouldShowList: true,
        shouldSetBadge: false,
      };
    },
  });

  return {
    getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      // Android 13 shows no prompt until the app has a channel.
      await ensureChannel('urgent');
      await Notifications.requestPermissionsAsync();
    },
    presentNotification: (notification) =>
      runSerially(() => postNotification(notification, Date.now())),
    scheduleNotification: (notification, triggerAtMs) =>
      runSerially(() => postNotification(notification, triggerAtMs)),
    cancelNotification: (id) =>
      runSerially(async () => {
        await Notifications.cancelScheduledNotificationAsync(id);
        await Notifications.dismissNotificationAsync(id);
      }),
    cancelAllNotifications: () =>
      runSerially(async () => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
      }),
    subscribeToResponses,
  };
}
