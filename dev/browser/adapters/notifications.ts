import type {
  LocalNotification,
  NotificationAction,
  NotificationResponse,
  NotificationService,
} from '@adapters/notifications';
import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Simulator } from '../../simulator/createSimulator';
import { answerPermissionPrompt } from '../../simulator/simulatorState';

const POLL_INTERVAL_MS = 1000;

interface TrayState {
  /** Newest first. */
  shown: LocalNotification[];
  scheduled: { notification: LocalNotification; triggerAtMs: number }[];
  /** Every notification that was ever shown, oldest first, including replaced ones. */
  history: LocalNotification[];
}

export interface NotificationTray {
  store: StoreApi<TrayState>;
  service: NotificationService;
  /** Presses a shown notification or one of its buttons, which brings the app to the front. */
  pressNotification(id: string, action: NotificationAction): void;
}

export function createNotificationTray({ store: simulator, clock }: Simulator): NotificationTray {
  const store = createStore<TrayState>()(
    persist((): TrayState => ({ shown: [], scheduled: [], history: [] }), {
      name: 'simulator/notifications',
    }),
  );
  let responseListener: ((response: NotificationResponse) => void) | null = null;

  function removeNotification(id: string): void {
    store.setState(({ shown, scheduled }) => ({
      shown: shown.filter((notification) => notification.id !== id),
      scheduled: scheduled.filter(({ notification }) => notification.id !== id),
    }));
  }

  function showNotification(notification: LocalNotification): void {
    removeNotification(notification.id);
    if (simulator.getState().permissions.notifications !== 'granted') return;
    store.setState(({ shown, history }) => ({
      shown: [notification, ...shown],
      history: [...history, notification],
    }));
  }

  setInterval(() => {
    for (const { notification, triggerAtMs } of store.getState().scheduled) {
      if (triggerAtMs <= clock.getNowMs()) showNotification(notification);
    }
  }, POLL_INTERVAL_MS);

  return {
    store,
    pressNotification(id, action) {
      const notification = store.getState().shown.find((candidate) => candidate.id === id);
      if (!notification) throw new Error(`No shown notification has id "${id}".`);
      removeNotification(id);
      simulator.setState({ isInForeground: true });
      responseListener?.({ notificationId: id, action, link: notification.link });
    },
    service: {
      getPermission: async () => simulator.getState().permissions.notifications,
      requestPermission: async () => answerPermissionPrompt(simulator, 'notifications'),
      presentNotification: async (notification) => showNotification(notification),
      cancelNotification: async (id) => removeNotification(id),
      cancelAllNotifications: async () => void store.setState({ shown: [], scheduled: [] }),
      async scheduleNotification(notification, triggerAtMs) {
        removeNotification(notification.id);
        store.setState({
          scheduled: [...store.getState().scheduled, { notification, triggerAtMs }],
        });
      },
      subscribeToResponses(listener) {
        responseListener = listener;
        return () => {
          responseListener = null;
        };
      },
    },
  };
}
