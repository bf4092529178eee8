import type { PermissionStatus, Unsubscribe } from './common';

export interface LocalNotification {
  /** Replaces the scheduled notification with this `id` at once, and the shown one on appearing. */
  id: string;
  title: string;
  body: string;
  /** `urgent` is time-sensitive on iOS and uses a maximum-importance channel on Android. */
  priority: 'urgent' | 'normal';
  /** The in-app path that a press opens, such as `/record`. */
  link: string;
  /** Adds the "I'm OK" and "Send help" buttons. Both open the app. */
  hasCheckInActions?: boolean;
}

/** `open` is a press on the notification itself. */
export type NotificationAction = 'open' | 'confirmOk' | 'sendHelp';

export interface NotificationResponse {
  notificationId: string;
  action: NotificationAction;
  link: string;
}

/** Local notifications. Without permission, each call resolves and nothing is shown. */
export interface NotificationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<void>;
  /** Shows the notification now, also while the app is in the foreground. */
  presentNotification(notification: LocalNotification): Promise<void>;
  /** Shows it at `triggerAtMs`, even if the app is not running. Android can be an hour late. */
  scheduleNotification(notification: LocalNotification, triggerAtMs: number): Promise<void>;
  /** Removes the notification, scheduled or shown; does nothing for an unknown `id`. */
  cancelNotification(id: string): Promise<void>;
  /** Removes every scheduled and shown notification. */
  cancelAllNotifications(): Promise<void>;
  /** For one subscriber. Reports each response once, starting with the one that launched the app. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe;
}
