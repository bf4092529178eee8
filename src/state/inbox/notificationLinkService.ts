import type { Adapters } from '@adapters/adapters';
import type { NotificationResponse } from '@adapters/notifications';
import { createEmitter } from '@data/async/emitter';
import { createStore } from 'zustand/vanilla';

import type { NotificationLinkService } from './types';

/** The only subscriber to notification responses. One that launched the app waits for `ready`. */
export function createNotificationLinkService(
  { crashReporter, notifications }: Adapters,
  ready: Promise<void>,
): NotificationLinkService {
  const store = createStore<{ pendingLink: string | null }>(() => ({ pendingLink: null }));
  const responseReceived = createEmitter<NotificationResponse>(crashReporter);

  async function handleResponse(response: NotificationResponse): Promise<void> {
    await ready;
    await responseReceived.emit(response);
    store.setState({ pendingLink: response.link });
  }

  notifications.subscribeToResponses((response) => void handleResponse(response));

  return { store, responseReceived, clearPendingLink: () => store.setState({ pendingLink: null }) };
}
