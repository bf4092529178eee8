import type { LockScreenContent, LockScreenDisplay, LockScreenFigure } from '@adapters/lockScreen';
import * as Notifications from 'expo-notifications';

import { ensureChannel, ONGOING_NOTIFICATION_ID } from '../notifications/channels';

function formatFigure({ value, unit }: LockScreenFigure): string {
  return `${value} ${unit}`.trim();
}

function formatBody({ distance, movingTime, climb, routeProgress }: LockScreenContent): string {
  const figures = [
    formatFigure(distance),
    `${formatFigure(movingTime)} moving`,
    `${formatFigure(climb)} climb`,
  ].join(' · ');
  return routeProgress ? `${figures}\n${routeProgress.label}` : figures;
}

/** Android. It is separate from the location service's, whose text is fixed in the background. */
export const ongoingNotification: LockScreenDisplay = {
  async showContent(content) {
    await ensureChannel('ongoing');
    await Notifications.scheduleNotificationAsync({
      identifier: ONGOING_NOTIFICATION_ID,
      content: {
        title: content.isPaused ? `Paused · ${content.title}` : content.title,
        body: formatBody(content),
        data: { link: '/record' },
        sticky: true,
        autoDismiss: false,
        sound: false,
      },
      trigger: { channelId: 'ongoing' },
    });
  },
  endDisplay: () => Notifications.dismissNotificationAsync(ONGOING_NOTIFICATION_ID),
};
