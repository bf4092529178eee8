import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export type ChannelId = 'urgent' | 'normal' | 'ongoing';

/** Android fixes a channel's importance and sound when it is first created. */
const CHANNELS: Record<ChannelId, Notifications.NotificationChannelInput> = {
  urgent: {
    name: 'Safety checks and alerts',
    importance: Notifications.AndroidImportance.MAX,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    // The alarm stream stays audible when the ringer is silenced.
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
    vibrationPattern: [0, 800, 400, 800, 400, 800],
  },
  normal: {
    name: 'Trail updates and reminders',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  },
  // Many phones keep notifications of a lower importance off the lock screen.
  ongoing: {
    name: 'Today’s distance, time and climb',
    importance: Notifications.AndroidImportance.DEFAULT,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    sound: null,
    enableVibrate: false,
    showBadge: false,
  },
};

/** The id of the only notification on the `ongoing` channel. */
export const ONGOING_NOTIFICATION_ID = 'lock-screen';

export async function ensureChannel(channelId: ChannelId): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelId, CHANNELS[channelId]);
}
