import type { LockScreenContent } from '@adapters/lockScreen';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSimulator, type Simulator } from '../simulator/createSimulator';
import { createServerControl } from '../simulator/serverControl';
import { createIncomingDocuments, type IncomingDocuments } from './adapters/documents';
import { createNotificationTray, type NotificationTray } from './adapters/notifications';
import { createKeyValueStorage } from './adapters/storage';

/** What the app has handed to the operating system since it started. */
export interface SystemOutput {
  lockScreenContent: LockScreenContent | null;
  copiedText: string | null;
  sharedText: string | null;
}

/** The simulator, with the parts of the operating system that only the browser has to imitate. */
export interface BrowserSimulator extends Simulator {
  tray: NotificationTray;
  output: StoreApi<SystemOutput>;
  incomingDocuments: IncomingDocuments;
  /** The system's text size. A restart resets it to 1. */
  display: StoreApi<{ fontScale: number }>;
}

export function createBrowserSimulator(apiUrl: string): BrowserSimulator {
  const simulator = createSimulator(createKeyValueStorage(''), createServerControl(apiUrl));
  return {
    ...simulator,
    tray: createNotificationTray(simulator),
    output: createStore<SystemOutput>(() => ({
      lockScreenContent: null,
      copiedText: null,
      sharedText: null,
    })),
    incomingDocuments: createIncomingDocuments(),
    display: createStore(() => ({ fontScale: 1 })),
  };
}
