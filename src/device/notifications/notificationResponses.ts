import type { Unsubscribe } from '@adapters/common';
import type { NotificationAction, NotificationResponse } from '@adapters/notifications';
import * as Notifications from 'expo-notifications';

import { ONGOING_NOTIFICATION_ID } from './channels';

function toAction(actionIdentifier: string): NotificationAction {
  return actionIdentifier === 'confirmOk' || actionIdentifier === 'sendHelp'
    ? actionIdentifier
    : 'open';
}

export function subscribeToResponses(
  listener: (response: NotificationResponse) => void,
): Unsubscribe {
  let lastResponseKey: string | null = null;

  function handleResponse(response: Notifications.NotificationResponse): void {
    const { request, date } = response.notification;
    // A stored "I'm OK" must not be replayed to a later subscriber and answer a later prompt.
    Notifications.clearLastNotificationResponse();

    // At launch, one response can arrive both as the stored one and as an event.
    const responseKey = `${request.identifier} ${date} ${response.actionIdentifier}`;
    const link = request.content.data?.link;
    if (responseKey === lastResponseKey || typeof link !== 'string') return;
    // An ongoing notification stays after a press, and can be pressed again.
    lastResponseKey = request.identifier === ONGOING_NOTIFICATION_ID ? null : responseKey;

    listener({
      notificationId: request.identifier,
      action: toAction(response.actionIdentifier),
      link,
    });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}
